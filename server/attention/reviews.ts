import type { SelectQueryBuilder } from 'kysely';
import { stateOf } from '@storelog/domain/attention/marks';
import { needsReviewNote } from '@storelog/domain/attention/reviews';
import { itemId } from '@storelog/domain/attention/trouble';
import { groupedBy } from '@storelog/domain/lists';
import type { Review } from '@storelog/domain/wire/attention';
import type { ReviewBody } from '@storelog/domain/wire/routes/attention';
import type { Context } from '../context';
import { chunksOf, ROWS_AT_A_TIME } from '../database/steps';
import { withStoresLocked } from '../database/storeLock';
import type { Queries, Tables } from '../database/tables';
import { Refusal } from '../http/Refusal';
import { keptIn, rowsWithIds, type ItemRow } from './Ledger';
import { reviewsOf, visitsOf } from './read';
import { stampItems } from './stampItems';

const REVIEWED_COLUMNS = ['id', 'store_id', 'kind', 'date', 'mark', 'reviewed_mark'] as const;

type Reviewed = Pick<ItemRow, (typeof REVIEWED_COLUMNS)[number]>;

/** A review of an item's trouble up to a mark. */
interface ItemReview extends Review {
  item: Reviewed;
  upTo: number;
}

export function selectReviewed(queries: Queries): SelectQueryBuilder<Tables, 'attention', Reviewed> {
  return queries.selectFrom('attention').select(REVIEWED_COLUMNS);
}

/** A resend or a double click adds nothing. A second admin's note is kept beside the first's. */
function addsTo(earlier: Tables['reviews'][], { item, upTo, by, note }: ItemReview): boolean {
  if (upTo > item.reviewed_mark) return true;
  return note !== null && !earlier.some((row) => row.mark >= upTo && row.by === by && JSON.parse(row.note) === note);
}

/** Items mostly share their marks, so this takes a few statements however many there are. */
export async function setReviewedMarks(transaction: Queries, items: Reviewed[]): Promise<void> {
  for (const alike of groupedBy(items, ({ mark, reviewed_mark }) => `${mark} ${reviewed_mark}`).values()) {
    const [{ mark, reviewed_mark }] = alike;
    const ids = alike.map(({ id }) => id);
    await transaction
      .updateTable('attention')
      .set({ reviewed_mark, state: stateOf(mark, reviewed_mark) })
      .where('id', 'in', ids)
      .execute();
  }
}

/** The transaction must have the items' stores locked. Gives the items that it has added to. */
export async function addReviews(transaction: Queries, reviews: ItemReview[]): Promise<Reviewed[]> {
  const reviewed: Reviewed[] = [];
  for (const some of chunksOf(reviews, ROWS_AT_A_TIME)) {
    const ids = some.map(({ item }) => item.id);
    const earlier = await reviewsOf(transaction, ids);
    const added = some.filter((review) => addsTo(earlier.get(review.item.id) ?? [], review));
    if (added.length === 0) continue;
    const rows = added.map(({ item, upTo, by, at, note }) => {
      const position = (earlier.get(item.id)?.at(-1)?.position ?? 0) + 1;
      return { item_id: item.id, position, mark: upTo, by, at, note: JSON.stringify(note) };
    });
    await transaction.insertInto('reviews').values(rows).execute();
    const items = added.map(({ item, upTo }) => ({ ...item, reviewed_mark: Math.max(item.reviewed_mark, upTo) }));
    await setReviewedMarks(transaction, items);
    reviewed.push(...items);
  }
  return reviewed;
}

/** The items that take no note, since one could bring an erased visitor's name back. */
async function erasedAmong(queries: Queries, items: Reviewed[]): Promise<Set<string>> {
  const ids = items.flatMap(({ id, kind }) => (kind === 'expired_card' ? id : []));
  const troubles = (await rowsWithIds(queries, ids)).map((row) => keptIn(row).trouble);
  const visits = [...(await visitsOf(queries, troubles)).values()];
  return new Set(visits.flatMap(({ id, erased }) => (erased ? itemId('expired_card', id) : [])));
}

/** All or nothing. Trouble that came after an item's mark in `seen` stays open. */
export async function reviewItems(context: Context, by: string, { ids, note, seen }: ReviewBody): Promise<void> {
  const { database } = context;
  const named = await selectReviewed(database.queries).where('id', 'in', ids).execute();
  const known = new Set(named.map(({ id }) => id));
  const unknown = ids.find((id) => !known.has(id));
  if (unknown) throw new Refusal('not_found', `There is no item ${unknown}.`, { field: 'ids' });
  if (note === null && named.some(needsReviewNote)) {
    throw new Refusal('invalid', 'Say what was done about the unsafe reading', { field: 'note' });
  }
  const storeIds = named.map(({ store_id }) => store_id);
  await withStoresLocked(database, storeIds, async (transaction) => {
    const at = context.now();
    const items = await selectReviewed(transaction).where('id', 'in', ids).execute();
    const erased = await erasedAmong(transaction, items);
    const reviews = items.map((item) => {
      const upTo = Math.min(seen?.[item.id] ?? item.mark, item.mark);
      return { item, upTo, by, at, note: erased.has(item.id) ? null : note };
    });
    await stampItems(transaction, await addReviews(transaction, reviews));
  });
}
