import assert from 'node:assert/strict';
import { test } from 'node:test';
import { succeeded } from '../testing/client';
import { startTestStore, verdictOf } from '../testing/testStore';
import { saveAdmin } from './accounts';

const OWN = '/admin/admins/admin@example.com';

test('an admin gets both emails at first, in the zone of most stores until they choose one', async (t) => {
  const { chain, office } = await startTestStore(t);
  const zones = async () => (await succeeded(office('GET', '/admin/admins'))).map(({ timeZone }) => timeZone);
  assert.deepEqual(await succeeded(office('GET', '/admin/admins')), [
    { email: 'admin@example.com', alerts: true, digest: true, timeZone: 'Australia/Perth' },
  ]);
  await succeeded(office('PATCH', OWN, { digest: false }));
  for (const name of ['Bondi', 'Manly']) await chain.createStore({ name, timeZone: 'Australia/Sydney' });
  assert.deepEqual(await zones(), ['Australia/Sydney']);
  await succeeded(office('PATCH', OWN, { timeZone: 'europe/london' }));
  assert.deepEqual(await zones(), ['Europe/London']);
});

test('an edit changes only what it names, of that admin alone, and outlasts a new password', async (t) => {
  const { chain, office } = await startTestStore(t);
  const { queries } = chain.server().context.database;
  const email = `zoë.${'o'.repeat(50)}@${'long.'.repeat(20)}example.com`;
  const path = `/admin/admins/${encodeURIComponent(` ${email.toUpperCase()}`)}`;
  await saveAdmin(queries, email, 'first password');
  for (const body of [{ alerts: false }, { timeZone: 'UTC' }]) await succeeded(office('PATCH', path, body));
  await saveAdmin(queries, email, 'second password');
  const edited = { email, alerts: false, digest: true, timeZone: 'UTC' };
  assert.deepEqual(await succeeded(office('PATCH', path, {})), edited);
  assert.deepEqual(await succeeded(office('GET', '/admin/admins')), [
    { email: 'admin@example.com', alerts: true, digest: true, timeZone: 'Australia/Perth' },
    edited,
  ]);
});

test('a store is no admin, and a zone must be a real one', async (t) => {
  const { office, store } = await startTestStore(t);
  assert.equal(verdictOf(await office('PATCH', `/admin/admins/${store.id}`, { alerts: false })), '404 not_found');
  assert.match((await office('PATCH', OWN, { timeZone: 'Perth' })).body.error.message, /Perth is not a time zone/);
});
