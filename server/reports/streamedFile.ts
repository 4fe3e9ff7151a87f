import { Readable } from 'node:stream';
import type { FastifyReply } from 'fastify';
import type { Context } from '../context';

/**
 * A file that is written as fast as it is read. Fastify answers a failure that comes before the first byte. After
 * that it would log nothing and close in good order, which a proxy that speaks HTTP/1.0 takes for the end of the file.
 */
export function streamedFile({ log }: Context, reply: FastifyReply, text: AsyncIterable<string>): Readable {
  const { socket, routeOptions } = reply.request;
  return Readable.from(text).once('error', (err) => {
    if (!reply.raw.headersSent || socket.destroyed) return;
    log.error({ err, route: routeOptions.url }, 'A file failed half way');
    socket.resetAndDestroy();
  });
}
