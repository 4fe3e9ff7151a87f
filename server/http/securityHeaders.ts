import helmet, { type FastifyHelmetOptions } from '@fastify/helmet';
import type { FastifyInstance } from 'fastify';

/** Helmet's defaults, less those that break or warn over plain HTTP on a store's own network. */
const DOCUMENT_POLICY: FastifyHelmetOptions = {
  contentSecurityPolicy: {
    useDefaults: false,
    directives: {
      defaultSrc: ["'self'"],
      styleSrc: ["'self'", "'unsafe-inline'"],
      imgSrc: ["'self'", 'data:', 'blob:'],
      fontSrc: ["'self'", 'data:', 'blob:'],
      mediaSrc: ['blob:'],
      objectSrc: ["'none'"],
      baseUri: ["'none'"],
      formAction: ["'self'"],
      frameAncestors: ["'none'"],
    },
  },
  crossOriginOpenerPolicy: false,
  originAgentCluster: false,
  strictTransportSecurity: { includeSubDomains: false },
  xFrameOptions: { action: 'deny' },
};

/** A browser never runs these, so the other headers would only add to each of an idle tablet's 3,900 calls a day. */
const DATA_TYPES = /^(application\/json|text\/csv)(;|$)/;
const DATA_HEADERS = {
  'cross-origin-resource-policy': 'same-origin',
  'strict-transport-security': 'max-age=31536000',
  'x-content-type-options': 'nosniff',
};

/** An answer's type decides, not its route, so that no document can go out without the policy. */
export async function addSecurityHeaders(app: FastifyInstance): Promise<void> {
  await app.register(helmet, { ...DOCUMENT_POLICY, global: false });
  app.addHook('onSend', (_request, reply, _payload, done) => {
    if (DATA_TYPES.test(String(reply.getHeader('content-type')))) reply.headers(DATA_HEADERS);
    else reply.helmet();
    done();
  });
}
