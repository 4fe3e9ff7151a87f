import assert from 'node:assert/strict';
import { test } from 'node:test';
import { earliestTime, trueTime } from './clocks';
import { perth, sampleStore } from './testing/samples';
import { HOUR } from './time';

const at = (time) => perth(`2027-01-15 ${time}`);

test("a tablet's times stand if its clock is within five minutes, or unknown", () => {
  for (const deviceTime of [at('10:55'), at('11:05'), null]) {
    assert.deepEqual(trueTime(at('09:30'), { deviceTime, now: at('11:00') }), {
      at: at('09:30'),
      clockCorrectionMs: 0,
    });
  }
});

test('winding the clock back gains nothing online', () => {
  assert.deepEqual(trueTime(at('09:30'), { deviceTime: at('09:30'), now: at('11:30') }), {
    at: at('11:30'),
    clockCorrectionMs: 2 * HOUR,
  });
});

test('a time still in the future is taken as now', () => {
  assert.deepEqual(trueTime(at('12:00'), { deviceTime: null, now: at('11:00') }), {
    at: at('11:00'),
    clockCorrectionMs: -HOUR,
  });
});

test('a time over a day before the store existed is taken as now', () => {
  const dayBefore = perth('2025-12-31 00:00');
  const taken = [dayBefore, dayBefore - 1].map(
    (claimed) => trueTime(claimed, { deviceTime: null, now: at('11:00') }, earliestTime(sampleStore())).at,
  );
  assert.deepEqual(taken, [dayBefore, at('11:00')]);
});
