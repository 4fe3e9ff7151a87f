import assert from 'node:assert/strict';
import { test } from 'node:test';
import { NO_COUNTS } from '@storelog/domain/entries/counts';
import { succeeded } from '../testing/client';
import {
  completionAt,
  MONDAY,
  perth,
  readingAt,
  startTestStore,
  verdictOf,
  type TestStore,
} from '../testing/testStore';

const summary = ({ office }: TestStore, from: string, to = from) =>
  succeeded(office('GET', `/admin/summary?from=${from}&to=${to}`));

/** The first store's counts, without those that are 0. */
async function counts(fremantle: TestStore, from: string, to = from) {
  const [score] = await summary(fremantle, from, to);
  return Object.fromEntries(Object.entries(score).filter(([name, count]) => name in NO_COUNTS && count));
}

const entry = (submissionId: string, at: number, rest: object) => ({
  submissionId,
  at,
  deviceId: 'tablet',
  staffName: 'Ann',
  ...rest,
});

test('the summary counts each kind of outcome, and lists every store in order of name', async (t) => {
  const fremantle = await startTestStore(t);
  const { chain, tablet, store, clock, slotPath, cleaningPath } = fremantle;
  const slotOf = async (name: string) => `/checks/${(await chain.createUnit(store.id, { name })).id}_${MONDAY}_0900`;
  const unsafe = { valueC: 9, correctiveAction: 'Moved stock' };
  await succeeded(tablet('PUT', slotPath, readingAt(clock.now, unsafe)));
  await succeeded(tablet('PUT', await slotOf('Mistyped'), readingAt(clock.now, { ...unsafe, submissionId: 'slip' })));
  const correction = { kind: 'correction', of: 'slip', valueC: 3, correctiveAction: null, reason: 'Mistyped' };
  await succeeded(tablet('POST', '/entries', entry('fix', clock.now, correction)));
  await succeeded(
    tablet('PUT', await slotOf('Icy'), readingAt(clock.now, { valueC: undefined, noReading: 'defrost' })),
  );
  await slotOf('Forgotten');
  await succeeded(tablet('PUT', cleaningPath, completionAt(clock.now)));
  await chain.createTask(store.id, { name: 'Floors' });
  const { store: albany } = await chain.createStore({ name: 'Albany', active: false });
  clock.now = perth('00:00', '2026-10-27');

  const checks = { done: 2, missed: 1, outOfRange: 1, corrected: 1, noReading: 1, setAside: 0 };
  assert.deepEqual(await summary(fremantle, MONDAY), [
    { storeId: albany.id, storeName: 'Albany', active: false, closed: true, ...NO_COUNTS },
    {
      storeId: store.id,
      storeName: 'Fremantle',
      active: true,
      closed: false,
      ...checks,
      cleaningDone: 1,
      cleaningMissed: 1,
    },
  ]);
});

test('a miss counts from the instant that its window ends, with no sweep, until its reading arrives', async (t) => {
  const fremantle = await startTestStore(t);
  const { tablet, clock, slotPath } = fremantle;
  clock.now = perth('10:00') - 1;
  assert.deepEqual(await counts(fremantle, MONDAY), {});
  clock.now += 1;
  const together = await Promise.all([counts(fremantle, MONDAY), counts(fremantle, MONDAY)]);
  assert.deepEqual(together, [{ missed: 1 }, { missed: 1 }]);
  await tablet('PUT', slotPath, readingAt(perth('09:30')));
  assert.deepEqual(await counts(fremantle, MONDAY), { done: 1 });
});

test('while nothing has ended, a summary writes nothing', async (t) => {
  const fremantle = await startTestStore(t);
  const stores = () => fremantle.chain.server().context.database.queries.selectFrom('stores').selectAll().execute();
  await fremantle.chain.sweep();
  const before = await stores();
  fremantle.clock.now = perth('09:59');
  await summary(fremantle, MONDAY);
  assert.deepEqual(await stores(), before);
});

test('each store is counted by its own dates', async (t) => {
  const fremantle = await startTestStore(t);
  const { chain, clock } = fremantle;
  const { store } = await chain.createStore({ name: 'Honolulu', timeZone: 'Pacific/Honolulu' });
  await chain.createUnit(store.id, { checkTimes: ['16:00'] });
  clock.now = perth('12:00');
  const missedOn = async (date: string) => (await summary(fremantle, date)).map(({ missed }) => missed);
  assert.deepEqual(
    [await missedOn('2026-10-25'), await missedOn(MONDAY)],
    [
      [0, 1],
      [1, 0],
    ],
  );
});

test('a weekly task counts under its Sunday, and an undone task no longer counts as done', async (t) => {
  const fremantle = await startTestStore(t);
  const { chain, tablet, store, clock, cleaningPath } = fremantle;
  const weekly = await chain.createTask(store.id, { name: 'Filters', frequency: 'weekly', weekday: 1 });
  await tablet('PUT', `/cleaning/${weekly.id}_2026-W44`, completionAt(clock.now));
  await tablet('PUT', cleaningPath, completionAt(clock.now, { submissionId: 'early' }));
  assert.deepEqual(await counts(fremantle, MONDAY), { cleaningDone: 1 });
  await succeeded(tablet('POST', '/entries', entry('undo', clock.now, { kind: 'undo', of: 'early' })));
  assert.deepEqual(await counts(fremantle, MONDAY), {});
  clock.now = perth('08:00', '2026-11-02');
  assert.deepEqual(await counts(fremantle, '2026-11-01'), { missed: 1, cleaningDone: 1, cleaningMissed: 1 });
  assert.deepEqual(await counts(fremantle, MONDAY, '2026-11-01'), { missed: 7, cleaningDone: 1, cleaningMissed: 7 });
});

test('a summary takes up to 366 days, in order', async (t) => {
  const { office } = await startTestStore(t);
  const verdict = async (from, to) => verdictOf(await office('GET', `/admin/summary?from=${from}&to=${to}`));
  assert.equal(await verdict('2025-10-26', MONDAY), '200');
  assert.equal(await verdict('2025-10-25', MONDAY), '400 invalid');
  assert.equal(await verdict(MONDAY, '2026-10-25'), '400 invalid');
});
