import { handoverBody, importBody, importOutcome, knownStore } from '../imports';
import type { RouteTable } from './definition';

export const IMPORT_ROUTES = {
  'GET /admin/import': {
    summary: 'Every store, with what an import knows of it',
    access: 'admin',
    answer: knownStore.array(),
  },
  'POST /admin/import': {
    summary: 'Make closed stores from some rows of a list. It is safe to repeat',
    access: 'admin',
    body: importBody,
    answer: importOutcome.array(),
  },
  'POST /admin/import/handover': {
    summary: "Note that a run's passwords have been saved, so that later runs leave them alone",
    access: 'admin',
    body: handoverBody,
    status: 204,
  },
} satisfies RouteTable;
