import assert from 'node:assert/strict';
import { test } from 'node:test';
import { checkBoard } from './boards';
import { doneCheck, missedCheck, NOT_ARRIVED, standingRecords } from './records';
import { slotsAround, slotsOn } from './schedule';
import { perth, sampleFridge, sampleReading, sampleStore } from './testing/samples';

const units = [sampleFridge(['09:00', '23:30'])];
const [morning] = slotsOn(sampleStore(), units, '2027-01-15');
const missed = missedCheck(morning, 'server', null);
const done = (valueC) => doneCheck(morning, sampleReading(valueC, morning.dueAt), NOT_ARRIVED);

function boardAt(time, records = []) {
  const slots = slotsAround(sampleStore(), units, '2027-01-15');
  return checkBoard(slots, standingRecords(records), '2027-01-15', perth(`2027-01-15 ${time}`));
}

test("a 23:30 check stays due until 00:30, under the earlier day's date", () => {
  assert.deepEqual(
    boardAt('00:29').due.map((line) => line.slot.id),
    ['dairy_2027-01-14_2330'],
  );
  assert.deepEqual(boardAt('00:30').due, []);
});

test('a slot marked missed is not reopened by an earlier clock', () => {
  assert.equal(boardAt('09:30').due.length, 1);
  assert.deepEqual(boardAt('09:30', [missed]).due, []);
});

test('a reading replaces a missed record, and nothing replaces a reading', () => {
  const board = boardAt('11:00', [missed, done(4), missed, done(9.5)]);
  assert.deepEqual(
    board.done.map((line) => line.record.valueC),
    [4],
  );
  assert.deepEqual(board.missed, []);
});
