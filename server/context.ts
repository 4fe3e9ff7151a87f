import { pino, type DestinationStream, type Logger } from 'pino';
import type { Database } from './database/tables';
import { SetupCache } from './setup/SetupCache';

/** What every part of the server is handed. */
export interface Context {
  database: Database;
  now: () => number;
  log: Logger;
  setups: SetupCache;
}

/** An error's other fields can hold the row or the message that it was about, so they are never logged. */
function loggable({ name, code, stack }: NodeJS.ErrnoException): object {
  return { name, code, stack };
}

export function contextFor(database: Database, now: () => number, logTo: DestinationStream): Context {
  return { database, now, log: pino({ serializers: { err: loggable } }, logTo), setups: new SetupCache() };
}
