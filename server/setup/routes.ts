import { z } from 'zod/v3';
import { withZoneOffsets } from '@storelog/domain/setup';
import {
  storeCreateBody,
  storeEditBody,
  storeIdRule,
  taskCreateBody,
  taskEditBody,
  unitCreateBody,
  unitEditBody,
} from '@storelog/domain/wire/setup';
import type { Context } from '../context';
import { idParams, route, setupFor, storeQuery, type Route } from '../http/route';
import { createStore, editStore } from './stores';
import { storeSummaries } from './summaries';
import { createTask, createUnit, editTask, editUnit } from './unitsAndTasks';

export function setupRoutes(context: Context): Route[] {
  return [
    route({
      method: 'GET',
      url: '/store',
      summary: 'The store, with its history and zone offsets',
      access: 'signed_in',
      query: storeQuery,
      handle: async ({ caller, query }) =>
        withZoneOffsets((await setupFor(context, caller, query.storeId)).store, context.now()),
    }),
    ...(['units', 'tasks'] as const).map((part) =>
      route({
        method: 'GET',
        url: `/${part}`,
        summary: `A store's ${part} in order, archived ones too`,
        access: 'signed_in',
        query: storeQuery,
        handle: async ({ caller, query }) => (await setupFor(context, caller, query.storeId))[part],
      }),
    ),
    route({
      method: 'GET',
      url: '/admin/stores',
      summary: "Every store, with today's counts",
      access: 'admin',
      handle: () => storeSummaries(context),
    }),
    route({
      method: 'POST',
      url: '/admin/stores',
      summary: 'Create a store and its sign-in',
      access: 'admin',
      body: storeCreateBody,
      handle: ({ body }) => createStore(context, body),
    }),
    route({
      method: 'PATCH',
      url: '/admin/stores/:id',
      summary: 'Edit, close or reopen a store',
      access: 'admin',
      params: z.object({ id: storeIdRule }),
      body: storeEditBody,
      handle: ({ params, body }) => editStore(context, params.id, body),
    }),
    route({
      method: 'POST',
      url: '/admin/units',
      summary: 'Create a unit',
      access: 'admin',
      body: unitCreateBody,
      handle: ({ body }) => createUnit(context, body),
    }),
    route({
      method: 'PATCH',
      url: '/admin/units/:id',
      summary: 'Edit or archive a unit',
      access: 'admin',
      params: idParams,
      body: unitEditBody,
      handle: ({ params, body }) => editUnit(context, params.id, body),
    }),
    route({
      method: 'POST',
      url: '/admin/tasks',
      summary: 'Create a cleaning task',
      access: 'admin',
      body: taskCreateBody,
      handle: ({ body }) => createTask(context, body),
    }),
    route({
      method: 'PATCH',
      url: '/admin/tasks/:id',
      summary: 'Edit or archive a cleaning task',
      access: 'admin',
      params: idParams,
      body: taskEditBody,
      handle: ({ params, body }) => editTask(context, params.id, body),
    }),
  ];
}
