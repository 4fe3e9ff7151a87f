import { z } from 'zod/v3';
import { CLOCK_SKEW } from '@storelog/domain/clocks';
import { checkOutBody, restoredVisitBody, visitBody } from '@storelog/domain/wire/visits';
import type { Context } from '../context';
import { Refusal } from '../http/Refusal';
import { clocksOf, dayQuery, idParams, route, setupFor, type Route } from '../http/route';
import type { Outbox } from './Outbox';
import { visitDetail, visitsOn, visitsOnSite } from './read';
import { checkVisitorOut, eraseVisitor, restoreVisit, signVisitorIn } from './write';

const visitsQuery = dayQuery
  .partial()
  .extend({ onSite: z.literal('true').optional() })
  .refine(({ date, onSite }) => !date !== !onSite, { message: 'Give either date or onSite=true', path: ['date'] });

export function visitRoutes(context: Context, outbox: Outbox): Route[] {
  const { queries } = context.database;
  const startedAt = context.now();
  return [
    route({
      method: 'GET',
      url: '/visits',
      summary: "The public parts of a day's visits, or of those still on site",
      access: 'signed_in',
      query: visitsQuery,
      async handle({ caller, query }) {
        const { store } = await setupFor(context, caller, query.storeId);
        return query.date ? visitsOn(queries, store.id, query.date) : visitsOnSite(queries, store.id);
      },
    }),
    route({
      method: 'POST',
      url: '/visits',
      summary: 'Sign a visitor in',
      access: 'store',
      body: visitBody,
      async handle({ caller, body, request }) {
        const { store } = await setupFor(context, caller);
        const visit = await signVisitorIn(context, store, body, clocksOf(context, request));
        void outbox.deliver();
        return visit;
      },
    }),
    route({
      method: 'POST',
      url: '/visits/restored',
      summary: 'Give back a visit that a restored backup lacks',
      access: 'store',
      body: restoredVisitBody,
      async handle({ caller, body }) {
        // A restore takes a restart. Without this, a store could sign anybody in with no details and no email.
        if (body.inAt > startedAt + CLOCK_SKEW) {
          throw new Refusal('forbidden', 'Only a visit from before the server last started can be restored.');
        }
        return restoreVisit(context, (await setupFor(context, caller)).store, body);
      },
    }),
    route({
      method: 'PATCH',
      url: '/visits/:id/checkout',
      summary: 'Check a visitor out',
      access: 'store',
      params: idParams,
      body: checkOutBody,
      async handle({ caller, params: { id }, body, request }) {
        const { store } = await setupFor(context, caller);
        return checkVisitorOut(context, store, id, body.outAt, clocksOf(context, request));
      },
    }),
    route({
      method: 'POST',
      url: '/visits/retry-emails',
      summary: "Try the store's failed emails again now, or every store's for an admin",
      access: 'signed_in',
      status: 202,
      async handle({ caller }) {
        await outbox.bringForward(caller.store?.id);
        void outbox.deliver();
      },
    }),
    route({
      method: 'GET',
      url: '/admin/visits/:id',
      summary: 'A visit with its private part',
      access: 'admin',
      params: idParams,
      handle: ({ params }) => visitDetail(queries, params.id),
    }),
    route({
      method: 'DELETE',
      url: '/admin/visits/:id/personal-data',
      summary: "Erase a visitor's name, company and private part",
      access: 'admin',
      params: idParams,
      status: 204,
      async handle({ caller, params }) {
        await eraseVisitor(context, params.id).finally(() => outbox.abandon(params.id));
        context.log.info({ visitId: params.id, login: caller.login }, 'Erased a visitor');
      },
    }),
  ];
}
