import assert from 'node:assert/strict';
import { test, type TestContext } from 'node:test';
import { MINUTE } from '@storelog/domain/time';
import { startTestStore } from '../testing/testStore';
import { queueEmail, type EmailKind } from './emails';
import { Outbox } from './Outbox';

const greet: EmailKind['compose'] = async (_context, { about }) => ({ to: about, subject: 'Hello', text: 'Hello' });

/** An outbox for a kind of email that belongs to no store and no visit. */
async function greetings(t: TestContext, compose = greet) {
  const { chain, clock } = await startTestStore(t);
  const { context } = chain.server();
  await chain.server().outbox.close(0);
  const outbox = new Outbox(context, { url: chain.mail.url }, [{ name: 'greeting', compose }]);
  const queue = (about: string, storeCause = () => {}) =>
    context.database.queries.transaction().execute(async (transaction) => {
      await queueEmail(transaction, { kind: 'greeting', about, storeId: null }, clock.now);
      storeCause();
    });
  async function deliver() {
    await outbox.bringForward();
    await outbox.deliver();
    return chain.mail.messages.map(({ to }) => to.text);
  }
  return { mail: chain.mail, clock, queue, deliver };
}

test('an email goes once, however often it is queued before, between and after its attempts', async (t) => {
  const { mail, queue, deliver } = await greetings(t);
  for (const answer of [mail.refuse, mail.accept, mail.accept]) {
    answer();
    await Promise.all([queue('ann@example.com'), queue('ann@example.com')]);
    await deliver();
  }
  assert.deepEqual(
    mail.messages.map(({ messageId }) => messageId),
    ['<greeting-ann%40example.com@storelog.invalid>'],
  );
});

test('an email whose cause is not stored is not sent', async (t) => {
  const { queue, deliver } = await greetings(t);
  await assert.rejects(queue('ann@example.com', assert.fail));
  assert.deepEqual(await deliver(), []);
});

test('an email that has nothing left to say is dropped, and goes only if it is queued again', async (t) => {
  let stands = false;
  const { queue, deliver, clock } = await greetings(t, async (...call) => (stands ? greet(...call) : null));
  await queue('ann@example.com');
  await deliver();
  stands = true;
  clock.now += MINUTE;
  await queue('bo@example.com');
  assert.deepEqual(await deliver(), ['bo@example.com']);
  await queue('ann@example.com');
  assert.deepEqual(await deliver(), ['bo@example.com', 'ann@example.com']);
});

test('a subject arrives as it was written, even where it looks like an encoded header', async (t) => {
  const subject = `=?utf-8?q?Other?= ${'and more '.repeat(12)}=?utf-8?b?QQ==?=`;
  const { queue, deliver, mail } = await greetings(t, async (_, { about }) => ({ to: about, subject, text: 'Hello' }));
  await queue('ann@example.com');
  await deliver();
  assert.equal(mail.messages[0].subject, subject);
});

test('an email that cannot be composed holds up no other, and is tried again', async (t) => {
  let isBroken = true;
  const { queue, deliver, clock } = await greetings(t, (context, email) =>
    isBroken && email.about.startsWith('ann') ? Promise.reject(new Error('Broken')) : greet(context, email),
  );
  await queue('ann@example.com');
  await queue('bo@example.com');
  assert.deepEqual(await deliver(), ['bo@example.com']);
  isBroken = false;
  clock.now += MINUTE;
  assert.deepEqual(await deliver(), ['bo@example.com', 'ann@example.com']);
});
