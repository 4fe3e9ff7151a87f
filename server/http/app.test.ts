import assert from 'node:assert/strict';
import { once } from 'node:events';
import { writeFileSync } from 'node:fs';
import { connect } from 'node:net';
import { join } from 'node:path';
import { Readable } from 'node:stream';
import { test, type TestContext } from 'node:test';
import { callerAt } from '../testing/client';
import { MONDAY, scratchFolder, startTestStore, verdictOf } from '../testing/testStore';
import { buildApp } from './app';
import { route, type Route } from './route';

/** The address of a server whose one route has this handler. */
async function serving(t: TestContext, handle: Route['handle']) {
  const { chain } = await startTestStore(t);
  const app = await buildApp(chain.server().context, [route('GET /health', handle)], assert.fail, {});
  t.after(() => (app.server.closeAllConnections(), app.close()));
  return app.listen({ host: '127.0.0.1', port: 0 });
}

test('a document has the whole policy, whether it is a file of the web build or an answer of the API', async (t) => {
  const webRoot = scratchFolder();
  for (const name of ['index.html', 'sw.js', 'icon.svg']) writeFileSync(join(webRoot, name), name);
  const { chain } = await startTestStore(t, { webRoot });
  const report = await serving(t, async ({ reply }) => (reply.type('text/html'), '<h1>Report</h1>'));
  const files = ['/', '/sw.js', '/icon.svg'].map((path) => chain.call('GET', path));
  for (const { headers } of await Promise.all([...files, callerAt(report)('GET', '/health')])) {
    assert.match(headers['content-security-policy'], /default-src 'self'.*frame-ancestors 'none'/);
    assert.doesNotMatch(headers['content-security-policy'], /upgrade-insecure-requests/);
    assert.deepEqual(
      [headers['x-content-type-options'], headers['x-frame-options'], headers['referrer-policy']],
      ['nosniff', 'DENY', 'no-referrer'],
    );
  }
});

test('data is never stored, sniffed, embedded elsewhere or fetched without TLS again, and has no policy', async (t) => {
  const { office, store } = await startTestStore(t);
  const csv = `/admin/export/checks.csv?storeId=${store.id}&from=${MONDAY}&to=${MONDAY}`;
  for (const path of ['/health', '/nowhere', '/stamps', csv]) {
    const { headers } = await office('GET', path);
    assert.equal(headers['cache-control'], 'no-store');
    assert.equal(headers['x-content-type-options'], 'nosniff');
    assert.equal(headers['cross-origin-resource-policy'], 'same-origin');
    assert.equal(headers['strict-transport-security'], 'max-age=31536000');
    assert.equal(headers['content-security-policy'], undefined);
  }
});

test('an answer with no news takes under 450 bytes, which keeps an idle tablet under 5 MB a day', async (t) => {
  const { hostname, port } = new URL(await serving(t, async () => null));
  const socket = connect(Number(port), hostname);
  socket.write('GET /health HTTP/1.1\r\nHost: storelog\r\nAccept-Encoding: gzip\r\n\r\n');
  const [answer] = await once(socket, 'data');
  socket.destroy();
  assert.match(String(answer), /^HTTP\/1.1 200 .*application\/json.*\r\n\r\nnull$/s);
  assert.ok(answer.length < 450, `${answer.length} bytes`);
});

test('a long answer and a CSV file are compressed for a client that asks', async (t) => {
  const { chain, store } = await startTestStore(t);
  await chain.createTask(store.id, { name: 'Floors', method: 'Scrub. '.repeat(500) });
  for (const path of ['/tasks?', `/admin/export/checks.csv?from=${MONDAY}&to=${MONDAY}&`]) {
    const answers = await Promise.all(
      ['gzip, deflate, br, zstd', 'gzip, deflate', 'identity', 'gzip;q=0'].map((accepted) =>
        chain.call('GET', `${path}storeId=${store.id}`, { ...chain.admin, headers: { 'accept-encoding': accepted } }),
      ),
    );
    assert.deepEqual(
      answers.map(({ headers }) => headers['content-encoding']),
      ['br', 'gzip', undefined, undefined],
    );
    for (const { body } of answers) assert.deepEqual(body, answers.at(-1).body);
  }
});

test('a file that fails before its first byte gets a failure that can be read', async (t) => {
  const broken = () =>
    new Readable({
      read() {
        this.destroy(new Error('The database is down'));
      },
    });
  const url = await serving(t, async ({ reply }) => (reply.type('text/csv'), broken()));
  assert.equal(verdictOf(await callerAt(url)('GET', '/health')), '503 unavailable');
});

test('a file that fails half way cannot be mistaken for a whole one', async (t) => {
  const file = new Readable({ read() {} });
  file.push('Store,Date,Unit\r\n');
  const response = await fetch(`${await serving(t, async ({ reply }) => (reply.type('text/csv'), file))}/health`);
  file.destroy(new Error('The database is down'));
  await assert.rejects(response.text());
});
