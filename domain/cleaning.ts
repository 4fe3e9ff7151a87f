import { addDays, datesFrom, isDate, mondayOf, mondayOfWeek, weekdayOf, weekKeyOf } from './calendar';
import { traded } from './hours';
import { asAt, storeDateAt, storeMidnight, type CleaningTask, type Frequency, type StoreTimeline } from './setup';

/** A store's day or ISO week. */
export interface Period {
  periodKey: string;
  frequency: Frequency;
  firstDate: string;
  lastDate: string;
  startsAt: number;
  endsAt: number;
}

/** One task in one period, with the task as it stands at the period's end. */
export interface TaskPeriod extends Period {
  id: string;
  storeId: string;
  taskId: string;
  taskName: string;
  weekday: number | null;
}

export function periodOf(store: StoreTimeline, frequency: Frequency, date: string): Period {
  const weekly = frequency === 'weekly';
  const firstDate = weekly ? mondayOf(date) : date;
  const lastDate = weekly ? addDays(firstDate, 6) : date;
  return {
    periodKey: weekly ? weekKeyOf(date) : date,
    frequency,
    firstDate,
    lastDate,
    startsAt: storeMidnight(store, firstDate),
    endsAt: storeMidnight(store, addDays(lastDate, 1)),
  };
}

export function isPeriodKey(key: string): boolean {
  return isDate(key) || mondayOfWeek(key) !== null;
}

export function periodByKey(store: StoreTimeline, periodKey: string): Period {
  const monday = mondayOfWeek(periodKey);
  return monday ? periodOf(store, 'weekly', monday) : periodOf(store, 'daily', periodKey);
}

/** The periods that a day's page shows. A Monday adds the week just ended, as that is when its misses are known. */
export function periodKeysShownOn(date: string): string[] {
  const keys = [date, weekKeyOf(date)];
  return weekdayOf(date) === 1 ? [...keys, weekKeyOf(addDays(date, -1))] : keys;
}

/** The day that cleaning counts towards. It never runs backwards, even when a change of zone turns the date back. */
export function cleaningDateAt(store: StoreTimeline, instant: number): string {
  let date = storeDateAt(store, instant);
  while (storeMidnight(store, addDays(date, 1)) <= instant) date = addDays(date, 1);
  return date;
}

export function parseCleaningId(id: string): Pick<TaskPeriod, 'taskId' | 'periodKey'> | null {
  const [, taskId, periodKey] = /^([\w-]+)_([\dW-]+)$/.exec(id) ?? [];
  return taskId && isPeriodKey(periodKey) ? { taskId, periodKey } : null;
}

export function taskPeriodOf(task: CleaningTask, period: Period): TaskPeriod {
  const { name, weekday } = asAt(task.history, period.endsAt);
  return {
    ...period,
    id: `${task.id}_${period.periodKey}`,
    storeId: task.storeId,
    taskId: task.id,
    taskName: name,
    weekday: period.frequency === 'weekly' ? weekday : null,
  };
}

/** At the period's end, the task was in use with that frequency. */
export function isInUse(task: CleaningTask, period: Period): boolean {
  const taskThen = asAt(task.history, period.endsAt);
  return task.history[0].from < period.endsAt && !taskThen.archived && taskThen.frequency === period.frequency;
}

/** A store owes a period's cleaning if any of its days traded. */
export function owesCleaning(store: StoreTimeline, { firstDate, lastDate, endsAt }: Period): boolean {
  if (asAt(store.history, endsAt).excusesCleaning) return false;
  return datesFrom(firstDate, lastDate).some((date) => traded(store, date));
}

export function isOwed(store: StoreTimeline, task: CleaningTask, period: Period): boolean {
  return isInUse(task, period) && owesCleaning(store, period);
}

/** The owed task periods that end after `after` and no later than `until`: what a sweep has to look at. */
export function taskPeriodsEndingBetween(
  store: StoreTimeline,
  tasks: CleaningTask[],
  after: number,
  until: number,
): TaskPeriod[] {
  return datesFrom(cleaningDateAt(store, after), addDays(cleaningDateAt(store, until), -1))
    .flatMap((date) => [
      periodOf(store, 'daily', date),
      ...(weekdayOf(date) === 7 ? [periodOf(store, 'weekly', date)] : []),
    ])
    .filter((period) => owesCleaning(store, period))
    .flatMap((period) => tasks.filter((task) => isInUse(task, period)).map((task) => taskPeriodOf(task, period)));
}
