import type { Store, StoreSetup } from '@storelog/domain/setup';
import { editedStore, newStore } from '@storelog/domain/storeEdits';
import { LIMITS } from '@storelog/domain/wire/fields';
import { TOO_MANY_CLOSED_DATES } from '@storelog/domain/wire/hours';
import type { StoreChanges, StoreCreateBody, StoreEditBody } from '@storelog/domain/wire/setup';
import { hashPassword, saveAccount, type Account } from '../auth/accounts';
import type { Context } from '../context';
import type { Queries } from '../database/tables';
import { found, Refusal } from '../http/Refusal';
import { randomCode, randomId } from '../ids';
import { createOnce } from './createOnce';
import { editSetup } from './editSetup';
import { copyLists } from './unitsAndTasks';

const STORE_ID_LENGTH = 6;

export function storeAccount(storeId: string, passwordHash: string): Account {
  return { login: storeId, role: 'store', store_id: storeId, password_hash: passwordHash };
}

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

/** All that making a store writes: the store, its sign-in, and copies of the units and tasks of `source`. */
export async function addStore(
  transaction: Queries,
  body: StoreCreateBody,
  { passwordHash, source }: { passwordHash: string; source?: StoreSetup },
  now: number,
): Promise<Store> {
  const store = await insertStore(transaction, body, now);
  await saveAccount(transaction, storeAccount(store.id, passwordHash));
  if (source) await copyLists(transaction, source, store.id, store.createdAt);
  return store;
}

export async function storeToCopy({ database, setups }: Context, id?: string): Promise<StoreSetup | undefined> {
  return id ? found(await setups.current(database.queries, id), 'store to copy', 'copyFrom') : undefined;
}

export async function createStore(context: Context, body: StoreCreateBody): Promise<Store> {
  const source = await storeToCopy(context, body.copyFrom);
  const passwordHash = await hashPassword(body.password);
  return context.database.queries
    .transaction()
    .execute((transaction) =>
      createOnce(transaction, 'stores', body.submissionId, () =>
        addStore(transaction, body, { passwordHash, source }, context.now()),
      ),
    );
}

/** The store after an edit, or a refusal that names it. */
export function changedStore(store: Store, changes: StoreChanges, now: number): Store {
  const edited = editedStore(store, changes, now);
  if (edited.closedDates!.length <= LIMITS.closedDates) return edited;
  throw new Refusal('invalid', `${store.name}: ${TOO_MANY_CLOSED_DATES}`, { field: 'closedDates' });
}

export async function editStore(context: Context, id: string, { password, ...fields }: StoreEditBody): Promise<Store> {
  const passwordHash = password && (await hashPassword(password));
  return editSetup(context, id, async (transaction, setup, now) => {
    const store = changedStore(setup.store, fields, now);
    await transaction
      .updateTable('stores')
      .set({ record: JSON.stringify(store) })
      .where('id', '=', id)
      .execute();
    if (passwordHash) await saveAccount(transaction, storeAccount(id, passwordHash));
    return store;
  });
}
