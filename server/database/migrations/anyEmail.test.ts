import assert from 'node:assert/strict';
import { test, type TestContext } from 'node:test';
import { DAY } from '@storelog/domain/time';
import { releasedDatabase, startUpgraded } from '../../testing/released';
import { perth } from '../../testing/testStore';

const VISIT_ID = '16dc6437-b712-4da5-a998-d5cd08a7e7f4';
const ARRIVED_AT = perth('09:30');

async function emailAfterUpgradeAt(t: TestContext, now: number) {
  const chain = await startUpgraded(t, releasedDatabase(), now);
  await chain.sendMail();
  await chain.restart();
  await chain.sendMail();
  const { emailStatus, emailError } = (await chain.call('GET', `/admin/visits/${VISIT_ID}`, chain.admin)).body.public;
  return [emailStatus, emailError, chain.mail.ofKind('visit').map(({ messageId, subject }) => [messageId, subject])];
}

test('an unsent email of release 0.1.0 goes once, under the Message-ID of its earlier attempts', async (t) => {
  assert.deepEqual(await emailAfterUpgradeAt(t, ARRIVED_AT + 7 * DAY - 1), [
    'sent',
    null,
    [[`<visit-${VISIT_ID}@storelog.invalid>`, 'Visitor at Fremantle: Priya Raman']],
  ]);
});

test('an unsent email of release 0.1.0 keeps its age and its last reason', async (t) => {
  assert.deepEqual(await emailAfterUpgradeAt(t, ARRIVED_AT + 7 * DAY), [
    'failed',
    'Given up after 7 days. The mail server refused it (451).',
    [],
  ]);
});
