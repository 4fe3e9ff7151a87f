import type { Slot } from '../schedule';
import type { Unit } from '../setup';
import type { CheckLine } from '../statuses';
import type { Reading } from './story';
import { bearsOnRun, byUnit, endsRun, unsafeRunOf, unsafeUnitsOf, type Recheck } from './unsafeRuns';

/** Each unit's readings from its last safe one on. Nothing before that can be in an unsafe run, whatever other pages hold. */
export function sinceLastSafe(readings: Reading[]): Reading[] {
  return [...byUnit(readings.filter(bearsOnRun)).values()].flatMap((ofUnit) => {
    const lastSafeAt = Math.max(...ofUnit.filter(endsRun).map(({ entry }) => entry.at));
    return ofUnit.filter(({ entry }) => entry.at >= lastSafeAt);
  });
}

export interface OutOfOrder {
  unit: Unit;
  /** When that was first said in this unsafe run. */
  since: number;
}

/** The units in use that were last said to be out of order, in the order of the round. */
export function outOfOrderOf(units: Unit[], readings: Reading[]): OutOfOrder[] {
  return unsafeUnitsOf(units, readings).flatMap(({ unit, run }) => {
    const said = run.filter(({ noReading }) => noReading === 'out_of_order');
    return said.at(-1) === run.at(-1) ? { unit, since: said[0].entry.at } : [];
  });
}

/** An extra reading that was taken during an unsafe run. `readings` may be of any units. */
export function isRecheck({ entry }: Reading, readings: Reading[]): boolean {
  const isEarlier = (other: Reading): boolean =>
    other.entry.unit?.unitId === entry.unit?.unitId && other.entry.at < entry.at;
  return entry.kind === 'extra' && unsafeRunOf(readings.filter(isEarlier)).length > 0;
}

/** A check that is due serves as its unit's recheck, so that nobody reads the unit twice. */
export function dueCheckOf(unit: Unit, due: CheckLine[]): Slot | undefined {
  return due.find(({ slot }) => slot.unitId === unit.id)?.slot;
}

/** How many readings staff owe now. */
export function dueCountOf(due: CheckLine[], rechecks: Recheck[], now: number): number {
  return due.length + rechecks.filter(({ unit, dueAt }) => dueAt <= now && !dueCheckOf(unit, due)).length;
}
