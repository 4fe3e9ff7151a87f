import { z } from 'zod/v3';
import { checkOutBody, visitBody } from '@storelog/domain/wire/visits';
import type { Context } from '../context';
import { csvRoute } from '../http/csvExport';
import { dayQuery, deviceTimeOf, idParams, route, setupFor, type Route } from '../http/route';
import { VISITS_CSV } from './csv';
import type { Outbox } from './Outbox';
import { checkVisitorOut, eraseVisitor, signVisitorIn, visitDetail, visitsOn, visitsOnSite } from './visits';

const visitsQuery = dayQuery
  .partial()
  .extend({ onSite: z.literal('true').optional() })
  .refine(({ date, onSite }) => !date !== !onSite, { message: 'Give either date or onSite=true', path: ['date'] });

export function visitRoutes(context: Context, outbox: Outbox): Route[] {
  const { queries } = context.database;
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
        const visit = await signVisitorIn(context, store, body, deviceTimeOf(request));
        void outbox.deliver();
        return visit;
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
        return checkVisitorOut(context, { storeId: store.id, id }, body.outAt, deviceTimeOf(request));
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
    csvRoute(context, VISITS_CSV),
  ];
}
