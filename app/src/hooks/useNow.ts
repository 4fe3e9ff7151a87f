import { SECOND } from '@storelog/domain/time';
import { useSyncExternalStore } from 'react';

function everySecond(onTick: () => void): () => void {
  const timer = setInterval(onTick, SECOND / 2);
  return () => clearInterval(timer);
}

/** The time, rounded down to a step. It is read afresh twice a second, so it is right after sleep or a clock change. */
export function useNow(stepMs: number, clock: () => number = Date.now): number {
  return useSyncExternalStore(everySecond, () => Math.floor(clock() / stepMs) * stepMs);
}
