import { lastDateOf } from './pages';
import { checkOf, cleaningOf, countedReadingsIn, isEntry, setAsideOf, type Story } from './story';
import { correctionsFromUnsafe } from './unsafeRuns';

export const COUNTS = [
  'done',
  'missed',
  'noReading',
  'outOfRange',
  'corrected',
  'setAside',
  'cleaningDone',
  'cleaningMissed',
] as const;
export type Count = (typeof COUNTS)[number];
export type Counts = Record<Count, number>;

export const NO_COUNTS = Object.fromEntries(COUNTS.map((count) => [count, 0])) as Counts;

/**
 * What one story adds to its store's counts, by date. `done` is for checks with a value. `corrected` is for readings
 * that were corrected into range, so that a store that makes a habit of it stands out. A task counts under the last date
 * of its period, so a week's done and missed tasks are in a range of dates together or not at all.
 */
export function countedIn(story: Story): [date: string, count: Count][] {
  const check = checkOf(story);
  const counted: [string, Count][] = check ? [[check.localDate, check.noReading ? 'noReading' : check.status]] : [];
  const cleaning = check ? undefined : cleaningOf(story);
  if (cleaning)
    counted.push([lastDateOf(cleaning.periodKey), cleaning.status === 'done' ? 'cleaningDone' : 'cleaningMissed']);
  for (const reading of countedReadingsIn(story)) {
    if (reading.outOfRange) counted.push([reading.entry.localDate, 'outOfRange']);
    else if (correctionsFromUnsafe(reading).length > 0) counted.push([reading.entry.localDate, 'corrected']);
  }
  for (const item of story) if (isEntry(item) && setAsideOf(item, story)) counted.push([item.localDate, 'setAside']);
  return counted;
}

/** What these stories count for from one date to another, both included. */
export function countsBetween(stories: Iterable<Story>, from: string, to: string): Counts {
  const counts = { ...NO_COUNTS };
  for (const story of stories) {
    for (const [date, count] of countedIn(story)) if (from <= date && date <= to) counts[count]++;
  }
  return counts;
}

export function totalOf(parts: Counts[]): Counts {
  const total = { ...NO_COUNTS };
  for (const part of parts) for (const count of COUNTS) total[count] += part[count];
  return total;
}
