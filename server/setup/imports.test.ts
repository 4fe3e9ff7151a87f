import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY } from '@storelog/domain/time';
import { succeeded } from '../testing/client';
import { MONDAY, startTestStore, verdictOf } from '../testing/testStore';

const ROW = { key: 'albany', name: 'Albany', timeZone: 'Australia/Perth', notifyEmail: 'albany@example.com' };

async function startImports(t) {
  const fremantle = await startTestStore(t);
  const { chain, office } = fremantle;
  const send = (runId: string, row = {}, more = {}) => {
    const body = { runId, stores: [{ ...ROW, password: `password ${runId}`, ...row }], ...more };
    return chain.inject('POST', '/admin/import', { ...chain.admin, body });
  };
  const imported = async () => (await succeeded(office('GET', '/admin/import'))).filter((store) => store.imported);
  const signIn = async (password: string) =>
    chain.call('POST', '/auth/login', { body: { login: (await imported())[0].id, password } });
  const run = async (...args: Parameters<typeof send>) => (await succeeded(send(...args)))[0].outcome;
  return { ...fremantle, send, run, imported, signIn };
}

test('an imported store has the units, tasks and hours of another, and owes nothing until it is opened', async (t) => {
  const { run, imported, office, store, chain, clock } = await startImports(t);
  const hours = { openingHours: Array(7).fill(['07:00', '21:00']), closedDates: ['2026-12-25'] };
  await succeeded(office('PATCH', `/admin/stores/${store.id}`, hours));
  assert.equal(await run('one', {}, { copyFrom: store.id }), 'made');
  const [{ id }] = await imported();
  const read = (path: string, storeId = id) => succeeded(office('GET', `${path}storeId=${storeId}`));

  const { openingHours, closedDates, active } = await read('/store?');
  assert.deepEqual({ openingHours, closedDates, active }, { ...hours, active: false });
  for (const list of ['/units?', '/tasks?']) {
    const names = async (storeId: string) => (await read(list, storeId)).map(({ name }) => name);
    assert.deepEqual(await names(id), await names(store.id));
  }
  clock.now += 8 * DAY;
  await chain.sweep();
  assert.deepEqual((await read(`/log?period=${MONDAY}&`)).items, []);
  assert.equal((await read('/admin/attention?')).total, 0);
});

test('a row makes one store, when it is resent, sent by two runs at once, or sent after a restart', async (t) => {
  const { run, imported, signIn, chain } = await startImports(t);
  const outcomes = await Promise.all([run('one'), run('one'), run('two')]);
  await chain.restart();
  assert.deepEqual([...outcomes.sort(), await run('three')], ['left_alone', 'left_alone', 'made', 'left_alone']);
  const stores = await imported();
  assert.equal(stores.length, 1);
  assert.equal((await signIn(`password ${stores[0].imported.runId}`)).status, 200);
});

test('a later run replaces a password that was never handed over, and a late request cannot undo that', async (t) => {
  const { run, signIn } = await startImports(t);
  await run('one');
  assert.equal(await run('three', { replaces: 'one' }), 'password_replaced');
  assert.equal(await run('two', { replaces: 'one' }), 'left_alone');
  assert.equal(await run('one'), 'left_alone');
  assert.deepEqual([(await signIn('password one')).status, (await signIn('password three')).status], [401, 200]);
});

test('a password that was handed over is replaced only on request', async (t) => {
  const { run, office, imported } = await startImports(t);
  await run('one');
  await office('POST', '/admin/import/handover', { runId: 'another' });
  assert.equal((await imported())[0].imported.password, 'not_handed_over');
  await office('POST', '/admin/import/handover', { runId: 'one' });
  assert.equal(await run('two', { replaces: 'one' }), 'left_alone');
  assert.equal(await run('two', { replaces: 'one' }, { evenHandedOver: true }), 'password_replaced');
  assert.equal((await imported())[0].imported.password, 'not_handed_over');
});

test('no run replaces a password that a tablet has used, or that an admin has set', async (t) => {
  const { run, office, imported, signIn, chain } = await startImports(t);
  const tryAgain = async () => [
    await run('two', { replaces: 'one' }, { evenHandedOver: true }),
    (await imported())[0].imported.password,
  ];
  await run('one');
  const { token } = (await signIn('password one')).body;
  assert.deepEqual(await tryAgain(), ['left_alone', 'in_use']);
  await chain.call('POST', '/auth/logout', { token });
  assert.deepEqual(await tryAgain(), ['left_alone', 'in_use']);
  await office('PATCH', `/admin/stores/${(await imported())[0].id}`, { password: 'set by hand' });
  assert.deepEqual(await tryAgain(), ['left_alone', 'changed']);
  assert.equal((await signIn('set by hand')).status, 200);
});

test('a row with the ID of another store leaves that store alone, and can be put right', async (t) => {
  const { run, send, imported, store, tablet } = await startImports(t);
  assert.equal(await run('one', { id: store.id, replaces: 'one' }, { evenHandedOver: true }), 'id_taken');
  assert.equal(verdictOf(await send('one', {}, { copyFrom: 'nowhere' })), '404 not_found');
  assert.deepEqual(await imported(), []);
  assert.equal((await tablet('GET', '/store')).body.name, store.name);
  assert.equal(await run('one', { id: '0042' }), 'made');
  assert.equal((await imported())[0].id, '0042');
});
