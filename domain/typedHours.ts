import { ALL_DAY } from './hours';
import type { DayHours } from './setup';
import { amOrPm, readCheckTime, readLine } from './typed';

// Opening hours as people type them.

const NAMED_TIMES = /\b(?:12 ?)?(noon|midday|midnight)\b/g;

function plain(text: string): string {
  return readLine(text).normalize('NFKC').toLowerCase();
}

function inFigures(text: string): string {
  return plain(text).replace(NAMED_TIMES, (_, name) => (name === 'midnight' ? '12am' : '12pm'));
}

export function readOpeningTime(text: string): string | null {
  return readCheckTime(inFigures(text));
}

/** Hours stay within one date, so midnight is its last minute. */
export function readClosingTime(text: string): string | null {
  const time = /^24([:.h]?00)?$/.test(plain(text)) ? '00:00' : readOpeningTime(text);
  return time === '00:00' ? ALL_DAY[1] : time;
}

/** A day's two times as they were typed, such as `7am` and `9pm`. Null is closed, and undefined is anything else. */
export function splitHours(text: string): DayHours | null | undefined {
  const words = inFigures(text).replace(/^open /, '');
  if (/^(closed?|shut)$/.test(words)) return null;
  if (/^(24 ?(h|hrs?|hours)?|24\/7|all day)$/.test(words)) return ALL_DAY;
  const times = words
    .replace(/^from /, '')
    .replace(/\s+(?=[ap]\.?m)/g, '')
    .split(/until|till?|to|[\s,~−\p{Pd}]/u)
    .filter(Boolean);
  return times.length === 2 ? [times[0], times[1]] : undefined;
}

/**
 * Which of the two times could as well be am or pm, or else -1. That is any closing time up to 12, since `7-9` read as
 * two hours of the morning would excuse the rest of the day.
 */
export function unclearTimeIn([opens, closes]: DayHours): number {
  return [amOrPm(opens) !== null, /^([1-9]|1[0-2])([:.h]?[0-5]\d)?$/.test(closes)].indexOf(true);
}

/** A day's hours as text that reads back the same, with no question. */
export function hoursAsTyped(hours: DayHours | null): string {
  if (!hours) return 'Closed';
  if (String(hours) === String(ALL_DAY)) return '24 hours';
  const half = unclearTimeIn(hours) < 0 ? '' : hours[1] < '12:00' ? 'am' : 'pm';
  return `${hours[0]}-${hours[1]}${half}`;
}
