import type { CleaningLine } from '@storelog/domain/statuses';
import { reasonRule, staffNameRule } from '@storelog/domain/wire/entries';
import { useRef, useState } from 'react';
import { useAppDispatch } from '../../hooks/useApp';
import { useStaffName } from '../../hooks/useStaffName';
import { tapFeedback } from '../../services/haptics';
import { markDone, sayCouldNotDo, undoDone } from '../../state/entries/cleaning';

type TaskAction = 'done' | 'undo' | 'couldNotDo';

/** Null where someone else's entry changed what this one came to. A notice then says so. */
export type Saved = { action: 'done'; entryId: string; staffName: string } | { action: 'undo' | 'couldNotDo' } | null;

interface TaskFormState {
  name: string;
  setName: (name: string) => void;
  reason: string;
  setReason: (reason: string) => void;
  problems: { name?: string; reason?: string; save?: string };
  save: (action: TaskAction) => Promise<void>;
}

export function useTaskForm({ taskPeriod, record }: CleaningLine, onSaved: (saved: Saved) => void): TaskFormState {
  const dispatch = useAppDispatch();
  const [name, setName] = useStaffName();
  const [reason, setReason] = useState('');
  const [tried, setTried] = useState<TaskAction>();
  const [saveProblem, setSaveProblem] = useState<string>();
  // A ref, because a second tap can land before the next render. It stays set while the sheet slides away.
  const saving = useRef(false);
  const nameProblem = staffNameRule.safeParse(name).error?.issues[0].message;
  const reasonProblem = reasonRule.safeParse(reason).error?.issues[0].message;

  async function enter(action: TaskAction): Promise<Saved> {
    if (action === 'done') {
      const entryId = await dispatch(markDone({ taskPeriod, doneBy: name }));
      return entryId ? { action, entryId, staffName: name } : null;
    }
    const input = { taskPeriod, staffName: name };
    const entry =
      action === 'undo' ? undoDone({ ...input, of: record!.submissionId! }) : sayCouldNotDo({ ...input, reason });
    return (await dispatch(entry)) ? { action } : null;
  }

  async function save(action: TaskAction): Promise<void> {
    setTried(action);
    if (nameProblem || (action === 'couldNotDo' && reasonProblem) || saving.current) return;
    saving.current = true;
    try {
      onSaved(await enter(action));
      tapFeedback();
    } catch (error) {
      saving.current = false;
      setSaveProblem((error as Error).message);
    }
  }

  const problems = {
    name: tried && nameProblem,
    reason: tried === 'couldNotDo' ? reasonProblem : undefined,
    save: saveProblem,
  };
  return { name, setName, reason, setReason, problems, save };
}
