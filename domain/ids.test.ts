import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { timeOrderedId } from './ids';

const random = fc.uint8Array({ minLength: 10, maxLength: 10 });

test('an id matches the example in RFC 9562', () => {
  const bytes = Uint8Array.from(Buffer.from('0cc318c4dc0c0c07398f', 'hex'));
  assert.equal(timeOrderedId(0x017f22e279b0, bytes), '017f22e2-79b0-7cc3-98c4-dc0c0c07398f');
});

test('an id is a UUID whatever the clock says', () => {
  const uuid = /^[\da-f]{8}-[\da-f]{4}-7[\da-f]{3}-[89ab][\da-f]{3}-[\da-f]{12}$/;
  const clock = fc.double({ min: -8.64e15, max: 8.64e15, noNaN: true });
  fc.assert(
    fc.property(clock, random, (now, bytes) => uuid.test(timeOrderedId(now, bytes))),
    { seed: 1 },
  );
});
