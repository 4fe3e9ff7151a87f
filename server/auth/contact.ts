import { MINUTE, SECOND } from '@storelog/domain/time';
import type { Context } from '../context';

/** A chain has several tablets for each store, so this costs about as many rows as the stores' own notes. */
export const TABLET_NOTED_EVERY = 5 * MINUTE;
const STORE_NOTED_EVERY = MINUTE;

interface Contact {
  storeId: string;
  tokenHash: string;
}

/** Renewals are gathered for this long, as a large chain has hundreds a second and each write waits for the disk. */
const GATHERED_FOR = SECOND;

/** Picks, in order, the keys that it has not picked within this long. One that is new or overdue is never kept waiting. */
function oncePer(interval: number): (keys: string[], at: number) => string[] {
  const pickedAt = new Map<string, number>();
  const gathered = new Set<string>();
  let lastPickAt = -Infinity;
  return (keys, at) => {
    const ageOf = (key: string): number => Math.abs(at - (pickedAt.get(key) ?? -Infinity));
    const sinceLastPick = Math.abs(at - lastPickAt);
    // After a silence, these would be noted as heard from later than they were. Their next calls bring them back.
    if (sinceLastPick > 2 * GATHERED_FOR) gathered.clear();
    for (const key of keys) if (ageOf(key) >= interval) gathered.add(key);
    const canWait = sinceLastPick < GATHERED_FOR && keys.every((key) => ageOf(key) < 1.5 * interval);
    if (canWait || gathered.size === 0) return [];
    const due = [...gathered].sort();
    gathered.clear();
    for (const key of due) pickedAt.set(key, at);
    lastPickAt = at;
    return due;
  };
}

export async function noteStores({ database }: Context, storeIds: string[], at: number): Promise<void> {
  if (storeIds.length === 0) return;
  await database.queries
    .insertInto('last_seen')
    .values(storeIds.map((id) => ({ store_id: id, at })))
    .onConflict((conflict) => conflict.column('store_id').doUpdateSet({ at }))
    .execute();
}

async function noteTablets({ database: { queries, engine } }: Context, hashes: string[], at: number): Promise<void> {
  if (hashes.length === 0) return;
  // One that is being ended is passed over, so that this neither waits for a new password nor deadlocks with it.
  const free = queries
    .selectFrom('sessions')
    .select('token_hash')
    .where('token_hash', 'in', hashes)
    .$if(engine === 'postgres', (query) => query.forUpdate().skipLocked());
  await queries.updateTable('sessions').set({ last_seen_at: at }).where('token_hash', 'in', free).execute();
}

/** Notes that these tablets have called. Most calls write nothing, and it never rejects. */
export function contactLog(context: Context): (contacts: Contact[]) => Promise<void> {
  const [dueStores, dueTablets] = [oncePer(STORE_NOTED_EVERY), oncePer(TABLET_NOTED_EVERY)];
  return async (contacts) => {
    const at = context.now();
    const storeIds = contacts.map(({ storeId }) => storeId);
    const hashes = contacts.map(({ tokenHash }) => tokenHash);
    await Promise.all([
      noteStores(context, dueStores(storeIds, at), at),
      noteTablets(context, dueTablets(hashes, at), at),
    ]).catch((err: unknown) => context.log.error({ err }, 'Could not note when tablets were last heard from'));
  };
}
