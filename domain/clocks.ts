import type { StoreTimeline } from './setup';
import { DAY, MINUTE } from './time';

/** Two clocks that differ by no more than this agree. */
export const CLOCK_SKEW = 5 * MINUTE;

/** Servers that share a database may differ by this much. A time from further ahead means that the clock went back. */
export const SERVER_SKEW = MINUTE;

export function isAhead(instant: number, now: number): boolean {
  return instant > now + CLOCK_SKEW;
}

export function isClockWrong(differenceMs: number): boolean {
  return Math.abs(differenceMs) > CLOCK_SKEW;
}

export function isOnTime(at: number, opensAt: number, closesAt: number): boolean {
  return opensAt - CLOCK_SKEW <= at && at < closesAt + CLOCK_SKEW;
}

/** Both clocks as a write arrives. `deviceTime` is null if the tablet cannot vouch for its own. */
export interface Clocks {
  now: number;
  deviceTime: number | null;
}

export interface TrueTime {
  at: number;
  clockCorrectionMs: number;
}

/** Any earlier time comes from a clock that a flat battery has reset. */
export function earliestTime(store: StoreTimeline): number {
  return store.history[0].from - DAY;
}

/** A tablet's time by the server's clock. One that is still in the future, or is before `earliest`, is taken as now. */
export function trueTime(claimed: number, { now, deviceTime }: Clocks, earliest = 0): TrueTime {
  const difference = deviceTime === null ? 0 : now - deviceTime;
  const shifted = Math.max(0, isClockWrong(difference) ? claimed + difference : claimed);
  const at = shifted < earliest || isAhead(shifted, now) ? now : shifted;
  return { at, clockCorrectionMs: at - claimed };
}
