import type { TaskPeriod } from '@storelog/domain/cleaning';
import { useCallback, useEffect, useLayoutEffect, useRef, useState } from 'react';
import { useAppDispatch, useAppSelector } from '../../hooks/useApp';
import { useToasts } from '../../hooks/useToasts';
import { undoDone } from '../../state/entries/cleaning';
import { selectNotices } from '../../state/selectors';
import { UNDO_STAYS_MS } from '../../theme/motion';
import type { Saved } from './useTaskForm';

export interface JustDone {
  taskPeriod: TaskPeriod;
  entryId: string;
  staffName: string;
  forDay: string;
}

interface TaskToasts {
  /** The task whose toast offers Undo. */
  justDone: JustDone | null;
  announce: (taskPeriod: TaskPeriod, saved: Saved, forDay: string) => void;
  /** In the name of whoever marked it done a moment ago. */
  undo: (done: JustDone) => Promise<void>;
  clear: () => void;
}

/** Confirms each entry, and takes that back if head office then answers that it does not count. */
export function useTaskToasts(): TaskToasts {
  const dispatch = useAppDispatch();
  const toasts = useToasts();
  const [justDone, setJustDone] = useState<JustDone | null>(null);
  const noticeCount = useAppSelector((state) => selectNotices(state).length);
  const countBefore = useRef(noticeCount);

  const clear = useCallback(() => {
    toasts.clear();
    setJustDone(null);
  }, [toasts]);

  useLayoutEffect(() => {
    if (noticeCount > countBefore.current) clear();
    countBefore.current = noticeCount;
  }, [noticeCount, clear]);

  useEffect(() => {
    if (!justDone) return;
    const staying = setTimeout(() => setJustDone(null), UNDO_STAYS_MS);
    return () => clearTimeout(staying);
  }, [justDone]);

  function announce(taskPeriod: TaskPeriod, saved: Saved, forDay: string): void {
    if (saved?.action === 'done') setJustDone({ taskPeriod, forDay, ...saved });
    if (saved?.action === 'undo') toasts.show(`${taskPeriod.taskName} undone${forDay}`);
    if (saved?.action === 'couldNotDo') toasts.show(`Reason saved${forDay}: ${taskPeriod.taskName}`);
  }

  async function undo(done: JustDone): Promise<void> {
    const { taskPeriod, staffName, entryId, forDay } = done;
    setJustDone(null);
    try {
      const isUndone = await dispatch(undoDone({ taskPeriod, staffName, of: entryId }));
      if (isUndone) announce(taskPeriod, { action: 'undo' }, forDay);
    } catch (error) {
      toasts.show((error as Error).message);
      setJustDone({ ...done });
    }
  }

  return { justDone, announce, undo, clear };
}
