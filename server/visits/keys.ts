import type { Insertable } from 'kysely';
import { visitorKey } from '@storelog/domain/visitorSearch';
import type { VisitDetail } from '@storelog/domain/wire/answers';
import { letRequestsIn } from '../database/steps';
import { withStoresLocked } from '../database/storeLock';
import type { Database, Queries, Tables } from '../database/tables';
import { visitDetails } from './read';

// Searching and erasing by age both go through `visitor_keys` from end to end. It has no signatures, so it is small,
// and no index of its words, which could not be blanked without a trace.

/** A step holds up requests while it is worked out, so it is short. */
const KEYS_AT_A_TIME = 10_000;
const PAST_VISITS_AT_A_TIME = 100;

function keyRow({ public: visit, private: details }: VisitDetail): Insertable<Tables['visitor_keys']> {
  const key = visitorKey({ phone: '', email: '', ...visit, ...details });
  return { visit_id: visit.id, in_at: visit.inAt, erased: Number(visit.erased && !visit.name), ...key };
}

export async function addKeys(transaction: Queries, visits: VisitDetail[]): Promise<void> {
  await transaction
    .insertInto('visitor_keys')
    .values(visits.map(keyRow))
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** The first and last position of each stretch of the keys, with a break for other requests after each. */
export async function* keyStretches(queries: Queries): AsyncGenerator<[first: number, last: number]> {
  const { end } = await queries
    .selectFrom('visitor_keys')
    .select(({ fn }) => fn.max<number | null>('position').as('end'))
    .executeTakeFirstOrThrow();
  for (let last = end ?? 0; last > 0; last -= KEYS_AT_A_TIME) {
    yield [last - KEYS_AT_A_TIME + 1, last];
    await letRequestsIn();
  }
}

/** Gives keys to the visits from before an upgrade, and says whether all have one. Any number can run at once. */
export async function keyPastVisits(database: Database, stopping: AbortSignal): Promise<boolean> {
  const { queries } = database;
  for (; ; await letRequestsIn()) {
    const unkeyed = await queries.selectFrom('unkeyed_visits').select('after_id').executeTakeFirst();
    if (!unkeyed || stopping.aborted) return !unkeyed;
    const next = await queries
      .selectFrom('visits')
      .select(['id', 'store_id'])
      .where('id', '>', unkeyed.after_id)
      .orderBy('id')
      .limit(PAST_VISITS_AT_A_TIME)
      .execute();
    if (next.length === 0) {
      await queries.transaction().execute((transaction) => transaction.deleteFrom('unkeyed_visits').execute());
      return true;
    }
    const [ids, storeIds] = [next.map(({ id }) => id), next.map(({ store_id }) => store_id)];
    // Read under the locks, so that a visitor who is erased meanwhile gets no key with their name in it.
    await withStoresLocked(database, storeIds, async (transaction) => {
      await addKeys(transaction, await visitDetails(transaction, ids));
      await transaction
        .updateTable('unkeyed_visits')
        .set({ after_id: ids.at(-1) })
        .where('after_id', '=', unkeyed.after_id)
        .execute();
    });
  }
}
