import assert from 'node:assert/strict';
import { test } from 'node:test';
import { itemLine } from '@storelog/domain/attention/wording';
import { addDays } from '@storelog/domain/calendar';
import { DAY, MINUTE } from '@storelog/domain/time';
import { attentionAt } from '../testing/attention';
import { succeeded } from '../testing/client';
import { eventually, MONDAY, perth, startTestStore } from '../testing/testStore';

const TUESDAY = addDays(MONDAY, 1);
const UNSAFE = 'kind=unsafe';

async function start(t, options = {}) {
  const fremantle = await startTestStore(t, options);
  const { queries } = fremantle.chain.server().context.database;
  const queued = async (kind: string) =>
    (await queries.selectFrom('emails').select('id').where('kind', '=', kind).execute()).length;
  const alerts = async () => ({ unsafe: await queued('unsafe'), urgent: await queued('urgent') });
  return { ...fremantle, ...attentionAt(fremantle), alerts };
}

test('a fridge that stays warm is one item, urgent once its readings span 15 minutes, until a safe one', async (t) => {
  const { clock, extra, items, listed, unit } = await start(t);
  await extra(4);
  assert.deepEqual(await listed(), []);
  await extra(9.1);
  clock.now += 15 * MINUTE - 1;
  await extra(11.4);
  assert.deepEqual(await listed(), [`unsafe ${MONDAY} ×2`]);
  assert.equal(itemLine((await items())[0]), `${unit.name} 9.1, then 11.4 °C · Moved stock · Mai`);
  clock.now += 1;
  await extra(11.5);
  assert.deepEqual(await listed(), [`unsafe ${MONDAY} ×3 still_unsafe`]);
  clock.now += MINUTE;
  await extra(3);
  const [item] = await items();
  assert.deepEqual([item.urgent, item.count, item.endedBy.valueC], [false, 3, 3]);
});

test('a unit left unread turns urgent after 2 hours, whatever defrosts come, and screens and admins are told', async (t) => {
  const { clock, chain, office, extra, listed, alerts } = await start(t);
  const stamp = async () => (await succeeded(office('GET', '/admin/stamp'))).stamp;
  await extra(9);
  clock.now = perth('11:00');
  await extra('defrost');
  clock.now = perth('11:30') - 1;
  await chain.sweep();
  assert.deepEqual(await listed(UNSAFE), [`unsafe ${MONDAY} ×1`]);
  const before = await stamp();
  clock.now += 1;
  assert.deepEqual(await listed(UNSAFE), [`unsafe ${MONDAY} ×1 not_rechecked`]);
  await chain.sweep();
  assert.notEqual(await stamp(), before);
  assert.deepEqual(await alerts(), { unsafe: 1, urgent: 1 });
});

test('it turns by its own job, between sweeps', async (t) => {
  const { clock, extra, alerts } = await start(t, {
    timetable: { sweep: DAY, ended: DAY, mail: DAY, lock: DAY, urgent: 20 },
  });
  await extra(9);
  clock.now = perth('11:30');
  await eventually('admins are alerted', async () => (await alerts()).urgent === 1);
});

test('out of order is urgent at once, and only while the unit is in use', async (t) => {
  const { clock, extra, listed, office, unit } = await start(t);
  await extra('out_of_order');
  assert.deepEqual(await listed(), [`unsafe ${MONDAY} ×1 out_of_order`]);
  await succeeded(office('PATCH', `/admin/units/${unit.id}`, { archived: true }));
  assert.deepEqual(await listed(), [`unsafe ${MONDAY} ×1`]);
  await succeeded(office('PATCH', `/admin/units/${unit.id}`, { archived: false }));
  assert.deepEqual(await listed(), [`unsafe ${MONDAY} ×1 out_of_order`]);
  clock.now += MINUTE;
  await extra('not_in_use');
  assert.deepEqual(await listed(), [`unsafe ${MONDAY} ×1`]);
});

test('a run over weeks is urgent in its newest item only, and one safe reading ends them all', async (t) => {
  const { clock, extra, listed, items, alerts } = await start(t);
  const later = addDays(MONDAY, 40);
  await extra(9);
  clock.now = perth('09:30', later);
  await extra(10);
  assert.deepEqual(await listed(UNSAFE), [`unsafe ${later} ×1 still_unsafe`, `unsafe ${MONDAY} ×1`]);
  clock.now += 20 * DAY;
  await extra(2);
  const ends = (await items(UNSAFE)).map(({ urgent, endedBy }) => [urgent, endedBy.valueC]);
  assert.deepEqual(ends, Array(2).fill([false, 2]));
  assert.deepEqual(await alerts(), { unsafe: 1, urgent: 1 });
});

