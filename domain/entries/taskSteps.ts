import type { LoggedEntry } from '../wire/log';
import { isEntry, type Story } from './story';

/** A task's allowed entries in the order in which they were made, whichever reached head office first. */
export function taskStepsIn(story: Story): LoggedEntry[] {
  const steps = story.filter(isEntry).filter(({ refusal }) => !refusal);
  // Two tablets' clocks may differ, and an undo still follows what it undid.
  const timeOf = (step: LoggedEntry): number => Math.max(step.at, undoneBy(step, steps)?.at ?? 0);
  return steps.slice().sort((a, b) => timeOf(a) - timeOf(b));
}

function undoneBy(step: LoggedEntry, steps: LoggedEntry[]): LoggedEntry | undefined {
  return step.kind === 'undo' ? steps.find(({ submissionId }) => submissionId === step.of) : undefined;
}

/** An undo says whose entry it undid wherever the order alone leaves a doubt. */
export function taskStepText(step: LoggedEntry, steps: LoggedEntry[]): string {
  if (step.kind === 'could_not_do') return `${step.staffName} could not do it: ${step.reason}`;
  if (step.kind !== 'undo') return `Done by ${step.staffName}`;
  const before = steps.slice(0, steps.indexOf(step));
  const isOtherStanding = ({ kind, submissionId }: LoggedEntry): boolean =>
    kind === 'cleaning' && ![...before, step].some((other) => other.kind === 'undo' && other.of === submissionId);
  const undone = before.some(isOtherStanding) && undoneBy(step, steps);
  return `${undone ? `${undone.staffName}’s entry undone` : 'Undone'} by ${step.staffName}`;
}
