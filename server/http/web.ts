import staticFiles from '@fastify/static';
import type { FastifyInstance } from 'fastify';

/** Expo puts a hash of the content in the name of each bundle and asset. */
const HASHED_NAME = /[.-][\da-f]{32}[^/\\]*$/;

export async function serveWebBuild(app: FastifyInstance, root: string): Promise<void> {
  await app.register(staticFiles, {
    root,
    preCompressed: true,
    cacheControl: false,
    setHeaders: (reply, path) =>
      reply.header('cache-control', HASHED_NAME.test(path) ? 'public, max-age=31536000, immutable' : 'no-store'),
  });
}
