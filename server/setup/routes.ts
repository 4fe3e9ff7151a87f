import { withZoneOffsets } from '@storelog/domain/setup';
import type { Context } from '../context';
import { route, setupFor, type Route } from '../http/route';
import { createStore, editStore } from './stores';
import { storeSummaries } from './summaries';
import { createTask, createUnit, editTask, editUnit } from './unitsAndTasks';

export function setupRoutes(context: Context): Route[] {
  return [
    route('GET /store', async ({ caller, query }) =>
      withZoneOffsets((await setupFor(context, caller, query.storeId)).store, context.now()),
    ),
    route('GET /units', async ({ caller, query }) => (await setupFor(context, caller, query.storeId)).units),
    route('GET /tasks', async ({ caller, query }) => (await setupFor(context, caller, query.storeId)).tasks),
    route('GET /admin/stores', () => storeSummaries(context)),
    route('POST /admin/stores', ({ body }) => createStore(context, body)),
    route('PATCH /admin/stores/:id', ({ params, body }) => editStore(context, params.id, body)),
    route('POST /admin/units', ({ body }) => createUnit(context, body)),
    route('PATCH /admin/units/:id', ({ params, body }) => editUnit(context, params.id, body)),
    route('POST /admin/tasks', ({ body }) => createTask(context, body)),
    route('PATCH /admin/tasks/:id', ({ params, body }) => editTask(context, params.id, body)),
  ];
}
