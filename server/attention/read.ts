import { setImmediate as nextTurn } from 'node:timers/promises';
import { NEWS_FOR } from '@storelog/domain/attention/alerts';
import { shownTrouble, type Surroundings } from '@storelog/domain/attention/shown';
import type { Trouble } from '@storelog/domain/attention/trouble';
import { addDays } from '@storelog/domain/calendar';
import { groupedBy } from '@storelog/domain/lists';
import type { Store } from '@storelog/domain/setup';
import { localDateAt } from '@storelog/domain/time';
import type { VisitPublic } from '@storelog/domain/visits';
import type { AttentionItem, Review } from '@storelog/domain/wire/attention';
import type { Context } from '../context';
import { chunksOf } from '../database/steps';
import type { Queries, Tables } from '../database/tables';
import { keptIn, rowsWithIds, type ItemRow } from './Ledger';

/** A step holds up requests while it is worked out, so it is short. */
const ITEMS_AT_A_TIME = 200;

export const STANDING = ['open', 'reviewed'] as const;

/** By item, oldest first. */
export async function reviewsOf(queries: Queries, ids: string[]): Promise<Map<string, Tables['reviews'][]>> {
  const rows = await queries
    .selectFrom('reviews')
    .selectAll()
    .where('item_id', 'in', ids)
    .orderBy('position')
    .execute();
  return groupedBy(rows, ({ item_id }) => item_id);
}

export async function visitsOf(queries: Queries, troubles: (Trouble | null)[]): Promise<Map<string, VisitPublic>> {
  const ids = troubles.flatMap((trouble) => (trouble?.kind === 'expired_card' ? trouble.visitId : []));
  if (ids.length === 0) return new Map();
  const rows = await queries
    .selectFrom('visits')
    .innerJoin('visitors', 'visit_id', 'id')
    .select(['id', 'record', 'shown'])
    .where('id', 'in', ids)
    .execute();
  return new Map(rows.map(({ id, record, shown }) => [id, { ...JSON.parse(record), ...JSON.parse(shown) }]));
}

async function storesOf(queries: Queries, rows: ItemRow[]): Promise<Map<string, Omit<Surroundings, 'visits'>>> {
  const stores = await queries
    .selectFrom('stores')
    .leftJoin('last_seen', 'store_id', 'id')
    .select(['id', 'record', 'at'])
    .where('id', 'in', [...new Set(rows.map(({ store_id }) => store_id))])
    .execute();
  return new Map(stores.map(({ id, record, at }) => [id, { store: JSON.parse(record) as Store, lastHeardAt: at }]));
}

async function itemsOf({ database: { queries }, now }: Context, ids: string[]): Promise<AttentionItem[]> {
  const found = new Map((await rowsWithIds(queries, ids)).map((row) => [row.id, row]));
  const rows = ids.flatMap((id) => found.get(id) ?? []).filter(({ state }) => state !== 'gone');
  if (rows.length === 0) return [];
  const troubles = rows.map((row) => keptIn(row).trouble!);
  const stores = await storesOf(queries, rows);
  const visits = await visitsOf(queries, troubles);
  const reviewRows = await reviewsOf(queries, ids);
  return rows.map(({ id, store_id, state, mark }, index) => {
    const reviews = (reviewRows.get(id) ?? []).map(({ by, at, note }): Review => ({ by, at, note: JSON.parse(note) }));
    const review = state === 'reviewed' ? reviews.pop()! : null;
    const shown = shownTrouble(troubles[index], { ...stores.get(store_id)!, visits }, now());
    return { id, ...shown, review, earlierReviews: reviews, mark };
  });
}

/** In that order, without those whose cause has gone. */
export async function itemsWithIds(context: Context, ids: string[]): Promise<AttentionItem[]> {
  const items: AttentionItem[] = [];
  for (const [index, some] of chunksOf(ids, ITEMS_AT_A_TIME).entries()) {
    if (index > 0) await nextTurn();
    items.push(...(await itemsOf(context, some)));
  }
  return items;
}

/** Open or reviewed, oldest first. */
export async function itemsOfStore(
  context: Context,
  storeId: string,
  from: string,
  to: string,
): Promise<AttentionItem[]> {
  const rows = await context.database.queries
    .selectFrom('attention')
    .select('id')
    .where('store_id', '=', storeId)
    .where('state', 'in', STANDING)
    .where((row) => row.between('date', from, to))
    .orderBy('date')
    .orderBy('position')
    .orderBy('id')
    .execute();
  const ids = rows.map(({ id }) => id);
  return itemsWithIds(context, ids);
}

/**
 * Items of missed checks that have stood since `listedBy`, and whose last window ended, `at`, in the last 24 hours. They
 * are in order of id, so that two servers that queue their emails together cannot deadlock.
 */
export function standingMisses(
  queries: Queries,
  listedBy: number,
  now: number,
): Promise<{ itemId: string; storeId: string; at: number }[]> {
  return queries
    .selectFrom('attention')
    .select(['id as itemId', 'store_id as storeId', 'until as at'])
    .where('state', 'in', STANDING)
    .where('date', '>=', addDays(localDateAt('UTC', now - NEWS_FOR), -1))
    .where('kind', '=', 'missed_checks')
    .where('listed_at', '<=', listedBy)
    .where('until', '>=', now - NEWS_FOR)
    .orderBy('id')
    .execute();
}
