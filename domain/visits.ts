import type { z } from 'zod/v3';
import type { Arrival } from './records';
import { storeDateAt, type StoreTimeline } from './setup';
import { readsAlike } from './spellings';
import type * as wire from './wire/visitAnswers';

export const VISITOR_TYPES = ['contractor', 'supplier', 'auditor', 'other'] as const;
export type VisitorType = (typeof VISITOR_TYPES)[number];

export type Visitor = z.output<typeof wire.visitor>;
export type VisitPublic = z.output<typeof wire.visitPublic>;
export type VisitorDetails = z.output<typeof wire.visitorDetails>;
export type VisitPrivate = z.output<typeof wire.visitPrivate>;

export type CardDetails = Pick<VisitorDetails, 'cardNumber' | 'cardExpiry'>;

export function needsCard(visitorType: VisitorType): boolean {
  return visitorType === 'contractor';
}

/** A card is good for the whole of its last day. */
export function isCardExpired(cardExpiry: string | null, localDate: string): boolean {
  return cardExpiry !== null && cardExpiry < localDate;
}

/** What is missing from a card of which only half was given. */
export function missingHalfOf({ cardNumber, cardExpiry }: CardDetails): keyof CardDetails | null {
  if (cardNumber) return cardExpiry ? null : 'cardExpiry';
  return cardExpiry ? 'cardNumber' : null;
}

export function cardStatus(card: CardDetails, expired: boolean): 'Valid' | 'Expired' | 'Incomplete' | 'None' {
  if (expired) return 'Expired';
  if (missingHalfOf(card)) return 'Incomplete';
  return card.cardNumber ? 'Valid' : 'None';
}

export function newVisit(
  store: StoreTimeline,
  visitor: Visitor,
  cardExpiry: string | null,
  arrival: Arrival,
): VisitPublic {
  const localDate = storeDateAt(store, visitor.inAt);
  return {
    ...visitor,
    ...arrival,
    storeId: store.id,
    localDate,
    outAt: null,
    outCorrectionMs: 0,
    cardExpired: isCardExpired(cardExpiry, localDate),
    emailStatus: 'pending',
    emailError: null,
    erased: false,
  };
}

/** The first check-out wins. Two tablets' clocks may differ, but nobody leaves before arriving. */
export function checkedOut(visit: VisitPublic, outAt: number): VisitPublic {
  return visit.outAt === null ? { ...visit, outAt: Math.max(outAt, visit.inAt) } : visit;
}

/** The latest visit still open under this name and company. `visits` is in order of arrival. */
export function openVisitOf(
  { name, company }: Pick<Visitor, 'name' | 'company'>,
  visits: VisitPublic[],
): VisitPublic | undefined {
  return visits
    .filter((visit) => visit.outAt === null && readsAlike(visit.name, name) && readsAlike(visit.company, company))
    .pop();
}

/** A visit belongs to every day from its arrival to its check-out. */
export function wasOnSiteOn(store: StoreTimeline, { localDate, outAt }: VisitPublic, date: string): boolean {
  return localDate === date || (localDate < date && (outAt === null || date <= storeDateAt(store, outAt)));
}
