import { addDays } from '@storelog/domain/calendar';
import { DAY } from '@storelog/domain/time';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { checkOutVisitor } from '../entries/visits';
import { selectNotices, selectPages, selectWaitingCount } from '../selectors';
import { selectChecks } from '../testing/steppedTablet';
import { at, offline, startTestTablets, TODAY } from '../testing/testTablets';
import { fetchOlderDay } from './refresh';

const TOMORROW = addDays(TODAY, 1);

test('misses that a server wrote while its clock was days ahead leave a tablet once that clock is right', async (t) => {
  const fremantle = await startTestTablets(t, { fridges: 1 });
  const tablet = await fremantle.newTablet();
  fremantle.clock.now += 3 * DAY;
  await fremantle.chain.sweep();
  await tablet.run();
  assert.ok(tablet.read(selectPages).get(TOMORROW)!.items.length > 0);
  fremantle.clock.now -= 3 * DAY;
  await fremantle.chain.sweep();
  await tablet.run();
  assert.equal(tablet.read(selectPages).has(TOMORROW), false);
});

test('a day that only a slow clock keeps in the cache is fetched again when it is opened', async (t) => {
  const fremantle = await startTestTablets(t, { fridges: 1 });
  const [late, slow] = [await fremantle.newTablet(), await fremantle.newTablet()];
  late.network = offline;
  await late.log();
  fremantle.clock.now += 16 * DAY;
  slow.clockError = -5 * DAY;
  await slow.run();
  await late.reconnect();
  await slow.dispatch(fetchOlderDay(TODAY));
  assert.ok([...slow.read(selectChecks).values()].some(({ status }) => status === 'done'));
});

test('a day gives back what a restore has lost before it leaves the cache', async (t) => {
  const fremantle = await startTestTablets(t, { fridges: 1 });
  const tablet = await fremantle.newTablet();
  const restore = await fremantle.chain.backUp();
  await tablet.log();
  await tablet.run();
  fremantle.clock.now += 16 * DAY;
  await restore();
  await tablet.run();
  assert.equal((await fremantle.checks())[0].status, 'done');
});

test('a late check-out takes a visit off the later days of its stay, and nobody is troubled', async (t) => {
  const fremantle = await startTestTablets(t);
  const [late, other] = [await fremantle.newTablet(), await fremantle.newTablet()];
  const visit = await late.admit();
  await late.run();
  late.network = offline;
  await late.dispatch(checkOutVisitor(visit));
  fremantle.clock.now = at('09:30', TOMORROW);
  await other.run();
  await late.reconnect();
  await other.run();
  assert.deepEqual(other.read(selectPages).get(TOMORROW)!.visits, []);
  assert.deepEqual([other.read(selectNotices), other.read(selectWaitingCount)], [[], 0]);
  assert.equal((await fremantle.visits())[0].restored, undefined);
});
