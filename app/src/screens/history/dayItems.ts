import { periodByKey, periodKeysShownOn, type Period } from '@storelog/domain/cleaning';
import { dayText } from '@storelog/domain/dateWording';
import { entriesIn, storiesIn } from '@storelog/domain/entries/story';
import { identityOf } from '@storelog/domain/entries/verdict';
import type { Cell, Round, UnitDay } from '@storelog/domain/grid';
import type { Slot } from '@storelog/domain/schedule';
import type { StoreSetup } from '@storelog/domain/setup';
import { cleaningLines, progressOf, type CleaningLine } from '@storelog/domain/statuses';
import { wasOnSiteOn, type VisitPublic } from '@storelog/domain/visits';
import type { ListedEntry, LogItem } from '@storelog/domain/wire/log';
import { counted } from '@storelog/domain/wording';

/** One row of a day's list. */
export type DayItem = { key: string } & (
  | { kind: 'title'; title: string; aside?: string }
  | { kind: 'rounds'; rounds: Round[] }
  | { kind: 'unit'; unit: UnitDay; columns?: Round[] }
  | { kind: 'gridEnd' }
  | { kind: 'entry'; entry: ListedEntry; cell?: Cell; asEntered?: boolean }
  | { kind: 'missed'; slots: Slot[] }
  | { kind: 'cleaning'; line: CleaningLine }
  | { kind: 'visit'; visit: VisitPublic; date: string }
);

export function titled(title: string, rows: DayItem[]): DayItem[] {
  return rows.length === 0 ? [] : [{ kind: 'title', key: title, title }, ...rows];
}

function progressTitle(title: string, lines: { status: string }[]): DayItem {
  const { done, total } = progressOf(lines);
  return { kind: 'title', key: title, title, aside: `${done} of ${total} done` };
}

function periodTitle({ frequency, firstDate, lastDate }: Period, date: string): string {
  if (frequency === 'daily') return 'Daily cleaning';
  return lastDate < date ? `Week ended ${dayText(lastDate)}` : `Week of ${dayText(firstDate)}`;
}

export function cleaningItems({ store, tasks }: StoreSetup, date: string, items: LogItem[], now: number): DayItem[] {
  const stories = storiesIn(items);
  const periods = periodKeysShownOn(date).flatMap((periodKey): DayItem[] => {
    const period = periodByKey(store, periodKey);
    const lines = cleaningLines(store, tasks, period, stories, now);
    if (lines.length === 0) return [];
    return [
      progressTitle(periodTitle(period, date), lines),
      ...lines.map((line): DayItem => ({ kind: 'cleaning', key: line.taskPeriod.id, line })),
    ];
  });
  const setAside = entriesIn(items)
    .filter((entry) => entry.setAside && !('valueC' in entry))
    .map((entry): DayItem => ({ kind: 'entry', key: identityOf(entry), entry }));
  return [...titled('Cleaning set aside', setAside), ...periods];
}

/** Everyone who was on site that day, including those who had signed in before it. */
export function visitItems({ store }: StoreSetup, date: string, visits: VisitPublic[]): DayItem[] {
  const present = visits.filter((visit) => wasOnSiteOn(store, visit, date));
  const groups = {
    'Signed in': present.filter((visit) => visit.localDate === date),
    'From an earlier day': present.filter((visit) => visit.localDate < date),
  };
  return Object.entries(groups)
    .filter(([, group]) => group.length > 0)
    .flatMap(([title, group]): DayItem[] => [
      { kind: 'title', key: title, title, aside: counted(group.length, 'visitor') },
      ...group.map((visit): DayItem => ({ kind: 'visit', key: visit.id, visit, date })),
    ]);
}
