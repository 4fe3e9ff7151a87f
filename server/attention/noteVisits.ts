import { itemId } from '@storelog/domain/attention/trouble';
import type { VisitPublic } from '@storelog/domain/visits';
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
