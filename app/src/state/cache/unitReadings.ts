import { createSelector } from '@reduxjs/toolkit';
import { addDays, datesFrom } from '@storelog/domain/calendar';
import type { DateRange } from '@storelog/domain/dateSpans';
import { slotFiling } from '@storelog/domain/entries/filing';
import { missedMarkFor, SERVER_DEVICE } from '@storelog/domain/entries/missed';
import { recentDates } from '@storelog/domain/entries/pages';
import { isEntry } from '@storelog/domain/entries/story';
import { unitReadingsIn } from '@storelog/domain/entries/unitReadings';
import { unitSlotsOn } from '@storelog/domain/schedule';
import type { StoreTimeline, Unit } from '@storelog/domain/setup';
import type { LogItem } from '@storelog/domain/wire/log';
import type { UnitReading } from '@storelog/domain/wire/unitReadings';
import { selectDayKnown, selectPages, selectWrites } from '../selectors';
import { signedCall } from '../session/signedCall';
import type { AppThunk, RootState } from '../store';

/** Every page that the tablet has anything of, its queue included. */
export const selectHeldPeriods = createSelector([selectPages, selectWrites], (pages, writes) => [
  ...new Set([...pages.keys(), ...writes.flatMap((write) => (write.kind === 'entry' ? write.entry.period : []))]),
]);

/** The first of the days up to today that the tablet holds without a break, as far back as `earliest`. */
export function selectHeldFrom(state: RootState, today: string, earliest = recentDates(today).at(-1)!): string {
  let from = today;
  while (from > earliest && selectDayKnown(state, addDays(from, -1))) from = addDays(from, -1);
  return from;
}

/** A tablet queues no missed marks, so its misses follow from the schedule and its own clock. */
export function heldUnitReadings(
  store: StoreTimeline,
  unit: Unit,
  items: LogItem[],
  { from, to }: DateRange,
  now: number,
): UnitReading[] {
  const marks = datesFrom(from, to)
    .flatMap((date) => unitSlotsOn(store, unit, date))
    .map((slot) => missedMarkFor(slotFiling(slot), SERVER_DEVICE, null));
  const standing = [...items, ...marks].filter((item) => isEntry(item) || (item.slot && item.slot.windowEndsAt <= now));
  return unitReadingsIn(standing, unit.id).filter(({ localDate }) => from <= localDate && localDate <= to);
}

export function fetchUnitReadings(unitId: string, range: DateRange, signal: AbortSignal): AppThunk<UnitReading[]> {
  return signedCall({ url: `/units/${unitId}/readings`, params: { ...range, with: 'missed' }, signal });
}
