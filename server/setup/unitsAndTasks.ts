import {
  revised,
  type CleaningTask,
  type StoreSetup,
  type TaskSettings,
  type Unit,
  type UnitSettings,
} from '@storelog/domain/setup';
import { isNameTaken } from '@storelog/domain/twins';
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
import { found, parsed, Refusal } from '../http/Refusal';
import { randomId } from '../ids';
import { createOnce } from './createOnce';
import { editSetup } from './editSetup';

type ListName = 'units' | 'tasks';

const ITEM_NAMES: Record<ListName, string> = { units: 'unit', tasks: 'task' };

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

/** Puts the item in its place among `items`, its store's list, or at the end if it is new. */
async function saveItem<Item extends Unit | CleaningTask>(
  transaction: Queries,
  list: ListName,
  items: (Unit | CleaningTask)[],
  item: Item,
): Promise<Item> {
  if (isNameTaken(items, item)) {
    const message = `This store already has a ${ITEM_NAMES[list]} named ${item.name}`;
    throw new Refusal('name_taken', message, { field: 'name' });
  }
  const record = JSON.stringify(item);
  await transaction
    .insertInto(list)
    .values({ id: item.id, store_id: item.storeId, position: items.length, record })
    .onConflict((conflict) => conflict.column('id').doUpdateSet({ record }))
    .execute();
  return item;
}

function createItem<Item extends Unit | CleaningTask>(
  context: Context,
  list: ListName,
  { storeId, submissionId }: UnitCreateBody | TaskCreateBody,
  made: (now: number) => Item,
): Promise<Item> {
  return editSetup(context, storeId, (transaction, setup, now) =>
    createOnce(transaction, `${storeId}/${list}`, submissionId, () =>
      saveItem(transaction, list, setup[list], made(now)),
    ),
  );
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
  return editSetup(context, found(row, ITEM_NAMES[list]).store_id, (transaction, setup, now) => {
    const items: StoreSetup[List][number][] = setup[list];
    const stored = items.find((item) => item.id === id)!;
    return saveItem(transaction, list, items, edited(stored, now));
  });
}

export function createUnit(context: Context, body: UnitCreateBody): Promise<Unit> {
  return createItem(context, 'units', body, (now) =>
    unitWith(newIdentity(body.storeId), { ...body, archived: false }, now),
  );
}

export function editUnit(context: Context, id: string, body: UnitEditBody): Promise<Unit> {
  return editItem(context, 'units', id, (unit, now) => unitWith(unit, parsed(wholeUnit, { ...unit, ...body }), now));
}

export function createTask(context: Context, body: TaskCreateBody): Promise<CleaningTask> {
  return createItem(context, 'tasks', body, (now) =>
    taskWith(newIdentity(body.storeId), { ...body, archived: false }, now),
  );
}

export function editTask(context: Context, id: string, body: TaskEditBody): Promise<CleaningTask> {
  return editItem(context, 'tasks', id, (task, now) => taskWith(task, parsed(wholeTask, { ...task, ...body }), now));
}

/** Gives a new store another's units and tasks as they stand, in their order and without their past. */
export async function copyLists(transaction: Queries, source: StoreSetup, storeId: string, now: number): Promise<void> {
  const copies = {
    units: source.units.map((unit) => unitWith(newIdentity(storeId), unit, now)),
    tasks: source.tasks.map((task) => taskWith(newIdentity(storeId), task, now)),
  };
  for (const list of ['units', 'tasks'] as const) {
    const saved: (Unit | CleaningTask)[] = [];
    for (const copy of copies[list].filter(({ archived }) => !archived)) {
      if (isNameTaken(saved, copy)) {
        const message = `${source.store.name} has two ${list} named ${copy.name}. Rename one before you copy it`;
        throw new Refusal('name_taken', message, { field: 'copyFrom' });
      }
      saved.push(await saveItem(transaction, list, saved, copy));
    }
  }
}
