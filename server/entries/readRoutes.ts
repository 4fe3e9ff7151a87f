import { checksIn, cleaningIn } from '@storelog/domain/entries/story';
import type { CleaningRecord, TempCheck } from '@storelog/domain/records';
import { storeIdRule } from '@storelog/domain/wire/setup';
import type { Context } from '../context';
import { dayQuery, periodQuery, route, setupFor, type Route } from '../http/route';
import { entriesOn, itemsOn } from './log';
import { asSent, setAsideOn } from './setAside';

/** By period, and then by id. */
export function inOrder<Kept extends TempCheck | CleaningRecord>(records: Map<string, Kept>): Kept[] {
  const keyOf = (record: TempCheck | CleaningRecord): string =>
    `${'periodKey' in record && record.periodKey} ${record.id}`;
  return [...records.values()].sort((a, b) => (keyOf(a) < keyOf(b) ? -1 : 1));
}

export function entryReadRoutes(context: Context): Route[] {
  const { queries } = context.database;
  return [
    route({
      method: 'GET',
      url: '/entries',
      summary: 'Every entry of a date, in order of arrival',
      access: 'signed_in',
      query: dayQuery,
      async handle({ caller, query }) {
        const { store } = await setupFor(context, caller, query.storeId);
        return entriesOn(queries, store.id, query.date);
      },
    }),
    route({
      method: 'GET',
      url: '/checks',
      summary: "A day's temperature checks",
      access: 'signed_in',
      query: dayQuery,
      async handle({ caller, query }) {
        const { store } = await setupFor(context, caller, query.storeId);
        return inOrder(checksIn(await itemsOn(queries, store.id, [query.date])));
      },
    }),
    route({
      method: 'GET',
      url: '/cleaning',
      summary: "A day's or a week's cleaning records",
      access: 'signed_in',
      query: periodQuery,
      async handle({ caller, query }) {
        const { store } = await setupFor(context, caller, query.storeId);
        return inOrder(cleaningIn(await itemsOn(queries, store.id, [query.period])));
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
        return (await setAsideOn(queries, store.id, query.date)).map(asSent);
      },
    }),
  ];
}
