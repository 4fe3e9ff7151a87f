import assert from 'node:assert/strict';
import { test } from 'node:test';
import { intersects, subset } from 'semver';
import { packages } from '../package-lock.json';
import { engines } from '../package.json';

// These ask for Node 22 or 22.18, though what depends on them does not. The first two come with Fastify and its
// plugins, and load in the server's tests. The others serve only ESLint's cache.
const ASK_FOR_MORE = ['content-disposition', 'cookie', 'hashery', 'hookified', 'qified'];

test('every Node version that the package allows is one that its dependencies allow', () => {
  // `subset` cannot join neighbouring ranges, as in `24.x || 25.x`, so each major version is tried alone.
  const majors = Array.from({ length: 40 }, (_, major) => `${major}.x`);
  const allowed = engines.node
    .split('||')
    .flatMap((range) => majors.filter((major) => intersects(range, major)).map((major) => `${range} ${major}`));
  const stricter = Object.entries(packages)
    .map(([path, locked]) => [path.replace('node_modules/', ''), locked.engines?.node])
    .filter(
      ([name, theirs]) => theirs && !ASK_FOR_MORE.includes(name) && !allowed.every((ours) => subset(ours, theirs)),
    );
  assert.deepEqual(stricter, []);
});
