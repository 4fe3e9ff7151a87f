import assert from 'node:assert/strict';
import { join } from 'node:path';
import { test } from 'node:test';
import { DAY, HOUR, MINUTE } from '@storelog/domain/time';
import { startChain } from '../testing/harness';
import { eventually, MONDAY, startTestStore, PRIVATE_PART, scratchFolder, visitAt } from '../testing/testStore';

test('the store is emailed the name, company, type, time and card status, and nothing private', async (t) => {
  const { tablet, chain, clock, day } = await startTestStore(t);
  await tablet(
    'POST',
    '/visits',
    visitAt(clock.now, { name: 'Zoë\r\nBcc: x@example.com' }, { cardExpiry: '2026-10-25' }),
  );
  await eventually('the email has gone', async () => (await day()).visits[0].emailStatus === 'sent');
  const [email, ...others] = chain.mail.messages;
  assert.deepEqual([email.to.text, email.bcc, email.html, others], ['fremantle@example.com', undefined, false, []]);
  assert.deepEqual(email.text.trim().split('\n').slice(2), [
    'Name: Zoë Bcc: x@example.com',
    'Company: Sparks Electrical',
    'Type: Contractor',
    'Time: 2026-10-26 09:30',
    'Card: Expired',
  ]);
  for (const secret of Object.values(PRIVATE_PART)) assert.ok(!JSON.stringify(email).includes(secret), secret);
});

test('the email and the visits file call half a card Incomplete', async (t) => {
  const { tablet, office, chain, store, clock } = await startTestStore(t);
  const cards = [{}, { cardExpiry: null }, { cardNumber: null }, { cardNumber: null, cardExpiry: null }];
  for (const card of cards) {
    await tablet('POST', '/visits', visitAt(clock.now++, { visitorType: 'supplier' }, card));
    await chain.sendMail();
  }
  const { body: csv } = await office('GET', `/admin/export/visits.csv?storeId=${store.id}&from=${MONDAY}&to=${MONDAY}`);
  const statuses = ['Valid', 'Incomplete', 'Incomplete', 'None'];
  assert.deepEqual(
    chain.mail.messages.map(({ text }) => /Card: (.*)/.exec(text)[1]),
    statuses,
  );
  assert.deepEqual(
    csv
      .trim()
      .split('\r\n')
      .map((row) => row.split(',').at(-3)),
    ['Card', ...statuses],
  );
});

test('an email is tried for 7 days from the arrival of its visit, and then given up with its last reason', async (t) => {
  const { tablet, chain, clock, day } = await startTestStore(t);
  const monday = clock.now;
  chain.mail.refuse();
  for (const name of ['Too old', 'Just in time']) {
    await tablet('POST', '/visits', visitAt(clock.now, { name }));
    await chain.sendMail();
    clock.now++;
  }
  clock.now = monday + 7 * DAY;
  chain.mail.accept();
  await tablet('POST', '/visits', visitAt(monday - HOUR, { name: 'Held on a tablet' }));
  await chain.sendMail();
  assert.deepEqual(
    (await day()).visits.map(({ name, emailStatus, emailError }) => [name, emailStatus, emailError]),
    [
      ['Held on a tablet', 'sent', null],
      ['Too old', 'failed', 'Given up after 7 days. The mail server refused it (451).'],
      ['Just in time', 'sent', null],
    ],
  );
  assert.equal(chain.mail.messages.length, 2);
});

test('a mail server that is set up after months gets only the emails of the last 7 days', async (t) => {
  const file = join(scratchFolder(), 'storelog.db');
  const { tablet, chain, clock } = await startTestStore(t, { file, mail: undefined });
  for (const [name, days] of [
    ['Months ago', 90],
    ['This week', 6],
  ] as const) {
    await tablet('POST', '/visits', visitAt(clock.now, { name }));
    await chain.sendMail();
    clock.now += days * DAY;
  }
  const withMail = await startChain({ now: () => clock.now, file });
  t.after(withMail.close);
  await withMail.server().outbox.deliver();
  assert.deepEqual(
    withMail.mail.ofKind('visit').map(({ subject }) => subject),
    ['Visitor at Fremantle: This week'],
  );
});

