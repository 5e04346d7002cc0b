import type { FastifyReply, FastifyRequest } from 'fastify';
import helmet from 'helmet';

/** Built once: Fastify's plugin for Helmet builds it again for every request. */
const setPageHeaders = helmet({
  crossOriginResourcePolicy: { policy: 'cross-origin' },
  contentSecurityPolicy: {
    directives: {
      // The card sheet talks to the processor, which has an origin of its own.
      connectSrc: ['*', 'data:', 'blob:'],
      imgSrc: ["'self'", 'data:', 'blob:'],
      upgradeInsecureRequests: null,
    },
  },
});

/** Data is never a document, so it may load and frame nothing, and needs no rules for doing so. */
const DATA_HEADERS = {
  'cache-control': 'no-store',
  'content-security-policy': "default-src 'none'; frame-ancestors 'none'",
  'strict-transport-security': 'max-age=31536000; includeSubDomains',
  'x-content-type-options': 'nosniff',
};

export function setSecurityHeaders(
  request: FastifyRequest,
  reply: FastifyReply,
  done: () => void,
): void {
  // A page can share its path with a call, as /orders does.
  const wantsPage = request.headers.accept?.includes('text/html');
  if (wantsPage || request.routeOptions.config.access === undefined) {
    // On the raw response, since a header set on the reply would override those of static files.
    reply.raw.setHeader('cache-control', 'no-store');
    setPageHeaders(request.raw, reply.raw, done);
  } else {
    reply.headers(DATA_HEADERS);
    done();
  }
}
