import { addDays } from '@storelog/domain/calendar';
import { HOUR } from '@storelog/domain/time';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { holdReading, logReading, withdrawReading } from './entries/readings';
import { noticeDismissed } from './queue/notices';
import { selectDayKnown, selectConnection, selectNotices } from './selectors';
import { selectChecks } from './testing/steppedTablet';
import { at, offline, startTestTablets, TODAY } from './testing/testTablets';

test('a reading logged offline at 09:30 and delivered at 11:00, after the sweep, ends Done', async (t) => {
  const fremantle = await startTestTablets(t, { fridges: 1 });
  const tablet = await fremantle.newTablet();
  tablet.network = offline;
  await tablet.log();
  fremantle.clock.now = at('11:00');
  await tablet.run(61);
  await fremantle.chain.sweep();
  assert.equal((await fremantle.checks())[0].status, 'missed');

  await tablet.reconnect();
  const [check] = await fremantle.checks();
  assert.deepEqual(
    [check.status, check.valueC, check.loggedAt, check.receivedAt, check.wasMissed],
    ['done', 4, at('09:30'), at('11:00'), true],
  );
  assert.deepEqual(tablet.read(selectChecks).get(check.id), check);
  assert.deepEqual(tablet.disk.queueKeys(), []);
});

test('a clock wound back from 11:00 to 09:30 leaves the 09:00 slot Missed, and staff are told', async (t) => {
  const fremantle = await startTestTablets(t, { fridges: 1 });
  const tablet = await fremantle.newTablet();
  fremantle.clock.now = at('11:00');
  tablet.clockError = -1.5 * HOUR;
  await tablet.log();
  await tablet.run();
  await fremantle.chain.sweep();

  assert.equal((await fremantle.checks())[0].status, 'missed');
  assert.equal((await fremantle.setAside())[0].reason, 'outside_window');
  assert.equal(tablet.read(selectConnection).clockWrong, true);
  await tablet.restart();
  const [notice] = tablet.read(selectNotices);
  assert.match(notice.text, /Fridge 1.*outside the time/);
  tablet.dispatch(noticeDismissed(notice.key));
  assert.deepEqual(tablet.read(selectNotices), []);
});

test('a clock that a restart has reset does not shift the entries made before it', async (t) => {
  const fremantle = await startTestTablets(t, { fridges: 1 });
  const tablet = await fremantle.newTablet();
  tablet.network = offline;
  await tablet.log();
  tablet.clockError = -5 * HOUR;
  await tablet.restart();
  await tablet.reconnect();
  assert.equal((await fremantle.checks())[0].loggedAt, at('09:30'));
});

for (const hours of [-5, 2]) {
  test(`a clock that jumps ${hours} hours while the app runs shifts only the entries made after it`, async (t) => {
    const fremantle = await startTestTablets(t, { fridges: 1 });
    const tablet = await fremantle.newTablet();
    tablet.network = offline;
    await tablet.log();
    await tablet.admit();
    fremantle.clock.now = at('09:40');
    tablet.clockError = hours * HOUR;
    await tablet.admit();
    await tablet.reconnect();

    const [check] = await fremantle.checks();
    assert.deepEqual([check.status, check.loggedAt], ['done', at('09:30')]);
    assert.deepEqual(
      (await fremantle.visits()).map(({ inAt }) => inAt),
      [at('09:30'), at('09:40')],
    );
  });
}

test('a clock that ran a day ahead offline leaves no check missed once it is right again', async (t) => {
  const fremantle = await startTestTablets(t, { fridges: 1, checkTimes: ['09:00', '15:00'] });
  const tablet = await fremantle.newTablet();
  tablet.network = offline;
  tablet.clockError = 24 * HOUR;
  await tablet.run(61);
  tablet.clockError = 0;
  await tablet.restart();
  assert.equal(tablet.read(selectChecks).size, 0);

  await tablet.log();
  await tablet.reconnect();
  await tablet.run(61);
  assert.deepEqual(
    (await fremantle.checks()).map(({ status, wasMissed }) => [status, wasMissed]),
    [['done', false]],
  );
});

test('a tablet marks what was missed within a minute, unless its clock is wrong', async (t) => {
  const fremantle = await startTestTablets(t, { fridges: 1 });
  const tablet = await fremantle.newTablet();
  tablet.clockError = HOUR;
  await tablet.run(61);
  assert.deepEqual(tablet.writes, []);

  tablet.clockError = 0;
  fremantle.clock.now = at('00:01', addDays(TODAY, 1));
  await tablet.run(125);
  const records = [...(await fremantle.checks()), ...(await fremantle.cleaning())];
  assert.deepEqual(
    records.map(({ status, deviceId }) => status === 'missed' && deviceId !== 'server'),
    [true, true],
  );
  assert.equal(tablet.writes.length, 2);
});

test('an unsafe reading whose note is never finished reaches head office at the deadline, through a restart', async (t) => {
  const fremantle = await startTestTablets(t, { fridges: 1 });
  const tablet = await fremantle.newTablet();
  await tablet.dispatch(holdReading(tablet.reading(0, 9.5)));
  await tablet.restart();
  fremantle.clock.now = at('10:04');
  await tablet.run(6);
  assert.deepEqual(await fremantle.setAside(), []);

  fremantle.clock.now = at('10:05');
  await tablet.run(6);
  const [{ reason, sent }] = await fremantle.setAside();
  assert.deepEqual([reason, sent.valueC], ['note_required', 9.5]);
});

test('a held reading is sent once with its note if finished in time, and not at all if withdrawn', async (t) => {
  const fremantle = await startTestTablets(t, { fridges: 2 });
  const tablet = await fremantle.newTablet();
  const [finished, withdrawn] = [tablet.reading(0, 8), tablet.reading(1, 9)];
  await tablet.dispatch(holdReading(finished));
  await tablet.dispatch(holdReading(withdrawn));
  await tablet.dispatch(withdrawReading(withdrawn));
  fremantle.clock.now = at('10:03');
  await tablet.run(61);
  await tablet.dispatch(logReading({ ...finished, correctiveAction: 'Moved the stock' }));
  fremantle.clock.now = at('10:10');
  await tablet.run(6);

  const done = (await fremantle.checks()).filter((check) => check.status === 'done');
  assert.deepEqual(
    done.map((check) => check.correctiveAction),
    ['Moved the stock'],
  );
  assert.deepEqual(await fremantle.setAside(), []);
});

test('Save is refused once the window has closed', async (t) => {
  const fremantle = await startTestTablets(t, { fridges: 1 });
  const tablet = await fremantle.newTablet();
  fremantle.clock.now = at('10:00');
  await assert.rejects(tablet.log(), /only in the hour/);
  assert.deepEqual(tablet.disk.queueKeys(), []);
});

test('a tablet that stays offline for weeks knows the days since, and no day from before its cache', async (t) => {
  const fremantle = await startTestTablets(t, { fridges: 1 });
  const tablet = await fremantle.newTablet();
  const isKnown = (days) => tablet.read((state) => selectDayKnown(state, addDays(TODAY, days)));
  assert.deepEqual([isKnown(-14), isKnown(-15)], [true, false]);
  tablet.network = offline;
  for (const days of [20, 21]) {
    fremantle.clock.now = at('11:00', addDays(TODAY, days));
    await tablet.restart();
    await tablet.run();
    assert.ok(isKnown(days) && isKnown(0));
  }
});
