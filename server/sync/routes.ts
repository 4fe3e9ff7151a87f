import { hash } from 'node:crypto';
import { isDate } from '@storelog/domain/calendar';
import { recentPages } from '@storelog/domain/entries/pages';
import { memoiseWeakly } from '@storelog/domain/memoise';
import { storeDateAt } from '@storelog/domain/setup';
import type { Stamps } from '@storelog/domain/wire/log';
import { latestChange } from '../changes/list';
import type { Context } from '../context';
import type { Queries } from '../database/tables';
import { pageAsJson } from '../entries/log';
import { route, setupFor, type Route } from '../http/route';
import type { Outbox } from '../mail/Outbox';
import { storesInContact } from '../setup/contact';
import { visitsDuring } from '../visits/read';
import { readStoreStamps, type StampWatch, type StoreStamps } from './StampWatch';

/** The list of pages and the store's zone offsets move on with the date, so a new day is a change too. */
function dated(stamp: string | undefined, today: string): string {
  return `${stamp}.${today}`;
}

async function readPageStamps(queries: Queries, storeId: string, periods: string[]): Promise<Stamps['pages']> {
  const pages = Object.fromEntries(periods.map((period) => [period, '']));
  const rows = await queries
    .selectFrom('pages')
    .select(['period', 'stamp'])
    .where('period', 'in', periods)
    .where('store_id', '=', storeId)
    .execute();
  for (const { period, stamp } of rows) pages[period] = stamp;
  return pages;
}

/** The store's stamp is read first, so that no page's is older than it. */
async function readStamps(queries: Queries, storeId: string, today: string): Promise<Stamps> {
  const store = await queries
    .selectFrom('stores')
    .select(['stamp', 'setup_stamp'])
    .where('id', '=', storeId)
    .executeTakeFirstOrThrow();
  const pages = await readPageStamps(queries, storeId, recentPages(today));
  return { stamp: dated(store.stamp, today), setup: dated(store.setup_stamp, today), pages };
}

/** Once for each look, however many of head office's screens are waiting. */
const digestOf = memoiseWeakly((stamps: StoreStamps) => hash('sha256', JSON.stringify([...stamps])));

/** `unstamped` is what else head office's screens show. It is read once a request, so a change shows by the next. */
function chainStamp(stamps: StoreStamps, unstamped: unknown): string {
  return hash('sha256', JSON.stringify([digestOf(stamps), unstamped]), 'base64url');
}

/** How tablets and head office's screens keep up. */
export function syncRoutes(context: Context, watch: StampWatch, outbox: Outbox): Route[] {
  const { queries } = context.database;
  return [
    route('GET /stamps', async ({ caller, query }) => {
      const { store } = await setupFor(context, caller, query.storeId);
      const today = storeDateAt(store, context.now());
      const isNews = (stamps: StoreStamps): boolean => dated(stamps.get(store.id), today) !== query.after;
      return !query.after || (await watch.until(caller, isNews)) ? readStamps(queries, store.id, today) : null;
    }),
    route('GET /admin/stamp', async ({ caller, query }) => {
      const unstamped = [await storesInContact(context), await outbox.status(), await latestChange(queries)];
      const isNews =
        !query.after || (await watch.until(caller, (stamps) => chainStamp(stamps, unstamped) !== query.after));
      return isNews ? { stamp: chainStamp(await readStoreStamps(queries), unstamped) } : null;
    }),
    route('GET /log', async ({ caller, query: { storeId, period }, reply }) => {
      const { store } = await setupFor(context, caller, storeId);
      const visits = isDate(period) ? await visitsDuring(queries, store, period) : [];
      // Read last, so a stamp that is still the one that `/stamps` gave shows that nothing came in between.
      const { items, stamp } = await pageAsJson(queries, store.id, period);
      reply.type('application/json; charset=utf-8');
      return Buffer.from(`{"items":${items},"visits":${JSON.stringify(visits)},"stamp":${JSON.stringify(stamp)}}`);
    }),
  ];
}
