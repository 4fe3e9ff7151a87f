import type { StoreSetup } from '@storelog/domain/setup';
import type { Page } from '@storelog/domain/wire/log';
import { checkItems, cleaningItems, visitItems, type DayItem } from '../../history/dayItems';

export const RECORD_VIEWS = ['All', 'Needs attention', 'Checks', 'Cleaning', 'Visits'] as const;
export type RecordView = (typeof RECORD_VIEWS)[number];

export function isTrouble(item: DayItem): boolean {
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
function troubleIn(items: DayItem[]): DayItem[] {
  const kept = items.filter((item) => item.kind === 'title' || isTrouble(item));
  return kept.filter((item, index) => isTrouble(item) || (index + 1 < kept.length && isTrouble(kept[index + 1])));
}

/** A day as each view lists it. */
export function recordItems(setup: StoreSetup, date: string, day: Page, now: number): Record<RecordView, DayItem[]> {
  const checks = checkItems(setup, date, day.items, now);
  const cleaning = cleaningItems(setup, date, day.items, now);
  const visits = visitItems(setup, date, day.visits);
  const all = [...checks, ...cleaning, ...visits];
  return { All: all, 'Needs attention': troubleIn(all), Checks: checks, Cleaning: cleaning, Visits: visits };
}
