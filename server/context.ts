import type { DestinationStream, Logger } from 'pino';
import { SetupCache } from './database/SetupCache';
import type { Database } from './database/tables';
import { loggerTo } from './logger';

/** What every part of the server is handed. */
export interface Context {
  database: Database;
  now: () => number;
  startedAt: () => number;
  log: Logger;
  setups: SetupCache;
}

export function contextFor(database: Database, now: () => number, logTo: DestinationStream): Context {
  const madeAt = now();
  return { database, now, startedAt: () => madeAt, log: loggerTo(logTo), setups: new SetupCache() };
}
