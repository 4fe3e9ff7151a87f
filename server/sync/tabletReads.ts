import { isDate } from '@storelog/domain/calendar';
import { recentPages } from '@storelog/domain/entries/pages';
import { groupedBy } from '@storelog/domain/lists';
import { memoise } from '@storelog/domain/memoise';
import type { Store } from '@storelog/domain/setup';
import type { Stamps } from '@storelog/domain/wire/log';
import type { Database, Queries } from '../database/tables';
import { pagesAsJson } from '../entries/log';
import { visitsDuring } from '../visits/read';

// What a tablet reads after each change, for many tablets at once.

export interface WantedStamps {
  storeId: string;
  today: string;
}

export interface WantedPage {
  store: Store;
  period: string;
}

const periodsKeptOn = memoise(recentPages);

/** The list of pages and the store's zone offsets move on with the date, so a new day is a change too. */
function dated(stamp: string, today: string): string {
  return `${stamp}.${today}`;
}

export function partsOf(datedStamp: string): { stamp: string; date?: string } {
  const [stamp, date] = datedStamp.split('.');
  return { stamp, date };
}

/** The stores' own stamps are read first, so that no page's is older than its store's. */
export async function readStamps(queries: Queries, wanted: WantedStamps[]): Promise<Stamps[]> {
  const storeIds = wanted.map(({ storeId }) => storeId);
  const stores = await queries
    .selectFrom('stores')
    .select(['id', 'stamp', 'setup_stamp'])
    .where('id', 'in', storeIds)
    .execute();
  const pages = await queries
    .selectFrom('pages')
    .select(['store_id', 'period', 'stamp'])
    .where('period', 'in', [...new Set(wanted.flatMap(({ today }) => periodsKeptOn(today)))])
    .where('store_id', 'in', storeIds)
    .execute();
  const storesById = new Map(stores.map((store) => [store.id, store]));
  const pagesByStore = groupedBy(pages, ({ store_id }) => store_id);
  return wanted.map(({ storeId, today }) => {
    const { stamp, setup_stamp } = storesById.get(storeId)!;
    const stamps = new Map(pagesByStore.get(storeId)?.map((page) => [page.period, page.stamp]));
    return {
      stamp: dated(stamp, today),
      setup: dated(setup_stamp, today),
      pages: Object.fromEntries(periodsKeptOn(today).map((period) => [period, stamps.get(period) ?? ''])),
    };
  });
}

/** Each page as the JSON that is sent. */
export async function readPages(database: Database, wanted: WantedPage[]): Promise<Buffer[]> {
  const days = wanted.filter(({ period }) => isDate(period));
  const visits = await visitsDuring(database.queries, days);
  const pages = wanted.map((page) => ({
    storeId: page.store.id,
    period: page.period,
    visitsJson: JSON.stringify(visits.get(page) ?? []),
  }));
  // Read last, so a stamp that is still the one that `/stamps` gave shows that nothing came in between.
  return pagesAsJson(database, pages);
}
