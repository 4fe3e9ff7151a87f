import { CLOCK_SKEW, earliestTime } from '@storelog/domain/clocks';
import type { Context } from '../context';
import type { Caller } from '../http/Caller';
import { Refusal } from '../http/Refusal';
import { clocksOf, route, setupFor, type Route } from '../http/route';
import type { Outbox } from '../mail/Outbox';
import { eraseVisitors } from './erase';
import { visitDetail, visitsOn, visitsOnSite, visitsWhere } from './read';
import { searchVisits } from './search';
import { checkVisitorOut, restoreVisit, signVisitorIn } from './write';

export function visitRoutes(context: Context, outbox: Outbox): Route[] {
  const { queries } = context.database;

  async function erase({ login }: Caller, ids: string[]): Promise<void> {
    for (const { id } of await eraseVisitors(context, outbox, ids, login)) {
      context.log.info({ visitId: id, login }, 'Erased a visitor');
    }
  }

  return [
    route('GET /visits', async ({ caller, query }) => {
      const { store } = await setupFor(context, caller, query.storeId);
      return query.date ? visitsOn(queries, store.id, query.date) : visitsOnSite(queries, store.id);
    }),
    route('POST /visits', async ({ caller, body, request }) => {
      const { store } = await setupFor(context, caller);
      const visit = await signVisitorIn(context, store, body, clocksOf(context, request));
      void outbox.deliver();
      return visit;
    }),
    route('POST /visits/restored', async ({ caller, body }) => {
      const { store } = await setupFor(context, caller);
      const [known] = await visitsWhere(queries, { id: body.id, store_id: store.id });
      if (known) return known;
      // A time that only a wrong clock can have given becomes the latest that the visit can have had.
      const isPossible = earliestTime(store) <= body.inAt && body.inAt <= context.now() + CLOCK_SKEW;
      const inAt = isPossible ? body.inAt : Math.min(context.startedAt(), context.now());
      // A restore takes a restart. Without this, a store could sign anybody in with no details and no email.
      if (inAt > context.startedAt() + CLOCK_SKEW) {
        throw new Refusal('forbidden', 'Only a visit from before the server last started can be restored.');
      }
      return restoreVisit(context, store, { ...body, inAt });
    }),
    route('PATCH /visits/:id/checkout', async ({ caller, params: { id }, body, request }) => {
      const { store } = await setupFor(context, caller);
      return checkVisitorOut(context, store, id, body.outAt, clocksOf(context, request));
    }),
    route('POST /visits/retry-emails', async ({ caller }) => {
      await outbox.bringForward(caller.store?.id);
      void outbox.deliver();
    }),
    route('POST /admin/visits/search', ({ body }) => searchVisits(context.database, body.text)),
    route('POST /admin/visits/erase', ({ caller, body }) => erase(caller, body.ids)),
    route('GET /admin/visits/:id', ({ params }) => visitDetail(queries, params.id)),
    route('DELETE /admin/visits/:id/personal-data', ({ caller, params }) => erase(caller, [params.id])),
  ];
}
