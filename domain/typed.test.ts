import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readCheckTime, readNumber, searchFor, splitCheckTimes } from './typed';
import { checkTimesRule } from './wire/setup';

test('numbers are read as people type them', () => {
  for (const text of ['-18', '−18', '– 18', ' -18.0 °C ', '－１８']) assert.equal(readNumber(text), -18, text);
  assert.deepEqual(['4,5', '.5', '4.', '-0'].map(readNumber), [4.5, 0.5, 4, 0]);
});

test('text that is not clearly one number is refused', () => {
  for (const text of ['', '-', '.', '1,000', '1e3', '0x10', '4 5', '40F']) assert.equal(readNumber(text), null, text);
});

test('every usual spelling of a check time gives the same time', () => {
  for (const text of ['9:00', '09:00', '0900', '900', '9.00', '9am', '9 A.M.'])
    assert.equal(readCheckTime(text), '09:00', text);
  assert.deepEqual(['12am', '12pm', '2:30pm'].map(readCheckTime), ['00:00', '12:00', '14:30']);
});

test('an impossible or unclear time is refused', () => {
  for (const text of ['24:00', '9:60', '13pm', '0am', '9:5', '']) assert.equal(readCheckTime(text), null, text);
});

test('a typed list of times comes back sorted', () => {
  assert.deepEqual(checkTimesRule.parse(splitCheckTimes('5 pm, 9:00;1200')), ['09:00', '12:00', '17:00']);
});

test('a check time given twice is refused by name', () => {
  assert.equal(checkTimesRule.safeParse(['9am', '0900']).error.issues[0].message, '09:00 is given twice');
});

test('a search ignores case, accents, punctuation and the order of words', () => {
  const names = ['Café Nord', 'America/New York', 'St John’s', 'Newtown'];
  const found = (typed) => names.filter(searchFor(typed));
  assert.deepEqual(found(' nord CAFE '), ['Café Nord']);
  assert.deepEqual(found('america/new_york'), ['America/New York']);
  assert.deepEqual(found("st. john's"), ['St John’s']);
  assert.deepEqual(found(''), names);
});
