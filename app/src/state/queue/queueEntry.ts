import { alreadyLogged, type CleaningRecord, type TempCheck } from '@storelog/domain/records';
import type { VisitorDetails, VisitPublic } from '@storelog/domain/visits';
import type { CheckBody, CleaningBody } from '@storelog/domain/wire/records';
import type { VisitBody } from '@storelog/domain/wire/visits';
import { celsiusText } from '@storelog/domain/wording';
import type { AxiosRequestConfig } from 'axios';
import { z } from 'zod/v3';

export const ENTRY_VERSION = 1;

/** Something to tell head office. `record` is how the tablet shows it meanwhile. */
export type Write =
  | { kind: 'check'; record: TempCheck }
  | { kind: 'cleaning'; record: CleaningRecord }
  | { kind: 'visit'; record: VisitPublic; details: VisitorDetails }
  | { kind: 'checkOut'; record: VisitPublic };

export type QueueEntry = Write & {
  version: typeof ENTRY_VERSION;
  key: string;
  /** The launch that made it. Only that launch can vouch for the clock that timed it. */
  launchId: string;
  /** The tablet's clock less the launch's uptime. It stays the same until the clock is set. */
  clockBase: number;
  queuedAt: number;
  /** Until then it is not sent, and can be replaced or taken back: a reading awaits its note, a check-out its Undo. */
  heldUntil?: number;
};

const storedEntry = z.object({
  version: z.literal(ENTRY_VERSION),
  key: z.string(),
  kind: z.enum(['check', 'cleaning', 'visit', 'checkOut']),
  queuedAt: z.number(),
  record: z.object({ id: z.string(), storeId: z.string() }),
});

/** Throws if the row is damaged, or was written by a later version of the app. */
export function parseEntry(row: string): QueueEntry {
  const entry: unknown = JSON.parse(row);
  storedEntry.parse(entry);
  return entry as QueueEntry;
}

/** Time counts in either direction, so that a clock that is set back cannot stall an entry. */
export function isHeld({ queuedAt, heldUntil }: QueueEntry, now: number): boolean {
  return heldUntil !== undefined && Math.abs(now - queuedAt) < heldUntil - queuedAt;
}

/** Written by the sweep, not by a person. */
export function isMissedMark({ record }: Write): boolean {
  return 'status' in record && record.status === 'missed';
}

type Unchecked<Body> = Body extends unknown ? { [Field in keyof Body]: Body[Field] | null } : never;

export function requestFor(write: Write): AxiosRequestConfig {
  const { id } = write.record;
  switch (write.kind) {
    case 'check': {
      const { status, deviceId, submissionId, valueC, correctiveAction, staffName, loggedAt } = write.record;
      const data: Unchecked<CheckBody> =
        status === 'done'
          ? { status, deviceId, submissionId, valueC, correctiveAction, staffName, loggedAt }
          : { status, deviceId };
      return { method: 'PUT', url: `/checks/${id}`, data };
    }
    case 'cleaning': {
      const { status, deviceId, submissionId, doneBy, doneAt } = write.record;
      const data: Unchecked<CleaningBody> =
        status === 'done' ? { status, deviceId, submissionId, doneBy, doneAt } : { status, deviceId };
      return { method: 'PUT', url: `/cleaning/${id}`, data };
    }
    case 'visit': {
      const { name, company, visitorType, inAt } = write.record;
      const data: VisitBody = { public: { id, name, company, visitorType, inAt }, private: write.details };
      return { method: 'POST', url: '/visits', data };
    }
    case 'checkOut':
      return { method: 'PATCH', url: `/visits/${id}/checkout`, data: { outAt: write.record.outAt } };
  }
}

/** Names an entry by its public fields only. */
export function entryText({ kind, record }: Write): string {
  switch (kind) {
    case 'check':
      return `${record.unitName}, ${record.checkTime} check (${celsiusText(record.valueC ?? 0)} by ${record.staffName})`;
    case 'cleaning':
      return `${record.taskName} (done by ${record.doneBy})`;
    case 'visit':
      return `Sign-in of ${record.name}`;
    case 'checkOut':
      return `Check-out of ${record.name}`;
  }
}

export function secondEntryText(write: Write, first: TempCheck | CleaningRecord): string {
  return `${alreadyLogged(first)}. The second entry is kept for head office: ${entryText(write)}.`;
}
