import { CLOCK_SKEW } from '../clocks';
import { RECHECK_AFTER } from '../entries/unsafeRuns';
import { DAY, instantOf, localDateAt, SECOND } from '../time';

/** Older trouble sends no alert, so that neither an upgrade nor an outage causes a flood. */
export const NEWS_FOR = DAY;

export function isNews(troubleAt: number, now: number): boolean {
  return now - troubleAt <= NEWS_FOR;
}

/** How long a tablet that is back in contact is given to deliver the rest of its queue. */
const CATCHING_UP = 10 * SECOND;

/**
 * How long an urgent alert waits. A reading that arrives after its recheck fell due may have a safe one right behind it
 * in the tablet's queue, and then there is nothing to wake head office for.
 */
export function urgentAlertWait(readingAt: number, now: number): number {
  return now - readingAt > RECHECK_AFTER ? CATCHING_UP : 0;
}

/** Misses are emailed at the first sweep after this, so that an action that is being typed or a queue can arrive first. */
export const MISSES_SETTLE = CLOCK_SKEW;

export const DIGEST_TIME = '07:00';
export const DIGEST_ITEMS = 20;

/** The date whose digest is due in a zone, or null before its morning. */
export function digestDateAt(timeZone: string, now: number): string | null {
  const today = localDateAt(timeZone, now);
  return now >= instantOf(timeZone, today, DIGEST_TIME) ? today : null;
}
