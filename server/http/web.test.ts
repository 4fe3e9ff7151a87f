import assert from 'node:assert/strict';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { gzipSync } from 'node:zlib';
import { startTestStore, scratchFolder, verdictOf } from '../testing/testStore';

const BUNDLE = 'index-0123456789abcdef0123456789abcdef.js';

test('the web build is served with hashed files cached for good, and the page and its worker never', async (t) => {
  const webRoot = scratchFolder();
  for (const name of ['index.html', 'sw.js', BUNDLE]) writeFileSync(join(webRoot, name), name);
  writeFileSync(join(webRoot, `${BUNDLE}.gz`), gzipSync(BUNDLE));
  const { chain } = await startTestStore(t, { webRoot });
  const served = async (path: string) => {
    const { body, headers } = await chain.call('GET', path);
    return [body, headers['cache-control'], headers['content-encoding']];
  };
  assert.deepEqual(await served('/'), ['index.html', 'no-store', undefined]);
  assert.deepEqual(await served('/sw.js'), ['sw.js', 'no-store', undefined]);
  assert.deepEqual(await served(`/${BUNDLE}`), [BUNDLE, 'public, max-age=31536000, immutable', 'gzip']);
  assert.equal(verdictOf(await chain.call('GET', '/missing.js')), '404 not_found');
});
