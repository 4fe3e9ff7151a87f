import { MINUTE } from '@storelog/domain/time';
import type { Context } from '../context';

/** A tablet's calls are noted once a minute, so one that is online is never this late. */
const LATE_AFTER = 2 * MINUTE;
const LOST_AFTER = 3 * MINUTE;

export function isInContact(lastSeenAt: number | null, now: number): boolean {
  return lastSeenAt !== null && Math.abs(now - lastSeenAt) < LOST_AFTER;
}

/**
 * The stores that are in contact, for the chain's stamp. One that is late counts as another state. Otherwise a store
 * could lose contact and regain it between two stamps, and a list that was read just then would stay wrong.
 */
export async function storesInContact({ database: { queries }, now }: Context): Promise<string[]> {
  const rows = await queries.selectFrom('last_seen').select(['store_id', 'at']).orderBy('store_id').execute();
  const instant = now();
  return rows
    .filter(({ at }) => isInContact(at, instant))
    .map(({ store_id, at }) => (instant - at < LATE_AFTER ? store_id : `${store_id} late`));
}
