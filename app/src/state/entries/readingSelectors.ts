import { isReading, type LoggedReading } from '@storelog/domain/entries/correction';
import { slotIn, unitAsAt } from '@storelog/domain/entries/filing';
import type { MeasuredUnit, ReadingPurpose } from '@storelog/domain/entries/purpose';
import type { Filing, LoggedEntry } from '@storelog/domain/wire/log';
import { selectHeld, selectSetup, selectStory } from '../selectors';
import type { RootState } from '../store';
import { selectUnsafeRun } from '../unsafeUnits';

/** One reading of a story. */
export function selectReading(state: RootState, filing: Filing, id: string): LoggedReading | undefined {
  return selectStory(state, filing)
    .filter(isReading)
    .find(({ submissionId }) => submissionId === id);
}

export function selectUnitFor(state: RootState, purpose: ReadingPurpose, now: number): MeasuredUnit | undefined {
  if ('slot' in purpose) return purpose.slot;
  if ('correct' in purpose) return purpose.correct.unit;
  const unit = selectSetup(state)?.units.find(({ id }) => id === purpose.unitId);
  return unit && unitAsAt(unit, now);
}

/** Whether the unit was in an unsafe run just before that instant. */
export function selectWasUnsafe(state: RootState, unitId: string, instant: number): boolean {
  return selectUnsafeRun(state, unitId).some(({ entry }) => entry.at < instant);
}

type ValueEntry = Extract<LoggedEntry, { valueC: unknown }>;

function purposeOf(state: RootState, entry: ValueEntry): ReadingPurpose | undefined {
  if (entry.kind === 'extra') return { unitId: entry.unitId };
  if (entry.kind === 'reading') {
    const slot = slotIn(entry);
    return slot && { slot };
  }
  const correct = selectReading(state, entry, entry.of);
  return correct && { correct };
}

/** The entries that await a corrective action. One that the pad could not show is left to go when its hold ends. */
export function selectUnfinished(state: RootState): { purpose: ReadingPurpose; entry: ValueEntry }[] {
  return selectHeld(state).flatMap((write) => {
    if (write.kind !== 'entry' || !('valueC' in write.entry)) return [];
    const purpose = purposeOf(state, write.entry);
    return purpose && selectUnitFor(state, purpose, write.entry.at) ? { purpose, entry: write.entry } : [];
  });
}
