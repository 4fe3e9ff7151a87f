import type { UnitReading } from '../wire/unitReadings';

/** How many there are of each thing that the chart draws. `values` includes the unsafe ones. */
export interface Tally {
  values: number;
  unsafe: number;
  missed: number;
  noReading: number;
  outOfOrder: number;
  /** Absent if there is no value. */
  extent?: { lowestC: number; highestC: number };
}

export function tallyOf(readings: UnitReading[]): Tally {
  const count = (holds: (reading: UnitReading) => boolean): number => readings.filter(holds).length;
  const values = readings.flatMap(({ valueC }) => valueC ?? []).sort((a, b) => a - b);
  return {
    values: values.length,
    unsafe: count(({ outOfRange }) => outOfRange),
    missed: count(({ kind }) => kind === 'missed'),
    noReading: count(({ noReading }) => noReading !== null && noReading !== 'out_of_order'),
    outOfOrder: count(({ noReading }) => noReading === 'out_of_order'),
    extent: values.length > 0 ? { lowestC: values[0], highestC: values[values.length - 1] } : undefined,
  };
}
