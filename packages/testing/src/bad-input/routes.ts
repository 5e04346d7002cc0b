import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import { noticeSchema } from '@hantar/core';
import type { FastifyInstance, RouteOptions } from 'fastify';
import { z } from 'zod';
import { startTestDemo, type TestDemo, type TestDemoOptions } from '../test-demo.ts';

export interface Route {
  /** The method and the URL. */
  name: string;
  method: string;
  url: string;
  access: string | undefined;
  /** `{params, query, body}`, with each parameter named by `nameOf`. */
  input: z.ZodType;
  bodyLimit: number;
}

export const PARAMETER = /([^/]*)\/:(\w+)/g;

/** `/orders/:id` takes one of the `orders`, and any other parameter goes by its own name. */
export function nameOf([, segment = '', parameter = '']: readonly string[]): string {
  return parameter === 'id' ? segment : parameter;
}

function describe(
  { method: methods, url: pattern, schema, config, bodyLimit }: RouteOptions,
  app: FastifyInstance,
): Route {
  const method = [methods].flat().find((each) => each !== 'HEAD') ?? 'HEAD';
  const url = pattern.replace('/*', '/:rest');
  const names = [...url.matchAll(PARAMETER)].map(nameOf);
  const parts = {
    params:
      names.length > 0 && z.object(Object.fromEntries(names.map((name) => [name, z.string()]))),
    query:
      url === '/unsubscribe'
        ? z.object({ user: z.string(), key: z.string() })
        : schema?.querystring,
    body: url.startsWith('/webhooks/') ? noticeSchema : schema?.body,
  };
  const given = Object.entries(parts).filter(([, part]) => part instanceof z.ZodType);
  return {
    name: `${method} ${url}`,
    method,
    url,
    access: config?.access ?? /^\/partner\/(\w+)/.exec(url)?.[1],
    input: z.object(Object.fromEntries(given)),
    bodyLimit: bodyLimit ?? app.initialConfig.bodyLimit ?? 0,
  };
}

/** Starts a demo and hears of each route as Fastify adds it, so that none can be left out. */
export async function startWatchedDemo(
  options: TestDemoOptions,
): Promise<{ demo: TestDemo; routes: Route[] }> {
  const added: { app: FastifyInstance; route: RouteOptions }[] = [];
  function watch(message: unknown): void {
    const { fastify: app } = message as { fastify: FastifyInstance };
    app.addHook('onRoute', (route) => void added.push({ app, route }));
  }
  subscribe('fastify.initialization', watch);
  const demo = await startTestDemo(options).finally(() =>
    unsubscribe('fastify.initialization', watch),
  );
  const routes = added
    .filter(({ app, route }) => app === demo.server.router.app && route.method !== 'HEAD')
    .map(({ app, route }) => describe(route, app));
  return { demo, routes };
}
