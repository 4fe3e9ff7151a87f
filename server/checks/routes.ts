import { checkBody } from '@storelog/domain/wire/records';
import type { Context } from '../context';
import { csvRoute } from '../http/csvExport';
import { dayQuery, deviceTimeOf, idParams, route, setupFor, type Route } from '../http/route';
import { recordsJson } from '../records/ledger';
import { settler } from '../records/settle';
import { checkClaim } from './checkClaim';
import { CHECKS_CSV } from './csv';

export function checkRoutes(context: Context): Route[] {
  const settle = settler(context, 'checks');
  return [
    route({
      method: 'GET',
      url: '/checks',
      summary: "A day's temperature checks",
      access: 'signed_in',
      query: dayQuery,
      async handle({ caller, query }) {
        const { store } = await setupFor(context, caller, query.storeId);
        return recordsJson(context.database.queries, 'checks', store.id, [query.date]);
      },
    }),
    route({
      method: 'PUT',
      url: '/checks/:id',
      summary: 'Log a reading, or mark a slot missed',
      access: 'store',
      params: idParams,
      body: checkBody,
      async handle({ caller, params, body, request }) {
        const setup = await setupFor(context, caller);
        return settle(checkClaim(setup, params.id, body, deviceTimeOf(request), context.now()));
      },
    }),
    csvRoute(context, CHECKS_CSV),
  ];
}
