import { setTimeout as sleep } from 'node:timers/promises';
import { loadGeo, MapError, type Geo } from '@hantar/geo';
import { authenticator } from './customers/accounts/sessions.ts';
import { chatHandler } from './delivery/chat/index.ts';
import type { Gateways } from './money/gateways/gateway.ts';
import { createLocalBus } from './platform/bus.ts';
import type { Clock } from './platform/clock.ts';
import type { Config } from './platform/config.ts';
import type { Database } from './platform/database/database.ts';
import { isOutage } from './platform/database/outage.ts';
import { createHttpApp, drain } from './platform/http/app.ts';
import { addHealthRoutes } from './platform/http/health.ts';
import { listenOn } from './platform/http/listen.ts';
import { Router } from './platform/http/router.ts';
import { addSocketRoute } from './platform/http/socket-route.ts';
import { serveWebApp } from './platform/http/web-app.ts';
import { createLog, type Log } from './platform/log.ts';
import { ensureMarker } from './platform/markers.ts';
import { createMetricsApp } from './platform/metrics.ts';
import { PostgresBus } from './platform/postgres-bus.ts';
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
  /** The app offers the ways of paying that these allow. */
  gateways: Partial<Gateways>;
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
  /** Fails the readiness check, finishes the requests and timers under way, and closes the sockets. */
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

export async function createServer(parts: ServerParts): Promise<Server> {
  const { config, clock, database } = parts;
  await requireSameMode(database, config);

  const log = parts.log ?? createLog(config);
  const geo = parts.geo ?? (await openMap(config));
  const bus = config.databaseUrl
    ? await PostgresBus.open(config.databaseUrl, log)
    : createLocalBus();
  const reactions = SUBJECTS.flatMap((subject) => subject.reactions ?? []);
  let address = '';
  let isClosing = false;

  async function transact<T>(run: (work: Work) => Promise<T>): Promise<T> {
    let hasNews = false;
    const { work, result } = await database
      .transaction(async (tx) => {
        const work = new Work(tx, clock.now(), config, reactions);
        const result = await run(work);
        hasNews = work.signals.length > 0;
        return { work, result };
      })
      .catch((error: unknown) => {
        // A commit whose answer was lost may have happened, with nobody told.
        if (hasNews && isOutage(error)) bus.publish({ kind: 'gap' });
        throw error;
      });
    for (const signal of work.signals) bus.publish(signal);
    if (work.hasDueTimer) void timers.runDue();
    return result;
  }

  const services: Services = {
    config,
    clock,
    log,
    db: database.db,
    geo,
    gateways: parts.gateways,
    bus,
    sockets: new Sockets({ bus, clock, config }),
    publicUrl: () => config.publicUrl ?? address,
    transact,
  };
  const timers = new TimerRunner(
    services,
    SUBJECTS.flatMap((subject) => subject.timers ?? []),
  );

  const app = await createHttpApp(services);
  const metrics = config.metrics && createMetricsApp(app, services);
  addHealthRoutes(app, bus, () => isClosing);
  if (parts.webRoot) await serveWebApp(app, parts.webRoot);
  const authenticate = authenticator(services);
  const router = new Router(app, config, authenticate);
  for (const subject of SUBJECTS) subject.mount?.(router, services);
  addSocketRoute(app, services, { authenticate, onChatMessage: chatHandler(services) });

  return {
    router,
    services,
    async listen() {
      if (metrics && config.metrics) await listenOn(metrics, config.metrics, 'METRICS_');
      address = await listenOn(app, config);
      await timers.start();
      return address;
    },
    runDueTimers: () => timers.runDue(),
    async close() {
      isClosing = true;
      if (address) await sleep(config.shutdownDelay);
      await Promise.all([timers.stop(), drain(app)]);
      await Promise.all([bus.close(), metrics?.close()]);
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
