import { itemId } from '@storelog/domain/attention/trouble';
import type { VisitPublic } from '@storelog/domain/visits';
import { blanked } from '../database/blanked';
import type { Queries } from '../database/tables';
import { Ledger, type Occasion } from './Ledger';

/** The item holds only the visit's id, so that it keeps no name past an erasure. */
export async function noteVisits(transaction: Queries, visits: VisitPublic[], occasion: Occasion): Promise<void> {
  const ledger = new Ledger(transaction, occasion);
  await ledger.read(visits.map(({ id }) => itemId('expired_card', id)));
  for (const { id: visitId, storeId, localDate: date, inAt: at, cardExpired } of visits) {
    const trouble = { kind: 'expired_card', storeId, date, visitId, at } as const;
    ledger.put(itemId('expired_card', visitId), cardExpired ? trouble : null);
  }
  await ledger.save();
}

/** A note on a visitor's card may well name them. */
export async function eraseReviewNotes(transaction: Queries, visitIds: string[]): Promise<void> {
  const ids = visitIds.map((visitId) => itemId('expired_card', visitId));
  const reviews = await transaction.selectFrom('reviews').selectAll().where('item_id', 'in', ids).execute();
  for (const { item_id, position, note } of reviews) {
    await transaction
      .updateTable('reviews')
      .set({ note: blanked(note) })
      .where('item_id', '=', item_id)
      .where('position', '=', position)
      .execute();
  }
}
