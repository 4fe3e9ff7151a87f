import type { CleaningTask, Store, StoreSetup, Unit } from '@storelog/domain/setup';
import { newStore } from '@storelog/domain/storeEdits';
import type { StoreCreateBody, StoreEditBody } from '@storelog/domain/wire/setup';
import { hashPassword, saveAccount, storeAccount } from '../auth/accounts';
import type { Context } from '../context';
import type { Queries } from '../database/tables';
import { found, Refusal } from '../http/Refusal';
import { randomCode, randomId } from '../ids';
import { createOnce } from './createOnce';
import { Draft } from './Draft';
import { editSetup } from './editSetups';
import { saveChanges, type ItemList, type SavedChange } from './saveChanges';

const STORE_ID_LENGTH = 6;

async function insertStore(transaction: Queries, body: StoreCreateBody, now: number): Promise<Store> {
  const { id = randomCode(STORE_ID_LENGTH), name, timeZone, notifyEmail, active, openingHours, closedDates } = body;
  const store = newStore({ id, name, timeZone, notifyEmail, active, openingHours, closedDates }, now);
  const { numInsertedOrUpdatedRows } = await transaction
    .insertInto('stores')
    .values({
      id,
      setup_stamp: randomId(),
      stamp: randomId(),
      last_arrival_at: now,
      swept_until: now,
      record: JSON.stringify(store),
    })
    .onConflict((conflict) => conflict.doNothing())
    .executeTakeFirstOrThrow();
  if (numInsertedOrUpdatedRows) return store;
  if (body.id) throw new Refusal('id_taken', `Another store already has the ID ${id}`, { field: 'id' });
  return insertStore(transaction, body, now);
}

/** Gives a new store another's units and tasks as they stand, in their order and without their past. */
function copiesOf(source: StoreSetup, store: Store): SavedChange[] {
  const draft = new Draft({ store, units: [], tasks: [] }, store.createdAt);
  function copy<Item extends Unit | CleaningTask>(list: ItemList, items: Item[], add: (item: Item) => Item): void {
    for (const item of items.filter(({ archived }) => !archived)) {
      if (draft.has(list, item.name)) {
        const message = `${source.store.name} has two ${list} named ${item.name}. Rename one before you copy it`;
        throw new Refusal('name_taken', message, { field: 'copyFrom' });
      }
      add(item);
    }
  }
  copy('units', source.units, (unit) => draft.addUnit(unit));
  copy('tasks', source.tasks, (task) => draft.addTask(task));
  return draft.changes;
}

/** All that making a store writes: the store, its sign-in, and copies of the units and tasks of `source`. */
export async function addStore(
  transaction: Queries,
  by: string,
  body: StoreCreateBody,
  { passwordHash, source, runId }: { passwordHash: string; source?: StoreSetup; runId?: string },
  now: number,
): Promise<Store> {
  const store = await insertStore(transaction, body, now);
  await saveAccount(transaction, storeAccount(store.id, passwordHash));
  const made: SavedChange = { list: 'stores', storeId: store.id, before: null, after: store };
  await saveChanges(transaction, {
    by,
    at: now,
    run: runId,
    changes: [made, ...(source ? copiesOf(source, store) : [])],
  });
  return store;
}

export async function storeToCopy({ database, setups }: Context, id?: string): Promise<StoreSetup | undefined> {
  return id ? found(await setups.current(database.queries, id), 'store to copy', 'copyFrom') : undefined;
}

export async function createStore(context: Context, by: string, body: StoreCreateBody): Promise<Store> {
  const source = await storeToCopy(context, body.copyFrom);
  const passwordHash = await hashPassword(body.password);
  return context.database.queries
    .transaction()
    .execute((transaction) =>
      createOnce(transaction, 'stores', body.submissionId, () =>
        addStore(transaction, by, body, { passwordHash, source }, context.now()),
      ),
    );
}

export async function editStore(context: Context, by: string, id: string, body: StoreEditBody): Promise<Store> {
  const { password, ...changes } = body;
  const passwordHash = password && (await hashPassword(password));
  return editSetup(context, by, id, async (draft, transaction) => {
    if (passwordHash) await saveAccount(transaction, storeAccount(id, passwordHash));
    return draft.editStore(changes, Boolean(passwordHash));
  });
}
