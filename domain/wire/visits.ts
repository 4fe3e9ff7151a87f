import { parseDigits } from 'libphonenumber-js/core';
import { z } from 'zod/v3';
import { FEWEST_STROKES, strokeCount } from '../signature';
import { needsCard, VISITOR_TYPES, type VisitorDetails, type VisitorType } from '../visits';
import { asText, calendarDate, choice, emailAddress, idRule, instantRule, LIMITS, line, optional } from './fields';

/** Digits are counted, in any spelling. Asking whether a number is assigned would turn real visitors away. */
const phoneRule = line('Phone', LIMITS.name).refine((phone) => {
  const { length } = parseDigits(phone);
  return length >= 6 && length <= 20;
}, 'Phone must have 6 to 20 digits');

const signatureRule = asText('Signature')
  .max(LIMITS.signatureBytes, `Signature can be at most ${LIMITS.signatureBytes / 1024} KB`)
  .regex(/^( *m[mlhvcsqtaze\d ,.+\r\n\t-]*)?$/i, 'Signature must be SVG path data')
  .refine((path) => strokeCount(path) >= FEWEST_STROKES, `Signature needs at least ${FEWEST_STROKES} strokes`);

const visitorFields = z.object({
  name: line('Name', LIMITS.name),
  company: line('Company', LIMITS.name),
  visitorType: choice('Visitor type', VISITOR_TYPES),
});

const contactFields = z.object({ phone: phoneRule, email: emailAddress('Email') });

const cardFields = z.object({
  cardNumber: optional(line('Card number', LIMITS.name)),
  cardExpiry: optional(calendarDate('Card expiry')),
});

function requireCard(
  visitorType: VisitorType,
  card: Pick<VisitorDetails, 'cardNumber' | 'cardExpiry'>,
  context: z.RefinementCtx,
  path: string[],
): void {
  if (!needsCard(visitorType)) return;
  const refuse = (field: string, label: string): void =>
    context.addIssue({ code: 'custom', path: [...path, field], message: `${label} is required for contractors` });
  if (!card.cardNumber) refuse('cardNumber', 'Card number');
  if (!card.cardExpiry) refuse('cardExpiry', 'Card expiry');
}

/** The first two steps of the sign-in form. */
export const visitorForm = visitorFields
  .merge(contactFields)
  .merge(cardFields)
  .superRefine((form, context) => requireCard(form.visitorType, form, context, []));
export type VisitorForm = z.output<typeof visitorForm>;

export const visitBody = z
  .object({
    public: visitorFields.extend({ id: idRule, inAt: instantRule }),
    private: contactFields.merge(cardFields).extend({ signatureSvg: signatureRule }),
  })
  .superRefine((body, context) => requireCard(body.public.visitorType, body.private, context, ['private']));
export type VisitBody = z.output<typeof visitBody>;

export const checkOutBody = z.object({ outAt: instantRule });
