import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { PAD_SIGNATURE_BYTES, signaturePath, strokeCount } from './signature';
import { SEEDED } from './testing/samples';
import { visitBody } from './wire/visits';

const isAccepted = (signatureSvg) =>
  visitBody.safeParse({
    public: { id: 'visit', name: 'Ana', company: 'Coldline', visitorType: 'other', inAt: 0 },
    private: { phone: '0412345678', email: 'ana@example.com', signatureSvg },
  }).success;

test('whatever is drawn in two strokes or more is accepted, with every stroke', () => {
  const point = fc.tuple(
    fc.double({ min: -50, max: 650, noNaN: true }),
    fc.double({ min: -50, max: 350, noNaN: true }),
  );
  const strokes = fc.array(fc.array(point, { minLength: 1, maxLength: 300, size: 'max' }), { minLength: 2 });
  fc.assert(
    fc.property(strokes, (drawn) => {
      const path = signaturePath(drawn);
      assert.ok(isAccepted(path) && path.length <= PAD_SIGNATURE_BYTES);
      assert.equal(strokeCount(path), drawn.length);
    }),
    { ...SEEDED, numRuns: 40 },
  );
});

test('thousands of dots still fit', () => {
  const path = signaturePath(Array.from({ length: 5000 }, (_, index) => [[index % 600, index % 300]]));
  assert.ok(isAccepted(path) && path.length <= PAD_SIGNATURE_BYTES);
});

test('a single stroke, or anything but path data, is refused', () => {
  for (const path of ['', 'M1 1l5 5', 'M1 1M2 2"/><text>']) assert.equal(isAccepted(path), false, path);
});
