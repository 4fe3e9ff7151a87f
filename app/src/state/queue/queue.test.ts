import { addDays } from '@storelog/domain/calendar';
import { PAD_SIGNATURE_BYTES } from '@storelog/domain/signature';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout as pause } from 'node:timers/promises';
import { signedCall } from '../session/signedCall';
import { selectConnection, selectWaitingCount } from '../selectors';
import { selectChecks } from '../testing/steppedTablet';
import { selectSession } from '../session/session';
import { confirmPassword, signIn, signOut } from '../session/signIn';
import { fail } from '../testing/memoryDisk';
import { at, offline, online, startTestTablets, SIGNATURE, TODAY, VISITOR } from '../testing/testTablets';

const BUSY_SIGNATURE = SIGNATURE + 'l1 2'.repeat((PAD_SIGNATURE_BYTES - SIGNATURE.length) / 4);

async function withReadingsWaiting(t, count) {
  const fremantle = await startTestTablets(t);
  const tablet = await fremantle.newTablet();
  tablet.network = offline;
  for (let index = 0; index < count; index++) await tablet.log(index);
  return { fremantle, tablet };
}

test('100 visits with busy signatures all arrive after a restart, and leave nothing private behind', async (t) => {
  const { fremantle, tablet } = await withReadingsWaiting(t, 0);
  for (let count = 0; count < 100; count++) await tablet.admit(BUSY_SIGNATURE);
  await tablet.restart();
  await tablet.reconnect();

  assert.equal((await fremantle.visits()).length, 100);
  const everything = tablet.disk.text() + tablet.durable.text() + tablet.read(JSON.stringify);
  for (const secret of [VISITOR.phone, VISITOR.email, VISITOR.cardNumber, SIGNATURE]) {
    assert.ok(!everything.includes(secret), secret);
  }
});

test('a read that takes 6 seconds and then fails loses nothing', async (t) => {
  const { fremantle, tablet } = await withReadingsWaiting(t, 3);
  for (const place of [tablet.disk, tablet.durable, tablet.secureStore]) {
    const failed = new Set();
    place.before = async (operation, key) => {
      if (operation !== 'read' || failed.has(key)) return;
      failed.add(key);
      await pause(6000);
      fail();
    };
  }
  await tablet.restart();
  await tablet.reconnect();
  assert.equal((await fremantle.checks()).length, 3);
});

test('a damaged row, or one from a later version, is reported and left as it is while the rest arrive', async (t) => {
  const { fremantle, tablet } = await withReadingsWaiting(t, 3);
  const { rows } = tablet.disk;
  const [damaged, later] = tablet.disk.queueKeys();
  const unreadable = [rows.get(damaged)!.slice(0, 50), rows.get(later)!.replace('"version":2', '"version":3')];
  for (const copy of [rows, tablet.durable.rows]) copy.set(damaged, unreadable[0]).set(later, unreadable[1]);
  await tablet.restart();
  await tablet.reconnect();

  assert.equal((await fremantle.checks()).length, 1);
  assert.equal(tablet.read(selectConnection).unreadable, true);
  for (const copy of [rows, tablet.durable.rows]) assert.deepEqual([copy.get(damaged), copy.get(later)], unreadable);
});

test('a launch that cannot read the sign-in does not erase it', async (t) => {
  const { tablet } = await withReadingsWaiting(t, 0);
  tablet.secureStore.before = (operation) => operation === 'read' && fail();
  await tablet.restart();
  await tablet.run();
  tablet.secureStore.before = () => undefined;
  await tablet.restart();
  assert.equal(tablet.read(selectSession)?.role, 'store');
});

test('a save that the disk refuses is reported, and is neither shown nor sent', async (t) => {
  const { tablet } = await withReadingsWaiting(t, 0);
  tablet.durable.before = (operation) => operation === 'write' && fail();
  await assert.rejects(tablet.log(), /Not saved/);
  assert.equal(tablet.read(selectChecks).size, 0);
  await tablet.restart();
  await tablet.reconnect();
  assert.equal(tablet.read(selectChecks).size, 0);
  assert.deepEqual(tablet.writes, []);
});

test('a delivered row that could not be removed goes later, without being sent again', async (t) => {
  const fremantle = await startTestTablets(t);
  const tablet = await fremantle.newTablet();
  tablet.disk.before = (operation) => operation === 'remove' && fail();
  await tablet.admit();
  await tablet.run(6);
  assert.equal(tablet.disk.queueKeys().length, 1);
  tablet.disk.before = () => undefined;
  await tablet.run(6);
  assert.deepEqual([tablet.disk.queueKeys().length, tablet.writes.length], [0, 1]);
});

