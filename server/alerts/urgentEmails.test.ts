import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR, MINUTE, SECOND } from '@storelog/domain/time';
import { saveAdmin } from '../auth/accounts';
import { startAlertStore } from '../testing/alertStore';
import { succeeded } from '../testing/client';
import { eventually, perth } from '../testing/testStore';

test('a fridge that stays unsafe is emailed once to each admin who wants it, whatever their address', async (t) => {
  const { read, subjects, office, chain, clock } = await startAlertStore(t);
  for (const email of ['a.gone@unknown.example', 'off@example.com', 'zoë.h&s@example.com']) {
    await saveAdmin(chain.server().context.database.queries, email, 'another password');
  }
  await succeeded(office('PATCH', '/admin/admins/off@example.com', { alerts: false }));
  await read(9.1);
  assert.deepEqual(await subjects('urgent'), []);

  clock.now += 30 * MINUTE;
  await read(11.4);
  await eventually('both have arrived', () => chain.mail.ofKind('urgent').length === 2);
  clock.now += 30 * MINUTE;
  await read('out_of_order');
  await chain.sendMail();
  await chain.restart();
  const subject = 'Urgent at Fremantle: Dairy fridge 9.1, then 11.4 °C, unsafe since 09:30';
  assert.deepEqual(await subjects('urgent'), [subject, subject]);
  const emails = chain.mail.ofKind('urgent');
  assert.deepEqual(emails.map(({ to }) => to.text).sort(), ['admin@example.com', 'zoë.h&s@example.com']);
  assert.match(emails[0].text, /safe range is 0 to 5 °C[^]*fremantle@example.com[^]*10:00: 11.4 °C, by Mai\nAction: /);
});

test('out of order is urgent at once', async (t) => {
  const { read, chain } = await startAlertStore(t);
  await read('out_of_order');
  await eventually('it has arrived', () => chain.mail.ofKind('urgent').length);
  assert.equal(chain.mail.ofKind('urgent')[0].subject, 'Urgent at Fremantle: Dairy fridge out of order at 09:30');
});

test('two hours with no recheck are urgent', async (t) => {
  const { read, subjects, sweepAt } = await startAlertStore(t);
  await read(9.1);
  await sweepAt('11:29');
  assert.deepEqual(await subjects('urgent'), []);
  await sweepAt('11:30');
  await sweepAt('11:45');
  assert.deepEqual(await subjects('urgent'), ['Urgent at Fremantle: Dairy fridge 9.1 °C, not rechecked since 09:30']);
});

for (const [recheck, count] of [
  [4, 0],
  [10, 1],
]) {
  test(`a tablet that was offline has time to deliver its recheck of ${recheck} °C before head office is alerted`, async (t) => {
    const { read, tablet, chain, clock } = await startAlertStore(t);
    const deliver = () => chain.server().outbox.deliver();
    clock.now += 3 * HOUR;
    await read(9.1, { at: perth('09:30') });
    await tablet('POST', '/visits/retry-emails');
    await deliver();
    await read(recheck, { at: perth('10:00') });
    clock.now += 10 * SECOND;
    await deliver();
    assert.deepEqual([chain.mail.ofKind('unsafe').length, chain.mail.ofKind('urgent').length], [1, count]);
  });
}

test('an urgent email that was held up is dropped once the unit is safe or archived, or the admin has turned it off', async (t) => {
  const { read, subjects, office, chain, clock, unit } = await startAlertStore(t);
  const setAlerts = (alerts: boolean) => office('PATCH', '/admin/admins/admin@example.com', { alerts });
  for (const meanwhile of [
    () => read(4),
    () => setAlerts(false),
    () => office('PATCH', `/admin/units/${unit.id}`, { archived: true }),
  ]) {
    await setAlerts(true);
    chain.mail.refuse();
    await read('out_of_order');
    await chain.sendMail();
    clock.now += MINUTE;
    await meanwhile();
    chain.mail.accept();
    assert.deepEqual(await subjects('urgent'), []);
    clock.now += MINUTE;
  }
  assert.equal(chain.mail.ofKind('unsafe').length, 2);
});

for (const [rightTime, count] of [
  ['09:40', 2],
  ['11:40', 1],
] as const) {
  test(`an urgent email by a clock that was ahead counts only if it was true at ${rightTime}`, async (t) => {
    const { read, subjects, sweepAt, chain, clock } = await startAlertStore(t);
    await read(9.1);
    await sweepAt('17:30');
    assert.equal((await subjects('urgent')).length, 1);
    assert.match(chain.mail.ofKind('urgent')[0].text, /it is under Reviewed/);
    await sweepAt(rightTime);
    clock.now += 10 * MINUTE;
    await read(11.4);
    assert.equal((await subjects('urgent')).length, count);
  });
}
