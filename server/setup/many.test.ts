import assert from 'node:assert/strict';
import { test, type TestContext } from 'node:test';
import { sql } from 'kysely';
import { succeeded } from '../testing/client';
import { MONDAY, perth, readingAt, startTestStore, verdictOf, visitAt } from '../testing/testStore';

const FREEZER = { name: 'Ice', type: 'freezer', minC: -25, maxC: -15, checkTimes: ['09:00', '15:00'] };

/** Fremantle, with its fridge and task, and Albany, with two fridges, a freezer and a weekly task. */
async function twoStores(t: TestContext) {
  const fremantle = await startTestStore(t);
  const { chain, office, unit, task } = fremantle;
  const { store: albany, token } = await chain.createStore({ id: 'albany', name: 'Albany' });
  const namesake = await chain.createUnit('albany', { name: unit.name.toUpperCase(), minC: 2, checkTimes: ['11:00'] });
  const drinks = await chain.createUnit('albany', { name: 'Drinks', minC: 3, maxC: 8 });
  await chain.createUnit('albany', FREEZER);
  await chain.createTask('albany', { name: task.name.toLowerCase(), frequency: 'weekly', weekday: 2 });
  const ids = [fremantle.store.id, albany.id];
  const read = (path: string) => Promise.all(ids.map((id) => succeeded(office('GET', `${path}?storeId=${id}`))));
  return {
    ...fremantle,
    ids,
    namesake,
    drinks,
    albanyToken: token,
    read,
    everything: () => Promise.all(['/store', '/units', '/tasks', '/stamps'].map(read)),
    patch: (list: string, body: object) => office('PATCH', `/admin/${list}`, body),
    ranges: async () => (await read('/units')).flat().map(({ minC, maxC }) => `${minC} to ${maxC}`),
  };
}

test('units chosen by id, name or type get only the fields that are set, and a resend changes none', async (t) => {
  const { patch, ranges, read, unit, drinks, office } = await twoStores(t);
  const changed = async (body: object) => (await patch('units', body)).body;

  assert.deepEqual(await changed({ ids: [unit.id, drinks.id, unit.id], set: { maxC: 7 } }), { changed: 2 });
  assert.deepEqual(await ranges(), ['0 to 7', '2 to 5', '3 to 7', '-25 to -15']);
  assert.deepEqual(await changed({ where: { name: ` ${unit.name.toLowerCase()}` }, set: { maxC: 6 } }), { changed: 2 });
  assert.deepEqual(await ranges(), ['0 to 6', '2 to 6', '3 to 7', '-25 to -15']);

  await office('PATCH', `/admin/units/${drinks.id}`, { archived: true });
  const everyFridge = { where: { type: 'fridge' }, set: { maxC: 4 } };
  assert.deepEqual([await changed(everyFridge), await changed(everyFridge)], [{ changed: 2 }, { changed: 0 }]);
  assert.deepEqual(await ranges(), ['0 to 4', '2 to 4', '3 to 7', '-25 to -15']);
  const [, [namesake]] = await read('/units');
  assert.deepEqual([namesake.checkTimes, namesake.history.length], [['11:00'], 3]);
});

test('a preview counts what would change, and changes nothing', async (t) => {
  const { patch, everything, office, ids } = await twoStores(t);
  const before = await everything();
  const units = await patch('units', { where: { type: 'fridge' }, set: { minC: 0 }, preview: true });
  assert.deepEqual(units.body, { changed: 2, unchanged: 1, stores: 1 });
  const stores = await patch('stores', { ids, set: { active: false }, preview: true });
  assert.deepEqual(stores.body, { changed: 2, unchanged: 0, stores: 2 });
  const added = await office('POST', '/admin/units/many', { ...FREEZER, storeIds: ids, preview: true });
  assert.deepEqual(added.body, { changed: 1, skipped: ['albany'] });
  assert.deepEqual(await everything(), before);
});

