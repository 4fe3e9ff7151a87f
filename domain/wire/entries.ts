import { z } from 'zod/v3';
import { parseCleaningId } from '../cleaning';
import { parseSlotId } from '../schedule';
import { NO_READINGS } from '../readings';
import { celsius, choice, deviceIdRule, explanation, idRule, instantRule, LIMITS, line, optional } from './fields';
import { queuedLine, queuedOptional, queuedParagraph } from './queued';

export const readingValueRule = celsius('Reading');
export const staffNameRule = line('Staff name', LIMITS.staffName);
export const noteRule = explanation('Corrective action');
export const reasonRule = explanation('Reason');

export const slotIdRule = idRule.refine(parseSlotId, "A check's id is written as unitId_YYYY-MM-DD_HHMM");
export const cleaningIdRule = idRule.refine(
  parseCleaningId,
  'A cleaning id is written as taskId_YYYY-MM-DD or taskId_YYYY-Www',
);

const name = queuedLine('Staff name', LIMITS.staffName);
const submission = { submissionId: idRule, deviceId: deviceIdRule };
const signed = { ...submission, staffName: name, at: instantRule };
const correctiveAction = queuedOptional(queuedParagraph('Corrective action', LIMITS.note));
const measured = {
  valueC: optional(readingValueRule),
  noReading: choice('noReading', NO_READINGS).nullish(),
  correctiveAction,
};
const of = idRule.describe('The `submissionId` of the entry that it is about');

function requireValueOrWhyNot(body: object, context: z.RefinementCtx): void {
  const { valueC, noReading } = body as { valueC?: number | null; noReading?: string | null };
  if (valueC === undefined || (valueC === null) === Boolean(noReading)) return;
  const message = noReading ? 'Give a reading or noReading, not both' : 'Reading is required';
  context.addIssue({ code: 'custom', path: ['valueC'], message });
}

/** One thing that a person entered about a unit or a task. */
export const entryBody = z
  .discriminatedUnion('kind', [
    z.object({ kind: z.literal('reading'), ...signed, slotId: slotIdRule, ...measured }),
    z.object({ kind: z.literal('extra'), ...signed, unitId: idRule, ...measured }),
    z.object({
      kind: z.literal('correction'),
      ...signed,
      of,
      valueC: readingValueRule,
      correctiveAction,
      reason: reasonRule,
    }),
    z.object({ kind: z.literal('cleaning'), ...signed, recordId: cleaningIdRule }),
    z.object({ kind: z.literal('undo'), ...signed, of }),
    z.object({ kind: z.literal('could_not_do'), ...signed, recordId: cleaningIdRule, reason: reasonRule }),
  ])
  .superRefine(requireValueOrWhyNot);
export type Entry = z.output<typeof entryBody>;
export type EntryOf<Kind extends Entry['kind']> = Extract<Entry, { kind: Kind }>;

// A reading and a finished task also have routes of their own, which take missed marks too.

const done = { status: z.literal('done'), ...submission };
const missedBody = z.object({ status: z.literal('missed'), deviceId: deviceIdRule });

export const checkBody = z
  .discriminatedUnion('status', [
    z.object({ ...done, ...measured, staffName: name, loggedAt: instantRule }),
    missedBody,
  ])
  .superRefine(requireValueOrWhyNot);

export const cleaningBody = z.discriminatedUnion('status', [
  z.object({ ...done, doneBy: name, doneAt: instantRule }),
  missedBody,
]);

interface EntryRequest {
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
