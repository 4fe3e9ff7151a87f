import assert from 'node:assert/strict';
import { test } from 'node:test';
import { succeeded } from '../testing/client';
import { startTestStore, visitAt, type TestStore } from '../testing/testStore';

const statusOf = ({ office }: TestStore) => succeeded(office('GET', '/admin/mail'));

async function signVisitorIn({ chain, clock, token }: TestStore, as = token) {
  await succeeded(chain.call('POST', '/visits', { token: as, body: visitAt(clock.now) }));
  await chain.server().outbox.deliver();
}

test('head office is told that no mail server is set up before any email is needed', async (t) => {
  assert.deepEqual(await statusOf(await startTestStore(t, { mail: undefined })), { state: 'not_set_up' });
});

test('mail is failing from its first failure, through a restart, until any email gets through', async (t) => {
  const fremantle = await startTestStore(t);
  const { chain, office } = fremantle;
  const stamp = async () => (await succeeded(office('GET', '/admin/stamp'))).stamp;
  assert.deepEqual(await statusOf(fremantle), { state: 'working' });
  chain.mail.refuse();
  await signVisitorIn(fremantle);
  await signVisitorIn(fremantle);
  await chain.restart();
  await chain.sendMail();
  const failing = { state: 'failing', reason: 'The mail server refused it (451).', waiting: 2 };
  assert.deepEqual(await statusOf(fremantle), failing);

  const before = await stamp();
  chain.mail.accept();
  await signVisitorIn(fremantle);
  assert.deepEqual(await statusOf(fremantle), { state: 'working' });
  assert.notEqual(await stamp(), before);
});

test('an address that is refused holds up no other mail, and is named until it is put right', async (t) => {
  const fremantle = await startTestStore(t);
  const { chain, office } = fremantle;
  const albany = await chain.createStore({ name: 'Albany', notifyEmail: 'albany@unknown.example' });
  for (let visits = 0; visits < 5; visits++) await signVisitorIn(fremantle, albany.token);
  await signVisitorIn(fremantle);
  assert.equal(chain.mail.messages.length, 1);
  assert.deepEqual(await statusOf(fremantle), { state: 'refusing', total: 1, addresses: ['albany@unknown.example'] });

  await succeeded(office('PATCH', `/admin/stores/${albany.store.id}`, { notifyEmail: 'albany@example.com' }));
  await chain.sendMail();
  assert.deepEqual([chain.mail.messages.length, await statusOf(fremantle)], [6, { state: 'working' }]);
});
