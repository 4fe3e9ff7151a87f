import type { VisitorForm } from '@storelog/domain/wire/visitorForm';
import type { UseFormReturn } from 'react-hook-form';

/** The form as typed, before it is checked. */
export type VisitorDraft = Record<keyof VisitorForm, string>;
export type DraftForm = UseFormReturn<VisitorDraft, unknown, VisitorForm>;

export const BLANK_DRAFT: VisitorDraft = {
  name: '',
  company: '',
  phone: '',
  email: '',
  visitorType: '',
  cardNumber: '',
  cardExpiry: '',
};

export const SIGN_IN_STEPS: { heading: string; fields: (keyof VisitorDraft)[] }[] = [
  { heading: 'Your details', fields: ['name', 'company', 'phone', 'email', 'visitorType'] },
  { heading: 'Your contractor card', fields: ['cardNumber', 'cardExpiry'] },
  { heading: 'Your signature', fields: [] },
];
