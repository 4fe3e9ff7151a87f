import { startsOpenOnUpgrade, UPGRADE_REVIEW } from '@storelog/domain/attention/reviews';
import { storeDateAt, type Store } from '@storelog/domain/setup';
import { Ledger } from '../attention/Ledger';
import { selectReviewed, setReviewedMarks } from '../attention/reviews';
import { reworkRuns } from '../attention/unitItems';
import type { Context } from '../context';
import { stampStores } from '../database/stamps';
import { chunksOf, inSteps, ROWS_AT_A_TIME } from '../database/steps';
import { withStoresLocked } from '../database/storeLock';
import type { Queries } from '../database/tables';

const STORES_AT_A_TIME = 10;

/** An upgrade by a clock that was ahead took recent trouble for past. */
async function reopenRecent(transaction: Queries, store: Store, now: number): Promise<void> {
  const closed = await selectReviewed(transaction)
    .where('store_id', '=', store.id)
    .where(({ exists, selectFrom }) =>
      exists(
        selectFrom('reviews')
          .select('item_id')
          .whereRef('item_id', '=', 'attention.id')
          .groupBy('item_id')
          .having(({ fn }) => fn.countAll().filterWhere('by', '!=', UPGRADE_REVIEW.by), '=', 0)
          .having(({ fn }) => fn.min('at'), '>', now),
      ),
    )
    .execute();
  const today = storeDateAt(store, now);
  const recent = closed.filter((item) => startsOpenOnUpgrade(item, today));
  for (const some of chunksOf(recent, ROWS_AT_A_TIME)) {
    const ids = some.map(({ id }) => id);
    await transaction.deleteFrom('reviews').where('item_id', 'in', ids).execute();
    await setReviewedMarks(
      transaction,
      some.map((item) => ({ ...item, reviewed_mark: 0 })),
    );
  }
}

async function rewindTimes(transaction: Queries, storeIds: string[], now: number): Promise<void> {
  const items = transaction.selectFrom('attention').select('id').where('store_id', 'in', storeIds);
  await transaction
    .updateTable('reviews')
    .set({ at: now })
    .where('item_id', 'in', items)
    .where('at', '>', now)
    .execute();
  const update = transaction.updateTable('attention').where('store_id', 'in', storeIds);
  await update.set({ listed_at: now }).where('listed_at', '>', now).execute();
  // Any run that goes on is then given a new spell.
  await update.set({ urgent_from: 0, urgent_until: 0 }).where('urgent_until', '>', now).execute();
  await stampStores(transaction, storeIds);
}

/** Brings back the times on items and reviews. It follows the rewind of the log, which has taken their false causes. */
export async function rewindAttention(
  context: Context,
  storeIds: string[],
  now: number,
  stopping: AbortSignal,
): Promise<void> {
  for await (const some of inSteps(storeIds, STORES_AT_A_TIME, stopping)) {
    await withStoresLocked(context.database, some, async (transaction, stores) => {
      const setups = await context.setups.asStamped(transaction, stores);
      for (const { store } of setups) await reopenRecent(transaction, store, now);
      await rewindTimes(transaction, some, now);
      const ledger = new Ledger(transaction, { now, isQuiet: true });
      await reworkRuns(ledger, setups);
      await ledger.save();
    });
  }
}
