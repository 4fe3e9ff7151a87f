import assert from 'node:assert/strict';
import { once } from 'node:events';
import { connect } from 'node:net';
import { test } from 'node:test';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { succeeded } from '../testing/client';
import {
  completionAt,
  eventually,
  MONDAY,
  perth,
  readingAt,
  startTestStore,
  verdictOf,
  visitAt,
} from '../testing/testStore';
import { CHECKS_CSV } from './checksCsv';

const YEAR = 'from=2026-01-01&to=2026-12-31';

test("each of the chain's files is its stores' files in order of name, under one heading", async (t) => {
  const { chain, office, store, token, unit, task, clock } = await startTestStore(t);
  const albany = await chain.createStore({ name: 'Albany' });
  const stores = [
    { ...albany, unit: await chain.createUnit(albany.store.id), task: await chain.createTask(albany.store.id) },
    { store, token, unit, task },
  ];
  await chain.createStore({ name: 'Bunbury' });
  for (const { token, unit, task } of stores) {
    for (const body of [readingAt(clock.now), readingAt(clock.now)])
      await chain.call('PUT', `/checks/${unit.id}_${MONDAY}_0900`, { token, body });
    await chain.call('PUT', `/cleaning/${task.id}_${MONDAY}`, { token, body: completionAt(clock.now) });
    await chain.call('POST', '/visits', { token, body: visitAt(clock.now) });
  }
  clock.now = perth('08:00', '2026-12-05');

  for (const [name, rowsEach] of Object.entries({ checks: 40, cleaning: 40, visits: 1, entries: 3, 'set-aside': 1 })) {
    const lines = async (more = '') =>
      (await succeeded(office('GET', `/admin/export/${name}.csv?${YEAR}${more}`))).split('\r\n').slice(0, -1);
    const whole = await lines();
    const [first, [, ...second]] = await Promise.all(stores.map(({ store }) => lines(`&storeId=${store.id}`)));
    assert.deepEqual(whole, [...first, ...second]);
    assert.equal(whole.length, 1 + 2 * rowsEach, name);
  }
});

test('a blank or unknown store is refused, and never taken for the chain', async (t) => {
  const { office } = await startTestStore(t);
  assert.equal(verdictOf(await office('GET', `/admin/export/checks.csv?${YEAR}&storeId=`)), '400 invalid');
  assert.equal(verdictOf(await office('GET', `/admin/export/checks.csv?${YEAR}&storeId=nowhere`)), '404 not_found');
});

/** A running export, whose second step waits for `finishStep`. */
async function pausedExport(t) {
  const { chain, office } = await startTestStore(t);
  await office('GET', '/admin/stores');
  let finishStep;
  const step = new Promise((resolve) => (finishStep = resolve));
  const steps = t.mock.method(CHECKS_CSV, 'recordsOn').mock;
  steps.mockImplementationOnce(() => step, 1);
  const { hostname, port } = new URL(chain.url);
  const socket = connect(Number(port), hostname);
  socket.write(`GET /admin/export/checks.csv?${YEAR} HTTP/1.0\r\nAuthorization: Bearer ${chain.admin.token}\r\n\r\n`);
  assert.match(String(await once(socket, 'data')), /^HTTP\/1.1 200/);
  await eventually('the second step starts', () => steps.callCount() === 2);
  return { chain, socket, steps, finishStep };
}

test('an export that fails half way is logged, and is an error even where a closed connection ends a file', async (t) => {
  const { chain, socket, finishStep } = await pausedExport(t);
  finishStep(Promise.reject(new Error('The database is down')));
  await assert.rejects(once(socket, 'end'), { code: 'ECONNRESET' });
  assert.ok(chain.logs.some((line) => line.includes('A file failed half way')));
});

test('an export that a stop cuts short is an error', async (t) => {
  const { chain, socket } = await pausedExport(t);
  await Promise.all([assert.rejects(once(socket, 'end'), { code: 'ECONNRESET' }), chain.restart()]);
});

test('an export that fails before any of it has gone out is refused with a reason', async (t) => {
  const { office } = await startTestStore(t);
  t.mock.method(CHECKS_CSV, 'recordsOn', () => Promise.reject(new Error('The database is down')));
  const answer = await office('GET', `/admin/export/checks.csv?${YEAR}`, undefined, { 'accept-encoding': 'br' });
  assert.equal(verdictOf(answer), '503 unavailable');
  assert.equal(answer.headers['content-disposition'], undefined);
});

test('an export lets other requests through, and stops when its reader has gone', async (t) => {
  const { chain, socket, steps, finishStep } = await pausedExport(t);
  socket.resetAndDestroy();
  assert.equal(verdictOf(await chain.call('GET', '/health')), '200');
  finishStep([]);
  for (let turns = 0; turns < 100; turns++) await nextTurn();
  assert.ok(steps.callCount() <= 4, `${steps.callCount()} of 12 steps`);
  assert.ok(!chain.logs.some((line) => line.includes('failed')));
});
