import { enteredIn } from '@storelog/domain/entries/verdict';
import { entryText } from '@storelog/domain/entries/wording';
import type { VisitorDetails, VisitPublic } from '@storelog/domain/visits';
import { entryRequest } from '@storelog/domain/wire/entries';
import type { LoggedEntry } from '@storelog/domain/wire/log';
import type { RestoredVisitBody, VisitBody } from '@storelog/domain/wire/visits';
import type { AxiosRequestConfig } from 'axios';

export const QUEUE_VERSION = 2;

/** Something to tell head office. `named` is the entry that this one is `of`, in case a restore takes it meanwhile. */
export type Write =
  | { kind: 'entry'; entry: LoggedEntry; named?: LoggedEntry }
  | { kind: 'visit'; visit: VisitPublic; details: VisitorDetails }
  | { kind: 'restoredVisit' | 'checkOut'; visit: VisitPublic };

export type QueuedWrite = Write & {
  version: typeof QUEUE_VERSION;
  key: string;
  /** Its place in the order of sending, which no change of the clock upsets. */
  position: number;
  queuedAt: number;
  /** Until then it is not sent, and can be replaced or taken back: a reading awaits its note, a check-out its Undo. */
  heldUntil?: number;
  /**
   * The launch that timed it, and that launch's clock less its uptime, which stays the same until the clock is set.
   * Null if head office timed it: the write is then giving back what a restore lost.
   */
  clock: { launchId: string; base: number } | null;
};

/** Time counts in either direction, so that a clock that is set back cannot stall a write. */
export function isHeld({ queuedAt, heldUntil }: QueuedWrite, now: number): boolean {
  return heldUntil !== undefined && Math.abs(now - queuedAt) < heldUntil - queuedAt;
}

export function storeIdOf(write: Write): string {
  return (write.kind === 'entry' ? write.entry : write.visit).storeId;
}

/** The id of the record or visit that it is about. */
export function topicOf(write: Write): string {
  return write.kind === 'entry' ? write.entry.recordId : write.visit.id;
}

/** The write that gives back one of `held`. */
export function writeFor(entry: LoggedEntry, held: LoggedEntry[]): Write {
  if (!('of' in entry)) return { kind: 'entry', entry };
  const named = held.find(({ submissionId, recordId }) => submissionId === entry.of && recordId === entry.recordId);
  return { kind: 'entry', entry, named };
}

export function requestFor(write: Write): AxiosRequestConfig {
  if (write.kind === 'entry') {
    // A verdict is given once, so none is asked for while head office lacks the named entry.
    return { ...entryRequest(enteredIn(write.entry)), params: { with: 'story', onlyIf: write.named && 'known' } };
  }
  const { id, name, company, visitorType, inAt, outAt } = write.visit;
  switch (write.kind) {
    case 'visit': {
      const data: VisitBody = { public: { id, name, company, visitorType, inAt }, private: write.details };
      return { method: 'POST', url: '/visits', data };
    }
    case 'restoredVisit':
      return { method: 'POST', url: '/visits/restored', data: write.visit satisfies RestoredVisitBody };
    case 'checkOut':
      return { method: 'PATCH', url: `/visits/${id}/checkout`, data: { outAt } };
  }
}

/** Names a write by its public fields only. */
export function writeText(write: Write): string {
  if (write.kind === 'entry') return entryText(write.entry);
  return `${write.kind === 'checkOut' ? 'Check-out' : 'Sign-in'} of ${write.visit.name}`;
}
