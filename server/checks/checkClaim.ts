import { missedCheckRefusal, readingRefusal, trueTime } from '@storelog/domain/acceptance';
import { isOutOfRange } from '@storelog/domain/readings';
import { doneCheck, missedCheck } from '@storelog/domain/records';
import { parseSlotId, unitSlotsOn } from '@storelog/domain/schedule';
import { asAt, type StoreSetup } from '@storelog/domain/setup';
import type { CheckBody } from '@storelog/domain/wire/records';
import { found, Refusal } from '../http/Refusal';
import { ledgerKey } from '../records/ledger';
import type { Claim } from '../records/settle';

/** Judges a write to a slot by the store's schedule. Nothing that can be derived is taken from the tablet. */
export function checkClaim(
  { store, units }: StoreSetup,
  recordId: string,
  body: CheckBody,
  deviceTime: number | null,
  now: number,
): Claim {
  const named = parseSlotId(recordId);
  if (!named) throw new Refusal('invalid', "A check's id is written as unitId_YYYY-MM-DD_HHMM", { field: 'id' });
  const { unitId, localDate } = named;
  const unit = found(
    units.find(({ id }) => id === unitId),
    'unit',
  );
  const slot = unitSlotsOn(store, unit, localDate).find(({ id }) => id === recordId);
  const storeId = store.id;
  const key = ledgerKey(localDate, storeId, recordId);
  if (body.status === 'missed') {
    return { storeId, recordId, key, verdict: missedCheckRefusal(slot, now) ?? missedCheck(slot!, body.deviceId, now) };
  }

  const { status, ...sent } = body;
  const { at: loggedAt, clockCorrectionMs } = trueTime(sent.loggedAt, deviceTime, now);
  const reading = { ...sent, loggedAt };
  const arrival = { receivedAt: now, clockCorrectionMs };
  return {
    storeId,
    recordId,
    key,
    verdict: readingRefusal(slot, unit, reading) ?? doneCheck(slot!, reading, arrival),
    entry: {
      submissionId: sent.submissionId,
      setAside(reason) {
        const unitThen = asAt(unit.history, slot?.dueAt ?? loggedAt);
        const outOfRange = isOutOfRange(sent.valueC, unitThen);
        return {
          kind: 'check',
          recordId,
          storeId,
          subject: unitThen.name,
          localDate,
          reason,
          sent,
          outOfRange,
          ...arrival,
        };
      },
    },
  };
}
