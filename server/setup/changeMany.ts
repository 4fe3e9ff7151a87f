import { memoise } from '@storelog/domain/memoise';
import type { CleaningTask, Unit } from '@storelog/domain/setup';
import { nameKey } from '@storelog/domain/spellings';
import type {
  ManyAdded,
  ManyChanged,
  ManyStoresBody,
  ManyTasksBody,
  ManyUnitsBody,
  TaskForManyBody,
  UnitForManyBody,
} from '@storelog/domain/wire/many';
import type { Context } from '../context';
import { inSteps, ROWS_AT_A_TIME } from '../database/steps';
import { Refusal } from '../http/Refusal';
import type { Draft } from './Draft';
import { editEach, naming } from './manyStores';
import { readSetups } from './readSetups';
import { ITEM_NAMES, type ItemList } from './saveChanges';

function countsOf(drafts: Draft[], chosen: number, isPreview?: boolean): ManyChanged {
  const changed = drafts.reduce((sum, { changes }) => sum + changes.length, 0);
  const stores = drafts.filter(({ changes }) => changes.length > 0).length;
  return isPreview ? { changed, unchanged: chosen - changed, stores } : { changed };
}

export async function changeStores(context: Context, by: string, body: ManyStoresBody): Promise<ManyChanged> {
  const { ids, set, preview } = body;
  const setups = await readSetups(context, ids, 'ids');
  const drafts = await editEach(context, by, setups, preview, (draft) =>
    naming(draft, null, () => draft.editStore(set)),
  );
  return countsOf(drafts, drafts.length, preview);
}

/** The stores that have these units or tasks. */
async function storesWith({ database: { queries } }: Context, list: ItemList, ids: string[]): Promise<string[]> {
  const storeIds = new Map<string, string>();
  for await (const some of inSteps(ids, ROWS_AT_A_TIME)) {
    const rows = await queries.selectFrom(list).select(['id', 'store_id']).where('id', 'in', some).execute();
    for (const { id, store_id } of rows) storeIds.set(id, store_id);
  }
  const unknown = ids.find((id) => !storeIds.has(id));
  if (!unknown) return [...storeIds.values()];
  throw new Refusal('not_found', `There is no ${ITEM_NAMES[list]} with the id ${unknown}.`, { field: 'ids' });
}

const keyOf = memoise(nameKey);

function isLike(item: Unit | CleaningTask, { name, type }: NonNullable<ManyUnitsBody['where']>): boolean {
  const hasType = !type || ('type' in item && item.type === type);
  return !item.archived && hasType && (!name || keyOf(item.name) === keyOf(name));
}

async function changeItems<Item extends Unit | CleaningTask>(
  context: Context,
  by: string,
  list: ItemList,
  { ids = [], where, preview }: ManyUnitsBody | ManyTasksBody,
  edit: (draft: Draft, item: Item) => Item,
): Promise<ManyChanged> {
  const listed = new Set(ids);
  const isChosen = (item: Unit | CleaningTask): boolean => listed.has(item.id) || Boolean(where && isLike(item, where));
  const storeIds = await storesWith(context, list, [...listed]);
  const setups = await readSetups(context, where ? undefined : storeIds, 'ids');
  const concerned = setups.filter((setup) => setup[list].some(isChosen));

  let chosen = 0;
  const drafts = await editEach(context, by, concerned, preview, (draft) => {
    for (const item of draft.setup[list].filter(isChosen)) {
      naming(draft, item, () => edit(draft, item as Item));
      chosen++;
    }
  });
  return countsOf(drafts, chosen, preview);
}

export function changeUnits(context: Context, by: string, body: ManyUnitsBody): Promise<ManyChanged> {
  return changeItems<Unit>(context, by, 'units', body, (draft, unit) => draft.editUnit(unit, body.set));
}

export function changeTasks(context: Context, by: string, body: ManyTasksBody): Promise<ManyChanged> {
  return changeItems<CleaningTask>(context, by, 'tasks', body, (draft, task) => draft.editTask(task, body.set));
}

/** A store that has one of that name is passed over, so sending it again adds nothing. */
async function addToMany(
  context: Context,
  by: string,
  list: ItemList,
  { storeIds, name, preview }: UnitForManyBody | TaskForManyBody,
  add: (draft: Draft) => unknown,
): Promise<ManyAdded> {
  const setups = await readSetups(context, storeIds, 'storeIds');
  const drafts = await editEach(context, by, setups, preview, (draft) => {
    if (!draft.has(list, name)) add(draft);
  });
  const skipped = drafts.flatMap(({ changes, setup }) => (changes.length > 0 ? [] : setup.store.id));
  return { changed: drafts.length - skipped.length, skipped };
}

/** Nobody in those stores is expecting it, so a window that has opened is not owed. */
export function addUnitToMany(context: Context, by: string, body: UnitForManyBody): Promise<ManyAdded> {
  return addToMany(context, by, 'units', body, (draft) => draft.addUnit(body, 'at its next slot'));
}

export function addTaskToMany(context: Context, by: string, body: TaskForManyBody): Promise<ManyAdded> {
  return addToMany(context, by, 'tasks', body, (draft) => draft.addTask(body));
}
