import { entriesNotIn, isEntry } from '@storelog/domain/entries/story';
import type { VisitPublic } from '@storelog/domain/visits';
import type { Page } from '@storelog/domain/wire/log';
import { writeFor, type Write } from '../queue/writes';

/** A late check-out also takes a visit off the later days of its stay. Giving it back then changes nothing. */
function lostOfVisit(visit: VisitPublic, page: Page): Write[] {
  const served = page.visits.find(({ id }) => id === visit.id);
  const signIn: Write[] = served ? [] : [{ kind: 'restoredVisit', visit }];
  return visit.outAt === null || served?.outAt ? signIn : [...signIn, { kind: 'checkOut', visit }];
}

/** The server never drops an entry, a visit or a check-out. If a page has lost one, a backup has been restored. */
export function lostWrites(held: Page, served: Page): Write[] {
  const entries = held.items.filter(isEntry);
  return [
    ...entriesNotIn(entries, served.items).map((entry) => writeFor(entry, entries)),
    ...held.visits.flatMap((visit) => lostOfVisit(visit, served)),
  ];
}
