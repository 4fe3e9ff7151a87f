import { setImmediate as nextTurn } from 'node:timers/promises';
import { datesFrom } from '@storelog/domain/calendar';
import type { DateRange } from '@storelog/domain/dateSpans';
import { COUNTS, NO_COUNTS, type Counts } from '@storelog/domain/entries/counts';
import type { StoreScore } from '@storelog/domain/wire/scoreAnswers';
import type { Context } from '../context';
import { chunksOf } from '../database/batched';
import type { Queries } from '../database/tables';
import { sweptToNow } from '../entries/sweptToNow';
import { byName } from '../setup/summaries';

/** A step holds up other requests, so the longer the range, the fewer stores it takes. */
const PAGES_AT_A_TIME = 4000;
const STORES_AT_A_TIME = 200;

async function countsByStore(
  queries: Queries,
  dates: string[],
  firstId: string,
  lastId: string,
): Promise<Map<string, Counts>> {
  const rows = await queries
    .selectFrom('pages')
    .select('store_id')
    .select(({ fn }) => COUNTS.map((count) => fn.sum<number>(count).as(count)))
    .where('period', 'in', dates)
    .where((page) => page.between('store_id', firstId, lastId))
    .groupBy('store_id')
    .execute();
  return new Map(rows.map(({ store_id, ...counts }) => [store_id, counts]));
}

/** Every store, in order of name. It adds up the counts of the range's pages, so older history costs nothing. */
export async function storeScores(context: Context, { from, to }: DateRange): Promise<StoreScore[]> {
  const { queries } = context.database;
  await sweptToNow(context);
  const dates = datesFrom(from, to);
  const stores = await queries.selectFrom('stores').select(['id', 'setup_stamp']).orderBy('id').execute();
  const scores: StoreScore[] = [];
  for (const some of chunksOf(stores, Math.min(STORES_AT_A_TIME, Math.ceil(PAGES_AT_A_TIME / dates.length)))) {
    const counts = await countsByStore(queries, dates, some[0].id, some[some.length - 1].id);
    for (const { store } of await context.setups.asStamped(queries, some)) {
      const { id: storeId, name: storeName, active } = store;
      scores.push({ storeId, storeName, active, ...(counts.get(storeId) ?? NO_COUNTS) });
    }
    await nextTurn();
  }
  return scores.sort((a, b) => byName.compare(a.storeName, b.storeName));
}