test('a safe reading that arrives late parts a run, and an unsafe one that arrives late finds its end', async (t) => {
  const { clock, extra, listed, items } = await start(t);
  await extra(9);
  clock.now = perth('09:00', TUESDAY);
  await extra(10);
  await extra(3, perth('15:00'));
  assert.deepEqual(await listed(UNSAFE), [`unsafe ${TUESDAY} ×1`, `unsafe ${MONDAY} ×1`]);
  clock.now += 30 * DAY;
  await extra(1);
  await extra(12, perth('09:00', addDays(MONDAY, 5)));
  const ends = (await items(UNSAFE)).map(({ endedBy }) => endedBy.valueC);
  assert.deepEqual(ends, [1, 1, 3]);
});

test('a run is told of once, though it grows backwards and its first reading is corrected away', async (t) => {
  const { clock, extra, correct, alerts } = await start(t);
  clock.now = perth('00:10', TUESDAY);
  const first = await extra(9);
  const earlier = await extra(8, perth('23:50'));
  assert.deepEqual(await alerts(), { unsafe: 1, urgent: 1 });
  clock.now += 20 * MINUTE;
  await extra(11);
  await correct(earlier, 4);
  await correct(first, 4);
  clock.now += 20 * MINUTE;
  await extra(12);
  assert.deepEqual(await alerts(), { unsafe: 1, urgent: 1 });
  clock.now += MINUTE;
  await extra(4);
  clock.now += MINUTE;
  await extra(7);
  assert.deepEqual(await alerts(), { unsafe: 2, urgent: 1 });
});

test('a run that a correction parts from an earlier one has alerts of its own', async (t) => {
  const { clock, extra, correct, alerts } = await start(t);
  await extra(9.1);
  clock.now = perth('10:00');
  const slip = await extra(45);
  clock.now = perth('15:00');
  await extra(9.5);
  assert.deepEqual(await alerts(), { unsafe: 1, urgent: 1 });
  await correct(slip, 4.5);
  assert.deepEqual(await alerts(), { unsafe: 2, urgent: 1 });
  for (const time of ['15:30', '16:00']) {
    clock.now = perth(time);
    await extra(11.4);
    assert.deepEqual(await alerts(), { unsafe: 2, urgent: 2 });
  }
});

test('an earlier run that arrives late is told of, and the one that goes on is not told of again', async (t) => {
  const { chain, clock, extra } = await start(t);
  const subjects = async () => {
    await chain.sendMail();
    return chain.mail.ofKind('unsafe').map(({ subject }) => subject.replace(/ at .*fridge/, ''));
  };
  clock.now = perth('15:00');
  await extra(9.5);
  await subjects();
  await extra(8, perth('09:30'));
  await extra(4, perth('10:00'));
  assert.deepEqual(await subjects(), ['Unsafe 9.5 °C. Recheck by 15:30', 'Was unsafe 8.0 °C. Now safe at 4.0 °C']);
});

test('a reading that is corrected into range stays with both values, and opens again if it is corrected back', async (t) => {
  const { clock, extra, correct, items, listed, review } = await start(t);
  const typo = await extra(45);
  const [{ id }] = await items();
  await review([id], 'Asked the store');
  await correct(typo, 4.5);
  assert.deepEqual(await listed(), []);
  assert.match(itemLine((await items('state=reviewed'))[0]), /45\.0 °C corrected to 4\.5 °C/);
  clock.now += MINUTE;
  await correct(typo, 45);
  assert.deepEqual(await listed(), [`unsafe ${MONDAY} ×1`]);
});

test('an unsafe reading is listed though it is set aside behind a safe one', async (t) => {
  const { check, items, unit } = await start(t);
  await check(`${unit.id}_${MONDAY}_0900`, 4);
  await check(`${unit.id}_${MONDAY}_0900`, 9.5);
  const found = (await items()).map(({ kind, readings }) => [kind, readings[0].valueC, readings[0].setAside]);
  assert.deepEqual(found, [['unsafe', 9.5, 'already_logged']]);
});

test('an unsafe reading from a tablet that is days ahead is listed on the day that it was taken', async (t) => {
  const { clock, check, extra, listed, items, unit } = await start(t);
  await check(`${unit.id}_${addDays(MONDAY, 9)}_0900`, 9.5);
  assert.deepEqual(await listed(UNSAFE), [`unsafe ${MONDAY} ×1`]);
  clock.now += MINUTE;
  await extra(3);
  assert.equal((await items(UNSAFE))[0].endedBy.valueC, 3);
});

test('an unsafe reading from a tablet whose clock was reset is listed, paged past and ended like any other', async (t) => {
  const { check, extra, page, items, unit } = await start(t);
  await check(`${unit.id}_1970-01-01_0900`, 9.5, 3_600_000);
  const first = await page('limit=1');
  const rest = await items(`after=${first.next}`);
  assert.deepEqual(
    [...first.items, ...rest].map(({ kind }) => kind),
    ['unsafe', 'set_aside'],
  );
  await extra(3);
  assert.equal((await items(UNSAFE))[0].endedBy.valueC, 3);
});
