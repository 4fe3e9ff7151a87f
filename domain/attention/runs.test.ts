import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import type { Reading } from '../entries/story';
import { unsafeRunOf } from '../entries/unsafeRuns';
import { runsIn } from './runs';

const reading = fc
  .tuple(fc.integer({ min: 1, max: 8 }), fc.constantFrom('safe', 'warm', 'defrost', 'not_in_use', 'out_of_order'))
  .map(([at, said]) => ({
    entry: { at, refusal: null },
    outOfRange: said === 'warm',
    noReading: said === 'safe' || said === 'warm' ? null : said,
  })) as fc.Arbitrary<Reading>;

test('the run that goes on is the one that the tablet shows, also among readings of one instant', () => {
  fc.assert(
    fc.property(fc.array(reading, { maxLength: 10 }), (readings) => {
      const goingOn = runsIn(readings).flatMap((run) => (run.endedBy ? [] : run.readings));
      assert.deepEqual(goingOn, unsafeRunOf(readings));
    }),
    { seed: 1, numRuns: 500 },
  );
});
