import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { afterKey } from './keypad';
import { SEEDED } from './testing/samples';
import { readNumber } from './typed';

const typed = (keys) => [...keys].reduce(afterKey, '');

test('minus toggles before, during or after the digits', () => {
  assert.deepEqual(['-18', '1-8', '18-', '-18-'].map(typed), ['-18', '-18', '-18', '18']);
});

test('a second point, a second decimal and a fourth digit do nothing', () => {
  assert.deepEqual(['4..5', '4.56', '1204'].map(typed), ['4.5', '4.5', '120']);
});

test('a leading zero gives way to the next digit', () => {
  assert.deepEqual(['004', '-05', '0.5'].map(typed), ['4', '-5', '0.5']);
});

test('any keys give text that reads as a number to one decimal place, once it has a digit', () => {
  fc.assert(
    fc.property(fc.array(fc.constantFrom(...'0123456789.-', 'backspace')), (keys) => {
      const text = typed(keys);
      const value = readNumber(text);
      assert.equal(value, /\d/.test(text) ? Number(Number(text).toFixed(1)) : null);
    }),
    SEEDED,
  );
});
