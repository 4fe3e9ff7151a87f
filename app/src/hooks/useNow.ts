import { SECOND } from '@storelog/domain/time';
import { useState, useSyncExternalStore } from 'react';
import type { TabletClock } from '../state/clock';
import { useAppDispatch } from './useApp';

function everySecond(onTick: () => void): () => void {
  const timer = setInterval(onTick, SECOND / 2);
  return () => clearInterval(timer);
}

export function useClock(): TabletClock {
  const dispatch = useAppDispatch();
  return useState(() => dispatch((_dispatch, _getState, { clock }) => clock))[0];
}

/** The time, rounded down to a step. It is read afresh twice a second, so it is right after sleep or a clock change. */
export function useNow(stepMs: number, whose: 'now' | 'serverNow' | 'earliest' = 'now'): number {
  const read = useClock()[whose];
  return useSyncExternalStore(everySecond, () => Math.floor(read() / stepMs) * stepMs);
}
