import assert from 'node:assert/strict';
import { test } from 'node:test';
import { planImport } from '@storelog/domain/storeList/plan';
import { resultsOf, startRun } from '@storelog/domain/storeList/run';
import { ADMIN, storeDueNow, storelog } from '../testing/built';
import { succeeded, tokenFor } from '../testing/client';
import { eventually, scratchFolder } from '../testing/testStore';

const STORES = Array.from({ length: 20 }, (_, index) => ({ number: index + 1, name: `Springfield ${index % 3}` }));
const CHOICES = { evenHandedOver: false, withoutNamesakes: false, asOtherStores: false };

test('a server killed in the middle of an import leaves only whole stores, and another run finishes the list', async (t) => {
  const program = storelog(t, scratchFolder());
  await program.run(['admin', ADMIN.login], ADMIN.password);
  let server = await program.serve();
  const { store: model, adminToken: token } = await storeDueNow(server.call, 5);
  const read = (path: string) => succeeded(server.call('GET', path, { token }));

  async function send(runId: string) {
    const plan = planImport({ stores: STORES, leftOut: [] }, await read('/admin/import'), CHOICES);
    const settings = { ...CHOICES, runId, timeZone: 'UTC', notifyEmail: 'office@example.com' };
    const run = startRun(plan, settings, () => `password ${runId}`);
    await succeeded(
      server.call('POST', '/admin/import', { token, body: { runId, copyFrom: model.id, stores: run.rows } }),
    );
    return run;
  }

  for (const made of [3, 9]) {
    const sending = send(`killed-at-${made}`).catch(() => null);
    await eventually('stores are being made', async () => (await read('/admin/import')).length > made);
    await server.stop('SIGKILL');
    await sending;
    server = await program.serve();
  }

  const run = await send('last');
  const known = await read('/admin/import');
  assert.equal(known.length, STORES.length + 1);
  for (const { store, password } of resultsOf(run, known)) {
    const units = await server.call('GET', '/units', { token: await tokenFor(server.call, store!.id, password!) });
    assert.equal(units.body.length, 5);
  }
});
