import type { Recheck } from '@storelog/domain/entries/unsafeRuns';
import type { Closure } from '@storelog/domain/hours';
import type { Slot } from '@storelog/domain/schedule';
import type { Store } from '@storelog/domain/setup';
import { SECOND } from '@storelog/domain/time';
import { useNow } from './useNow';
import { useRechecks } from './useRechecks';
import { useTodaysChecks } from './useTodaysChecks';

export interface UnloggedNow {
  store: Store;
  now: number;
  today: string;
  closed: Closure | null;
  checks: Slot[];
  rechecks: Recheck[];
  /** When the next check or recheck falls due. */
  nextAt: number | undefined;
}

/** What is due: the one source for the chime and for the words that go with it. */
export function useUnlogged(): UnloggedNow | null {
  const todays = useTodaysChecks();
  const needed = useRechecks();
  const now = useNow(5 * SECOND);
  if (!todays) return null;
  const { setup, today, closed, groups } = todays;
  const checks = groups.due.map(({ slot }) => slot);
  const rechecks = needed.filter(({ dueAt }) => dueAt <= now);
  const coming = [groups.next, ...needed].flatMap((each) => (each && each.dueAt > now ? each.dueAt : []));
  return { store: setup.store, now, today, closed, checks, rechecks, nextAt: coming.sort((a, b) => a - b)[0] };
}
