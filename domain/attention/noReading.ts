import { daysBetween } from '../calendar';
import type { Reading } from '../entries/story';
import { unitSlotsOn } from '../schedule';
import type { StoreTimeline, Unit, UnitType } from '../setup';
import type { UnitTrouble } from './trouble';
import type { UnitLog } from './UnitLog';

/** Hot units are often off all day. These should never be. */
const ALWAYS_ON: UnitType[] = ['fridge', 'freezer', 'coolroom'];

/** A pair across midnight belongs to the date of the second. */
function defrostsInARow(readings: Reading[], date: string): Reading[] {
  return readings.flatMap((second, index) => {
    const first = readings[index - 1];
    if (second.entry.localDate !== date || second.noReading !== 'defrost' || first?.noReading !== 'defrost') return [];
    return Math.abs(daysBetween(first.entry.localDate, date)) <= 1 ? [first, second] : [];
  });
}

function unusedAllDay(readings: Reading[], store: StoreTimeline, unit: Unit, date: string): Reading[] {
  const unused = readings.filter(
    ({ entry, noReading }) => noReading === 'not_in_use' && entry.slot && entry.localDate === date,
  );
  if (unused.length === 0) return [];
  const said = new Set(unused.map(({ entry }) => entry.recordId));
  const slots = unitSlotsOn(store, unit, date);
  return slots.every(({ id, unitType }) => said.has(id) && ALWAYS_ON.includes(unitType)) ? unused : [];
}

/** A unit's items of No readings on these dates. The log must hold the days either side of each, too. */
export function noReadingOn(dates: Set<string>, store: StoreTimeline, unit: Unit, log: UnitLog): UnitTrouble[] {
  if (log.readings.every(({ noReading }) => !noReading)) return [];
  // Two tablets that tell of one defrost do not make it two.
  const standing = log.readings.filter((reading) => !log.shown(reading).setAside);
  return [...dates].flatMap((date): UnitTrouble[] => {
    const found = new Set([...defrostsInARow(standing, date), ...unusedAllDay(standing, store, unit, date)]);
    const readings = standing.filter((reading) => found.has(reading));
    const last = readings.at(-1)?.entry;
    if (!last) return [];
    const shown = readings.map((reading) => log.shown(reading));
    return [{ kind: 'no_reading', storeId: store.id, date, unit: last.unit!, readings: shown, until: last.at }];
  });
}
