import { cleaningRefusal, missedCleaningRefusal, trueTime } from '@storelog/domain/acceptance';
import { taskPeriodOf, parseCleaningId, periodByKey } from '@storelog/domain/cleaning';
import { doneCleaning, missedCleaning } from '@storelog/domain/records';
import { storeDateAt, type StoreSetup } from '@storelog/domain/setup';
import type { CleaningBody } from '@storelog/domain/wire/records';
import { found, Refusal } from '../http/Refusal';
import { ledgerKey } from '../records/ledger';
import type { Claim } from '../records/settle';

/** Judges a write to a task's day or week by the store's calendar. */
export function cleaningClaim(
  { store, tasks }: StoreSetup,
  recordId: string,
  body: CleaningBody,
  deviceTime: number | null,
  now: number,
): Claim {
  const named = parseCleaningId(recordId);
  if (!named) {
    throw new Refusal('invalid', 'A cleaning id is written as taskId_YYYY-MM-DD or taskId_YYYY-Www', { field: 'id' });
  }
  const task = found(
    tasks.find(({ id }) => id === named.taskId),
    'task',
  );
  const taskPeriod = taskPeriodOf(task, periodByKey(store, named.periodKey));
  const storeId = store.id;
  const key = ledgerKey(taskPeriod.periodKey, storeId, recordId);
  if (body.status === 'missed') {
    const verdict =
      missedCleaningRefusal(store, task, taskPeriod, now) ?? missedCleaning(taskPeriod, body.deviceId, now);
    return { storeId, recordId, key, verdict };
  }

  const { status, ...sent } = body;
  const { at: doneAt, clockCorrectionMs } = trueTime(sent.doneAt, deviceTime, now);
  const arrival = { receivedAt: now, clockCorrectionMs };
  return {
    storeId,
    recordId,
    key,
    verdict: cleaningRefusal(taskPeriod, doneAt) ?? doneCleaning(taskPeriod, { ...sent, doneAt }, arrival),
    entry: {
      submissionId: sent.submissionId,
      setAside(reason) {
        const localDate = storeDateAt(store, doneAt);
        return {
          kind: 'cleaning',
          recordId,
          storeId,
          subject: taskPeriod.taskName,
          localDate,
          reason,
          sent,
          ...arrival,
        };
      },
    },
  };
}
