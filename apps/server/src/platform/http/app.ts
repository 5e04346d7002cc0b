import compress from '@fastify/compress';
import cors from '@fastify/cors';
import swagger from '@fastify/swagger';
import websocket from '@fastify/websocket';
import { MINUTE, Refusal, SECOND, SERVER_TIME_HEADER } from '@hantar/core';
import Fastify, { type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import type { Clock } from '../clock.ts';
import type { Config } from '../config.ts';
import type { Log } from '../log.ts';
import { SERVICE_RESTART } from '../sockets.ts';
import { readBodiesAsJson } from './bodies.ts';
import { refusalFor } from './errors.ts';
import { limitRequests } from './rate-limit.ts';
import { applySchemas } from './schemas.ts';
import { setSecurityHeaders } from './security-headers.ts';

/** In bytes. Up to here, compressing takes less time than handing the work to another thread. */
const COMPRESSED_AT_ONCE = 32_768;
const BODY_LIMIT = 128 * 1024;
const SOCKET_EVENT_LIMIT = 16 * 1024;
/** For a request to arrive whole. A proof photo on a poor connection is the slowest. */
const REQUEST_TIME_LIMIT = MINUTE;
/** How long the requests under way have to finish once the server is closing. */
const DRAIN_LIMIT = 15 * SECOND;
/** How long a socket has to answer the closing handshake. */
const GOODBYE_LIMIT = SECOND;
const RETRY_AFTER_SECONDS = 2;

export interface HttpParts {
  config: Config;
  clock: Clock;
  log: Log;
}

async function describeApi(app: FastifyInstance): Promise<void> {
  const bearer = { type: 'http', scheme: 'bearer' } as const;
  await app.register(swagger, {
    transform: jsonSchemaTransform,
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Hantar', version: '1' },
      components: { securitySchemes: { customer: bearer, driver: bearer, support: bearer } },
    },
  });
  app.get('/openapi.json', { schema: { hide: true } }, () => app.swagger());
}

/** Tells each app to reconnect, which takes it to a server that is staying. */
function closeSockets(this: FastifyInstance, done: () => void): void {
  for (const socket of this.websocketServer.clients) {
    socket.close(SERVICE_RESTART, 'Restarting');
    setTimeout(() => socket.terminate(), GOODBYE_LIMIT).unref();
  }
  this.websocketServer.close();
  done();
}

/** Stops taking requests, and resolves once those under way are answered or out of time. */
export async function drain(app: FastifyInstance): Promise<void> {
  // A kept-alive connection outlives its last reply, and would hold the server open.
  const sweep = setInterval(() => app.server.closeIdleConnections(), 50);
  const limit = setTimeout(() => app.server.closeAllConnections(), DRAIN_LIMIT);
  await app.close().finally(() => [sweep, limit].forEach(clearTimeout));
}

/** Fastify with everything that applies to all routes. */
export async function createHttpApp({ config, clock, log }: HttpParts): Promise<FastifyInstance> {
  const loggerInstance: FastifyBaseLogger = log;
  const app = Fastify({
    loggerInstance,
    bodyLimit: BODY_LIMIT,
    requestTimeout: REQUEST_TIME_LIMIT,
    trustProxy: config.trustedProxies,
    forceCloseConnections: 'idle',
    return503OnClosing: false,
  });
  applySchemas(app);
  readBodiesAsJson(app);

  app.setErrorHandler((error, request, reply) => {
    const refusal = refusalFor(error, request.log);
    if (refusal.code === 'unavailable') reply.header('retry-after', RETRY_AFTER_SECONDS);
    return reply.status(refusal.status).send(refusal.toJSON());
  });
  app.setNotFoundHandler(() => {
    throw new Refusal('not_found', 'There is nothing at this address.');
  });
  app.addHook('onRequest', (request, reply, done) => {
    reply.header(SERVER_TIME_HEADER, clock.now().getTime());
    setSecurityHeaders(request, reply, done);
  });

  // Tokens travel in a header and never in a cookie, so another origin gains nothing by calling.
  await app.register(cors, {
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: [SERVER_TIME_HEADER],
    maxAge: 7200,
  });
  // Routes ask for it one by one, since files and map tiles are kept compressed.
  await app.register(compress, {
    global: false,
    encodings: ['gzip'],
    syncThreshold: COMPRESSED_AT_ONCE,
  });
  await limitRequests(app, config);
  await app.register(websocket, {
    options: { maxPayload: SOCKET_EVENT_LIMIT },
    preClose: closeSockets,
    // An oversize or broken frame is the caller's mistake, and must not let anyone fill the log.
    errorHandler(err, socket) {
      log.debug({ err }, 'A socket failed');
      socket.terminate();
    },
  });
  await describeApi(app);
  return app;
}
