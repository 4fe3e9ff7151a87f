import { checkBoard, type CheckBoard } from '@storelog/domain/boards';
import { slotsAround } from '@storelog/domain/schedule';
import { storeDateAt, type StoreSetup } from '@storelog/domain/setup';
import { MINUTE } from '@storelog/domain/time';
import { useMemo } from 'react';
import { selectChecks, selectSetup } from '../state/selectors';
import { useAppSelector } from './useApp';
import { useNow } from './useNow';

export interface TodaysChecks {
  setup: StoreSetup;
  today: string;
  board: CheckBoard;
}

/** Windows open and close on whole minutes, so the board is worked out once a minute. */
export function useCheckBoard(): TodaysChecks | null {
  const setup = useAppSelector(selectSetup);
  const records = useAppSelector(selectChecks);
  const now = useNow(MINUTE);
  const today = setup && storeDateAt(setup.store, now);
  const slots = useMemo(() => (setup && today ? slotsAround(setup.store, setup.units, today) : []), [setup, today]);
  return useMemo(
    () => (setup && today ? { setup, today, board: checkBoard(slots, records, today, now) } : null),
    [setup, today, slots, records, now],
  );
}
