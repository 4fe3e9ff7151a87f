import { z } from 'zod/v3';
import { NO_READINGS } from '../readings';
import { FREQUENCIES, UNIT_TYPES } from '../setup';
import { safeRange } from './setupAnswers';
import { arrival, date, degrees, flag, instant, text, time } from './values';

export const slot = z.object({
  id: text,
  storeId: text,
  unitId: text,
  unitName: text,
  unitType: z.enum(UNIT_TYPES),
  localDate: date,
  checkTime: time,
  dueAt: instant,
  windowEndsAt: instant,
  ...safeRange.shape,
});

export const outcome = z.object({
  status: z.enum(['done', 'missed']),
  submissionId: text.nullable(),
  deviceId: text,
  wasMissed: flag.describe('Done on time, but it arrived after the slot or period had been marked missed'),
  ...arrival.shape,
});

export const tempCheck = z.object({
  ...slot.shape,
  ...outcome.shape,
  valueC: degrees.nullable().describe('After any corrections'),
  noReading: z.enum(NO_READINGS).nullable(),
  outOfRange: flag,
  correctiveAction: text.nullable(),
  corrections: z.object({ fromC: degrees, toC: degrees, reason: text, staffName: text, at: instant }).array(),
  staffName: text.nullable(),
  loggedAt: instant.nullable(),
});

export const cleaningRecord = z.object({
  id: text,
  storeId: text,
  taskId: text,
  taskName: text,
  frequency: z.enum(FREQUENCIES),
  periodKey: text,
  ...outcome.shape,
  doneBy: text.nullable(),
  doneAt: instant.nullable(),
  reason: text.nullable().describe('Why a missed task could not be done'),
});
