import { z } from 'zod/v3';
import { celsius, deviceIdRule, explanation, idRule, instantRule, LIMITS, line } from './fields';
import { queuedLine, queuedOptional, queuedParagraph } from './queued';

export const readingValueRule = celsius('Reading');
export const staffNameRule = line('Staff name', LIMITS.staffName);
export const noteRule = explanation('Corrective action');

const queuedStaffName = queuedLine('Staff name', LIMITS.staffName);

const missedBody = z.object({ status: z.literal('missed'), deviceId: deviceIdRule });
const doneBody = z.object({ status: z.literal('done'), submissionId: idRule, deviceId: deviceIdRule });

export const checkBody = z.discriminatedUnion('status', [
  doneBody.extend({
    valueC: readingValueRule,
    correctiveAction: queuedOptional(queuedParagraph('Corrective action', LIMITS.note)),
    staffName: queuedStaffName,
    loggedAt: instantRule,
  }),
  missedBody,
]);
export type CheckBody = z.output<typeof checkBody>;

export const cleaningBody = z.discriminatedUnion('status', [
  doneBody.extend({ doneBy: queuedStaffName, doneAt: instantRule }),
  missedBody,
]);
export type CleaningBody = z.output<typeof cleaningBody>;
