import { sql } from 'kysely';
import { entriesIn } from '@storelog/domain/entries/story';
import { groupedBy } from '@storelog/domain/lists';
import type { Entry } from '@storelog/domain/wire/entries';
import type { ListedEntry, LoggedEntry, LogItem } from '@storelog/domain/wire/log';
import { numbered } from '../database/numbered';
import { recordsOf, type Database, type Queries } from '../database/tables';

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

interface PageParts {
  storeId: string;
  period: string;
  visitsJson: string;
}

/**
 * Each page as the JSON that is sent, with its stamp at that instant. Tablets ask for this more than for anything else.
 * Parsing the rows to write them again, or even decoding their text to encode it again, takes longer than the query.
 */
export async function pagesAsJson({ engine, queries }: Database, pages: PageParts[]): Promise<Buffer[]> {
  const onPage = sql`store_id = wanted.column2 and period = wanted.column3`;
  const items = sql`coalesce((select string_agg(record, ',' order by arrival) from entries where ${onPage}), '')`;
  const stamp = sql`coalesce((select stamp from pages where ${onPage}), '')`;
  const text = sql`'{"items":[' || ${items} || ('],"visits":' || wanted.column4 || ',"stamp":"' || ${stamp} || '"}')`;
  const bytes = engine === 'sqlite' ? sql`cast(${text} as blob)` : sql`convert_to(${text}, 'UTF8')`;
  const wanted = numbered(pages.map(({ storeId, period, visitsJson }) => [storeId, period, visitsJson]));
  const { rows } = await sql<{ place: number; page: Buffer }>`
    select wanted.column1 as place, ${bytes} as page from ${wanted} as wanted`.execute(queries);
  return rows.sort((a, b) => a.place - b.place).map(({ page }) => page);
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
