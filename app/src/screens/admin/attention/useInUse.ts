import { SECOND } from '@storelog/domain/time';
import { useEffect, useRef, useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

const RESTS_AFTER = 3 * SECOND;

interface InUse {
  inUse: boolean;
  onTouch(): void;
  onScroll(event: NativeSyntheticEvent<NativeScrollEvent>): void;
}

/** A list is in use while it is scrolled from its top, and for a few seconds after a finger or a pointer was on it. */
export function useInUse(): InUse {
  const [touched, setTouched] = useState(false);
  const [scrolled, setScrolled] = useState(false);
  const rest = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(rest.current), []);

  function onTouch(): void {
    setTouched(true);
    clearTimeout(rest.current);
    rest.current = setTimeout(() => setTouched(false), RESTS_AFTER);
  }

  return {
    inUse: touched || scrolled,
    onTouch,
    onScroll({ nativeEvent }) {
      setScrolled(nativeEvent.contentOffset.y > 0);
      onTouch();
    },
  };
}
