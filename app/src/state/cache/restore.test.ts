import { addDays } from '@storelog/domain/calendar';
import { isEntry } from '@storelog/domain/entries/story';
import { HOUR } from '@storelog/domain/time';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { enter } from '../entries/enter';
import { checkOutVisitor } from '../entries/visits';
import { selectNotices, selectWaitingCount } from '../selectors';
import { signIn, signOut } from '../session/signIn';
import { fail } from '../testing/memoryDisk';
import { selectAllItems, selectChecks } from '../testing/steppedTablet';
import { at, offline, online, startTestTablets, TODAY, VISITOR } from '../testing/testTablets';

const TOMORROW = addDays(TODAY, 1);

async function entriesOf({ office, storeId }) {
  const { data } = await office.get('/entries', { params: { storeId, date: TODAY } });
  return new Map(
    data.map(({ submissionId, at, valueC, staffName, setAside }) => [submissionId, [at, valueC, staffName, setAside]]),
  );
}

test('after a restore, any tablet of the store gives back the day as it was, with nobody acting', async (t) => {
  const fremantle = await startTestTablets(t, { fridges: 3 });
  const [maker, witness] = [await fremantle.newTablet(), await fremantle.newTablet()];
  const stayer = await maker.admit();
  await maker.run();
  await fremantle.chain.sendMail();
  const restore = await fremantle.chain.backUp();

  await maker.log(0, 4, 'Sam');
  await maker.log(0, 3, 'Lee');
  await maker.clean();
  await maker.run();
  maker.clockError = -HOUR / 3;
  await maker.log(1);
  for (const visit of [stayer, await maker.admit()]) await maker.dispatch(checkOutVisitor(visit));
  fremantle.clock.now = at('09:31');
  await maker.run(2);
  await fremantle.chain.sendMail();
  await witness.run();
  maker.app.stop();
  const [entries, visits] = [await entriesOf(fremantle), await fremantle.visits()];
  assert.equal(entries.size, 4);

  fremantle.clock.now = at('07:00', TOMORROW);
  await restore();
  assert.equal((await entriesOf(fremantle)).size, 0);
  await witness.run(2);
  await fremantle.chain.sendMail();

  assert.deepEqual(await entriesOf(fremantle), entries);
  assert.deepEqual((await fremantle.checks()).map(({ status }) => status).sort(), ['done', 'done', 'missed']);
  const told = ({ id, name, inAt, outAt, emailStatus }) => [id, name, inAt, outAt, emailStatus];
  const givenBack = await fremantle.visits();
  assert.deepEqual(givenBack.map(told), visits.map(told));
  assert.deepEqual(
    givenBack.map(({ restored }) => restored),
    visits.map(({ id }) => (id === stayer.id ? undefined : true)),
  );
  assert.deepEqual([fremantle.chain.mail.ofKind('visit').length, witness.read(selectNotices)], [2, []]);
});

test('what is to be given back stays in sight, and outlives a restart before it is sent', async (t) => {
  const fremantle = await startTestTablets(t, { fridges: 1 });
  const tablet = await fremantle.newTablet();
  const restore = await fremantle.chain.backUp();
  await tablet.log();
  await tablet.app.idle();
  await restore();
  tablet.network = (request, pass) => (request.method === 'get' ? online : offline)(request, pass);
  await tablet.run();
  tablet.disk.rows.clear();
  await tablet.restart();
  assert.deepEqual([tablet.read(selectChecks).size, tablet.read(selectWaitingCount)], [1, 1]);
  await tablet.reconnect();
  assert.equal((await fremantle.checks())[0].loggedAt, at('09:30'));
});

