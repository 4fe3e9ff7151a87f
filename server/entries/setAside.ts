import { subjectOf } from '@storelog/domain/entries/wording';
import type { SetAsideEntry } from '@storelog/domain/wire/answers';
import type { ListedEntry, SetAsideReason } from '@storelog/domain/wire/log';
import type { Queries } from '../database/tables';
import { entriesOn } from './log';

type AsideEntry = ListedEntry & { setAside: SetAsideReason };

export async function setAsideOn(queries: Queries, storeId: string, date: string): Promise<AsideEntry[]> {
  return (await entriesOn(queries, storeId, date)).filter((entry): entry is AsideEntry => entry.setAside !== null);
}

/** In the words of the route that took it, and with its time as the tablet sent it. */
export function asSent(entry: AsideEntry): SetAsideEntry {
  const { recordId, storeId, localDate, receivedAt, clockCorrectionMs, submissionId, deviceId, staffName } = entry;
  const subject = subjectOf(entry);
  const kept = {
    recordId,
    storeId,
    subject,
    localDate,
    entryKind: entry.kind,
    reason: entry.setAside,
    receivedAt,
    clockCorrectionMs,
  };
  const claimed = entry.at - clockCorrectionMs;
  if (!('valueC' in entry)) {
    return { kind: 'cleaning', ...kept, sent: { submissionId, deviceId, doneBy: staffName, doneAt: claimed } };
  }
  const { valueC, correctiveAction, outOfRange } = entry;
  const sent = { submissionId, deviceId, valueC, correctiveAction, staffName, loggedAt: claimed };
  return { kind: 'check', ...kept, sent, outOfRange };
}
