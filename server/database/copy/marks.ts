import { existsSync } from 'node:fs';
import { open, readFile, rename, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import { sql } from 'kysely';
import { OperatorError } from '../../OperatorError';
import type { Queries } from '../tables';

// A copy leaves a mark with its id at each end, so that a server starts only on the end that has every record.
// The target is marked as unfinished before anything else, and the source is marked just before the target commits.

export const MARK_TABLE = 'storelog_copy';

interface TargetMark {
  id: string;
  finished: boolean;
}

/** Beside the database and not in it, so that the release that wrote it can still open it. */
function markFileOf(file: string): string {
  return `${file}.copied`;
}

export async function markSource(file: string, id: string): Promise<void> {
  const partial = `${markFileOf(file)}.partial`;
  await writeFile(partial, `${id}\n`, { flush: true });
  await rename(partial, markFileOf(file));
  // Windows cannot sync a folder.
  if (process.platform === 'win32') return;
  const folder = await open(dirname(file));
  await folder.sync().finally(() => folder.close());
}

export async function sourceMarkOf(file: string): Promise<string | undefined> {
  return existsSync(markFileOf(file)) ? (await readFile(markFileOf(file), 'utf8')).trim() : undefined;
}

export function refuseCopiedSource(file: string, advice = 'Set DATABASE_URL to use that.'): void {
  if (!existsSync(markFileOf(file))) return;
  throw new OperatorError(
    `${file} was copied to PostgreSQL. ${advice} To go back to this file, without what PostgreSQL has taken since, delete ${markFileOf(file)}.`,
  );
}

/** Call it in a transaction. */
export async function markTarget(transaction: Queries, { id, finished }: TargetMark): Promise<void> {
  const table = sql.table(MARK_TABLE);
  await sql`create table if not exists ${table} (id text not null, finished boolean not null)`.execute(transaction);
  await sql`delete from ${table}`.execute(transaction);
  await sql`insert into ${table} values (${id}, ${finished})`.execute(transaction);
}

export async function targetMarkOf(queries: Queries): Promise<TargetMark | undefined> {
  const { rows } = await sql`select 1 where to_regclass(${MARK_TABLE}) is not null`.execute(queries);
  if (rows.length === 0) return undefined;
  return (await sql<TargetMark>`select id, finished from ${sql.table(MARK_TABLE)}`.execute(queries)).rows[0];
}

export async function refuseUnfinishedTarget(queries: Queries): Promise<void> {
  if ((await targetMarkOf(queries))?.finished !== false) return;
  throw new OperatorError(
    'The copy into this PostgreSQL database has not finished. Wait for storelog copy, or run it again if it has stopped.',
  );
}
