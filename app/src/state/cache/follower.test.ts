import { STAMP_HOLD_SECONDS } from '@storelog/domain/wire/log';
import axios from 'axios';
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { setTimeout as pause } from 'node:timers/promises';
import { eventually } from '../../../../server/testing/testStore';
import { selectSetup } from '../selectors';
import { signIn } from '../session/signIn';
import { createTablet } from '../tablet';
import { memoryDisk } from '../testing/memoryDisk';
import { selectChecks } from '../testing/steppedTablet';
import { startTestTablets } from '../testing/testTablets';

const pass = axios.getAdapter('http');

/** A tablet whose requests the server really holds. It has caught up, and is waiting for a change. */
async function waitingTablet(t) {
  const fremantle = await startTestTablets(t);
  const now = () => fremantle.clock.now;
  const way = { carry: pass, requests: [] as string[], wentOffline: false };
  const tablet = createTablet({
    disk: memoryDisk(),
    copies: { durable: memoryDisk(), spare: memoryDisk() },
    secureStore: memoryDisk(),
    baseUrl: fremantle.chain.url,
    adapter: (request) => (way.requests.push(request.params?.after ? 'held' : request.url!), way.carry(request)),
    deviceId: 'waiting',
    now,
    uptime: now,
    newId: randomUUID,
  });
  t.after(tablet.stop);
  await tablet.ready;
  const state = tablet.store.getState;
  tablet.store.subscribe(() => (way.wentOffline ||= state().connection.offline));
  await tablet.store.dispatch(signIn({ login: fremantle.storeId, password: fremantle.password }));
  async function tick(ticks: number) {
    for (let count = 0; count < ticks; count++) await pause(5, tablet.tick());
  }
  await eventually('a request is held', () => way.requests.includes('held'));
  await tick(1);
  way.requests = [];
  return { fremantle, tablet, way, state, tick };
}

test('an idle tablet asks nothing more, and learns of each change without waiting for a tick', async (t) => {
  const { fremantle, way, state, tick } = await waitingTablet(t);
  const other = await fremantle.newTablet();
  await tick(STAMP_HOLD_SECONDS);
  assert.deepEqual(way.requests, []);

  await other.log();
  await eventually('it has the reading', () => selectChecks(state()).size === 1 && way.requests.includes('held'));
  assert.deepEqual(way.requests, ['/log', 'held']);
  await fremantle.office.patch(`/admin/units/${other.slots()[0].unitId}`, { name: 'Dairy' });
  await eventually('it has the edit', () => selectSetup(state())?.units[0].name === 'Dairy');
  assert.equal(way.wentOffline, false);
});

test('a connection that goes silent shows as offline a few seconds after an answer was due', async (t) => {
  const { fremantle, tablet, way, state, tick } = await waitingTablet(t);
  way.carry = (request) => (request.params?.after ? new Promise(() => {}) : pass(request));
  await (await fremantle.newTablet()).log();
  await eventually('the next request is held', () => way.requests.includes('held'));
  await tick(STAMP_HOLD_SECONDS + 3);
  assert.equal(way.wentOffline, false);
  await tick(1);
  assert.deepEqual([state().connection.offline, state().connection.inStep], [true, false]);

  tablet.wake();
  await eventually('it is back', () => !state().connection.offline && state().connection.inStep);
});

test('a server that stops shows as offline at once', async (t) => {
  const { fremantle, state, tick } = await waitingTablet(t);
  await fremantle.chain.restart(async () => {
    for (let ticks = 0; ticks < 3; ticks++) await tick(1).then(() => pause(100));
    await eventually('it is offline', () => state().connection.offline);
  });
});

test('behind a proxy that cuts held requests, a tablet keeps up, shows no banner and asks at a bounded rate', async (t) => {
  const { fremantle, tablet, way, state, tick } = await waitingTablet(t);
  const other = await fremantle.newTablet();
  way.carry = async (request) => (request.params?.after ? ({ status: 504, headers: {} } as never) : pass(request));
  tablet.wake();
  await eventually('a request has been cut', () => way.requests.includes('held'));
  await other.log();
  way.requests = [];
  let ticks = 0;
  await eventually('it has the reading', async () => (ticks++, await tick(1), selectChecks(state()).size === 1));
  await pause(200);
  assert.ok(way.requests.length <= 2 * ticks + 1, way.requests.join());
  assert.equal(way.wentOffline, false);
});
