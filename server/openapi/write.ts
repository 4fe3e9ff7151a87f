import { writeFile } from 'node:fs/promises';
import { format, resolveConfig } from 'prettier';
import { contextFor } from '../context';
import { openDatabase } from '../database/open';
import { IN_MEMORY } from '../database/sqlite';
import { apiRoutes } from '../routes';
import { StampWatch } from '../sync/StampWatch';
import { Outbox } from '../visits/Outbox';
import { OPENAPI_FILE, openApiDocument } from './document';

async function writeOpenApi(): Promise<void> {
  const context = contextFor(await openDatabase({ file: IN_MEMORY }), Date.now, process.stderr);
  const routes = apiRoutes(context, new Outbox(context, undefined), new StampWatch(context.database.queries));
  const json = JSON.stringify(openApiDocument(routes));
  await writeFile(OPENAPI_FILE, await format(json, { ...(await resolveConfig(OPENAPI_FILE)), parser: 'json' }));
}

void writeOpenApi();
