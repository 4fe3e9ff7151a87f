import { DAY } from '@storelog/domain/time';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { logReading } from './entries/readings';
import { at, offline, startTestTablets } from './testing/testTablets';
import { selectRechecks } from './unsafeUnits';

test('a safe reading from a clock that ran ahead hides no later unsafe one, offline or once delivered', async (t) => {
  const fremantle = await startTestTablets(t, { fridges: 1 });
  const tablet = await fremantle.newTablet();
  const rechecksDue = () => tablet.read(selectRechecks).map(({ dueAt }) => dueAt);
  tablet.network = offline;
  tablet.clockError = DAY;
  await tablet.log();
  tablet.clockError = 0;
  fremantle.clock.now = at('09:35');
  await tablet.dispatch(logReading({ ...tablet.reading(0, 9), correctiveAction: 'Shut the door' }));
  const whileOffline = rechecksDue();

  fremantle.clock.now = at('09:45');
  await tablet.reconnect();
  await tablet.run(2);
  assert.equal((await fremantle.setAside()).length, 1);
  assert.deepEqual([whileOffline, rechecksDue()], [[at('10:05')], [at('10:05')]]);

  const { slot, ...recheck } = tablet.reading();
  await tablet.dispatch(logReading({ ...recheck, unitId: slot.unitId }));
  assert.deepEqual(rechecksDue(), []);
  await tablet.run();
  assert.deepEqual(rechecksDue(), []);
});
