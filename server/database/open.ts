import { join } from 'node:path';
import type { DestinationStream } from 'pino';
import { loggerTo } from '../logger';
import { explained } from '../OperatorError';
import { openPostgres } from './postgres';
import { openSqlite } from './sqlite';
import type { Database } from './tables';

export type DatabasePlace = { file: string } | { url: string };

export function databaseFileIn(folder: string): string {
  return join(folder, 'storelog.db');
}

/** Opens the database and brings its schema up to date. The caller ends it with `queries.destroy()`. */
export function openDatabase(place: DatabasePlace, logTo: DestinationStream = process.stderr): Promise<Database> {
  const log = loggerTo(logTo);
  if ('url' in place) {
    return explained(
      () => openPostgres(place.url, log),
      (cause) => `Cannot use PostgreSQL (${cause}). Check that it is running and that DATABASE_URL is right.`,
    );
  }
  return explained(
    () => openSqlite(place.file, log),
    (cause) => `Cannot use ${place.file} (${cause}). Check DATA_DIR and its permissions, or restore a backup.`,
  );
}
