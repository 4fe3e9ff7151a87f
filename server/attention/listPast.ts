import { startsOpenOnUpgrade, UPGRADE_REVIEW } from '@storelog/domain/attention/reviews';
import { OWN_STORY } from '@storelog/domain/entries/filing';
import { firstDateOf } from '@storelog/domain/entries/pages';
import { storiesIn, type Story } from '@storelog/domain/entries/story';
import { storeDateAt, type Store } from '@storelog/domain/setup';
import type { VisitPublic } from '@storelog/domain/visits';
import type { LogItem } from '@storelog/domain/wire/log';
import type { Context } from '../context';
import { stampStores } from '../database/stamps';
import { chunksOf, inSteps } from '../database/steps';
import { withStoresLocked } from '../database/storeLock';
import { recordsOf, type Queries } from '../database/tables';
import { mayBeTrouble, noteStories } from './noteStories';
import { noteVisits } from './noteVisits';
import { addReviews, selectReviewed } from './reviews';

const STORES_AT_A_TIME = 5;
/** This bounds the memory that it takes. */
const PAGES_AT_A_TIME = 60;
const REPORT_EVERY = 200;

/** The stores from before an upgrade whose past is not on the list yet. */
export async function unlistedStores(queries: Queries): Promise<string[]> {
  const rows = await queries.selectFrom('unlisted_stores').select('store_id').orderBy('store_id').execute();
  return rows.map(({ store_id }) => store_id);
}

/** Where a page's counts show only done and missed, the database passes over its plain readings. */
async function troubledStories(queries: Queries, storeId: string, periods: string[]): Promise<Story[]> {
  const onPages = queries.selectFrom('entries').where('period', 'in', periods).where('store_id', '=', storeId);
  const counted = queries
    .selectFrom('pages')
    .select('period')
    .where('period', 'in', periods)
    .where('store_id', '=', storeId)
    .where((page) =>
      page.or((['outOfRange', 'corrected', 'noReading', 'setAside'] as const).map((count) => page(count, '>', 0))),
    );
  const uncounted = onPages
    .select('record_id')
    .where((row) =>
      row.or([
        row('submission_id', 'is', null),
        row('other_date', 'is not', null),
        row('record_id', 'like', `${OWN_STORY}%`),
      ]),
    );
  const rows = await onPages
    .select('record')
    .where((row) => row.or([row('period', 'in', counted), row('record_id', 'in', uncounted)]))
    .orderBy('arrival')
    .execute();
  return [...storiesIn(recordsOf<LogItem>(rows)).values()].filter(mayBeTrouble);
}

async function listStore(context: Context, transaction: Queries, store: Store, periods: string[]): Promise<void> {
  const occasion = { now: context.now(), isQuiet: true };
  for (const some of chunksOf(periods, PAGES_AT_A_TIME)) {
    const changes = (await troubledStories(transaction, store.id, some)).map((after) => ({ before: [], after }));
    await noteStories(transaction, context.setups, changes, occasion);
  }
  const visits = await transaction
    .selectFrom('visits')
    .select('record')
    .where('store_id', '=', store.id)
    .where('record', 'like', '%"cardExpired":true%')
    .execute();
  await noteVisits(transaction, recordsOf<VisitPublic>(visits), occasion);

  const today = storeDateAt(store, occasion.now);
  const open = await selectReviewed(transaction).where('store_id', '=', store.id).where('state', '=', 'open').execute();
  const past = open.filter((item) => !startsOpenOnUpgrade(item, today));
  const reviews = past.map((item) => ({ item, upTo: item.mark, at: occasion.now, ...UPGRADE_REVIEW }));
  await addReviews(transaction, reviews);
  // The sweep has listed what was missed while the server was down, and that sends no alert either.
  await transaction
    .updateTable('attention')
    .set({ listed_at: null })
    .where('store_id', '=', store.id)
    .where('listed_at', 'is not', null)
    .execute();
  await stampStores(transaction, [store.id]);
}

/** Lists the trouble from before an upgrade. It follows a sweep, can be cut short, and may run on several servers. */
export async function listPastTrouble(context: Context, stopping: AbortSignal): Promise<void> {
  const { database, setups, log } = context;
  const storeIds = await unlistedStores(database.queries);
  if (storeIds.length === 0) return;
  const pages = await database.queries.selectFrom('pages').select('period').distinct().execute();
  const periods = pages.map(({ period }) => period).sort((a, b) => firstDateOf(a).localeCompare(firstDateOf(b)));
  let listed = 0;
  for await (const some of inSteps(storeIds, STORES_AT_A_TIME, stopping)) {
    if (listed % REPORT_EVERY === 0) log.info({ listed, stores: storeIds.length }, 'Listing past trouble');
    await withStoresLocked(database, some, async (transaction, stores) => {
      for (const { store } of await setups.asStamped(transaction, stores)) {
        const { numDeletedRows } = await transaction
          .deleteFrom('unlisted_stores')
          .where('store_id', '=', store.id)
          .executeTakeFirstOrThrow();
        if (numDeletedRows) await listStore(context, transaction, store, periods);
      }
    });
    listed += some.length;
  }
}
