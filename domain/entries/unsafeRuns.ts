import { groupedBy } from '../lists';
import { isOutOfRange } from '../readings';
import type { Unit } from '../setup';
import { MINUTE } from '../time';
import type { Reading } from './story';

export const RECHECK_AFTER = 30 * MINUTE;

export function isUnsafe({ outOfRange, noReading }: Pick<Reading, 'outOfRange' | 'noReading'>): boolean {
  return outOfRange || noReading === 'out_of_order';
}

/** A correction into range does not put a reading out of head office's sight. */
export function wasEverUnsafe(reading: Reading): boolean {
  const { entry, corrections } = reading;
  return isUnsafe(reading) || corrections.some(({ fromC }) => entry.unit && isOutOfRange(fromC, entry.unit));
}

/** A defrost says nothing about the food, so it ends nothing. */
export function endsRun(reading: Reading): boolean {
  return !isUnsafe(reading) && reading.noReading !== 'defrost';
}

/**
 * A clock that ran ahead must not get the last word. A reading that is still dated in the future has no place in a run.
 * One that was set aside and dated at its arrival may be older than the run that it would end.
 */
export function bearsOnRun(reading: Reading): boolean {
  const { refusal, at, receivedAt, clockCorrectionMs } = reading.entry;
  const isDatedAtArrival = refusal !== null && at === receivedAt && clockCorrectionMs < 0;
  return refusal !== 'wrong_clock' && !(isDatedAtArrival && endsRun(reading));
}

/** Of one unit's readings, those since it turned unsafe, in order of time. Empty if it is safe or not in use. */
export function unsafeRunOf(all: Reading[]): Reading[] {
  const readings = all.filter(bearsOnRun);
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
