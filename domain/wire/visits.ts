import { parseDigits } from 'libphonenumber-js/core';
import { z } from 'zod/v3';
import { FEWEST_STROKES, strokeCount } from '../signature';
import { digitCount, readLine } from '../typed';
import { needsCard, VISITOR_TYPES, type CardDetails, type VisitorType } from '../visits';
import {
  asText,
  calendarDate,
  choice,
  emailAddress,
  idRule,
  instantRule,
  LIMITS,
  line,
  optional,
  typedText,
  type Rule,
} from './fields';
import { queuedEmail, queuedLine, queuedOptional } from './queued';
import { visitPublic } from './visitAnswers';

/** Digits are counted, in any spelling. Asking whether a number is assigned would turn real visitors away. */
function phoneRule(...counters: ((phone: string) => number)[]): Rule<string> {
  return line('Phone', LIMITS.name).refine(
    (phone) => counters.map((count) => count(phone)).some((digits) => digits >= 6 && digits <= 20),
    'Phone must have 6 to 20 digits',
  );
}

const signatureRule = asText('Signature')
  .max(LIMITS.signatureBytes, `Signature can be at most ${LIMITS.signatureBytes / 1024} KB`)
  .regex(/^( *m[mlhvcsqtaze\d ,.+\r\n\t-]*)?$/i, 'Signature must be SVG path data')
  .refine((path) => strokeCount(path) >= FEWEST_STROKES, `Signature needs at least ${FEWEST_STROKES} strokes`);

const visitorTypeRule = choice('Visitor type', VISITOR_TYPES);
const cardExpiryRule = optional(calendarDate('Card expiry'));

function requireCard(visitorType: VisitorType, card: CardDetails, context: z.RefinementCtx, path: string[]): void {
  if (!needsCard(visitorType)) return;
  const refuse = (field: string, label: string): void =>
    context.addIssue({ code: 'custom', path: [...path, field], message: `${label} is required for contractors` });
  if (card.cardNumber === null) refuse('cardNumber', 'Card number');
  if (card.cardExpiry === null) refuse('cardExpiry', 'Card expiry');
}

/** The first two steps of the sign-in form. */
export const visitorForm = z
  .object({
    name: line('Name', LIMITS.name),
    company: line('Company', LIMITS.name),
    visitorType: visitorTypeRule,
    phone: phoneRule(digitCount),
    email: emailAddress('Email'),
    cardNumber: optional(line('Card number', LIMITS.name)),
    cardExpiry: cardExpiryRule,
  })
  .superRefine((form, context) => requireCard(form.visitorType, form, context, []));
export type VisitorForm = z.output<typeof visitorForm>;

/** The same fields as the server takes them: see `queued.ts`. */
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
