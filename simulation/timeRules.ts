import { DAY, MINUTE } from '@storelog/domain/time';
import type { Window } from './owed';
import { serverTime, type Moment, type World } from './world';

// Whose clock counts, worked out without the product's code.

export const SKEW = 5 * MINUTE;

export const agree = (one: number, other: number) => Math.abs(one - other) <= SKEW;

export const isAcceptedIn = ({ opensAt, closesAt }: Window, at: number) => opensAt - SKEW <= at && at < closesAt + SKEW;

/** The server cannot tell "was ahead" from "is now behind", and must refuse everything. */
export function isBehindItsRecords(world: World) {
  return world.stored.lastArrivalAt > serverTime(world) + SKEW;
}

/** The time that the server must give to what a tablet claims. */
export function timeFor(world: World, claimed: number, deviceTime: number | undefined, hasNoWindow: boolean) {
  const now = serverTime(world);
  const corrected = deviceTime === undefined || agree(now, deviceTime) ? claimed : claimed + now - deviceTime;
  const isTooOld = hasNoWindow && corrected < world.stored.plan.store[0].at - DAY;
  return isTooOld || corrected > now + SKEW ? now : corrected;
}

/** With both clocks right, no resend or restore may move a time. */
export function hasStrayed(world: World, key: string, { at, wasClockRight }: Moment, kept: number) {
  return wasClockRight && !world.mistimed.has(key) && !agree(at, kept);
}