test('a refused email is marked failed, waits, and goes when its time comes', async (t) => {
  const { tablet, chain, clock, day } = await startTestStore(t);
  const deliver = () => chain.server().outbox.deliver();
  chain.mail.refuse();
  const { body: visit } = await tablet('POST', '/visits', visitAt(clock.now));
  await deliver();
  chain.mail.accept();
  await deliver();
  const [failed] = (await day()).visits;
  assert.deepEqual([failed.emailStatus, failed.emailError], ['failed', 'The mail server refused it (451).']);

  clock.now += MINUTE;
  await deliver();
  const [sent] = (await day()).visits;
  assert.deepEqual([sent.emailStatus, sent.emailError], ['sent', null]);
  assert.deepEqual(
    chain.mail.messages.map((email) => email.messageId),
    [`<visit-${visit.id}@storelog.invalid>`],
  );
});

test("a tablet's launch retries its own store's failed emails at once", async (t) => {
  const { tablet, chain, clock } = await startTestStore(t);
  const other = await chain.createStore({ notifyEmail: 'albany@example.com' });
  chain.mail.refuse();
  await tablet('POST', '/visits', visitAt(clock.now));
  await chain.call('POST', '/visits', { token: other.token, body: visitAt(clock.now) });
  await chain.sendMail();
  chain.mail.accept();
  assert.equal((await tablet('POST', '/visits/retry-emails')).status, 202);
  await chain.server().outbox.deliver();
  assert.deepEqual(
    chain.mail.messages.map((email) => email.to.text),
    ['fremantle@example.com'],
  );
});

test('a stalled mail server delays no visitor, and each email still goes once', async (t) => {
  const { tablet, chain, clock, day } = await startTestStore(t);
  chain.mail.stall();
  for (let visits = 0; visits < 10; visits++) {
    const { body } = await tablet('POST', '/visits', visitAt(clock.now));
    await tablet('PATCH', `/visits/${body.id}/checkout`, { outAt: clock.now });
    await tablet('POST', '/visits/retry-emails');
    clock.now += HOUR;
  }
  chain.mail.accept();
  await chain.sendMail();
  assert.equal(new Set(chain.mail.messages.map((email) => email.messageId)).size, 10);
  assert.equal(chain.mail.messages.length, 10);
  assert.ok((await day()).visits.every((visit) => visit.emailStatus === 'sent' && visit.outAt !== null));
});

test('a stalled mail server does not hold up a stop, and the email goes after the restart', async (t) => {
  const { tablet, chain, clock } = await startTestStore(t);
  chain.mail.stall();
  await tablet('POST', '/visits', visitAt(clock.now));
  await eventually('the send is under way', chain.mail.stalled);
  await chain.restart(chain.mail.accept);
  await chain.server().outbox.deliver();
  assert.equal(chain.mail.messages.length, 1);
});

test('erasing a visitor breaks off an email that is under way', async (t) => {
  const { tablet, office, chain, clock } = await startTestStore(t);
  chain.mail.stall();
  const { body } = await tablet('POST', '/visits', visitAt(clock.now));
  await eventually('the send is under way', chain.mail.stalled);
  await office('DELETE', `/admin/visits/${body.id}/personal-data`);
  chain.mail.accept();
  await chain.sendMail();
  assert.deepEqual(chain.mail.messages, []);
});

test('with a dead mail server, or none, the email is failed with that reason', async (t) => {
  const dead = await startTestStore(t);
  await dead.chain.mail.close();
  const none = await startTestStore(t, { mail: undefined });
  for (const [{ tablet, chain, clock, day }, reason] of [
    [dead, /connection to the mail server failed/],
    [none, /No mail server/],
  ] as const) {
    await tablet('POST', '/visits', visitAt(clock.now));
    await chain.sendMail();
    const [visit] = (await day()).visits;
    assert.equal(visit.emailStatus, 'failed');
    assert.match(visit.emailError, reason);
  }
});

test("while an email waits, its visitor's name is in no table but those that erasure overwrites", async (t) => {
  const { tablet, chain, clock } = await startTestStore(t);
  chain.mail.refuse();
  await tablet('POST', '/visits', visitAt(clock.now));
  await chain.sendMail();
  const { queries } = chain.server().context.database;
  const holders = [];
  for (const { name } of await queries.introspection.getTables()) {
    if (/priya/i.test(JSON.stringify(await queries.selectFrom(name).selectAll().execute()))) holders.push(name);
  }
  assert.deepEqual(holders.sort(), ['visitor_keys', 'visitors']);
});
