import { sql } from 'kysely';
import type { CleaningRecord, TempCheck } from '@storelog/domain/records';
import { chunksOf } from '../database/batched';
import type { LedgerRow, Queries } from '../database/tables';

// Checks and cleaning are kept alike: one record for each slot or period.

export type LedgerName = 'checks' | 'cleaning';
export type LedgerRecord = TempCheck | CleaningRecord;

const ROWS_AT_A_TIME = 500;

export function ledgerKey(period: string, storeId: string, id: string): string {
  return `${period}/${storeId}/${id}`;
}

function rowOf(record: LedgerRecord): LedgerRow {
  const isCheck = 'localDate' in record;
  const period = isCheck ? record.localDate : record.periodKey;
  return {
    key: ledgerKey(period, record.storeId, record.id),
    period,
    store_id: record.storeId,
    outcome: isCheck && record.outOfRange ? 'out_of_range' : record.status,
    record: JSON.stringify(record),
  };
}

/** Writes over whatever the slots hold. The caller has the stores locked, and has applied `supersedes`. */
export async function putRecords(transaction: Queries, ledger: LedgerName, records: LedgerRecord[]): Promise<void> {
  for (const chunk of chunksOf(records, ROWS_AT_A_TIME)) {
    await transaction
      .insertInto(ledger)
      .values(chunk.map(rowOf))
      .onConflict((conflict) =>
        conflict
          .column('key')
          .doUpdateSet(({ ref }) => ({ outcome: ref('excluded.outcome'), record: ref('excluded.record') })),
      )
      .execute();
  }
}

export async function recordsByKey(
  queries: Queries,
  ledger: LedgerName,
  keys: string[],
): Promise<Map<string, LedgerRecord>> {
  const rows = await queries.selectFrom(ledger).select(['key', 'record']).where('key', 'in', keys).execute();
  return new Map(rows.map(({ key, record }) => [key, JSON.parse(record)]));
}

/** One long row costs either driver far less than many short ones. */
const JOINED_KEYS = sql<string | null>`string_agg(key, ',')`.as('joined');

export async function takenKeys(queries: Queries, ledger: LedgerName, keys: string[]): Promise<Set<string>> {
  const taken = new Set<string>();
  for (const chunk of chunksOf(keys, ROWS_AT_A_TIME)) {
    const { joined } = await queries
      .selectFrom(ledger)
      .select(JOINED_KEYS)
      .where('key', 'in', chunk)
      .executeTakeFirstOrThrow();
    for (const key of joined?.split(',') ?? []) taken.add(key);
  }
  return taken;
}

const JOINED_RECORDS = sql<string | null>`string_agg(record, ',' order by key)`.as('records');

/** A store's records for these periods as a JSON array, put together by the database and never parsed. */
export async function recordsJson(
  queries: Queries,
  ledger: LedgerName,
  storeId: string,
  periods: string[],
): Promise<string> {
  const { records } = await queries
    .selectFrom(ledger)
    .select(JOINED_RECORDS)
    .where('period', 'in', periods)
    .where('store_id', '=', storeId)
    .executeTakeFirstOrThrow();
  return `[${records ?? ''}]`;
}