test('a tablet whose sign-in a restore has taken loses nothing by being signed out', async (t) => {
  const fremantle = await startTestTablets(t, { fridges: 1 });
  const restore = await fremantle.chain.backUp();
  const tablet = await fremantle.newTablet();
  await tablet.log();
  await tablet.run(2);
  await restore();
  await tablet.run(2);
  await tablet.dispatch(signOut(fremantle.password));
  await tablet.run();
  await tablet.restart();
  await tablet.dispatch(signIn({ login: fremantle.storeId, password: fremantle.password }));
  await tablet.run(2);
  assert.deepEqual(
    (await fremantle.checks()).map(({ loggedAt }) => loggedAt),
    [at('09:30')],
  );
});

test('a sign-out keeps the cache while it is the only stored copy of what the server has lost', async (t) => {
  const fremantle = await startTestTablets(t, { fridges: 1 });
  const tablet = await fremantle.newTablet();
  const restore = await fremantle.chain.backUp();
  await tablet.log();
  await tablet.run(2);
  await restore();
  tablet.durable.before = (operation) => operation === 'write' && fail();
  tablet.network = (request, pass) => (request.method === 'put' ? offline : online)(request, pass);
  await assert.rejects(tablet.dispatch(signOut(fremantle.password)), /storage is full or not working/);
  await tablet.reconnect();
  await tablet.dispatch(signOut(fremantle.password));
  assert.equal((await fremantle.checks()).length, 1);
});

test('an entry that is given back goes ahead of a later one for the same check', async (t) => {
  const fremantle = await startTestTablets(t, { fridges: 1 });
  const tablet = await fremantle.newTablet();
  const restore = await fremantle.chain.backUp();
  await tablet.log(0, 4, 'Sam');
  await tablet.run();
  await restore();
  tablet.network = (request, pass) => (request.method === 'get' ? online : offline)(request, pass);
  await tablet.log(0, 3, 'Lee');
  await tablet.run();
  await tablet.reconnect();
  assert.deepEqual(
    [(await fremantle.checks())[0].staffName, (await fremantle.setAside())[0].sent.staffName],
    ['Sam', 'Lee'],
  );
});

test('a restore is noticed even if it brings back the stamp that a page was fetched under', async (t) => {
  const fremantle = await startTestTablets(t, { fridges: 2 });
  const [maker, witness] = [await fremantle.newTablet(), await fremantle.newTablet()];
  await maker.log(0);
  await maker.run();
  const restore = await fremantle.chain.backUp();
  witness.network = async (request, pass) => {
    if (request.url === '/log') await maker.log(1).then(maker.app.idle);
    witness.network = request.url === '/log' ? offline : witness.network;
    return pass();
  };
  await witness.run();
  await restore();
  await witness.reconnect();
  assert.equal((await fremantle.checks()).length, 2);
});

test('a check-out that finds its visit lost gives the visit back, and follows it', async (t) => {
  const fremantle = await startTestTablets(t);
  const tablet = await fremantle.newTablet();
  const restore = await fremantle.chain.backUp();
  const visit = await tablet.admit();
  await tablet.run();
  await tablet.dispatch(checkOutVisitor(visit));
  fremantle.clock.now = at('09:40');
  await restore();
  tablet.disk.rows.clear();
  await tablet.restart();
  await tablet.run(3);
  const [{ inAt, outAt, restored }] = await fremantle.visits();
  assert.deepEqual([inAt, outAt, restored], [at('09:30'), at('09:30'), true]);
  assert.deepEqual([tablet.read(selectNotices), tablet.read(selectWaitingCount)], [[], 0]);
});

test('a correction still counts if a restore takes its reading at the last moment, and the cache is lost', async (t) => {
  const fremantle = await startTestTablets(t, { fridges: 1 });
  const tablet = await fremantle.newTablet();
  const restore = await fremantle.chain.backUp();
  await tablet.log(0, 4);
  await tablet.run();
  const [reading] = tablet.read(selectAllItems).filter(isEntry);
  const signed = { submissionId: 'mended', deviceId: 'tablet', staffName: 'Lee', at: at('09:30') };
  const change = { of: reading.submissionId, valueC: 3, correctiveAction: null, reason: 'Misread' };
  tablet.network = (request, pass) => (request.url === '/entries' ? offline : online)(request, pass);
  await tablet.dispatch(enter({ kind: 'correction', ...signed, ...change }, reading));
  await tablet.run();
  await restore();
  tablet.disk.rows.clear();
  await tablet.restart();
  await tablet.reconnect();
  await tablet.run(3);
  assert.deepEqual([(await fremantle.checks())[0].valueC, await fremantle.setAside()], [3, []]);
});

