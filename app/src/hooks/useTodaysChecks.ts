import { checkGroups, type CheckGroups } from '@storelog/domain/statuses';
import { addDays } from '@storelog/domain/calendar';
import { checksIn } from '@storelog/domain/entries/story';
import { dueCountOf } from '@storelog/domain/entries/unitStates';
import { closureAt, type Closure } from '@storelog/domain/hours';
import { slotsAround } from '@storelog/domain/schedule';
import { storeDateAt, type StoreSetup } from '@storelog/domain/setup';
import { MINUTE, SECOND } from '@storelog/domain/time';
import type { LogItem } from '@storelog/domain/wire/log';
import { useMemo } from 'react';
import { selectSetup } from '../state/selectors';
import { useAppSelector } from './useApp';
import { useLogItems } from './useLogItems';
import { useNow } from './useNow';
import { useRechecks } from './useRechecks';

export interface ChecksToday {
  setup: StoreSetup;
  today: string;
  groups: CheckGroups;
  closed: Closure | null;
  /** Yesterday's, today's and tomorrow's pages of the log. */
  items: LogItem[];
}

/** Windows open and close on whole minutes, so the groups are worked out once a minute. */
export function useTodaysChecks(): ChecksToday | null {
  const setup = useAppSelector(selectSetup);

  const now = useNow(MINUTE);
  const today = setup && storeDateAt(setup.store, now);
  const slots = useMemo(() => (setup && today ? slotsAround(setup.store, setup.units, today) : []), [setup, today]);
  const items = useLogItems(today ? [-1, 0, 1].map((days) => addDays(today, days)) : []);
  return useMemo(() => {
    if (!setup || !today) return null;
    const { store } = setup;
    const closed = closureAt(store, now);
    return { setup, today, items, closed, groups: checkGroups(store, slots, checksIn(items), now) };
  }, [setup, today, slots, items, now]);
}

/** Checks and rechecks together. Only a recheck can fall due between minutes. */
export function useDueCount(): number {
  const due = useTodaysChecks()?.groups.due ?? [];
  const rechecks = useRechecks();
  return dueCountOf(due, rechecks, useNow(rechecks.length > 0 ? SECOND : MINUTE));
}
