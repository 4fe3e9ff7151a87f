import type { Database, Queries, Tables } from './tables';

type LockedStore = Pick<Tables['stores'], 'id' | 'setup_stamp' | 'swept_until'>;

/**
 * A transaction in which nobody else, on any server, writes to these stores' set-up or records. So the work can read,
 * decide by the domain's rules, and write. SQLite has one writer anyway. PostgreSQL locks the stores' rows, in one
 * order so that two servers cannot deadlock.
 */
export function withStoresLocked<Result>(
  database: Database,
  storeIds: string[],
  work: (transaction: Queries, stores: LockedStore[]) => Promise<Result>,
): Promise<Result> {
  return database.queries.transaction().execute(async (transaction) => {
    const stores = await transaction
      .selectFrom('stores')
      .select(['id', 'setup_stamp', 'swept_until'])
      .where('id', 'in', [...new Set(storeIds)])
      .$if(database.engine === 'postgres', (query) => query.orderBy('id').forNoKeyUpdate())
      .execute();
    return work(transaction, stores);
  });
}
