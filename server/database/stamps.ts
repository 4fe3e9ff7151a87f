import { sql } from 'kysely';
import { COUNTS, NO_COUNTS, type Count } from '@storelog/domain/entries/counts';
import { randomId } from '../ids';
import { chunksOf, ROWS_AT_A_TIME } from './steps';
import type { Queries, Tables } from './tables';

// Whoever changes what tablets and head office read gives it a new stamp, in the same transaction and under the
// store's lock. Stamps are random, so a database that is restored from a backup never repeats one.

export interface PageChange {
  storeId: string;
  period: string;
  /** One of the page's counts, and what to add to it. */
  count?: [Count, number];
}

/** `arrivedAt` is given when the change is an entry or a visit arriving. */
export async function stampPages(transaction: Queries, changes: PageChange[], arrivedAt = 0): Promise<void> {
  if (changes.length === 0) return;
  const stamp = randomId();
  const rows = new Map<string, Tables['pages']>();
  for (const { storeId: store_id, period, count } of changes) {
    const key = `${period} ${store_id}`;
    const row = rows.get(key) ?? { period, store_id, stamp, ...NO_COUNTS };
    if (count) row[count[0]] += count[1];
    rows.set(key, row);
  }
  for (const chunk of chunksOf([...rows.values()], ROWS_AT_A_TIME)) {
    await transaction
      .insertInto('pages')
      .values(chunk)
      .onConflict((conflict) =>
        conflict.columns(['period', 'store_id']).doUpdateSet((row) => {
          const sums = COUNTS.map((count) => [count, row(`pages.${count}`, '+', row.ref(`excluded.${count}`))]);
          return { stamp, ...Object.fromEntries(sums) };
        }),
      )
      .execute();
  }
  await transaction
    .updateTable('stores')
    .set({
      stamp,
      last_arrival_at: sql`case when last_arrival_at < ${arrivedAt} then ${arrivedAt} else last_arrival_at end`,
    })
    .where('id', 'in', [...new Set(changes.map(({ storeId }) => storeId))])
    .execute();
}

/** For a change that is on no page. */
export async function stampStores(transaction: Queries, storeIds: string[]): Promise<void> {
  await transaction.updateTable('stores').set({ stamp: randomId() }).where('id', 'in', storeIds).execute();
}

/** For a change to a store, its units or its tasks. Every server and tablet then reads the set-up again. */
export async function stampSetups(transaction: Queries, storeIds: string[]): Promise<void> {
  await transaction
    .updateTable('stores')
    .set({ setup_stamp: randomId(), stamp: randomId() })
    .where('id', 'in', storeIds)
    .execute();
}
