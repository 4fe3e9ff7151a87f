import { hash } from 'node:crypto';
import { z } from 'zod/v3';
import { isDate } from '@storelog/domain/calendar';
import { recentPages } from '@storelog/domain/entries/pages';
import { storeDateAt } from '@storelog/domain/setup';
import type { Page, Stamps } from '@storelog/domain/wire/log';
import type { Context } from '../context';
import type { Queries } from '../database/tables';
import { itemsOn } from '../entries/log';
import { periodQuery, route, setupFor, storeQuery, type Route } from '../http/route';
import { visitsDuring } from '../visits/read';
import { readStoreStamps, type StampWatch, type StoreStamps } from './StampWatch';

const after = z.string().max(100).optional().describe('The `stamp` of the last answer');

/** The list of pages and the store's zone offsets move on with the date, so a new day is a change too. */
function dated(stamp: string | undefined, today: string): string {
  return `${stamp}.${today}`;
}

/** The store's stamp is read first, so that no page's is older than it. */
async function readStamps(queries: Queries, storeId: string, today: string): Promise<Stamps> {
  const store = await queries
    .selectFrom('stores')
    .select(['stamp', 'setup_stamp'])
    .where('id', '=', storeId)
    .executeTakeFirstOrThrow();
  const pages = Object.fromEntries(recentPages(today).map((period) => [period, '']));
  const rows = await queries
    .selectFrom('pages')
    .select(['period', 'stamp'])
    .where('period', 'in', Object.keys(pages))
    .where('store_id', '=', storeId)
    .execute();
  for (const { period, stamp } of rows) pages[period] = stamp;
  return { stamp: dated(store.stamp, today), setup: dated(store.setup_stamp, today), pages };
}

function chainStamp(stamps: StoreStamps): string {
  return hash('sha256', JSON.stringify([...stamps]), 'base64url');
}

/** How tablets and head office's screens keep up. */
export function syncRoutes(context: Context, watch: StampWatch): Route[] {
  const { queries } = context.database;
  return [
    route({
      method: 'GET',
      url: '/stamps',
      summary: "A store's stamps. With `after`, it waits for a change, and gives null if none comes",
      access: 'signed_in',
      query: storeQuery.extend({ after }),
      async handle({ caller, query }) {
        const { store } = await setupFor(context, caller, query.storeId);
        const today = storeDateAt(store, context.now());
        const isNews = (stamps: StoreStamps): boolean => dated(stamps.get(store.id), today) !== query.after;
        return !query.after || (await watch.until(isNews)) ? readStamps(queries, store.id, today) : null;
      },
    }),
    route({
      method: 'GET',
      url: '/admin/stamp',
      summary: 'One stamp for the whole chain. With `after`, it waits for a change, and gives null if none comes',
      access: 'admin',
      query: z.object({ after }),
      async handle({ query }) {
        const isNews = !query.after || (await watch.until((stamps) => chainStamp(stamps) !== query.after));
        return isNews ? { stamp: chainStamp(await readStoreStamps(queries)) } : null;
      },
    }),
    route({
      method: 'GET',
      url: '/log',
      summary: "A page of a store's log: a day's or a week's entries and missed marks, and everyone who was on site",
      access: 'signed_in',
      query: periodQuery,
      async handle({ caller, query: { storeId, period } }): Promise<Page> {
        const { store } = await setupFor(context, caller, storeId);
        const [items, visits] = await Promise.all([
          itemsOn(queries, store.id, [period]),
          isDate(period) ? visitsDuring(queries, store, period) : [],
        ]);
        return { items, visits };
      },
    }),
  ];
}
