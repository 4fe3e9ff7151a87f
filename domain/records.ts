import type { Slot } from './schedule';
import type { Frequency } from './setup';

/** How a record reached head office. */
export interface Arrival {
  /** Null only on a tablet, for an entry that is still in its queue. */
  receivedAt: number | null;
  /** What the server added to the tablet's times because its clock was out; 0 if they stand. */
  clockCorrectionMs: number;
}

export const NOT_ARRIVED: Arrival = { receivedAt: null, clockCorrectionMs: 0 };

export interface Outcome extends Arrival {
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

export function alreadyLogged(record: TempCheck | CleaningRecord): string {
  if (record.status === 'missed') return 'Already marked missed';
  return `Already logged by ${'staffName' in record ? record.staffName : record.doneBy}`;
}
