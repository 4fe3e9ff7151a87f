import {
  revised,
  type CleaningTask,
  type StoreSetup,
  type TaskSettings,
  type Unit,
  type UnitSettings,
} from '@storelog/domain/setup';
import {
  wholeTask,
  wholeUnit,
  type TaskCreateBody,
  type TaskEditBody,
  type UnitCreateBody,
  type UnitEditBody,
} from '@storelog/domain/wire/setup';
import type { Context } from '../context';
import type { Queries } from '../database/tables';
import { found, parsed } from '../http/Refusal';
import { randomId } from '../ids';
import { editSetup } from './editSetup';

type ListName = 'units' | 'tasks';

/** What an edit leaves alone. */
type Identity<Item extends Unit | CleaningTask> = Pick<Item, 'id' | 'storeId' | 'history'>;

function newIdentity(storeId: string): { id: string; storeId: string; history: [] } {
  return { id: randomId(), storeId, history: [] };
}

function unitWith({ id, storeId, history }: Identity<Unit>, fields: UnitSettings, now: number): Unit {
  const { name, type, minC, maxC, checkTimes, archived } = fields;
  const settings = { name, type, minC, maxC, checkTimes, archived };
  return { id, storeId, ...settings, history: revised(history, settings, now) };
}

function taskWith(
  { id, storeId, history }: Identity<CleaningTask>,
  fields: TaskSettings & Pick<CleaningTask, 'method'>,
  now: number,
): CleaningTask {
  const { name, frequency, weekday, archived, method } = fields;
  const settings = { name, frequency, weekday, archived };
  return { id, storeId, ...settings, method, history: revised(history, settings, now) };
}

/** Adds the item at `position` in its store's list, or replaces it where it stands. */
async function saveItem<Item extends Unit | CleaningTask>(
  transaction: Queries,
  list: ListName,
  item: Item,
  position: number,
): Promise<Item> {
  const record = JSON.stringify(item);
  await transaction
    .insertInto(list)
    .values({ id: item.id, store_id: item.storeId, position, record })
    .onConflict((conflict) => conflict.column('id').doUpdateSet({ record }))
    .execute();
  return item;
}

async function editItem<List extends ListName>(
  context: Context,
  list: List,
  id: string,
  edited: (item: StoreSetup[List][number], now: number) => StoreSetup[List][number],
): Promise<StoreSetup[List][number]> {
  const table: ListName = list;
  const row = await context.database.queries
    .selectFrom(table)
    .select('store_id')
    .where('id', '=', id)
    .executeTakeFirst();
  return editSetup(context, found(row, list === 'units' ? 'unit' : 'task').store_id, (transaction, setup, now) => {
    const position = setup[list].findIndex((item) => item.id === id);
    return saveItem(transaction, list, edited(setup[list][position], now), position);
  });
}

export function createUnit(context: Context, body: UnitCreateBody): Promise<Unit> {
  return editSetup(context, body.storeId, (transaction, { units }, now) =>
    saveItem(
      transaction,
      'units',
      unitWith(newIdentity(body.storeId), { ...body, archived: false }, now),
      units.length,
    ),
  );
}

export function editUnit(context: Context, id: string, body: UnitEditBody): Promise<Unit> {
  return editItem(context, 'units', id, (unit, now) => unitWith(unit, parsed(wholeUnit, { ...unit, ...body }), now));
}

export function createTask(context: Context, body: TaskCreateBody): Promise<CleaningTask> {
  return editSetup(context, body.storeId, (transaction, { tasks }, now) =>
    saveItem(
      transaction,
      'tasks',
      taskWith(newIdentity(body.storeId), { ...body, archived: false }, now),
      tasks.length,
    ),
  );
}

export function editTask(context: Context, id: string, body: TaskEditBody): Promise<CleaningTask> {
  return editItem(context, 'tasks', id, (task, now) => taskWith(task, parsed(wholeTask, { ...task, ...body }), now));
}

/** Gives a new store another's units and tasks as they stand, in their order and without their past. */
export async function copyLists(transaction: Queries, source: StoreSetup, storeId: string, now: number): Promise<void> {
  for (const [position, unit] of source.units.filter(({ archived }) => !archived).entries()) {
    await saveItem(transaction, 'units', unitWith(newIdentity(storeId), unit, now), position);
  }
  for (const [position, task] of source.tasks.filter(({ archived }) => !archived).entries()) {
    await saveItem(transaction, 'tasks', taskWith(newIdentity(storeId), task, now), position);
  }
}
