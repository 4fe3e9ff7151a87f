import assert from 'node:assert/strict';
import { test } from 'node:test';
import { isPen, touchLanded, touchMoved, type PadTouch } from './padTouches';

const [FINGER, PALM] = [0, 1];

/** Plays `[id, x]` pairs. An id's first is its landing. Gives the ids that are pens after `ms`. */
function pensAfter(ms, ...events) {
  let touches: PadTouch[] = [];
  for (const [id, x] of events) {
    const isDown = touches.some((touch) => touch.id === id);
    touches = isDown ? touchMoved(touches, id, [x, 100]) : touchLanded(touches, id, [x, 100], 0);
  }
  return touches.filter((touch) => isPen(touch, ms)).map((touch) => touch.id);
}

test('the moving finger is the pen, whether the palm lands before it or in mid-stroke', () => {
  assert.deepEqual(pensAfter(300, [PALM, 500], [FINGER, 50], [FINGER, 200]), [FINGER]);
  assert.deepEqual(pensAfter(300, [FINGER, 50], [FINGER, 60], [PALM, 500], [FINGER, 200]), [FINGER]);
});

test('a palm that slides along behind the finger leaves no line', () => {
  assert.deepEqual(pensAfter(3000, [PALM, 400], [FINGER, 50], [FINGER, 200], [PALM, 480], [FINGER, 120]), [FINGER]);
});

test('a brief touch is a dot, beside a palm too, and a long rest is nothing', () => {
  assert.deepEqual(pensAfter(100, [FINGER, 50]), [FINGER]);
  assert.deepEqual(pensAfter(100, [PALM, 500], [FINGER, 50], [PALM, 504]), [FINGER]);
  assert.deepEqual(pensAfter(3000, [PALM, 500], [PALM, 506], [PALM, 497]), []);
});
