import { z } from 'zod/v3';
import { page, stamps } from '../log';
import type { RouteTable } from './definition';
import { periodQuery, storeQuery } from './inputs';

const after = z.string().max(100).optional().describe('The `stamp` of the last answer');

export const SYNC_ROUTES = {
  'GET /stamps': {
    summary: "A store's stamps. With `after`, it waits for a change, and gives null if none comes",
    access: 'signed_in',
    query: storeQuery.extend({ after }),
    answer: stamps.nullable(),
  },
  'GET /admin/stamp': {
    summary: 'One stamp for the whole chain. With `after`, it waits for a change, and gives null if none comes',
    access: 'admin',
    query: z.object({ after }),
    answer: z.object({ stamp: z.string() }).nullable(),
  },
  'GET /log': {
    summary: "A page of a store's log: a day's or a week's entries and missed marks, and everyone who was on site",
    access: 'signed_in',
    query: periodQuery,
    answer: page.extend({ stamp: z.string() }),
  },
} satisfies RouteTable;
