import { slotFiling } from '@storelog/domain/entries/filing';
import { firstDateOf } from '@storelog/domain/entries/pages';
import { NOT_ARRIVED, type CleaningRecord, type TempCheck } from '@storelog/domain/records';
import type { VisitorDetails, VisitPublic } from '@storelog/domain/visits';
import type { LoggedEntry } from '@storelog/domain/wire/log';
import { z } from 'zod/v3';
import { QUEUE_VERSION, type QueuedWrite, type Write } from './writes';

// Only what the queue itself needs is checked. The server judges the rest, so that no stricter rule strands a write.

const owned = z.object({ storeId: z.string() });
const queued = z.object({ key: z.string(), queuedAt: z.number() });

const current = queued.extend({ version: z.literal(QUEUE_VERSION), position: z.number() });
const currentRow = z.discriminatedUnion('kind', [
  current.extend({ kind: z.literal('entry'), entry: owned }),
  current.extend({ kind: z.enum(['visit', 'restoredVisit', 'checkOut']), visit: owned }),
]);

const firstRow = queued.extend({ kind: z.enum(['check', 'cleaning', 'visit', 'checkOut']), record: owned });

/** Version 1 held the record that a write would make. */
type FirstRow = { key: string; launchId: string; clockBase: number; queuedAt: number; heldUntil?: number } & (
  | { kind: 'check'; record: TempCheck }
  | { kind: 'cleaning'; record: CleaningRecord }
  | { kind: 'visit' | 'checkOut'; record: VisitPublic; details: VisitorDetails }
);

function entryBehind(record: TempCheck | CleaningRecord): LoggedEntry {
  const allowed = { submissionId: record.submissionId!, deviceId: record.deviceId, refusal: null, ...NOT_ARRIVED };
  if ('unitId' in record) {
    const { id: slotId, localDate, correctiveAction } = record;
    const entered = {
      slotId,
      valueC: record.valueC!,
      correctiveAction,
      staffName: record.staffName!,
      at: record.loggedAt!,
    };
    return { kind: 'reading', ...entered, ...slotFiling(record), localDate, ...allowed };
  }
  const { id: recordId, storeId, periodKey: period, taskId, taskName, frequency } = record;
  const filing = { recordId, storeId, period, task: { taskId, taskName, frequency }, localDate: firstDateOf(period) };
  return { kind: 'cleaning', staffName: record.doneBy!, at: record.doneAt!, ...filing, ...allowed };
}

function upgraded(row: FirstRow): QueuedWrite | null {
  if ('status' in row.record && row.record.status === 'missed') return null;
  const { key, launchId, clockBase: base, queuedAt, heldUntil } = row;
  const write: Write =
    row.kind === 'check' || row.kind === 'cleaning'
      ? { kind: 'entry', entry: entryBehind(row.record) }
      : { kind: row.kind, visit: row.record, details: row.details };
  return { ...write, version: QUEUE_VERSION, key, position: queuedAt, queuedAt, heldUntil, clock: { launchId, base } };
}

/**
 * Throws if the row is damaged, or was written by a later version of the app. Gives null for a missed mark of version 1,
 * which the sweep makes again if head office lacks it.
 */
export function parseWrite(text: string): QueuedWrite | null {
  const row = JSON.parse(text) as { version: number };
  (row.version === 1 ? firstRow : currentRow).parse(row);
  return row.version === 1 ? upgraded(row as unknown as FirstRow) : (row as QueuedWrite);
}
