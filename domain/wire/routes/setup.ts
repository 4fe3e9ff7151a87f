import { z } from 'zod/v3';
import { LIMITS } from '../fields';
import {
  manyAdded,
  manyChanged,
  manyStoresBody,
  manyTasksBody,
  manyUnitsBody,
  taskForManyBody,
  unitForManyBody,
} from '../many';
import {
  storeCreateBody,
  storeEditBody,
  storeIdRule,
  taskCreateBody,
  taskEditBody,
  unitCreateBody,
  unitEditBody,
} from '../setup';
import { cleaningTask, store, storeSummary, unit } from '../setupAnswers';
import type { RouteTable } from './definition';
import { idParams, storeQuery } from './inputs';

const OF_MANY = { access: 'admin', bodyLimit: LIMITS.manyRequestBytes } as const;

export const SETUP_ROUTES = {
  'GET /store': {
    summary: 'The store, with its history and zone offsets',
    access: 'signed_in',
    query: storeQuery,
    answer: store,
  },
  'GET /units': {
    summary: "A store's units in order, archived ones too",
    access: 'signed_in',
    query: storeQuery,
    answer: unit.array(),
  },
  'GET /tasks': {
    summary: "A store's tasks in order, archived ones too",
    access: 'signed_in',
    query: storeQuery,
    answer: cleaningTask.array(),
  },
  'GET /admin/stores': {
    summary: "Every store, with today's counts",
    access: 'admin',
    answer: storeSummary.array(),
  },
  'POST /admin/stores': {
    summary: 'Create a store and its sign-in',
    access: 'admin',
    body: storeCreateBody,
    answer: store,
  },
  'PATCH /admin/stores/:id': {
    summary: 'Edit, close or reopen a store',
    access: 'admin',
    params: z.object({ id: storeIdRule }),
    body: storeEditBody,
    answer: store,
  },
  'POST /admin/units': {
    summary: 'Create a unit',
    access: 'admin',
    body: unitCreateBody,
    answer: unit,
  },
  'PATCH /admin/units/:id': {
    summary: 'Edit or archive a unit',
    access: 'admin',
    params: idParams,
    body: unitEditBody,
    answer: unit,
  },
  'POST /admin/tasks': {
    summary: 'Create a cleaning task',
    access: 'admin',
    body: taskCreateBody,
    answer: cleaningTask,
  },
  'PATCH /admin/tasks/:id': {
    summary: 'Edit or archive a cleaning task',
    access: 'admin',
    params: idParams,
    body: taskEditBody,
    answer: cleaningTask,
  },
  'PATCH /admin/stores': {
    summary: 'Edit, close or open many stores, all or none',
    ...OF_MANY,
    body: manyStoresBody,
    answer: manyChanged,
  },
  'PATCH /admin/units': {
    summary: 'Edit or archive many units, all or none',
    ...OF_MANY,
    body: manyUnitsBody,
    answer: manyChanged,
  },
  'PATCH /admin/tasks': {
    summary: 'Edit or archive many cleaning tasks, all or none',
    ...OF_MANY,
    body: manyTasksBody,
    answer: manyChanged,
  },
  'POST /admin/units/many': {
    summary: 'Add a unit to many stores, from its next slot',
    ...OF_MANY,
    body: unitForManyBody,
    answer: manyAdded,
  },
  'POST /admin/tasks/many': {
    summary: 'Add a cleaning task to many stores',
    ...OF_MANY,
    body: taskForManyBody,
    answer: manyAdded,
  },
} satisfies RouteTable;
