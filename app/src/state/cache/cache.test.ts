import { addDays } from '@storelog/domain/calendar';
import { DAY } from '@storelog/domain/time';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { logReading } from '../entries/readings';
import { selectDayKnown, selectNotices, selectVisits } from '../selectors';
import { selectChecks } from '../testing/steppedTablet';
import { at, offline, startTestTablets, TODAY, VISITOR } from '../testing/testTablets';
import { selectRechecks } from '../unsafeUnits';
import { CACHE_CHARACTERS, PAGE_ROW } from './cacheRows';
import { fetchOlderDay } from './refresh';

const datesOn = ({ rows }) =>
  [...rows.keys()]
    .flatMap((key) => (key.startsWith(PAGE_ROW) && !key.includes('W') ? key.slice(PAGE_ROW.length) : []))
    .sort();

test('a round that another tablet delivers days late reaches this one, and is there offline', async (t) => {
  const fremantle = await startTestTablets(t, { fridges: 1 });
  const [steady, late] = [await fremantle.newTablet(), await fremantle.newTablet()];
  const [{ id }] = late.slots();
  late.network = offline;
  await late.log();
  fremantle.clock.now = at('08:00', addDays(TODAY, 3));
  await fremantle.chain.sweep();
  await steady.run();
  assert.equal(steady.read(selectChecks).get(id)?.status, 'missed');

  await late.reconnect();
  await steady.run();
  steady.network = offline;
  await steady.restart();
  assert.equal(steady.read(selectChecks).get(id)?.status, 'done');
});

test('a reading taken offline counts for the check that head office has moved meanwhile', async (t) => {
  const fremantle = await startTestTablets(t, { fridges: 1, checkTimes: ['15:00'] });
  const tablet = await fremantle.newTablet();
  tablet.network = offline;
  await fremantle.office.patch(`/admin/units/${tablet.slots()[0].unitId}`, { checkTimes: ['15:30'] });
  fremantle.clock.now = at('15:40');
  await tablet.log();
  fremantle.clock.now = at('18:00');
  await fremantle.chain.sweep();
  await tablet.reconnect();

  const checks = await fremantle.checks();
  assert.deepEqual(
    checks.map(({ checkTime, status }) => [checkTime, status]),
    [['15:30', 'done']],
  );
  assert.deepEqual([[...tablet.read(selectChecks).values()], tablet.read(selectNotices)], [checks, []]);
});

test('an erased visitor’s name leaves the disk, on whichever cached day it was', async (t) => {
  const fremantle = await startTestTablets(t, { fridges: 0 });
  const tablet = await fremantle.newTablet();
  const { id } = await tablet.admit();
  fremantle.clock.now = at('08:00', addDays(TODAY, 5));
  await tablet.run(2);
  assert.ok(tablet.disk.text().includes(VISITOR.name));
  await fremantle.office.delete(`/admin/visits/${id}/personal-data`);
  await tablet.run();
  assert.ok(
    tablet.read(selectVisits)[0].erased && !(tablet.disk.text() + tablet.durable.text()).includes(VISITOR.name),
  );
});

test('the cache keeps today and the 14 days before, and an older day only while the app runs', async (t) => {
  const fremantle = await startTestTablets(t, { fridges: 1 });
  const tablet = await fremantle.newTablet();
  const isKnown = (date) => tablet.read((state) => selectDayKnown(state, date));
  fremantle.clock.now = at('09:30', addDays(TODAY, 15));
  await tablet.run();
  assert.equal(isKnown(TODAY), false);
  await tablet.dispatch(fetchOlderDay(TODAY));
  await tablet.run();
  assert.equal(isKnown(TODAY), true);
  assert.deepEqual([datesOn(tablet.disk).length, datesOn(tablet.disk)[0]], [15, addDays(TODAY, 1)]);
});

test('a unit needs its recheck after its unsafe reading has left the cache, until a safe one', async (t) => {
  const fremantle = await startTestTablets(t, { fridges: 2 });
  const tablet = await fremantle.newTablet();
  const toRecheck = () => tablet.read(selectRechecks).map(({ unit }) => unit.name);
  async function waitUntil(days) {
    fremantle.clock.now = at('09:30', addDays(TODAY, days));
    await tablet.run(2);
    await tablet.restart();
  }
  for (const index of [0, 1]) {
    await tablet.dispatch(logReading({ ...tablet.reading(index, 9), correctiveAction: 'Moved stock' }));
  }
  await tablet.run(2);
  await waitUntil(1);
  await tablet.log(1);
  await tablet.run(2);
  for (const days of [15, 31]) {
    await waitUntil(days);
    assert.deepEqual([toRecheck(), datesOn(tablet.disk).includes(TODAY)], [['Fridge 1'], false]);
  }

  await tablet.log(0);
  assert.deepEqual(toRecheck(), []);
  await waitUntil(47);
  assert.deepEqual(toRecheck(), []);
});

test('neither the tablet’s clock nor the server’s empties the cache by running a year ahead', async (t) => {
  const fremantle = await startTestTablets(t, { fridges: 1 });
  const tablet = await fremantle.newTablet();
  tablet.clockError = 365 * DAY;
  await tablet.run();
  assert.ok(datesOn(tablet.disk).includes(TODAY));
  fremantle.clock.now += 365 * DAY;
  tablet.clockError = -365 * DAY;
  await tablet.run();
  assert.ok(datesOn(tablet.disk).includes(TODAY));
});

test('a cache that would outgrow its room keeps the newest days', async (t) => {
  const checkTimes = Array.from({ length: 24 }, (_, hour) => `${hour}:00`);
  const fremantle = await startTestTablets(t, { fridges: 30, checkTimes });
  const lastDay = addDays(TODAY, 14);
  fremantle.clock.now = at('23:59', lastDay);
  await fremantle.chain.sweep();
  const tablet = await fremantle.newTablet();
  const dates = datesOn(tablet.disk);
  const size = dates.reduce((sum, date) => sum + tablet.disk.rows.get(PAGE_ROW + date)!.length, 0);
  assert.ok(size <= CACHE_CHARACTERS && size > CACHE_CHARACTERS * 0.8, String(size));
  assert.ok(dates.length < 15 && dates.includes(lastDay));
});

test('a stored day of another shape is thrown away, and fetched again', async (t) => {
  const fremantle = await startTestTablets(t, { fridges: 1 });
  const other = await fremantle.newTablet();
  await other.log();
  await other.run(2);
  const tablet = await fremantle.newTablet();
  const row = JSON.parse(tablet.disk.rows.get(PAGE_ROW + TODAY)!);
  tablet.disk.rows.set(PAGE_ROW + TODAY, JSON.stringify({ ...row, items: [null] }));
  await tablet.restart();
  assert.equal(tablet.read(selectChecks).size, 0);
  await tablet.run();
  assert.equal(tablet.read(selectChecks).size, 1);
});
