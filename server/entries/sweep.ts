import { endingBetween, missedMarkFor, SERVER_DEVICE } from '@storelog/domain/entries/missed';
import { nextEnding } from '@storelog/domain/entries/nextEnding';
import { HOUR } from '@storelog/domain/time';
import type { Context } from '../context';
import { letRequestsIn } from '../database/steps';
import { withStoresLocked } from '../database/storeLock';
import { OpenStories } from './OpenStories';
import { planSweep } from './sweepPlan';

/** How far past its first ending a step goes, so that it is short even after an outage. */
const LONGEST_STEP = 3 * HOUR;

/** One short transaction, which takes these stores closer to `now`. */
function sweepStep(context: Context, storeIds: string[], now: number): Promise<{ missed: number; reached: number }> {
  return withStoresLocked(context.database, storeIds, async (transaction, stores) => {
    const setups = await context.setups.asStamped(transaction, stores);
    const endings = stores.map(({ swept_until }, index) => nextEnding(setups[index], swept_until));
    const reached = Math.min(now, context.now(), Math.min(...endings) + LONGEST_STEP);
    const ended = stores.flatMap(({ swept_until }, index) =>
      endings[index] <= reached ? endingBetween(setups[index], swept_until, reached) : [],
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

/** Takes each group of stores up to `now`, and gives the number of misses that it marked. */
export async function sweepGroups(
  context: Context,
  groups: string[][],
  now: number,
  stopping?: AbortSignal,
): Promise<number> {
  let missed = 0;
  const unswept = groups.values();
  async function lane(): Promise<void> {
    for (const storeIds of unswept) {
      // If the clock is put back meanwhile, the sweep stops there.
      for (let reached = 0; reached < Math.min(now, context.now()) && !stopping?.aborted;) {
        const step = await sweepStep(context, storeIds, now);
        missed += step.missed;
        reached = step.reached;
        await letRequestsIn();
      }
    }
  }
  const lanes = Array.from({ length: context.database.lanes }, lane);
  // A failure is told only once no step is under way, as a rewind or a stop may follow it.
  await Promise.allSettled(lanes);
  await Promise.all(lanes);
  return missed;
}

/**
 * Marks as missed whatever has ended with no record. Each store remembers how far it has been swept, so the work
 * depends on the time since then and not on the size of the history, and an outage of any length is caught up.
 */
export async function sweepMissed(context: Context, stopping: AbortSignal): Promise<void> {
  const startedAt = performance.now();
  const now = context.now();
  const { due, idle } = await planSweep(context, now);
  const groups = [...due, ...idle];
  const missed = await sweepGroups(context, groups, now, stopping);
  context.log.info({ stores: groups.flat().length, missed, ms: Math.round(performance.now() - startedAt) }, 'Swept');
}
