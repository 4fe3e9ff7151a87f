import { CLOCK_SKEW, earliestTime, isOnTime } from '../clocks';
import { needsNote } from '../readings';
import { CHECK_WINDOW, isOpen, parseSlotId, slotsAround, unitSlotsOn, type Slot } from '../schedule';
import { asAt, recentRevisions, storeDateAt, zoneOf, type StoreSetup, type StoreTimeline, type Unit } from '../setup';
import { instantOf } from '../time';
import type { EntryOf } from '../wire/entries';
import type { Verdict } from '../wire/log';
import { ownFiling, slotFiling, unitAsAt } from './filing';

type Reading = EntryOf<'reading'>;

/** Until when a corrective action may be finished, once Save was tapped inside the window. */
export function noteDeadline(slot: Slot): number {
  return slot.windowEndsAt + CLOCK_SKEW;
}

/** Whether a tablet that missed a recent edit would have shown this check as due. */
function seemedDue(store: StoreTimeline, unit: Unit, { slotId, at }: Reading): boolean {
  const { localDate, checkTime } = parseSlotId(slotId)!;
  const dueTimes = recentRevisions(store.history, at).map((then) =>
    instantOf(zoneOf(store, then), localDate, checkTime),
  );
  return (
    recentRevisions(unit.history, at).some(({ checkTimes }) => checkTimes.includes(checkTime)) &&
    dueTimes.some((dueAt) => isOnTime(at, dueAt, dueAt + CHECK_WINDOW))
  );
}

/** The slot that the reading names or, if head office has moved that check, the one whose window holds the reading. */
function slotFor(store: StoreTimeline, unit: Unit, reading: Reading, localDate: string): Slot | undefined {
  const holds = (slot: Slot): boolean => isOnTime(reading.at, slot.dueAt, slot.windowEndsAt);
  const named = unitSlotsOn(store, unit, localDate).find(({ id }) => id === reading.slotId);
  if ((named && holds(named)) || !seemedDue(store, unit, reading)) return named;
  const slots = slotsAround(store, [unit], localDate);
  return slots.find((slot) => isOpen(slot, reading.at)) ?? slots.find(holds) ?? named;
}

/** A unit that is out of range or out of order needs a corrective action. `rangeAt` is when its range counts from. */
export function noteRefusal(
  measured: Pick<Reading, 'valueC' | 'noReading' | 'correctiveAction'>,
  unit: Unit,
  rangeAt: number,
): Verdict['refusal'] {
  const { valueC, noReading, correctiveAction } = measured;
  const isNeeded = valueC === null ? noReading === 'out_of_order' : needsNote(valueC, unit, rangeAt);
  return isNeeded && !correctiveAction ? 'note_required' : null;
}

function slotVerdict(reading: Reading, { store, units }: StoreSetup): Verdict {
  const { unitId, localDate } = parseSlotId(reading.slotId)!;
  const asNamed = { storeId: store.id, period: localDate, recordId: reading.slotId, localDate };
  const unit = units.find(({ id }) => id === unitId);
  if (!unit) return { ...asNamed, refusal: 'not_found' };
  const slot = slotFor(store, unit, reading, localDate);
  if (!slot) return { ...asNamed, unit: unitAsAt(unit, reading.at), refusal: 'not_scheduled' };
  const onTime = isOnTime(reading.at, slot.dueAt, slot.windowEndsAt);
  const refusal = onTime ? noteRefusal(reading, unit, slot.dueAt) : 'outside_window';
  return Object.assign(slotFiling(slot), { localDate: slot.localDate, refusal });
}

/** It belongs to no slot, so it can be taken at any time and clears no miss. */
export function extraVerdict(extra: EntryOf<'extra'>, { store, units }: StoreSetup): Verdict {
  const unit = units.find(({ id }) => id === extra.unitId);
  if (!unit) return { ...ownFiling(extra, store), refusal: 'not_found' };
  const refusal = asAt(unit.history, extra.at).archived ? 'not_scheduled' : noteRefusal(extra, unit, extra.at);
  return { ...ownFiling(extra, store), unit: unitAsAt(unit, extra.at), refusal };
}

/** A tablet that is days ahead names a check to come. What it measured must not wait for that date to be seen. */
export function readingVerdict(reading: Reading, setup: StoreSetup): Verdict {
  const verdict = slotVerdict(reading, setup);
  if (!verdict.refusal || reading.at < earliestTime(setup.store)) return verdict;
  const takenOn = storeDateAt(setup.store, reading.at);
  return takenOn < verdict.localDate ? { ...verdict, localDate: takenOn } : verdict;
}
