import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import type { Reading } from './story';
import { endsRun, isUnsafe, unsafeRunOf } from './unsafeRuns';

const reading = fc
  .tuple(fc.integer({ min: 1, max: 8 }), fc.constantFrom('safe', 'warm', 'defrost', 'not_in_use', 'out_of_order'))
  .map(([at, said]) => ({
    entry: { at, refusal: null },
    outOfRange: said === 'warm',
    noReading: said === 'safe' || said === 'warm' ? null : said,
  })) as fc.Arbitrary<Reading>;

test('the run that goes on has every unsafe reading from the last safe one on, also one of the same instant', () => {
  fc.assert(
    fc.property(fc.array(reading, { maxLength: 10 }), (readings) => {
      const lastSafeAt = Math.max(0, ...readings.filter(endsRun).map(({ entry }) => entry.at));
      const since = readings.filter((each) => isUnsafe(each) && each.entry.at >= lastSafeAt);
      const run = unsafeRunOf(readings);
      assert.deepEqual(new Set(run.filter(isUnsafe)), new Set(since));
      assert.ok(run.length === 0 || isUnsafe(run[0]));
      assert.ok(!run.some(endsRun));
    }),
    { seed: 1, numRuns: 500 },
  );
});
