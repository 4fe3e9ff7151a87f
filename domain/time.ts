import { tzOffset } from '@date-fns/tz/tzOffset';
import { memoise } from './memoise';

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

function offsetAt(timeZone: string, instant: number): number {
  return Math.round(tzOffset(timeZone, new Date(instant)) * MINUTE);
}

/** Zones change their offset on a whole minute, so one answer serves the minute. */
const wallClockIn = memoise((timeZone: string) =>
  memoise((minute: number) => new Date(minute * MINUTE + offsetAt(timeZone, minute * MINUTE)).toISOString()),
);

/** The zone's date at an instant, as `YYYY-MM-DD`. */
export function localDateAt(timeZone: string, instant: number): string {
  return wallClockIn(timeZone)(Math.floor(instant / MINUTE)).slice(0, 10);
}

/** The zone's time of day at an instant, as `HH:MM`. */
export function localTimeAt(timeZone: string, instant: number): string {
  return wallClockIn(timeZone)(Math.floor(instant / MINUTE)).slice(11, 16);
}

function findInstant(timeZone: string, date: string, time: string): number {
  const wall = Date.parse(`${date}T${time}:00Z`);
  const offsets = [offsetAt(timeZone, wall - DAY), offsetAt(timeZone, wall + DAY)];
  let instant = wall - Math.max(...offsets);
  while (instant + offsetAt(timeZone, instant) < wall) instant += MINUTE;
  return instant;
}

const instantIn = memoise((timeZone: string) =>
  memoise((date: string) => memoise((time: string) => findInstant(timeZone, date, time))),
);

/**
 * The first instant at which the zone's clock reads this time or later. That one definition gives both
 * daylight-saving rules: a skipped time moves to the next valid minute, and a repeated one takes its first turn.
 */
export function instantOf(timeZone: string, date: string, time: string): number {
  return instantIn(timeZone)(date)(time);
}

/** The IANA name as the platform spells it, or null. Bare offsets are refused, as they ignore daylight saving. */
export function knownTimeZone(name: string): string | null {
  if (!/^[a-z]/i.test(name)) return null;
  try {
    const { timeZone } = new Intl.DateTimeFormat('en', { timeZone: name }).resolvedOptions();
    return timeZone.toLowerCase() === name.toLowerCase() ? timeZone : name;
  } catch {
    return null;
  }
}

/** A runtime without zone data gives NaN offsets and no error, which would corrupt every due time. */
export function assertZoneSupport(): void {
  const summer = offsetAt('Australia/Sydney', Date.UTC(2026, 0, 15));
  const winter = offsetAt('Australia/Sydney', Date.UTC(2026, 6, 15));
  if (summer !== 11 * HOUR || winter !== 10 * HOUR) {
    throw new Error('This device cannot work out time zones. Update its system software.');
  }
}
