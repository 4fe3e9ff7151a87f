import { DAY, HOUR } from './time';
import type { VisitPublic } from './visits';

// Erasing by age cannot be undone, so it does not take the server's clock at its word. A leap forward may be an outage
// or a wrong clock. Either way, the time that it skipped counts only once the clock has run on from there for a week.

const LONGEST_STEP = HOUR;
const LEAP_DOUBTED_FOR = 7 * DAY;

interface Leap {
  from: number;
  to: number;
  /** How much longer the clock has to run before this time counts. */
  doubtedFor: number;
}

export interface RetentionClock {
  /** What the server's clock read when it was last looked at. */
  seenAt: number;
  leaps: Leap[];
}

export function retentionClockAt({ seenAt, leaps }: RetentionClock, now: number): RetentionClock {
  const step = now - seenAt;
  if (step > LONGEST_STEP) {
    return { seenAt: now, leaps: [...leaps, { from: seenAt, to: now, doubtedFor: LEAP_DOUBTED_FOR }] };
  }
  // A clock that is put back takes its leaps back with it.
  const standing = leaps
    .map(({ from, to, doubtedFor }) => ({ from, to: Math.min(to, now), doubtedFor: doubtedFor - Math.max(0, step) }))
    .filter(({ from, to, doubtedFor }) => from < to && doubtedFor > 0);
  return { seenAt: now, leaps: standing };
}

/** The time that it surely is by now. */
export function trustedTime({ seenAt, leaps }: RetentionClock): number {
  return leaps.reduce((time, { from, to }) => time - (to - from), seenAt);
}

/**
 * A visit's age counts from its check-out, or from its sign-in if it has none, so a forgotten one is not kept for ever.
 * It never counts from before the visit arrived, so neither an outage nor a tablet's wrong clock cuts its time short.
 */
export function agesFrom({ inAt, outAt, receivedAt }: Pick<VisitPublic, 'inAt' | 'outAt' | 'receivedAt'>): number {
  return Math.max(outAt ?? inAt, receivedAt ?? 0);
}
