import { isUnsafe } from '../entries/unsafeRuns';
import type { UnitReading } from '../wire/unitReadings';
import type { Spot } from './paths';
import type { PlacedReading } from './trace';

/** A finger is aimed along the dates, and hides what is under it. */
const HEIGHT_WEIGHT = 0.4;
/** A mark that is under the fingertip counts as nearer than it is, or the line around it would always win. */
const MARK_WEIGHT = 0.4;
const FINGERTIP = 28;

export function keyOf({ recordId, submissionId }: UnitReading): string {
  return `${recordId} ${submissionId}`;
}

/** How many degrees a reading is outside its range. It is negative inside. */
export function excessOf({ valueC, minC, maxC }: UnitReading): number {
  return valueC === null ? -Infinity : Math.max(valueC - maxC, minC - valueC);
}

function leastBy<Item>(items: Item[], measure: (item: Item) => number): Item | undefined {
  const measures = items.map(measure);
  return items[measures.indexOf(measures.reduce((a, b) => Math.min(a, b), Infinity))];
}

/** The point that a touch means. */
export function pointAt(points: PlacedReading[], touch: Spot): PlacedReading | undefined {
  return leastBy(points, ({ x, y, reading }) => {
    const isMark = (reading.outOfRange || reading.valueC === null) && Math.hypot(x - touch.x, y - touch.y) <= FINGERTIP;
    return Math.hypot(x - touch.x, (y - touch.y) * HEIGHT_WEIGHT) * (isMark ? MARK_WEIGHT : 1);
  });
}

/** What the chart was opened from. */
export interface Focus {
  date?: string;
  recordId?: string;
}

/** The reading to show before any touch: the worst of that record or date, or else the latest. */
export function firstShown(readings: UnitReading[], { date, recordId }: Focus): UnitReading | undefined {
  const about = readings.filter((reading) => (recordId ? reading.recordId === recordId : reading.localDate === date));
  return leastBy(about.filter(isUnsafe), (reading) => -excessOf(reading)) ?? about.at(-1) ?? readings.at(-1);
}
