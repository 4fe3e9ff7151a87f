import assert from 'node:assert/strict';
import { test } from 'node:test';
import { perth, sampleCleaning, sampleFridge, sampleReading, sampleSetup, sampleStore } from '../testing/samples';
import { DAY } from '../time';
import { missedCheckVerdict } from './missed';
import { asQueued } from './verdict';

const at = (time) => perth(`2027-01-15 ${time}`);

function refusalOf(reading, unit = sampleFridge(['09:00'])) {
  return asQueued(reading, sampleSetup([unit])).refusal;
}

test('a reading is accepted from five minutes before its window until five minutes after', () => {
  const answers = [at('08:55') - 1, at('08:55'), at('10:05') - 1, at('10:05')].map((time) =>
    refusalOf(sampleReading(4, time)),
  );
  assert.deepEqual(answers, ['outside_window', null, null, 'outside_window']);
});

test('a reading that names a check on a later date is listed under the day on which it was taken', () => {
  const listedUnder = (time) => asQueued(sampleReading(9, time), sampleSetup([sampleFridge(['09:00'])])).localDate;
  assert.deepEqual([at('09:30') - DAY, at('09:30') + DAY].map(listedUnder), ['2027-01-14', '2027-01-15']);
});

test('only a reading beyond the limits needs a corrective action', () => {
  const answers = [-0.1, 0, 5, 5.1].map((value) => refusalOf(sampleReading(value, at('09:30'))));
  assert.deepEqual(answers, ['note_required', null, null, 'note_required']);
  assert.equal(refusalOf(sampleReading(8, at('09:30'), { correctiveAction: 'Moved the stock' })), null);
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

test('a reading for a check that was moved counts for the check whose window holds it, and no other', () => {
  const outcome = (checkTimes, time, movedAt = at('07:00')) => {
    const moved = sampleFridge(['09:00'], [[movedAt, { checkTimes }]]);
    const { refusal, slot } = asQueued(sampleReading(4, at(time)), sampleSetup([moved]));
    return refusal ?? slot.checkTime;
  };
  assert.equal(outcome(['09:30'], '09:40'), '09:30');
  assert.equal(outcome(['08:30', '09:30'], '09:33'), '09:30');
  assert.equal(outcome(['09:30'], '09:10'), 'not_scheduled');
  assert.equal(outcome(['10:00'], '10:40'), 'not_scheduled', 'the named check had closed');
  assert.equal(outcome(['09:30'], '09:40', at('07:00') - 15 * DAY), 'not_scheduled');
});

test('a reading that was timed by the zone before counts for the check whose window holds it', () => {
  const store = sampleStore('Australia/Perth', [[at('05:00'), { timeZone: 'Australia/Sydney' }]]);
  const { refusal, slot } = asQueued(
    sampleReading(4, at('09:20')),
    sampleSetup([sampleFridge(['09:00', '12:00'])], [], store),
  );
  assert.deepEqual([refusal, slot.checkTime], [null, '12:00']);
});

test('a late reading does not count for the next check', () => {
  assert.equal(refusalOf(sampleReading(4, at('10:30')), sampleFridge(['09:00', '10:00'])), 'outside_window');
});

test('a slot cannot be marked missed before its window ends', () => {
  const refusalAt = (now) => missedCheckVerdict('dairy_2027-01-15_0900', sampleSetup(), now).refusal;
  assert.deepEqual([at('10:00') - 1, at('10:00')].map(refusalAt), ['too_early', null]);
});

test('cleaning counts, under its own day, until five minutes after its period', () => {
  const verdicts = ['00:04', '00:05'].map((time) => asQueued(sampleCleaning('2027-01-14', at(time)), sampleSetup()));
  assert.deepEqual(
    verdicts.map(({ refusal, localDate }) => [refusal, localDate]),
    [
      [null, '2027-01-14'],
      ['outside_window', '2027-01-15'],
    ],
  );
});

test('a reading whose time is from before its store existed is listed under the date of its check', () => {
  const { refusal, localDate } = asQueued(sampleReading(9, Date.UTC(2020, 0)), sampleSetup());
  assert.deepEqual([refusal, localDate], ['outside_window', '2027-01-15']);
});
