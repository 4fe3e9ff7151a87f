import { isUtf8 } from 'node:buffer';
import { gzipSync } from 'node:zlib';
import {
  fastify,
  LogController,
  type FastifyBaseLogger,
  type FastifyError,
  type FastifyInstance,
  type FastifyReply,
  type FastifyRequest,
} from 'fastify';
import { MINUTE } from '@storelog/domain/time';
import { SERVER_TIME_HEADER } from '@storelog/domain/wire/answers';
import { LIMITS } from '@storelog/domain/wire/fields';
import type { Context } from '../context';
import { causeOf } from '../database/faults';
import type { Caller } from './Caller';
import { parsed, Refusal, STATUS_OF } from './Refusal';
import type { Route } from './route';
import { addSecurityHeaders, serveWebBuild } from './web';

export interface HttpOptions {
  /** The proxies whose `X-Forwarded-For` is believed: addresses or ranges, separated by commas. Loopback if absent. */
  trustProxy?: string;
  /** The folder of the web build. */
  webRoot?: string;
}

/** Gives the caller behind an Authorization header, or refuses one who may not use the route. */
export type Gate = (route: Pick<Route, 'url' | 'access'>, authorization: string | undefined) => Promise<Caller>;

const SMALLEST_COMPRESSED = 2048;

/** Every body is JSON, whatever its label. The parser's own message is dropped, as it quotes the body. */
async function readBody(_request: FastifyRequest, bytes: Buffer): Promise<unknown> {
  if (bytes.length === 0) return undefined;
  if (!isUtf8(bytes)) throw new Refusal('invalid', 'The body must be UTF-8 text.');
  try {
    return JSON.parse(bytes.toString());
  } catch {
    throw new Refusal('invalid', 'The body must be JSON.');
  }
}

function refusalFor(error: FastifyError | Refusal): Refusal | null {
  if (error instanceof Refusal) return error;
  if (error.statusCode === 413)
    return new Refusal('too_large', `A request can be at most ${LIMITS.requestBytes / 1024} KB.`);
  if (error.code === 'FST_ERR_MAX_PARAM_LENGTH') return new Refusal('invalid', 'The id is too long.', { field: 'id' });
  return error.statusCode && error.statusCode < 500 ? new Refusal('invalid', error.message) : null;
}

function noSchemas(): never {
  throw new Error('Routes are checked by the domain’s rules, and have no JSON Schema.');
}

export async function buildApp(
  context: Context,
  routes: Route[],
  admit: Gate,
  options: HttpOptions,
): Promise<FastifyInstance> {
  function stamped(reply: FastifyReply): FastifyReply {
    return reply.header(SERVER_TIME_HEADER, context.now()).header('cache-control', 'no-store');
  }

  function sendJson(reply: FastifyReply, answer: unknown): FastifyReply {
    const json = JSON.stringify(answer);
    stamped(reply).type('application/json; charset=utf-8');
    const compress = json.length >= SMALLEST_COMPRESSED && reply.request.headers['accept-encoding']?.includes('gzip');
    return compress ? reply.header('content-encoding', 'gzip').send(gzipSync(json, { level: 1 })) : reply.send(json);
  }

  function unavailable(err: Error, request: FastifyRequest): Refusal {
    const cause = causeOf(err);
    context.log.error({ err, cause, route: request.routeOptions.url }, 'A request failed');
    return new Refusal('unavailable', cause ?? 'The server could not do that just now. Try again.');
  }

  function sendFailure(error: FastifyError | Refusal, request: FastifyRequest, reply: FastifyReply): void {
    const { failure, headers } = refusalFor(error) ?? unavailable(error, request);
    sendJson(reply.code(STATUS_OF[failure.error.code]).headers(headers).removeHeader('content-disposition'), failure);
  }

  const app = fastify({
    loggerInstance: context.log as FastifyBaseLogger,
    childLoggerFactory: (logger) => logger,
    // Tablets call all day, so a line for each request would bury everything else.
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: LIMITS.requestBytes,
    requestTimeout: MINUTE,
    trustProxy: options.trustProxy ?? 'loopback',
    return503OnClosing: false,
    exposeHeadRoutes: false,
    frameworkErrors: sendFailure,
    // Left to itself Fastify loads two JSON Schema compilers, which is a fifth of the start-up time.
    schemaController: { compilersFactory: { buildValidator: noSchemas, buildSerializer: noSchemas } },
  });
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', { parseAs: 'buffer' }, readBody);
  app.setErrorHandler(sendFailure);
  app.setNotFoundHandler((request, reply) =>
    sendFailure(new Refusal('not_found', 'There is no such address.'), request, reply),
  );
  app.decorateRequest('caller', null);
  addSecurityHeaders(app);
  if (options.webRoot) await serveWebBuild(app, options.webRoot);

  for (const { method, url, access, params, query, body, status, handle } of routes) {
    app.route({
      method,
      url,
      // Before the body is read, so that a stranger learns nothing from how it is judged.
      async onRequest(request) {
        if (access === 'anyone') return;
        request.setDecorator('caller', await admit({ url, access }, request.headers.authorization));
      },
      async handler(request, reply) {
        const answer = await handle({
          caller: request.getDecorator<Caller>('caller'),
          params: params && parsed(params, request.params),
          query: query && parsed(query, request.query),
          body: body && parsed(body, request.body),
          request,
          reply,
        });
        if (status) return stamped(reply).code(status).send();
        return reply.hasHeader('content-type') ? stamped(reply).send(answer) : sendJson(reply, answer);
      },
    });
  }
  return app;
}
