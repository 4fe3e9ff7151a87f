import { z } from 'zod/v3';
import { isPeriodKey } from '../../cleaning';
import { checkDateRange, dateRange } from '../dateRange';
import { asText, calendarDate, idRule } from '../fields';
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

export const storeRangeQuery = dateRange.merge(storeQuery).superRefine(checkDateRange);
export const exportQuery = dateRange
  .extend({ storeId: storeIdRule.optional().describe('Without it, the file covers every store') })
  .superRefine(checkDateRange);
