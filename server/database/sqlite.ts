import { chmodSync, closeSync, mkdirSync, openSync } from 'node:fs';
import { dirname } from 'node:path';
import Sqlite from 'better-sqlite3';
import {
  CompiledQuery,
  Kysely,
  sql,
  SqliteAdapter,
  SqliteDialect,
  SqliteDriver,
  type DatabaseConnection,
  type Dialect,
  type SqliteDatabase,
} from 'kysely';
import { memoise } from '@storelog/domain/memoise';
import { migrate, refuseNewerDatabase } from './migrations';
import type { Database, Tables } from './tables';

export const IN_MEMORY = ':memory:';

/** Longer statements are bulk inserts, which come in too many sizes to be worth keeping. */
const LONGEST_KEPT_SQL = 1500;

/** Takes the write lock at the start, so that `storelog admin` writing alongside means a wait and not a failure. */
class ImmediateDriver extends SqliteDriver {
  override async beginTransaction(connection: DatabaseConnection): Promise<void> {
    await connection.executeQuery(CompiledQuery.raw('begin immediate'));
  }
}

/** SQLite can roll a schema change back, but Kysely's own adapter does not ask it to. */
class TransactionalAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl(): boolean {
    return true;
  }
}

function dialectOf(handle: Sqlite.Database): Dialect {
  const kept = memoise((text: string) => handle.prepare(text));
  const database: SqliteDatabase = {
    prepare: (text) => (text.length <= LONGEST_KEPT_SQL ? kept(text) : handle.prepare(text)),
    close: () => handle.close(),
  };
  return Object.assign(new SqliteDialect({ database }), {
    createDriver: () => new ImmediateDriver({ database }),
    createAdapter: () => new TransactionalAdapter(),
  });
}

/** SQLite gives its journal files the mode of the database, so this keeps all of them private. */
function createPrivately(file: string): void {
  mkdirSync(dirname(file), { recursive: true, mode: 0o700 });
  closeSync(openSync(file, 'a', 0o600));
  chmodSync(file, 0o600);
}

export async function openSqlite(file: string): Promise<Database> {
  if (file !== IN_MEMORY) createPrivately(file);
  const handle = new Sqlite(file);
  const queries = new Kysely<Tables>({ dialect: dialectOf(handle) });
  try {
    await refuseNewerDatabase(queries);
    handle.pragma('journal_mode = WAL');
    // A WAL database reopens at NORMAL, which can lose commits in a power cut.
    handle.pragma('synchronous = FULL');
    handle.pragma('fullfsync = ON');
    handle.pragma('secure_delete = ON');
    await migrate(queries);
  } catch (error) {
    handle.close();
    throw error;
  }
  return {
    engine: 'sqlite',
    queries,
    async scrub() {
      const { rows } = await sql<{ busy: number }>`pragma wal_checkpoint(truncate)`.execute(queries);
      return rows[0].busy === 0;
    },
  };
}
