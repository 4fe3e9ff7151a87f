import { writeFile } from 'node:fs/promises';
import { format, resolveConfig } from 'prettier';
import { contextFor } from '../context';
import { IN_MEMORY, openSqlite } from '../database/sqlite';
import { apiRoutes } from '../routes';
import { Outbox } from '../visits/Outbox';
import { OPENAPI_FILE, openApiDocument } from './document';

async function writeOpenApi(): Promise<void> {
  const context = contextFor(await openSqlite(IN_MEMORY), Date.now, process.stderr);
  const json = JSON.stringify(openApiDocument(apiRoutes(context, new Outbox(context, undefined))));
  await writeFile(OPENAPI_FILE, await format(json, { ...(await resolveConfig(OPENAPI_FILE)), parser: 'json' }));
}

void writeOpenApi();
