import assert from 'node:assert/strict';
import { join } from 'node:path';
import { test } from 'node:test';
import Sqlite from 'better-sqlite3';
import { HOUR, MINUTE } from '@storelog/domain/time';
import { TIMETABLE } from '../clock/Jobs';
import { tokenFor } from '../testing/client';
import { everyRoute } from '../testing/everyRoute';
import { POSTGRES_URL } from '../testing/postgres';
import { releasedDatabase, startUpgraded } from '../testing/released';
import { eventually, perth, scratchFolder, startTestStore, verdictOf, type TestStore } from '../testing/testStore';
import { hashPassword } from './accounts';
import { digestOf } from './sessions';

/** A sign-in of the admin's that nothing unlocks by itself. */
async function laptopOf({ chain }: TestStore) {
  const token = await tokenFor(chain.inject, chain.admin.login, chain.admin.password);
  const call = async (method: string, path: string, body?: unknown) =>
    verdictOf(await chain.inject(method, path, { token, body }));
  return {
    call,
    read: () => call('GET', '/admin/stores'),
    verify: (password = chain.admin.password) => call('POST', '/auth/verify', { password }),
  };
}

test("an admin's sign-in locks 15 minutes after its last call, until the password is given", async (t) => {
  const fremantle = await startTestStore(t);
  const { clock, tablet } = fremantle;
  const { read, verify } = await laptopOf(fremantle);
  for (let calls = 0; calls < 3; calls++) {
    clock.now += 15 * MINUTE - 1;
    assert.equal(await read(), '200');
  }
  clock.now += 15 * MINUTE;
  assert.deepEqual(
    [await read(), await verify('wrong'), await read()],
    ['401 locked', '401 wrong_password', '401 locked'],
  );
  assert.deepEqual([await verify(), await read()], ['204', '200']);
  assert.equal(verdictOf(await tablet('GET', '/store')), '200', "a store's sign-in never locks");
});

test('a sign-in that asked to be locked is refused everywhere but /auth, and the same admin works on elsewhere', async (t) => {
  const fremantle = await startTestStore(t);
  const examples = await everyRoute(fremantle);
  const [locked, other] = [await laptopOf(fremantle), await laptopOf(fremantle)];
  assert.equal(await locked.call('POST', '/auth/lock'), '204');
  for (const { route, method, path, body } of examples.filter(({ path }) => !/^\/(auth|health)/.test(path))) {
    assert.equal(await locked.call(method, path, body), '401 locked', route);
  }
  assert.equal(await other.read(), '200');
  assert.deepEqual(
    [await locked.call('POST', '/auth/lock'), await locked.call('POST', '/auth/logout'), await locked.read()],
    ['204', '204', '401 signed_out'],
  );
});

test('calls that race with the lock do not open it', async (t) => {
  const fremantle = await startTestStore(t);
  const { call, read, verify } = await laptopOf(fremantle);
  for (let round = 0; round < 5; round++) {
    await verify();
    fremantle.clock.now += MINUTE;
    await Promise.all([read(), call('POST', '/auth/lock'), read(), read()]);
    assert.equal(await read(), '401 locked');
  }
});

test('a restart neither opens a lock nor gives a sign-in more time', async (t) => {
  const fremantle = await startTestStore(t, POSTGRES_URL ? {} : { file: join(scratchFolder(), 'storelog.db') });
  const { chain, clock } = fremantle;
  const [locked, idle, busy] = [await laptopOf(fremantle), await laptopOf(fremantle), await laptopOf(fremantle)];
  await locked.call('POST', '/auth/lock');
  await chain.restart(() => (clock.now += 10 * MINUTE));
  assert.deepEqual([await locked.read(), await busy.read()], ['401 locked', '200']);
  await chain.restart(() => (clock.now += 10 * MINUTE));
  assert.deepEqual([await idle.read(), await busy.read()], ['401 locked', '200']);
});

test('a clock that goes back opens no lock, and locks a sign-in whose last call is then in the future', async (t) => {
  const fremantle = await startTestStore(t);
  const { clock } = fremantle;
  const idle = await laptopOf(fremantle);
  clock.now += HOUR;
  const ahead = await laptopOf(fremantle);
  assert.equal(await idle.read(), '401 locked');
  clock.now -= HOUR;
  assert.deepEqual([await idle.read(), await ahead.read()], ['401 locked', '401 locked']);
  assert.deepEqual([await idle.verify(), await idle.read()], ['204', '200']);
  clock.now += HOUR;
  assert.equal(await ahead.read(), '401 locked');
});

test('a lock that nobody has tried holds against a clock that goes back too', async (t) => {
  const fremantle = await startTestStore(t, { timetable: { ...TIMETABLE, lock: 100 } });
  const { read } = await laptopOf(fremantle);
  const sessions = fremantle.chain.server().context.database.queries.selectFrom('sessions').selectAll();
  fremantle.clock.now += HOUR;
  await eventually('the job has run', async () => (await sessions.execute()).every((row) => row.last_call_at === null));
  fremantle.clock.now -= HOUR;
  assert.equal(await read(), '401 locked');
});

test("an admin's sign-in from release 0.1.0 comes through locked, and a store's comes through working", async (t) => {
  const file = releasedDatabase();
  const now = perth('12:00');
  const released = new Sqlite(file);
  released
    .prepare("insert into accounts values ('it@example.com', 'admin', null, ?)")
    .run(await hashPassword('old password'));
  const addSession = released.prepare('insert into sessions values (?, ?, ?)');
  addSession.run(digestOf('laptop'), 'it@example.com', now);
  addSession.run(digestOf('tablet'), 'fremantle', now);
  released.close();

  const chain = await startUpgraded(t, file, now);
  const read = async (token: string) => verdictOf(await chain.call('GET', '/store?storeId=fremantle', { token }));
  assert.deepEqual([await read('laptop'), await read('tablet')], ['401 locked', '200']);
  await chain.call('POST', '/auth/verify', { token: 'laptop', body: { password: 'old password' } });
  assert.equal(await read('laptop'), '200');
});
