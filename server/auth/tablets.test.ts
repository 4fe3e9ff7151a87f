import assert from 'node:assert/strict';
import { test } from 'node:test';
import Sqlite from 'better-sqlite3';
import { MINUTE } from '@storelog/domain/time';
import { succeeded } from '../testing/client';
import { startChain } from '../testing/harness';
import { freshDatabase, POSTGRES_URL } from '../testing/postgres';
import { releasedDatabase, startUpgraded } from '../testing/released';
import { perth, startTestStore, verdictOf, type TestStore } from '../testing/testStore';
import { digestOf } from './sessions';

async function signedIn({ chain, store, password, office }: TestStore, deviceId: string) {
  const { token } = await succeeded(
    chain.call('POST', '/auth/login', { body: { login: store.id, password, deviceId } }),
  );
  return {
    token,
    call: (path = '/units') => chain.call('GET', path, { token }),
    listed: async () =>
      (await succeeded(office('GET', `/admin/tablets?storeId=${store.id}`))).find((row) => row.deviceId === deviceId),
  };
}

test('the list shows which tablet has gone quiet, notes a busy one only every 5 minutes, and holds no token', async (t) => {
  const fremantle = await startTestStore(t);
  const [counter, lost] = [await signedIn(fremantle, 'counter'), await signedIn(fremantle, 'lost')];
  const noted = new Set();
  for (let minute = 0; minute <= 12; minute++) {
    fremantle.clock.now = perth('09:30') + minute * MINUTE;
    await counter.call();
    noted.add((await counter.listed()).lastSeenAt);
  }
  assert.deepEqual([...noted], [perth('09:30'), perth('09:35'), perth('09:40')]);
  assert.equal((await counter.listed()).inContact, true);
  const { id, ...rest } = await lost.listed();
  assert.deepEqual(rest, {
    deviceId: 'lost',
    signedInAt: perth('09:30'),
    lastSeenAt: perth('09:30'),
    inContact: false,
  });
  assert.ok(!lost.token.includes(id) && !digestOf(lost.token).includes(id));
});

test('signing one out ends it and its held request on every server, and no other', async (t) => {
  const shared = POSTGRES_URL ? await freshDatabase() : undefined;
  const fremantle = await startTestStore(t, { databaseUrl: shared?.url });
  const { chain, clock, store } = fremantle;
  const [counter, lost] = [await signedIn(fremantle, 'counter'), await signedIn(fremantle, 'lost')];
  const { id } = await lost.listed();
  const other = shared ? await startChain({ now: () => clock.now, databaseUrl: shared.url }) : chain;
  if (shared) t.after(() => other.close().then(shared.drop));
  const office = (method, path) => other.call(method, path, other.admin);
  const held = lost.call(`/stamps?after=${(await succeeded(lost.call('/stamps'))).stamp}`);

  assert.equal(verdictOf(await office('DELETE', `/admin/tablets/${id}`)), '204');
  assert.notEqual((await held).body, null, 'it did not wait out the hold');
  assert.deepEqual([verdictOf(await lost.call()), verdictOf(await counter.call())], ['401 signed_out', '200']);
  assert.equal(verdictOf(await office('DELETE', `/admin/tablets/${id}`)), '404 not_found');
  const [{ kind, before, after }] = (await succeeded(office('GET', `/admin/changes?storeId=${store.id}`))).items;
  assert.deepEqual([kind, before, after], ['tablet', { deviceId: 'lost' }, null]);
});

test("an admin's sign-in is not a tablet", async (t) => {
  const { chain, office } = await startTestStore(t);
  const sessions = chain.server().context.database.queries.selectFrom('sessions').select('id');
  const { id } = await sessions.where('login', '=', chain.admin.login).executeTakeFirstOrThrow();
  assert.equal(verdictOf(await office('DELETE', `/admin/tablets/${id}`)), '404 not_found');
});

test('sign-ins from release 0.1.0 are listed, heard and signed out one by one', async (t) => {
  const [file, now] = [releasedDatabase(), perth('12:00')];
  const released = new Sqlite(file).exec('delete from sessions');
  const addSession = released.prepare("insert into sessions values (?, 'fremantle', ?)");
  addSession.run(digestOf('counter'), now - 2);
  addSession.run(digestOf('lost'), now - 1);
  released.close();

  const chain = await startUpgraded(t, file, now);
  const read = async (token: string) => verdictOf(await chain.call('GET', '/units', { token }));
  await read('counter');
  const tablets = await succeeded(chain.call('GET', '/admin/tablets?storeId=fremantle', chain.admin));
  assert.deepEqual(
    tablets.map(({ deviceId, lastSeenAt }) => [deviceId, lastSeenAt]),
    [
      [null, now],
      [null, null],
    ],
  );
  await succeeded(chain.call('DELETE', `/admin/tablets/${tablets[1].id}`, chain.admin));
  assert.deepEqual([await read('counter'), await read('lost')], ['200', '401 signed_out']);
});
