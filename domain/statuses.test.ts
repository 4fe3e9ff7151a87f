import assert from 'node:assert/strict';
import { test } from 'node:test';
import { checkGroups } from './statuses';
import { slotFiling } from './entries/filing';
import { missedMarkFor } from './entries/missed';
import { checksIn } from './entries/story';
import { asQueued } from './entries/verdict';
import { slotsAround, slotsOn } from './schedule';
import { perth, sampleFridge, sampleReading, sampleSetup, sampleStore } from './testing/samples';

const units = [sampleFridge(['09:00', '23:30'])];
const [morning] = slotsOn(sampleStore(), units, '2027-01-15');
const missed = missedMarkFor(slotFiling(morning), 'server', null);
const done = (valueC, slot = morning) =>
  asQueued(sampleReading(valueC, slot.dueAt, { slotId: slot.id }), sampleSetup(units));

function groupsAt(time, records = [], fridges = units) {
  const slots = slotsAround(sampleStore(), fridges, '2027-01-15');
  return checkGroups(sampleStore(), slots, checksIn(records), perth(`2027-01-15 ${time}`));
}

test("a 23:30 check stays due until 00:30, under the earlier day's date", () => {
  assert.deepEqual(
    groupsAt('00:29').due.map((line) => line.slot.id),
    ['dairy_2027-01-14_2330'],
  );
  assert.deepEqual(groupsAt('00:30').due, []);
});

test('a check that is missed at midnight or after shows under Missed that day, unless it was done', () => {
  const fridges = [sampleFridge(['22:00', '23:00', '23:30'])];
  const missedAt = (time, records = []) =>
    groupsAt(time, records, fridges).missed.map((line) => line.fromYesterday && line.slot.checkTime);
  assert.deepEqual(missedAt('00:29'), ['23:00']);
  assert.deepEqual(missedAt('07:00'), ['23:00', '23:30']);
  const last = slotsOn(sampleStore(), fridges, '2027-01-14')[2];
  assert.deepEqual(missedAt('07:00', [done(4, last)]), ['23:00']);
});

test('a slot marked missed is not reopened by an earlier clock', () => {
  assert.equal(groupsAt('09:30').due.length, 1);
  assert.deepEqual(groupsAt('09:30', [missed]).due, []);
});

test('a reading replaces a missed record, and nothing replaces a reading', () => {
  const groups = groupsAt('11:00', [missed, done(4), missed, done(9.5)], [sampleFridge(['09:00'])]);
  assert.deepEqual(
    groups.done.map((line) => line.record.valueC),
    [4],
  );
  assert.deepEqual(groups.missed, []);
});
