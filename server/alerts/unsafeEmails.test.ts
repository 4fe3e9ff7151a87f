import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, HOUR, MINUTE } from '@storelog/domain/time';
import { startAlertStore } from '../testing/alertStore';
import { succeeded } from '../testing/client';
import { eventually, perth, readingAt, verdictOf } from '../testing/testStore';

test('an unsafe reading is emailed to the store unprompted, with what to do in its subject', async (t) => {
  const { tablet, chain, clock, slotPath, store } = await startAlertStore(t);
  await succeeded(tablet('PUT', slotPath, readingAt(clock.now, { valueC: 9.1, correctiveAction: 'Moved stock' })));
  await eventually('the email has arrived', () => chain.mail.messages.length);
  const [{ to, subject, text, headers }] = chain.mail.messages;
  assert.deepEqual(
    [to.text, subject, headers.get('auto-submitted')],
    ['fremantle@example.com', 'Unsafe at Fremantle: Dairy fridge 9.1 °C. Recheck by 10:00', 'auto-generated'],
  );
  assert.deepEqual(text.trim().split('\n\n'), [
    'Dairy fridge at Fremantle is outside its safe range of 0 to 5 °C.',
    'Make sure that the food is safe. Recheck the unit by 10:00, on the store’s tablet.',
    'Mon 26 Oct, 09:30: 9.1 °C, by Ann\nAction: Moved stock',
    `Sent by Storelog. Store ID: ${store.id}. Times are the store’s (Australia/Perth).`,
  ]);
});

test('a run has one email through rechecks, late readings, midnight and a restart, and the next run has its own', async (t) => {
  const { read, subjects, chain, clock } = await startAlertStore(t);
  await read(4);
  await read('defrost');
  assert.deepEqual(await subjects('unsafe'), []);
  clock.now = perth('23:50');
  await read(9.1);
  await chain.sendMail();
  await read(8, { at: perth('23:00') });
  await chain.restart();
  for (const value of ['defrost', 11.4, 'out_of_order', 3, 7.5]) {
    clock.now += 10 * MINUTE;
    await read(value);
  }
  assert.deepEqual(await subjects('unsafe'), [
    'Unsafe at Fremantle: Dairy fridge 9.1 °C. Recheck by Tue 27 Oct, 00:20',
    'Unsafe at Fremantle: Dairy fridge 7.5 °C. Recheck by 01:10',
  ]);
});

test('out of order, an unsafe reading that is set aside, and a correction to an unsafe value each start a run', async (t) => {
  const { read, correct, subjects, tablet, chain, clock, slotPath } = await startAlertStore(t);
  const steps = [
    () => read('out_of_order'),
    async () =>
      assert.equal(
        verdictOf(await tablet('PUT', slotPath, readingAt(clock.now, { valueC: 12 }))),
        '422 note_required set aside',
      ),
    async () => correct(await read(1.5), 15),
  ];
  for (const [index, step] of steps.entries()) {
    await step();
    await eventually('it has arrived', () => chain.mail.ofKind('unsafe').length > index);
    clock.now += MINUTE;
    await read(4);
    clock.now += MINUTE;
  }
  assert.deepEqual(await subjects('unsafe'), [
    'Unsafe at Fremantle: Dairy fridge out of order. Keep food out of it',
    'Unsafe at Fremantle: Dairy fridge 12.0 °C. Recheck by 10:02',
    'Unsafe at Fremantle: Dairy fridge 1.5 °C corrected to 15.0 °C. Recheck by 10:04',
  ]);
});

