import assert from 'node:assert/strict';
import { test } from 'node:test';
import { succeeded, tokenFor } from '../testing/client';
import { assertAnswersAsThen, releasedDatabase, startUpgraded } from '../testing/released';
import { MONDAY, perth } from '../testing/testStore';
import answers from './fixtures/0.2.0.answers.json';

// Two days with every kind of entry, visit and trouble. The backup was made on the third, with two emails still to go.
const THEN = perth('08:55', '2026-10-27');

test('a database from release 0.2.0 sends only the emails that it owed, and gives the answers that it gave then', async (t) => {
  const chain = await startUpgraded(t, releasedDatabase('0.2.0'), THEN);
  await chain.sendMail();
  assert.deepEqual(chain.mail.messages.map(({ subject }) => subject?.split(':')[0]).sort(), [
    'Missed at Fremantle',
    'Visitor at Fremantle',
  ]);
  await assertAnswersAsThen(chain, answers);
});

test('a database from release 0.2.0 knows its passwords, visitors and resends, and takes new entries', async (t) => {
  const chain = await startUpgraded(t, releasedDatabase('0.2.0'), THEN);
  const admin = await tokenFor(chain.call, 'second@example.com', 'second password');
  const found = await succeeded(chain.call('POST', '/admin/visits/search', { token: admin, body: { text: 'marsh' } }));
  assert.deepEqual(
    found.map(({ name }) => name),
    ['Zoë Marsh'],
  );
  const fridge = await chain.createUnit('fremantle', { submissionId: 'fridge' });
  assert.equal(fridge.id, answers['/units?storeId=fremantle'][0].id);

  const token = await tokenFor(chain.call, 'fremantle', 'store password');
  const entries = () => succeeded(chain.call('GET', `/entries?date=${MONDAY}`, { token }));
  const before = await entries();
  const extra = before.find(({ kind }) => kind === 'extra');
  for (const body of [extra, { ...extra, submissionId: 'new' }]) {
    await succeeded(chain.call('POST', '/entries', { token, body }));
  }
  const after = await entries();
  assert.deepEqual([after.slice(0, -1), after.at(-1).submissionId], [before, 'new']);
});
