import { cleaningLines, type CleaningLine } from '@storelog/domain/statuses';
import { cleaningDateAt, periodKeysShownOn, periodOf } from '@storelog/domain/cleaning';
import { storiesIn } from '@storelog/domain/entries/story';
import { isClosedDay } from '@storelog/domain/hours';
import type { Frequency, StoreSetup } from '@storelog/domain/setup';
import { SECOND } from '@storelog/domain/time';
import { useAppSelector } from '../../hooks/useApp';
import { useLogItems } from '../../hooks/useLogItems';
import { useNow } from '../../hooks/useNow';
import { selectSetup } from '../../state/selectors';

interface CleaningToday extends Record<Frequency, CleaningLine[]> {
  setup: StoreSetup;
  isClosedToday: boolean;
}

/** Today's and this week's tasks, owed or not, to do before done. Null until the store's set-up has arrived. */
export function useCleaningToday(): CleaningToday | null {
  const setup = useAppSelector(selectSetup);
  const now = useNow(5 * SECOND);
  const today = setup && cleaningDateAt(setup.store, now);
  const stories = storiesIn(useLogItems(today ? periodKeysShownOn(today) : []));
  if (!setup || !today) return null;

  const { store, tasks } = setup;
  const linesOf = (frequency: Frequency): CleaningLine[] =>
    cleaningLines(store, tasks, periodOf(store, frequency, today), stories, now, true).sort(
      (a, b) => Number(a.status === 'done') - Number(b.status === 'done'),
    );
  return { setup, isClosedToday: isClosedDay(store, today), daily: linesOf('daily'), weekly: linesOf('weekly') };
}
