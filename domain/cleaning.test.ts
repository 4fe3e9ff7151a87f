import assert from 'node:assert/strict';
import { test } from 'node:test';
import { taskPeriodsEndingBetween, isOwed, periodKeysShownOn, periodOf } from './cleaning';
import { perth, sampleStore, sampleTask } from './testing/samples';
import { HOUR } from './time';

const store = sampleStore();
const friday = periodOf(store, 'daily', '2027-01-15');
const noon = perth('2027-01-15 12:00');

test('a weekly task is missed only after Sunday, whichever day it is planned for', () => {
  const ended = (until) =>
    taskPeriodsEndingBetween(store, [sampleTask(2)], perth('2026-12-28 08:00'), until).map(({ id }) => id);
  assert.deepEqual(ended(perth('2027-01-04 00:00') - 1), []);
  assert.deepEqual(ended(perth('2027-01-04 00:00')), ['slicer_2026-W53']);
});

test('a sweep after an outage finds every day that ended in it', () => {
  const taskPeriods = taskPeriodsEndingBetween(store, [sampleTask(null)], perth('2027-01-12 23:59'), noon);
  assert.deepEqual(
    taskPeriods.map((taskPeriod) => taskPeriod.periodKey),
    ['2027-01-12', '2027-01-13', '2027-01-14'],
  );
});

test('a period is owed by the task at its end', () => {
  assert.equal(isOwed(store, sampleTask(null, [], noon), friday), true);
  assert.equal(isOwed(store, sampleTask(null, [], friday.endsAt), friday), false);
  assert.equal(isOwed(store, sampleTask(null, [[noon, { archived: true }]]), friday), false);
  assert.equal(isOwed(store, sampleTask(null, [[friday.endsAt, { archived: true }]]), friday), true);
  assert.equal(isOwed(store, sampleTask(null, [[noon, { frequency: 'weekly', weekday: 1 }]]), friday), false);
});

test('a day on which the clocks change is 23 or 25 hours long', () => {
  const hours = ['2027-10-03', '2027-04-04']
    .map((date) => periodOf(sampleStore('Australia/Sydney'), 'daily', date))
    .map((day) => (day.endsAt - day.startsAt) / HOUR);
  assert.deepEqual(hours, [23, 25]);
});

test('a Monday also shows the week just ended', () => {
  assert.deepEqual(periodKeysShownOn('2027-01-04'), ['2027-01-04', '2027-W01', '2026-W53']);
  assert.deepEqual(periodKeysShownOn('2027-01-05'), ['2027-01-05', '2027-W01']);
});
