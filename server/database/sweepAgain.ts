import type { Queries } from './tables';

/** Has the next sweep look again at whatever ends from this instant on. */
export async function sweepAgainFrom(transaction: Queries, storeIds: string[], instant: number): Promise<void> {
  await transaction
    .updateTable('stores')
    .set({ swept_until: instant - 1 })
    .where('id', 'in', storeIds)
    .where('swept_until', '>=', instant)
    .execute();
}
