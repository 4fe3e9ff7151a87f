import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { startChain } from '../../../../server/testing/harness';
import { releasedDatabase } from '../../../../server/testing/released';
import secondBrowser from '../fixtures/browser-0.2.0.json';
import firstQueue from '../fixtures/queue-0.1.0.json';
import secondQueue from '../fixtures/queue-0.2.0.json';
import { signIn } from '../session/signIn';
import { memoryDisk } from '../testing/memoryDisk';
import { steppedTablet } from '../testing/steppedTablet';
import { at, SIGNATURE, VISITOR } from '../testing/testTablets';

// The rows are as each release stored them, one of each kind, for the store in that release's database fixture.
const TUESDAY = '2026-10-27';

/** Today's tablet on those rows, and today's server on that release's database. */
async function startUpgraded(t, release, rows, now) {
  const chain = await startChain({ now, file: releasedDatabase(release) });
  t.after(chain.close);
  const [disk, secureStore] = [memoryDisk(), memoryDisk()];
  for (const key in rows) (key.endsWith('session') ? secureStore : disk).rows.set(key, rows[key]);
  const tablet = steppedTablet({
    disk,
    copies: { durable: memoryDisk(), spare: disk },
    secureStore,
    baseUrl: chain.url,
    deviceId: 'tablet',
    now,
    uptime: now,
    newId: randomUUID,
  });
  t.after(tablet.stop);
  await tablet.ready;
  return {
    ...tablet.store,
    read: async (path) => (await chain.call('GET', path, chain.admin)).body,
    async deliver() {
      await tablet.tick();
      await tablet.persistor.flush();
      assert.deepEqual(disk.queueKeys(), []);
    },
  };
}

async function assertVisitArrived(read, id) {
  const visit = await read(`/admin/visits/${id}`);
  assert.deepEqual(
    [visit.public.name, visit.public.inAt, visit.public.outAt, visit.private.phone, visit.private.signatureSvg],
    [VISITOR.name, at('11:00', TUESDAY), at('11:45', TUESDAY), VISITOR.phone, SIGNATURE],
  );
}

test('a queue stored by release 0.1.0 is delivered whole', async (t) => {
  const { dispatch, deliver, read } = await startUpgraded(t, '0.1.0', firstQueue, () => at('08:00', '2026-10-28'));
  await dispatch(signIn({ login: 'fremantle', password: 'store password' }));
  await deliver();

  const { checks, cleaning, visits } = await read(`/day?storeId=fremantle&date=${TUESDAY}`);
  assert.deepEqual(
    checks.map((check) => [check.status, check.valueC, check.staffName, check.correctiveAction, check.loggedAt]),
    [
      ['done', 6.5, '美玲', 'Closed the door', at('09:30', TUESDAY)],
      ['missed', null, null, null, null],
    ],
  );
  assert.deepEqual([cleaning[0].doneBy, cleaning[0].doneAt], ['Sam', at('10:15', TUESDAY)]);
  await assertVisitArrived(read, visits.find(({ name }) => name === VISITOR.name).id);
  const [unfinished] = await read(`/admin/set-aside?storeId=fremantle&date=${TUESDAY}`);
  assert.deepEqual([unfinished.reason, unfinished.sent.valueC], ['note_required', 9.5]);
});

test('what release 0.2.0 kept beside its queue opens whole, before any connection', async (t) => {
  const { getState } = await startUpgraded(t, '0.2.0', secondBrowser, () => at('14:11', TUESDAY));
  const { session, setup, names, noteDraft, chime } = getState();
  assert.equal(session.current?.login, 'fremantle');
  assert.deepEqual(setup.current, JSON.parse(JSON.parse(secondBrowser['storelog.setup.fremantle']).current));
  assert.deepEqual(
    [names.recent, noteDraft.correctiveAction, chime.memory.mutedOn],
    [['Sam', '美玲'], 'Moved the', TUESDAY],
  );
});

test('a queue stored by release 0.2.0 is delivered whole, under the sign-in that it stored', async (t) => {
  const rows = { ...secondBrowser, ...secondQueue };
  const { deliver, read } = await startUpgraded(t, '0.2.0', rows, () => at('08:00', '2026-10-28'));
  await deliver();

  const entries = await read(`/entries?storeId=fremantle&date=${TUESDAY}`);
  const said = ({ valueC, noReading, correctiveAction, reason }) =>
    [valueC, noReading, correctiveAction, reason].filter(Boolean).join(', ');
  assert.deepEqual(
    entries.map((entry) => [entry.at, entry.kind, entry.staffName, said(entry), entry.setAside]).sort(),
    [
      // This one, and the first visit, are being given back after a restore.
      [at('09:10', TUESDAY), 'reading', 'Sam', 'not_in_use', null],
      [at('09:30', TUESDAY), 'reading', '美玲', '65, Closed the door', null],
      [at('09:35', TUESDAY), 'correction', 'Sam', '6.5, Closed the door, Typing slip', null],
      [at('10:05', TUESDAY), 'extra', 'Sam', '3.5', null],
      [at('10:15', TUESDAY), 'cleaning', 'Sam', '', null],
      [at('10:15', TUESDAY), 'cleaning', 'Sam', '', null],
      [at('10:20', TUESDAY), 'could_not_do', 'Sam', 'No degreaser', null],
      [at('10:20', TUESDAY), 'undo', 'Sam', '', null],
      [at('14:10', TUESDAY), 'reading', 'Sam', '9.5', 'note_required'],
    ],
  );
  const [, restored, { id }] = await read(`/visits?storeId=fremantle&date=${TUESDAY}`);
  assert.deepEqual([restored.name, restored.inAt, restored.restored], ['Kim Doyle', at('09:10', TUESDAY), true]);
  await assertVisitArrived(read, id);
});
