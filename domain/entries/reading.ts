import { CLOCK_SKEW, isOnTime } from '../clocks';
import { needsNote } from '../readings';
import { CHECK_WINDOW, isOpen, parseSlotId, slotsAround, unitSlotsOn, type Slot } from '../schedule';
import { recentRevisions, storeDateAt, zoneOf, type StoreSetup, type StoreTimeline, type Unit } from '../setup';
import { instantOf } from '../time';
import type { EntryOf } from '../wire/entries';
import type { Verdict } from '../wire/log';
import { slotFiling, unitAsAt } from './filing';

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

function refusalOf({ at, valueC, correctiveAction }: Reading, slot: Slot, unit: Unit): Verdict['refusal'] {
  if (!isOnTime(at, slot.dueAt, slot.windowEndsAt)) return 'outside_window';
  return !correctiveAction && needsNote(valueC, unit, slot.dueAt) ? 'note_required' : null;
}

function slotVerdict(reading: Reading, { store, units }: StoreSetup): Verdict {
  const { unitId, localDate } = parseSlotId(reading.slotId)!;
  const asNamed = { storeId: store.id, period: localDate, recordId: reading.slotId, localDate };
  const unit = units.find(({ id }) => id === unitId);
  if (!unit) return { ...asNamed, refusal: 'not_found' };
  const slot = slotFor(store, unit, reading, localDate);
  if (!slot) return { ...asNamed, unit: unitAsAt(unit, reading.at), refusal: 'not_scheduled' };
  return { ...slotFiling(slot), localDate: slot.localDate, refusal: refusalOf(reading, slot, unit) };
}

/** A tablet that is days ahead names a check to come. What it measured must not wait for that date to be seen. */
export function readingVerdict(reading: Reading, setup: StoreSetup): Verdict {
  const verdict = slotVerdict(reading, setup);
  if (!verdict.refusal) return verdict;
  const takenOn = storeDateAt(setup.store, reading.at);
  return takenOn < verdict.localDate ? { ...verdict, localDate: takenOn } : verdict;
}
