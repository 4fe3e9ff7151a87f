import { isDeepStrictEqual } from 'node:util';
import { fromNextSlot, taskWith, unitWith, type Identity } from '@storelog/domain/itemEdits';
import type { CleaningTask, Store, StoreSetup, Unit } from '@storelog/domain/setup';
import { editedStore } from '@storelog/domain/storeEdits';
import { isNameTaken } from '@storelog/domain/twins';
import { LIMITS } from '@storelog/domain/wire/fields';
import { TOO_MANY_CLOSED_DATES } from '@storelog/domain/wire/hours';
import {
  wholeTask,
  wholeUnit,
  type StoreChanges,
  type TaskEditBody,
  type TaskFields,
  type UnitEditBody,
  type UnitFields,
} from '@storelog/domain/wire/setup';
import { parsed, Refusal } from '../http/Refusal';
import { randomId } from '../ids';
import { ITEM_NAMES, type ItemList, type SavedChange } from './saveChanges';

/** What a store from before opening hours has in effect. */
const NO_HOURS = { openingHours: null, closedDates: [] };

/**
 * One store's set-up while it is being edited, with every rule that an edit has to pass. It stores nothing, so it serves
 * a preview too. An edit that leaves a thing as it was is no change.
 */
export class Draft {
  readonly changes: SavedChange[] = [];
  readonly setup: StoreSetup;

  constructor(
    { store, units, tasks }: StoreSetup,
    private readonly now: number,
  ) {
    // The set-up that is handed in is the cache's own.
    this.setup = { store, units: [...units], tasks: [...tasks] };
  }

  editStore(changes: StoreChanges, hasNewPassword = false): Store {
    const before = this.setup.store;
    const after = editedStore(before, changes, this.now);
    if (after.closedDates!.length > LIMITS.closedDates)
      throw new Refusal('invalid', TOO_MANY_CLOSED_DATES, { field: 'closedDates' });
    if (!hasNewPassword && isDeepStrictEqual({ ...NO_HOURS, ...before }, { ...NO_HOURS, ...after })) return before;
    this.changes.push({ list: 'stores', storeId: after.id, before, after, hasNewPassword });
    return (this.setup.store = after);
  }

  addUnit(fields: UnitFields, starts: 'now' | 'at its next slot' = 'now'): Unit {
    const unit = unitWith(this.newIdentity(), { ...fields, archived: false }, this.now);
    return this.put('units', null, starts === 'now' ? unit : fromNextSlot(unit));
  }

  addTask(fields: TaskFields): CleaningTask {
    return this.put('tasks', null, taskWith(this.newIdentity(), { ...fields, archived: false }, this.now));
  }

  editUnit(unit: Unit, changes: UnitEditBody): Unit {
    return this.put('units', unit, unitWith(unit, parsed(wholeUnit, { ...unit, ...changes }), this.now));
  }

  editTask(task: CleaningTask, changes: TaskEditBody): CleaningTask {
    return this.put('tasks', task, taskWith(task, parsed(wholeTask, { ...task, ...changes }), this.now));
  }

  /** Whether one that is in use has this name. */
  has(list: ItemList, name: string): boolean {
    return isNameTaken(this.setup[list], { id: '', name, archived: false });
  }

  private newIdentity(): Identity<Unit> & Identity<CleaningTask> {
    return { id: randomId(), storeId: this.setup.store.id, history: [] };
  }

  /** Puts it in its place in the list, or at the end if it is new. */
  private put<Item extends Unit | CleaningTask>(list: ItemList, before: Item | null, after: Item): Item {
    if (before && isDeepStrictEqual(before, after)) return before;
    const items: (Unit | CleaningTask)[] = this.setup[list];
    const takesName = before?.name !== after.name || before.archived;
    if (takesName && isNameTaken(items, after)) {
      const message = `This store already has a ${ITEM_NAMES[list]} named ${after.name}`;
      throw new Refusal('name_taken', message, { field: 'name' });
    }
    const position = before ? items.indexOf(before) : items.length;
    items[position] = after;
    this.changes.push({ list, storeId: after.storeId, before, after, position });
    return after;
  }
}
