import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { startTestStore } from '../testing/testStore';
import { OPENAPI_FILE, openApiDocument } from './document';

test('the committed OpenAPI document is current', async (t) => {
  const { chain } = await startTestStore(t);
  const current = JSON.parse(JSON.stringify(openApiDocument(chain.server().routes)));
  assert.deepEqual(JSON.parse(readFileSync(OPENAPI_FILE, 'utf8')), current, 'Run: npm run openapi');
});
