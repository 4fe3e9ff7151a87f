import { z } from 'zod/v3';
import { daysBetween } from '../../calendar';
import { isPeriodKey } from '../../cleaning';
import { asText, calendarDate, idRule, LIMITS } from '../fields';
import { storeIdRule } from '../setup';

// The paths and queries that several routes share.

export const idParams = z.object({ id: idRule });
export const storeQuery = z.object({ storeId: storeIdRule.optional().describe('Required of an admin') });
export const dayQuery = storeQuery.extend({ date: calendarDate('date') });
export const periodQuery = storeQuery.extend({
  period: asText('period')
    .describe('YYYY-MM-DD, or an ISO week such as 2026-W44')
    .refine(isPeriodKey, 'period must be a date like 2026-10-26 or a week like 2026-W44'),
});

export function checkDateRange({ from, to }: { from?: string; to?: string }, context: z.RefinementCtx): void {
  const refuse = (message: string): void => context.addIssue({ code: 'custom', path: ['to'], message });
  if (!from || !to) return;
  if (to < from) refuse('The last day cannot be before the first');
  else if (daysBetween(from, to) >= LIMITS.rangeDays) refuse(`Choose at most ${LIMITS.rangeDays} days`);
}

export const dateRange = z.object({ from: calendarDate('From'), to: calendarDate('To') });
export const rangeQuery = dateRange.superRefine(checkDateRange);
export const storeRangeQuery = dateRange.merge(storeQuery).superRefine(checkDateRange);
export const exportQuery = dateRange
  .extend({ storeId: storeIdRule.optional().describe('Without it, the file covers every store') })
  .superRefine(checkDateRange);
