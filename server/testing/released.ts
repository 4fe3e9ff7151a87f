import assert from 'node:assert/strict';
import { copyFileSync } from 'node:fs';
import { join } from 'node:path';
import type { TestContext } from 'node:test';
import Sqlite from 'better-sqlite3';
import { Kysely, PostgresDialect } from 'kysely';
import { Pool } from 'pg';
import { settleTable } from '../database/copy/target';
import { migratorFor } from '../database/migrations';
import { loggerTo } from '../logger';
import type { Answer } from './client';
import { startChain, type Chain } from './harness';
import { freshDatabase, POSTGRES_URL } from './postgres';
import { scratchFolder } from './testStore';

/** A copy of a backup made by that release. It is never made again: each release adds its own beside it. */
export function releasedDatabase(name = '0.1.0') {
  const file = join(scratchFolder(), 'storelog.db');
  copyFileSync(join(__dirname, `../database/fixtures/${name}.db`), file);
  return file;
}

async function copyToPostgres(file: string, connectionString: string) {
  const dialect = new PostgresDialect({ pool: new Pool({ connectionString }) });
  const db = new Kysely<Record<string, object>>({ dialect });
  const source = new Sqlite(file);
  const column = (query: string) => source.prepare<[], string>(query).pluck().all();
  const [lastMigration] = column('select max(name) from kysely_migration');
  await migratorFor(db as never, { engine: 'postgres', log: loggerTo(process.stderr) }).migrateTo(lastMigration);
  for (const table of column("select name from sqlite_schema where type = 'table' and name not like 'kysely%'")) {
    const rows = source.prepare<[], object>(`select * from ${table}`).all();
    if (rows.length === 0) continue;
    // Some tables are made with a row in them.
    await db.deleteFrom(table).execute();
    await db.insertInto(table).values(rows).execute();
    await settleTable(db as never, table, Object.keys(rows[0]));
  }
  source.close();
  await db.destroy();
}

/** Today's server on a released database: that file, or its rows in PostgreSQL when the tests run there. */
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

/** An answer without the fields, or the last columns, that have been added since it was `then`. */
export function withoutAdditions(now: Answer['body'], then: Answer['body']): unknown {
  if (typeof then === 'string' && then.includes('\r\n')) {
    const lines = then.split('\r\n');
    return now
      .split('\r\n')
      .map((line: string, index: number) => (line.startsWith(`${lines[index]},`) ? lines[index] : line))
      .join('\r\n');
  }
  if (Array.isArray(now)) return now.map((item, index) => withoutAdditions(item, then[index]));
  if (!now || !then || typeof then !== 'object') return now;
  return Object.fromEntries(Object.keys(then).map((field) => [field, withoutAdditions(now[field], then[field])]));
}

/** `answers` are what a release gave head office about its own database, by path. */
export async function assertAnswersAsThen(chain: Chain, answers: Record<string, unknown>) {
  for (const [path, then] of Object.entries(answers)) {
    assert.deepEqual(withoutAdditions((await chain.call('GET', path, chain.admin)).body, then), then, path);
  }
}
