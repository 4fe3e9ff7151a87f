import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startAlertStore } from '../testing/alertStore';
import { succeeded } from '../testing/client';
import { eventually, MONDAY, perth, readingAt } from '../testing/testStore';

test("a date's misses are emailed once, at the sweep after the first, with when a tablet was last heard", async (t) => {
  const { sweepAt, subjects, chain, store, day } = await startAlertStore(t);
  await chain.createUnit(store.id, { name: 'Freezer', checkTimes: ['09:00', '12:00'] });
  await day();
  await sweepAt('10:00');
  await chain.restart();
  assert.deepEqual(await subjects('missed'), []);
  for (const time of ['10:15', '10:30', '13:00', '13:15']) await sweepAt(time);
  assert.deepEqual(await subjects('missed'), [
    'Missed at Fremantle: 2 checks due Mon 26 Oct, 09:00. Tablet last heard 09:30',
  ]);
  const [{ to, text }] = chain.mail.ofKind('missed');
  assert.equal(to.text, 'fremantle@example.com');
  assert.match(text, /^- Dairy fridge: 09:00$/m);
  assert.match(text, /^- Freezer: 09:00$/m);
});

test('a store whose tablet is online is told to check the units', async (t) => {
  const { sweepAt, subjects, clock, day } = await startAlertStore(t);
  await sweepAt('10:00');
  clock.now = perth('10:14');
  await day();
  await sweepAt('10:15');
  assert.deepEqual(await subjects('missed'), [
    'Missed at Fremantle: 1 check due Mon 26 Oct, 09:00. Check the units now',
  ]);
});

for (const [when, sweeps] of [
  ['before the next sweep', ['10:00']],
  ['while the mail server is down', ['10:00', '10:15']],
] as const) {
  test(`a reading that arrives ${when} stops the email, and a later miss that day still sends it`, async (t) => {
    const { sweepAt, subjects, tablet, office, chain, unit, slotPath } = await startAlertStore(t);
    await succeeded(office('PATCH', `/admin/units/${unit.id}`, { checkTimes: ['09:00', '12:00'] }));
    chain.mail.refuse();
    for (const time of sweeps) await sweepAt(time);
    await succeeded(tablet('PUT', slotPath, readingAt(perth('09:20'))));
    chain.mail.accept();
    await sweepAt('10:30');
    await sweepAt('13:00');
    assert.deepEqual(await subjects('missed'), []);
    await sweepAt('13:15');
    assert.match((await subjects('missed')).join(), /^Missed at Fremantle: 1 check due Mon 26 Oct, 12:00\. [^,]*$/);
  });
}

for (const outage of ['server', 'mail server']) {
  test(`after a week without the ${outage}, only the last 24 hours are emailed`, async (t) => {
    const { sweepAt, subjects, chain } = await startAlertStore(t);
    if (outage === 'mail server') {
      chain.mail.refuse();
      for (const time of ['10:00', '10:15']) await sweepAt(time, '2026-10-28');
    }
    await sweepAt('08:00', '2026-11-02');
    chain.mail.accept();
    await sweepAt('08:15', '2026-11-02');
    assert.deepEqual(await subjects('missed'), [
      'Missed at Fremantle: 1 check due Sun 1 Nov, 09:00. No tablet has signed in',
    ]);
  });
}

test('a date that a wrong clock ran ahead to gets its real emails when it comes', async (t) => {
  const { sweepAt, chain } = await startAlertStore(t);
  const tuesday = async () => {
    for (const time of ['10:00', '10:15']) await sweepAt(time, '2026-10-27');
    const emails = chain.mail.messages.splice(0);
    return emails.filter(({ subject }) => subject.includes('Tue 27 Oct')).length;
  };
  assert.equal(await tuesday(), 2);
  await sweepAt('09:40', MONDAY);
  assert.equal(await tuesday(), 2);
});

test('a true miss that a clock emailed while it ran ahead is not emailed again', async (t) => {
  const { sweepAt, subjects } = await startAlertStore(t);
  for (const time of ['12:00', '12:15']) await sweepAt(time);
  assert.equal((await subjects('missed')).length, 1);
  for (const time of ['10:20', '10:35', '10:50']) await sweepAt(time);
  assert.equal((await subjects('missed')).length, 1);
});

test('an alert passes missed-check emails that are stuck at the mail server', async (t) => {
  const { read, chain, clock } = await startAlertStore(t);
  for (let count = 0; count < 6; count++) {
    const { store } = await chain.createStore({ name: `Store ${count}`, notifyEmail: 'store@slow.example' });
    await chain.createUnit(store.id);
  }
  for (const time of ['10:00', '10:15']) {
    clock.now = perth(time);
    await chain.sweep();
  }
  await eventually('the backlog is stuck', () => chain.mail.stalled() === 2);
  await read('out_of_order');
  await eventually('both alerts have arrived', () => chain.mail.ofKind('unsafe')[0] && chain.mail.ofKind('urgent')[0]);
  assert.equal(chain.mail.stalled(), 2);
});
