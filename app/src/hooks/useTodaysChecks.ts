import { checkGroups, type CheckGroups } from '@storelog/domain/statuses';
import { standingRecords } from '@storelog/domain/records';
import { slotsAround } from '@storelog/domain/schedule';
import { storeDateAt, type StoreSetup } from '@storelog/domain/setup';
import { MINUTE } from '@storelog/domain/time';
import { useMemo } from 'react';
import { shallowEqual } from 'react-redux';
import { selectChecks, selectSetup } from '../state/selectors';
import { useAppSelector } from './useApp';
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
  // Only these slots' records, so that sending an earlier day's does not redraw Today.
  const records = useAppSelector((state) => slots.flatMap(({ id }) => selectChecks(state).get(id) ?? []), shallowEqual);
  return useMemo(
    () =>
      setup && today ? { setup, today, groups: checkGroups(setup.store, slots, standingRecords(records), now) } : null,
    [setup, today, slots, records, now],
  );
}
