import { parseCleaningId, periodByKey, taskPeriodOf } from '../cleaning';
import { isOnTime } from '../clocks';
import { storeDateAt, type StoreSetup } from '../setup';
import type { EntryOf } from '../wire/entries';
import type { LoggedEntry, Verdict } from '../wire/log';
import { filingBeside, taskFiling } from './filing';

/** Work that was done is recorded even if the period turns out not to be owed. */
export function cleaningVerdict(
  { recordId, at }: Pick<EntryOf<'cleaning'>, 'recordId' | 'at'>,
  { store, tasks }: StoreSetup,
): Verdict {
  const { taskId, periodKey } = parseCleaningId(recordId)!;
  const period = periodByKey(store, periodKey);
  const onTime = isOnTime(at, period.startsAt, period.endsAt);
  // A task that was finished just past midnight is listed under the day that it was done for.
  const localDate = storeDateAt(store, onTime ? Math.min(Math.max(at, period.startsAt), period.endsAt - 1) : at);
  const task = tasks.find(({ id }) => id === taskId);
  if (!task) return { storeId: store.id, period: periodKey, recordId, localDate, refusal: 'not_found' };
  return { ...taskFiling(taskPeriodOf(task, period)), localDate, refusal: onTime ? null : 'outside_window' };
}

export function undoVerdict({ at }: EntryOf<'undo'>, named: LoggedEntry, setup: StoreSetup): Verdict {
  if (named.kind !== 'cleaning') return { ...filingBeside(named), refusal: 'not_scheduled' };
  return cleaningVerdict({ recordId: named.recordId, at }, setup);
}
