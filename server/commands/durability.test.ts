import assert from 'node:assert/strict';
import { once } from 'node:events';
import { copyFileSync, mkdirSync, readdirSync, statSync } from 'node:fs';
import { request } from 'node:http';
import { join } from 'node:path';
import { test, type TestContext } from 'node:test';
import { ADMIN, storeDueNow, storelog } from '../testing/built';
import { succeeded, tokenFor, type Caller } from '../testing/client';
import { freshDatabase, POSTGRES_URL } from '../testing/postgres';
import { eventually, readingAt, scratchFolder, visitAt } from '../testing/testStore';

type BenchStore = Awaited<ReturnType<typeof storeDueNow>>;

async function runningStore(t: TestContext, units: number, settings = {}) {
  const folder = scratchFolder();
  const program = storelog(t, folder, settings);
  await program.run(['admin', ADMIN.login], ADMIN.password);
  const server = await program.serve();
  return { folder, program, server, fremantle: await storeDueNow(server.call, units) };
}

/** Writes readings, second readings and visits from several connections until the server goes, noting what it confirms. */
function writeFlatOut(call: Caller, { token, slotIds }: BenchStore, confirmed: string[]) {
  async function writeSome() {
    const reading = readingAt(Date.now());
    const slotId = slotIds[Math.floor(confirmed.length / 6) % slotIds.length];
    const { status, body } = await call('PUT', `/checks/${slotId}`, { token, body: reading });
    if (status === 200 || body.setAside) confirmed.push(reading.submissionId);
    confirmed.push((await succeeded(call('POST', '/visits', { token, body: visitAt(Date.now()) }))).id);
  }
  return Promise.allSettled(
    Array.from({ length: 8 }, async () => {
      for (;;) await writeSome();
    }),
  );
}

async function lostOf(call: Caller, { store, token, adminToken, date }: BenchStore, confirmed: string[]) {
  const checks = await succeeded(call('GET', `/checks?date=${date}`, { token }));
  const setAside = await succeeded(
    call('GET', `/admin/set-aside?storeId=${store.id}&date=${date}`, { token: adminToken }),
  );
  const visits = await succeeded(call('GET', '/visits?onSite=true', { token }));
  const kept = new Set(
    [...checks, ...setAside.map(({ sent }) => sent), ...visits].map((one) => one.submissionId ?? one.id),
  );
  return confirmed.filter((id) => !kept.has(id));
}

test('a server killed 20 times in the middle of writing loses no acknowledged write', async (t) => {
  const postgres = POSTGRES_URL ? await freshDatabase() : undefined;
  const running = await runningStore(t, 200, postgres ? { DATABASE_URL: postgres.url } : {});
  if (postgres) t.after(postgres.drop);
  const confirmed: string[] = [];
  let { server } = running;
  for (let kills = 0; kills < 20; kills++) {
    const enough = confirmed.length + 20 + kills;
    const writing = writeFlatOut(server.call, running.fremantle, confirmed);
    await eventually('writes are flowing', () => confirmed.length >= enough);
    await server.stop('SIGKILL');
    await writing;
    server = await running.program.serve();
    assert.deepEqual(await lostOf(server.call, running.fremantle, confirmed), []);
  }
});

test('a backup taken under write load restores with everything that was acknowledged before it', async (t) => {
  const { folder, program, server, fremantle } = await runningStore(t, 20);
  const confirmed: string[] = [];
  const writing = writeFlatOut(server.call, fremantle, confirmed);
  await eventually('writes are flowing', () => confirmed.length >= 100);
  const before = [...confirmed];
  assert.equal((await program.run(['backup', 'monday.db'])).status, 0);
  assert.ok(confirmed.length > before.length);
  await server.stop('SIGKILL');
  await writing;

  assert.match((await program.run(['backup', 'monday.db'])).stderr, /already exists/);
  assert.match((await program.run(['backup', 'nowhere/monday.db'])).stderr, /^Cannot back up/);
  assert.match((await storelog(t, folder, { DATA_DIR: 'typo' }).run(['backup', 'empty.db'])).stderr, /no database at/);
  assert.deepEqual(readdirSync(folder), ['monday.db', 'storelog-data']);
  assert.equal(statSync(join(folder, 'monday.db')).mode & 0o777, 0o600);

  mkdirSync(join(folder, 'restored'));
  copyFileSync(join(folder, 'monday.db'), join(folder, 'restored/storelog.db'));
  const restored = await storelog(t, folder, { DATA_DIR: 'restored' }).serve();
  assert.deepEqual(await lostOf(restored.call, fremantle, before), []);
});

test('a server that is told to stop finishes the request that it has begun, and closes its database', async (t) => {
  const { folder, server, fremantle } = await runningStore(t, 1);
  const headers = {
    authorization: `Bearer ${fremantle.token}`,
    'content-type': 'application/json',
    expect: '100-continue',
  };
  const begun = request(`${server.url}/checks/${fremantle.slotIds[0]}`, { method: 'PUT', headers });
  await once(begun, 'continue');
  const stopped = server.stop();
  await eventually('it has stopped listening', () =>
    server.call('GET', '/health').then(
      () => false,
      () => true,
    ),
  );
  const [answer] = await once(begun.end(JSON.stringify(readingAt(Date.now()))), 'response');
  assert.deepEqual([answer.statusCode, (await stopped).status], [200, 0]);
  assert.deepEqual(readdirSync(join(folder, 'storelog-data')), ['storelog.db']);
});

test('a server whose log cannot be written goes on serving', async (t) => {
  const { server } = await runningStore(t, 0);
  server.closeLog();
  for (let lines = 0; lines < 3; lines++) await tokenFor(server.call, ADMIN.login, ADMIN.password);
  assert.equal((await server.stop()).status, 0);
});
