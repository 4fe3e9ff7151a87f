import assert from 'node:assert/strict';
import { test } from 'node:test';
import { UPGRADE_REVIEW } from '@storelog/domain/attention/reviews';
import { addDays } from '@storelog/domain/calendar';
import { DAY, MINUTE } from '@storelog/domain/time';
import { attentionAt } from '../testing/attention';
import { succeeded } from '../testing/client';
import type { Chain } from '../testing/harness';
import { releasedDatabase, startUpgraded } from '../testing/released';
import { MONDAY, perth, startTestStore, visitAt } from '../testing/testStore';

const BAD_DAYS = '0.1.0-bad-days';
const THEN = perth('16:00');

async function itemsIn(chain: Chain, state: string) {
  return (await succeeded(chain.call('GET', `/admin/attention?state=${state}&limit=200`, chain.admin))).items;
}

const linesOf = (items) => items.map(({ kind, date, count }) => `${date} ${kind} ×${count}`).sort();

for (const fixture of ['0.1.0', BAD_DAYS]) {
  test(`the trouble in ${fixture} is listed as its counts have it, and sends no alert`, async (t) => {
    let now = THEN;
    const chain = await startUpgraded(t, releasedDatabase(fixture), () => now);
    const items = await itemsIn(chain, 'all');
    const scores = await succeeded(chain.call('GET', `/admin/summary?from=2026-10-01&to=${MONDAY}`, chain.admin));
    const counted = (count: string) => scores.reduce((sum, store) => sum + store[count], 0);
    const listed = (kind: string) => items.reduce((sum, item) => sum + (item.kind === kind ? item.count : 0), 0);
    assert.ok(items.length > 0);
    assert.deepEqual(
      ['unsafe', 'missed_checks', 'missed_cleaning'].map(listed),
      ['outOfRange', 'missed', 'cleaningMissed'].map(counted),
    );
    now += 15 * MINUTE;
    await chain.sweep();
    const emails = chain.server().context.database.queries.selectFrom('emails').select('kind');
    assert.deepEqual(await emails.where('kind', 'not in', ['visit', 'digest']).execute(), []);
  });
}

test('what starts open is the last 14 days’ unsafe items, and the other kinds from yesterday on', async (t) => {
  const today = addDays('2026-10-25', 14);
  const chain = await startUpgraded(t, releasedDatabase(BAD_DAYS), perth('16:00', today));
  const [open, past] = [await itemsIn(chain, 'open'), await itemsIn(chain, 'reviewed')];
  const datesOf = (items, isUnsafe: boolean) =>
    [...new Set(items.flatMap(({ kind, date }) => ((kind === 'unsafe') === isUnsafe ? date : [])))].sort();
  assert.deepEqual(datesOf(past, true), ['2026-10-24']);
  assert.ok(datesOf(open, true).length > 0);
  assert.deepEqual(datesOf(open, false), [addDays(today, -1), today]);
  assert.equal(datesOf(past, false).at(-1), addDays(today, -2));
  for (const { review } of past) assert.deepEqual(review, { ...UPGRADE_REVIEW, at: perth('16:00', today) });
});

test('an upgrade by a clock that is ahead hides nothing once the clock is right', async (t) => {
  const right = await startUpgraded(t, releasedDatabase(BAD_DAYS), THEN);
  let now = THEN + 60 * DAY;
  const wrong = await startUpgraded(t, releasedDatabase(BAD_DAYS), () => now);
  now = THEN;
  await wrong.sweep();
  for (const state of ['open', 'reviewed']) {
    assert.deepEqual(await itemsIn(wrong, state).then(linesOf), await itemsIn(right, state).then(linesOf), state);
  }
});

test('listing the past of a log with every kind of entry gives the items that were kept as they came', async (t) => {
  const fremantle = await startTestStore(t);
  const { chain, clock, store, tablet, unit, task } = fremantle;
  const { extra, check, correct, enter, items } = attentionAt(fremantle);
  await correct(await check(`${unit.id}_${MONDAY}_0900`, 45), 4.5);
  await enter({ kind: 'could_not_do', recordId: `${task.id}_${MONDAY}`, reason: 'No water' });
  await succeeded(tablet('POST', '/visits', visitAt(clock.now, {}, { cardExpiry: '2020-01-01' })));
  const steps = [
    () => extra('defrost'),
    () => extra('defrost'),
    () => check(`${unit.id}_${addDays(MONDAY, 3)}_0900`, 'not_in_use'),
    () => check(`${unit.id}_${addDays(MONDAY, 200)}_0900`, 3),
    () => extra('out_of_order'),
  ];
  for (const step of steps) {
    clock.now += DAY;
    await step();
  }
  clock.now += 70 * DAY;
  await extra(8);
  const withoutReviews = async () => (await items('state=all&limit=200')).map(({ review, mark, ...item }) => item);
  const kept = await withoutReviews();
  assert.equal(new Set(kept.map(({ kind }) => kind)).size, 6);

  const { queries } = chain.server().context.database;
  await queries.deleteFrom('attention').execute();
  await queries.insertInto('unlisted_stores').values({ store_id: store.id }).execute();
  await chain.restart();
  assert.deepEqual(await withoutReviews(), kept);
});