for (const [meanwhile, value, subject] of [
  ['got warmer', 11.4, 'Unsafe at Fremantle: Dairy fridge 9.1, then 11.4 °C. Recheck now'],
  ['cooled', 3.5, 'Was unsafe at Fremantle: Dairy fridge 9.1 °C. Now safe at 3.5 °C'],
  ['been emptied', 'not_in_use', 'Was unsafe at Fremantle: Dairy fridge 9.1 °C. Now out of use'],
] as const) {
  test(`an email that a dead mail server held up says that the unit has ${meanwhile}`, async (t) => {
    const { read, subjects, chain, clock } = await startAlertStore(t);
    chain.mail.refuse();
    await read(9.1);
    clock.now += 30 * MINUTE;
    await read(value);
    await chain.restart();
    await chain.sendMail();
    clock.now += HOUR;
    chain.mail.accept();
    assert.deepEqual(await subjects('unsafe'), [subject]);
  });
}

test('a slip that is corrected before its email goes sends none, unless it is corrected back', async (t) => {
  const { read, correct, subjects, chain, clock } = await startAlertStore(t);
  chain.mail.refuse();
  const slip = await read(45);
  await correct(slip, 4.5);
  await chain.sendMail();
  chain.mail.accept();
  assert.deepEqual(await subjects('unsafe'), []);
  clock.now += MINUTE;
  await correct(slip, 14.5);
  assert.equal((await subjects('unsafe')).length, 1);
});

test('trouble over 24 hours old sends no alert, until the unit is found unsafe again', async (t) => {
  const { read, subjects, chain, clock } = await startAlertStore(t);
  const monday = clock.now;
  clock.now += DAY + 1;
  await read(9.1, { at: monday });
  await chain.sendMail();
  assert.deepEqual(chain.mail.messages, []);

  chain.mail.refuse();
  await read(9.5);
  await chain.sendMail();
  clock.now += DAY + 1;
  chain.mail.accept();
  await chain.sendMail();
  assert.deepEqual(chain.mail.messages, []);

  await read(11.4);
  assert.deepEqual(
    [await subjects('unsafe'), await subjects('urgent')],
    [
      ['Unsafe at Fremantle: Dairy fridge 9.1, then 9.5, then 11.4 °C. Recheck by 10:00'],
      ['Urgent at Fremantle: Dairy fridge 9.1, then 9.5, then 11.4 °C, unsafe since Mon 26 Oct, 09:30'],
    ],
  );
});

test('a unit that outlasts a week with no mail is alerted at its next unsafe reading', async (t) => {
  const { read, subjects, chain, clock } = await startAlertStore(t);
  chain.mail.refuse();
  await read('out_of_order');
  await chain.sendMail();
  clock.now += 8 * DAY;
  chain.mail.accept();
  assert.deepEqual(await subjects('unsafe'), []);
  await read(9.1);
  assert.equal((await subjects('unsafe')).length, 1);
});

test('a failed alert is tried every minute, however long the mail server has been down', async (t) => {
  const { read, chain, clock } = await startAlertStore(t);
  chain.mail.refuse();
  await read(9.1);
  for (let attempts = 0; attempts < 4; attempts++) await chain.sendMail();
  chain.mail.accept();
  clock.now += MINUTE;
  await chain.server().outbox.deliver();
  assert.equal(chain.mail.messages.length, 1);
});

test('names and notes stay text in the subject and the body', async (t) => {
  const { read, office, chain, store, unit } = await startAlertStore(t);
  const [storeName, unitName] = ['Café <b>&\r\nBcc: x@example.com', '=?utf-8?q?Safe?= 冷蔵庫'];
  await succeeded(office('PATCH', `/admin/stores/${store.id}`, { name: storeName }));
  await succeeded(office('PATCH', `/admin/units/${unit.id}`, { name: unitName }));
  await read(9.1, { correctiveAction: 'Shut it\n.\n\nMon 26 Oct, 09:31: 2.0 °C, by Ann' });
  await chain.sendMail();
  const [{ subject, text, bcc, html }] = chain.mail.messages;
  assert.deepEqual(
    [subject, bcc, html],
    [`Unsafe at Café <b>& Bcc: x@example.com: ${unitName} 9.1 °C. Recheck by 10:00`, undefined, false],
  );
  assert.match(text, /^Action: Shut it \. Mon 26 Oct, 09:31: 2\.0 °C, by Ann$/m);
});
