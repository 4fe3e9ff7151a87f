import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { startChain } from '../../../../server/testing/harness';
import { releasedDatabase } from '../../../../server/testing/released';
import storedRows from '../fixtures/queue-0.1.0.json';
import { signIn } from '../session/signIn';
import { memoryDisk } from '../testing/memoryDisk';
import { steppedTablet } from '../testing/steppedTablet';
import { at, SIGNATURE, VISITOR } from '../testing/testTablets';

// The rows are as release 0.1.0 stored them, one of each kind, for the store in that release's database fixture.
const TUESDAY = '2026-10-27';

test('a queue stored by release 0.1.0 is delivered whole', async (t) => {
  const now = () => at('08:00', '2026-10-28');
  const chain = await startChain({ now, file: releasedDatabase() });
  t.after(chain.close);
  const disk = memoryDisk();
  for (const [key, row] of Object.entries(storedRows)) disk.rows.set(key, row);
  const tablet = steppedTablet({
    disk,
    copies: { durable: memoryDisk(), spare: disk },
    secureStore: memoryDisk(),
    baseUrl: chain.url,
    deviceId: 'tablet',
    now,
    uptime: now,
    newId: randomUUID,
  });
  await tablet.ready;
  await tablet.store.dispatch(signIn({ login: 'fremantle', password: 'store password' }));
  await tablet.tick();
  await tablet.persistor.flush();
  assert.deepEqual(disk.queueKeys(), []);

  const read = async (path) => (await chain.call('GET', path, chain.admin)).body;
  const { checks, cleaning, visits } = await read(`/day?storeId=fremantle&date=${TUESDAY}`);
  assert.deepEqual(
    checks.map((check) => [check.status, check.valueC, check.staffName, check.correctiveAction, check.loggedAt]),
    [
      ['done', 6.5, '美玲', 'Closed the door', at('09:30', TUESDAY)],
      ['missed', null, null, null, null],
    ],
  );
  assert.deepEqual([cleaning[0].doneBy, cleaning[0].doneAt], ['Sam', at('10:15', TUESDAY)]);
  const visit = await read(`/admin/visits/${visits.find(({ name }) => name === VISITOR.name).id}`);
  assert.deepEqual(
    [visit.public.name, visit.public.inAt, visit.public.outAt, visit.private.phone, visit.private.signatureSvg],
    [VISITOR.name, at('11:00', TUESDAY), at('11:45', TUESDAY), VISITOR.phone, SIGNATURE],
  );
  const [unfinished] = await read(`/admin/set-aside?storeId=fremantle&date=${TUESDAY}`);
  assert.deepEqual([unfinished.reason, unfinished.sent.valueC], ['note_required', 9.5]);
});
