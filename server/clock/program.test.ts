import assert from 'node:assert/strict';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test, type TestContext } from 'node:test';
import { DAY } from '@storelog/domain/time';
import { ADMIN, storeDueNow, storelog } from '../testing/built';
import { succeeded } from '../testing/client';
import { eventually, readingAt, scratchFolder, verdictOf, visitAt } from '../testing/testStore';

const YEAR = 365 * DAY;

/** Nothing in the program can set its clock, so Node loads this first. */
const SHIM = `const { now } = Date; Date.now = () => now() + Number(require('fs').readFileSync('clock-error'));`;

async function startProgram(t: TestContext) {
  const folder = scratchFolder();
  const setClockError = (ms: number) => writeFileSync(join(folder, 'clock-error'), String(ms));
  setClockError(0);
  writeFileSync(join(folder, 'shim.cjs'), SHIM);
  const program = storelog(t, folder, { NODE_OPTIONS: '--require ./shim.cjs' });
  await program.run(['admin', ADMIN.login], ADMIN.password);
  let server = await program.serve();
  const { token, date, slotIds } = await storeDueNow(server.call, 1);
  return {
    date,
    slotId: slotIds[0],
    setClockError,
    tablet: (method: string, path: string, body?: object) => succeeded(server.call(method, path, { token, body })),
    health: async () => verdictOf(await server.call('GET', '/health')),
    logs: (line: RegExp) => eventually(`it logs ${line}`, () => line.test(server.output.stderr)),
    async restart(clockError: number, ...flags: string[]) {
      await server.stop();
      setClockError(clockError);
      server = await program.serve(...flags);
    },
  };
}

test('the built server recovers from a start a year ahead, by itself unless something arrived', async (t) => {
  const { date, slotId, tablet, health, logs, restart } = await startProgram(t);
  await restart(YEAR);
  await logs(/"missed":36\d/);
  await restart(0);
  await logs(/Swept/);
  assert.deepEqual(await tablet('GET', `/checks?date=${date}`), []);
  assert.equal((await tablet('PUT', `/checks/${slotId}`, readingAt(Date.now()))).wasMissed, false);

  await restart(YEAR);
  await tablet('POST', '/visits', visitAt(Date.now() + YEAR));
  await restart(0);
  assert.equal(await health(), '503 unavailable');
  await restart(0, '--clock-is-right');
  const [visit] = await tablet('GET', '/visits?onSite=true');
  assert.ok(visit.inAt <= Date.now());
});

test('a server that started a year behind takes back a restore’s visits once its clock is right', async (t) => {
  const { tablet, health, restart, setClockError } = await startProgram(t);
  const lost = { ...visitAt(Date.now()).public, cardExpired: false, erased: false, emailStatus: 'sent' };
  await restart(-YEAR);
  assert.equal(await health(), '503 unavailable');
  setClockError(0);
  assert.equal((await tablet('POST', '/visits/restored', lost)).inAt, lost.inAt);
});
