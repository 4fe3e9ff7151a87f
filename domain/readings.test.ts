import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { isOutOfRange, likelyMeant, USUAL_RANGES } from './readings';
import { SEEDED } from './testing/samples';
import { readingValueRule } from './wire/entries';

const { fridge, freezer, bain_marie: hot } = USUAL_RANGES;

test('18 on a freezer may have been meant as −18, and 45 on a fridge as 4.5', () => {
  assert.deepEqual([likelyMeant(18, freezer), likelyMeant(18.5, freezer)], [-18, -18.5]);
  assert.deepEqual([likelyMeant(45, fridge), likelyMeant(31, fridge)], [4.5, 3.1]);
});

test('a fridge that is really warm, or hot food that has cooled, is offered no way out', () => {
  for (const valueC of [6, 12, 25, 30, 45.5, 51]) assert.equal(likelyMeant(valueC, fridge), null);
  assert.deepEqual([likelyMeant(-8, freezer), likelyMeant(45, hot)], [null, null]);
});

test('an offer is made only for an unsafe value, is safe, can be saved, and has the digits that were typed', () => {
  const whole = fc.integer({ min: -40, max: 120 });
  const values = fc.oneof(
    whole,
    fc.integer({ min: -400, max: 1200 }).map((tenths) => tenths / 10),
  );
  const ranges = fc.oneof(
    fc.constantFrom(fridge, freezer, hot),
    fc.tuple(whole, whole).map((ends) => ({ minC: Math.min(...ends), maxC: Math.max(...ends) })),
  );
  const seen = new Set();
  fc.assert(
    fc.property(values, ranges, (typed, range) => {
      const meant = likelyMeant(typed, range);
      if (meant === null) return;
      assert.deepEqual([isOutOfRange(typed, range), isOutOfRange(meant, range)], [true, false]);
      assert.equal(readingValueRule.parse(meant), meant);
      seen.add(meant === -typed ? 'sign' : 'point');
      if (meant !== -typed) assert.ok(typed > 30 && meant.toFixed(1).replace('.', '') === String(typed));
    }),
    { ...SEEDED, numRuns: 2000 },
  );
  assert.equal(seen.size, 2);
});
