import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { perth, sampleFridge, sampleSetup, sampleStore, sampleTask, SEEDED } from '../testing/samples';
import { DAY, MINUTE } from '../time';
import { endingBetween } from './missed';
import { nextEnding } from './nextEnding';

test('the next ending is the end of the next window, or else midnight', () => {
  assert.equal(nextEnding(sampleSetup(), perth('2027-01-15 09:59')), perth('2027-01-15 10:00'));
  assert.equal(nextEnding(sampleSetup(), perth('2027-01-15 10:00')), perth('2027-01-16 00:00'));
});

test('nothing ends before the next ending, through daylight saving and changes of zone or check times', () => {
  const zone = fc.constantFrom('Australia/Sydney', 'Australia/Lord_Howe', 'Pacific/Kiritimati', 'Pacific/Pago_Pago');
  const times = fc.subarray(['00:00', '02:00', '02:30', '09:07', '23:30'], { minLength: 1 });
  // Around the start of daylight saving in Australia.
  const instant = fc.integer({ min: 0, max: (4 * DAY) / MINUTE }).map((n) => perth('2026-10-02 00:00') + n * MINUTE);
  fc.assert(
    fc.property(
      zone,
      zone,
      times,
      times,
      instant,
      instant,
      instant,
      (was, is, old, checkTimes, moved, edited, after) => {
        const store = sampleStore(was, [[moved, { timeZone: is }]]);
        const setup = sampleSetup(
          [sampleFridge(old, [[edited, { checkTimes }]])],
          [sampleTask(null), sampleTask(1)],
          store,
        );
        const next = nextEnding(setup, after);
        assert.ok(next > after && next < after + 3 * DAY);
        assert.deepEqual(endingBetween(setup, after, next - 1), []);
      },
    ),
    SEEDED,
  );
});
