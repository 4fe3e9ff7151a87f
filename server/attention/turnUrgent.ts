import { setImmediate as nextTurn } from 'node:timers/promises';
import type { Context } from '../context';
import { chunksOf } from '../database/batched';
import { stampPages } from '../database/stamps';
import { withStoresLocked } from '../database/storeLock';
import type { Queries } from '../database/tables';
import { Ledger, type ItemRow } from './Ledger';
import { reworkRuns } from './unitItems';

/** A step holds up requests while it is worked out, so it is short. */
const STORES_AT_A_TIME = 10;

/** For a change to items that came with no entry, so that open screens read them again. */
export function stampItems(transaction: Queries, rows: Pick<ItemRow, 'store_id' | 'date'>[]): Promise<void> {
  const changes = rows.map(({ store_id, date }) => ({ storeId: store_id, period: date }));
  return stampPages(transaction, changes);
}

/** Tells screens and admins of the units left unread too long, and gives their number. The list itself goes by the clock. */
export async function turnUrgent({ database, setups, now }: Context, stopping: AbortSignal): Promise<number> {
  const due = await database.queries
    .selectFrom('attention')
    .select('store_id')
    .where('turns_at', '<=', now())
    .orderBy('turns_at')
    .execute();
  for (const storeIds of chunksOf([...new Set(due.map(({ store_id }) => store_id))], STORES_AT_A_TIME)) {
    if (stopping.aborted) break;
    await withStoresLocked(database, storeIds, async (transaction, stores) => {
      const ledger = new Ledger(transaction, { now: now() });
      await reworkRuns(ledger, await setups.asStamped(transaction, stores));
      await stampItems(transaction, await ledger.save());
    });
    await nextTurn();
  }
  return due.length;
}
