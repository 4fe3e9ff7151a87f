import { sql } from 'kysely';
import type { CleaningTask, Store, Unit } from '@storelog/domain/setup';
import { logChanges, newPassword, type Author, type Changed } from '../changes/logChanges';
import { chunksOf, ROWS_AT_A_TIME } from '../database/steps';
import type { Queries } from '../database/tables';

export type ItemList = 'units' | 'tasks';

export const ITEM_NAMES = { stores: 'store', units: 'unit', tasks: 'task' } as const;

/** One store, unit or task that is made or changed. */
export interface SavedChange {
  list: 'stores' | ItemList;
  storeId: string;
  /** Null if it is new. */
  before: Store | Unit | CleaningTask | null;
  after: Store | Unit | CleaningTask;
  /** A new unit's or task's place in its store's list. */
  position?: number;
  /** The store got a new password, which neither `before` nor `after` shows. */
  hasNewPassword?: boolean;
}

/** All that one request does to existing stores, or one new store with what it copies. */
interface SetupEdit extends Author {
  changes: SavedChange[];
}

async function insertItems(transaction: Queries, list: ItemList, changes: SavedChange[]): Promise<void> {
  for (const some of chunksOf(changes, ROWS_AT_A_TIME)) {
    const rows = some.map(({ storeId, position, after }) => ({
      id: after.id,
      store_id: storeId,
      position: position!,
      record: JSON.stringify(after),
    }));
    await transaction.insertInto(list).values(rows).execute();
  }
}

async function updateRecords(transaction: Queries, list: SavedChange['list'], changes: SavedChange[]): Promise<void> {
  for (const some of chunksOf(changes, ROWS_AT_A_TIME)) {
    const rows = sql.join(some.map(({ after }) => sql`(${after.id}, ${JSON.stringify(after)})`));
    // Both engines name the columns of a list of values in this way.
    await sql`
      update ${sql.table(list)} set record = edited.column2
      from (values ${rows}) as edited where id = edited.column1`.execute(transaction);
  }
}

function asLogged({ list, storeId, before, after, hasNewPassword }: SavedChange): Changed[] {
  const changed: Changed = { kind: ITEM_NAMES[list], storeId, name: after.name, before, after };
  return hasNewPassword ? [changed, newPassword(after.name, storeId)] : [changed];
}

/**
 * Every change that an admin makes to a store, unit or task passes through here, inside the transaction that makes
 * it. A new store's own row is already there, as inserting it is what claims its ID.
 */
export async function saveChanges(transaction: Queries, { changes, ...author }: SetupEdit): Promise<void> {
  for (const list of ['stores', 'units', 'tasks'] as const) {
    const own = changes.filter((change) => change.list === list);
    const [made, edited] = [own.filter(({ before }) => !before), own.filter(({ before }) => before)];
    if (list !== 'stores') await insertItems(transaction, list, made);
    await updateRecords(transaction, list, edited);
  }
  await logChanges(transaction, author, changes.flatMap(asLogged));
}
