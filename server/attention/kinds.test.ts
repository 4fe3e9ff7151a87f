import assert from 'node:assert/strict';
import { test } from 'node:test';
import { itemLine } from '@storelog/domain/attention/wording';
import { addDays } from '@storelog/domain/calendar';
import { unitSlotsOn } from '@storelog/domain/schedule';
import { MINUTE } from '@storelog/domain/time';
import { asArrived } from '@storelog/domain/entries/verdict';
import { appendAll } from '../entries/append';
import { attentionAt } from '../testing/attention';
import { succeeded } from '../testing/client';
import { MONDAY, perth, startTestStore, visitAt } from '../testing/testStore';

const TUESDAY = addDays(MONDAY, 1);
const SUNDAY = addDays(MONDAY, 6);

async function start(t) {
  const fremantle = await startTestStore(t);
  return { ...fremantle, ...attentionAt(fremantle) };
}

test('missed checks are one item a day, which opens again for more and goes when the readings arrive', async (t) => {
  const { clock, chain, store, check, items, listed, review } = await start(t);
  const late = await chain.createUnit(store.id, { name: 'Freezer', checkTimes: ['23:30'] });
  const fridge = (await succeeded(chain.call('GET', `/units?storeId=${store.id}`, { token: chain.admin.token })))[0];
  clock.now = perth('10:00');
  const [item] = await items();
  assert.deepEqual([item.kind, item.count, item.units[0].checkTimes], ['missed_checks', 1, ['09:00']]);
  await review([item.id]);
  clock.now = perth('00:30', TUESDAY);
  assert.deepEqual(await listed('kind=missed_checks'), [`missed_checks ${MONDAY} ×2`]);
  await check(`${late.id}_${MONDAY}_2330`, 4, perth('23:40'));
  const [reviewed] = await items('state=reviewed');
  assert.deepEqual([reviewed.count, reviewed.lastHeardAt], [1, clock.now]);
  await check(`${fridge.id}_${MONDAY}_0900`, 4, perth('09:10'));
  assert.deepEqual(await listed('kind=missed_checks&state=all'), []);
});

test('missed cleaning is listed under the last date of its period, with any reason', async (t) => {
  const { clock, chain, store, task, enter, items, listed } = await start(t);
  await chain.createTask(store.id, { name: 'Filters', frequency: 'weekly', weekday: 2 });
  await enter({ kind: 'could_not_do', recordId: `${task.id}_${MONDAY}`, reason: 'No water' });
  clock.now = perth('00:00', addDays(SUNDAY, 1));
  assert.deepEqual(await listed(`kind=missed_cleaning&from=${SUNDAY}`), [`missed_cleaning ${SUNDAY} ×2`]);
  const monday = `kind=missed_cleaning&to=${MONDAY}`;
  assert.equal(itemLine((await items(monday))[0]), `1 cleaning task missed · ${task.name} (No water) · Mai`);
  const done = await enter({ kind: 'cleaning', recordId: `${task.id}_${MONDAY}`, at: perth('20:00') });
  assert.deepEqual(await listed(monday), []);
  await enter({ kind: 'undo', of: done, at: perth('20:01') });
  assert.deepEqual(await listed(monday), [`missed_cleaning ${MONDAY} ×1`]);
});

test('two defrosts in a row are listed, across midnight too, until a reading arrives between them', async (t) => {
  const { clock, extra, check, listed, unit } = await start(t);
  await check(`${unit.id}_${MONDAY}_0900`, 'defrost');
  await check(`${unit.id}_${MONDAY}_0900`, 'defrost');
  assert.deepEqual(await listed(), [], 'two tablets told of one defrost');
  clock.now = perth('09:10', TUESDAY);
  await check(`${unit.id}_${TUESDAY}_0900`, 'defrost');
  assert.deepEqual(await listed('kind=no_reading'), [`no_reading ${TUESDAY} ×2`]);
  await extra(3, perth('18:00'));
  assert.deepEqual(await listed('kind=no_reading'), []);
});

test('a cold unit that is not in use at every check is listed, by the checks that the day now has', async (t) => {
  const { chain, store, office, check, listed, unit } = await start(t);
  const hot = await chain.createUnit(store.id, { name: 'Pies', type: 'hot_cabinet', minC: 60, maxC: 120 });
  await check(`${hot.id}_${MONDAY}_0900`, 'not_in_use');
  await check(`${unit.id}_${MONDAY}_0900`, 'not_in_use');
  assert.deepEqual(await listed(), [`no_reading ${MONDAY} ×1`]);
  await succeeded(office('PATCH', `/admin/units/${unit.id}`, { checkTimes: ['09:00', '15:00'] }));
  assert.deepEqual(await listed(), []);
  await succeeded(office('PATCH', `/admin/units/${unit.id}`, { checkTimes: ['09:00'] }));
  assert.deepEqual(await listed(), [`no_reading ${MONDAY} ×1`]);
});

test('a refused entry is listed, but not a second one for the same check', async (t) => {
  const { check, extra, items, listed, unit, clock } = await start(t);
  await check(`${unit.id}_${MONDAY}_0900`, 4);
  await check(`${unit.id}_${MONDAY}_0900`, 3);
  assert.deepEqual(await listed(), []);
  await check(`${unit.id}_${MONDAY}_1100`, 4);
  await extra(4, clock.now + MINUTE, 'unknown');
  const [{ kind, entries }] = await items();
  assert.deepEqual([kind, entries.map(({ reason }) => reason)], ['set_aside', ['not_scheduled', 'not_found']]);
});

test('a visit with an expired card is listed once', async (t) => {
  const { clock, tablet, items } = await start(t);
  await succeeded(tablet('POST', '/visits', visitAt(clock.now)));
  const visit = visitAt(clock.now, {}, { cardExpiry: '2020-01-01' });
  await succeeded(tablet('POST', '/visits', visit));
  await succeeded(tablet('POST', '/visits', visit));
  assert.deepEqual((await items()).map(itemLine), ['Priya Raman signed in with an expired card · Sparks Electrical']);
});

test('a batch of safe readings asks once about what needs attention', async (t) => {
  const { clock, chain, store, extra, unit } = await start(t);
  await extra(9, perth('08:30'));
  await extra(4, perth('08:40'));
  await chain.createUnit(store.id, { name: 'Another' });
  const { database, setups } = chain.server().context;
  const setup = (await setups.current(database.queries, store.id))!;
  const readings = setup.units.map((each) => {
    const [{ id: slotId }] = unitSlotsOn(store, each, MONDAY);
    const entered = { submissionId: slotId, deviceId: 'tablet', staffName: 'Mai', valueC: 4, correctiveAction: null };
    return asArrived({ kind: 'reading', slotId, at: clock.now, ...entered }, setup, {
      now: clock.now,
      deviceTime: null,
    });
  });
  const asked: string[] = [];
  const queries = database.queries.withPlugin({
    transformQuery: ({ node }) => (asked.push(JSON.stringify(node)), node),
    transformResult: async ({ result }) => result,
  });
  await appendAll({ ...database, queries }, readings);
  assert.equal(readings[0].unit!.unitId, unit.id);
  assert.equal(asked.filter((query) => /"(attention|units)"/.test(query)).length, 1);
});
