import { tzOffset } from '@date-fns/tz/tzOffset';
import type { z } from 'zod/v3';
import { memoise, memoiseWeakly } from './memoise';
import type * as wire from './wire/setupAnswers';

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;
const WEEK = 7 * DAY;

/** Enough for the days that a tablet caches, and for one that stays offline for a season. */
const WEEKS_BEFORE = 5;
const WEEKS_AFTER = 13;

type ZoneOffsets = z.output<typeof wire.zoneOffsets>;
type OffsetSpan = ZoneOffsets['spans'][number];

/** An IANA name alone is read with this runtime's zone data, which another device's may contradict. */
export type Zone = string | ZoneOffsets;

function offsetAt(zone: Zone, instant: number): number {
  if (typeof zone === 'string') return Math.round(tzOffset(zone, new Date(instant)) * MINUTE);
  const nearest = zone.spans.find(({ until }) => instant < until) ?? zone.spans[zone.spans.length - 1];
  if (nearest.from <= instant && instant < nearest.until) return nearest.offsetMs;
  // A zone can be newer than the device.
  const own = offsetAt(zone.timeZone, instant);
  return Number.isNaN(own) ? nearest.offsetMs : own;
}

function spansBetween(timeZone: string, from: number, end: number): OffsetSpan[] {
  if (from >= end) return [];
  const offsetMs = offsetAt(timeZone, from);
  let last = from;
  for (const step of [DAY, HOUR, MINUTE]) {
    while (last + step < end && offsetAt(timeZone, last + step) === offsetMs) last += step;
  }
  return [{ from, until: last + MINUTE, offsetMs }, ...spansBetween(timeZone, last + MINUTE, end)];
}

const offsetsIn = memoise((timeZone: string) =>
  memoise((week: number) => ({
    timeZone,
    spans: spansBetween(timeZone, (week - WEEKS_BEFORE) * WEEK, (week + 1 + WEEKS_AFTER) * WEEK),
  })),
);

/** This runtime's offsets for the weeks around an instant. The answer changes once a week. */
export function offsetsAround(timeZone: string, instant: number): ZoneOffsets {
  return offsetsIn(timeZone)(Math.floor(instant / WEEK));
}

function memoiseByZone<Value>(compute: (zone: Zone) => Value): (zone: Zone) => Value {
  const byName = memoise<string, Value>(compute);
  const byOffsets = memoiseWeakly<ZoneOffsets, Value>(compute);
  return (zone) => (typeof zone === 'string' ? byName(zone) : byOffsets(zone));
}

/** Zones change their offset on a whole minute, so one answer serves the minute. */
const wallClockIn = memoiseByZone((zone) =>
  memoise((minute: number) => new Date(minute * MINUTE + offsetAt(zone, minute * MINUTE)).toISOString()),
);

/** The zone's date at an instant, as `YYYY-MM-DD`. */
export function localDateAt(zone: Zone, instant: number): string {
  return wallClockIn(zone)(Math.floor(instant / MINUTE)).slice(0, 10);
}

/** The zone's time of day at an instant, as `HH:MM`. */
export function localTimeAt(zone: Zone, instant: number): string {
  return wallClockIn(zone)(Math.floor(instant / MINUTE)).slice(11, 16);
}

function findInstant(zone: Zone, date: string, time: string): number {
  const wall = Date.parse(`${date}T${time}:00Z`);
  const offsets = [offsetAt(zone, wall - DAY), offsetAt(zone, wall + DAY)];
  let instant = wall - Math.max(...offsets);
  while (instant + offsetAt(zone, instant) < wall) instant += MINUTE;
  return instant;
}

const instantIn = memoiseByZone((zone) =>
  memoise((date: string) => memoise((time: string) => findInstant(zone, date, time))),
);

/**
 * The first instant at which the zone's clock reads this time or later. That one definition gives both
 * daylight-saving rules: a skipped time moves to the next valid minute, and a repeated one takes its first turn.
 */
export function instantOf(zone: Zone, date: string, time: string): number {
  return instantIn(zone)(date)(time);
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
