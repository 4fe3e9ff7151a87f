import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';

export interface BackGuard {
  asking: boolean;
  stay: () => void;
  discard: () => void;
  /** Call before leaving after a save. */
  allowLeaving: () => void;
}

/** Asks before any way of going back, Android's button included, throws away typed input. */
export function useBackGuard(dirty: boolean): BackGuard {
  const navigation = useNavigation();
  const [held, setHeld] = useState<NavigationAction | null>(null);
  const allowed = useRef(false);
  usePreventRemove(dirty, ({ data }) => (allowed.current ? navigation.dispatch(data.action) : setHeld(data.action)));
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
