import { UNIT_TYPES } from '@storelog/domain/setup';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { commonActions, hasAction, toggleAction } from './commonActions';

const ACTION = 'Closed the door';

test('an action follows what was typed after one mark, never two', () => {
  const notes = ['', ' ', 'It was 9.5', 'It was open.', 'It was open. ', 'It was open.\n', 'Open again!'];
  assert.deepEqual(
    notes.map((note) => toggleAction(note, ACTION).replace(ACTION, '*')),
    ['*', '*', 'It was 9.5. *', 'It was open. *', 'It was open. *', 'It was open. *', 'Open again! *'],
  );
});

test('a second tap takes the action out, wherever it stands, and leaves the rest', () => {
  const notes = ['*', '*.', '*. Told Sam.', 'It was 9.5. *', 'It was open. *. Told Sam'];
  assert.deepEqual(
    notes.map((note) => toggleAction(note.replace('*', ACTION), ACTION)),
    ['', '', 'Told Sam.', 'It was 9.5', 'It was open. Told Sam'],
  );
});

test('an action inside the person’s own sentence is theirs, and is not taken out', () => {
  assert.equal(hasAction('Closed the door twice', ACTION), false);
});

test('a unit that is still unsafe is offered the same actions, with telling the manager first', () => {
  for (const type of UNIT_TYPES) {
    assert.equal(commonActions(type, true)[0], 'Told the manager');
    assert.deepEqual(commonActions(type, true).sort(), commonActions(type, false).sort());
  }
});
