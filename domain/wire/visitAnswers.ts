import { z } from 'zod/v3';
import { VISITOR_TYPES } from '../visits';
import { arrival, date, flag, instant, text, whole } from './values';

/** The part of a sign-in that a shared tablet may show. */
export const visitor = z.object({
  id: text,
  name: text,
  company: text,
  visitorType: z.enum(VISITOR_TYPES),
  inAt: instant,
});

export const visitPublic = z.object({
  ...visitor.shape,
  storeId: text,
  localDate: date.describe("The store's date at `inAt`, as YYYY-MM-DD"),
  outAt: instant.nullable(),
  outCorrectionMs: whole.describe("What was added to `outAt` because the tablet's clock was out"),
  cardExpired: flag,
  emailStatus: z.enum(['pending', 'sent', 'failed']),
  emailError: text.nullable().describe('Why the last attempt to send the email failed'),
  erased: flag.describe('Head office has removed the personal data. Name and company are then empty'),
  restored: z
    .literal(true)
    .optional()
    .describe('A tablet sent it back after the database was restored from a backup, so it has no private part'),
  ...arrival.shape,
});

/** The part that only head office may read. */
export const visitorDetails = z.object({
  phone: text,
  email: text,
  cardNumber: text.nullable(),
  cardExpiry: text.nullable(),
  signatureSvg: text,
});

export const visitPrivate = z.object({ visitId: text, ...visitorDetails.shape });

/** `GET /admin/visits/{id}`. */
export const visitDetail = z.object({
  public: visitPublic,
  private: visitPrivate.nullable().describe('Null once erased, and for a restored visit'),
});
