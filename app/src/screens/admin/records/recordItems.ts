import { standingRecords } from '@storelog/domain/records';
import type { StoreSetup } from '@storelog/domain/setup';
import type { DayRecords, SetAsideEntry } from '@storelog/domain/wire/answers';
import { checkItems, cleaningItems, visitItems, type DayItem } from '../../history/dayItems';

export type RecordItem = DayItem | { key: string; kind: 'setAside'; entry: SetAsideEntry };

export const RECORD_VIEWS = ['All', 'Needs attention', 'Checks', 'Cleaning', 'Visits'] as const;
export type RecordView = (typeof RECORD_VIEWS)[number];

function setAsideItems(entries: SetAsideEntry[]): RecordItem[] {
  if (entries.length === 0) return [];
  return [
    { kind: 'title', key: 'set aside', title: 'Set aside', aside: String(entries.length) },
    ...entries.map((entry): RecordItem => ({
      kind: 'setAside',
      key: `${entry.recordId} ${entry.sent.submissionId}`,
      entry,
    })),
  ];
}

export function isTrouble(item: RecordItem): boolean {
  switch (item.kind) {
    case 'title':
      return false;
    case 'check':
      return item.line.status === 'missed' || item.line.record?.outOfRange === true;
    case 'cleaning':
      return item.line.status === 'missed';
    case 'visit':
      return item.visit.cardExpired || (item.visit.emailStatus === 'failed' && !item.visit.erased);
    case 'setAside':
      return true;
  }
}

/** Keeps a title only if some trouble comes under it. */
function troubleIn(items: RecordItem[]): RecordItem[] {
  const kept = items.filter((item) => item.kind === 'title' || isTrouble(item));
  return kept.filter((item, index) => isTrouble(item) || (index + 1 < kept.length && isTrouble(kept[index + 1])));
}

/** A day as each view lists it. Set-aside entries lead, so that none is overlooked. */
export function recordItems(
  setup: StoreSetup,
  date: string,
  day: DayRecords,
  setAside: SetAsideEntry[],
  now: number,
): Record<RecordView, RecordItem[]> {
  const checks = checkItems(setup, date, standingRecords(day.checks), now);
  const taskPeriods = cleaningItems(setup, date, standingRecords(day.cleaning), now);
  const visits = visitItems(setup, date, day.visits);
  const all = [...setAsideItems(setAside), ...checks, ...taskPeriods, ...visits];
  return {
    All: all,
    'Needs attention': troubleIn(all),
    Checks: [...setAsideItems(setAside.filter(({ kind }) => kind === 'check')), ...checks],
    Cleaning: [...setAsideItems(setAside.filter(({ kind }) => kind === 'cleaning')), ...taskPeriods],
    Visits: visits,
  };
}
