import { z } from 'zod/v3';
import { countText } from '../../wording';
import { ATTENTION_KINDS, ATTENTION_STATES, attentionPage } from '../attention';
import { checkDateRange } from '../dateRange';
import { asText, calendarDate, choice, explanation, optional } from '../fields';
import { storeIdRule } from '../setup';
import type { RouteTable } from './definition';

export const USUAL_PAGE = 50;
export const LONGEST_PAGE = 200;
export const MOST_REVIEWED_AT_ONCE = 1000;

const PAGE_LIMIT = `limit must be a whole number from 1 to ${LONGEST_PAGE}`;

const attentionQuery = z
  .object({
    from: calendarDate('From'),
    to: calendarDate('To'),
    storeId: storeIdRule,
    kind: choice('kind', ATTENTION_KINDS),
    state: choice('state', ATTENTION_STATES).describe('`open` if left out'),
    after: asText('after').max(400).describe('The `next` of the last page'),
    limit: z.coerce
      .number({ message: PAGE_LIMIT })
      .int(PAGE_LIMIT)
      .min(1, PAGE_LIMIT)
      .max(LONGEST_PAGE, PAGE_LIMIT)
      .describe(`${USUAL_PAGE} if left out`),
  })
  .partial()
  .superRefine(checkDateRange);
export type AttentionQuery = z.output<typeof attentionQuery>;

const itemIdRule = asText('An id').regex(/^[\w.-]{1,200}$/, 'That is not the id of an item');

export const reviewNoteRule = optional(explanation('Note'));

const reviewBody = z.object({
  ids: z
    .array(itemIdRule, { message: 'ids must be a list' })
    .min(1, 'Choose at least one item')
    .max(MOST_REVIEWED_AT_ONCE, `Review at most ${countText(MOST_REVIEWED_AT_ONCE)} items at once`),
  note: reviewNoteRule,
  seen: z
    .record(z.number().int().min(1))
    .optional()
    .describe('The `mark` of each item as it was shown, by id. Trouble that came since then stays open'),
});
export type ReviewBody = z.output<typeof reviewBody>;

export const ATTENTION_ROUTES = {
  'GET /admin/attention': {
    summary: 'What needs attention across the chain, urgent first and then newest',
    access: 'admin',
    query: attentionQuery,
    answer: attentionPage,
  },
  'POST /admin/reviews': {
    summary: 'Review items. An unsafe one needs a note',
    access: 'admin',
    body: reviewBody,
    status: 204,
  },
} satisfies RouteTable;
