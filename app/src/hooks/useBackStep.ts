import { useContext, useEffectEvent, useLayoutEffect } from 'react';
import { takeDeviceBack } from '../services/deviceBack';
import { LockedContext } from './LockedContext';

/**
 * While it is given a function, that is what Android's or the browser's Back does. The step that began last comes first,
 * so a dialog closes before its sheet, and a sheet before its screen. Nothing moves behind head office's lock.
 */
export function useBackStep(onBack: (() => void) | null): void {
  const locked = useContext(LockedContext);
  const active = onBack !== null;
  const goBack = useEffectEvent(() => locked || onBack?.());
  // With the drawing, or a press just after a step appears would go to the one before it.
  useLayoutEffect(() => (active ? takeDeviceBack(() => goBack()) : undefined), [active]);
}
