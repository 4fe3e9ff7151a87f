import { addDays, datesFrom, weekdayOf, weekKeyOf } from '@storelog/domain/calendar';
import type { NoReading } from '@storelog/domain/readings';
import { HOUR, instantOf, localDateAt } from '@storelog/domain/time';

// What the test did, as plain data. The oracle reads only this, and takes nothing from the product but its calendar.

export interface Range {
  minC: number;
  maxC: number;
}

export interface Unit {
  id: string;
  name: string;
  isCold: boolean;
  checkTimes: string[];
  history: (Range & { from: number; archived: boolean })[];
}

export interface Task {
  id: string;
  name: string;
  frequency: 'daily' | 'weekly';
}

interface Slot {
  id: string;
  unit: Unit;
  date: string;
  time: string;
  dueAt: number;
  endsAt: number;
}

export interface Period {
  id: string;
  task: Task;
  key: string;
  firstDate: string;
  lastDate: string;
  startsAt: number;
  endsAt: number;
}

export interface Measured {
  valueC: number | null;
  noReading?: NoReading;
  correctiveAction: string | null;
}

/** What a person entered. */
export type Deed = { id: string; at: number } & (
  | ({ kind: 'reading'; slot: Slot; unit: Unit } & Measured)
  | ({ kind: 'extra'; unit: Unit } & Measured)
  | ({ kind: 'correction'; of: Told | undefined } & Measured)
  | { kind: 'cleaning' | 'could_not_do'; period: Period }
  | { kind: 'undo'; of: Told | undefined }
);

/** The same once it has arrived, with the date that it is listed under and the range that it is judged by. */
export type Told = Deed & { date: string; refusal: string | null; range?: Range };
export type ToldOf<Kind extends Told['kind']> = Told & { kind: Kind };

interface Visit {
  id: string;
  name: string;
  date: string;
  isExpired: boolean;
  isErased: boolean;
}

export interface Diary {
  id: string;
  token: string;
  zone: string;
  createdAt: number;
  units: Unit[];
  tasks: Task[];
  /** In order of arrival. */
  told: Told[];
  visits: Visit[];
}

export function toldOf<Kind extends Told['kind']>({ told }: Diary, ...kinds: Kind[]) {
  return told.filter((each): each is ToldOf<Kind> => kinds.includes(each.kind as Kind));
}

/** An edit counts only after its own instant. */
export function unitAt({ history }: Unit, instant: number) {
  return history.findLast(({ from }) => from < instant) ?? history[0];
}

export function datesUntil({ zone, createdAt }: Diary, instant: number) {
  return datesFrom(localDateAt(zone, createdAt), localDateAt(zone, instant));
}

/** A unit's check times on a date, whether or not it was in use. */
export function slotsOf({ zone, createdAt }: Diary, unit: Unit, date: string): Slot[] {
  return unit.checkTimes
    .map((time) => {
      const dueAt = instantOf(zone, date, time);
      return { id: `${unit.id}_${date}_${time.replace(':', '')}`, unit, date, time, dueAt, endsAt: dueAt + HOUR };
    })
    .filter(({ endsAt }) => endsAt > createdAt);
}

/** A task's periods that have begun, oldest first. */
export function periodsOf(diary: Diary, task: Task, now: number): Period[] {
  const periods = datesUntil(diary, now).map((date) => {
    const isWeekly = task.frequency === 'weekly';
    const key = isWeekly ? weekKeyOf(date) : date;
    const firstDate = isWeekly ? addDays(date, 1 - weekdayOf(date)) : date;
    const lastDate = addDays(firstDate, isWeekly ? 6 : 0);
    const [startsAt, endsAt] = [firstDate, addDays(lastDate, 1)].map((day) => instantOf(diary.zone, day, '00:00'));
    return { id: `${task.id}_${key}`, task, key, firstDate, lastDate, startsAt, endsAt };
  });
  return [...new Map(periods.map((period) => [period.id, period])).values()];
}
