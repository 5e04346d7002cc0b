import cors from '@fastify/cors';
import rateLimit from '@fastify/rate-limit';
import swagger from '@fastify/swagger';
import websocket from '@fastify/websocket';
import { Refusal, SERVER_TIME_HEADER } from '@hantar/core';
import Fastify, { type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import {
  jsonSchemaTransform,
  serializerCompiler,
  validatorCompiler,
} from 'fastify-type-provider-zod';
import type { Services } from '../services.ts';
import { refusalFor } from './errors.ts';
import { addressLimit } from './rate-limit.ts';
import { setSecurityHeaders } from './security-headers.ts';

const BODY_LIMIT = 128 * 1024;
const SOCKET_EVENT_LIMIT = 16 * 1024;
const REQUESTS_PER_MINUTE = 1200;

/** Clients often name JSON on a call that needs no body, so an empty one reads as `{}`. */
function acceptEmptyJson(app: FastifyInstance): void {
  const parse = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, text, done) => {
      void parse(request, text || '{}', done);
    },
  );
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

/** Fastify with everything that applies to all routes. */
export async function createHttpApp({ config, clock, log }: Services): Promise<FastifyInstance> {
  const loggerInstance: FastifyBaseLogger = log;
  const app = Fastify({ loggerInstance, bodyLimit: BODY_LIMIT, forceCloseConnections: 'idle' });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  acceptEmptyJson(app);

  app.setErrorHandler((error, request, reply) => {
    const refusal = refusalFor(error, request.log);
    return reply.status(refusal.status).send(refusal.toJSON());
  });
  app.setNotFoundHandler(() => {
    throw new Refusal('not_found', 'There is nothing at this address.');
  });
  app.addHook('onRequest', (request, reply, done) => {
    reply.header(SERVER_TIME_HEADER, clock.now().getTime());
    // On the raw response, since a header set on the reply would override those of static files.
    reply.raw.setHeader('cache-control', 'no-store');
    setSecurityHeaders(request, reply, done);
  });

  // Tokens travel in a header and never in a cookie, so another origin gains nothing by calling.
  await app.register(cors, {
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: [SERVER_TIME_HEADER],
    maxAge: 7200,
  });
  await app.register(rateLimit, addressLimit(REQUESTS_PER_MINUTE, config));
  await app.register(websocket, { options: { maxPayload: SOCKET_EVENT_LIMIT } });
  await describeApi(app);
  return app;
}
