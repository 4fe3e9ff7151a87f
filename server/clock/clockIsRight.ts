import { isAhead } from '@storelog/domain/clocks';
import { rewoundVisit } from '@storelog/domain/rewind';
import { noteVisits } from '../attention/noteVisits';
import type { Context } from '../context';
import { withStoresLocked } from '../database/storeLock';
import { STILL_ON_SITE } from '../database/tables';
import { visitDetail } from '../visits/read';
import { stampDays, visitRow } from '../visits/write';
import { readClockMarks, receivedAfter } from './marks';
import { rewindSetups } from './rewind';
import { rewindLog } from './rewindLog';

function rewindVisitsAndArrival({ database, setups }: Context, storeId: string, now: number): Promise<void> {
  return withStoresLocked(database, [storeId], async (transaction, stores) => {
    const [{ store }] = await setups.asStamped(transaction, stores);
    const ahead = await transaction
      .selectFrom('visits')
      .select('id')
      .where('store_id', '=', storeId)
      .where((row) => row.or([receivedAfter(now), row('out_at', '>', now).and('out_at', '<', STILL_ON_SITE)]))
      .execute();
    for (const { id } of ahead) {
      const { public: before, private: details } = await visitDetail(transaction, id);
      const visit = rewoundVisit(before, details?.cardExpiry ?? null, store, now);
      await transaction.updateTable('visits').set(visitRow(visit)).where('id', '=', id).execute();
      await transaction.updateTable('visitor_keys').set({ in_at: visit.inAt }).where('visit_id', '=', id).execute();
      await stampDays(transaction, store, before, before.outAt ?? before.inAt);
      await stampDays(transaction, store, visit, now);
      await noteVisits(transaction, [visit], { now, isQuiet: true });
    }
    await transaction.updateTable('stores').set({ last_arrival_at: now }).where('id', '=', storeId).execute();
  });
}

/**
 * On the operator's word that the clock is right, rewinds what arrived while it ran ahead. A store's last arrival comes
 * back last, so the server goes on refusing if this is cut short.
 */
export async function takeClockAsRight(context: Context): Promise<void> {
  const { queries } = context.database;
  const now = context.now();
  if (!isAhead((await readClockMarks(queries)).lastArrivalAt, now)) return;
  const stores = await queries.selectFrom('stores').select('id').where('last_arrival_at', '>', now).execute();
  const storeIds = stores.map(({ id }) => id);
  context.log.warn({ stores: stores.length }, 'Taking the clock as right, and setting aside entries dated after it');
  await rewindSetups(context, storeIds, now);
  await rewindLog(context, storeIds, now, { entriesToo: true });
  for (const id of storeIds) await rewindVisitsAndArrival(context, id, now);
}
