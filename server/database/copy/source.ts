import { existsSync } from 'node:fs';
import { setImmediate as nextTurn } from 'node:timers/promises';
import Sqlite from 'better-sqlite3';
import { Kysely, SqliteDialect } from 'kysely';
import type { Logger } from 'pino';
import { OperatorError } from '../../OperatorError';
import { isBusy } from '../faults';
import { migrate, refuseNewerDatabase } from '../migrations';
import type { Queries, Tables } from '../tables';

export type Row = Record<string, string | number | null>;

export interface SourceTable {
  name: string;
  columns: string[];
  size: number;
  rows(): Iterable<Row>;
}

function hasAccounts(handle: Sqlite.Database): boolean {
  const hasTable = handle.prepare("select 1 from sqlite_schema where name = 'accounts'").get();
  return Boolean(hasTable && handle.prepare('select 1 from accounts').get());
}

/** Whether there is an embedded database here that anyone can sign in to. */
export function holdsChain(file: string): boolean {
  if (!existsSync(file)) return false;
  const handle = new Sqlite(file);
  try {
    return hasAccounts(handle);
  } finally {
    handle.close();
  }
}

/** The embedded database, kept from every other program, in a transaction that is never committed. */
export class Source {
  private readonly queries: Queries;

  private constructor(private readonly handle: Sqlite.Database) {
    // SQLite never waits, so without a turn after each statement Ctrl+C would go unheard through an upgrade.
    this.queries = new Kysely<Tables>({ dialect: new SqliteDialect({ database: handle }), log: () => nextTurn() });
  }

  static async open(file: string): Promise<Source> {
    const advice = 'Set DATA_DIR as the server has it.';
    if (!existsSync(file)) throw new OperatorError(`There is no database at ${file}. ${advice}`);
    const source = new Source(new Sqlite(file));
    try {
      // A server of any release holds a shared lock on the file for as long as it runs, however idle it is.
      source.handle.pragma('locking_mode = exclusive');
      source.handle.exec('begin exclusive');
      await refuseNewerDatabase(source.queries);
      if (!hasAccounts(source.handle)) throw new OperatorError(`${file} has no admin and no store. ${advice}`);
      return source;
    } catch (error) {
      source.close();
      if (!isBusy(error)) throw error;
      throw new OperatorError(`${file} is in use. Stop the server first, so that no record is left behind.`);
    }
  }

  /** For this copy only: the file stays as its own release wrote it. */
  upgrade(log: Logger): Promise<void> {
    return migrate(this.queries, { engine: 'sqlite', log });
  }

  /** Every table but the migrations' own, each after those that it refers to. */
  async tables(): Promise<SourceTable[]> {
    const all = await this.queries.introspection.getTables();
    const parentsOf = this.handle.prepare<[string], string>('select "table" from pragma_foreign_key_list(?)').pluck();
    const lineOf = (name: string): string[] => [
      ...parentsOf.all(name).flatMap((parent) => (parent === name ? [] : lineOf(parent))),
      name,
    ];
    return [...new Set(all.flatMap(({ name, isView }) => (isView ? [] : lineOf(name))))].map((name) => {
      const everything = this.handle.prepare<[], Row>(`select * from "${name}"`);
      return {
        name,
        columns: everything.columns().map((column) => column.name),
        size: this.handle.prepare<[], number>(`select count(*) from "${name}"`).pluck().get()!,
        rows: () => everything.iterate(),
      };
    });
  }

  close(): void {
    this.handle.close();
  }
}
