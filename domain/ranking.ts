import type { Counts } from './entries/counts';
import { checksOnTime, cleaningOnTime, shareOf } from './shares';
import type { Progress } from './statuses';

export const MEASURES = ['checks', 'unsafe', 'corrected', 'noReading', 'cleaning'] as const;
export type Measure = (typeof MEASURES)[number];

/** A store that owed nothing comes after every store that did. */
function shareMissed(progress: Progress): number {
  const share = shareOf(progress);
  return share === null ? -1 : 1 - share;
}

/** How badly a store did by each measure, and then what settles a tie. */
const BADNESS: Record<Measure, (counts: Counts) => [number, number]> = {
  checks: (counts) => [shareMissed(checksOnTime(counts)), counts.missed],
  unsafe: ({ outOfRange, corrected }) => [outOfRange, corrected],
  corrected: ({ corrected, outOfRange }) => [corrected, outOfRange],
  noReading: ({ noReading, missed }) => [noReading, missed],
  cleaning: (counts) => [shareMissed(cleaningOnTime(counts)), counts.cleaningMissed],
};

/** Stores that did equally well keep their order. */
export function worstFirst<Score extends Counts>(scores: Score[], measure: Measure): Score[] {
  return scores
    .map((score) => ({ score, badness: BADNESS[measure](score) }))
    .sort(({ badness: a }, { badness: b }) => b[0] - a[0] || b[1] - a[1])
    .map(({ score }) => score);
}
