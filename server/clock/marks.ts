import { sql, type RawBuilder } from 'kysely';
import type { Queries } from '../database/tables';

/** The latest times that any server's clock has left in the database. */
export async function readClockMarks(queries: Queries): Promise<{ reached: number; lastArrivalAt: number }> {
  const { reached, lastArrivalAt } = await queries
    .selectFrom('clock')
    .select(({ selectFrom }) => [
      'reached',
      selectFrom('stores')
        .select(({ fn }) => fn.max('last_arrival_at').as('at'))
        .as('lastArrivalAt'),
    ])
    .executeTakeFirstOrThrow();
  return { reached, lastArrivalAt: lastArrivalAt ?? 0 };
}

export async function noteReached(queries: Queries, now: number): Promise<void> {
  await queries.updateTable('clock').set({ reached: now }).where('reached', '<', now).execute();
}

/** Picks the rows of the log, or of the visits, that arrived after an instant. */
export function receivedAfter(instant: number): RawBuilder<boolean> {
  return sql`cast(json(record) ->> 'receivedAt' as bigint) > ${instant}`;
}
