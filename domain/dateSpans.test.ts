import assert from 'node:assert/strict';
import { test } from 'node:test';
import { chainToday, rangeOf } from './dateSpans';
import { perth, sampleStore } from './testing/samples';

test("a chain's today is that of most stores, and a span runs up to now in the one that is ahead", () => {
  const stores = [sampleStore('Pacific/Auckland'), sampleStore(), sampleStore()];
  const today = chainToday(stores, perth('2027-01-15 22:00'));
  assert.deepEqual(rangeOf('today', today), { from: '2027-01-15', to: '2027-01-15' });
  assert.deepEqual(rangeOf('yesterday', today), { from: '2027-01-14', to: '2027-01-14' });
  assert.deepEqual(rangeOf('week', today), { from: '2027-01-09', to: '2027-01-16' });
});
