import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { addDays } from '../calendar';
import { isOutOfRange } from '../readings';
import { perth, sampleFridge, sampleStore, SEEDED } from '../testing/samples';
import { HOUR } from '../time';
import { chartOf } from './chart';
import { exceptionsIn } from './exceptions';
import { firstShown, pointAt } from './picking';
import { endShowing, rangeEnding } from './spans';

const WEEK = { from: '2027-01-11', to: '2027-01-17' };
const YEAR = { from: '2027-01-11', to: '2028-01-10' };
const START = perth('2027-01-11 00:00');

/** One every six hours. A number is a value, 'missed' is a miss, and any other word is a No reading. */
function series(values, range = { minC: 0, maxC: 5 }) {
  return values.map((value, index) => ({
    kind: value === 'missed' ? 'missed' : 'reading',
    recordId: `check-${index}`,
    localDate: addDays(WEEK.from, Math.floor(index / 4)),
    at: START + (3 + 6 * index) * HOUR,
    valueC: typeof value === 'number' ? value : null,
    noReading: typeof value === 'number' || value === 'missed' ? null : value,
    outOfRange: typeof value === 'number' && isOutOfRange(value, range),
    correctiveAction: null,
    corrections: [],
    setAside: null,
    ...range,
  }));
}

const drawn = (readings, more = {}) =>
  chartOf({ store: sampleStore(), unit: sampleFridge([]), readings, ...WEEK, width: 754, height: 300, ...more });
const unitOf = (range) => ({ history: [{ ...sampleFridge([]).history[0], ...range }] });
const spotsIn = (path) => [...path.matchAll(/[ML]([\d.]+),([\d.]+)/g)].map(([, x, y]) => ({ x: +x, y: +y }));
const texts = (ticks) => ticks.map(({ text }) => text);

test('however a year is thinned, every unsafe reading, miss and No reading has its mark, and the line its peaks', () => {
  const odd = fc.oneof(
    fc.integer({ min: -400, max: 1200 }).map((tenths) => tenths / 10),
    fc.constantFrom('missed', 'defrost', 'out_of_order'),
  );
  const oddities = fc.array(fc.tuple(fc.nat(1459), odd), { maxLength: 60 });
  fc.assert(
    fc.property(oddities, fc.integer({ min: 300, max: 1100 }), (oddities, width) => {
      const values = Array.from({ length: 1460 }, (_, index): unknown => 2 + (index % 7) / 5);
      for (const [index, value] of oddities) values[index] = value;
      const { points, marks, line, plot } = drawn(series(values), { ...YEAR, width });
      const isMarked = (path, { x, y }, within) =>
        spotsIn(path).some((spot) => Math.abs(spot.x - x) <= within && Math.abs(spot.y - y) <= within);
      for (const point of points) {
        const { outOfRange, kind, noReading } = point.reading;
        assert.ok(plot.left <= point.x && point.x <= plot.right && plot.top <= point.y && point.y < 300);
        if (outOfRange) assert.ok(isMarked(marks.unsafe, point, 2.1));
        if (kind === 'missed') assert.ok(isMarked(marks.missed, point, 5.1));
        if (noReading) assert.ok(isMarked(noReading === 'defrost' ? marks.noReading : marks.outOfOrder, point, 5.1));
      }
      const highest = (spots) => Math.min(...spots.map(({ y }) => y));
      assert.ok(Math.abs(highest(spotsIn(line)) - highest(points)) < 0.1);
      assert.ok(spotsIn(line).length < width);
    }),
    { ...SEEDED, numRuns: 40 },
  );
});

test('an unsafe reading is drawn outside the band, and a safe one inside', () => {
  const value = fc.integer({ min: -400, max: 1200 }).map((tenths) => tenths / 10);
  const range = fc.constantFrom({ minC: 0, maxC: 5 }, { minC: -25, maxC: -15 }, { minC: 60, maxC: 120 });
  fc.assert(
    fc.property(fc.array(value, { maxLength: 28 }), range, (values, range) => {
      const { points, band } = drawn(series(values, range), { unit: unitOf(range) });
      const [top, , bottom] = spotsIn(band).map(({ y }) => y);
      for (const { y, reading } of points) {
        if (reading.outOfRange) assert.ok(y < top || y > bottom);
        else assert.ok(top - 0.1 <= y && y <= bottom + 0.1);
      }
    }),
    SEEDED,
  );
});

test('one wild value is written at the edge and flattens nothing, but a unit that stays warm gets the scale', () => {
  const slip = drawn(series([3, 4, 45, 3, 2, 3, 4, 3]));
  assert.deepEqual(texts(slip.valueTicks), ['0°', '2°', '4°', '6°']);
  assert.deepEqual(texts(slip.wild), ['45.0 °C']);
  assert.equal(slip.points[2].y, slip.plot.top);

  const failed = drawn(series([3, 4, 3, 22, 24, 25, 25, 26]));
  assert.deepEqual(failed.wild, []);
  assert.ok(texts(failed.valueTicks).includes('25°'));
});

