import type { Kysely } from 'kysely';
import { chunksOf, ROWS_AT_A_TIME } from '../database/steps';
import type { Queries } from '../database/tables';

/** Other tables refer to these, in this order. */
const PARENTS = ['stores', 'accounts', 'visits'];

/** Every row of a database, as a backup has them on either engine. Gives a function that puts them back. */
export async function snapshotOf(source: Queries) {
  const names = (await source.introspection.getTables()).map(({ name }) => name);
  const tables = new Map<string, object[]>();
  for (const name of new Set([...PARENTS, ...names])) {
    tables.set(
      name,
      await source
        .selectFrom(name as 'stores')
        .selectAll()
        .execute(),
    );
  }
  return (target: Queries) =>
    (target as unknown as Kysely<Record<string, object>>).transaction().execute(async (transaction) => {
      for (const name of [...tables.keys()].reverse()) await transaction.deleteFrom(name).execute();
      for (const [name, rows] of tables) {
        for (const chunk of chunksOf(rows, ROWS_AT_A_TIME)) await transaction.insertInto(name).values(chunk).execute();
      }
    });
}
