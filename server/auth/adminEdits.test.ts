import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startAlertStore } from '../testing/alertStore';
import { succeeded, tokenFor } from '../testing/client';
import { startChain, type Chain } from '../testing/harness';
import { freshDatabase, POSTGRES_URL } from '../testing/postgres';
import { eventually, startTestStore, verdictOf } from '../testing/testStore';

const PASSWORD = 'a first password';

/** Adds an admin, and gives their token. */
async function added({ call, admin }: Chain, email: string) {
  await succeeded(call('POST', '/admin/admins', { token: admin.token, body: { email, password: PASSWORD } }));
  return tokenFor(call, email, PASSWORD);
}

async function signInVerdict({ call }: Chain, login: string, password: string) {
  return verdictOf(await call('POST', '/auth/login', { body: { login, password } }));
}

test('an admin is added once, however their email is typed, and adding them again changes no password', async (t) => {
  const { chain, office } = await startTestStore(t);
  const first = await succeeded(office('POST', '/admin/admins', { email: ' Zoë@Example.com ', password: PASSWORD }));
  assert.deepEqual(first, { email: 'zoë@example.com', alerts: true, digest: true, timeZone: 'Australia/Perth' });
  const again = await office('POST', '/admin/admins', { email: 'ZOË@example.com', password: 'another password' });
  assert.deepEqual(again.body.error, {
    code: 'id_taken',
    message: 'zoë@example.com is already an admin',
    field: 'email',
  });
  assert.equal(await signInVerdict(chain, 'zoë@example.com', PASSWORD), '200');
});

test('removal ends their sign-ins and held requests, outlasts a restart, and leaves their name on their work', async (t) => {
  const { chain, office, store, unit, read } = await startAlertStore(t);
  const token = await added(chain, 'lee@example.com');
  const lee = (method, path, body?) => chain.call(method, path, { token, body });
  await read(9);
  const [{ id }] = (await succeeded(lee('GET', '/admin/attention'))).items;
  await succeeded(lee('POST', '/admin/reviews', { ids: [id], note: 'Rang' }));
  await succeeded(lee('PATCH', `/admin/units/${unit.id}`, { maxC: 4 }));
  const stamps = `/stamps?storeId=${store.id}`;
  const held = lee('GET', `${stamps}&after=${(await succeeded(lee('GET', stamps))).stamp}`);
  await succeeded(lee('GET', '/admin/admins'));

  assert.equal(verdictOf(await office('DELETE', '/admin/admins/Lee@example.com')), '204');
  assert.equal(verdictOf(await held), '401 signed_out');
  assert.equal(verdictOf(await lee('POST', '/auth/verify', { password: PASSWORD })), '401 signed_out');
  await chain.restart();
  assert.equal(await signInVerdict(chain, 'lee@example.com', PASSWORD), '401 wrong_password');
  assert.equal(
    (await succeeded(office('GET', '/admin/attention?state=reviewed'))).items[0].review.by,
    'lee@example.com',
  );
  assert.equal((await succeeded(office('GET', `/admin/changes?storeId=${store.id}`))).items[0].by, 'lee@example.com');
});

test("removal stops that admin's unsent emails, and those of no one with a like address", async (t) => {
  const { chain, office, read, subjects } = await startAlertStore(t);
  await succeeded(office('PATCH', '/admin/admins/admin@example.com', { alerts: false }));
  for (const email of ['lee@example.com', 'sam.lee@example.com']) await added(chain, email);
  chain.mail.refuse();
  await read('out_of_order');
  await chain.sendMail();
  const waiting = async () => (await succeeded(office('GET', '/admin/mail'))).waiting;
  const before = await waiting();
  await succeeded(office('DELETE', '/admin/admins/lee@example.com'));
  assert.equal(await waiting(), before - 1);
  chain.mail.accept();
  await eventually('the other has arrived', async () => (await subjects('urgent')).length > 0);
  assert.deepEqual(
    chain.mail.ofKind('urgent').map(({ to }) => to.text),
    ['sam.lee@example.com'],
  );
});

test('an admin may remove themselves, unless they are the last, and a store is no admin', async (t) => {
  const { chain, office, store } = await startTestStore(t);
  assert.equal(verdictOf(await office('DELETE', '/admin/admins/admin@example.com')), '409 last_admin');
  const token = await added(chain, 'lee@example.com');
  assert.equal(verdictOf(await office('DELETE', `/admin/admins/${store.id}`)), '404 not_found');
  assert.equal(verdictOf(await chain.call('DELETE', '/admin/admins/lee@example.com', { token })), '204');
});

test('of two admins who remove each other at once, on two servers if they can share a database, one is left', async (t) => {
  const shared = POSTGRES_URL ? await freshDatabase() : undefined;
  const start = () => startChain({ now: () => Date.UTC(2026, 9, 26), databaseUrl: shared?.url });
  const one = await start();
  const two = shared ? await start() : one;
  t.after(() => Promise.all([...new Set([one, two])].map((chain) => chain.close())).then(shared?.drop));

  let left = { login: two.admin.login, token: two.admin.token };
  for (let round = 0; round < 5; round++) {
    const login = `admin${round}@example.com`;
    const pair = [left, { login, token: await added({ ...one, admin: left } as Chain, login) }];
    const answers = await Promise.all(
      [one, two].map((chain, own) => chain.inject('DELETE', `/admin/admins/${pair[1 - own].login}`, pair[own])),
    );
    assert.deepEqual(answers.map(verdictOf).sort(), ['204', '401 signed_out']);
    left = pair[answers.findIndex(({ status }) => status === 204)];
    const admins = await succeeded(two.call('GET', '/admin/admins', left));
    assert.deepEqual(
      admins.map(({ email }) => email),
      [left.login],
    );
  }
});

test('a new password ends every sign-in of that admin alone', async (t) => {
  const { chain, office } = await startTestStore(t);
  const tokens = [await added(chain, 'lee@example.com'), await tokenFor(chain.call, 'lee@example.com', PASSWORD)];
  const body = { password: 'a second password' };
  await succeeded(chain.call('PATCH', '/admin/admins/lee@example.com', { token: tokens[0], body }));
  for (const token of tokens) {
    assert.equal(verdictOf(await chain.call('GET', '/admin/admins', { token })), '401 signed_out');
  }
  assert.equal(verdictOf(await office('GET', '/admin/admins')), '200');
  assert.equal(await signInVerdict(chain, 'lee@example.com', PASSWORD), '401 wrong_password');
  assert.equal(await signInVerdict(chain, 'lee@example.com', body.password), '200');
  assert.equal(verdictOf(await office('PATCH', '/admin/admins/nobody@example.com', body)), '404 not_found');
});
