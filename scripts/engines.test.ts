import assert from 'node:assert/strict';
import { test } from 'node:test';
import { intersects, minVersion, subset } from 'semver';
import { packages } from '../package-lock.json';
import { dependencies, engines } from '../package.json';

// Some packages ask for Node 22 in a minor release, so the lockfile holds them back. `content-disposition` needs an
// override, since the last `@fastify/static` to allow version 2 lacks later path checks. Only `reply.download` uses it.
test('every Node version that the package allows is one that its dependencies allow', () => {
  // `subset` cannot join neighbouring ranges, as in `24.x || 25.x`, so each major version is tried alone.
  const majors = Array.from({ length: 40 }, (_, major) => `${major}.x`);
  const allowed = engines.node
    .split('||')
    .flatMap((range) => majors.filter((major) => intersects(range, major)).map((major) => `${range} ${major}`));
  const stricter = Object.entries(packages)
    .map(([path, locked]) => [path.replace('node_modules/', ''), locked.engines?.node])
    .filter(([, theirs]) => theirs && !allowed.every((ours) => subset(ours, theirs)));
  assert.deepEqual(stricter, []);
});

// An installed package has no lockfile. csv-stringify 6.6, for one, writes the number −18.5 as text.
test('the package allows no dependency that is older than the one it is tested with', () => {
  const older = Object.entries(dependencies).filter(
    ([name, range]) => minVersion(range).version !== packages[`node_modules/${name}`].version,
  );
  assert.deepEqual(older, []);
});
