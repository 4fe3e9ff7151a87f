import { groupedBy } from '../lists';
import type { Unit } from '../setup';
import { MINUTE } from '../time';
import type { Reading } from './story';

export const RECHECK_AFTER = 30 * MINUTE;

export function isUnsafe({ outOfRange, noReading }: Pick<Reading, 'outOfRange' | 'noReading'>): boolean {
  return outOfRange || noReading === 'out_of_order';
}

/** A defrost says nothing about the food, so it ends nothing. */
export function endsRun(reading: Reading): boolean {
  return !isUnsafe(reading) && reading.noReading !== 'defrost';
}

/** Of one unit's readings, those since it turned unsafe, in order of time. Empty if it is safe or not in use. */
export function unsafeRunOf(all: Reading[]): Reading[] {
  // One that is dated in the future would have the last word until that date.
  const readings = all.filter(({ entry }) => entry.refusal !== 'wrong_clock');
  const lastSafeAt = readings.reduce((latest, each) => (endsRun(each) ? Math.max(latest, each.entry.at) : latest), 0);
  const since = readings
    .filter((each) => each.entry.at >= lastSafeAt && !endsRun(each))
    .sort((a, b) => a.entry.at - b.entry.at);
  const start = since.findIndex(isUnsafe);
  return start < 0 ? [] : since.slice(start);
}

export interface Recheck {
  unit: Unit;
  run: Reading[];
  /** It can be taken sooner, and is never missed. */
  dueAt: number;
}

/** The units in use that need a recheck, in the order of the round. */
export function rechecksOf(units: Unit[], readings: Reading[]): Recheck[] {
  const byUnit = groupedBy(readings, ({ entry }) => entry.unit?.unitId);
  return units.flatMap((unit) => {
    const run = unit.archived ? [] : unsafeRunOf(byUnit.get(unit.id) ?? []);
    const last = run.at(-1);
    return last && last.noReading !== 'out_of_order' ? { unit, run, dueAt: last.entry.at + RECHECK_AFTER } : [];
  });
}
