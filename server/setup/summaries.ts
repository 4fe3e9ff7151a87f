import { setImmediate as nextTurn } from 'node:timers/promises';
import { storeDateAt, withZoneOffsets, type Store } from '@storelog/domain/setup';
import type { StoreSummary } from '@storelog/domain/wire/answers';
import type { Context } from '../context';
import { chunksOf } from '../database/batched';
import type { Queries } from '../database/tables';

const STORES_AT_A_TIME = 250;

const byName = new Intl.Collator('en', { numeric: true });

/** Fills in the counts of stores that are all on the same date. Indexes alone answer both queries. */
async function countDay(queries: Queries, date: string, summaries: StoreSummary[]): Promise<void> {
  const days = new Map(summaries.map(({ id, today }) => [id, today]));
  const checks = await queries
    .selectFrom('checks')
    .select(({ fn }) => ['store_id', 'outcome', fn.countAll<number>().as('count')])
    .where('period', '=', date)
    .where('store_id', 'in', [...days.keys()])
    .groupBy(['store_id', 'outcome'])
    .execute();
  for (const { store_id, outcome, count } of checks) {
    const today = days.get(store_id)!;
    today[outcome === 'missed' ? 'missed' : 'done'] += count;
    if (outcome === 'out_of_range') today.outOfRange = count;
  }
  const setAside = await queries
    .selectFrom('set_aside')
    .select(({ fn }) => ['store_id', fn.countAll<number>().as('count')])
    .where('local_date', '=', date)
    .where('store_id', 'in', [...days.keys()])
    .groupBy('store_id')
    .execute();
  for (const { store_id, count } of setAside) days.get(store_id)!.setAside = count;
}

/** Every store with its own today's counts, in order of name. */
export async function storeSummaries({ database: { queries }, now }: Context): Promise<StoreSummary[]> {
  const rows = await queries
    .selectFrom('stores')
    .leftJoin('last_seen', 'last_seen.store_id', 'stores.id')
    .select(['record', 'at'])
    .orderBy('id')
    .execute();
  const instant = now();
  const summaries = rows.map(({ record, at }): StoreSummary => {
    const store: Store = JSON.parse(record);
    const today = { date: storeDateAt(store, instant), done: 0, missed: 0, outOfRange: 0, setAside: 0 };
    return withZoneOffsets({ ...store, today, lastSeenAt: at }, instant);
  });
  for (const date of new Set(summaries.map(({ today }) => today.date))) {
    const sameDay = summaries.filter(({ today }) => today.date === date);
    for (const chunk of chunksOf(sameDay, STORES_AT_A_TIME)) {
      await countDay(queries, date, chunk);
      await nextTurn();
    }
  }
  return summaries.sort((a, b) => byName.compare(a.name, b.name));
}
