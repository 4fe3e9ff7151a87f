import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MONDAY, startTestStore, perth, readingAt, verdictOf } from '../testing/testStore';

const ALBANY = {
  name: 'Albany',
  timeZone: 'Australia/Perth',
  notifyEmail: 'albany@example.com',
  password: 'another password',
};

test('a store gets a short ID, or the one that head office gives if it is free', async (t) => {
  const { office, store } = await startTestStore(t);
  assert.match(store.id, /^[a-z2-9]{6}$/);
  assert.equal((await office('POST', '/admin/stores', { ...ALBANY, id: ' WA-042 ' })).body.id, 'wa-042');
  const taken = await office('POST', '/admin/stores', { ...ALBANY, id: 'wa-042', password: 'a third password' });
  assert.deepEqual([verdictOf(taken), taken.body.error.field], ['409 id_taken', 'id']);
  assert.equal((await office('POST', '/auth/login', { login: 'WA-042', password: ALBANY.password })).status, 200);
});

test('units and tasks keep their order through edits, and a copy has those in use in that order', async (t) => {
  const { office, tablet, chain, store, unit, task, clock } = await startTestStore(t);
  for (const name of ['Z', 'A', 'M'])
    await Promise.all([chain.createUnit(store.id, { name }), chain.createTask(store.id, { name })]);
  await office('PATCH', `/admin/units/${unit.id}`, { archived: true });
  await office('PATCH', `/admin/tasks/${task.id}`, { archived: true });
  const { body: copy } = await office('POST', '/admin/stores', { ...ALBANY, copyFrom: store.id });

  for (const [list, first] of [
    ['units', unit],
    ['tasks', task],
  ] as const) {
    const { body: originals } = await tablet('GET', `/${list}`);
    const { body: copies } = await office('GET', `/${list}?storeId=${copy.id}`);
    assert.deepEqual(
      originals.map(({ name }) => name),
      [first.name, 'Z', 'A', 'M'],
    );
    assert.deepEqual(
      copies.map(({ name, storeId, history }) => [name, storeId, history.length, history[0].from]),
      ['Z', 'A', 'M'].map((name) => [name, copy.id, 1, clock.now]),
    );
    assert.equal(new Set([...originals, ...copies].map(({ id }) => id)).size, 7);
  }
  assert.equal(
    (await office('POST', '/admin/stores', { ...ALBANY, copyFrom: 'nowhere' })).body.error.field,
    'copyFrom',
  );
});

test('an edit is judged together with what is stored', async (t) => {
  const { office, unit, task } = await startTestStore(t);
  assert.equal((await office('PATCH', `/admin/units/${unit.id}`, { minC: 5 })).body.error.field, 'maxC');
  assert.equal((await office('PATCH', `/admin/tasks/${task.id}`, { frequency: 'weekly' })).body.error.field, 'weekday');
  await office('PATCH', `/admin/tasks/${task.id}`, { frequency: 'weekly', weekday: 3 });
  assert.equal((await office('PATCH', `/admin/tasks/${task.id}`, { name: 'Shelves' })).body.weekday, 3);
  assert.equal((await office('PATCH', `/admin/tasks/${task.id}`, { frequency: 'daily' })).body.weekday, null);
});

test('edits made at the same moment are all kept, and one that changes nothing adds no history', async (t) => {
  const { office, tablet, unit } = await startTestStore(t);
  const edits = [{ name: 'Milk fridge' }, { maxC: 4 }, { checkTimes: ['2pm', '0900'] }, { minC: 0 }];
  await Promise.all(edits.map((edit) => office('PATCH', `/admin/units/${unit.id}`, edit)));
  const [{ name, maxC, checkTimes, history }] = (await tablet('GET', '/units')).body;
  assert.deepEqual([name, maxC, checkTimes, history.length], ['Milk fridge', 4, ['09:00', '14:00'], 4]);
});

test("the store list counts each store's own today, and says when a tablet last called", async (t) => {
  const { office, tablet, chain, store, slotPath, clock } = await startTestStore(t);
  const [warm] = await Promise.all(['Meat', 'Drinks'].map((name) => chain.createUnit(store.id, { name })));
  await office('POST', '/admin/stores', { ...ALBANY, name: 'Anaheim', timeZone: 'America/Los_Angeles' });
  await tablet('PUT', slotPath, readingAt(clock.now));
  await tablet('PUT', slotPath, readingAt(clock.now));
  await tablet(
    'PUT',
    `/checks/${warm.id}_${MONDAY}_0900`,
    readingAt(clock.now, { valueC: 9, correctiveAction: 'Closed the door' }),
  );
  clock.now = perth('10:15');
  await chain.sweep();
  await office('GET', `/day?storeId=${store.id}&date=${MONDAY}`);

  const { body } = await office('GET', '/admin/stores');
  assert.deepEqual(
    body.map(({ name, today, lastSeenAt }) => [name, today, lastSeenAt]),
    [
      [
        'Anaheim',
        { date: '2026-10-25', done: 0, missed: 0, outOfRange: 0, noReading: 0, corrected: 0, setAside: 0 },
        null,
      ],
      [
        'Fremantle',
        { date: MONDAY, done: 2, missed: 1, outOfRange: 1, noReading: 0, corrected: 0, setAside: 1 },
        perth('09:30'),
      ],
    ],
  );
});
