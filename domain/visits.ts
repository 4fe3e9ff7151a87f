import type { Arrival } from './records';
import { storeDateAt, type StoreTimeline } from './setup';

export const VISITOR_TYPES = ['contractor', 'supplier', 'auditor', 'other'] as const;
export type VisitorType = (typeof VISITOR_TYPES)[number];

/** The part of a sign-in that a shared tablet may show. */
export interface Visitor {
  id: string;
  name: string;
  company: string;
  visitorType: VisitorType;
  inAt: number;
}

export interface VisitPublic extends Visitor, Arrival {
  storeId: string;
  /** The store's date at `inAt`. */
  localDate: string;
  outAt: number | null;
  /** What the server added to `outAt` because the tablet's clock was out. */
  outCorrectionMs: number;
  cardExpired: boolean;
  emailStatus: 'pending' | 'sent' | 'failed';
  /** Why the last attempt to send the email failed. */
  emailError: string | null;
  /** Head office has removed the personal data. Name and company are then empty. */
  erased: boolean;
}

/** The part that only head office may read. */
export interface VisitorDetails {
  phone: string;
  email: string;
  cardNumber: string | null;
  cardExpiry: string | null;
  signatureSvg: string;
}

export interface VisitPrivate extends VisitorDetails {
  visitId: string;
}

export function needsCard(visitorType: VisitorType): boolean {
  return visitorType === 'contractor';
}

/** A card is good for the whole of its last day. */
function isCardExpired(cardExpiry: string | null, localDate: string): boolean {
  return cardExpiry !== null && cardExpiry < localDate;
}

export function cardStatus(
  card: Pick<VisitorDetails, 'cardNumber' | 'cardExpiry'>,
  expired: boolean,
): 'Valid' | 'Expired' | 'None' {
  if (expired) return 'Expired';
  return card.cardNumber || card.cardExpiry ? 'Valid' : 'None';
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
