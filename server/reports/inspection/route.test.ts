import assert from 'node:assert/strict';
import { once } from 'node:events';
import { test } from 'node:test';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { perth, startTestStore } from '../../testing/testStore';

const YEAR = '/report?from=2026-10-26&to=2027-10-25';

test('a report that fails half way is logged, and cannot be taken for a whole one', async (t) => {
  const { chain, clock, tablet } = await startTestStore(t);
  clock.now = perth('08:00', '2027-05-01');
  await chain.sweep();
  // The chart is drawn after the first of half a year's missed checks have gone out.
  chain.server().app.server.once('request', (_, response) => {
    t.mock.method(Number.prototype, 'toFixed', () => (response.headersSent ? assert.fail('No chart') : '0.0'));
  });
  await assert.rejects(tablet('GET', YEAR, undefined, { 'accept-encoding': 'identity' }));
  assert.ok(chain.logs.some((line) => line.includes('A file failed half way') && line.includes('"/report"')));
});

test('a report stops reading the log when its reader has gone', async (t) => {
  const { chain, token } = await startTestStore(t);
  const { app, context } = chain.server();
  const reads = t.mock.method(context.database.queries, 'selectFrom').mock;
  const daysRead = () => reads.calls.filter(({ arguments: [table] }) => table === 'entries').length / 2;
  const reader = new AbortController();
  const arrived = once(app.server, 'request');
  const asked = fetch(chain.url + YEAR, { headers: { authorization: `Bearer ${token}` }, signal: reader.signal });
  const [, response] = await arrived;
  while (daysRead() === 0) await nextTurn();

  reader.abort();
  await Promise.all([assert.rejects(asked), once(response, 'close')]);
  const readByThen = daysRead();
  for (let turns = 0; turns < 100; turns++) await nextTurn();
  assert.ok(readByThen < 300 && daysRead() <= readByThen + 5, `${readByThen} days, and then ${daysRead()}`);
  assert.ok(!chain.logs.some((line) => line.includes('failed')));
});
