import { DAY, HOUR, MINUTE } from '@storelog/domain/time';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createClock } from './clock';
import { takeServerTime } from './connection';
import { signInVisitor } from './entries/visits';
import { selectConnection, selectWaitingCount } from './selectors';
import { memoryDisk } from './testing/memoryDisk';
import { selectChecks } from './testing/steppedTablet';
import { at, offline, SIGNATURE, startTestTablets, VISITOR } from './testing/testTablets';

function slowDevice(disk = memoryDisk()) {
  const device = { now: at('06:30'), uptime: 0 };
  const clock = createClock(
    () => device.now,
    () => device.uptime,
    disk,
  );
  const pass = (ms: number) => Object.assign(device, { now: device.now + ms, uptime: device.uptime + ms });
  return { device, clock, pass };
}

test('head office’s time runs on with the device’s clock, until that is set', () => {
  const { device, clock, pass } = slowDevice();
  clock.hear(at('09:30'));
  assert.deepEqual([clock.now(), clock.status().clockWrong], [at('06:30'), true]);
  clock.takeServerTime();
  pass(HOUR);
  assert.deepEqual([clock.now(), clock.status().clockWrong, clock.wasSet()], [at('10:30'), false, false]);
  device.now = at('10:31');
  assert.deepEqual(
    [clock.now(), clock.status(), clock.wasSet()],
    [at('10:31'), { clockWrong: false, clockBehind: false }, true],
  );
});

test('sleep raises no banner, and head office’s time comes back once an answer shows that it was only sleep', () => {
  const { device, clock } = slowDevice();
  clock.hear(at('06:30'));
  device.now += HOUR;
  assert.deepEqual(clock.status(), { clockWrong: false, clockBehind: false });

  clock.hear(at('10:30'));
  clock.takeServerTime();
  device.now += HOUR;
  clock.hear(at('11:30'));
  assert.deepEqual([clock.now(), clock.status().clockWrong], [at('11:30'), false]);
});

test('the last time heard goes to disk every 5 minutes, and follows a server that is put right', async (t) => {
  const disk = memoryDisk();
  const writes = t.mock.method(disk, 'setItem');
  const { clock } = slowDevice(disk);
  await clock.ready;
  for (let minute = 0; minute < 15; minute++) clock.hear(at('09:30') + minute * MINUTE);
  assert.equal(writes.mock.callCount(), 3);
  clock.hear(at('06:30'));
  await writes.mock.calls[3].result;

  const restarted = slowDevice(disk).clock;
  await restarted.ready;
  assert.deepEqual([restarted.earliest(), restarted.status().clockBehind], [at('06:30'), false]);
});

test('taking head office’s time counts as setting the clock, and ends at a restart', async (t) => {
  const fremantle = await startTestTablets(t, { fridges: 1, tasks: 2 });
  const tablet = await fremantle.newTablet();
  tablet.clockError = -3 * HOUR;
  await tablet.run();
  assert.equal(tablet.read(selectConnection).clockWrong, true);
  tablet.network = offline;
  await tablet.clean(0);
  await tablet.dispatch(takeServerTime());
  assert.deepEqual([tablet.app.now(), tablet.read(selectConnection).clockWrong], [at('09:30'), false]);
  await tablet.clean(1);
  await tablet.app.idle();
  tablet.writes.length = 0;
  await tablet.reconnect();
  assert.deepEqual(
    tablet.writes.map(({ headers }) => headers['x-device-time']),
    [undefined, String(at('09:30'))],
  );

  await tablet.restart();
  await tablet.run();
  assert.deepEqual([tablet.app.now(), tablet.read(selectConnection).clockWrong], [at('06:30'), true]);
});

test('a tablet that a flat battery reset to 2020 says so offline, passes no expired card, and files the visit today', async (t) => {
  const fremantle = await startTestTablets(t, { fridges: 1 });
  const tablet = await fremantle.newTablet();
  tablet.network = offline;
  tablet.clockError = at('08:00', '2020-01-01') - fremantle.clock.now;
  await tablet.restart();
  await tablet.run();
  assert.equal(tablet.read(selectConnection).clockBehind, true);
  const form = { ...VISITOR, cardExpiry: '2025-06-30' };
  assert.equal((await tablet.dispatch(signInVisitor({ form, signatureSvg: SIGNATURE }))).cardExpired, true);

  await tablet.reconnect();
  const [visit] = await fremantle.visits();
  assert.deepEqual([visit.inAt, visit.cardExpired], [at('09:30'), true]);
});

test('a round survives the server’s clock being set back 20 minutes and then right again', async (t) => {
  const fremantle = await startTestTablets(t, { fridges: 3, checkTimes: ['09:25'] });
  const tablet = await fremantle.newTablet();
  await tablet.log(0);
  await tablet.run();
  fremantle.clock.serverError = -20 * MINUTE;
  await tablet.log(1);
  await tablet.log(2);
  await tablet.run(3);
  const { offline, unavailable, clockWrong } = tablet.read(selectConnection);
  assert.deepEqual([offline, clockWrong, tablet.read(selectWaitingCount)], [false, false, 2]);
  assert.match(unavailable!, /server’s clock/);

  fremantle.clock.serverError = 0;
  await tablet.run(10);
  assert.deepEqual(
    (await fremantle.checks()).map(({ status, loggedAt }) => [status, loggedAt]),
    Array(3).fill(['done', at('09:30')]),
  );
  assert.equal(tablet.read(selectConnection).unavailable, null);
});

test('a tablet loses the misses of a server that ran ahead, and logs those checks', async (t) => {
  const fremantle = await startTestTablets(t, { fridges: 1 });
  const tablet = await fremantle.newTablet();
  await fremantle.chain.restart(() => (fremantle.clock.serverError = 2 * DAY));
  await tablet.run(7);
  assert.equal(tablet.read(selectChecks).get(tablet.slots()[0].id)?.status, 'missed');

  await fremantle.chain.restart(() => (fremantle.clock.serverError = 0));
  await tablet.run(7);
  assert.equal(tablet.read(selectChecks).has(tablet.slots()[0].id), false);
  await tablet.log();
  await tablet.run();
  const [check] = await fremantle.checks();
  assert.deepEqual([check.status, check.wasMissed], ['done', false]);
});
