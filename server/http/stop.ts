import type { Socket } from 'node:net';
import type { FastifyInstance } from 'fastify';

/**
 * Call before the app listens. The stop lets requests finish for `graceMs`, and then resets their connections. Closed
 * in good order, a file that was cut short would look whole to a proxy that speaks HTTP/1.0.
 */
export function stopFor(app: FastifyInstance): (graceMs: number) => Promise<void> {
  const sockets = new Set<Socket>();
  function forget(this: Socket): void {
    sockets.delete(this);
  }
  app.server.on('connection', (socket) => sockets.add(socket.on('close', forget)));

  return async (graceMs) => {
    // Node would wait for the connections that finished requests leave open, too.
    const reaper = setInterval(() => app.server.closeIdleConnections(), 20);
    const deadline = setTimeout(() => sockets.forEach((socket) => socket.resetAndDestroy()), graceMs);
    await app.close();
    clearInterval(reaper);
    clearTimeout(deadline);
  };
}
