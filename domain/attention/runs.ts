import type { Reading } from '../entries/story';
import { bearsOnRun, endsRun, isUnsafe } from '../entries/unsafeRuns';
import { HOUR, MINUTE } from '../time';
import type { UnsafeTrouble } from './trouble';

const URGENT_SPAN = 15 * MINUTE;
const URGENT_SILENCE = 2 * HOUR;

export interface Run {
  /** In order of time. The first is unsafe, and any other is unsafe or a defrost. */
  readings: Reading[];
  endedBy: Reading | null;
}

/** Every unsafe run in one unit's readings. The last, if it goes on, is the one that the tablet shows. */
export function runsIn(all: Reading[]): Run[] {
  // Of two readings at one instant the safe one goes first, so that the unsafe one stands.
  const inOrder = all
    .filter(bearsOnRun)
    .sort((a, b) => a.entry.at - b.entry.at || Number(endsRun(b)) - Number(endsRun(a)));
  const runs: Run[] = [];
  for (const reading of inOrder) {
    const run = runs.at(-1);
    if (!run || run.endedBy) {
      if (isUnsafe(reading)) runs.push({ readings: [reading], endedBy: null });
    } else if (endsRun(reading)) run.endedBy = reading;
    else run.readings.push(reading);
  }
  return runs;
}

export function lastUnsafeIn({ readings }: Run): Reading {
  return readings.filter(isUnsafe).at(-1)!;
}

/** Null once the run has ended. A defrost is no recheck, so it puts nothing off. */
export function urgencyOf(run: Run): UnsafeTrouble['urgency'] {
  if (run.endedBy) return null;
  if (run.readings.at(-1)!.noReading === 'out_of_order') return { why: 'out_of_order', from: 0 };
  const { at } = lastUnsafeIn(run).entry;
  if (at - run.readings[0].entry.at >= URGENT_SPAN) return { why: 'still_unsafe', from: 0 };
  return { why: 'not_rechecked', from: at + URGENT_SILENCE };
}
