import type { Context } from '../context';
import { route, type Route } from '../http/route';
import { importStores, noteHandover } from './imports';
import { knownStores } from './knownStores';

export function importRoutes(context: Context): Route[] {
  return [
    route('GET /admin/import', () => knownStores(context.database.queries)),
    route('POST /admin/import', ({ caller, body }) => importStores(context, caller.login, body)),
    route('POST /admin/import/handover', ({ body }) => noteHandover(context, body.runId)),
  ];
}
