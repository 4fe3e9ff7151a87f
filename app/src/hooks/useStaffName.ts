import { MINUTE } from '@storelog/domain/time';
import { useState } from 'react';
import { selectNames } from '../state/session/names';
import { useAppDispatch } from './useApp';
import { useClock } from './useNow';

const NAME_STAYS_FOR = 5 * MINUTE;

/** Starts as `given`, or else as the last name used, while that person is likely still to be holding the tablet. */
export function useStaffName(given?: string): [string, (name: string) => void] {
  const dispatch = useAppDispatch();
  const clock = useClock();
  return useState(() => {
    if (given) return given;
    // Read once, so that the form is not drawn again as it saves.
    const { recent, lastUsedAt } = dispatch((_dispatch, getState) => selectNames(getState()));
    const age = clock.now() - (lastUsedAt ?? -Infinity);
    return age >= 0 && age < NAME_STAYS_FOR ? (recent[0] ?? '') : '';
  });
}
