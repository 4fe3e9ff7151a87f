import { addDays } from './calendar';
import { isInUse, owesCleaning, taskPeriodOf, type TaskPeriod, type Period } from './cleaning';
import { cleaningOf, couldNotDoIn, type Story } from './entries/story';
import { taskStepsIn } from './entries/taskSteps';
import type { CleaningRecord, TempCheck } from './records';
import { isOpen, type Slot } from './schedule';
import { storeDateAt, storeMidnight, type CleaningTask, type StoreTimeline } from './setup';
import type { LoggedEntry } from './wire/log';

// What a screen shows, as pure functions of the schedule, the records and the time.

export interface CheckLine {
  slot: Slot;
  status: 'later' | 'due' | 'missed' | 'done';
  record: TempCheck | undefined;
  /** It is listed among the next day's checks. */
  fromYesterday?: boolean;
}

export interface CleaningLine {
  taskPeriod: TaskPeriod;
  status: 'todo' | 'missed' | 'done';
  record: CleaningRecord | undefined;
  /** What people entered about it, in order. */
  steps: LoggedEntry[];
  /** Why it could not be done, for as long as it is not. */
  reason: string | undefined;
}

export interface Progress {
  done: number;
  total: number;
}

export interface CheckGroups {
  due: CheckLine[];
  later: CheckLine[];
  missed: CheckLine[];
  done: CheckLine[];
  /** Of the windows that are open now. */
  round: Progress;
  /** When the first of the due windows closes. */
  closesAt: number | null;
  next: Slot | null;
}

export function progressOf(lines: { status: string }[]): Progress {
  return { done: lines.filter((line) => line.status === 'done').length, total: lines.length };
}

/** A record outranks the clock, so winding a tablet back does not reopen a slot. */
function checkLine(slot: Slot, record: TempCheck | undefined, now: number): CheckLine {
  if (record) return { slot: record, status: record.status, record };
  if (now < slot.dueAt) return { slot, status: 'later', record };
  return { slot, status: isOpen(slot, now) ? 'due' : 'missed', record };
}

/** Today's slots, and any of yesterday's that is still open or became missed today. `slots` is in order of due time. */
export function checkGroups(
  store: StoreTimeline,
  slots: Slot[],
  records: Map<string, TempCheck>,
  now: number,
): CheckGroups {
  const today = storeDateAt(store, now);
  const midnight = storeMidnight(store, today);
  const lines = slots.flatMap((slot): CheckLine[] => {
    const line = checkLine(slot, records.get(slot.id), now);
    if (slot.localDate === today || isOpen(slot, now)) return [line];
    const endedToday = slot.localDate < today && slot.windowEndsAt >= midnight;
    return endedToday && line.status === 'missed' ? [{ ...line, fromYesterday: true }] : [];
  });
  const having = (status: CheckLine['status']): CheckLine[] => lines.filter((line) => line.status === status);
  const due = having('due');
  return {
    due,
    later: having('later'),
    missed: having('missed'),
    done: having('done'),
    round: progressOf(lines.filter((line) => isOpen(line.slot, now))),
    closesAt: due[0]?.slot.windowEndsAt ?? null,
    next: slots.find((slot) => slot.dueAt > now) ?? null,
  };
}

/** Every slot of a day, with any record that the given schedule does not explain. */
export function checkLinesOn(date: string, slots: Slot[], records: Map<string, TempCheck>, now: number): CheckLine[] {
  const scheduled = new Set(slots.map((slot) => slot.id));
  const others = [...records.values()].filter((record) => record.localDate === date && !scheduled.has(record.id));
  return [...slots, ...others]
    .map((slot) => checkLine(slot, records.get(slot.id), now))
    .sort((a, b) => a.slot.dueAt - b.slot.dueAt);
}

/** A period's owed tasks, and any others that were done in it all the same. `listsAll` adds those that still could be. */
export function cleaningLines(
  store: StoreTimeline,
  tasks: CleaningTask[],
  period: Period,
  stories: Map<string, Story>,
  now: number,
  listsAll = owesCleaning(store, period),
): CleaningLine[] {
  return tasks.flatMap((task): CleaningLine[] => {
    const taskPeriod = taskPeriodOf(task, period);
    const story = stories.get(taskPeriod.id) ?? [];
    const record = cleaningOf(story);
    if (!record && !(listsAll && isInUse(task, period))) return [];
    const status = record?.status ?? (now < period.endsAt ? 'todo' : 'missed');
    const taskName = record?.taskName ?? taskPeriod.taskName;
    const reason = status === 'done' ? undefined : couldNotDoIn(story)?.reason;
    return [{ taskPeriod: { ...taskPeriod, taskName }, status, record, steps: taskStepsIn(story), reason }];
  });
}

/** A weekly task still to do after the day that it was planned for. It can be done until the week ends. */
export function isLate({ status, taskPeriod: { firstDate, weekday } }: CleaningLine, today: string): boolean {
  return status === 'todo' && weekday !== null && addDays(firstDate, weekday - 1) < today;
}
