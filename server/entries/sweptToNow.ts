import { setImmediate as nextTurn } from 'node:timers/promises';
import { nextEnding } from '@storelog/domain/entries/nextEnding';
import type { Context } from '../context';
import { chunksOf } from '../database/batched';
import { sweepStores } from './sweep';

/** Set-ups that are not in memory yet are read and parsed, which holds up other requests. */
export const SETUPS_AT_A_TIME = 100;

/**
 * Puts every miss up to now in the log, for one store or the chain, and gives that instant. Whatever counts or lists
 * misses calls this first and then reads only what is stored, so all agree. Mostly nothing has ended since the last
 * sweep, and then it writes nothing.
 */
export async function sweptToNow(context: Context, storeId?: string): Promise<number> {
  const { queries } = context.database;
  const now = context.now();
  const stores = await queries
    .selectFrom('stores')
    .select(['id', 'setup_stamp', 'swept_until'])
    .where('swept_until', '<', now)
    .$if(storeId !== undefined, (query) => query.where('id', '=', storeId!))
    .orderBy('id')
    .execute();
  const behind: string[] = [];
  for (const some of chunksOf(stores, SETUPS_AT_A_TIME)) {
    const setups = await context.setups.asStamped(queries, some);
    behind.push(
      ...some.flatMap(({ id, swept_until }, index) => (nextEnding(setups[index], swept_until) <= now ? id : [])),
    );
    await nextTurn();
  }
  await sweepStores(context, behind, now);
  return now;
}
