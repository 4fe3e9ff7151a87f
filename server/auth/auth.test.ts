import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sql } from 'kysely';
import { MINUTE } from '@storelog/domain/time';
import { IN_MEMORY } from '../database/sqlite';
import { startTestStore, verdictOf, type TestStore } from '../testing/testStore';

/** Signs in through a proxy that reports this client address. Nothing is sent to the address itself. */
function signIn({ chain }: TestStore, body: object, address = '192.0.2.1') {
  return chain.call('POST', '/auth/login', { body, headers: { 'x-forwarded-for': address } });
}

async function guess(fremantle: TestStore, times: number, body: object, address?: string) {
  const answers = await Promise.all(
    Array.from({ length: times }, () => signIn(fremantle, { ...body, password: 'wrong' }, address)),
  );
  return answers.map(({ status }) => status).sort();
}

test('a store ID or an email signs in whatever its case and outer spaces', async (t) => {
  const fremantle = await startTestStore(t);
  const { token, ...store } = (
    await signIn(fremantle, { login: ` ${fremantle.store.id.toUpperCase()} `, password: fremantle.password })
  ).body;
  assert.deepEqual(store, { role: 'store', storeId: fremantle.store.id, timeZone: 'Australia/Perth' });
  const { body: admin } = await signIn(fremantle, {
    login: 'Admin@Example.com ',
    password: fremantle.chain.admin.password,
  });
  assert.deepEqual([admin.role, admin.storeId, admin.timeZone], ['admin', null, null]);
});

test('passwords and tokens are stored only as hashes', async (t) => {
  const { chain, token, password } = await startTestStore(t);
  const { queries } = chain.server().context.database;
  const accounts = await queries.selectFrom('accounts').selectAll().execute();
  const stored = JSON.stringify([accounts, await queries.selectFrom('sessions').selectAll().execute()]);
  assert.ok(accounts.every((account) => account.password_hash.startsWith('$argon2id$')));
  assert.deepEqual([stored.includes(token), stored.includes(password)], [false, false]);
});

test('a wrong password at sign-out is told apart from an ended sign-in', async (t) => {
  const { tablet, password } = await startTestStore(t);
  assert.equal(verdictOf(await tablet('POST', '/auth/verify', { password: 'wrong' })), '401 wrong_password');
  assert.equal(verdictOf(await tablet('POST', '/auth/verify', { password })), '204');
  assert.equal(verdictOf(await tablet('POST', '/auth/logout')), '204');
  assert.equal(verdictOf(await tablet('POST', '/auth/verify', { password })), '401 signed_out');
});

test('a new password ends every sign-in of the store, and a blank one changes nothing', async (t) => {
  const fremantle = await startTestStore(t);
  const { tablet, office, store, password } = fremantle;
  await office('PATCH', `/admin/stores/${store.id}`, { password: '' });
  assert.equal(verdictOf(await tablet('GET', '/store')), '200');

  const racing = Array.from({ length: 4 }, () => signIn(fremantle, { login: store.id, password }));
  await office('PATCH', `/admin/stores/${store.id}`, { password: 'a new password' });
  for (const token of [fremantle.token, ...(await Promise.all(racing)).map(({ body }) => body.token)]) {
    assert.equal(verdictOf(await fremantle.chain.call('GET', '/store', { token })), '401 signed_out');
  }
  assert.equal(verdictOf(await signIn(fremantle, { login: store.id, password: 'a new password' })), '200');
});

test('ten wrong passwords from an address pause it for 15 minutes, even if they come at once', async (t) => {
  const fremantle = await startTestStore(t);
  const right = { login: fremantle.store.id, password: fremantle.password };
  assert.deepEqual(await guess(fremantle, 13, right), [...Array(10).fill(401), 429, 429, 429]);
  assert.equal(verdictOf(await signIn(fremantle, right)), '429 too_many_attempts');
  assert.equal(verdictOf(await signIn(fremantle, fremantle.chain.admin)), '429 too_many_attempts');
  fremantle.clock.now += 15 * MINUTE;
  assert.equal(verdictOf(await signIn(fremantle, right)), '200');
});

