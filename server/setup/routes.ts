import { withZoneOffsets } from '@storelog/domain/setup';
import type { Context } from '../context';
import { route, setupFor, type Route } from '../http/route';
import { addTaskToMany, addUnitToMany, changeStores, changeTasks, changeUnits } from './changeMany';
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
    route('POST /admin/stores', ({ caller, body }) => createStore(context, caller.login, body)),
    route('PATCH /admin/stores/:id', ({ caller, params, body }) => editStore(context, caller.login, params.id, body)),
    route('POST /admin/units', ({ caller, body }) => createUnit(context, caller.login, body)),
    route('PATCH /admin/units/:id', ({ caller, params, body }) => editUnit(context, caller.login, params.id, body)),
    route('POST /admin/tasks', ({ caller, body }) => createTask(context, caller.login, body)),
    route('PATCH /admin/tasks/:id', ({ caller, params, body }) => editTask(context, caller.login, params.id, body)),
    route('PATCH /admin/stores', ({ caller, body }) => changeStores(context, caller.login, body)),
    route('PATCH /admin/units', ({ caller, body }) => changeUnits(context, caller.login, body)),
    route('PATCH /admin/tasks', ({ caller, body }) => changeTasks(context, caller.login, body)),
    route('POST /admin/units/many', ({ caller, body }) => addUnitToMany(context, caller.login, body)),
    route('POST /admin/tasks/many', ({ caller, body }) => addTaskToMany(context, caller.login, body)),
  ];
}
