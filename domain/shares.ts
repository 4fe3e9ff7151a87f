import type { Counts } from './entries/counts';
import type { Progress } from './statuses';

/** A No reading answers its check, so it is on time. A check whose window is still open is not owed yet. */
export function checksOnTime({ done, noReading, missed }: Pick<Counts, 'done' | 'noReading' | 'missed'>): Progress {
  return { done: done + noReading, total: done + noReading + missed };
}

export function cleaningOnTime(counts: Pick<Counts, 'cleaningDone' | 'cleaningMissed'>): Progress {
  return { done: counts.cleaningDone, total: counts.cleaningDone + counts.cleaningMissed };
}

/** From 0 to 1. Where nothing was owed there is no share. */
export function shareOf({ done, total }: Progress): number | null {
  return total === 0 ? null : done / total;
}

/** Rounded down to a tenth, as in "99.6%". Only all is "100%", and only none is "0%". */
export function shareText({ done, total }: Progress): string | null {
  if (total === 0) return null;
  return `${Math.max(Math.floor((done * 1000) / total), Math.sign(done)) / 10}%`;
}
