import { z } from 'zod/v3';
import { admin, adminCreateBody, adminEditBody, adminParams } from '../admins';
import { changePage } from '../changes';
import { asText } from '../fields';
import { storeIdRule } from '../setup';
import { tabletSignIn } from '../tablets';
import type { RouteTable } from './definition';
import { idParams } from './inputs';

const changesQuery = z.object({
  storeId: storeIdRule.optional().describe("Without it, the chain's, where a change to many is one item"),
  after: asText('after')
    .regex(/^\d{1,15}$/, 'after must be the next of an earlier page')
    .optional(),
});
export type ChangesQuery = z.output<typeof changesQuery>;

export const ADMIN_ROUTES = {
  'GET /admin/admins': { summary: 'Every admin, in order of email', access: 'admin', answer: admin.array() },
  'POST /admin/admins': { summary: 'Add an admin', access: 'admin', body: adminCreateBody, answer: admin },
  'PATCH /admin/admins/:email': {
    summary: "Change an admin's password, which ends their sign-ins, or their emails. What is left out stays as it is",
    access: 'admin',
    params: adminParams,
    body: adminEditBody,
    answer: admin,
  },
  'DELETE /admin/admins/:email': {
    summary: 'Remove an admin, with their sign-ins and unsent emails. The last one cannot be removed',
    access: 'admin',
    params: adminParams,
    status: 204,
  },
  'GET /admin/tablets': {
    summary: "A store's sign-ins, oldest first",
    access: 'admin',
    query: z.object({ storeId: storeIdRule }),
    answer: tabletSignIn.array(),
  },
  'DELETE /admin/tablets/:id': {
    summary: "End one of a store's sign-ins. The tablet keeps what it has not sent",
    access: 'admin',
    params: idParams,
    status: 204,
  },
  'GET /admin/changes': {
    summary: 'What admins have changed, 50 at a time',
    access: 'admin',
    query: changesQuery,
    answer: changePage,
  },
} satisfies RouteTable;
