import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { OPENAPI_FILE, openApiDocument } from './document';

test('the committed OpenAPI document is current', () => {
  const current = JSON.parse(JSON.stringify(openApiDocument()));
  assert.deepEqual(JSON.parse(readFileSync(OPENAPI_FILE, 'utf8')), current, 'Run: npm run openapi');
});
