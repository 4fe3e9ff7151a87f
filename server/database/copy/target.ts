import { sql } from 'kysely';
import type { Logger } from 'pino';
import { explained, OperatorError } from '../../OperatorError';
import { migrate, refuseNewerDatabase } from '../migrations';
import type { Queries } from '../tables';
import { MARK_TABLE, markTarget } from './marks';

const NEW_DATABASE = 'Create a new one with: createdb --encoding UTF8 --template template0';

/** Gives the database's name. */
export async function reachTarget(target: Queries): Promise<string> {
  const { rows } = await explained(
    () =>
      sql<{ name: string; encoding: string }>`
        select current_database() as name, current_setting('server_encoding') as encoding`.execute(target),
    (cause) => `Cannot use PostgreSQL (${cause}). Check that it is running and that the address is right.`,
  );
  const [{ name, encoding }] = rows;
  if (encoding === 'UTF8') return name;
  throw new OperatorError(`The PostgreSQL database is in ${encoding}, and Storelog needs UTF8. ${NEW_DATABASE}`);
}

/** One that a server has only migrated counts as empty, since nothing can be entered without an account. */
async function refuseUnlessEmpty(target: Queries): Promise<void> {
  const { rows } = await sql<{ name: string }>`
    select tablename as name from pg_tables
    where schemaname = current_schema() and tablename <> ${MARK_TABLE} order by 1`.execute(target);
  const tables = rows.map(({ name }) => name);
  const notEmpty = (what: string): Error =>
    new OperatorError(`The PostgreSQL database is not empty: it has ${what}. ${NEW_DATABASE}`);
  if (tables.length > 0 && !tables.includes('kysely_migration')) throw notEmpty(`the table ${tables[0]}`);
  for (const table of ['stores', 'accounts'] as const) {
    const isFilled = tables.includes(table) && (await target.selectFrom(table).selectAll().limit(1).executeTakeFirst());
    if (isFilled) throw notEmpty(table);
  }
  await refuseNewerDatabase(target).catch((error: unknown) => {
    throw error instanceof OperatorError ? notEmpty('the tables of a newer Storelog or another program') : error;
  });
}

/** Gives an empty database today's tables. From here on no server starts on it until the copy has finished. */
export async function prepareTarget(target: Queries, id: string, log: Logger): Promise<void> {
  await refuseUnlessEmpty(target);
  await target.transaction().execute((transaction) => markTarget(transaction, { id, finished: false }));
  await migrate(target, { engine: 'postgres', log });
}

/** Keeps the tables from everyone else until the transaction ends, and clears the rows that migrations start them with. */
export async function takeTables(transaction: Queries, names: string[]): Promise<void> {
  const tables = sql.join(names.map(sql.table));
  await sql`set local statement_timeout = 0`.execute(transaction);
  await sql`lock table ${tables}`.execute(transaction);
  await refuseUnlessEmpty(transaction);
  await sql`truncate ${tables}`.execute(transaction);
}

/** Each numbered column goes on from its highest number, and the planner gets to know the table. */
export async function settleTable(transaction: Queries, name: string, columns: string[]): Promise<void> {
  const { rows } = await sql<{ numbered: string; sequence: string }>`
    select numbered, sequence
    from unnest(${columns}::text[]) as numbered, pg_get_serial_sequence(quote_ident(${name}), numbered) as sequence
    where sequence is not null`.execute(transaction);
  for (const { numbered, sequence } of rows) {
    await sql`select setval(${sequence}, max(${sql.ref(numbered)})) from ${sql.table(name)}`.execute(transaction);
  }
  await sql`analyze ${sql.table(name)}`.execute(transaction);
}
