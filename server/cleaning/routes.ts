import { isPeriodKey } from '@storelog/domain/cleaning';
import { asText } from '@storelog/domain/wire/fields';
import { cleaningBody } from '@storelog/domain/wire/records';
import type { Context } from '../context';
import { csvRoute } from '../http/csvExport';
import { deviceTimeOf, idParams, route, setupFor, storeQuery, type Route } from '../http/route';
import { recordsJson } from '../records/ledger';
import { settler } from '../records/settle';
import { cleaningClaim } from './cleaningClaim';
import { CLEANING_CSV } from './csv';

const periodRule = asText('period')
  .describe('YYYY-MM-DD, or an ISO week such as 2026-W44')
  .refine(isPeriodKey, 'period must be a date like 2026-10-26 or a week like 2026-W44');

export function cleaningRoutes(context: Context): Route[] {
  const settle = settler(context, 'cleaning');
  return [
    route({
      method: 'GET',
      url: '/cleaning',
      summary: "A day's or a week's cleaning records",
      access: 'signed_in',
      query: storeQuery.extend({ period: periodRule }),
      async handle({ caller, query }) {
        const { store } = await setupFor(context, caller, query.storeId);
        return recordsJson(context.database.queries, 'cleaning', store.id, [query.period]);
      },
    }),
    route({
      method: 'PUT',
      url: '/cleaning/:id',
      summary: 'Mark a task done or missed',
      access: 'store',
      params: idParams,
      body: cleaningBody,
      async handle({ caller, params, body, request }) {
        const setup = await setupFor(context, caller);
        return settle(cleaningClaim(setup, params.id, body, deviceTimeOf(request), context.now()));
      },
    }),
    csvRoute(context, CLEANING_CSV),
  ];
}
