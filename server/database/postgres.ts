import { Kysely, PostgresDialect, type LogConfig } from 'kysely';
import { Pool, TypeOverrides, types, type PoolConfig } from 'pg';
import type { Logger } from 'pino';
import { SECOND } from '@storelog/domain/time';
import { refuseUnfinishedTarget } from './copy/marks';
import { WriteWatch } from './faults';
import { migrate, refuseNewerDatabase } from './migrations';
import type { Database, Queries, Tables } from './tables';

export function connectToPostgres(connectionString: string, limits: PoolConfig, log?: LogConfig): Queries {
  const parsers = new TypeOverrides();
  parsers.setTypeParser(types.builtins.INT8, Number);
  const pool = new Pool({ connectionString, types: parsers, connectionTimeoutMillis: 5 * SECOND, ...limits });
  // A lost connection fails the query that was using it, and the pool opens another. Unheard, it would end the process.
  pool.on('error', () => {});
  pool.on('connect', (client) => client.on('error', () => {}));
  return new Kysely<Tables>({ dialect: new PostgresDialect({ pool }), log });
}

export async function openPostgres(url: string, log: Logger): Promise<Database> {
  const patient = connectToPostgres(url, {});
  try {
    await refuseUnfinishedTarget(patient);
    await refuseNewerDatabase(patient);
    await migrate(patient, { engine: 'postgres', log });
  } finally {
    await patient.destroy();
  }
  const limits: PoolConfig = {
    keepAlive: true,
    query_timeout: 30 * SECOND,
    // A server that freezes or loses its network must not hold a store's lock against the others.
    idle_in_transaction_session_timeout: 10 * SECOND,
  };
  const writes = new WriteWatch();
  const queries = connectToPostgres(url, limits, writes.hear);
  // PostgreSQL clears old row versions in its own time.
  return { engine: 'postgres', queries, lanes: 3, scrub: async () => {}, checkHealth: () => writes.check(queries) };
}
