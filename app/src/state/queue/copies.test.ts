import { addDays } from '@storelog/domain/calendar';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { PAGE_ROW } from '../cache/cacheRows';
import { selectConnection, selectSetup, selectVisits, selectWaitingCount } from '../selectors';
import { fail } from '../testing/memoryDisk';
import { at, offline, startTestTablets, TODAY, VISITOR } from '../testing/testTablets';
import { holdReading, logReading, withdrawReading } from '../entries/readings';
import { checkOutVisitor, undoCheckOut } from '../entries/visits';
import { QUEUE_ROW } from './queueRows';

async function offlineTablet(t, options = {}) {
  const fremantle = await startTestTablets(t, options);
  const tablet = await fremantle.newTablet();
  tablet.network = offline;
  return { fremantle, tablet };
}

/** Gives a function that puts the disk back as it is now, as a kill does to a copy that lags. */
function rewinder({ rows }) {
  const before = [...rows];
  return () => {
    rows.clear();
    for (const [key, row] of before) rows.set(key, row);
  };
}

const doneChecks = async (fremantle) => (await fremantle.checks()).filter(({ status }) => status === 'done');

for (const [name, copy, other] of [
  ['spare', 'disk', 'durable'],
  ['durable', 'durable', 'disk'],
]) {
  test(`entries and set-up outlive the ${name} copy, which is made good in time to stand in for the other`, async (t) => {
    const { fremantle, tablet } = await offlineTablet(t);
    await tablet.log();
    await tablet.clean();
    await tablet.admit();
    for (const lost of [copy, other]) {
      await tablet.run();
      tablet[lost].rows.clear();
      await tablet.restart();
      assert.deepEqual([tablet.read(selectWaitingCount), tablet.read(selectSetup)?.units.length], [3, 5]);
    }
    await tablet.reconnect();
    for (const records of [fremantle.checks(), fremantle.cleaning(), fremantle.visits()]) {
      assert.equal((await records).length, 1);
    }
  });

  test(`a row that is damaged in the ${name} copy is sent from the other`, async (t) => {
    const { fremantle, tablet } = await offlineTablet(t);
    await tablet.log();
    tablet[copy].rows.set(tablet[copy].queueKeys()[0], '{"kind":"che');
    await tablet.restart();
    await tablet.reconnect();
    assert.deepEqual([(await fremantle.checks()).length, tablet.read(selectConnection).unreadable], [1, false]);
  });

  test(`a corrective action that was saved is sent, though the ${name} copy has only the held reading`, async (t) => {
    const { fremantle, tablet } = await offlineTablet(t);
    const reading = await tablet.dispatch(holdReading(tablet.reading(0, 9.5)));
    const rewind = rewinder(tablet[copy]);
    await tablet.dispatch(logReading({ ...reading, correctiveAction: 'Closed the door' }));
    rewind();
    fremantle.clock.now = at('10:10');
    await tablet.restart();
    await tablet.reconnect();
    assert.equal((await doneChecks(fremantle))[0].correctiveAction, 'Closed the door');
    assert.deepEqual(await fremantle.setAside(), []);
  });
}

test('a kill brings back neither a withdrawn reading nor an undone check-out, even while one copy cannot be read', async (t) => {
  const { fremantle, tablet } = await offlineTablet(t);
  const reading = await tablet.dispatch(holdReading(tablet.reading(0, 95)));
  const visit = await tablet.admit();
  await tablet.dispatch(checkOutVisitor(visit));
  const rewind = rewinder(tablet.disk);
  await tablet.dispatch(withdrawReading(reading));
  await tablet.dispatch(undoCheckOut(visit.id));
  rewind();
  fremantle.clock.now = at('10:10');
  for (const before of [(operation) => operation === 'read' && fail(), () => undefined]) {
    tablet.durable.before = before;
    await tablet.restart();
    await tablet.reconnect();
  }
  assert.deepEqual(await fremantle.setAside(), []);
  assert.equal((await fremantle.visits())[0].outAt, null);
  assert.deepEqual(tablet.disk.queueKeys(), []);
});

test('a delivered visit’s private part that a kill brings back goes at the next start, with no connection', async (t) => {
  const { tablet } = await offlineTablet(t);
  await tablet.admit();
  const rewind = rewinder(tablet.disk);
  await tablet.reconnect();
  rewind();
  tablet.network = offline;
  await tablet.restart();
  assert.ok(!(tablet.disk.text() + tablet.durable.text() + tablet.read(JSON.stringify)).includes(VISITOR.phone));
});

test('a delivered entry leaves no row behind after a day', async (t) => {
  const { fremantle, tablet } = await offlineTablet(t);
  await tablet.log();
  await tablet.reconnect();
  fremantle.clock.now = at('09:31', addDays(TODAY, 1));
  await tablet.restart();
  await tablet.run(6);
  const keys = [...tablet.durable.rows.keys(), ...tablet.disk.rows.keys()];
  assert.deepEqual(
    keys.filter((key) => key.startsWith(QUEUE_ROW)),
    [],
  );
});

test('on a full device, the oldest days give way to each kind of entry', async (t) => {
  const { fremantle, tablet } = await offlineTablet(t, { fridges: 9, checkTimes: ['09:00', '11:00', '13:00'] });
  const later = addDays(TODAY, 2);
  fremantle.clock.now = at('08:00', later);
  await fremantle.chain.sweep();
  await tablet.reconnect();
  tablet.network = offline;
  fremantle.clock.now = at('11:30', later);

  // redux-persist logs each list of names that it cannot write.
  t.mock.method(console, 'error', () => undefined);
  const used = () => tablet.disk.size() + tablet.durable.size();
  const capacity = used();
  tablet.disk.before = tablet.durable.before = (_, __, value) => value && used() + value.length > capacity && fail();
  await tablet.log(9);
  const reading = await tablet.dispatch(holdReading(tablet.reading(10, 9.5)));
  await tablet.dispatch(logReading({ ...reading, correctiveAction: 'Closed the door' }));
  await tablet.clean();
  await tablet.dispatch(checkOutVisitor(await tablet.admit()));
  const isKept = (days) => tablet.disk.rows.has(PAGE_ROW + addDays(TODAY, days));
  assert.deepEqual([isKept(0), isKept(1)], [false, true]);

  fremantle.clock.now = at('11:31', later);
  await tablet.restart();
  assert.equal(tablet.read(selectWaitingCount), 5);
  await tablet.reconnect();
  assert.equal((await fremantle.checks(later)).filter(({ status }) => status === 'done').length, 2);
  assert.equal((await fremantle.visits(later))[0].outAt, at('11:30', later));
  assert.deepEqual(tablet.durable.queueKeys(), []);
});

test('a Save is taken when only the spare copy has no room left', async (t) => {
  const { tablet } = await offlineTablet(t);
  tablet.disk.capacity = 0;
  await tablet.admit();
  await tablet.restart();
  assert.equal(tablet.read(selectVisits).length, 1);
});
