import { datesFrom } from '@storelog/domain/calendar';
import type { DateRange } from '@storelog/domain/dateSpans';
import { COUNTS, NO_COUNTS, type Counts } from '@storelog/domain/entries/counts';
import { isClosedThroughout } from '@storelog/domain/hours';
import type { StoreScore } from '@storelog/domain/wire/scoreAnswers';
import type { Context } from '../context';
import { inSteps } from '../database/steps';
import type { Queries } from '../database/tables';
import { sweptToNow } from '../entries/sweptToNow';
import { setupsByName } from '../setup/readSetups';

/** A step holds up other requests, so the longer the range, the fewer stores it takes. */
const PAGES_AT_A_TIME = 4000;

async function countsByStore(queries: Queries, dates: string[]): Promise<Map<string, Counts>> {
  const stores = await queries.selectFrom('stores').select('id').orderBy('id').execute();
  const counts = new Map<string, Counts>();
  for await (const some of inSteps(stores, Math.ceil(PAGES_AT_A_TIME / dates.length))) {
    const rows = await queries
      .selectFrom('pages')
      .select('store_id')
      .select(({ fn }) => COUNTS.map((count) => fn.sum<number>(count).as(count)))
      .where('period', 'in', dates)
      .where((page) => page.between('store_id', some[0].id, some[some.length - 1].id))
      .groupBy('store_id')
      .execute();
    for (const { store_id, ...sums } of rows) counts.set(store_id, sums);
  }
  return counts;
}

/** Every store, in order of name. It adds up the counts of the range's pages, so older history costs nothing. */
export async function storeScores(context: Context, { from, to }: DateRange): Promise<StoreScore[]> {
  await sweptToNow(context);
  const dates = datesFrom(from, to);
  const counts = await countsByStore(context.database.queries, dates);
  return (await setupsByName(context)).map(({ store }) => ({
    storeId: store.id,
    storeName: store.name,
    active: store.active,
    closed: isClosedThroughout(store, dates),
    ...(counts.get(store.id) ?? NO_COUNTS),
  }));
}
