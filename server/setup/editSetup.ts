import type { StoreSetup } from '@storelog/domain/setup';
import { noteSetups } from '../attention/noteSetups';
import type { Context } from '../context';
import { withStoresLocked } from '../database/storeLock';
import type { Queries } from '../database/tables';
import { found } from '../http/Refusal';
import { randomId } from '../ids';

/** Makes one change to a store's set-up, and stamps the store so that every server sees it. */
export function editSetup<Result>(
  context: Context,
  storeId: string,
  change: (transaction: Queries, setup: StoreSetup, now: number) => Promise<Result>,
): Promise<Result> {
  return withStoresLocked(context.database, [storeId], async (transaction, stores) => {
    const store = found(stores.at(0), 'store', 'storeId');
    const [setup] = await context.setups.asStamped(transaction, stores);
    const now = context.now();
    const result = await change(transaction, setup, now);
    // The edit can change what is owed from this instant on, even if a sweep by a faster clock has been past it.
    await transaction
      .updateTable('stores')
      .set({ setup_stamp: randomId(), stamp: randomId(), swept_until: Math.min(store.swept_until, now - 1) })
      .where('id', '=', storeId)
      .execute();
    await noteSetups(context, transaction, [storeId], now);
    return result;
  });
}
