import type { Slot } from '@storelog/domain/schedule';
import { useEffect, useEffectEvent } from 'react';
import { useAppSelector } from '../../hooks/useApp';
import { selectHeldReadings } from '../../state/entries/readings';

/** Goes back to a reading that was waiting for its corrective action when the app stopped. */
export function useUnfinishedReading(open: (slot: Slot) => void): void {
  const slot = useAppSelector((state) => selectHeldReadings(state).at(-1)?.slot);
  const resume = useEffectEvent(() => slot && open(slot));
  useEffect(() => void resume(), []);
}
