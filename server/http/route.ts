import type { Readable } from 'node:stream';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod/v3';
import type { Clocks } from '@storelog/domain/clocks';
import type { StoreSetup } from '@storelog/domain/setup';
import { DEVICE_TIME_HEADER } from '@storelog/domain/wire/answers';
import { API, type AnswerOf, type InputOf, type InputPart, type RouteName } from '@storelog/domain/wire/api';
import type { RouteDefinition } from '@storelog/domain/wire/routes/definition';
import type { Context } from '../context';
import type { Caller } from './Caller';
import { found, parsed, Refusal } from './Refusal';

interface Exchange {
  /** Absent only on a route that is open to anyone. */
  caller: Caller;
  request: FastifyRequest;
  reply: FastifyReply;
}

/** A request that has passed its route's access check and rules. */
export type Call<Name extends RouteName> = Exchange & InputOf<Name>;

/** A route's definition with its handler, as the router takes it. */
export interface Route extends RouteDefinition {
  method: string;
  url: string;
  /** Gives a value to send as JSON, or a stream. */
  handle(call: Exchange & Record<InputPart, unknown>): Promise<unknown>;
}

/** A handler gives its answer as a value, or as bytes that it has written and labelled itself. */
export function route<Name extends RouteName>(
  name: Name,
  handle: (call: Call<Name>) => Promise<AnswerOf<Name, Readable> | Buffer>,
): Route {
  const [method, url] = name.split(' ');
  const definition: RouteDefinition = API[name];
  return { ...definition, method, url, handle: (call) => handle(call as Call<Name>) };
}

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
