import { z } from 'zod/v3';
import { visitDetail, visitPublic } from '../visitAnswers';
import { erasureBody, foundVisit, visitSearchBody } from '../visitorSearch';
import { checkOutBody, restoredVisitBody, visitBody } from '../visits';
import type { RouteTable } from './definition';
import { dayQuery, idParams } from './inputs';

const visitsQuery = dayQuery
  .partial()
  .extend({ onSite: z.literal('true').optional() })
  .refine(({ date, onSite }) => !date !== !onSite, { message: 'Give either date or onSite=true', path: ['date'] });

export const VISIT_ROUTES = {
  'GET /visits': {
    summary: "The public parts of a day's visits, or of those still on site",
    access: 'signed_in',
    query: visitsQuery,
    answer: visitPublic.array(),
  },
  'POST /visits': {
    summary: 'Sign a visitor in',
    access: 'store',
    body: visitBody,
    answer: visitPublic,
  },
  'POST /visits/restored': {
    summary: 'Give back a visit that a restored backup lacks',
    access: 'store',
    body: restoredVisitBody,
    answer: visitPublic,
  },
  'PATCH /visits/:id/checkout': {
    summary: 'Check a visitor out',
    access: 'store',
    params: idParams,
    body: checkOutBody,
    answer: visitPublic,
  },
  'POST /visits/retry-emails': {
    summary: "Try the store's failed emails again now, or every store's for an admin",
    access: 'signed_in',
    status: 202,
  },
  'POST /admin/visits/search': {
    summary: "Find the newest visits in the chain by a visitor's name, company, phone or email",
    access: 'admin',
    body: visitSearchBody,
    answer: foundVisit.array(),
  },
  'POST /admin/visits/erase': {
    summary: 'Erase the visitors of all these visits, or of none',
    access: 'admin',
    body: erasureBody,
    status: 204,
  },
  'GET /admin/visits/:id': {
    summary: 'A visit with its private part',
    access: 'admin',
    params: idParams,
    answer: visitDetail,
  },
  'DELETE /admin/visits/:id/personal-data': {
    summary: "Erase a visitor's name, company and private part",
    access: 'admin',
    params: idParams,
    status: 204,
  },
} satisfies RouteTable;
