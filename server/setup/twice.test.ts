import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE } from '@storelog/domain/time';
import { startTestStore, verdictOf } from '../testing/testStore';

const NEW = {
  stores: { name: 'Albany', timeZone: 'Australia/Perth', notifyEmail: 'albany@example.com', password: '12345678' },
  units: { name: 'Café freezer', type: 'freezer', minC: -25, maxC: -15, checkTimes: ['10:00'] },
  tasks: { name: 'Café freezer', method: 'Wipe it out.', frequency: 'daily' },
};

test('a store, unit or task that is submitted again, at once or after a restart, is made once', async (t) => {
  const { chain, office, store, clock } = await startTestStore(t);
  for (const [list, fields] of Object.entries(NEW)) {
    const body = { ...fields, storeId: store.id, submissionId: 'once' };
    const submit = () => chain.inject('POST', `/admin/${list}`, { ...chain.admin, body });
    const answers = await Promise.all([submit(), submit(), submit()]);
    await chain.restart(() => (clock.now += MINUTE));
    for (const answer of [...answers, await submit()])
      assert.deepEqual([answer.status, answer.body], [200, answers[0].body]);
  }
  for (const path of ['/admin/stores', '/units', '/tasks']) {
    assert.equal((await office('GET', `${path}?storeId=${store.id}`)).body.length, 2, path);
  }
});

test('a refused submission can be put right, and a resend does not clash with the ID that it took', async (t) => {
  const { office, store } = await startTestStore(t);
  const submit = async (id: string) =>
    verdictOf(await office('POST', '/admin/stores', { ...NEW.stores, id, submissionId: 'once' }));
  assert.deepEqual(
    [await submit(store.id), await submit('albany'), await submit('albany')],
    ['409 id_taken', '200', '200'],
  );
});

for (const list of ['units', 'tasks'] as const) {
  test(`two ${list} in use in a store cannot be given one name, by creating, renaming or restoring`, async (t) => {
    const { office, chain, store } = await startTestStore(t);
    const create = (name: string, storeId = store.id) =>
      office('POST', `/admin/${list}`, { ...NEW[list], name, storeId });
    const edit = async ({ id }, change: object) => verdictOf(await office('PATCH', `/admin/${list}/${id}`, change));

    const race = await Promise.all([create('Café freezer'), create('Café freezer')]);
    assert.deepEqual(race.map(verdictOf).sort(), ['200', '409 name_taken']);
    const first = race.find(({ status }) => status === 200).body;
    const twin = await create(' CAFE\u0301  Freezer ');
    assert.deepEqual([verdictOf(twin), twin.body.error.field], ['409 name_taken', 'name']);
    assert.equal(verdictOf(await create(first.name, (await chain.createStore()).store.id)), '200');

    const { body: second } = await create('Ice');
    assert.equal(await edit(second, { name: 'café freezer' }), '409 name_taken');
    assert.equal(await edit(first, { name: 'Café Freezer' }), '200');
    assert.equal(await edit(first, { archived: true }), '200');
    assert.equal(await edit(second, { name: 'café freezer' }), '200');
    assert.equal(await edit(first, { archived: false }), '409 name_taken');
    assert.equal(await edit(first, { archived: false, name: 'Old freezer' }), '200');
  });

  test(`${list} that already share a name stay editable, and are not copied to a new store`, async (t) => {
    const { office, chain, store } = await startTestStore(t);
    const [first] = (await office('GET', `/${list}?storeId=${store.id}`)).body;
    const record = JSON.stringify({ ...first, id: 'twin' });
    const { queries } = chain.server().context.database;
    await queries.insertInto(list).values({ id: 'twin', store_id: store.id, position: 1, record }).execute();
    await queries.updateTable('stores').set({ setup_stamp: 'with a twin' }).execute();
    const copy = () => office('POST', '/admin/stores', { ...NEW.stores, id: 'albany', copyFrom: store.id });

    assert.equal(verdictOf(await office('PATCH', `/admin/${list}/twin`, { ...NEW[list], name: first.name })), '200');
    assert.deepEqual((await copy()).body.error, {
      code: 'name_taken',
      field: 'copyFrom',
      message: `Fremantle has two ${list} named ${first.name}. Rename one before you copy it`,
    });
    await office('PATCH', `/admin/${list}/twin`, { name: 'Another' });
    assert.equal(verdictOf(await copy()), '200');
  });
}
