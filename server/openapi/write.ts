import { writeFile } from 'node:fs/promises';
import { format, resolveConfig } from 'prettier';
import { OPENAPI_FILE, openApiDocument } from './document';

async function writeOpenApi(): Promise<void> {
  const json = JSON.stringify(openApiDocument());
  await writeFile(OPENAPI_FILE, await format(json, { ...(await resolveConfig(OPENAPI_FILE)), parser: 'json' }));
}

void writeOpenApi();
