import { entriesNotIn } from '@storelog/domain/entries/story';
import type { VisitPublic } from '@storelog/domain/visits';
import type { Page } from '@storelog/domain/wire/log';
import type { Write } from '../queue/writes';

function lostOfVisit(visit: VisitPublic, served: VisitPublic | undefined, period: string): Write[] {
  // A late check-out takes a visit off the later days of its stay, so only its first day shows that it is lost.
  if (!served && visit.localDate !== period) return [];
  const signIn: Write[] = served ? [] : [{ kind: 'restoredVisit', visit }];
  return visit.outAt === null || served?.outAt ? signIn : [...signIn, { kind: 'checkOut', visit }];
}

/** The server never drops an entry, a visit or a check-out. If a page has lost one, a backup has been restored. */
export function lostWrites(held: Page, served: Page, period: string): Write[] {
  return [
    ...entriesNotIn(held.items, served.items).map((entry): Write => ({ kind: 'entry', entry })),
    ...held.visits.flatMap((visit) =>
      lostOfVisit(
        visit,
        served.visits.find(({ id }) => id === visit.id),
        period,
      ),
    ),
  ];
}
