import { isOutOfRange } from '../readings';
import { checkOf, countedReadingsIn, entriesIn, type Story } from './story';

export const COUNTS = ['done', 'missed', 'noReading', 'outOfRange', 'corrected', 'setAside'] as const;
export type Count = (typeof COUNTS)[number];

export const NO_COUNTS = Object.fromEntries(COUNTS.map((count) => [count, 0])) as Record<Count, number>;

/**
 * What one story adds to its store's counts, by date. `done` is for checks with a value. `corrected` is for readings
 * that were corrected into range, so that a store that makes a habit of it stands out.
 */
export function countedIn(story: Story): [date: string, count: Count][] {
  const check = checkOf(story);
  const counted: [string, Count][] = check ? [[check.localDate, check.noReading ? 'noReading' : check.status]] : [];
  for (const { entry, outOfRange, corrections } of countedReadingsIn(story)) {
    if (outOfRange) counted.push([entry.localDate, 'outOfRange']);
    else if (corrections.some(({ fromC }) => isOutOfRange(fromC, entry.unit!)))
      counted.push([entry.localDate, 'corrected']);
  }
  for (const entry of entriesIn(story)) if (entry.setAside) counted.push([entry.localDate, 'setAside']);
  return counted;
}
