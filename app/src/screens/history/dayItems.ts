import { checkLinesOn, cleaningLines, progressOf, type CheckLine, type CleaningLine } from '@storelog/domain/statuses';
import { periodByKey, periodKeysShownOn, type Period } from '@storelog/domain/cleaning';
import { checksIn, entriesIn, storiesIn } from '@storelog/domain/entries/story';
import { slotsOn } from '@storelog/domain/schedule';
import { storeTimeAt, type StoreSetup } from '@storelog/domain/setup';
import { wasOnSiteOn, type VisitPublic } from '@storelog/domain/visits';
import type { ListedEntry, LogItem } from '@storelog/domain/wire/log';
import { counted } from '@storelog/domain/wording';
import { dayText } from '../../theme/format';

/** One row of a day's list. */
export type DayItem = { key: string } & (
  | { kind: 'title'; title: string; aside: string }
  | { kind: 'check'; line: CheckLine }
  | { kind: 'cleaning'; line: CleaningLine }
  | { kind: 'setAside'; entry: ListedEntry }
  | { kind: 'visit'; visit: VisitPublic; date: string }
);

function progressTitle(title: string, lines: { status: string }[]): DayItem {
  const { done, total } = progressOf(lines);
  return { kind: 'title', key: title, title, aside: `${done} of ${total} done` };
}

/** These lead their list, so that an unsafe reading among them is not overlooked. */
function setAsideItems(title: string, entries: ListedEntry[]): DayItem[] {
  const rows = entries
    .filter(({ setAside }) => setAside)
    .map((entry): DayItem => ({ kind: 'setAside', key: `${entry.recordId} ${entry.submissionId}`, entry }));
  return rows.length === 0 ? [] : [{ kind: 'title', key: title, title, aside: String(rows.length) }, ...rows];
}

/** A day's checks, a round at a time. */
export function checkItems({ store, units }: StoreSetup, date: string, items: LogItem[], now: number): DayItem[] {
  const lines = checkLinesOn(date, slotsOn(store, units, date), checksIn(items), now);
  const rounds = [...new Set(lines.map((line) => line.slot.dueAt))].flatMap((dueAt): DayItem[] => {
    const round = lines.filter((line) => line.slot.dueAt === dueAt);
    return [
      { ...progressTitle(`${storeTimeAt(store, dueAt)} checks`, round), key: String(dueAt) },
      ...round.map((line): DayItem => ({ kind: 'check', key: line.slot.id, line })),
    ];
  });
  const readings = entriesIn(items).filter((entry) => 'valueC' in entry);
  return [...setAsideItems('Set aside', readings), ...rounds];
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
  const entries = entriesIn(items).filter((entry) => !('valueC' in entry));
  return [...setAsideItems('Cleaning set aside', entries), ...periods];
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
