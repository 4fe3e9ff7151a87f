import type { Context } from '../context';
import { sweepGroups } from './sweep';
import { planSweep } from './sweepPlan';

/**
 * Puts every miss up to now in the log, for one store or the chain, and gives that instant. Whatever counts or lists
 * misses calls this first and then reads only what is stored, so all agree. Mostly nothing has ended since the last
 * sweep, and then it writes nothing.
 */
export async function sweptToNow(context: Context, storeId?: string, stopping?: AbortSignal): Promise<number> {
  const now = context.now();
  await sweepGroups(context, (await planSweep(context, now, storeId)).due, now, stopping);
  return now;
}
