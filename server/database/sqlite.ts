import { chmodSync, closeSync, mkdirSync, openSync } from 'node:fs';
import { dirname } from 'node:path';
import { setTimeout as pause } from 'node:timers/promises';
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
import type { Logger } from 'pino';
import { memoise } from '@storelog/domain/memoise';
import { SECOND } from '@storelog/domain/time';
import { OperatorError } from '../OperatorError';
import { refuseCopiedSource } from './copy/marks';
import { WriteWatch, isBusy } from './faults';
import { migrate, refuseNewerDatabase } from './migrations';
import type { Database, Queries, Tables } from './tables';

export const IN_MEMORY = ':memory:';

/** Longer statements are bulk inserts, which come in too many sizes to be worth keeping. */
const LONGEST_KEPT_SQL = 1500;

const LOCK_WAIT = 3 * SECOND;
const LOCK_POLL = 20;

/**
 * A transaction takes the write lock at its start. While another process has it, the transaction waits and lends the
 * connection to other queries. A write outside a transaction does not wait, which suits notes that can be made later.
 */
class PatientDriver extends SqliteDriver {
  constructor(
    database: SqliteDatabase,
    private readonly onGivingUp: () => void,
  ) {
    super({ database });
  }

  override async beginTransaction(connection: DatabaseConnection): Promise<void> {
    for (const giveUpAt = performance.now() + LOCK_WAIT; ;) {
      try {
        await connection.executeQuery(CompiledQuery.raw('begin immediate'));
        return;
      } catch (error) {
        if (!isBusy(error)) throw error;
        if (performance.now() > giveUpAt) {
          this.onGivingUp();
          throw error;
        }
      }
      await this.releaseConnection();
      await pause(LOCK_POLL);
      await this.acquireConnection();
    }
  }
}

/** SQLite can roll a schema change back, but Kysely's own adapter does not ask it to. */
class TransactionalAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl(): boolean {
    return true;
  }
}

function dialectOf(handle: Sqlite.Database, writes: WriteWatch): Dialect {
  const kept = memoise((text: string) => handle.prepare(text));
  const database: SqliteDatabase = {
    prepare: (text) => (text.length <= LONGEST_KEPT_SQL ? kept(text) : handle.prepare(text)),
    close: () => handle.close(),
    // Tells Kysely when SQLite has rolled back by itself. A second rollback would fail, and hide the cause.
    get inTransaction() {
      return handle.inTransaction;
    },
  };
  return Object.assign(new SqliteDialect({ database }), {
    createDriver: () => new PatientDriver(database, writes.noteRefusal),
    createAdapter: () => new TransactionalAdapter(),
  });
}

/** SQLite gives its journal files the mode of the database, so this keeps all of them private. */
function createPrivately(file: string): void {
  mkdirSync(dirname(file), { recursive: true, mode: 0o700 });
  closeSync(openSync(file, 'a', 0o600));
  chmodSync(file, 0o600);
}

/** A reader, such as a backup, keeps old pages alive. Nothing waits for it: the scrub is repeated until it has gone. */
function scrubber(handle: Sqlite.Database, queries: Queries): Database['scrub'] {
  let retry: NodeJS.Timeout | undefined;
  return async function scrub() {
    const isDone = await sql<{ busy: number }>`pragma wal_checkpoint(truncate)`.execute(queries).then(
      ({ rows }) => rows[0].busy === 0,
      () => false,
    );
    clearTimeout(retry);
    if (!isDone && handle.open) retry = setTimeout(scrub, SECOND).unref();
  };
}

export async function openSqlite(file: string, log: Logger): Promise<Database> {
  if (file !== IN_MEMORY) createPrivately(file);
  const handle = new Sqlite(file);
  const writes = new WriteWatch();
  const queries = new Kysely<Tables>({ dialect: dialectOf(handle, writes), log: writes.hear });
  try {
    await refuseNewerDatabase(queries);
    // Not before the first read, which may have waited for the copy to end.
    refuseCopiedSource(file);
    handle.pragma('journal_mode = WAL');
    // A WAL database reopens at NORMAL, which can lose commits in a power cut.
    handle.pragma('synchronous = FULL');
    handle.pragma('fullfsync = ON');
    // SQLite's own wait for a lock would hold up the whole process.
    handle.pragma('busy_timeout = 0');
    await migrate(queries, { engine: 'sqlite', log });
    // Not before: a migration that drops a large table would write all of it again, as zeros.
    handle.pragma('secure_delete = ON');
  } catch (error) {
    handle.close();
    if (!isBusy(error)) throw error;
    throw new OperatorError(`Another program, such as storelog copy, has locked ${file}. Wait for it to finish.`);
  }
  return {
    engine: 'sqlite',
    queries,
    lanes: 1,
    scrub: scrubber(handle, queries),
    checkHealth: () => writes.check(queries),
  };
}
