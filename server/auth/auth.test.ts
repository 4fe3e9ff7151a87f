import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE } from '@storelog/domain/time';
import { openScene, verdictOf, type Scene } from '../testing/scene';

const BEHIND_PROXY = { trustProxy: '127.0.0.1' };

/** Signs in through a proxy that reports this client address. Nothing is sent to the address itself. */
function signIn({ chain }: Scene, body: object, address = '192.0.2.1') {
  return chain.call('POST', '/auth/login', { body, headers: { 'x-forwarded-for': address } });
}

async function guess(scene: Scene, times: number, body: object, address?: string) {
  const answers = await Promise.all(
    Array.from({ length: times }, () => signIn(scene, { ...body, password: 'wrong' }, address)),
  );
  return answers.map(({ status }) => status).sort();
}

test('a store ID or an email signs in whatever its case and outer spaces', async (t) => {
  const scene = await openScene(t);
  const { token, ...store } = (
    await signIn(scene, { login: ` ${scene.store.id.toUpperCase()} `, password: scene.password })
  ).body;
  assert.deepEqual(store, { role: 'store', storeId: scene.store.id, timeZone: 'Australia/Perth' });
  const { body: admin } = await signIn(scene, { login: 'Admin@Example.com ', password: scene.chain.admin.password });
  assert.deepEqual([admin.role, admin.storeId, admin.timeZone], ['admin', null, null]);
});

test('passwords and tokens are stored only as hashes', async (t) => {
  const { chain, token, password } = await openScene(t);
  const { queries } = chain.server().context.database;
  const accounts = await queries.selectFrom('accounts').selectAll().execute();
  const stored = JSON.stringify([accounts, await queries.selectFrom('sessions').selectAll().execute()]);
  assert.ok(accounts.every((account) => account.password_hash.startsWith('$argon2id$')));
  assert.deepEqual([stored.includes(token), stored.includes(password)], [false, false]);
});

test('a wrong password at sign-out is told apart from an ended sign-in', async (t) => {
  const { tablet, password } = await openScene(t);
  assert.equal(verdictOf(await tablet('POST', '/auth/verify', { password: 'wrong' })), '401 wrong_password');
  assert.equal(verdictOf(await tablet('POST', '/auth/verify', { password })), '204');
  assert.equal(verdictOf(await tablet('POST', '/auth/logout')), '204');
  assert.equal(verdictOf(await tablet('POST', '/auth/verify', { password })), '401 signed_out');
});

test('a new password ends every sign-in of the store, and a blank one changes nothing', async (t) => {
  const scene = await openScene(t);
  const { tablet, office, store, password } = scene;
  await office('PATCH', `/admin/stores/${store.id}`, { password: '' });
  assert.equal(verdictOf(await tablet('GET', '/store')), '200');

  const racing = Array.from({ length: 4 }, () => signIn(scene, { login: store.id, password }));
  await office('PATCH', `/admin/stores/${store.id}`, { password: 'a new password' });
  for (const token of [scene.token, ...(await Promise.all(racing)).map(({ body }) => body.token)]) {
    assert.equal(verdictOf(await scene.chain.call('GET', '/store', { token })), '401 signed_out');
  }
  assert.equal(verdictOf(await signIn(scene, { login: store.id, password: 'a new password' })), '200');
});

test('ten wrong passwords from an address pause it for 15 minutes, even if they come at once', async (t) => {
  const scene = await openScene(t, BEHIND_PROXY);
  const right = { login: scene.store.id, password: scene.password };
  assert.deepEqual(await guess(scene, 13, right), [...Array(10).fill(401), 429, 429, 429]);
  assert.equal(verdictOf(await signIn(scene, right)), '429 too_many_attempts');
  assert.equal(verdictOf(await signIn(scene, scene.chain.admin)), '429 too_many_attempts');
  scene.clock.now += 15 * MINUTE;
  assert.equal(verdictOf(await signIn(scene, right)), '200');
});

test("nobody's guesses lock out a store's tablets, not even from the store's own address", async (t) => {
  const scene = await openScene(t, BEHIND_PROXY);
  const right = { login: scene.store.id, password: scene.password };
  await signIn(scene, { ...right, deviceId: 'our tablet' });
  await guess(scene, 10, { ...right, deviceId: 'a stranger' });
  assert.equal((await signIn(scene, { ...right, deviceId: 'another stranger' })).status, 429);
  assert.equal((await signIn(scene, { ...right, deviceId: 'our tablet' })).status, 200);
  assert.equal((await signIn(scene, right, '192.0.2.2')).status, 200);
  assert.equal((await scene.tablet('GET', '/store')).status, 200);
  assert.equal((await guess(scene, 11, { ...right, deviceId: 'our tablet' })).at(-1), 429);
});

test("a right password clears its own account's count, and no other's", async (t) => {
  const scene = await openScene(t);
  const right = { login: scene.store.id, password: scene.password };
  await guess(scene, 9, right);
  await signIn(scene, right);
  assert.deepEqual(await guess(scene, 9, scene.chain.admin), Array(9).fill(401));
  await signIn(scene, right);
  assert.deepEqual(await guess(scene, 2, scene.chain.admin), [401, 429]);
});

test('a forwarded address is ignored unless the proxy is trusted', async (t) => {
  const scene = await openScene(t);
  await guess(scene, 10, { login: scene.store.id });
  assert.deepEqual(await guess(scene, 1, { login: scene.store.id }, '192.0.2.99'), [429]);
});

test('an account that does not exist is refused and paused just as one that does', async (t) => {
  const scene = await openScene(t, BEHIND_PROXY);
  const story = async (login: string, address: string) => {
    const answers = [];
    while (answers.length < 11) answers.push((await signIn(scene, { login, password: 'wrong' }, address)).body);
    return answers;
  };
  assert.deepEqual(await story('nobody', '192.0.2.1'), await story(scene.store.id, '192.0.2.2'));
});

test('guessing at the sign-out prompt is paused too, while the tablet goes on working', async (t) => {
  const { tablet, password } = await openScene(t);
  for (let guesses = 0; guesses < 10; guesses++) await tablet('POST', '/auth/verify', { password: 'wrong' });
  assert.equal(verdictOf(await tablet('POST', '/auth/verify', { password })), '429 too_many_attempts');
  assert.equal(verdictOf(await tablet('GET', '/units')), '200');
});
