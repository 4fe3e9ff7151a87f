import { hasMoreToTell } from '../grid';
import type { UnitReading } from '../wire/unitReadings';

/** One reading, or several in a row that say the same. In order of time, and never empty. */
export type Exception = UnitReading[];

function isException(reading: UnitReading): boolean {
  return reading.kind !== 'reading' || reading.setAside !== null || hasMoreToTell(reading);
}

function saysTheSame(a: UnitReading, b: UnitReading): boolean {
  const hasNoValue = [a, b].every(({ valueC, setAside }) => valueC === null && !setAside);
  return hasNoValue && a.noReading === b.noReading && a.correctiveAction === b.correctiveAction;
}

/** Newest first. Misses or No readings in a row are one, so that a lost week does not bury an unsafe reading. */
export function exceptionsIn(readings: UnitReading[]): Exception[] {
  const exceptions: Exception[] = [];
  for (const [index, reading] of readings.entries()) {
    if (!isException(reading)) continue;
    if (index > 0 && saysTheSame(readings[index - 1], reading)) exceptions[exceptions.length - 1].push(reading);
    else exceptions.push([reading]);
  }
  return exceptions.reverse();
}
