import { z } from 'zod/v3';
import { celsius, deviceIdRule, idRule, instantRule, LIMITS, line, optional, paragraph } from './fields';

export const readingValueRule = celsius('Reading');
export const staffNameRule = line('Staff name', LIMITS.staffName);
export const noteRule = paragraph('Corrective action', LIMITS.note);

const missedBody = z.object({ status: z.literal('missed'), deviceId: deviceIdRule });
const doneBody = z.object({ status: z.literal('done'), submissionId: idRule, deviceId: deviceIdRule });

export const checkBody = z.discriminatedUnion('status', [
  doneBody.extend({
    valueC: readingValueRule,
    correctiveAction: optional(noteRule),
    staffName: staffNameRule,
    loggedAt: instantRule,
  }),
  missedBody,
]);
export type CheckBody = z.output<typeof checkBody>;

export const cleaningBody = z.discriminatedUnion('status', [
  doneBody.extend({ doneBy: staffNameRule, doneAt: instantRule }),
  missedBody,
]);
export type CleaningBody = z.output<typeof cleaningBody>;