test("nobody's guesses lock out a store's tablets, not even from the store's own address", async (t) => {
  const fremantle = await startTestStore(t);
  const right = { login: fremantle.store.id, password: fremantle.password };
  await signIn(fremantle, { ...right, deviceId: 'our tablet' });
  await guess(fremantle, 10, { ...right, deviceId: 'a stranger' });
  assert.equal((await signIn(fremantle, { ...right, deviceId: 'another stranger' })).status, 429);
  assert.equal((await signIn(fremantle, { ...right, deviceId: 'our tablet' })).status, 200);
  assert.equal((await signIn(fremantle, right, '192.0.2.2')).status, 200);
  assert.equal((await fremantle.tablet('GET', '/store')).status, 200);
  assert.equal((await guess(fremantle, 11, { ...right, deviceId: 'our tablet' })).at(-1), 429);
});

test("a right password clears its own account's count, and no other's", async (t) => {
  const fremantle = await startTestStore(t);
  const right = { login: fremantle.store.id, password: fremantle.password };
  await guess(fremantle, 9, right);
  await signIn(fremantle, right);
  assert.deepEqual(await guess(fremantle, 9, fremantle.chain.admin), Array(9).fill(401));
  await signIn(fremantle, right);
  assert.deepEqual(await guess(fremantle, 2, fremantle.chain.admin), [401, 429]);
});

test('behind a loopback proxy, with no setting, only the client that guessed is paused, and is told how long', async (t) => {
  const fremantle = await startTestStore(t);
  const right = { login: fremantle.store.id, password: fremantle.password };
  await guess(fremantle, 10, right);
  fremantle.clock.now += MINUTE;
  // A proxy adds the address that it saw after whatever the client claimed.
  const { status, headers } = await signIn(fremantle, right, '192.0.2.50, 192.0.2.1');
  assert.deepEqual([status, headers['retry-after']], [429, '840']);
  assert.equal((await signIn(fremantle, right, '192.0.2.2')).status, 200);
});

test('a forwarded address is ignored unless the proxy is trusted', async (t) => {
  const fremantle = await startTestStore(t, { trustProxy: '192.0.2.200' });
  await guess(fremantle, 10, { login: fremantle.store.id });
  assert.deepEqual(await guess(fremantle, 1, { login: fremantle.store.id }, '192.0.2.99'), [429]);
});

test('an account that does not exist is refused and paused just as one that does', async (t) => {
  const fremantle = await startTestStore(t);
  const story = async (login: string, address: string) => {
    const answers = [];
    while (answers.length < 11) answers.push((await signIn(fremantle, { login, password: 'wrong' }, address)).body);
    return answers;
  };
  assert.deepEqual(await story('nobody', '192.0.2.1'), await story(fremantle.store.id, '192.0.2.2'));
});

test('guessing at the sign-out prompt is paused too, while the tablet goes on working', async (t) => {
  const { tablet, password } = await startTestStore(t);
  for (let guesses = 0; guesses < 10; guesses++) await tablet('POST', '/auth/verify', { password: 'wrong' });
  assert.equal(verdictOf(await tablet('POST', '/auth/verify', { password })), '429 too_many_attempts');
  assert.equal(verdictOf(await tablet('GET', '/units')), '200');
});

test('while the database cannot count guesses, a right password is answered just as a wrong one', async (t) => {
  const fremantle = await startTestStore(t, { file: IN_MEMORY });
  const { chain, tablet, store } = fremantle;
  const { queries } = chain.server().context.database;
  const answersTo = async (password: string) =>
    [await tablet('POST', '/auth/verify', { password }), await signIn(fremantle, { login: store.id, password })].map(
      verdictOf,
    );

  await sql`pragma query_only = on`.execute(queries);
  for (const password of ['wrong', fremantle.password]) {
    assert.deepEqual(await answersTo(password), ['503 unavailable', '503 unavailable']);
  }
  await sql`pragma query_only = off`.execute(queries);
  assert.deepEqual(await answersTo(fremantle.password), ['204', '200']);
});
