import assert from 'node:assert/strict';
import { test } from 'node:test';
import { fromNextSlot } from './itemEdits';
import { unitSlotsOn } from './schedule';
import { unitChanges } from './setupChanges';
import { sampleFridge, sampleStore } from './testing/samples';

const DATE = '2026-10-26';
const store = sampleStore();
const unit = sampleFridge(['09:00', '09:30', '13:00'], [], Date.parse(`${DATE}T09:30+08:00`));

test('a unit that starts at its next slot owes no window that has opened', () => {
  const timesOf = (each) => unitSlotsOn(store, each, DATE).map(({ checkTime }) => checkTime);
  assert.deepEqual(timesOf(unit), ['09:00', '09:30', '13:00']);
  assert.deepEqual(timesOf(fromNextSlot(unit)), ['13:00']);
});

test('its history says only that it was added', () => {
  const changes = unitChanges(store, fromNextSlot(unit), { from: DATE, to: DATE });
  assert.deepEqual(
    changes.map(({ text }) => text),
    ['added'],
  );
});
