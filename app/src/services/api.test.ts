import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { test } from 'node:test';
import { createApi } from './api';

test('a timeout and a broken connection read alike, since Android cannot tell them apart', async (t) => {
  const server = createServer((request) => request.url === '/broken' && request.socket.destroy());
  await once(server.listen(0, '127.0.0.1'), 'listening');
  t.after(() => server.close());
  const call = createApi({ baseUrl: `http://127.0.0.1:${server.address().port}`, onContact() {} });

  const slow = await call({ url: '/slow', timeout: 20 }).catch((fault) => fault);
  const broken = await call({ url: '/broken' }).catch((fault) => fault);

  assert.deepEqual([slow.code, slow.message], ['unreachable', broken.message]);
  assert.match(slow.message, /No answer.*needs a connection.*try again/);
});
