import type { FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod/v3';
import { isPeriodKey } from '@storelog/domain/cleaning';
import type { Clocks } from '@storelog/domain/clocks';
import type { StoreSetup } from '@storelog/domain/setup';
import { DEVICE_TIME_HEADER } from '@storelog/domain/wire/answers';
import { asText, calendarDate, idRule, type Rule } from '@storelog/domain/wire/fields';
import { storeIdRule } from '@storelog/domain/wire/setup';
import type { Context } from '../context';
import type { Caller } from './Caller';
import { found, parsed, Refusal } from './Refusal';

export type Access = 'anyone' | 'signed_in' | 'store' | 'admin';

/** A request that has passed its route's access check and rules. */
export interface Call<Params, Query, Body> {
  /** Absent only on a route that is open to anyone. */
  caller: Caller;
  params: Params;
  query: Query;
  body: Body;
  request: FastifyRequest;
  reply: FastifyReply;
}

/** One call of the API. The router and the OpenAPI document are both made from these. */
export interface Route<Params = unknown, Query = unknown, Body = unknown> {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  url: string;
  summary: string;
  access: Access;
  params?: Rule<Params>;
  query?: Rule<Query>;
  body?: Rule<Body>;
  /** The status of success, where it has no body. */
  status?: 202 | 204;
  /** Gives a value to send as JSON, or a stream. */
  handle(call: Call<Params, Query, Body>): Promise<unknown>;
}

export function route<Params, Query, Body>(definition: Route<Params, Query, Body>): Route {
  return definition;
}

export const idParams = z.object({ id: idRule });
export const storeQuery = z.object({ storeId: storeIdRule.optional().describe('Required of an admin') });
export const dayQuery = storeQuery.extend({ date: calendarDate('date') });
export const periodQuery = storeQuery.extend({
  period: asText('period')
    .describe('YYYY-MM-DD, or an ISO week such as 2026-W44')
    .refine(isPeriodKey, 'period must be a date like 2026-10-26 or a week like 2026-W44'),
});

/** The set-up of the store that a call is about: a tablet's own, or the one that an admin names. */
export async function setupFor(context: Context, { store }: Caller, storeId?: string): Promise<StoreSetup> {
  const { queries } = context.database;
  if (store) {
    if (storeId !== undefined && storeId !== store.id) throw new Refusal('forbidden', 'That is another store.');
    const [setup] = await context.setups.asStamped(queries, [store]);
    return setup;
  }
  if (storeId === undefined) throw new Refusal('invalid', 'storeId is required', { field: 'storeId' });
  return found(await context.setups.current(queries, storeId), 'store', 'storeId');
}

const deviceTimeRule = z.object({
  [DEVICE_TIME_HEADER]: z
    .string()
    .regex(/^-?\d{1,15}(\.\d+)?$/, 'X-Device-Time must be a time in UTC milliseconds')
    .optional(),
});

export function clocksOf({ now }: Context, request: FastifyRequest): Clocks {
  const text = parsed(deviceTimeRule, request.headers)[DEVICE_TIME_HEADER];
  return { now: now(), deviceTime: text === undefined ? null : Math.round(Number(text)) };
}