test('one fault refuses the whole change, and is named', async (t) => {
  const { patch, everything, unit, task, ids } = await twoStores(t);
  const before = await everything();
  const fridges = { type: 'fridge' };
  const refusals = [
    ['units', { where: fridges, set: { maxC: 2.5 } }, '400 invalid', /Drinks at Albany \(albany\): Maximum must be/],
    ['units', { where: fridges, set: { name: 'Chiller' } }, '409 name_taken', /Drinks at Albany .* named Chiller/],
    ['units', { ids: [unit.id, 'gone'], set: { maxC: 4 } }, '404 not_found', /no unit with the id gone/],
    ['units', { set: { maxC: 4 } }, '400 invalid', /ids or where/],
    ['units', { where: {}, set: { maxC: 4 } }, '400 invalid', /name or type/],
    ['units', { where: fridges, set: { maxC: 4 }, prevew: true }, '400 invalid', /prevew/],
    ['tasks', { where: { name: task.name }, set: { frequency: 'weekly' } }, '400 invalid', /at Fremantle .* weekday/],
    ['stores', { ids: [...ids, 'gone'], set: { active: false } }, '404 not_found', /no store with the ID gone/],
    ['stores', { ids, set: { password: 'one for all' } }, '400 invalid', /password/],
    ['stores', { ids, set: { closedDates: ['2026-12-25'] } }, '400 invalid', /addClosedDates/],
  ] as const;
  for (const [list, body, verdict, message] of refusals) {
    const answer = await patch(list, body);
    assert.equal(verdictOf(answer), verdict, String(message));
    assert.match(answer.body.error.message, message);
  }
  assert.deepEqual(await everything(), before);
});

test('a database that fails part of the way leaves nothing half-done', async (t) => {
  const { patch, everything, ranges, chain } = await twoStores(t);
  const { queries } = chain.server().context.database;
  const before = await everything();
  const change = () => patch('units', { where: { type: 'fridge' }, set: { maxC: 4 } });
  await sql`alter table attention rename to away`.execute(queries);
  assert.equal(verdictOf(await change()), '503 unavailable');
  await sql`alter table away rename to attention`.execute(queries);
  assert.deepEqual(await everything(), before);
  await succeeded(change());
  assert.deepEqual(await ranges(), ['0 to 4', '2 to 4', '3 to 4', '-25 to -15']);
});

test('a task keeps its own frequency when only its method or weekday is set', async (t) => {
  const { patch, read, task } = await twoStores(t);
  const where = { name: task.name };
  assert.deepEqual((await patch('tasks', { where, set: { method: 'Use hot water.' } })).body, { changed: 2 });
  assert.deepEqual((await patch('tasks', { where, set: { weekday: 5 } })).body, { changed: 1 });
  assert.deepEqual(
    (await read('/tasks')).flat().map(({ method, frequency, weekday }) => [method, frequency, weekday]),
    [
      ['Use hot water.', 'daily', null],
      ['Use hot water.', 'weekly', 5],
    ],
  );
});

test('stores keep their own closed dates, and share new hours', async (t) => {
  const { patch, read, ids, office } = await twoStores(t);
  await office('PATCH', '/admin/stores/albany', { closedDates: ['2026-11-03', '2026-12-25'] });
  const closedDates = async () => (await read('/store')).map((store) => store.closedDates);

  assert.deepEqual((await patch('stores', { ids, set: { addClosedDates: ['2026-12-25'] } })).body, { changed: 1 });
  assert.deepEqual(await closedDates(), [['2026-12-25'], ['2026-11-03', '2026-12-25']]);
  await patch('stores', { ids, set: { removeClosedDates: ['2026-12-25'] } });
  assert.deepEqual(await closedDates(), [[], ['2026-11-03']]);

  const openingHours = Array(7).fill(['07:00', '21:00']);
  assert.deepEqual((await patch('stores', { ids, set: { openingHours, active: false } })).body, { changed: 2 });
  for (const store of await read('/store')) assert.deepEqual([store.openingHours, store.active], [openingHours, false]);
});

