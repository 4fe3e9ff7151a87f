import { cleaningLines, type CleaningLine } from '@storelog/domain/statuses';
import { cleaningDateAt, periodOf } from '@storelog/domain/cleaning';
import type { Frequency, StoreSetup } from '@storelog/domain/setup';
import { SECOND } from '@storelog/domain/time';
import { useAppSelector } from '../../hooks/useApp';
import { useNow } from '../../hooks/useNow';
import { selectCleaning, selectSetup } from '../../state/selectors';

interface CleaningToday extends Record<Frequency, CleaningLine[]> {
  setup: StoreSetup;
}

/** Today's and this week's tasks, to do before done. Null until the store's set-up has arrived. */
export function useCleaningToday(): CleaningToday | null {
  const setup = useAppSelector(selectSetup);
  const records = useAppSelector(selectCleaning);
  const now = useNow(5 * SECOND);
  if (!setup) return null;

  const { store, tasks } = setup;
  const today = cleaningDateAt(store, now);
  const linesOf = (frequency: Frequency): CleaningLine[] =>
    cleaningLines(store, tasks, periodOf(store, frequency, today), records, now).sort(
      (a, b) => Number(a.status === 'done') - Number(b.status === 'done'),
    );
  return { setup, daily: linesOf('daily'), weekly: linesOf('weekly') };
}
