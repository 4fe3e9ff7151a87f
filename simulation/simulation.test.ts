import assert from 'node:assert/strict';
import { test } from 'node:test';
import { simulate, type Tally } from './simulate';

const SEEDS = [5, 7];

test('through faults on every side, each confirmed entry reaches head office once', async () => {
  const tally: Tally = {};
  for (const seed of SEEDS) await simulate(seed, { units: 3, days: 7 }, tally);

  // A batch in which nothing went wrong would prove nothing.
  const events = ['dropped reply', 'timeout', '5xx', 'disk error', 'tablet restart', 'server outage and restart'];
  events.push('wrong clock', 'set-up edit', 'visits', 'missed record replaced', 'set aside: already_logged');
  assert.deepEqual(
    events.filter((event) => !tally[event]),
    [],
  );
});
