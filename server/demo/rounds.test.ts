import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays } from '@storelog/domain/calendar';
import { unitSlotsOn } from '@storelog/domain/schedule';
import { DAY, HOUR, localDateAt, MINUTE } from '@storelog/domain/time';
import { demoChain } from '../testing/demo';
import { MONDAY, perth, readingAt } from '../testing/testStore';

const CLOCK_CHANGES = {
  'an hour is skipped': ['Europe/London', '2026-03-29T01:00Z'],
  'midnight is skipped': ['America/Santiago', '2026-09-06T04:00Z'],
  'the hour after midnight is repeated': ['America/Havana', '2026-11-01T05:00Z'],
  'half an hour is repeated': ['Australia/Lord_Howe', '2026-04-04T15:00Z'],
};

for (const [change, [timeZone, instant]] of Object.entries(CLOCK_CHANGES)) {
  test(`a round is due at every start around the night when ${change}, and none is missed`, async (t) => {
    const changeAt = Date.parse(instant);
    const demo = await demoChain(t, timeZone, changeAt - 3 * HOUR);
    for (let now = demo.clock.now; now < changeAt + DAY; now += (now < changeAt + 2 * HOUR ? 13 : 137) * MINUTE) {
      await demo.start(now);
      const due = await demo.due();
      assert.equal(new Set(due.map(({ unitId }) => unitId)).size, 5, new Date(now).toISOString());
    }
    const from = localDateAt(timeZone, changeAt - 3 * HOUR);
    const scores = await demo.office('GET', `/admin/summary?from=${from}&to=${addDays(from, 2)}`);
    assert.equal(scores.find(({ storeId }) => storeId === 'demo').missed, 0);
  });
}

test('a start brings a new round if the user has done the last, and later days go back to the usual four', async (t) => {
  const demo = await demoChain(t, 'Australia/Perth', perth('09:40'));
  await demo.start();
  const tablet = await demo.signInAtHome();
  for (const { id, minC } of await demo.due()) {
    await tablet('PUT', `/checks/${id}`, readingAt(demo.clock.now, { valueC: minC }));
  }
  await demo.start(perth('09:47:20'));
  assert.deepEqual(
    (await demo.due()).map(({ checkTime }) => checkTime),
    Array(5).fill('09:47'),
  );

  await demo.start(perth('12:10', addDays(MONDAY, 3)));
  const { store, units } = await demo.home();
  const roundsOn = (days: number) =>
    unitSlotsOn(store, units[0], addDays(MONDAY, days)).map(({ checkTime }) => checkTime);
  assert.deepEqual(roundsOn(1), ['03:30', '09:30', '15:30', '21:30']);
  assert.deepEqual(roundsOn(3), ['03:30', '12:00', '15:30', '21:30']);
});