test('entries from a second tab that was closed are delivered by the first', async (t) => {
  const { fremantle, tablet } = await withReadingsWaiting(t, 0);
  const tab = await fremantle.newDevice(tablet.disk, tablet.secureStore, tablet.durable);
  tab.network = offline;
  await tablet.log(0);
  await tab.log(1);
  await tab.run();
  tab.app.stop();
  await tablet.reconnect();
  assert.equal((await fremantle.checks()).length, 2);
});

test('5 entries that wait through a change of password arrive once it is given', async (t) => {
  const { fremantle, tablet } = await withReadingsWaiting(t, 4);
  await fremantle.office.patch(`/admin/stores/${fremantle.storeId}`, { password: 'a new password' });
  await tablet.reconnect();
  assert.equal(tablet.read(selectSession)?.ended, true);
  await tablet.log(4);
  await assert.rejects(tablet.dispatch(confirmPassword(fremantle.password)), { code: 'wrong_password' });

  await tablet.dispatch(confirmPassword('a new password'));
  await tablet.run();
  assert.equal((await fremantle.checks()).length, 5);
});

test('sign-out keeps the queue, which is only ever sent as the store that made it', async (t) => {
  const { fremantle, tablet } = await withReadingsWaiting(t, 0);
  const other = await fremantle.chain.createStore({ name: 'Subiaco', timeZone: 'Australia/Perth' });
  tablet.network = (request, pass) => (request.url === '/visits' ? offline : online)(request, pass);
  await tablet.admit();
  await assert.rejects(tablet.dispatch(signOut('not the password')), { code: 'wrong_password' });
  await tablet.dispatch(signOut(fremantle.password));
  await tablet.dispatch(signIn({ login: other.store.id, password: other.password }));
  await tablet.reconnect();
  assert.deepEqual([tablet.read(selectWaitingCount), tablet.disk.queueKeys().length], [0, 1]);

  await tablet.dispatch(signOut(other.password));
  await tablet.dispatch(signIn({ login: fremantle.storeId, password: fremantle.password }));
  await tablet.run();
  assert.equal((await fremantle.visits()).length, 1);
});

test('what an admin reads is not stored, and the token is kept apart from the rest', async (t) => {
  const fremantle = await startTestTablets(t);
  const tablet = await fremantle.newTablet();
  const visit = await tablet.admit();
  await tablet.run();
  assert.ok(!(tablet.disk.text() + tablet.durable.text()).includes(tablet.read(selectSession)!.token));

  const laptop = await fremantle.newDevice();
  await laptop.dispatch(signIn({ login: fremantle.chain.admin.login, password: fremantle.chain.admin.password }));
  const detail = await laptop.dispatch(signedCall({ url: `/admin/visits/${visit.id}` }));
  await laptop.run(6);
  assert.match(JSON.stringify(detail), /Coldline/);
  assert.doesNotMatch(
    laptop.disk.text() + laptop.durable.text() + laptop.secureStore.text() + laptop.read(JSON.stringify),
    /Coldline/,
  );
});

test('14 offline days of a busy store fit on Android, and all arrive', async (t) => {
  const checkTimes = ['10:00', '12:00', '14:00', '16:00', '18:00'];
  const fremantle = await startTestTablets(t, { fridges: 20, tasks: 15, checkTimes });
  const tablet = await fremantle.newTablet();
  tablet.network = offline;
  const dates = Array.from({ length: 14 }, (_, days) => addDays(TODAY, days));
  for (const date of dates) {
    // The last round of each day is missed.
    for (let index = 0; index < 80; index++) {
      fremantle.clock.now = at(checkTimes[Math.floor(index / 20)], date);
      await tablet.log(index);
    }
    for (let count = 0; count < 10; count++) await tablet.admit(BUSY_SIGNATURE);
    for (let index = 0; index < 15; index++) await tablet.clean(index);
    fremantle.clock.now = at('20:00', date);
    await tablet.app.wake();
  }
  await tablet.restart();
  assert.equal(tablet.read(selectWaitingCount), 14 * 105);
  await tablet.reconnect();
  await tablet.run();

  for (const date of dates) {
    const checks = await fremantle.checks(date);
    assert.deepEqual([checks.length, checks.filter((check) => check.status === 'done').length], [100, 80]);
    assert.equal((await fremantle.visits(date)).length, 10);
    assert.deepEqual(
      (await fremantle.cleaning(date)).map((record) => record.status),
      Array(15).fill('done'),
    );
  }
  assert.deepEqual(tablet.disk.queueKeys(), []);
});
