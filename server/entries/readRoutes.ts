import { checksIn, cleaningIn } from '@storelog/domain/entries/story';
import type { CleaningRecord, TempCheck } from '@storelog/domain/records';
import type { Context } from '../context';
import { found } from '../http/Refusal';
import { route, setupFor, type Route } from '../http/route';
import { entriesOn, itemsOn } from './log';
import { asSent, setAsideOn } from './setAside';
import { sweptToNow } from './sweptToNow';
import { unitReadingsBetween } from './unitReadings';

/** By period, and then by id. */
export function inOrder<Kept extends TempCheck | CleaningRecord>(records: Map<string, Kept>): Kept[] {
  const keyOf = (record: TempCheck | CleaningRecord): string =>
    `${'periodKey' in record && record.periodKey} ${record.id}`;
  return [...records.values()].sort((a, b) => (keyOf(a) < keyOf(b) ? -1 : 1));
}

export function entryReadRoutes(context: Context): Route[] {
  const { queries } = context.database;
  return [
    route('GET /entries', async ({ caller, query }) => {
      const { store } = await setupFor(context, caller, query.storeId);
      return entriesOn(queries, store.id, query.date);
    }),
    route('GET /checks', async ({ caller, query }) => {
      const { store } = await setupFor(context, caller, query.storeId);
      return inOrder(checksIn(await itemsOn(queries, store.id, [query.date])));
    }),
    route('GET /cleaning', async ({ caller, query }) => {
      const { store } = await setupFor(context, caller, query.storeId);
      return inOrder(cleaningIn(await itemsOn(queries, store.id, [query.period])));
    }),
    route('GET /units/:id/readings', async ({ caller, params, query }) => {
      const { store, units } = await setupFor(context, caller, query.storeId);
      const unit = found(
        units.find(({ id }) => id === params.id),
        'unit',
      );
      if (query.with) await sweptToNow(context, store.id);
      const readings = await unitReadingsBetween(queries, unit, query);
      return query.with ? readings : readings.filter(({ kind }) => kind !== 'missed');
    }),
    route('GET /admin/set-aside', async ({ caller, query }) => {
      const { store } = await setupFor(context, caller, query.storeId);
      return (await setAsideOn(queries, store.id, query.date)).map(asSent);
    }),
  ];
}
