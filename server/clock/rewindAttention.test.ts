import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays } from '@storelog/domain/calendar';
import { DAY } from '@storelog/domain/time';
import { attentionAt } from '../testing/attention';
import { succeeded } from '../testing/client';
import { MONDAY, perth, startTestStore, visitAt } from '../testing/testStore';

async function start(t) {
  const fremantle = await startTestStore(t);
  async function sweepAt(instant: number) {
    fremantle.clock.now = instant;
    await fremantle.chain.sweep();
  }
  return { ...fremantle, ...attentionAt(fremantle), sweepAt };
}

test('misses from a clock that ran ahead leave the list, and a review of them hides no real miss', async (t) => {
  const { clock, items, listed, review, sweepAt } = await start(t);
  await sweepAt(clock.now + 10 * DAY);
  await review((await items()).map(({ id }) => id));
  await sweepAt(perth('09:40'));
  assert.deepEqual(await listed('state=all'), []);
  await sweepAt(perth('10:00'));
  const [{ kind, earlierReviews }] = await items();
  assert.deepEqual([kind, earlierReviews[0].at], ['missed_checks', perth('09:40')]);
});

test('a unit that a wrong clock made urgent is not, and admins are told when it really is', async (t) => {
  const { chain, clock, extra, page, sweepAt } = await start(t);
  const emails = chain.server().context.database.queries.selectFrom('emails').select('id').where('kind', '=', 'urgent');
  await extra(9);
  await sweepAt(clock.now + 10 * DAY);
  assert.equal((await page()).urgent, 1);
  await sweepAt(perth('09:40'));
  assert.deepEqual([(await page()).urgent, await emails.execute()], [0, []]);
  await sweepAt(perth('11:30'));
  assert.deepEqual([(await page()).urgent, (await emails.execute()).length], [1, 1]);
});

test('with --clock-is-right, what arrived in the future ends no run, is listed today, and expires no card', async (t) => {
  const { chain, clock, tablet, extra, listed, page } = await start(t);
  await extra('out_of_order');
  clock.now += 30 * DAY;
  await extra(3);
  clock.now += DAY;
  await extra(12);
  await succeeded(tablet('POST', '/visits', visitAt(clock.now, {}, { cardExpiry: addDays(MONDAY, 5) })));
  await chain.restart(() => (clock.now = perth('09:40')), { clockIsRight: true });
  assert.deepEqual(await listed('state=all'), [`unsafe ${MONDAY} ×2 out_of_order`, `set_aside ${MONDAY} ×2`]);
  assert.equal((await page()).urgent, 1);
});
