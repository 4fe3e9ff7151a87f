import type { CleaningTask, StoreSetup, Unit } from '@storelog/domain/setup';
import type { TaskCreateBody, TaskEditBody, UnitCreateBody, UnitEditBody } from '@storelog/domain/wire/setup';
import type { Context } from '../context';
import { found } from '../http/Refusal';
import { createOnce } from './createOnce';
import type { Draft } from './Draft';
import { editSetup } from './editSetups';
import { ITEM_NAMES, type ItemList } from './saveChanges';

function createItem<Item>(
  context: Context,
  by: string,
  list: ItemList,
  { storeId, submissionId }: UnitCreateBody | TaskCreateBody,
  add: (draft: Draft) => Item,
): Promise<Item> {
  return editSetup(context, by, storeId, (draft, transaction) =>
    createOnce(transaction, `${storeId}/${list}`, submissionId, async () => add(draft)),
  );
}

async function editItem<List extends ItemList, Item extends StoreSetup[List][number]>(
  context: Context,
  by: string,
  list: List,
  id: string,
  edit: (draft: Draft, item: Item) => Item,
): Promise<Item> {
  const table: ItemList = list;
  const row = await context.database.queries
    .selectFrom(table)
    .select('store_id')
    .where('id', '=', id)
    .executeTakeFirst();
  return editSetup(context, by, found(row, ITEM_NAMES[list]).store_id, async (draft) =>
    edit(draft, draft.setup[table].find((item) => item.id === id) as Item),
  );
}

export function createUnit(context: Context, by: string, body: UnitCreateBody): Promise<Unit> {
  return createItem(context, by, 'units', body, (draft) => draft.addUnit(body));
}

export function editUnit(context: Context, by: string, id: string, body: UnitEditBody): Promise<Unit> {
  return editItem(context, by, 'units', id, (draft, unit: Unit) => draft.editUnit(unit, body));
}

export function createTask(context: Context, by: string, body: TaskCreateBody): Promise<CleaningTask> {
  return createItem(context, by, 'tasks', body, (draft) => draft.addTask(body));
}

export function editTask(context: Context, by: string, id: string, body: TaskEditBody): Promise<CleaningTask> {
  return editItem(context, by, 'tasks', id, (draft, task: CleaningTask) => draft.editTask(task, body));
}
