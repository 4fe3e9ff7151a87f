import type { SelectQueryBuilder } from 'kysely';
import { firstDateOf } from '@storelog/domain/entries/pages';
import { isEntry } from '@storelog/domain/entries/story';
import { groupedBy } from '@storelog/domain/lists';
import { rewoundEntry, rewoundMark } from '@storelog/domain/rewind';
import type { Store } from '@storelog/domain/setup';
import type { LogItem } from '@storelog/domain/wire/log';
import { noteStories } from '../attention/noteStories';
import type { Context } from '../context';
import type { SetupCache } from '../database/SetupCache';
import { stampPages } from '../database/stamps';
import { chunksOf, inSteps, ROWS_AT_A_TIME } from '../database/steps';
import { withStoresLocked } from '../database/storeLock';
import { sweepAgainFrom } from '../database/sweepAgain';
import type { Queries, Tables } from '../database/tables';
import { changesBetween, keyOf, rowOf } from '../entries/OpenStories';
import { receivedAfter } from './marks';

const PAGES_AT_A_TIME = 25;

interface RewoundRow {
  arrival: number;
  before: LogItem;
  after: LogItem | null;
}

function isChanged({ before, after }: RewoundRow): boolean {
  return after !== before;
}

/** `rows` are whole stories, as the counts and what needs attention follow from those. */
async function save(transaction: Queries, setups: SetupCache, now: number, rows: RewoundRow[]): Promise<void> {
  const gone = rows.flatMap(({ arrival, after }) => (after ? [] : arrival));
  for (const chunk of chunksOf(gone, ROWS_AT_A_TIME)) {
    await transaction.deleteFrom('entries').where('arrival', 'in', chunk).execute();
  }
  for (const { arrival, after } of rows.filter(isChanged)) {
    if (after) await transaction.updateTable('entries').set(rowOf(after)).where('arrival', '=', arrival).execute();
  }
  const stories = [...groupedBy(rows, ({ before }) => keyOf(before)).values()].filter((story) => story.some(isChanged));
  const changed = stories.map((story) => ({
    before: story.map(({ before }) => before),
    after: story.flatMap(({ after }) => after ?? []),
  }));
  const changes = changed.flatMap(({ before, after }) => changesBetween(before, after));
  await stampPages(transaction, changes);
  await noteStories(transaction, setups, changed, { now, isQuiet: true });
}

async function rewindPages(
  { database, setups }: Context,
  storeIds: string[],
  periods: string[],
  now: number,
  rewound: (item: LogItem, store: Store) => LogItem | null,
): Promise<void> {
  const onPages = (queries: Queries): SelectQueryBuilder<Tables, 'entries', object> =>
    queries.selectFrom('entries').where('period', 'in', periods).where('store_id', 'in', storeIds);
  if (!(await onPages(database.queries).select('arrival').where(receivedAfter(now)).limit(1).executeTakeFirst()))
    return;

  await withStoresLocked(database, storeIds, async (transaction, locked) => {
    const stores = new Map((await setups.asStamped(transaction, locked)).map(({ store }) => [store.id, store]));
    const rows = await onPages(transaction).select(['arrival', 'record']).orderBy('arrival').execute();
    await save(
      transaction,
      setups,
      now,
      rows.map(({ arrival, record }) => {
        const before: LogItem = JSON.parse(record);
        return { arrival, before, after: rewound(before, stores.get(before.storeId)!) };
      }),
    );
    // Another server may have swept since the rewind began, and its marks have just gone too.
    await sweepAgainFrom(transaction, storeIds, now);
  });
}

/**
 * Rewinds the missed marks and, with `entriesToo`, people's entries. Nothing else ever changes a row of the log. Any
 * page can hold a late arrival, so all are looked at: those nearest to today first, as staff are waiting for them.
 */
export async function rewindLog(
  context: Context,
  storeIds: string[],
  now: number,
  { entriesToo, stopping }: { entriesToo?: boolean; stopping?: AbortSignal },
): Promise<void> {
  function rewound(item: LogItem, store: Store): LogItem | null {
    if (!isEntry(item)) return rewoundMark(item, store, now);
    return entriesToo ? rewoundEntry(item, store, now) : item;
  }

  const pages = await context.database.queries.selectFrom('pages').select('period').distinct().execute();
  const distance = (period: string): number => Math.abs(Date.parse(firstDateOf(period)) - now);
  const periods = pages.map(({ period }) => period).sort((a, b) => distance(a) - distance(b));
  for (const somePeriods of chunksOf(periods, Math.ceil(PAGES_AT_A_TIME / storeIds.length))) {
    for await (const someStores of inSteps(storeIds, PAGES_AT_A_TIME, stopping)) {
      await rewindPages(context, someStores, somePeriods, now, rewound);
    }
  }
}
