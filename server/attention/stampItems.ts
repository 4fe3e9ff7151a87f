import { stampPages } from '../database/stamps';
import type { Queries } from '../database/tables';
import type { ItemRow } from './Ledger';

/** For a change to items that came with no entry, so that open screens read them again. */
export function stampItems(transaction: Queries, rows: Pick<ItemRow, 'store_id' | 'date'>[]): Promise<void> {
  const changes = rows.map(({ store_id, date }) => ({ storeId: store_id, period: date }));
  return stampPages(transaction, changes);
}
