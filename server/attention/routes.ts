import type { Context } from '../context';
import { route, setupFor, type Route } from '../http/route';
import { attentionPage } from './list';
import { reviewItems } from './reviews';

/** `sweep` puts every miss up to now in the log, for a store or the chain. */
export function attentionRoutes(context: Context, sweep: (storeId?: string) => Promise<unknown>): Route[] {
  return [
    route('GET /admin/attention', async ({ caller, query }) => {
      if (query.storeId !== undefined) await setupFor(context, caller, query.storeId);
      await sweep(query.storeId);
      return attentionPage(context, query);
    }),
    route('POST /admin/reviews', ({ caller, body }) => reviewItems(context, caller.login, body)),
  ];
}
