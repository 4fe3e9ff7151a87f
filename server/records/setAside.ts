import type { SetAsideEntry } from '@storelog/domain/wire/answers';
import { recordsOf, type Queries } from '../database/tables';

export async function putSetAside(transaction: Queries, entries: SetAsideEntry[]): Promise<void> {
  if (entries.length === 0) return;
  const rows = entries.map((entry) => ({
    record_id: entry.recordId,
    submission_id: entry.sent.submissionId,
    store_id: entry.storeId,
    local_date: entry.localDate,
    received_at: entry.receivedAt!,
    record: JSON.stringify(entry),
  }));
  await transaction.insertInto('set_aside').values(rows).execute();
}

export async function setAsideFor(queries: Queries, recordIds: string[]): Promise<SetAsideEntry[]> {
  return recordsOf(
    await queries.selectFrom('set_aside').select('record').where('record_id', 'in', recordIds).execute(),
  );
}

export async function setAsideOn(queries: Queries, storeId: string, date: string): Promise<SetAsideEntry[]> {
  const rows = await queries
    .selectFrom('set_aside')
    .select('record')
    .where('local_date', '=', date)
    .where('store_id', '=', storeId)
    .orderBy('received_at')
    .orderBy('submission_id')
    .execute();
  return recordsOf(rows);
}
