import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays } from '@storelog/domain/calendar';
import { MINUTE } from '@storelog/domain/time';
import { attentionAt } from '../testing/attention';
import { MONDAY, perth, startTestStore, verdictOf } from '../testing/testStore';
import { worstOpenItems } from './list';
import { itemsOfStore, standingMisses } from './read';

const [TUESDAY, WEDNESDAY] = [1, 2].map((days) => addDays(MONDAY, days));

/** Wednesday at 08:00. Three units broke on Monday, and three were warm on Tuesday until a recheck. */
async function busyChain(t) {
  const fremantle = await startTestStore(t);
  const { chain, clock, store } = fremantle;
  const office = attentionAt(fremantle);
  const other = await chain.createStore({ name: 'Broome' });
  await chain.createUnit(other.store.id);
  const units = [];
  for (const name of 'ABCDEF') units.push(await chain.createUnit(store.id, { name }));
  clock.now = perth('08:00', WEDNESDAY);
  for (const { id } of units.slice(0, 3)) await office.extra('out_of_order', perth('12:00'), id);
  for (const { id } of units.slice(3)) {
    await office.extra(9, perth('12:00', TUESDAY), id);
    await office.extra(3, perth('12:30', TUESDAY), id);
  }
  return { ...fremantle, ...office, units, other };
}

test('the list is urgent first and then newest, and can be narrowed', async (t) => {
  const { page, listed, other, review } = await busyChain(t);
  const { items, total, urgent, next } = await page();
  assert.deepEqual([total, urgent, next], [12, 3, null]);
  assert.deepEqual(
    items.map((item) => (item.urgent ? 'urgent' : item.date)),
    [...Array(3).fill('urgent'), ...Array(6).fill(TUESDAY), ...Array(3).fill(MONDAY)],
  );
  assert.deepEqual(await listed(`storeId=${other.store.id.toUpperCase()}&from=${TUESDAY}`), [
    `missed_checks ${TUESDAY} ×1`,
  ]);
  assert.equal((await page(`kind=unsafe&to=${MONDAY}`)).total, 3);
  await review([items[0].id, items[4].id], 'Rang');
  const totals = await Promise.all(
    ['open', 'reviewed', 'all'].map(async (state) => (await page(`state=${state}`)).total),
  );
  assert.deepEqual(totals, [10, 2, 12]);
});

test('pages of any size give the same items', async (t) => {
  const { page, items } = await busyChain(t);
  const whole = await items();
  for (const limit of [1, 2, 3, 4, 12]) {
    const seen = [];
    for (let after = ''; after !== null;) {
      const one = await page(`limit=${limit}&after=${after}`);
      assert.ok(one.items.length > 0);
      seen.push(...one.items);
      after = one.next;
    }
    assert.deepEqual(seen, whole, `${limit} a page`);
  }
});

test('paging neither skips nor repeats while items are reviewed, grow, turn urgent and stop being so', async (t) => {
  const { clock, page, items, extra, review, units } = await busyChain(t);
  const whole = (await items()).map(({ id }) => id);
  const first = await page('limit=4');
  clock.now += MINUTE;
  await review([whole[0]], 'Rang');
  for (const { id } of units.slice(0, 3)) await extra(3, clock.now, id);
  for (const { id } of units.slice(3)) await extra('out_of_order', perth('13:00', TUESDAY), id);
  await extra(8, perth('01:00', TUESDAY), units[3].id);
  const rest = await items(`after=${first.next}`);
  assert.deepEqual(
    [...first.items, ...rest].map(({ id }) => id),
    whole,
  );
});

test('a query that makes no sense is refused by name', async (t) => {
  const { office } = await startTestStore(t);
  for (const [query, verdict, field] of [
    ['after=nonsense', '400 invalid', 'after'],
    ['limit=201', '400 invalid', 'limit'],
    ['kind=warm', '400 invalid', 'kind'],
    [`from=${TUESDAY}&to=${MONDAY}`, '400 invalid', 'to'],
    ['storeId=nowhere', '404 not_found', 'storeId'],
  ]) {
    const answer = await office('GET', `/admin/attention?${query}`);
    assert.deepEqual([verdictOf(answer), answer.body.error.field], [verdict, field], query);
  }
});

test('the digest, the report and the alerts each get their items', async (t) => {
  const { chain, clock, other } = await busyChain(t);
  await chain.sweep();
  const { context } = chain.server();
  const worst = await worstOpenItems(context, 7);
  assert.deepEqual(
    [worst.total, worst.items.map(({ kind, urgent }) => (urgent ? 'urgent' : kind))],
    [12, [...Array(3).fill('urgent'), ...Array(3).fill('unsafe'), 'missed_cleaning']],
  );
  const ofStore = await itemsOfStore(context, other.store.id, MONDAY, WEDNESDAY);
  assert.deepEqual(
    ofStore.map(({ date }) => date),
    [MONDAY, TUESDAY],
  );
  const standing = (listedBy: number) => standingMisses(context.database.queries, listedBy, clock.now);
  assert.deepEqual(await standing(clock.now - 1), []);
  assert.deepEqual(
    (await standing(clock.now)).map(({ at }) => at),
    Array(2).fill(perth('10:00', TUESDAY)),
  );
});
