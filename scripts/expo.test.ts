import assert from 'node:assert/strict';
import { test } from 'node:test';

test("builds run offline, and the development server does not, so that Expo Go can see the developer's account", () => {
  delete process.env.EXPO_OFFLINE;
  const { BUILD_ENV, EXPO_ENV } = require('./expo');
  assert.deepEqual([BUILD_ENV.EXPO_OFFLINE, EXPO_ENV.EXPO_OFFLINE], ['1', undefined]);
});
