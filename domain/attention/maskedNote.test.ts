import assert from 'node:assert/strict';
import { test } from 'node:test';
import { maskedNote } from './maskedNote';

test('a note loses the visitor’s name and company however they are written, and nothing else', () => {
  for (const [name, company, note, masked] of [
    [
      'Ann Lee',
      'Fridge Co.',
      'ANN’s card (fridge co) is planned. Fridge 2 ok',
      '*’s card (* *) is planned. Fridge 2 ok',
    ],
    ["Zoë O'Neil", 'A+B (Pty)', 'Rang Zoe, zoë and ONeil', 'Rang *, * and *'],
    ['J Smith 2', '-', 'J Smith 2 came. Unit J 2 ok', '* * * came. Unit J 2 ok'],
    ['田中 花子', '', '田中花子さんに電話', '*さんに電話'],
    ['', '', 'Rang the store', 'Rang the store'],
  ]) {
    assert.equal(
      maskedNote(note, { name, company }, () => '*'),
      masked,
    );
  }
});
