import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { storable } from './storable';

test('JSON loses only its NULs and half characters, and other text only its NULs', () => {
  const piece = fc.constantFrom('\0', '\ud83d', '\ude00', '\\', 'u0000', 'ud800', '"', 'é', '\n');
  const texts = fc.array(piece).map((pieces) => pieces.join(''));
  fc.assert(
    fc.property(texts, (text) => {
      assert.deepEqual(JSON.parse(storable(JSON.stringify({ text }))), {
        text: text.replace(/[\0\ud800-\udfff]/gu, '\ufffd'),
      });
      assert.equal(storable(`plain ${text}`), `plain ${text.replaceAll('\0', '\ufffd')}`);
    }),
    { seed: 1, numRuns: 500 },
  );
  assert.equal(storable('"\\uD83D\\uDE00"'), '"\\uD83D\\uDE00"');
});
