import { z } from 'zod/v3';
import { setAsideReason } from './log';
import { tempCheck } from './recordAnswers';
import { date, instant, text, time } from './values';

/** A row of `GET /units/{id}/readings`. The name and range are the unit's at that time. */
export const unitReading = tempCheck
  .pick({
    unitName: true,
    minC: true,
    maxC: true,
    valueC: true,
    noReading: true,
    outOfRange: true,
    correctiveAction: true,
    corrections: true,
    staffName: true,
    receivedAt: true,
  })
  .extend({
    kind: z.enum(['reading', 'extra', 'missed']),
    recordId: text,
    submissionId: text.nullable(),
    localDate: date.describe('The date that it is listed under'),
    checkTime: time.nullable(),
    at: instant.describe('When it was taken, or when a missed check was due'),
    setAside: setAsideReason.nullable(),
  });
export type UnitReading = z.output<typeof unitReading>;
