import { admin, adminEditBody, adminParams } from '../admins';
import type { RouteTable } from './definition';

export const ADMIN_ROUTES = {
  'GET /admin/admins': { summary: 'Every admin, in order of email', access: 'admin', answer: admin.array() },
  'PATCH /admin/admins/:email': {
    summary: 'Change which emails an admin gets. What is left out stays as it is',
    access: 'admin',
    params: adminParams,
    body: adminEditBody,
    answer: admin,
  },
} satisfies RouteTable;
