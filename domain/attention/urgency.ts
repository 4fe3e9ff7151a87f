import { lastUnsafeIn, type Run } from '../entries/unsafeRuns';
import { HOUR, MINUTE } from '../time';
import type { UnsafeTrouble } from './trouble';

const URGENT_SPAN = 15 * MINUTE;
const URGENT_SILENCE = 2 * HOUR;

/** Null once the run has ended. A defrost is no recheck, so it puts nothing off. */
export function urgencyOf(run: Run): UnsafeTrouble['urgency'] {
  if (run.endedBy) return null;
  if (run.readings.at(-1)!.noReading === 'out_of_order') return { why: 'out_of_order', from: 0 };
  const { at } = lastUnsafeIn(run).entry;
  if (at - run.readings[0].entry.at >= URGENT_SPAN) return { why: 'still_unsafe', from: 0 };
  return { why: 'not_rechecked', from: at + URGENT_SILENCE };
}
