import assert from 'node:assert/strict';
import { test } from 'node:test';
import { saveAdmin } from '../auth/accounts';
import { startAlertStore } from '../testing/alertStore';
import { succeeded } from '../testing/client';
import { completionAt, perth, readingAt, visitAt } from '../testing/testStore';

const TUESDAY = '2026-10-27';
const OWN = '/admin/admins/admin@example.com';

/** Monday's digest is decided while nothing is open. */
async function quietMonday(t) {
  const fremantle = await startAlertStore(t);
  const { tablet, clock, slotPath, cleaningPath, sweepAt } = fremantle;
  await succeeded(tablet('PUT', slotPath, readingAt(clock.now)));
  await succeeded(tablet('PUT', cleaningPath, completionAt(clock.now)));
  await sweepAt('09:45');
  return fremantle;
}

test("the digest goes once, at the first sweep from 07:00, with yesterday's totals and no visitor's name", async (t) => {
  const { read, sweepAt, subjects, tablet, chain, clock } = await quietMonday(t);
  await read(9.1);
  await succeeded(tablet('POST', '/visits', visitAt(clock.now, {}, { cardExpiry: '2026-01-01' })));
  await sweepAt('23:45');
  await sweepAt('06:59', TUESDAY);
  assert.deepEqual(await subjects('digest'), []);
  await sweepAt('07:00', TUESDAY);
  await chain.restart();
  await sweepAt('23:45', TUESDAY);
  assert.deepEqual(await subjects('digest'), [
    'Digest for Tue 27 Oct: 2 items to review, 1 urgent. 100% of checks on time yesterday',
  ]);
  const [{ to, text }] = chain.mail.ofKind('digest');
  assert.equal(to.text, 'admin@example.com');
  assert.deepEqual(text.split('\n\n').slice(0, 4), [
    'YESTERDAY, Mon 26 Oct\nChecks on time: 100% (1 of 1)\nUnsafe readings: 1\nNo readings: 0\nCleaning done: 100% (1 of 1)',
    'NEEDS ATTENTION: 2 items to review, 1 urgent',
    '1. Fremantle, Mon 26 Oct · URGENT: Not rechecked\nDairy fridge 9.1 °C · Moved stock · Mai',
    '2. Fremantle, Mon 26 Oct\nA visitor signed in with an expired card',
  ]);
  assert.doesNotMatch(text, /Priya|Sparks/);
});

test('with nothing open at 07:00 there is none that day, and one that is turned off stays off', async (t) => {
  const { read, sweepAt, subjects, office, chain } = await quietMonday(t);
  await sweepAt('07:00', TUESDAY);
  await read(9.1);
  await chain.restart();
  await sweepAt('07:15', TUESDAY);
  await succeeded(office('PATCH', OWN, { digest: false }));
  await sweepAt('07:00', '2026-10-28');
  await succeeded(office('PATCH', OWN, { digest: true }));
  await sweepAt('07:15', '2026-10-28');
  assert.deepEqual(await subjects('digest'), []);
  await sweepAt('07:00', '2026-10-29');
  assert.equal((await subjects('digest')).length, 1);
});

test("each admin's morning is in their own zone, and changing zone repeats no date", async (t) => {
  const { read, sweepAt, office, chain } = await quietMonday(t);
  const readers = () => chain.mail.ofKind('digest').map(({ to }) => to.text);
  await saveAdmin(chain.server().context.database.queries, 'east.coast@example.com', 'another password');
  await succeeded(office('PATCH', '/admin/admins/east.coast@example.com', { timeZone: 'Australia/Sydney' }));
  await sweepAt('10:00');
  await read(9.1);
  await sweepAt('04:00', TUESDAY);
  assert.deepEqual(readers(), ['east.coast@example.com']);
  await succeeded(office('PATCH', '/admin/admins/east.coast@example.com', { timeZone: 'Australia/Perth' }));
  await sweepAt('07:00', TUESDAY);
  assert.deepEqual(readers(), ['east.coast@example.com', 'admin@example.com']);
});

test('after an outage only the digest of the day goes, with the worst 20 items', async (t) => {
  const { read, sweepAt, subjects, chain } = await quietMonday(t);
  await read(9.1);
  chain.mail.refuse();
  await sweepAt('07:00', '2026-11-08');
  await sweepAt('07:00', '2026-11-09');
  chain.mail.accept();
  assert.deepEqual(await subjects('digest'), [
    'Digest for Mon 9 Nov: 27 items to review, 1 urgent. 0% of checks on time yesterday',
  ]);
  assert.match(
    chain.mail.ofKind('digest')[0].text,
    /\n1\. Fremantle, Mon 26 Oct · URGENT[^]*\n20\. .*\n.*\n\nAnd 7 more\./,
  );
});

test('a digest that was held up is dropped once everything has been reviewed', async (t) => {
  const { read, sweepAt, subjects, office, chain, clock } = await quietMonday(t);
  await read(9.1);
  chain.mail.refuse();
  await sweepAt('07:00', TUESDAY);
  clock.now = perth('07:30', TUESDAY);
  const { items } = await succeeded(office('GET', '/admin/attention'));
  await succeeded(office('POST', '/admin/reviews', { ids: items.map(({ id }) => id), note: 'Rang the store' }));
  chain.mail.accept();
  assert.deepEqual(await subjects('digest'), []);
});

test('a digest that a clock ahead sent in the night does not stand in for the morning’s', async (t) => {
  const { read, sweepAt, subjects } = await quietMonday(t);
  await read(9.1);
  await sweepAt('09:00', TUESDAY);
  await sweepAt('01:05', TUESDAY);
  assert.equal((await subjects('digest')).length, 1);
  await sweepAt('07:00', TUESDAY);
  await sweepAt('07:15', TUESDAY);
  assert.equal((await subjects('digest')).length, 2);
});
