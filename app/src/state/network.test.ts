import { addDays } from '@storelog/domain/calendar';
import { SERVER_TIME_HEADER } from '@storelog/domain/wire/answers';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout as pause } from 'node:timers/promises';
import { checkOutVisitor } from './entries/visits';
import { selectConnection, selectNotices, selectSetup, selectVisits, selectWaitingCount } from './selectors';
import { selectChecks } from './testing/steppedTablet';
import { at, offline, online, startTestTablets, TODAY, VISITOR } from './testing/testTablets';

const failure = (status, code, message) => ({
  status,
  headers: { [SERVER_TIME_HEADER]: String(at('09:30')) },
  data: { error: { code, message } },
});

test('the queue and the banner follow the API, whatever the network flag does', async (t) => {
  const fremantle = await startTestTablets(t);
  const tablet = await fremantle.newTablet();
  tablet.network = offline;
  await tablet.log();
  await tablet.app.wake();
  await tablet.run(120);
  assert.deepEqual(tablet.read(selectConnection), {
    offline: true,
    inStep: false,
    slow: true,
    unavailable: null,
    clockWrong: false,
    clockBehind: false,
    unreadable: false,
  });

  tablet.network = online;
  await tablet.run(10);
  assert.equal((await fremantle.checks()).length, 1);
  assert.deepEqual(tablet.read(selectConnection), {
    offline: false,
    inStep: true,
    slow: false,
    unavailable: null,
    clockWrong: false,
    clockBehind: false,
    unreadable: false,
  });
});

test('a lost reply makes one record, one email and no notice', async (t) => {
  const fremantle = await startTestTablets(t);
  const tablet = await fremantle.newTablet();
  tablet.network = (request, pass) => pass().then(() => offline(request, pass));
  await tablet.log();
  await tablet.clean();
  await tablet.admit();
  await tablet.run(20);
  assert.equal(tablet.read(selectWaitingCount), 3);
  assert.equal((await fremantle.visits()).length, 1);
  await tablet.reconnect();

  const kept = await Promise.all([fremantle.checks(), fremantle.cleaning(), fremantle.visits(), fremantle.setAside()]);
  assert.deepEqual(
    kept.map((records) => records.length),
    [1, 1, 1, 0],
  );
  await fremantle.chain.sendMail();
  assert.equal(fremantle.chain.mail.ofKind('visit').length, 1);
  assert.deepEqual([tablet.read(selectWaitingCount), tablet.read(selectNotices)], [0, []]);
});

test('an entry that always gets 500 is kept and retried, and holds up only its own check-out', async (t) => {
  const fremantle = await startTestTablets(t);
  const tablet = await fremantle.newTablet();
  tablet.network = async (request, pass) => (request.url === '/visits' ? failure(500, 'unavailable', 'Down') : pass());
  await tablet.dispatch(checkOutVisitor(await tablet.admit()));
  fremantle.clock.now += 5000;
  await tablet.run(60);
  for (const index of [0, 1, 2]) await tablet.log(index);
  await tablet.run();
  assert.equal((await fremantle.checks()).length, 3);
  assert.equal(tablet.read(selectWaitingCount), 2);
  assert.ok(tablet.writes.every(({ method }) => method !== 'patch'));

  tablet.network = online;
  await tablet.run(10);
  assert.equal((await fremantle.visits())[0].outAt, at('09:30'));
});

test('a Wi-Fi login page that answers 200 takes nothing from the queue or the cache', async (t) => {
  const fremantle = await startTestTablets(t);
  const tablet = await fremantle.newTablet();
  tablet.network = async () => ({ status: 200, headers: {}, data: '<h1>Accept the terms</h1>' });
  await tablet.log();
  await tablet.run(40);
  assert.deepEqual([tablet.read(selectWaitingCount), tablet.read(selectConnection).offline], [1, true]);
  assert.equal(tablet.read(selectSetup)?.units.length, 5);
});

test('a long queue only probes a server that is failing', async (t) => {
  const fremantle = await startTestTablets(t);
  const tablet = await fremantle.newTablet();
  tablet.network = async () => failure(503, 'unavailable', 'Down');
  for (let count = 0; count < 30; count++) await tablet.admit();
  await tablet.run();
  tablet.writes = [];
  await tablet.run(60);
  assert.equal(tablet.writes.length, 12);
});

