import assert from 'node:assert/strict';
import { test } from 'node:test';
import { asQueued } from '@storelog/domain/entries/verdict';
import { perth, sampleReading, sampleSetup } from '@storelog/domain/testing/samples';
import type { RootState } from './store';
import { selectRechecks } from './unsafeUnits';

const setup = sampleSetup();

const extra = (valueC, date) =>
  asQueued(sampleReading(valueC, perth(`${date} 09:00`), { kind: 'extra', unitId: 'dairy' }), setup);

function holding(received, queued = []) {
  const pages = received.map((entry) => [entry.period, { storeId: 'hay', items: [entry] }]);
  const writes = queued.map((entry, position) => [entry.submissionId, { kind: 'entry', entry, position }]);
  return {
    session: { current: { storeId: 'hay' } },
    setup: { current: setup },
    pages: { byPeriod: Object.fromEntries(pages), keepFrom: '2027-01-01' },
    olderRuns: { items: [] },
    queue: { writes: Object.fromEntries(writes) },
  } as RootState;
}

const runsIn = (state) => selectRechecks(state).map(({ run }) => run.map(({ valueC }) => valueC));

test('an unsafe run is followed across days, through the cache and the queue', () => {
  const received = [extra(3, '2027-01-02'), extra(9, '2027-01-03'), extra(8, '2027-01-10')];
  assert.deepEqual(runsIn(holding(received, [extra(7, '2027-01-15')])), [[9, 8, 7]]);
  assert.deepEqual(runsIn(holding(received, [extra(4, '2027-01-15')])), []);
});

test('opening an old day in History brings up no recheck', () => {
  assert.deepEqual(runsIn(holding([extra(9, '2026-11-20')])), []);
});

test('rechecks are not worked out again while the pages and the queue stay as they are', () => {
  const state = holding([extra(9, '2027-01-15')]);
  assert.equal(selectRechecks({ ...state }), selectRechecks(state));
});
