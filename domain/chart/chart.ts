import type { StoreTimeline, Unit } from '../setup';
import type { UnitReading } from '../wire/unitReadings';
import { celsiusText } from '../wording';
import { bandOf, rangesBetween } from './band';
import { dateAxisOf, type DateAxis } from './dateAxis';
import { marksAt } from './paths';
import { excessOf } from './picking';
import { traceOf, type PlacedReading } from './trace';
import { valueAxisOf, type ValueAxis } from './valueAxis';

/** Room for labels of up to 14 points. */
const MARGIN = { left: 44, right: 10, top: 12, bottom: 24 };
const LANE_HEIGHT = 16;
/** Safe readings get a dot each while they average this far apart. */
const DOT_SPACING = 7;
const AXIS_MARK_GRAIN = 5;
const WILD_LABEL_WIDTH = 80;

export interface ChartInput {
  store: StoreTimeline;
  unit: Pick<Unit, 'history'>;
  /** Those of the dates from `from` to `to`, in order of time, missed checks too. */
  readings: UnitReading[];
  from: string;
  to: string;
  width: number;
  height: number;
}

/** A unit's chart, for the app and the report to paint. Each string is SVG path data, and may be empty. */
export interface Chart {
  plot: { left: number; right: number; top: number; bottom: number };
  valueTicks: ValueAxis['ticks'];
  dateTicks: DateAxis['ticks'];
  band: string;
  limits: string;
  line: string;
  /** The readings are too close for a dot each. */
  isDense: boolean;
  /** Where the line crosses a miss, a No reading or days of silence. To be dotted. */
  gaps: string;
  /** `missed` and `noReading` are to be stroked, and the others filled. */
  marks: Record<'safe' | 'unsafe' | 'missed' | 'noReading' | 'outOfOrder', string>;
  /** The values that are off the scale, to be written beside their arrows. `y` is the middle of the text. */
  wild: { x: number; y: number; text: string; anchor: 'start' | 'end' }[];
  /** Where each reading stands, in order of time. */
  points: PlacedReading[];
}

type Valued = UnitReading & { valueC: number };

const hasValue = (reading: UnitReading): reading is Valued => reading.valueC !== null;

/** Where two labels would collide, the value that is further out keeps its own. */
function wildLabels(points: PlacedReading[], plot: Chart['plot']): Chart['wild'] {
  const labelled: PlacedReading[] = [];
  for (const point of [...points].sort((a, b) => excessOf(b.reading) - excessOf(a.reading))) {
    const collides = ({ x, y }: PlacedReading): boolean =>
      y === point.y && Math.abs(x - point.x) < 2 * WILD_LABEL_WIDTH;
    if (!labelled.some(collides)) labelled.push(point);
  }
  return labelled.map(({ x, y, reading }) => {
    const fitsRight = x + WILD_LABEL_WIDTH < plot.right;
    return {
      x: x + (fitsRight ? 12 : -12),
      y,
      text: celsiusText(reading.valueC!),
      anchor: fitsRight ? 'start' : 'end',
    };
  });
}

export function chartOf({ store, unit, readings, from, to, width, height }: ChartInput): Chart {
  const hasMisses = readings.some(({ kind }) => kind === 'missed');
  const lanes = hasMisses && readings.some(({ noReading }) => noReading) ? 2 : 1;
  const bottom = height - MARGIN.bottom - lanes * LANE_HEIGHT;
  const plot = { left: MARGIN.left, right: width - MARGIN.right, top: MARGIN.top, bottom };
  const dates = dateAxisOf(store, { from, to }, plot);
  const ranges = rangesBetween(unit, dates.start, dates.end);
  const values = valueAxisOf(ranges, readings.filter(hasValue), plot);

  const laneY = ({ noReading }: UnitReading): number => bottom + 2 + ((noReading ? lanes : 1) - 0.5) * LANE_HEIGHT;
  const points = readings.map((reading) => ({
    x: dates.xOf(reading.at),
    y: hasValue(reading) ? values.yOf(reading.valueC) : laneY(reading),
    reading,
  }));
  const where = (holds: (reading: UnitReading) => boolean): PlacedReading[] =>
    points.filter(({ reading }) => holds(reading));
  const { line, gaps, lone } = traceOf(points);
  const valued = where(hasValue);
  const isSparse = valued.length * DOT_SPACING <= Math.max((valued.at(-1)?.x ?? 0) - (valued[0]?.x ?? 0), 50);
  const dotted = isSparse ? valued : [...lone, ...valued.filter(({ reading }) => reading.setAside)];
  const wild = where((reading) => hasValue(reading) && !values.holds(reading.valueC));

  const safe = dotted.filter(({ reading }) => !reading.outOfRange);
  const unsafe = where(({ outOfRange, valueC }) => outOfRange && values.holds(valueC!));
  const above = wild.filter(({ reading }) => reading.valueC! > reading.maxC);
  const below = wild.filter(({ reading }) => reading.valueC! < reading.minC);
  const missed = where(({ kind }) => kind === 'missed');
  const noReading = where((reading) => reading.noReading !== null && reading.noReading !== 'out_of_order');
  const outOfOrder = where((reading) => reading.noReading === 'out_of_order');
  return {
    plot,
    valueTicks: values.ticks,
    dateTicks: dates.ticks,
    ...bandOf(ranges, dates, values),
    line,
    isDense: !isSparse,
    gaps,
    marks: {
      safe: marksAt('safe', safe),
      unsafe: marksAt('unsafe', unsafe) + marksAt('above', above) + marksAt('below', below),
      missed: marksAt('missed', missed, AXIS_MARK_GRAIN),
      noReading: marksAt('noReading', noReading, AXIS_MARK_GRAIN),
      outOfOrder: marksAt('outOfOrder', outOfOrder),
    },
    wild: wildLabels(wild, plot),
    points,
  };
}
