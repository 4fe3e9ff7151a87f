import { noteSetups } from '../attention/noteSetups';
import type { Context } from '../context';
import { stampSetups } from '../database/stamps';
import { withStoresLocked } from '../database/storeLock';
import { sweepAgainFrom } from '../database/sweepAgain';
import type { Queries } from '../database/tables';
import { found } from '../http/Refusal';
import { Draft } from './Draft';
import { saveChanges } from './saveChanges';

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
    await stampSetups(transaction, editedIds);
    // The edit can change what is owed from this instant on, even if a sweep by a faster clock has been past it.
    await sweepAgainFrom(transaction, editedIds, now);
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
