import { loadGeo, MapError, type Geo } from '@hantar/geo';
import type { FastifyInstance } from 'fastify';
import { authenticator } from './accounts/sessions.ts';
import { chatHandler } from './chat/index.ts';
import { createLocalBus } from './platform/bus.ts';
import type { Clock } from './platform/clock.ts';
import type { Config } from './platform/config.ts';
import type { Database } from './platform/database/database.ts';
import { createHttpApp } from './platform/http/app.ts';
import { Router } from './platform/http/router.ts';
import { addSocketRoute } from './platform/http/socket-route.ts';
import { serveWebApp } from './platform/http/web-app.ts';
import { createLog, type Log } from './platform/log.ts';
import { ensureMarker } from './platform/markers.ts';
import type { Services } from './platform/services.ts';
import { Sockets } from './platform/sockets.ts';
import { StartupError } from './platform/startup-error.ts';
import { TimerRunner } from './platform/timer-runner.ts';
import { Work } from './platform/work.ts';
import { SUBJECTS } from './subjects.ts';

export interface ServerParts {
  config: Config;
  clock: Clock;
  /** The caller opens it, and closes it after the server. */
  database: Database;
  geo?: Geo;
  log?: Log;
  /** The folder of the exported web app. */
  webRoot?: string;
}

export interface Server {
  router: Router;
  services: Services;
  /** Starts the timers and takes requests. Resolves to the address to reach it at. */
  listen(): Promise<string>;
  runDueTimers(): Promise<void>;
  close(): Promise<void>;
}

async function requireSameMode({ db }: Database, { mode }: Config): Promise<void> {
  const createdIn = await ensureMarker(db, 'mode', mode);
  if (createdIn !== mode) {
    throw new StartupError(
      `This is a ${createdIn} database, and cannot be opened in ${mode} mode.`,
    );
  }
}

async function listenOn(app: FastifyInstance, { host, port }: Config): Promise<string> {
  try {
    return await app.listen({ host, port });
  } catch (error) {
    if (!(error instanceof Error && 'code' in error && error.code === 'EADDRINUSE')) throw error;
    throw new StartupError(
      `Port ${port} is in use. Stop what is using it, or set PORT to another.`,
    );
  }
}

export async function createServer(parts: ServerParts): Promise<Server> {
  const { config, clock, database } = parts;
  await requireSameMode(database, config);

  const bus = createLocalBus();
  const reactions = SUBJECTS.flatMap((subject) => subject.reactions ?? []);
  let address = '';

  async function transact<T>(run: (work: Work) => Promise<T>): Promise<T> {
    const { work, result } = await database.transaction(async (tx) => {
      const work = new Work(tx, clock.now(), config, reactions);
      return { work, result: await run(work) };
    });
    for (const signal of work.signals) bus.publish(signal);
    if (work.hasDueTimer) void timers.runDue();
    return result;
  }

  const services: Services = {
    config,
    clock,
    log: parts.log ?? createLog(config),
    db: database.db,
    geo: parts.geo ?? (await openMap(config)),
    bus,
    sockets: new Sockets(bus),
    publicUrl: () => config.publicUrl ?? address,
    transact,
  };
  const timers = new TimerRunner(
    services,
    SUBJECTS.flatMap((subject) => subject.timers ?? []),
  );

  const app = await createHttpApp(services);
  if (parts.webRoot) await serveWebApp(app, parts.webRoot);
  const authenticate = authenticator(services);
  const router = new Router(app, config, authenticate);
  for (const subject of SUBJECTS) subject.mount?.(router, services);
  addSocketRoute(app, services, { authenticate, onChatMessage: chatHandler(services) });

  return {
    router,
    services,
    async listen() {
      address = await listenOn(app, config);
      await timers.start();
      return address;
    },
    runDueTimers: () => timers.runDue(),
    async close() {
      await timers.stop();
      await app.close();
      await bus.close();
    },
  };
}

async function openMap({ geoPack }: Config): Promise<Geo> {
  try {
    return await loadGeo(geoPack);
  } catch (error) {
    throw error instanceof MapError ? new StartupError(error.message) : error;
  }
}
