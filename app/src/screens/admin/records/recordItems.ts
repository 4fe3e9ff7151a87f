import { wasEverUnsafe } from '@storelog/domain/entries/unsafeRuns';
import { gridOf } from '@storelog/domain/grid';
import type { StoreSetup } from '@storelog/domain/setup';
import type { AttentionKind } from '@storelog/domain/wire/attention';
import type { OfficeDay } from '../../../state/office/officeApi';
import { checkItems, entryItems, inOrderOfTime, missedItems } from '../../history/checkItems';
import { cleaningItems, visitItems, type DayItem } from '../../history/dayItems';

export const RECORD_VIEWS = ['All', 'Trouble', 'Checks', 'Cleaning', 'Visits', 'Timeline'] as const;
export type RecordView = (typeof RECORD_VIEWS)[number];

/** The view that holds what each kind of item is about. */
export const VIEW_OF_KIND: Record<AttentionKind, RecordView> = {
  unsafe: 'Checks',
  missed_checks: 'Checks',
  missed_cleaning: 'Cleaning',
  no_reading: 'Checks',
  set_aside: 'Trouble',
  expired_card: 'Visits',
};

function isTrouble(item: DayItem): boolean {
  switch (item.kind) {
    case 'missed':
      return true;
    case 'entry':
      return item.entry.setAside !== null || (item.cell?.reading !== undefined && wasEverUnsafe(item.cell.reading));
    case 'cleaning':
      return item.line.status === 'missed';
    case 'visit':
      return item.visit.cardExpired || (item.visit.emailStatus === 'failed' && !item.visit.erased);
    default:
      return false;
  }
}

/** Each missed check counts, though a round's share a row. */
export function troubleCount(items: DayItem[]): number {
  return items.filter(isTrouble).reduce((sum, item) => sum + (item.kind === 'missed' ? item.slots.length : 1), 0);
}

/** Keeps a title only if some trouble comes under it. */
function troubleIn(items: DayItem[]): DayItem[] {
  const kept = items.filter((item) => item.kind === 'title' || isTrouble(item));
  return kept.filter((item, index) => isTrouble(item) || (index + 1 < kept.length && isTrouble(kept[index + 1])));
}

/** A day as each view lists it. `room` is how many rounds fit side by side. */
export function recordItems(
  setup: StoreSetup,
  date: string,
  day: OfficeDay,
  now: number,
  room: number,
): Record<RecordView, DayItem[]> {
  const grid = gridOf(setup, date, day.items, now, day.dayBefore);
  const checks = checkItems(grid, day.items, room);
  const cleaning = cleaningItems(setup, date, day.items, now);
  const visits = visitItems(setup, date, day.visits);
  const all = [...checks, ...cleaning, ...visits];
  const timeline = inOrderOfTime([
    ...entryItems(grid, day.items)
      // A week's page has other days' entries too.
      .filter(({ entry }) => entry.period === date || entry.localDate === date)
      .map((item) => ({ ...item, asEntered: true })),
    ...missedItems(grid),
    ...cleaning.filter((item) => item.kind === 'cleaning' && isTrouble(item) && item.line.taskPeriod.lastDate === date),
    ...visits.filter((item) => item.kind === 'visit' && item.visit.localDate === date),
  ]);
  return {
    All: all,
    Trouble: troubleIn(all),
    Checks: checks,
    Cleaning: cleaning,
    Visits: visits,
    Timeline: timeline,
  };
}
