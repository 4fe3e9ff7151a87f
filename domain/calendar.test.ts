import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { addDays, datesFrom, isDate, mondayOf, mondayOfWeek, weekKeyOf } from './calendar';
import { SEEDED } from './testing/samples';

test('week keys use the ISO week-year', () => {
  assert.equal(weekKeyOf('2027-01-01'), '2026-W53');
  assert.equal(weekKeyOf('2024-12-30'), '2025-W01');
});

test('a week key leads back to the Monday of its week', () => {
  fc.assert(
    fc.property(fc.nat(20_000), (days) => {
      const date = addDays('2000-01-01', days);
      assert.equal(mondayOfWeek(weekKeyOf(date)), mondayOf(date));
    }),
    SEEDED,
  );
});

test('a week that does not exist has no Monday', () => {
  for (const key of ['2027-W53', '2027-W00', '2027-W1']) assert.equal(mondayOfWeek(key), null);
});

test('only real dates are dates', () => {
  assert.ok(isDate('2028-02-29'));
  for (const text of ['2027-02-29', '2027-04-31', '2027-13-01', '2027-1-5', '']) assert.equal(isDate(text), false);
});

test('a span of dates includes both ends, and is empty when reversed', () => {
  assert.deepEqual(datesFrom('2026-12-31', '2027-01-01'), ['2026-12-31', '2027-01-01']);
  assert.deepEqual(datesFrom('2027-01-05', '2027-01-01'), []);
});
