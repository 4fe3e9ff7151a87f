import { authRoutes } from './auth/routes';
import { checkRoutes } from './checks/routes';
import { cleaningRoutes } from './cleaning/routes';
import type { Context } from './context';
import { route, type Route } from './http/route';
import { recordRoutes } from './records/routes';
import { setupRoutes } from './setup/routes';
import type { Outbox } from './visits/Outbox';
import { visitRoutes } from './visits/routes';

/** The whole API. */
export function apiRoutes(context: Context, outbox: Outbox): Route[] {
  return [
    route({
      method: 'GET',
      url: '/health',
      summary: 'Whether the database answers, and its disk takes writes',
      access: 'anyone',
      async handle() {
        await context.database.checkHealth();
        return { status: 'ok' };
      },
    }),
    ...authRoutes(context),
    ...setupRoutes(context),
    ...checkRoutes(context),
    ...cleaningRoutes(context),
    ...visitRoutes(context, outbox),
    ...recordRoutes(context),
  ];
}
