import { checkGroups, type CheckGroups } from '@storelog/domain/statuses';
import { addDays } from '@storelog/domain/calendar';
import { checksIn } from '@storelog/domain/entries/story';
import { slotsAround } from '@storelog/domain/schedule';
import { storeDateAt, type StoreSetup } from '@storelog/domain/setup';
import { MINUTE } from '@storelog/domain/time';
import { useMemo } from 'react';
import { selectSetup } from '../state/selectors';
import { useAppSelector } from './useApp';
import { useLogItems } from './useLogItems';
import { useNow } from './useNow';

export interface ChecksToday {
  setup: StoreSetup;
  today: string;
  groups: CheckGroups;
}

/** Windows open and close on whole minutes, so the groups are worked out once a minute. */
export function useTodaysChecks(): ChecksToday | null {
  const setup = useAppSelector(selectSetup);

  const now = useNow(MINUTE);
  const today = setup && storeDateAt(setup.store, now);
  const slots = useMemo(() => (setup && today ? slotsAround(setup.store, setup.units, today) : []), [setup, today]);
  const items = useLogItems(today ? [-1, 0, 1].map((days) => addDays(today, days)) : []);
  return useMemo(
    () => (setup && today ? { setup, today, groups: checkGroups(setup.store, slots, checksIn(items), now) } : null),
    [setup, today, slots, items, now],
  );
}
