import { changesPage } from '../changes/list';
import type { Context } from '../context';
import { route, setupFor, type Route } from '../http/route';
import { addAdmin, editAdmin, removeAdmin, type CancelEmails } from './adminEdits';
import { allAdmins } from './admins';
import { signOutTablet, tabletsOf } from './tablets';

/** Who has access, and what the admins have done with theirs. */
export function adminRoutes(context: Context, cancelEmails: CancelEmails): Route[] {
  const { queries } = context.database;
  return [
    route('GET /admin/admins', () => allAdmins(queries)),
    route('POST /admin/admins', ({ caller, body }) => addAdmin(context, caller, body)),
    route('PATCH /admin/admins/:email', ({ caller, params, body }) => editAdmin(context, caller, params.email, body)),
    route('DELETE /admin/admins/:email', ({ caller, params }) =>
      removeAdmin(context, caller, params.email, cancelEmails),
    ),
    route('GET /admin/tablets', async ({ caller, query }) =>
      tabletsOf(context, (await setupFor(context, caller, query.storeId)).store.id),
    ),
    route('DELETE /admin/tablets/:id', ({ caller, params }) => signOutTablet(context, caller, params.id)),
    route('GET /admin/changes', async ({ caller, query }) => {
      if (query.storeId !== undefined) await setupFor(context, caller, query.storeId);
      return changesPage(queries, query);
    }),
  ];
}
