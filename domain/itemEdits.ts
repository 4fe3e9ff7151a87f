import { revised, type CleaningTask, type TaskSettings, type Unit, type UnitSettings } from './setup';

/** What an edit leaves alone. A new unit or task has no history. */
export type Identity<Item extends Unit | CleaningTask> = Pick<Item, 'id' | 'storeId' | 'history'>;

export type WholeTask = TaskSettings & Pick<CleaningTask, 'method'>;

export function unitWith({ id, storeId, history }: Identity<Unit>, fields: UnitSettings, now: number): Unit {
  const { name, type, minC, maxC, checkTimes, archived } = fields;
  const settings = { name, type, minC, maxC, checkTimes, archived };
  return { id, storeId, ...settings, history: revised(history, settings, now) };
}

export function taskWith(
  { id, storeId, history }: Identity<CleaningTask>,
  fields: WholeTask,
  now: number,
): CleaningTask {
  const { name, frequency, weekday, archived, method } = fields;
  const settings = { name, frequency, weekday, archived };
  return { id, storeId, ...settings, method, history: revised(history, settings, now) };
}

/**
 * A new unit that owes nothing in a window that has opened. Its first revision, which speaks for all earlier time, has
 * no check times.
 */
export function fromNextSlot(unit: Unit): Unit {
  const [first] = unit.history;
  return { ...unit, history: [{ ...first, checkTimes: [] }, first] };
}
