import { SECOND } from '@storelog/domain/time';
import { useCallback, useEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';

interface Idle {
  /** Time since the last touch. It advances about once a second and stops at the limit. */
  idleMs: number;
  touch: () => void;
}

/** Idleness by the wall clock, because timers stand still while a tablet sleeps. */
export function useIdle(limitMs: number): Idle {
  const [idleMs, setIdleMs] = useState(0);
  const touchedAt = useRef(Date.now());
  const limitReported = useRef(false);

  const measure = useCallback((): void => {
    // A clock that was set back must not buy more time.
    touchedAt.current = Math.min(touchedAt.current, Date.now());
    const elapsed = Math.min(Date.now() - touchedAt.current, limitMs);
    limitReported.current = elapsed === limitMs;
    setIdleMs(elapsed);
  }, [limitMs]);

  const touch = useCallback((): void => {
    // The touch that wakes a tablet must not hide that the limit passed while it slept.
    const limitUnreported = Date.now() - touchedAt.current >= limitMs && !limitReported.current;
    if (limitUnreported) return measure();
    touchedAt.current = Date.now();
    limitReported.current = false;
    setIdleMs(0);
  }, [limitMs, measure]);

  useEffect(() => {
    const timer = setInterval(measure, SECOND);
    const waking = AppState.addEventListener('change', measure);
    return () => {
      clearInterval(timer);
      waking.remove();
    };
  }, [measure]);

  return { idleMs, touch };
}
