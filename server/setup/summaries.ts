import { COUNTS, NO_COUNTS } from '@storelog/domain/entries/counts';
import { storeDateAt, withZoneOffsets, type Store } from '@storelog/domain/setup';
import type { StoreSummary } from '@storelog/domain/wire/answers';
import type { Context } from '../context';
import { isInContact } from './contact';

const byName = new Intl.Collator('en', { numeric: true });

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
    const today = { date: storeDateAt(store, instant), ...NO_COUNTS };
    return withZoneOffsets({ ...store, today, lastSeenAt: at, inContact: isInContact(at, instant) }, instant);
  });
  const days = new Map(summaries.map(({ id, today }) => [id, today]));
  for (const date of new Set(summaries.map(({ today }) => today.date))) {
    const pages = await queries
      .selectFrom('pages')
      .select(['store_id', ...COUNTS])
      .where('period', '=', date)
      .execute();
    for (const { store_id, ...counts } of pages) {
      const today = days.get(store_id);
      if (today?.date === date) Object.assign(today, counts);
    }
  }
  return summaries.sort((a, b) => byName.compare(a.name, b.name));
}
