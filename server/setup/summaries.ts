import { storeDateAt, withZoneOffsets, type Store } from '@storelog/domain/setup';
import type { StoreSummary } from '@storelog/domain/wire/answers';
import type { Context } from '../context';
import { isInContact } from './contact';

export const byName = new Intl.Collator('en', { numeric: true });

const NONE_TODAY = { done: 0, missed: 0, noReading: 0, outOfRange: 0, corrected: 0, setAside: 0 };
const TODAYS_COUNTS = Object.keys(NONE_TODAY) as (keyof typeof NONE_TODAY)[];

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
    const today = { date: storeDateAt(store, instant), ...NONE_TODAY };
    return withZoneOffsets({ ...store, today, lastSeenAt: at, inContact: isInContact(at, instant) }, instant);
  });
  const days = new Map(summaries.map(({ id, today }) => [id, today]));
  for (const date of new Set(summaries.map(({ today }) => today.date))) {
    const pages = await queries
      .selectFrom('pages')
      .select(['store_id', ...TODAYS_COUNTS])
      .where('period', '=', date)
      .execute();
    for (const { store_id, ...counts } of pages) {
      const today = days.get(store_id);
      if (today?.date === date) Object.assign(today, counts);
    }
  }
  return summaries.sort((a, b) => byName.compare(a.name, b.name));
}
