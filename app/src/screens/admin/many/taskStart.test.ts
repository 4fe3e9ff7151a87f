import assert from 'node:assert/strict';
import { test } from 'node:test';
import { perth, sampleStore } from '@storelog/domain/testing/samples';
import { taskStartText } from './taskStart';

const stores = [sampleStore(), sampleStore('Australia/Sydney'), sampleStore('Australia/Sydney', [], { active: false })];
const textAt = (frequency, time) => taskStartText(frequency, stores, perth(time));

test('a task that is added late in the day or week counts the open stores that have little time left', () => {
  assert.match(textAt('daily', '2027-01-15 08:00'), /not done by midnight\.$/);
  assert.match(textAt('daily', '2027-01-15 10:00'), /In 1 store that is under 12 hours away.*tomorrow morning/);
  assert.match(textAt('weekly', '2027-01-15 10:00'), /not done by the end of Sunday\.$/);
  assert.match(textAt('weekly', '2027-01-17 10:00'), /In 2 stores that is under 48 hours away.*on Monday/);
});
