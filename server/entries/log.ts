import { sql } from 'kysely';
import { entriesIn } from '@storelog/domain/entries/story';
import { groupedBy } from '@storelog/domain/lists';
import type { Entry } from '@storelog/domain/wire/entries';
import type { ListedEntry, LoggedEntry, LogItem } from '@storelog/domain/wire/log';
import { recordsOf, type Queries } from '../database/tables';

/** Everything on these pages of a store's log, in order of arrival. */
export async function itemsOn(queries: Queries, storeId: string, periods: string[]): Promise<LogItem[]> {
  const rows = await queries
    .selectFrom('entries')
    .select('record')
    .where('period', 'in', periods)
    .where('store_id', '=', storeId)
    .orderBy('arrival')
    .execute();
  return recordsOf(rows);
}

/**
 * One page's items as JSON, with the page's stamp at that instant. Tablets ask for this more than for anything else,
 * and fetching the rows one by one, to parse them and write them again, takes nearly twice as long.
 */
export async function pageAsJson(
  queries: Queries,
  storeId: string,
  period: string,
): Promise<{ items: string; stamp: string }> {
  const onPage = sql`period = ${period} and store_id = ${storeId}`;
  const { rows } = await sql<{ items: string | null; stamp: string | null }>`select
    (select string_agg(record, ',' order by arrival) from entries where ${onPage}) as items,
    (select stamp from pages where ${onPage}) as stamp`.execute(queries);
  return { items: `[${rows[0].items ?? ''}]`, stamp: rows[0].stamp ?? '' };
}

/** The pages that hold what is listed under these dates. Some entries are on another page, such as their week's. */
export async function pagesListing(queries: Queries, storeId: string, dates: string[]): Promise<string[]> {
  const elsewhere = await queries
    .selectFrom('entries')
    .select('period')
    .distinct()
    .where('other_date', 'in', dates)
    .where('store_id', '=', storeId)
    .execute();
  return [...dates, ...elsewhere.map(({ period }) => period)];
}

/** The entries that are listed under these dates, by date and then arrival. */
export async function entriesOnDates(queries: Queries, storeId: string, dates: string[]): Promise<ListedEntry[]> {
  const items = await itemsOn(queries, storeId, await pagesListing(queries, storeId, dates));
  const byDate = groupedBy(entriesIn(items), ({ localDate }) => localDate);
  return dates.flatMap((date) => byDate.get(date)?.sort((a, b) => a.receivedAt! - b.receivedAt!) ?? []);
}

export function entriesOn(queries: Queries, storeId: string, date: string): Promise<ListedEntry[]> {
  return entriesOnDates(queries, storeId, [date]);
}

/** Of any store. */
export async function entriesWithIds(queries: Queries, submissionIds: string[]): Promise<LoggedEntry[]> {
  if (submissionIds.length === 0) return [];
  return recordsOf(
    await queries.selectFrom('entries').select('record').where('submission_id', 'in', submissionIds).execute(),
  );
}

/** The store's entry that this one is `of`, if it names one. */
export async function entryNamedBy(queries: Queries, storeId: string, entry: Entry): Promise<LoggedEntry | undefined> {
  return (await entriesWithIds(queries, 'of' in entry ? [entry.of] : [])).find((named) => named.storeId === storeId);
}
