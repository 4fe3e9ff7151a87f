import { sql, type Insertable } from 'kysely';
import { countedIn } from '@storelog/domain/entries/counts';
import { hasRecord, isEntry, type Story } from '@storelog/domain/entries/story';
import { groupedBy } from '@storelog/domain/lists';
import type { Filing, LogItem } from '@storelog/domain/wire/log';
import { noteStories } from '../attention/noteStories';
import { chunksOf, ROWS_AT_A_TIME } from '../database/steps';
import type { SetupCache } from '../database/SetupCache';
import { stampPages, type PageChange } from '../database/stamps';
import { recordsOf, type Queries, type Tables } from '../database/tables';

export function keyOf({ storeId, recordId }: Filing): string {
  return `${storeId} ${recordId}`;
}

export function rowOf(item: LogItem): Insertable<Tables['entries']> {
  const entry = isEntry(item) ? item : undefined;
  return {
    period: item.period,
    store_id: item.storeId,
    record_id: item.recordId,
    submission_id: entry?.submissionId ?? null,
    other_date: entry && entry.localDate !== item.period ? entry.localDate : null,
    record: JSON.stringify(item),
  };
}

export function changesBetween(before: Story, after: Story): PageChange[] {
  const { storeId, period } = after[0] ?? before[0];
  const counting = (story: Story, by: number): PageChange[] =>
    countedIn(story).map(([date, count]) => ({ storeId, period: date, count: [count, by] }));
  return [{ storeId, period }, ...counting(before, -1), ...counting(after, 1)];
}

/** Some records' stories, read so that they can be added to. The transaction must have their stores locked. */
export class OpenStories {
  private readonly added: LogItem[] = [];
  private readonly grown = new Map<string, Story>();

  private constructor(
    private readonly transaction: Queries,
    private readonly stored: Map<string, Story>,
  ) {}

  static async read(transaction: Queries, filings: Filing[]): Promise<OpenStories> {
    const distinct = new Map(filings.map((filing) => [keyOf(filing), filing]));
    const items: LogItem[] = [];
    for (const chunk of chunksOf([...distinct.values()], ROWS_AT_A_TIME)) {
      // As a table of values, since PostgreSQL would plan a plain list of them one by one.
      const wanted = chunk.map(({ period, storeId, recordId }) => sql`(${period}, ${storeId}, ${recordId})`);
      const rows = await transaction
        .selectFrom('entries')
        .select('record')
        .where(sql<boolean>`(period, store_id, record_id) in (values ${sql.join(wanted)})`)
        .orderBy('arrival')
        .execute();
      items.push(...recordsOf<LogItem>(rows));
    }
    return new OpenStories(transaction, groupedBy(items, keyOf));
  }

  of(filing: Filing): Story {
    const key = keyOf(filing);
    return this.grown.get(key) ?? this.stored.get(key) ?? [];
  }

  /** Every entry is kept. A missed mark is kept only where there is no record. */
  add(item: LogItem): boolean {
    const story = this.of(item);
    if (!isEntry(item) && hasRecord(story)) return false;
    this.grown.set(keyOf(item), [...story, item]);
    this.added.push(item);
    return true;
  }

  /** The counts, the stamps and what needs attention all change with the log. */
  async save(setups: SetupCache, now: number): Promise<void> {
    for (const chunk of chunksOf(this.added, ROWS_AT_A_TIME)) {
      await this.transaction.insertInto('entries').values(chunk.map(rowOf)).execute();
    }
    const stories = [...this.grown].map(([key, after]) => ({ before: this.stored.get(key) ?? [], after }));
    const changes = stories.flatMap(({ before, after }) => changesBetween(before, after));
    await stampPages(this.transaction, changes, this.added.findLast(isEntry)?.receivedAt ?? undefined);
    await noteStories(this.transaction, setups, stories, { now });
  }
}
