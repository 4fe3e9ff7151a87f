import type { Context } from '../context';
import { inSteps } from '../database/steps';
import { withStoresLocked } from '../database/storeLock';
import { Ledger } from './Ledger';
import { stampItems } from './stampItems';
import { reworkRuns } from './unitItems';

const STORES_AT_A_TIME = 10;

/** Tells screens and admins of the units left unread too long, and gives their number. The list itself goes by the clock. */
export async function turnUrgent({ database, setups, now }: Context, stopping: AbortSignal): Promise<number> {
  const due = await database.queries
    .selectFrom('attention')
    .select('store_id')
    .where('turns_at', '<=', now())
    .orderBy('turns_at')
    .execute();
  for await (const storeIds of inSteps([...new Set(due.map(({ store_id }) => store_id))], STORES_AT_A_TIME, stopping)) {
    await withStoresLocked(database, storeIds, async (transaction, stores) => {
      const ledger = new Ledger(transaction, { now: now() });
      await reworkRuns(ledger, await setups.asStamped(transaction, stores));
      await stampItems(transaction, await ledger.save());
    });
  }
  return due.length;
}
