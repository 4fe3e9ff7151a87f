import { isOwed, parseCleaningId, periodByKey, taskPeriodOf, taskPeriodsEndingBetween } from '../cleaning';
import { parseSlotId, slotsEndingBetween, unitSlotsOn } from '../schedule';
import type { StoreSetup } from '../setup';
import type { Filing, LoggedEntry, MissedMark } from '../wire/log';
import { slotFiling, taskFiling } from './filing';
import { recordOf, type Story } from './story';

/** The `deviceId` of the marks that the server's own sweep writes. */
export const SERVER_DEVICE = 'server';

export function missedMarkFor(filing: Filing, deviceId: string, receivedAt: number | null): MissedMark {
  return { kind: 'missed', deviceId, receivedAt, ...filing };
}

/** The owed slots and task periods that end after `after` and no later than `until`: what a sweep has to look at. */
export function endingBetween({ store, units, tasks }: StoreSetup, after: number, until: number): Filing[] {
  return [
    ...slotsEndingBetween(store, units, after, until).map(slotFiling),
    ...taskPeriodsEndingBetween(store, tasks, after, until).map(taskFiling),
  ];
}

export interface MarkVerdict {
  filing: Filing;
  refusal: 'not_found' | 'not_scheduled' | 'too_early' | null;
}

export function missedCheckVerdict(recordId: string, { store, units }: StoreSetup, now: number): MarkVerdict {
  const { unitId, localDate } = parseSlotId(recordId)!;
  const unit = units.find(({ id }) => id === unitId);
  const slot = unit && unitSlotsOn(store, unit, localDate).find(({ id }) => id === recordId);
  if (slot) return { filing: slotFiling(slot), refusal: now < slot.windowEndsAt ? 'too_early' : null };
  return { filing: { storeId: store.id, period: localDate, recordId }, refusal: unit ? 'not_scheduled' : 'not_found' };
}

export function missedCleaningVerdict(recordId: string, { store, tasks }: StoreSetup, now: number): MarkVerdict {
  const { taskId, periodKey } = parseCleaningId(recordId)!;
  const task = tasks.find(({ id }) => id === taskId);
  if (!task) return { filing: { storeId: store.id, period: periodKey, recordId }, refusal: 'not_found' };
  const period = periodByKey(store, periodKey);
  const filing = taskFiling(taskPeriodOf(task, period));
  if (now < period.endsAt) return { filing, refusal: 'too_early' };
  return { filing, refusal: isOwed(store, task, period) ? null : 'not_scheduled' };
}

/** The mark that a task is owed if an entry leaves it undone after its period has ended, when the sweep may have passed. */
export function markLeftBy(entry: LoggedEntry, story: Story, setup: StoreSetup, now: number): MissedMark | undefined {
  if (!entry.task || entry.refusal || recordOf(story)) return undefined;
  const { filing, refusal } = missedCleaningVerdict(entry.recordId, setup, now);
  return refusal ? undefined : missedMarkFor(filing, SERVER_DEVICE, now);
}
