import { rewoundHistory } from '@storelog/domain/rewind';
import type { CleaningTask, Store, Unit } from '@storelog/domain/setup';
import { forgetEarlyEmails } from '../alerts';
import type { Context } from '../context';
import { stampSetups } from '../database/stamps';
import { inSteps } from '../database/steps';
import { withStoresLocked } from '../database/storeLock';
import { sweepAgainFrom } from '../database/sweepAgain';
import type { Queries } from '../database/tables';
import { rewindEmails } from '../mail/retries';
import { rewindAttention } from './rewindAttention';
import { rewindLog } from './rewindLog';

const STORES_AT_A_TIME = 50;

async function allStoreIds(queries: Queries): Promise<string[]> {
  const stores = await queries.selectFrom('stores').select('id').orderBy('id').execute();
  return stores.map(({ id }) => id);
}

async function rewindEdits(
  transaction: Queries,
  table: 'stores' | 'units' | 'tasks',
  item: Store | Unit | CleaningTask,
  now: number,
): Promise<void> {
  const history = rewoundHistory<object>(item.history, now);
  if (history === item.history) return;
  const record = JSON.stringify({ ...item, history, ...('createdAt' in item && { createdAt: history[0].from }) });
  await transaction.updateTable(table).set({ record }).where('id', '=', item.id).execute();
  await stampSetups(transaction, ['storeId' in item ? item.storeId : item.id]);
}

/** Brings edits back from the future, and each store's sweep with them. */
export async function rewindSetups({ database, setups }: Context, storeIds: string[], now: number): Promise<void> {
  for await (const chunk of inSteps(storeIds, STORES_AT_A_TIME)) {
    await withStoresLocked(database, chunk, async (transaction, stores) => {
      for (const { store, units, tasks } of await setups.asStamped(transaction, stores)) {
        await rewindEdits(transaction, 'stores', store, now);
        for (const unit of units) await rewindEdits(transaction, 'units', unit, now);
        for (const task of tasks) await rewindEdits(transaction, 'tasks', task, now);
      }
      await sweepAgainFrom(transaction, chunk, now);
    });
  }
}

async function rewindWaits(transaction: Queries, now: number): Promise<void> {
  await transaction.updateTable('wrong_passwords').set({ last_at: now }).where('last_at', '>', now).execute();
  await transaction.updateTable('last_seen').set({ at: now }).where('at', '>', now).execute();
  await transaction.updateTable('sessions').set({ created_at: now }).where('created_at', '>', now).execute();
  await transaction.updateTable('sessions').set({ last_seen_at: now }).where('last_seen_at', '>', now).execute();
  await transaction.updateTable('changes').set({ at: now }).where('at', '>', now).execute();
  await forgetEarlyEmails(transaction, now);
  await rewindEmails(transaction, now);
}

/**
 * Takes back what the server wrote by itself while its clock ran ahead, as far as `reached`. Nothing that a person
 * entered is touched. The clock's mark comes back last, so a rewind that is cut short is done again.
 */
export async function rewind(context: Context, reached: number, now: number, stopping: AbortSignal): Promise<void> {
  const { queries } = context.database;
  const storeIds = await allStoreIds(queries);
  await queries.transaction().execute((transaction) => rewindWaits(transaction, now));
  await rewindSetups(context, storeIds, now);
  await rewindLog(context, storeIds, now, { stopping });
  await rewindAttention(context, storeIds, now, stopping);
  if (!stopping.aborted)
    await queries.updateTable('clock').set({ reached: now }).where('reached', '=', reached).execute();
}
