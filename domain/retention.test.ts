import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { retentionClockAt, trustedTime } from './retention';
import { DAY, HOUR, MINUTE } from './time';

const START = Date.UTC(2026, 9, 26);

test('however a clock jumps about within a week, the trusted time is never ahead of the true one', () => {
  const error = fc.oneof(
    fc.constant(0),
    fc.integer({ min: 1, max: 4000 }).map((days) => days * DAY),
  );
  const spells = fc.array(fc.tuple(error, fc.integer({ min: 1, max: 30 })), { maxLength: 20 });
  fc.assert(
    fc.property(spells, (spells) => {
      let [now, clock] = [START, { seenAt: START, leaps: [] }];
      for (const [error, looks] of spells) {
        for (let look = 0; look < looks; look++) {
          now += 15 * MINUTE;
          clock = retentionClockAt(clock, now + error);
          assert.ok(trustedTime(clock) <= now);
        }
      }
    }),
    { seed: 20261026 },
  );
});

test('a server that is switched off every night falls behind by no more than its doubted nights', () => {
  let clock = { seenAt: START, leaps: [] };
  for (let day = 0; day < 365; day++) {
    for (let hour = 6; hour <= 22; hour++) clock = retentionClockAt(clock, START + day * DAY + hour * HOUR);
    assert.ok(clock.seenAt - trustedTime(clock) <= 11 * 8 * HOUR);
  }
});