test('a visit whose sign-in is still in the queue comes back with its private part', async (t) => {
  const fremantle = await startTestTablets(t);
  const tablet = await fremantle.newTablet();
  const restore = await fremantle.chain.backUp();
  tablet.network = (request, pass) => pass().then((reply) => (request.url === '/visits' ? fail() : reply));
  const { id } = await tablet.admit();
  await tablet.run(2);
  await restore();
  tablet.network = (request, pass) => (request.url === '/visits' ? offline : online)(request, pass);
  await tablet.run();
  await tablet.reconnect();
  assert.equal((await fremantle.office.get(`/admin/visits/${id}`)).data.private?.phone, VISITOR.phone);
});

test('what the queue’s disk refuses stays on its page until it has been given back', async (t) => {
  const fremantle = await startTestTablets(t, { fridges: 1 });
  const tablet = await fremantle.newTablet();
  const restore = await fremantle.chain.backUp();
  await tablet.log();
  await tablet.run(2);
  await restore();
  tablet.durable.before = (operation) => operation === 'write' && fail();
  tablet.network = (request, pass) => (request.method === 'get' ? online : offline)(request, pass);
  await tablet.run();
  tablet.durable.before = () => undefined;
  await tablet.restart();
  await tablet.reconnect();
  assert.equal((await fremantle.checks()).length, 1);
});

test('a page that could not be read at start-up is not overwritten, and is given back once it can be', async (t) => {
  const fremantle = await startTestTablets(t, { fridges: 2 });
  const tablet = await fremantle.newTablet();
  const restore = await fremantle.chain.backUp();
  await tablet.log(0);
  await tablet.admit();
  await tablet.run(2);
  await tablet.app.persistor.flush();
  await restore();
  tablet.disk.before = (operation) => operation === 'list' && fail();
  await tablet.restart();
  await tablet.log(1);
  await tablet.run(2);
  await tablet.app.persistor.flush();
  assert.equal((await fremantle.visits()).length, 0);

  tablet.disk.before = () => undefined;
  await tablet.run(8);
  assert.deepEqual([(await fremantle.checks()).length, (await fremantle.visits()).length], [2, 1]);
});

test('a store cannot pass a new visit off as a restored one', async (t) => {
  const fremantle = await startTestTablets(t);
  const { body: grant } = await fremantle.chain.call('POST', '/auth/login', {
    body: { login: fremantle.storeId, password: fremantle.password },
  });
  const body = { ...VISITOR, id: 'new', inAt: at('09:30'), cardExpired: false, erased: false, emailStatus: 'sent' };
  assert.equal((await fremantle.chain.call('POST', '/visits/restored', { ...grant, body })).status, 403);
  assert.deepEqual(await fremantle.visits(), []);
});

test('a delivered entry is given back after one power cut takes the tablet’s cache and the server’s disk', async (t) => {
  const fremantle = await startTestTablets(t, { fridges: 1 });
  const tablet = await fremantle.newTablet();
  const restore = await fremantle.chain.backUp();
  await tablet.log(0, 4, 'Sam');
  await tablet.log(0, 3, 'Lee');
  await tablet.run(2);
  const entries = await entriesOf(fremantle);
  assert.deepEqual([entries.size, tablet.durable.queueKeys()], [2, []]);

  tablet.app.stop();
  tablet.disk.rows.clear();
  await restore();
  await tablet.restart();
  await tablet.run(3);
  assert.deepEqual(await entriesOf(fremantle), entries);
});
