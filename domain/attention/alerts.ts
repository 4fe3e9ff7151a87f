import { RECHECK_AFTER } from '../entries/unsafeRuns';
import { DAY, SECOND } from '../time';

/** Older trouble sends no alert, so that neither an upgrade nor an outage causes a flood. */
export function isNews(troubleAt: number, now: number): boolean {
  return now - troubleAt <= DAY;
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
