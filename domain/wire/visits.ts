import { parseDigits } from 'libphonenumber-js/core';
import { z } from 'zod/v3';
import { digitCount, readLine } from '../typed';
import { idRule, instantRule, LIMITS, typedText } from './fields';
import { queuedEmail, queuedLine, queuedOptional } from './queued';
import { visitPublic } from './visitAnswers';
import { cardExpiryRule, phoneRule, requireCard, signatureRule, visitorTypeRule } from './visitorForm';

/** The form's fields as the server takes them: see `queued.ts`. */
export const visitBody = z
  .object({
    public: z.object({
      name: queuedLine('Name', LIMITS.name),
      company: queuedLine('Company', LIMITS.name),
      visitorType: visitorTypeRule,
      id: idRule,
      inAt: instantRule,
    }),
    private: z.object({
      phone: phoneRule(digitCount, (phone) => parseDigits(phone).length),
      email: queuedEmail('Email'),
      cardNumber: queuedOptional(typedText('Card number', LIMITS.name, readLine)),
      cardExpiry: cardExpiryRule,
      signatureSvg: signatureRule,
    }),
  })
  .superRefine((body, context) => requireCard(body.public.visitorType, body.private, context, ['private']))
  // A card number with nothing visible in it gets its visit in, but makes no card valid.
  .transform((body) => ({ ...body, private: { ...body.private, cardNumber: body.private.cardNumber || null } }));
export type VisitBody = z.output<typeof visitBody>;

/** What a tablet still holds of a visit that the server has lost. An erased one has no name or company. */
export const restoredVisitBody = z.object({
  id: idRule,
  name: typedText('Name', LIMITS.name, readLine),
  company: typedText('Company', LIMITS.name, readLine),
  visitorType: visitorTypeRule,
  inAt: instantRule,
  cardExpired: z.boolean(),
  erased: z.boolean(),
  emailStatus: visitPublic.shape.emailStatus,
});
export type RestoredVisitBody = z.output<typeof restoredVisitBody>;

export const checkOutBody = z.object({ outAt: instantRule });
