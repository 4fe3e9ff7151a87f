import { z } from 'zod/v3';
import { text, whole } from './values';

export const MOST_ADDRESSES_NAMED = 3;

/** `GET /admin/mail`. */
export const mailStatus = z.discriminatedUnion('state', [
  z.object({ state: z.literal('working') }),
  z.object({ state: z.literal('not_set_up') }),
  z.object({
    state: z.literal('failing'),
    reason: text,
    waiting: whole.describe('How many emails have failed, and will be tried again'),
  }),
  z.object({
    state: z.literal('refusing').describe('The mail server works, but will not take mail for some addresses'),
    total: whole.describe('How many addresses'),
    addresses: text.array().describe(`The first ${MOST_ADDRESSES_NAMED}`),
  }),
]);
export type MailStatus = z.output<typeof mailStatus>;
