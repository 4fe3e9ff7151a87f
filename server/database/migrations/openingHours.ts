import { randomUUID } from 'node:crypto';
import type { Kysely } from 'kysely';

type Database = Kysely<{ stores: { id: string; setup_stamp: string; stamp: string; record: string } }>;

/**
 * Every store starts as always open. Until now a store that was closed as a day or week ended owed none of its
 * cleaning, so each closure from before is marked as doing that. Otherwise those periods would turn into misses.
 */
export async function addOpeningHours(untyped: Kysely<unknown>): Promise<void> {
  const database = untyped as Database;
  for (const { id, record } of await database.selectFrom('stores').select(['id', 'record']).execute()) {
    const store = JSON.parse(record);
    const history = store.history.map((revision: { active: boolean }) =>
      revision.active ? revision : { ...revision, excusesCleaning: true },
    );
    const stamp = randomUUID().slice(-12);
    await database
      .updateTable('stores')
      .set({
        record: JSON.stringify({ openingHours: null, closedDates: [], ...store, history }),
        setup_stamp: stamp,
        stamp,
      })
      .where('id', '=', id)
      .execute();
  }
}
