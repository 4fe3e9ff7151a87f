import { z } from 'zod/v3';
import { FEWEST_STROKES, strokeCount } from '../signature';
import { digitCount } from '../typed';
import { needsCard, VISITOR_TYPES, type CardDetails, type VisitorType } from '../visits';
import { asText, calendarDate, choice, emailAddress, LIMITS, line, optional, type Rule } from './fields';

// What a tablet asks of a visitor. What the server takes is in `visits.ts`, whose phone library is too large for a tablet to load.

/** Digits are counted, in any spelling. Asking whether a number is assigned would turn real visitors away. */
export function phoneRule(...counters: ((phone: string) => number)[]): Rule<string> {
  return line('Phone', LIMITS.name).refine(
    (phone) => counters.map((count) => count(phone)).some((digits) => digits >= 6 && digits <= 20),
    'Phone must have 6 to 20 digits',
  );
}

export const signatureRule = asText('Signature')
  .max(LIMITS.signatureBytes, `Signature can be at most ${LIMITS.signatureBytes / 1024} KB`)
  .regex(/^( *m[mlhvcsqtaze\d ,.+\r\n\t-]*)?$/i, 'Signature must be SVG path data')
  .refine((path) => strokeCount(path) >= FEWEST_STROKES, `Signature needs at least ${FEWEST_STROKES} strokes`);

export const visitorTypeRule = choice('Visitor type', VISITOR_TYPES);
export const cardExpiryRule = optional(calendarDate('Card expiry'));

export function requireCard(
  visitorType: VisitorType,
  card: CardDetails,
  context: z.RefinementCtx,
  path: string[],
): void {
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

export const signedVisitorForm = visitorForm.and(z.object({ signatureSvg: signatureRule }));
