import assert from 'node:assert/strict';
import { test } from 'node:test';
import { saveAdmin } from '../auth/accounts';
import { succeeded } from '../testing/client';
import { everyRoute } from '../testing/everyRoute';
import { PRIVATE_PART, startTestStore, verdictOf, type TestStore } from '../testing/testStore';

async function listed({ office }: TestStore, query = '') {
  return (await succeeded(office('GET', `/admin/changes?${query}`))).items;
}

function brief({ kind, name, before, after }) {
  return [kind, name, before, after];
}

test('each edit is logged with who, when and the fields that changed, and one that changes nothing is not', async (t) => {
  const fremantle = await startTestStore(t);
  const { office, store, unit, task, clock } = fremantle;
  const storePath = `/admin/stores/${store.id}`;
  await succeeded(office('PATCH', storePath, { closedDates: ['2026-12-25', '2026-12-26'] }));
  await succeeded(office('PATCH', storePath, { closedDates: ['2026-12-25', '2027-01-01'] }));
  await succeeded(office('PATCH', storePath, { password: 'a second password' }));
  await succeeded(office('PATCH', `/admin/tasks/${task.id}`, { method: 'Scrub.' }));
  for (let twice = 2; twice--;) await succeeded(office('PATCH', `/admin/units/${unit.id}`, { minC: 0, maxC: 4 }));
  assert.equal(verdictOf(await office('PATCH', `/admin/units/${unit.id}`, { minC: 9 })), '400 invalid');

  const items = await listed(fremantle, `storeId=${store.id}`);
  assert.deepEqual(items.slice(0, 4).map(brief), [
    ['unit', 'Dairy fridge', { maxC: 5 }, { maxC: 4 }],
    ['task', 'Benches', { method: task.method }, { method: 'Scrub.' }],
    ['password', 'Fremantle', {}, {}],
    ['store', 'Fremantle', { closedDates: ['2026-12-26'] }, { closedDates: ['2027-01-01'] }],
  ]);
  assert.deepEqual([items[0].by, items[0].at, items[0].storeId], ['admin@example.com', clock.now, store.id]);
  assert.deepEqual([items.at(-1).before, items.at(-1).after.timeZone], [null, 'Australia/Perth']);
  assert.deepEqual((await listed(fremantle)).slice(0, items.length), items);
});

test('admins are logged as they are added, changed and removed, by the command line too', async (t) => {
  const fremantle = await startTestStore(t);
  const { office, chain } = fremantle;
  const email = 'lee@example.com';
  await succeeded(office('POST', '/admin/admins', { email, password: 'a first password' }));
  await succeeded(office('PATCH', `/admin/admins/${email}`, { alerts: false, digest: true }));
  await saveAdmin(chain.server().context.database.queries, email, 'a second password');
  await succeeded(office('DELETE', `/admin/admins/${email}`));
  const items = (await listed(fremantle)).filter(({ storeCount }) => storeCount === 0);
  assert.deepEqual(
    items.map((item) => [item.by, ...brief(item)]),
    [
      ['admin@example.com', 'admin', email, { alerts: false, digest: true, timeZone: 'Australia/Perth' }, null],
      ['command line', 'password', email, {}, {}],
      ['admin@example.com', 'admin', email, { alerts: true }, { alerts: false }],
      ['admin@example.com', 'admin', email, null, {}],
      ['command line', 'admin', 'admin@example.com', null, {}],
    ],
  );
});

test('a change to many is one item for the chain, and shows its own values under each store', async (t) => {
  const fremantle = await startTestStore(t);
  const { chain, office } = fremantle;
  const { store: broome } = await chain.createStore({ name: 'Broome' });
  await chain.createUnit(broome.id, { name: 'Drinks', maxC: 8 });
  await chain.createUnit(broome.id, { name: 'Right already', minC: 1, maxC: 4 });
  const earlier = await listed(fremantle);
  const change = { where: { type: 'fridge' }, set: { minC: 1, maxC: 4 } };
  await succeeded(office('PATCH', '/admin/units', { ...change, preview: true }));
  await succeeded(office('PATCH', '/admin/units', change));

  const [all, ...rest] = await listed(fremantle);
  assert.deepEqual(rest, earlier);
  assert.deepEqual(brief(all), ['unit', null, { minC: 0 }, { minC: 1, maxC: 4 }]);
  assert.deepEqual([all.count, all.storeCount, all.storeId], [2, 2, null]);
  const [own] = await listed(fremantle, `storeId=${broome.id}`);
  assert.deepEqual(brief(own), ['unit', 'Drinks', { minC: 0, maxC: 8 }, { minC: 1, maxC: 4 }]);
});

test('an import is summed up over all its requests, and a repeated request adds nothing', async (t) => {
  const fremantle = await startTestStore(t);
  const { office, store, password } = fremantle;
  const earlier = (await listed(fremantle)).length;
  for (const ids of [['albany', 'broome'], ['derby'], ['derby']]) {
    const stores = ids.map((id) => ({
      key: id,
      id,
      name: id,
      timeZone: 'UTC',
      notifyEmail: 'a@example.com',
      password,
    }));
    await succeeded(office('POST', '/admin/import', { runId: 'first', copyFrom: store.id, stores }));
  }
  const counts = async (query?) => (await listed(fremantle, query)).map(({ kind, count }) => `${count} ${kind}`);
  assert.deepEqual((await counts()).slice(0, -earlier), ['3 task', '3 unit', '3 store']);
  assert.deepEqual(await counts('storeId=derby'), ['1 task', '1 unit', '1 store']);
});

test('pages neither skip nor repeat while more changes come', async (t) => {
  const { office, unit, store } = await startTestStore(t);
  const rename = (name: string) => succeeded(office('PATCH', `/admin/units/${unit.id}`, { name }));
  const names = Array.from({ length: 60 }, (_, index) => `Fridge ${index}`);
  for (const name of names) await rename(name);
  const first = await succeeded(office('GET', `/admin/changes?storeId=${store.id}`));
  await rename('Later');
  const second = await succeeded(office('GET', `/admin/changes?storeId=${store.id}&after=${first.next}`));
  assert.deepEqual(
    [...first.items, ...second.items].map(({ name }) => name),
    [...names.reverse(), 'Benches', 'Dairy fridge', 'Fremantle'],
  );
  assert.equal(second.next, null);
});

test("every route by which an admin changes something logs it, with no password and no visitor's detail", async (t) => {
  const fremantle = await startTestStore(t);
  const { office, chain } = fremantle;
  const log = () => chain.server().context.database.queries.selectFrom('changes').selectAll().execute();
  const unlogged = [];
  for (const { route, method, path, body } of await everyRoute(fremantle)) {
    if (method === 'GET' || !path.startsWith('/admin/') || body?.preview) continue;
    const before = (await log()).length;
    await succeeded(office(method, path, body));
    if ((await log()).length === before) unlogged.push(route);
  }
  assert.deepEqual(unlogged.sort(), [
    // It only notes that a file of passwords was saved.
    'POST /admin/import/handover',
    // They are a record of their own.
    'POST /admin/reviews',
    // The example's visit has just been erased.
    'POST /admin/visits/erase',
    'POST /admin/visits/search',
  ]);
  const text = JSON.stringify(await log());
  const secrets = [fremantle.password, 'argon2', 'Priya', 'Sparks', ...Object.values(PRIVATE_PART)];
  assert.deepEqual(
    secrets.filter((secret) => text.includes(secret)),
    [],
  );
});
