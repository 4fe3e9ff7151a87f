import { groupedBy } from '../lists';
import { DAY } from '../time';
import type { UnitReading } from '../wire/unitReadings';
import { pathThrough, type Spot } from './paths';

export interface PlacedReading extends Spot {
  reading: UnitReading;
}

/** A gap that is narrower than this would only make the line look frayed. */
const LEAST_GAP = 8;
const LONGEST_SILENCE = 2 * DAY;
const COLUMN_WIDTH = 3;

/** Runs of values with nothing unknown between them. A set-aside reading is no part of the line. */
function runsOf(points: PlacedReading[]): PlacedReading[][] {
  const runs: PlacedReading[][] = [];
  let last: PlacedReading | undefined;
  let isBroken = false;
  for (const point of points) {
    if (point.reading.setAside) continue;
    if (point.reading.valueC === null) {
      isBroken = true;
      continue;
    }
    isBroken ||= last !== undefined && point.reading.at - last.reading.at > LONGEST_SILENCE;
    if (!last || (isBroken && point.x - last.x >= LEAST_GAP)) runs.push([point]);
    else runs[runs.length - 1].push(point);
    [last, isBroken] = [point, false];
  }
  return runs;
}

/** Keeps both ends, and the highest and lowest of each narrow column, so that no peak is lost. */
function thinned(run: PlacedReading[]): PlacedReading[] {
  const kept = new Set([run[0], run[run.length - 1]]);
  for (const column of groupedBy(run, ({ x }) => Math.floor(x / COLUMN_WIDTH)).values()) {
    kept.add(column.reduce((a, b) => (b.y < a.y ? b : a)));
    kept.add(column.reduce((a, b) => (b.y > a.y ? b : a)));
  }
  return run.filter((point) => kept.has(point));
}

/** The line, the bridges over its gaps, and the points that are too far from any other to be seen as a line. */
export function traceOf(points: PlacedReading[]): { line: string; gaps: string; lone: PlacedReading[] } {
  const runs = runsOf(points);
  const isShort = (run: PlacedReading[]): boolean => run[run.length - 1].x - run[0].x < COLUMN_WIDTH;
  return {
    line: runs.map((run) => (run.length > 1 ? pathThrough(thinned(run)) : '')).join(''),
    gaps: runs
      .slice(1)
      .map((run, index) => pathThrough([runs[index].at(-1)!, run[0]]))
      .join(''),
    lone: runs.filter(isShort).flat(),
  };
}
