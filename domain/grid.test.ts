import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { readingsIn } from './entries/story';
import { wasEverUnsafe } from './entries/unsafeRuns';
import { asQueued } from './entries/verdict';
import { gridOf, isException, suitsColumns } from './grid';
import { perth, sampleFridge, sampleReading, sampleSetup, SEEDED } from './testing/samples';
import { MINUTE } from './time';

const DATE = '2027-01-15';
const at = (time) => perth(`${DATE} ${time}`);
const fridge = (id, checkTimes) => ({ ...sampleFridge(checkTimes), id });
const setup = sampleSetup([fridge('deli', ['13:00']), fridge('dairy', ['09:00', '13:00'])]);
const ACTION = { correctiveAction: 'Moved the stock' };

const reading = (valueC, time, more = {}) => asQueued(sampleReading(valueC, at(time), more), setup);
const extra = (valueC, time, more = {}) => reading(valueC, time, { kind: 'extra', unitId: 'dairy', ...more });
const correction = (named, valueC) =>
  asQueued(
    sampleReading(valueC, named.at + MINUTE, {
      kind: 'correction',
      of: named.submissionId,
      reason: 'Mistyped',
      ...ACTION,
    }),
    setup,
    named,
  );

const gridAt = (time, items) => gridOf(setup, DATE, items, at(time));
const cellsAt = (time, items) => gridAt(time, items).units.flatMap(({ cells }) => cells);
const sheetAt = (time, items) =>
  gridAt(time, items).units.map(({ unitId, cells }) => [
    unitId,
    ...cells.map(({ round, kind, status, reading }) => `${round} ${kind} ${reading?.valueC ?? status}`),
  ]);

test('the first extra reading after an unsafe night is a recheck, and last night is in no cell', () => {
  const lastNight = extra(9, '07:00', { at: perth('2027-01-14 21:00'), ...ACTION });
  const { units } = gridOf(setup, DATE, [extra(4, '07:00'), extra(3, '08:00')], at('08:30'), [lastNight]);
  const kinds = units.flatMap(({ cells }) => cells).flatMap(({ kind, reading }) => (reading ? kind : []));
  assert.deepEqual(kinds, ['recheck', 'extra']);
});

test('units keep the order of the round, and rounds the order of the day', () => {
  assert.deepEqual(sheetAt('09:30', []), [
    ['deli', '13:00 check later'],
    ['dairy', '09:00 check due', '13:00 check later'],
  ]);
  assert.deepEqual(
    gridAt('09:30', []).rounds.map(({ checkTime }) => checkTime),
    ['09:00', '13:00'],
  );
});

test('extra readings stand in order of time, whenever they arrived, and those in an unsafe run are rechecks', () => {
  const items = [
    extra(3, '14:30'),
    extra(4, '10:20'),
    extra(7, '09:45', ACTION),
    reading(9, '09:10', ACTION),
    extra(2, '06:00'),
  ];
  assert.deepEqual(sheetAt('15:00', items)[1], [
    'dairy',
    '09:00 extra 2',
    '09:00 check 9',
    '09:00 recheck 7',
    '09:00 recheck 4',
    '13:00 check missed',
    '13:00 extra 3',
  ]);
});

test('a set-aside reading stands behind the record or the miss of the check that it was for', () => {
  const behind = (items) => sheetAt('15:00', items)[1].slice(1, 3);
  assert.deepEqual(behind([reading(4, '09:30'), reading(9, '09:10', ACTION)]), ['09:00 check 4', '09:00 setAside 9']);
  assert.deepEqual(behind([reading(9, '10:30', ACTION)]), ['09:00 check missed', '09:00 setAside 9']);
});

test('a reading of an unknown unit gets the last row, even on a day with no checks', () => {
  const items = [extra(9, '09:10', { unitId: 'gone' })];
  assert.deepEqual(sheetAt('15:00', items).at(-1), [undefined, '09:00 setAside 9']);
  assert.equal(gridOf(sampleSetup([]), DATE, items, at('15:00')).units[0].cells[0].reading?.valueC, 9);
});

test('a cell is queued while its reading or a correction of it is', () => {
  const sent = { ...reading(4, '09:10'), receivedAt: at('09:10') };
  const isQueued = (items) => cellsAt('09:30', items).some((cell) => cell.isQueued);
  assert.deepEqual([[sent], [reading(4, '09:10')], [sent, correction(sent, 3)]].map(isQueued), [false, true, true]);
});

test('columns need room for every round, and units with a time in common', () => {
  const suits = (room, ...times) =>
    suitsColumns(gridOf(sampleSetup(times.map((each, id) => fridge(`u${id}`, each))), DATE, [], at('12:00')), room);
  assert.equal(suits(2, ['09:00', '13:00'], ['13:00']), true);
  assert.equal(suits(2, ['09:00', '13:00']), true);
  assert.equal(suits(1, ['09:00', '13:00'], ['13:00']), false);
  assert.equal(suits(2, ['09:00'], ['13:00']), false);
});

test('every check and every reading has one cell, and one that was ever unsafe is an exception', () => {
  const entered = fc.record({
    valueC: fc.integer({ min: -3, max: 9 }),
    minute: fc.integer({ min: 500, max: 860 }),
    correctedTo: fc.array(fc.integer({ min: -3, max: 9 }), { maxLength: 2 }),
    correctiveAction: fc.constantFrom(null, 'Shut the door'),
    about: fc.constantFrom(
      ...['dairy', 'deli', 'gone'].flatMap((unitId) => [
        { kind: 'extra', unitId },
        ...['0900', '1100', '1300'].map((time) => ({ slotId: `${unitId}_${DATE}_${time}` })),
      ]),
    ),
  });
  const holds = (entries) => {
    const items = entries.flatMap(({ valueC, minute, correctedTo, correctiveAction, about }) => {
      const first = reading(valueC, '00:00', { at: at('00:00') + minute * MINUTE, correctiveAction, ...about });
      return [first, ...correctedTo.map((value) => correction(first, value))];
    });
    const cells = cellsAt('15:00', items);
    const idsOf = (readings) => readings.map(({ entry }) => entry.submissionId).sort();
    assert.equal(cells.filter(({ kind }) => kind === 'check').length, 3);
    assert.deepEqual(idsOf(cells.flatMap((cell) => cell.reading ?? [])), idsOf(readingsIn(items)));
    for (const item of items.filter(({ unit, valueC }) => unit && (valueC < 0 || valueC > 5))) {
      const cell = cells.find((each) => each.reading?.entry.submissionId === (item.of ?? item.submissionId));
      assert.ok(cell?.reading && isException(cell) && wasEverUnsafe(cell.reading));
    }
  };
  fc.assert(fc.property(fc.array(entered, { maxLength: 12 }), holds), SEEDED);
});