test('a unit for many stores starts at its next slot, passes over a namesake, and is added once', async (t) => {
  const { office, read, ids, clock, chain, tablet, day } = await twoStores(t);
  const add = async () => (await office('POST', '/admin/units/many', { ...FREEZER, name: 'ICE', storeIds: ids })).body;
  assert.deepEqual(await add(), { changed: 1, skipped: ['albany'] });
  assert.equal((await add()).changed, 0);
  const [[, added], inAlbany] = await read('/units');
  assert.deepEqual([added.checkTimes, inAlbany.length], [FREEZER.checkTimes, 3]);

  const extra = { kind: 'extra', unitId: added.id, valueC: -18, staffName: 'Ann', deviceId: 'tablet', at: clock.now };
  assert.equal(verdictOf(await tablet('POST', '/entries', { ...extra, submissionId: 'extra' })), '200');
  clock.now = perth('17:00');
  await chain.sweep();
  const missed = (await day()).checks.filter(({ unitId }) => unitId === added.id).map(({ id }) => id);
  assert.deepEqual(missed, [`${added.id}_${MONDAY}_1500`]);
});

test('a task for many stores goes at the end of each list', async (t) => {
  const { office, read, ids } = await twoStores(t);
  const task = { name: 'Drains', method: 'Flush them.', frequency: 'daily', storeIds: ids };
  const answers = await Promise.all([1, 2].map(() => succeeded(office('POST', '/admin/tasks/many', task))));
  assert.deepEqual(answers.map(({ changed }) => changed).sort(), [0, 2]);
  for (const tasks of await read('/tasks')) assert.deepEqual([tasks.length, tasks[1].name], [2, 'Drains']);
});

test('a waiting tablet hears of a change, an open check keeps its range, and other stores are not disturbed', async (t) => {
  const { patch, read, unit, tablet, slotPath, clock } = await twoStores(t);
  const before = await read('/stamps');
  const waiting = tablet('GET', `/stamps?after=${before[0].stamp}`);
  await patch('units', { where: { type: 'fridge' }, set: { minC: 2, maxC: 3.5 } });
  assert.notEqual((await waiting).body.setup, before[0].setup);
  assert.equal((await succeeded(tablet('PUT', slotPath, readingAt(clock.now)))).outOfRange, false);

  const [, albany] = await read('/stamps');
  await patch('units', { where: { name: unit.name }, set: { checkTimes: ['11:00'] } });
  assert.deepEqual((await read('/stamps'))[1], albany);
});

test('changes to many run beside one another, tablets and the sweep', async (t) => {
  const { patch, ranges, ids, chain, clock, token, albanyToken } = await twoStores(t);
  for (const maxC of [10, 11, 12, 13, 14]) {
    clock.now += 60_000;
    const answers = await Promise.all([
      patch('units', { where: { type: 'fridge' }, set: { maxC } }),
      patch('units', { where: { type: 'fridge' }, set: { minC: -maxC } }),
      patch('stores', { ids: ids.reverse(), set: { addClosedDates: [`2026-12-${maxC}`] } }),
      ...[token, albanyToken].map((token) => chain.call('POST', '/visits', { token, body: visitAt(clock.now) })),
      chain.sweep().then(() => ({ status: 200 })),
    ]);
    assert.deepEqual(new Set(answers.map(({ status }) => status)), new Set([200]));
  }
  assert.deepEqual((await ranges()).sort(), ['-14 to 14', '-14 to 14', '-14 to 14', '-25 to -15']);
});

test('the ids of 40,000 units fit in one request', async (t) => {
  const { patch, unit } = await twoStores(t);
  assert.deepEqual((await patch('units', { ids: Array(40_000).fill(unit.id), set: { maxC: 4 } })).body, { changed: 1 });
});
