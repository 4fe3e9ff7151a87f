import assert from 'node:assert/strict';
import { test } from 'node:test';
import { NO_COUNTS } from './entries/counts';
import { worstFirst } from './ranking';
import { checksOnTime, shareText } from './shares';

const STORES = Object.entries({
  closed: {},
  perfect: { done: 90, cleaningDone: 7, noReading: 3 },
  small: { done: 1, missed: 1, outOfRange: 2, cleaningMissed: 1 },
  large: { done: 50, missed: 50, corrected: 4, cleaningDone: 5, cleaningMissed: 5 },
}).map(([name, counts]) => ({ name, ...NO_COUNTS, ...counts }));

const namesBy = (measure) => worstFirst(STORES, measure).map(({ name }) => name);

test('the lowest share comes first, then the most misses, and a store that owed nothing comes last', () => {
  assert.deepEqual(namesBy('checks'), ['large', 'small', 'perfect', 'closed']);
  assert.deepEqual(namesBy('cleaning'), ['small', 'large', 'perfect', 'closed']);
});

test('the highest count comes first, and stores that did equally well keep their order', () => {
  assert.deepEqual(namesBy('unsafe'), ['small', 'large', 'closed', 'perfect']);
  assert.equal(namesBy('corrected')[0], 'large');
  assert.equal(namesBy('noReading')[0], 'perfect');
});

test('a No reading is on time, one miss is never 100%, and one check is never 0%', () => {
  const text = (done, noReading, missed) => shareText(checksOnTime({ done, noReading, missed }));
  assert.deepEqual(
    [text(1, 1, 0), text(99_999, 0, 1), text(1, 0, 99_999), text(0, 0, 3), text(0, 0, 0)],
    ['100%', '99.9%', '0.1%', '0%', null],
  );
});
