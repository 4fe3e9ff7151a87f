import assert from 'node:assert/strict';
import { test } from 'node:test';
import { periodByKey } from '../cleaning';
import { cleaningLines } from '../statuses';
import { perth, sampleCleaning, sampleSetup } from '../testing/samples';
import { storiesIn } from './story';
import { taskStepText } from './taskSteps';
import { asQueued } from './verdict';

const DATE = '2027-01-15';
const setup = sampleSetup();
const signed = (staffName, time, date = DATE) => ({ ...sampleCleaning(DATE, perth(`${date} ${time}`)), staffName });
const done = (...who) => asQueued(signed(...who), setup);
const undo = (named, ...who) => asQueued({ ...signed(...who), kind: 'undo', of: named.submissionId }, setup, named);
const couldNot = (reason, ...who) => asQueued({ ...signed(...who), kind: 'could_not_do', reason }, setup);

function told(arrivals, now = `${DATE} 20:00`) {
  const period = periodByKey(setup.store, DATE);
  const [{ status, reason, steps }] = cleaningLines(setup.store, setup.tasks, period, storiesIn(arrivals), perth(now));
  return [status, reason, ...steps.map((step) => taskStepText(step, steps))];
}

test('a task’s story is in order of time, whichever entry arrived first, and leaves out what was refused', () => {
  const first = done('Mei', '09:00');
  const tooLate = couldNot('Forgot', 'Ana', '08:00', '2027-01-16');
  assert.deepEqual(
    told([done('Tom', '15:00'), first, undo(first, 'Ana', '09:10'), couldNot('Broken', 'Ana', '11:00'), tooLate]),
    ['done', undefined, 'Done by Mei', 'Undone by Ana', 'Ana could not do it: Broken', 'Done by Tom'],
  );
});

test('an undo from a tablet with a slow clock still follows what it undid', () => {
  const first = done('Mei', '09:02');
  assert.deepEqual(told([first, undo(first, 'Tom', '09:00')]), ['todo', undefined, 'Done by Mei', 'Undone by Tom']);
});

test('an undo names the entry that it undid while another stands', () => {
  const first = done('Mei', '09:00');
  assert.equal(told([first, done('Tom', '09:05'), undo(first, 'Ana', '09:10')]).at(-1), 'Mei’s entry undone by Ana');
});

test('a task has its latest reason while it is to do, and once it is missed, before any sweep too', () => {
  const arrivals = [couldNot('No hot water', 'Tom', '15:00'), couldNot('Broken', 'Ana', '11:00')];
  assert.deepEqual(told(arrivals).slice(0, 2), ['todo', 'No hot water']);
  assert.deepEqual(told(arrivals, '2027-01-16 00:00').slice(0, 2), ['missed', 'No hot water']);
});
