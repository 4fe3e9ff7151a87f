import assert from 'node:assert/strict';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { DAY } from '@storelog/domain/time';
import { ADMIN, storeDueNow, storelog } from '../testing/built';
import { succeeded } from '../testing/client';
import { eventually, readingAt, scratchFolder, verdictOf, visitAt } from '../testing/testStore';

test('the built server recovers from a start with its clock a year ahead', async (t) => {
  const folder = scratchFolder();
  writeFileSync(join(folder, 'ahead.cjs'), `const { now } = Date; Date.now = () => now() + ${365 * DAY};`);
  const [right, ahead] = [storelog(t, folder), storelog(t, folder, { NODE_OPTIONS: '--require ./ahead.cjs' })];
  await right.run(['admin', ADMIN.login], ADMIN.password);
  let server = await right.serve();
  const { token, date, slotIds } = await storeDueNow(server.call, 1);
  const tablet = (method: string, path: string, body?: object) => succeeded(server.call(method, path, { token, body }));
  async function restart(program: typeof right, ...flags: string[]) {
    await server.stop();
    server = await program.serve(...flags);
  }

  await restart(ahead);
  await eventually('a year has been swept', () => /"missed":36\d/.test(server.output.stderr));
  await restart(right);
  await eventually('it has swept', () => server.output.stderr.includes('Swept'));
  assert.deepEqual(await tablet('GET', `/checks?date=${date}`), []);
  assert.equal((await tablet('PUT', `/checks/${slotIds[0]}`, readingAt(Date.now()))).wasMissed, false);

  await restart(ahead);
  await tablet('POST', '/visits', visitAt(Date.now() + 365 * DAY));
  await restart(right);
  assert.equal(verdictOf(await server.call('GET', '/health')), '503 unavailable');
  await restart(right, '--clock-is-right');
  const [visit] = await tablet('GET', '/visits?onSite=true');
  assert.ok(visit.inAt <= Date.now());
});
