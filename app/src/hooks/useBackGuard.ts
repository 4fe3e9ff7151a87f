import { useNavigation, type NavigationAction } from '@react-navigation/native';
import { useCallback, useLayoutEffect, useRef, useState } from 'react';

export interface BackGuard {
  asking: boolean;
  stay: () => void;
  discard: () => void;
  /** Call before leaving after a save. */
  allowLeaving: () => void;
}

/**
 * Asks before leaving the screen throws away typed input, and does not leave at all while `busy`. The screen must have
 * iOS's swipe turned off, as that cannot be stopped from here. `usePreventRemove` could stop it, but redraws the whole
 * navigator at the first key press.
 */
export function useBackGuard(dirty: boolean, busy = false): BackGuard {
  const navigation = useNavigation();
  const [held, setHeld] = useState<NavigationAction | null>(null);
  const allowed = useRef(false);
  useLayoutEffect(
    () =>
      navigation.addListener('beforeRemove', (event) => {
        if (!(dirty || busy) || allowed.current) return;
        event.preventDefault();
        if (!busy) setHeld(event.data.action);
      }),
    [navigation, dirty, busy],
  );
  const allowLeaving = useCallback(() => {
    allowed.current = true;
  }, []);
  return {
    asking: held !== null,
    stay: () => setHeld(null),
    discard: () => {
      setHeld(null);
      if (held) navigation.dispatch(held);
    },
    allowLeaving,
  };
}

/** The navigator's options for a screen that has a guard. */
export const GUARDED_SCREEN = { gestureEnabled: false };
