import assert from 'node:assert/strict';
import { test } from 'node:test';
import { cleaningRefusal, missedCheckRefusal, readingRefusal, trueTime } from './acceptance';
import { periodOf } from './cleaning';
import { slotsOn } from './schedule';
import { perth, sampleFridge, sampleReading, sampleStore } from './testing/samples';
import { DAY, HOUR } from './time';

const at = (time) => perth(`2027-01-15 ${time}`);

function refusalOf(reading, unit = sampleFridge(['09:00'])) {
  return readingRefusal(slotsOn(sampleStore(), [unit], '2027-01-15')[0], unit, reading);
}

test('a reading is accepted from five minutes before its window until five minutes after', () => {
  const answers = [at('08:55') - 1, at('08:55'), at('10:05') - 1, at('10:05')].map((time) =>
    refusalOf(sampleReading(4, time)),
  );
  assert.deepEqual(answers, ['outside_window', null, null, 'outside_window']);
});

test('only a reading beyond the limits needs a corrective action', () => {
  const answers = [-0.1, 0, 5, 5.1].map((value) => refusalOf(sampleReading(value, at('09:30'))));
  assert.deepEqual(answers, ['note_required', null, null, 'note_required']);
  assert.equal(refusalOf(sampleReading(8, at('09:30'), 'Moved the stock')), null);
});

test('an earlier range excuses a missing note, and a later one does not', () => {
  assert.equal(refusalOf(sampleReading(4, at('09:30')), sampleFridge(['09:00'], [[at('08:00'), { maxC: 3 }]])), null);
  const widened = sampleFridge(['09:00'], [[at('09:10'), { maxC: 9 }]]);
  assert.equal(refusalOf(sampleReading(8, at('09:30')), widened), 'note_required');
});

test('a range excuses a missing note only if it was in force in the 14 days before', () => {
  const tightenedAt = (instant) =>
    sampleFridge(
      ['09:00'],
      [
        [instant, { maxC: 3 }],
        [at('08:00'), { name: 'Milk' }],
      ],
    );
  const answers = [0, 1].map((more) =>
    refusalOf(sampleReading(4, at('09:30')), tightenedAt(at('09:00') - 14 * DAY - more)),
  );
  assert.deepEqual(answers, [null, 'note_required']);
});

test('a reading for a unit that was archived beforehand is not scheduled', () => {
  const archived = sampleFridge(['09:00'], [[at('08:00'), { archived: true }]]);
  assert.equal(refusalOf(sampleReading(4, at('09:30')), archived), 'not_scheduled');
});

test('a slot cannot be marked missed before its window ends', () => {
  const [slot] = slotsOn(sampleStore(), [sampleFridge(['09:00'])], '2027-01-15');
  assert.equal(missedCheckRefusal(slot, at('10:00') - 1), 'too_early');
  assert.equal(missedCheckRefusal(slot, at('10:00')), null);
});

test('cleaning counts until five minutes after its period', () => {
  const thursday = periodOf(sampleStore(), 'daily', '2027-01-14');
  assert.equal(cleaningRefusal(thursday, at('00:04')), null);
  assert.equal(cleaningRefusal(thursday, at('00:05')), 'outside_window');
});

test("a tablet's times stand if its clock is within five minutes, or unknown", () => {
  for (const deviceTime of [at('10:55'), at('11:05'), null]) {
    assert.deepEqual(trueTime(at('09:30'), deviceTime, at('11:00')), { at: at('09:30'), clockCorrectionMs: 0 });
  }
});

test('winding the clock back gains nothing online', () => {
  assert.deepEqual(trueTime(at('09:30'), at('09:30'), at('11:30')), { at: at('11:30'), clockCorrectionMs: 2 * HOUR });
});

test('a time still in the future is taken as now', () => {
  assert.deepEqual(trueTime(at('12:00'), null, at('11:00')), { at: at('11:00'), clockCorrectionMs: -HOUR });
});
