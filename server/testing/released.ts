import { copyFileSync } from 'node:fs';
import { join } from 'node:path';
import type { TestContext } from 'node:test';
import Sqlite from 'better-sqlite3';
import { Kysely, PostgresDialect } from 'kysely';
import { Pool } from 'pg';
import { migratorFor } from '../database/migrations';
import { loggerTo } from '../logger';
import { startChain } from './harness';
import { freshDatabase, POSTGRES_URL } from './postgres';
import { scratchFolder } from './testStore';

/** A copy of a backup made by release 0.1.0. It is never made again: each release adds its own beside it. */
export function releasedDatabase(name = '0.1.0') {
  const file = join(scratchFolder(), 'storelog.db');
  copyFileSync(join(__dirname, `../database/fixtures/${name}.db`), file);
  return file;
}

async function copyToPostgres(file: string, connectionString: string) {
  const dialect = new PostgresDialect({ pool: new Pool({ connectionString }) });
  const db = new Kysely<Record<string, object>>({ dialect });
  await migratorFor(db as never, { engine: 'postgres', log: loggerTo(process.stderr) }).migrateTo('004_visits');
  const source = new Sqlite(file);
  const tables = source.prepare("select name from sqlite_schema where type = 'table' and name not like 'kysely%'");
  for (const table of tables.pluck().all() as string[]) {
    const rows = source.prepare(`select * from ${table}`).all() as object[];
    if (rows.length > 0) await db.insertInto(table).values(rows).execute();
  }
  source.close();
  await db.destroy();
}

/** Today's server on a database of release 0.1.0: that file, or its rows in PostgreSQL when the tests run there. */
export async function startUpgraded(t: TestContext, file: string, now: number | (() => number)) {
  const postgres = POSTGRES_URL ? await freshDatabase() : undefined;
  if (postgres) await copyToPostgres(file, postgres.url);
  const chain = await startChain({
    now: typeof now === 'number' ? () => now : now,
    ...(postgres ? { databaseUrl: postgres.url } : { file }),
  });
  t.after(() => chain.close().then(postgres?.drop));
  return chain;
}
