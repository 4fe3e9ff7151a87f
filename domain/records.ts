import type { z } from 'zod/v3';
import type * as wire from './wire/recordAnswers';
import type { arrival } from './wire/values';

export type Arrival = z.output<typeof arrival>;
export type Outcome = z.output<typeof wire.outcome>;
export type TempCheck = z.output<typeof wire.tempCheck>;
export type CleaningRecord = z.output<typeof wire.cleaningRecord>;

export const NOT_ARRIVED: Arrival = { receivedAt: null, clockCorrectionMs: 0 };

export function alreadyLogged(record: TempCheck | CleaningRecord): string {
  if (record.status === 'missed') return 'Already marked missed';
  return `Already logged by ${'staffName' in record ? record.staffName : record.doneBy}`;
}
