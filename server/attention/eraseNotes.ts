import { maskedNote } from '@storelog/domain/attention/maskedNote';
import { itemId } from '@storelog/domain/attention/trouble';
import type { VisitPublic } from '@storelog/domain/visits';
import { blanked, starredOut } from '../database/blanked';
import { withStoresLocked } from '../database/storeLock';
import type { Database, Queries, Tables } from '../database/tables';
import type { ItemRow } from './Ledger';
import { stampItems } from './stampItems';

type NotedReview = Tables['reviews'] & Pick<ItemRow, 'store_id' | 'date'>;

function cardsOf(visits: VisitPublic[]): Map<string, VisitPublic> {
  return new Map(visits.map((visit) => [itemId('expired_card', visit.id), visit]));
}

/** The notes on these visitors' cards, and their copies: one review of many items gives each item its note. */
async function notesAbout(queries: Queries, visits: VisitPublic[]): Promise<NotedReview[]> {
  const noted = queries.selectFrom('reviews').where('note', 'like', '"%');
  const own = await noted
    .select('at')
    .distinct()
    .where('item_id', 'in', [...cardsOf(visits).keys()])
    .execute();
  if (own.length === 0) return [];
  const instants = own.map(({ at }) => at);
  return noted
    .innerJoin('attention', 'attention.id', 'reviews.item_id')
    .selectAll('reviews')
    .select(['store_id', 'date'])
    .where('reviews.at', 'in', instants)
    .execute();
}

/**
 * A note on a visitor's card may well name them, so it goes. A copy on another item may be all that says what was done
 * about an unsafe reading, so it loses only the name.
 */
async function eraseNotes(transaction: Queries, visits: VisitPublic[], reviews: NotedReview[]): Promise<void> {
  const cards = cardsOf(visits);
  const masked = new Map<string, string>();
  for (const note of new Set(reviews.map(({ note }) => note))) {
    const text = visits.reduce((text, visit) => maskedNote(text, visit, starredOut), JSON.parse(note) as string);
    masked.set(note, JSON.stringify(text));
  }
  const changed = reviews.filter(({ item_id, note }) => cards.has(item_id) || masked.get(note) !== note);
  for (const { item_id, position, note } of changed) {
    await transaction
      .updateTable('reviews')
      .set({ note: cards.has(item_id) ? blanked(note) : masked.get(note) })
      .where('item_id', '=', item_id)
      .where('position', '=', position)
      .execute();
  }
  await stampItems(transaction, changed);
}

/**
 * A transaction that has these visits' stores locked, and takes their visitors out of the reviews' notes. Which other
 * stores have a copy is known only under those locks. All must be taken at once, so it then starts again with more.
 */
export async function withNotesErased<Result>(
  database: Database,
  visits: VisitPublic[],
  work: (transaction: Queries) => Promise<Result>,
): Promise<Result> {
  const storeIds = new Set(visits.map(({ storeId }) => storeId));
  for (;;) {
    const done = await withStoresLocked(database, [...storeIds], async (transaction, locked) => {
      const reviews = await notesAbout(transaction, visits);
      for (const { store_id } of reviews) storeIds.add(store_id);
      if (storeIds.size > locked.length) return null;
      await eraseNotes(transaction, visits, reviews);
      return { result: await work(transaction) };
    });
    if (done) return done.result;
  }
}
