import { isClosedNow } from '@storelog/domain/hours';
import { HOUR, MINUTE, DAY } from '@storelog/domain/time';
import type { StoreSummary } from '@storelog/domain/wire/answers';
import { counted } from '@storelog/domain/wording';

/** An hour of silence from an open store is a whole check window that may have been lost. */
export function isSilent(store: StoreSummary, now: number): boolean {
  const { inContact, lastSeenAt } = store;
  return !inContact && (lastSeenAt === null || now - lastSeenAt >= HOUR) && !isClosedNow(store, now);
}

/** The list is read again when a store loses contact, so one that is in contact has been heard since `lastSeenAt`. */
export function lastHeardText({ inContact, lastSeenAt }: StoreSummary, now: number): string {
  if (lastSeenAt === null) return 'No tablet yet';
  const ago = now - lastSeenAt;
  if (inContact || ago < 2 * MINUTE) return 'Tablet heard just now';
  const [size, unit] = ago < HOUR ? [MINUTE, 'minute'] : ago < DAY ? [HOUR, 'hour'] : [DAY, 'day'];
  return `Tablet heard ${counted(Math.floor(ago / size), unit)} ago`;
}
