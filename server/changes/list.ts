import { sql } from 'kysely';
import type { Change, ChangePage } from '@storelog/domain/wire/changes';
import type { ChangesQuery } from '@storelog/domain/wire/routes/admins';
import type { Queries } from '../database/tables';

const PAGE_SIZE = 50;

export async function changesPage(queries: Queries, { storeId, after }: ChangesQuery): Promise<ChangePage> {
  const rows = await queries
    .selectFrom('changes')
    .selectAll()
    .where((row) => (storeId === undefined ? row('in_chain', '=', sql.lit(1)) : row('store_id', '=', storeId)))
    .$if(after !== undefined, (query) => query.where('position', '<', Number(after)))
    .orderBy('position', 'desc')
    .limit(PAGE_SIZE + 1)
    .execute();
  const items = rows.slice(0, PAGE_SIZE).map(({ position, by, at, store_id, count, store_count, record }): Change => {
    return { id: String(position), by, at, storeId: store_id, count, storeCount: store_count, ...JSON.parse(record) };
  });
  return { items, next: rows.length > PAGE_SIZE ? items[PAGE_SIZE - 1].id : null };
}

/** Differs after each change to the admins, which no store's stamp tells of. */
export async function latestChange(queries: Queries): Promise<number | undefined> {
  const latest = queries.selectFrom('changes').select('position').orderBy('position', 'desc').limit(1);
  return (await latest.executeTakeFirst())?.position;
}
