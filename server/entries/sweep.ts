import { setImmediate as nextTurn } from 'node:timers/promises';
import { endingBetween, missedMarkFor, SERVER_DEVICE } from '@storelog/domain/entries/missed';
import { DAY } from '@storelog/domain/time';
import type { Context } from '../context';
import { chunksOf } from '../database/batched';
import { withStoresLocked } from '../database/storeLock';
import type { Queries } from '../database/tables';
import { OpenStories } from './OpenStories';

/** A step holds up requests while it is worked out, so it is short. */
const STORES_AT_A_TIME = 15;
const LONGEST_STEP = DAY / 4;

/** Has the next sweep look again at whatever ends from this instant on. */
export async function sweepAgainFrom(transaction: Queries, storeIds: string[], instant: number): Promise<void> {
  await transaction
    .updateTable('stores')
    .set({ swept_until: instant - 1 })
    .where('id', 'in', storeIds)
    .where('swept_until', '>=', instant)
    .execute();
}

/** One short transaction, which takes these stores closer to `now`. */
function sweepStep(context: Context, storeIds: string[], now: number): Promise<{ missed: number; reached: number }> {
  return withStoresLocked(context.database, storeIds, async (transaction, stores) => {
    const reached = Math.min(now, context.now(), ...stores.map((store) => store.swept_until + LONGEST_STEP));
    const setups = await context.setups.asStamped(transaction, stores);
    const ended = stores.flatMap(({ swept_until: after }, index) =>
      after < reached ? endingBetween(setups[index], after, reached) : [],
    );
    const stories = await OpenStories.read(transaction, ended);
    const marked = ended.filter((filing) => stories.add(missedMarkFor(filing, SERVER_DEVICE, now)));
    await stories.save(context.setups, now);
    await transaction
      .updateTable('stores')
      .set({ swept_until: reached })
      .where('id', 'in', storeIds)
      .where('swept_until', '<', reached)
      .execute();
    return { missed: marked.length, reached };
  });
}

/** Takes these stores up to `now`, a few at a time, and gives the number of misses that it marked. */
export async function sweepStores(
  context: Context,
  storeIds: string[],
  now: number,
  stopping?: AbortSignal,
): Promise<number> {
  let missed = 0;
  for (const some of chunksOf(storeIds, STORES_AT_A_TIME)) {
    // If the clock is put back meanwhile, the sweep stops there.
    for (let reached = 0; reached < Math.min(now, context.now()) && !stopping?.aborted;) {
      const step = await sweepStep(context, some, now);
      missed += step.missed;
      reached = step.reached;
      // A request that came during the step takes one turn to be read, and another to be answered.
      await nextTurn();
      await nextTurn();
    }
  }
  return missed;
}

/**
 * Marks as missed whatever has ended with no record. Each store remembers how far it has been swept, so the work
 * depends on the time since then and not on the size of the history, and an outage of any length is caught up.
 */
export async function sweepMissed(context: Context, stopping: AbortSignal): Promise<void> {
  const startedAt = performance.now();
  const now = context.now();
  const stores = await context.database.queries
    .selectFrom('stores')
    .select('id')
    .where('swept_until', '<', now)
    .orderBy('id')
    .execute();
  const storeIds = stores.map(({ id }) => id);
  const missed = await sweepStores(context, storeIds, now, stopping);
  context.log.info({ stores: stores.length, missed, ms: Math.round(performance.now() - startedAt) }, 'Swept');
}
