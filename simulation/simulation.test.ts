import assert from 'node:assert/strict';
import { test } from 'node:test';
import { simulate, type Tally } from './simulate';
import { UNHELD } from './world';

const SEEDS = [5, 4];

// A batch in which nothing went wrong would prove nothing.
const EVENTS = [
  ['dropped reply', 'timeout', '5xx', 'disk error', 'tablet restart', 'server outage and restart', 'set-up edit'],
  ['no reading', 'extra', 'correction', 'undo', 'could_not_do'].map((kind) => `entered: ${kind}`),
  ['opening hours changed', 'closed date added', 'closed date removed', 'set aside: not_scheduled'],
  ['visits', 'missed record replaced', 'set aside: already_logged'],
  ['tablet clock out', 'tablet clock a day ahead', 'tablet clock reset to 2020', 'head office’s time used'],
  ['server clock ahead', 'server clock behind', 'server clock rewound', '--clock-is-right', 'request refused'],
  ['restore of a backup hours old', 'restore of a backup days old', 'restore before the last was mended'],
  ['restore with a request in flight', 'restore with a tablet offline', 'given back', 'visit restored'],
].flat();

async function tallyOf(seed: number) {
  const tally: Tally = {};
  await simulate(seed, { units: 3, days: 7 }, tally);
  return tally;
}

test('through faults on every side, each confirmed entry reaches head office once', async (t) => {
  const tallies: Tally[] = [];
  for (const seed of SEEDS) tallies.push(await tallyOf(seed));
  const happened = tallies.flatMap(Object.keys);
  assert.deepEqual(
    EVENTS.filter((event) => !happened.some((name) => name.startsWith(event))),
    [],
  );
  assert.ok(!happened.includes(UNHELD));

  await t.test('a seed replays exactly', async () => assert.deepEqual(await tallyOf(SEEDS[0]), tallies[0]));
});
