import { cancelAdminEmails } from './alerts';
import { attentionRoutes } from './attention/routes';
import { adminRoutes } from './auth/adminRoutes';
import { authRoutes } from './auth/routes';
import type { Context } from './context';
import { entryReadRoutes } from './entries/readRoutes';
import { sweptToNow } from './entries/sweptToNow';
import { entryWriteRoutes } from './entries/writeRoutes';
import { route, type Route } from './http/route';
import type { Outbox } from './mail/Outbox';
import { reportRoutes } from './reports/routes';
import { importRoutes } from './setup/importRoutes';
import { setupRoutes } from './setup/routes';
import { syncRoutes } from './sync/routes';
import type { StampWatch } from './sync/StampWatch';
import { visitRoutes } from './visits/routes';

/** A handler for each route of `domain/wire/api.ts`. */
export function apiRoutes(context: Context, outbox: Outbox, watch: StampWatch): Route[] {
  return [
    route('GET /health', async () => {
      await context.database.checkHealth();
      return { status: 'ok' } as const;
    }),
    route('GET /admin/mail', () => outbox.status()),
    ...authRoutes(context),
    ...adminRoutes(context, cancelAdminEmails),
    ...setupRoutes(context),
    ...importRoutes(context),
    ...entryReadRoutes(context),
    ...entryWriteRoutes(context, outbox),
    ...visitRoutes(context, outbox),
    ...syncRoutes(context, watch, outbox),
    ...attentionRoutes(context, (storeId) => sweptToNow(context, storeId)),
    ...reportRoutes(context),
  ];
}