test('a refused entry stays, shows no private detail, and is tried again at the next launch', async (t) => {
  const fremantle = await startTestTablets(t);
  const tablet = await fremantle.newTablet();
  tablet.network = async (request, pass) => (request.url === '/visits' ? failure(400, 'invalid', 'Not valid') : pass());
  await tablet.admit();
  await tablet.run(30);
  const [notice] = tablet.read(selectNotices);
  assert.match(notice.text, /^Not delivered: Sign-in of Priya Nair\. Not valid\./);
  assert.ok(!notice.dismissable && !notice.text.includes(VISITOR.phone));
  assert.equal(tablet.writes.length, 1);

  await tablet.restart();
  await tablet.reconnect();
  assert.equal((await fremantle.visits()).length, 1);
});

test('the second tablet to log a slot is told who was first, and its reading is set aside', async (t) => {
  const fremantle = await startTestTablets(t);
  const [first, second] = [await fremantle.newTablet(), await fremantle.newTablet()];
  await first.log(0, 4, 'Sam');
  await first.run();
  await second.log(0, 3, 'Lee');
  await second.run();

  assert.match(second.read(selectNotices)[0].text, /^Already logged by Sam/);
  assert.equal([...second.read(selectChecks).values()][0].valueC, 4);
  assert.equal((await fremantle.setAside())[0].sent.valueC, 3);
});

test('two tablets agree, even on a visitor from weeks ago', async (t) => {
  const fremantle = await startTestTablets(t, { fridges: 1 });
  const first = await fremantle.newTablet();
  const visit = await first.admit();
  await first.run();
  fremantle.clock.now = at('09:30', addDays(TODAY, 20));
  const second = await fremantle.newTablet();
  assert.equal(second.read(selectVisits)[0].outAt, null);

  await first.log();
  await first.dispatch(checkOutVisitor(visit));
  fremantle.clock.now += 5000;
  await first.run();
  await second.run();
  assert.equal(second.read(selectVisits)[0].outAt, fremantle.clock.now - 5000);
  assert.equal(second.read(selectChecks).get(second.slots()[0].id)?.status, 'done');
});

test('a visitor who stayed for days is checked out on every cached day, on both tablets', async (t) => {
  const fremantle = await startTestTablets(t, { fridges: 0, tasks: 0 });
  const tablets = [await fremantle.newTablet(), await fremantle.newTablet()];
  const visit = await tablets[0].admit();
  for (const days of [0, 1, 2]) {
    fremantle.clock.now = at('09:30', addDays(TODAY, days));
    for (const tablet of tablets) await tablet.run(5);
  }
  await tablets[0].dispatch(checkOutVisitor(visit));
  const outAt = fremantle.clock.now;
  fremantle.clock.now += 5000;
  for (const tablet of tablets) {
    await tablet.run(5);
    const copies = tablet.read(({ pages }) => Object.values(pages.byPeriod).flatMap(({ visits }) => visits));
    assert.deepEqual(
      copies.map((copy) => copy.outAt),
      [outAt, outAt, outAt],
    );
  }
});

test('an edit by head office arrives at once, and an answer that brings no news changes nothing', async (t) => {
  const fremantle = await startTestTablets(t);
  const tablet = await fremantle.newTablet();
  const before = tablet.read((state) => state);
  for (let tick = 0; tick < 65; tick++) await tablet.app.tick();
  assert.equal(
    tablet.read((state) => state),
    before,
  );
  await fremantle.office.patch(`/admin/units/${tablet.slots()[0].unitId}`, { name: 'Dairy' });
  await tablet.run();
  assert.ok(tablet.read(selectSetup)?.units.some(({ name }) => name === 'Dairy'));
});

test('a slow answer neither undoes nor sends again what was delivered meanwhile', async (t) => {
  const fremantle = await startTestTablets(t);
  const [tablet, other] = [await fremantle.newTablet(), await fremantle.newTablet()];
  await other.log(1);
  await other.run();
  tablet.network = async (request, pass) => {
    const stale = await pass();
    if (request.url !== '/log') return stale;
    tablet.network = online;
    await Promise.all([tablet.log(), tablet.admit()]);
    while (tablet.read(selectWaitingCount) > 0) await pause(5);
    return stale;
  };
  await tablet.run();
  assert.deepEqual([tablet.read(selectChecks).size, tablet.read(selectVisits).length, tablet.writes.length], [2, 1, 2]);
});

test('a failed email is tried again when the tablet next starts, and not before', async (t) => {
  const fremantle = await startTestTablets(t);
  const { mail, server } = fremantle.chain;
  const tablet = await fremantle.newTablet();
  await tablet.run();
  mail.refuse();
  await tablet.admit();
  const sentAfter = async (ticks) => {
    await tablet.run(ticks);
    await server().outbox.deliver();
    return mail.ofKind('visit').length;
  };
  await sentAfter(1);
  mail.accept();
  assert.equal(await sentAfter(5), 0);
  await tablet.restart();
  assert.equal(await sentAfter(2), 1);
});