test('a freezer has true minus signs, and hot food has a lower limit only', () => {
  const freezer = { minC: -25, maxC: -15 };
  assert.ok(texts(drawn(series([-18], freezer), { unit: unitOf(freezer) }).valueTicks).includes('−18°'));
  const hot = { minC: 60, maxC: 120 };
  const { limits, valueTicks } = drawn(series([68, 74], hot), { unit: unitOf(hot) });
  assert.equal(spotsIn(limits).length, 2);
  assert.equal(texts(valueTicks).at(-1), '75°');
});

test('with no reading there is still a band, and one reading is a dot', () => {
  const empty = drawn([]);
  assert.equal(spotsIn(empty.band).length, 4);
  assert.equal(empty.line + Object.values(empty.marks).join(''), '');
  assert.equal(spotsIn(drawn(series([3])).marks.safe).length, 1);
});

test('the band steps where the range was edited, and not for a new name', () => {
  const unit = sampleFridge(
    [],
    [
      [perth('2027-01-12 00:00'), { name: 'Milk' }],
      [perth('2027-01-14 00:00'), { maxC: 3 }],
    ],
  );
  const [first, beforeEdit, afterEdit, last] = spotsIn(drawn([], { unit }).band);
  assert.deepEqual([first.x, beforeEdit.x, afterEdit.x, last.x], [44, 344, 344, 744]);
  assert.ok(first.y === beforeEdit.y && beforeEdit.y < afterEdit.y && afterEdit.y === last.y);
});

test('the line is dotted across a miss, and leaves out a set-aside reading, which keeps its mark', () => {
  const readings = series([3, 4, 'missed', 2, 9, 3]);
  readings[4].setAside = 'already_logged';
  const { line, gaps, marks, points } = drawn(readings);
  const placesOf = (path) => spotsIn(path).map(({ x }) => points.findIndex((point) => Math.abs(point.x - x) < 0.1));
  assert.deepEqual([line, gaps, marks.unsafe].map(placesOf), [[0, 1, 3, 5], [1, 3], [4]]);
});

test('dates are labelled by day, week or month, with room between them at any width', () => {
  assert.deepEqual(texts(drawn([]).dateTicks).slice(0, 2), ['Mon 11', 'Tue 12']);
  assert.deepEqual(texts(drawn([], { to: '2027-01-31' }).dateTicks), ['11 Jan', '18 Jan', '25 Jan']);
  fc.assert(
    fc.property(fc.nat(365), fc.integer({ min: 290, max: 1100 }), (days, width) => {
      const ticks = drawn([], { to: addDays(WEEK.from, days), width }).dateTicks;
      assert.ok(ticks.length > 0);
      for (const [index, { labelX, text }] of ticks.entries()) {
        const half = text.length * 3.6;
        assert.ok(labelX + half <= width, `${text} is cut off`);
        if (index > 0) assert.ok(labelX - ticks[index - 1].labelX >= 2 * half, `${text} is crowded`);
      }
    }),
    SEEDED,
  );
});

test('a day of 23 hours is labelled at the store’s own midnights', () => {
  const store = sampleStore('Australia/Sydney');
  const [saturday, sunday, monday] = drawn([], { store, from: '2027-10-02', to: '2027-10-04' }).dateTicks;
  assert.equal(((monday.x - sunday.x) / (sunday.x - saturday.x)).toFixed(4), (23 / 24).toFixed(4));
});

test('a finger that lands near an unsafe reading in a crowded year picks it, and one on the line does not', () => {
  const values = Array.from({ length: 1460 }, (_, index) => (index === 700 ? 7 : 3));
  const { points } = drawn(series(values), YEAR);
  assert.equal(pointAt(points, { x: points[700].x + 20, y: points[700].y + 15 }), points[700]);
  assert.equal(pointAt(points, points[720]), points[720]);
  assert.equal(pointAt([], { x: 0, y: 0 }), undefined);
});

test('the chart opens on the worst reading of its date or record, or else the latest', () => {
  const readings = series([6, 11, 7, 3, 3, 4, 3, 2, 1]);
  const opened = (focus) => readings.indexOf(firstShown(readings, focus));
  assert.deepEqual(
    [{ date: '2027-01-11' }, { date: '2027-01-12' }, { recordId: 'check-2' }, {}].map(opened),
    [1, 7, 2, 8],
  );
  for (const date of ['2027-01-17', '2027-01-11', '2027-01-10', '2026-03-01']) {
    const { from, to } = rangeEnding(endShowing(date, '2027-01-17') ?? '2027-01-17', 'week');
    assert.ok(from <= date && date <= to && to <= '2027-01-17');
  }
});

test('exceptions are newest first, with misses or No readings in a row as one', () => {
  const readings = series(['missed', 'missed', 3, 'missed', 'defrost', 9, 9, 'not_in_use', 'not_in_use', 4]);
  assert.deepEqual(
    exceptionsIn(readings).map((exception) => exception.map((reading) => readings.indexOf(reading))),
    [[7, 8], [6], [5], [4], [3], [0, 1]],
  );
});
