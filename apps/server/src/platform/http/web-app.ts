import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { join, sep } from 'node:path';
import { fileURLToPath } from 'node:url';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';

declare module 'fastify' {
  interface FastifyInstance {
    /** The web app's page, where the server has one. */
    readWebPage?: () => Promise<string>;
  }
}

/** The folder that `npm run build:web` writes in a clone, if it has run. */
export function builtWebApp(): string | undefined {
  const folder = fileURLToPath(new URL('../../../../customer/dist', import.meta.url));
  return existsSync(folder) ? folder : undefined;
}

/** Serves the exported web app. */
export async function serveWebApp(app: FastifyInstance, root: string): Promise<void> {
  app.decorate('readWebPage', () => readFile(join(root, 'index.html'), 'utf8'));
  await app.register(fastifyStatic, {
    root,
    preCompressed: true,
    cacheControl: false,
    setHeaders(response, path) {
      const isFingerprinted = path.startsWith(join(root, 'assets', sep));
      response.setHeader(
        'cache-control',
        isFingerprinted ? 'max-age=31536000, immutable' : 'no-cache',
      );
    },
  });

  // A screen's path may also be a call's, as /orders is. A browser that navigates gets the app.
  app.addHook('onRequest', (request, reply, done) => {
    const { config, url } = request.routeOptions;
    const isNavigation = request.method === 'GET' && request.headers.accept?.includes('text/html');
    const isPage = config.access === undefined && url !== '/*';
    if (isNavigation && !isPage) void reply.sendFile('index.html');
    else done();
  });
}
