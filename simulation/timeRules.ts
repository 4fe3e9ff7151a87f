import { DAY, MINUTE } from '@storelog/domain/time';
import { serverTime, type Moment, type World } from './world';

// Whose clock counts, worked out without the product's code.

export const SKEW = 5 * MINUTE;

export const agree = (one: number, other: number) => Math.abs(one - other) <= SKEW;

/** The server cannot tell "was ahead" from "is now behind", and must refuse everything. */
export function isBehindItsRecords(world: World) {
  return world.stored.lastArrivalAt > serverTime(world) + SKEW;
}

/** The time that the server must give to what a tablet claims. */
export function timeFor(world: World, claimed: number, deviceTime: number | undefined, isVisit: boolean) {
  const now = serverTime(world);
  const corrected = deviceTime === undefined || agree(now, deviceTime) ? claimed : claimed + now - deviceTime;
  const isTooOld = isVisit && corrected < world.stored.plan.store[0].at - DAY;
  return isTooOld || corrected > now + SKEW ? now : corrected;
}

/** With both clocks right, no resend or restore may move a time. */
export function hasStrayed(world: World, key: string, { at, wasClockRight }: Moment, kept: number) {
  return wasClockRight && !world.mistimed.has(key) && !agree(at, kept);
}
