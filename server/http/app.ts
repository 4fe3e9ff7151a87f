import { isUtf8 } from 'node:buffer';
import { constants } from 'node:zlib';
import compress, { type FastifyCompressOptions } from '@fastify/compress';
import { countText } from '@storelog/domain/wording';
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
import { addSecurityHeaders } from './securityHeaders';
import { serveWebBuild } from './web';

export interface HttpOptions {
  /** The proxies whose `X-Forwarded-For` is believed: addresses or ranges, separated by commas. Loopback if absent. */
  trustProxy?: string;
  /** The folder of the web build. */
  webRoot?: string;
}

/** Gives the caller behind an Authorization header, or refuses one who may not use the route. */
export type Gate = (route: Pick<Route, 'url' | 'access'>, authorization: string | undefined) => Promise<Caller>;

const COMPRESSION: FastifyCompressOptions = {
  // At these levels Brotli takes a third of gzip's time, and gives a smaller answer.
  encodings: ['br', 'gzip'],
  brotliOptions: { params: { [constants.BROTLI_PARAM_QUALITY]: 1 } },
  zlibOptions: { level: 1 },
  // The answer to one entry is not worth the work, and a day's page is cheaper in one go than through a stream.
  threshold: 2 * 1024,
  syncThreshold: 256 * 1024,
  globalDecompression: false,
};

/** It drops the byte order mark that PowerShell writes. */
const UTF8 = new TextDecoder();

/** Every body is JSON, whatever its label. The parser's own message is dropped, as it quotes the body. */
async function readBody(_request: FastifyRequest, bytes: Buffer): Promise<unknown> {
  if (bytes.length === 0) return undefined;
  if (!isUtf8(bytes)) throw new Refusal('invalid', 'The body must be UTF-8 text.');
  try {
    return JSON.parse(UTF8.decode(bytes));
  } catch {
    throw new Refusal('invalid', 'The body must be JSON.');
  }
}

function refusalFor(error: FastifyError | Refusal, request: FastifyRequest): Refusal | null {
  if (error instanceof Refusal) return error;
  if (error.statusCode === 413)
    return new Refusal('too_large', `A request can be at most ${countText(request.routeOptions.bodyLimit / 1024)} KB.`);
  if (error.code === 'FST_ERR_MAX_PARAM_LENGTH') return new Refusal('invalid', 'The id is too long.', { field: 'id' });
  return error.statusCode && error.statusCode < 500 ? new Refusal('invalid', error.message) : null;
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

  function unavailable(err: Error, request: FastifyRequest): Refusal {
    const cause = causeOf(err);
    context.log.error({ err, cause, route: request.routeOptions.url }, 'A request failed');
    return new Refusal('unavailable', cause ?? 'The server could not do that just now. Try again.');
  }

  function sendFailure(error: FastifyError | Refusal, request: FastifyRequest, reply: FastifyReply): void {
    const { failure, headers } = refusalFor(error, request) ?? unavailable(error, request);
    // A file can fail after its headers were chosen.
    reply.removeHeader('content-disposition').removeHeader('content-encoding');
    stamped(reply).code(STATUS_OF[failure.error.code]).headers(headers).type('application/json').send(failure);
  }

  const app = fastify({
    loggerInstance: context.log as FastifyBaseLogger,
    // Tablets call all day, so a line for each request would bury everything else.
    logController: new LogController({ disableRequestLogging: true }),
    // Nor does a request need a logger of its own, which it would keep for as long as it is held.
    childLoggerFactory: (logger) => logger,
    bodyLimit: LIMITS.requestBytes,
    requestTimeout: MINUTE,
    trustProxy: options.trustProxy ?? 'loopback',
    return503OnClosing: false,
    exposeHeadRoutes: false,
    routerOptions: { maxParamLength: LIMITS.email },
    frameworkErrors: sendFailure,
  });
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', { parseAs: 'buffer' }, readBody);
  app.setErrorHandler(sendFailure);
  app.setNotFoundHandler((request, reply) =>
    sendFailure(new Refusal('not_found', 'There is no such address.'), request, reply),
  );
  app.decorateRequest('caller', null);
  await addSecurityHeaders(app);
  if (options.webRoot) await serveWebBuild(app, options.webRoot);
  // It takes only the routes that follow. The web build is compressed when it is built.
  await app.register(compress, COMPRESSION);

  for (const { method, url, access, params, query, body, bodyLimit, status, handle } of routes) {
    app.route({
      method,
      url,
      bodyLimit,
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
        return status ? stamped(reply).code(status).send() : stamped(reply).send(answer);
      },
    });
  }
  return app;
}
