import { setImmediate as nextTurn } from 'node:timers/promises';
import { taskPeriodsEndingBetween, type TaskPeriod } from '@storelog/domain/cleaning';
import { missedCheck, missedCleaning, SERVER_DEVICE } from '@storelog/domain/records';
import { slotsEndingBetween, type Slot } from '@storelog/domain/schedule';
import { DAY } from '@storelog/domain/time';
import type { Context } from '../context';
import { withStoresLocked } from '../database/storeLock';
import type { Queries } from '../database/tables';
import { ledgerKey, putRecords, takenKeys, type LedgerName, type LedgerRecord } from './ledger';

/** A step holds up requests while it is worked out, so it is short. */
const SHORT_STEP = { stores: 15, rows: 300 };
/** Looking costs far less than writing, so steps are longer while they find nothing missed. */
const LONG_STEP = { stores: 45, rows: 900 };

/** Writes a missed record for each of `owed` that has no record, and says how many. */
async function markMissed<Owed extends Slot | TaskPeriod>(
  transaction: Queries,
  ledger: LedgerName,
  owed: Owed[],
  missed: (owed: Owed, deviceId: string, receivedAt: number) => LedgerRecord,
  now: number,
): Promise<number> {
  const keys = owed.map((item: Slot | TaskPeriod) =>
    ledgerKey('localDate' in item ? item.localDate : item.periodKey, item.storeId, item.id),
  );
  const taken = await takenKeys(transaction, ledger, keys);
  const records = owed.filter((_, index) => !taken.has(keys[index])).map((item) => missed(item, SERVER_DEVICE, now));
  await putRecords(transaction, ledger, records);
  return records.length;
}

/** One short transaction, which takes some of these stores up to a day closer to `now`. */
function sweepStep(
  context: Context,
  storeIds: string[],
  mostRows: number,
  now: number,
): Promise<{ missed: number; behind: string[] }> {
  return withStoresLocked(context.database, storeIds, async (transaction, stores) => {
    const setups = await context.setups.asStamped(transaction, stores);
    const slots: Slot[] = [];
    const taskPeriods: TaskPeriod[] = [];
    const reached = new Map<number, string[]>();
    const behind: string[] = [];
    for (const [index, { id, swept_until: after }] of stores.entries()) {
      if (after >= now) continue;
      if (slots.length + taskPeriods.length >= mostRows) {
        behind.push(id);
        continue;
      }
      const { store, units, tasks } = setups[index];
      const until = Math.min(now, after + DAY);
      slots.push(...slotsEndingBetween(store, units, after, until));
      taskPeriods.push(...taskPeriodsEndingBetween(store, tasks, after, until));
      reached.set(until, [...(reached.get(until) ?? []), id]);
      if (until < now) behind.push(id);
    }
    const missedChecks = await markMissed(transaction, 'checks', slots, missedCheck, now);
    const missedTasks = await markMissed(transaction, 'cleaning', taskPeriods, missedCleaning, now);
    for (const [until, ids] of reached) {
      await transaction.updateTable('stores').set({ swept_until: until }).where('id', 'in', ids).execute();
    }
    return { missed: missedChecks + missedTasks, behind };
  });
}

/**
 * Records as missed whatever has ended with no record. Each store remembers how far it has been swept, so the work
 * depends on the time since then and not on the size of the history, and an outage of any length is caught up.
 */
export async function sweepMissed(context: Context, stopping: AbortSignal): Promise<void> {
  const startedAt = performance.now();
  const now = context.now();
  const stores = await context.database.queries
    .selectFrom('stores')
    .select('id')
    .where('swept_until', '<', now)
    .orderBy('id')
    .execute();
  const waiting = stores.map(({ id }) => id);
  let missed = 0;
  async function work(): Promise<void> {
    let size = SHORT_STEP;
    while (waiting.length > 0 && !stopping.aborted) {
      const step = await sweepStep(context, waiting.splice(0, size.stores), size.rows, now);
      size = step.missed === 0 ? LONG_STEP : SHORT_STEP;
      missed += step.missed;
      waiting.unshift(...step.behind);
      // A request that came during the step takes one turn to be read, and another to be answered.
      await nextTurn();
      await nextTurn();
    }
  }
  // With PostgreSQL, one step can be worked out while another waits for the database.
  await Promise.all(context.database.engine === 'postgres' ? [work(), work()] : [work()]);
  context.log.info({ stores: stores.length, missed, ms: Math.round(performance.now() - startedAt) }, 'Swept');
}
