import { checkOf, entriesIn, type Story } from './story';

export const COUNTS = ['done', 'missed', 'outOfRange', 'setAside'] as const;
export type Count = (typeof COUNTS)[number];

export const NO_COUNTS: Record<Count, number> = { done: 0, missed: 0, outOfRange: 0, setAside: 0 };

/** What one story adds to its store's counts, by date. An unsafe reading is unsafe wherever it stands. */
export function countedIn(story: Story): [date: string, count: Count][] {
  const check = checkOf(story);
  const counted: [string, Count][] = check ? [[check.localDate, check.status]] : [];
  for (const entry of entriesIn(story)) {
    if (entry.outOfRange) counted.push([entry.localDate, 'outOfRange']);
    if (entry.setAside) counted.push([entry.localDate, 'setAside']);
  }
  return counted;
}
