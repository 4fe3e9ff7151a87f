import { z } from 'zod/v3';
import { parseCleaningId } from '../cleaning';
import { parseSlotId } from '../schedule';
import { celsius, deviceIdRule, explanation, idRule, instantRule, LIMITS, line } from './fields';
import { queuedLine, queuedOptional, queuedParagraph } from './queued';

export const readingValueRule = celsius('Reading');
export const staffNameRule = line('Staff name', LIMITS.staffName);
export const noteRule = explanation('Corrective action');

export const slotIdRule = idRule.refine(parseSlotId, "A check's id is written as unitId_YYYY-MM-DD_HHMM");
export const cleaningIdRule = idRule.refine(
  parseCleaningId,
  'A cleaning id is written as taskId_YYYY-MM-DD or taskId_YYYY-Www',
);

const name = queuedLine('Staff name', LIMITS.staffName);
const submission = { submissionId: idRule, deviceId: deviceIdRule };
const signed = { ...submission, staffName: name, at: instantRule };
const measured = {
  valueC: readingValueRule,
  correctiveAction: queuedOptional(queuedParagraph('Corrective action', LIMITS.note)),
};

/** One thing that a person entered about a unit or a task. */
export const entryBody = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('reading'), ...signed, slotId: slotIdRule, ...measured }),
  z.object({ kind: z.literal('cleaning'), ...signed, recordId: cleaningIdRule }),
]);
export type Entry = z.output<typeof entryBody>;
export type EntryOf<Kind extends Entry['kind']> = Extract<Entry, { kind: Kind }>;

// A reading and a finished task also have routes of their own, which take missed marks too.

const done = { status: z.literal('done'), ...submission };
const missedBody = z.object({ status: z.literal('missed'), deviceId: deviceIdRule });

export const checkBody = z.discriminatedUnion('status', [
  z.object({ ...done, ...measured, staffName: name, loggedAt: instantRule }),
  missedBody,
]);

export const cleaningBody = z.discriminatedUnion('status', [
  z.object({ ...done, doneBy: name, doneAt: instantRule }),
  missedBody,
]);

export interface EntryRequest {
  method: 'PUT' | 'POST';
  url: string;
  data: Entry | z.output<typeof checkBody | typeof cleaningBody>;
}

export function entryRequest(entry: Entry): EntryRequest {
  if (entry.kind === 'reading') {
    const { kind, slotId, at: loggedAt, ...rest } = entry;
    return { method: 'PUT', url: `/checks/${slotId}`, data: { status: 'done', loggedAt, ...rest } };
  }
  if (entry.kind === 'cleaning') {
    const { kind, recordId, at: doneAt, staffName: doneBy, ...rest } = entry;
    return { method: 'PUT', url: `/cleaning/${recordId}`, data: { status: 'done', doneAt, doneBy, ...rest } };
  }
  return { method: 'POST', url: '/entries', data: entry };
}
