import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startAlertStore } from '../testing/alertStore';
import { startChain } from '../testing/harness';
import { freshDatabase, POSTGRES_URL } from '../testing/postgres';
import { perth } from '../testing/testStore';

const onPostgres = { skip: !POSTGRES_URL && 'needs npm run test:postgres' };

test('two servers that take readings, sweep and send together send each email once', onPostgres, async (t) => {
  const { url: databaseUrl, drop } = await freshDatabase();
  const { chain: one, clock, unit, token, read } = await startAlertStore(t, { databaseUrl });
  const two = await startChain({ now: () => clock.now, databaseUrl, mail: { url: one.mail.url } });
  t.after(two.close);
  t.after(drop);
  const both = (work) => Promise.all([one, two].map(work));
  const broken = { kind: 'extra', unitId: unit.id, noReading: 'out_of_order', correctiveAction: 'Emptied it' };
  const body = { ...broken, submissionId: 'other', deviceId: 'other', staffName: 'Bo', at: clock.now };

  one.mail.refuse();
  await Promise.all([read('out_of_order'), two.call('POST', '/entries', { token, body })]);
  for (const now of [perth('10:00'), perth('07:00', '2026-10-27')]) {
    clock.now = now;
    await both((chain) => chain.sweep());
  }
  await both((chain) => chain.sendMail());
  assert.equal((await two.call('GET', '/admin/mail', two.admin)).body.waiting, 4);

  one.mail.accept();
  for (let rounds = 0; rounds < 2; rounds++) {
    await both((chain) => chain.sweep());
    await both((chain) => chain.sendMail());
  }
  assert.deepEqual(one.mail.messages.map(({ subject }) => subject.split(' ')[0]).sort(), [
    'Digest',
    'Missed',
    'Unsafe',
    'Urgent',
  ]);
});
