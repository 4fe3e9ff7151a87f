import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { isOpen, parseSlotId, slotsEndingBetween, slotsOn } from './schedule';
import { perth, sampleFridge, sampleStore, SEEDED } from './testing/samples';
import { DAY, HOUR, MINUTE } from './time';

const DATE = '2027-01-15';
const at = (time) => perth(`${DATE} ${time}`);
const timesOf = (unit, store = sampleStore()) => slotsOn(store, [unit], DATE).map((slot) => slot.checkTime);

test('a window opens at the due time and is shut exactly an hour later', () => {
  const [slot] = slotsOn(sampleStore(), [sampleFridge(['09:00'])], DATE);
  const open = [at('09:00') - 1, at('09:00'), at('10:00') - 1, at('10:00')].map((now) => isOpen(slot, now));
  assert.deepEqual(open, [false, true, true, false]);
});

test('two times that daylight saving skips stay two slots', () => {
  const [first, second] = slotsOn(sampleStore('Australia/Sydney'), [sampleFridge(['02:00', '02:30'])], '2027-10-03');
  assert.deepEqual([first.id, second.id], ['dairy_2027-10-03_0200', 'dairy_2027-10-03_0230']);
  assert.equal(first.dueAt, second.dueAt);
});

test('new check times apply from the next slot, and leave an open window open', () => {
  const unit = sampleFridge(['09:00', '14:00'], [[at('09:30'), { checkTimes: ['08:00', '09:15', '15:00'] }]]);
  assert.deepEqual(timesOf(unit), ['09:00', '15:00']);
});

test('a slot keeps the name and range that the unit had at its due time', () => {
  const unit = sampleFridge(['09:00', '14:00'], [[at('09:30'), { name: 'Milk', maxC: 3 }]]);
  const seen = slotsOn(sampleStore(), [unit], DATE).map((slot) => `${slot.unitName} ${slot.maxC}`);
  assert.deepEqual(seen, ['Dairy 5', 'Milk 3']);
});

test('a new unit starts with a window that is still open, and nothing before it', () => {
  assert.deepEqual(timesOf(sampleFridge(['08:30', '09:00', '14:00'], [], at('09:30'))), ['09:00', '14:00']);
});

test('nothing is owed while a store is closed, and reopening adds nothing earlier', () => {
  const store = sampleStore('Australia/Perth', [
    [at('09:30'), { active: false }],
    [at('12:30'), { active: true }],
  ]);
  assert.deepEqual(timesOf(sampleFridge(['09:00', '12:00', '15:00']), store), ['09:00', '15:00']);
});

test('a move to a zone further west does not ask for the same check twice', () => {
  const store = sampleStore('Australia/Sydney', [[at('07:00'), { timeZone: 'Australia/Perth' }]]);
  const dueAts = slotsOn(store, [sampleFridge(['09:00', '14:00'])], DATE).map((slot) => slot.dueAt);
  assert.deepEqual(dueAts, [at('06:00'), at('14:00')]);
});

test('a check that a move to a zone further east jumps over is due at once', () => {
  const store = sampleStore('Australia/Perth', [[at('12:00') + 20_000, { timeZone: 'Australia/Sydney' }]]);
  const dueAts = slotsOn(store, [sampleFridge(['09:00', '13:00', '17:00'])], DATE).map((slot) => slot.dueAt);
  assert.deepEqual(dueAts, [at('09:00'), at('12:01'), at('14:00')]);
});

const anyTimes = fc.subarray(['00:00', '02:30', '09:00', '09:30', '15:00', '23:30'], { minLength: 1 });
const anyZone = fc.constantFrom('Australia/Perth', 'Australia/Sydney', 'America/Los_Angeles');
const anyInstant = fc.nat(3 * 48).map((halfHours) => at('00:00') + halfHours * 30 * MINUTE);

test('no edit adds, removes or changes a slot that has already fallen due', () => {
  const unitChange = fc.record({ checkTimes: anyTimes, archived: fc.boolean(), maxC: fc.integer({ min: 1, max: 9 }) });
  const storeChange = fc.record({ timeZone: anyZone, active: fc.boolean() });
  fc.assert(
    fc.property(anyZone, anyTimes, anyInstant, unitChange, storeChange, (zone, times, now, ofUnit, ofStore) => {
      const dueSoFar = (store, unit) => slotsEndingBetween(store, [unit], now - 2 * DAY, now + HOUR);
      assert.deepEqual(
        dueSoFar(sampleStore(zone, [[now, ofStore]]), sampleFridge(times, [[now, ofUnit]])),
        dueSoFar(sampleStore(zone), sampleFridge(times)),
      );
    }),
    SEEDED,
  );
});

test('two sweeps in a row see each slot once, as one long sweep would', () => {
  fc.assert(
    fc.property(anyZone, anyZone, anyTimes, anyInstant, anyInstant, (zone, timeZone, times, movedAt, split) => {
      const store = sampleStore(zone, [[movedAt, { timeZone }]]);
      const ids = (after, until) => slotsEndingBetween(store, [sampleFridge(times)], after, until).map(({ id }) => id);
      const [start, end] = [at('00:00'), at('00:00') + 3 * DAY];
      assert.deepEqual([...ids(start, split), ...ids(split, end)].sort(), [...new Set(ids(start, end))].sort());
    }),
    SEEDED,
  );
});

test('a slot id is read only if its date and time are real', () => {
  assert.deepEqual(parseSlotId('a_b_2027-01-15_0930'), { unitId: 'a_b', localDate: DATE, checkTime: '09:30' });
  for (const id of ['a_2027-02-30_0900', 'a_2027-01-15_2400', '_2027-01-15_0900']) assert.equal(parseSlotId(id), null);
});
