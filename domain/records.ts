import type { TaskPeriod } from './cleaning';
import { isOutOfRange } from './readings';
import type { Slot } from './schedule';
import type { Frequency } from './setup';

/** The `deviceId` of records that the server's own sweep writes. */
export const SERVER_DEVICE = 'server';

/** How a record reached head office. */
export interface Arrival {
  /** Null only on a tablet, for an entry that is still in its queue. */
  receivedAt: number | null;
  /** What the server added to the tablet's times because its clock was out; 0 if they stand. */
  clockCorrectionMs: number;
}

export const NOT_ARRIVED: Arrival = { receivedAt: null, clockCorrectionMs: 0 };

interface Outcome extends Arrival {
  status: 'done' | 'missed';
  submissionId: string | null;
  deviceId: string;
  /** Done on time, but it arrived after the slot or period had been marked missed. */
  wasMissed: boolean;
}

export interface TempCheck extends Slot, Outcome {
  valueC: number | null;
  outOfRange: boolean;
  correctiveAction: string | null;
  staffName: string | null;
  loggedAt: number | null;
}

export interface CleaningRecord extends Outcome {
  id: string;
  storeId: string;
  taskId: string;
  taskName: string;
  frequency: Frequency;
  periodKey: string;
  doneBy: string | null;
  doneAt: number | null;
}

/** What a person entered for a slot. */
export interface Reading {
  submissionId: string;
  valueC: number;
  correctiveAction: string | null;
  staffName: string;
  loggedAt: number;
  deviceId: string;
}

/** What a person entered for a task. */
export interface Completion {
  submissionId: string;
  doneBy: string;
  doneAt: number;
  deviceId: string;
}

function missedOutcome(deviceId: string, receivedAt: number | null): Outcome {
  return { status: 'missed', submissionId: null, deviceId, wasMissed: false, receivedAt, clockCorrectionMs: 0 };
}

export function missedCheck(slot: Slot, deviceId: string, receivedAt: number | null): TempCheck {
  const blank = { valueC: null, outOfRange: false, correctiveAction: null, staffName: null, loggedAt: null };
  // Four times as fast as spreading the slot on Node 20, which counts when a sweep marks 40,000.
  return Object.assign({}, slot, missedOutcome(deviceId, receivedAt), blank);
}

export function doneCheck(slot: Slot, reading: Reading, arrival: Arrival): TempCheck {
  const outOfRange = isOutOfRange(reading.valueC, slot);
  return Object.assign({}, slot, reading, { status: 'done' as const, wasMissed: false, outOfRange, ...arrival });
}

type TaskFields = Pick<CleaningRecord, 'id' | 'storeId' | 'taskId' | 'taskName' | 'frequency' | 'periodKey'>;

function recordFields({ id, storeId, taskId, taskName, frequency, periodKey }: TaskPeriod): TaskFields {
  return { id, storeId, taskId, taskName, frequency, periodKey };
}

export function missedCleaning(taskPeriod: TaskPeriod, deviceId: string, receivedAt: number | null): CleaningRecord {
  return { ...recordFields(taskPeriod), ...missedOutcome(deviceId, receivedAt), doneBy: null, doneAt: null };
}

export function doneCleaning(taskPeriod: TaskPeriod, completion: Completion, arrival: Arrival): CleaningRecord {
  return { ...recordFields(taskPeriod), ...completion, ...arrival, status: 'done', wasMissed: false };
}

/** One record a slot or period: the first done stands, and only a done takes the place of a missed. */
export function supersedes(arriving: Pick<Outcome, 'status'>, held: Pick<Outcome, 'status'> | undefined): boolean {
  return !held || (held.status === 'missed' && arriving.status === 'done');
}

/** The record that stands for each id, had these arrived in this order. */
export function standingRecords<Kept extends TempCheck | CleaningRecord>(records: Kept[]): Map<string, Kept> {
  const standing = new Map<string, Kept>();
  for (const record of records) if (supersedes(record, standing.get(record.id))) standing.set(record.id, record);
  return standing;
}

export function alreadyLogged(record: TempCheck | CleaningRecord): string {
  if (record.status === 'missed') return 'Already marked missed';
  return `Already logged by ${'staffName' in record ? record.staffName : record.doneBy}`;
}
