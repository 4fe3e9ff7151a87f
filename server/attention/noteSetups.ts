import { storeDateAt, type StoreSetup } from '@storelog/domain/setup';
import type { Queries } from '../database/tables';
import { Ledger } from './Ledger';
import { reworkRuns, type UnitDates } from './unitItems';

/** An edit can change which checks make up today, and so whether a unit was not in use at every one. */
async function unusedToday(queries: Queries, setups: StoreSetup[], now: number): Promise<UnitDates[]> {
  const todays = new Map(setups.map(({ store }) => [store.id, storeDateAt(store, now)]));
  const pages = await queries
    .selectFrom('pages')
    .select(['period', 'store_id'])
    .where('period', 'in', [...new Set(todays.values())])
    .where('store_id', 'in', [...todays.keys()])
    .where('noReading', '>', 0)
    .execute();
  const storeIds = new Set(pages.flatMap(({ period, store_id }) => (todays.get(store_id) === period ? store_id : [])));
  return setups
    .flatMap(({ store, units }) => (storeIds.has(store.id) ? units : []))
    .map(({ id, storeId }) => ({ storeId, unitId: id, dates: [todays.get(storeId)!] }));
}

/** Brings the items into line with set-ups that have just been edited and stamped, in that transaction. */
export async function noteSetups(transaction: Queries, setups: StoreSetup[], now: number): Promise<void> {
  const ledger = new Ledger(transaction, { now });
  await reworkRuns(ledger, setups, await unusedToday(transaction, setups, now));
  await ledger.save();
}
