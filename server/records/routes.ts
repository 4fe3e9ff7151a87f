import { periodKeysShownOn } from '@storelog/domain/cleaning';
import { storeIdRule } from '@storelog/domain/wire/setup';
import type { Context } from '../context';
import { csvRoute } from '../http/csvExport';
import { dayQuery, route, setupFor, type Route } from '../http/route';
import { visitsDuring } from '../visits/visits';
import { recordsJson } from './ledger';
import { setAsideOn } from './setAside';
import { SET_ASIDE_CSV } from './setAsideCsv';

/** Reads that span checks, cleaning and visits. */
export function recordRoutes(context: Context): Route[] {
  const { queries } = context.database;
  return [
    route({
      method: 'GET',
      url: '/day',
      summary: "A day's checks and cleaning, and everyone who was on site",
      access: 'signed_in',
      query: dayQuery,
      async handle({ caller, query: { storeId, date } }) {
        const { store } = await setupFor(context, caller, storeId);
        const [checks, cleaning, visits] = await Promise.all([
          recordsJson(queries, 'checks', store.id, [date]),
          recordsJson(queries, 'cleaning', store.id, periodKeysShownOn(date)),
          visitsDuring(queries, store, date),
        ]);
        return `{"checks":${checks},"cleaning":${cleaning},"visits":${JSON.stringify(visits)}}`;
      },
    }),
    route({
      method: 'GET',
      url: '/admin/set-aside',
      summary: "A day's entries that could not be the record, each with its reason",
      access: 'admin',
      query: dayQuery.extend({ storeId: storeIdRule }),
      async handle({ caller, query }) {
        const { store } = await setupFor(context, caller, query.storeId);
        return setAsideOn(queries, store.id, query.date);
      },
    }),
    csvRoute(context, SET_ASIDE_CSV),
  ];
}
