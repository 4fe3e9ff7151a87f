import { sql } from 'kysely';
import { noteSetups } from '../attention/noteSetups';
import type { Context } from '../context';
import { withStoresLocked } from '../database/storeLock';
import type { Queries } from '../database/tables';
import { found } from '../http/Refusal';
import { randomId } from '../ids';
import { Draft } from './Draft';
import { saveChanges } from './saveChanges';

/** New stamps tell every server and tablet. */
async function stampSetups(transaction: Queries, storeIds: string[], now: number): Promise<void> {
  await transaction
    .updateTable('stores')
    .set({
      setup_stamp: randomId(),
      stamp: randomId(),
      // The edit can change what is owed from this instant on, even if a sweep by a faster clock has been past it.
      swept_until: sql`case when swept_until < ${now} then swept_until else ${now - 1} end`,
    })
    .where('id', 'in', storeIds)
    .execute();
}

/**
 * Locks the stores, lets `edit` change a draft of each, and saves all of that or none. The locks are taken in one
 * statement and in the order that every writer uses, so it cannot deadlock.
 */
export function editSetups<Result>(
  context: Context,
  by: string,
  storeIds: string[],
  edit: (drafts: Draft[], transaction: Queries) => Promise<Result>,
): Promise<Result> {
  return withStoresLocked(context.database, storeIds, async (transaction, stores) => {
    const setups = await context.setups.asStamped(transaction, stores);
    const now = context.now();
    const drafts = setups.map((setup) => new Draft(setup, now));
    const result = await edit(drafts, transaction);
    const changed = drafts.filter(({ changes }) => changes.length > 0);
    if (changed.length === 0) return result;

    const edited = changed.map(({ setup }) => setup);
    const editedIds = edited.map(({ store }) => store.id);
    await saveChanges(transaction, { by, at: now, changes: changed.flatMap(({ changes }) => changes) });
    await stampSetups(transaction, editedIds, now);
    await noteSetups(transaction, edited, now);
    return result;
  });
}

export function editSetup<Result>(
  context: Context,
  by: string,
  storeId: string,
  edit: (draft: Draft, transaction: Queries) => Promise<Result>,
): Promise<Result> {
  return editSetups(context, by, [storeId], (drafts, transaction) =>
    edit(found(drafts.at(0), 'store', 'storeId'), transaction),
  );
}
