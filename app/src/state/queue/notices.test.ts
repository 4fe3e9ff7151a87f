import { asQueued } from '@storelog/domain/entries/verdict';
import { perth, sampleCleaning, sampleSetup } from '@storelog/domain/testing/samples';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { tellIfSetAside } from './notices';

test('staff are told of a second entry that release 0.1.0 set aside, though the first has been undone since', () => {
  const setup = sampleSetup();
  const done = (time) => asQueued(sampleCleaning('2027-01-15', perth(`2027-01-15 ${time}`)), setup);
  const first = done('09:00');
  const second = { ...done('09:05'), refusal: 'already_logged' };
  const undo = asQueued({ ...done('10:00'), kind: 'undo', of: first.submissionId }, setup, first);
  const told = [];
  tellIfSetAside(({ payload }) => told.push(payload.text), second, [second, first, undo]);
  assert.deepEqual(told, ['Not counted: Slicer (done by Mei). It was already logged. Head office has kept it.']);
});
