import { z } from 'zod/v3';
import { readLine } from '../typed';
import { idRule, LIMITS, typedText } from './fields';
import { whole } from './values';
import { visitPublic } from './visitAnswers';

/** A search gives this many visits at most, and all of them can be erased in one step. */
export const MOST_VISITS_FOUND = 200;

const FEWEST_SEARCHED = 2;

export const visitSearchBody = z.object({
  text: typedText('The search', LIMITS.email, readLine).refine(
    (text) => (text.match(/[\p{L}\p{N}]/gu)?.length ?? 0) >= FEWEST_SEARCHED,
    `Type at least ${FEWEST_SEARCHED} letters or digits`,
  ),
});

export const foundVisit = visitPublic.extend({
  more: whole.optional().describe('Only on the last visit of a list that is cut short: how many older ones also match'),
});
export type FoundVisit = z.output<typeof foundVisit>;

export const erasureBody = z.object({
  ids: idRule
    .array()
    .min(1, 'Choose at least one visit')
    .max(MOST_VISITS_FOUND, `At most ${MOST_VISITS_FOUND} visits can be erased at once`),
});
