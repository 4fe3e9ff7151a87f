import type { Context } from '../context';
import { route, type Route } from '../http/route';
import { allAdmins, editAdmin } from './admins';

export function adminRoutes({ database: { queries } }: Context): Route[] {
  return [
    route('GET /admin/admins', () => allAdmins(queries)),
    route('PATCH /admin/admins/:email', ({ params, body }) => editAdmin(queries, params.email, body)),
  ];
}
