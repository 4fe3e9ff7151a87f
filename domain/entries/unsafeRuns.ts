import { groupedBy } from '../lists';
import { isOutOfRange } from '../readings';
import type { Unit } from '../setup';
import { MINUTE } from '../time';
import type { Reading } from './story';

export const RECHECK_AFTER = 30 * MINUTE;

export function isUnsafe({ outOfRange, noReading }: Pick<Reading, 'outOfRange' | 'noReading'>): boolean {
  return outOfRange || noReading === 'out_of_order';
}

/** The corrections that replaced an unsafe value, oldest first. */
export function correctionsFromUnsafe({ entry, corrections }: Reading): Reading['corrections'] {
  return corrections.filter(({ fromC }) => entry.unit && isOutOfRange(fromC, entry.unit));
}

/** A correction into range does not put a reading out of head office's sight. */
export function wasEverUnsafe(reading: Reading): boolean {
  return isUnsafe(reading) || correctionsFromUnsafe(reading).length > 0;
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

export interface Run {
  /** In order of time. The first is unsafe, and any other is unsafe or a defrost. */
  readings: Reading[];
  endedBy: Reading | null;
}

/** Every unsafe run in one unit's readings. */
export function runsIn(all: Reading[]): Run[] {
  // Of two readings at one instant the safe one goes first, so that the unsafe one stands.
  const inOrder = all
    .filter(bearsOnRun)
    .sort((a, b) => a.entry.at - b.entry.at || Number(endsRun(b)) - Number(endsRun(a)));
  const runs: Run[] = [];
  for (const reading of inOrder) {
    const run = runs.at(-1);
    if (!run || run.endedBy) {
      if (isUnsafe(reading)) runs.push({ readings: [reading], endedBy: null });
    } else if (endsRun(reading)) run.endedBy = reading;
    else run.readings.push(reading);
  }
  return runs;
}

export function lastUnsafeIn({ readings }: Run): Reading {
  return readings.filter(isUnsafe).at(-1)!;
}

/** Of one unit's readings, those since it turned unsafe, in order of time. Empty if it is safe or not in use. */
export function unsafeRunOf(readings: Reading[]): Reading[] {
  const last = runsIn(readings).at(-1);
  return last && !last.endedBy ? last.readings : [];
}

export function byUnit(readings: Reading[]): Map<string | undefined, Reading[]> {
  return groupedBy(readings, ({ entry }) => entry.unit?.unitId);
}

/** The units in use whose unsafe run goes on, in the order of the round. */
export function unsafeUnitsOf(units: Unit[], readings: Reading[]): { unit: Unit; run: Reading[] }[] {
  const ofUnit = byUnit(readings);
  return units
    .map((unit) => ({ unit, run: unit.archived ? [] : unsafeRunOf(ofUnit.get(unit.id) ?? []) }))
    .filter(({ run }) => run.length > 0);
}

export interface Recheck {
  unit: Unit;
  run: Reading[];
  /** It can be taken sooner, and is never missed. */
  dueAt: number;
}

/** The units in use that need a recheck, in the order of the round. */
export function rechecksOf(units: Unit[], readings: Reading[]): Recheck[] {
  return unsafeUnitsOf(units, readings).flatMap(({ unit, run }) => {
    const last = run.at(-1)!;
    return last.noReading !== 'out_of_order' ? { unit, run, dueAt: last.entry.at + RECHECK_AFTER } : [];
  });
}
