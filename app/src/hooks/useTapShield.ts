import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';

const DOUBLE_TAP_MS = 350;

/** Tells whether a tap is the second half of a double tap that closed the screen above this one. */
export function useTapShield(): () => boolean {
  const returnedAt = useRef(-Infinity);
  const hasLeft = useRef(false);
  useFocusEffect(
    useCallback(() => {
      if (hasLeft.current) returnedAt.current = performance.now();
      return () => {
        hasLeft.current = true;
      };
    }, []),
  );
  return useCallback(() => performance.now() - returnedAt.current < DOUBLE_TAP_MS, []);
}
