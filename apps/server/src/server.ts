import { setTimeout as sleep } from 'node:timers/promises';
import { loadGeo, MapError, type Geo } from '@hantar/geo';
import { authenticator } from './customers/accounts/sessions.ts';
import { chatHandler } from './delivery/chat/index.ts';
import type { Gateways } from './money/gateways/gateway.ts';
import { createLocalBus } from './platform/bus.ts';
import { whyClockIsWrong } from './platform/clock-check.ts';
import type { Clock } from './platform/clock.ts';
import type { Config } from './platform/config.ts';
import type { Database } from './platform/database/database.ts';
import { isOutage } from './platform/database/outage.ts';
import { Writes } from './platform/database/writes.ts';
import { Health } from './platform/health.ts';
import { createHttpApp, drain } from './platform/http/app.ts';
import { unavailable } from './platform/http/errors.ts';
import { addHealthRoutes } from './platform/http/health.ts';
import { listenOn } from './platform/http/listen.ts';
import { Router } from './platform/http/router.ts';
import { addSocketRoute } from './platform/http/socket-route.ts';
import { serveWebApp } from './platform/http/web-app.ts';
import { requireSameInstallation } from './platform/installation.ts';
import { createLog, type Log } from './platform/log.ts';
import { createMetricsApp } from './platform/metrics.ts';
import { createSenders } from './platform/outbound/senders.ts';
import { PostgresBus } from './platform/postgres-bus.ts';
import { noticeRestore } from './platform/restore.ts';
import type { Services } from './platform/services.ts';
import { Sockets } from './platform/sockets.ts';
import { StartupError } from './platform/startup-error.ts';
import { TimerRunner } from './platform/timer-runner.ts';
import { Turns } from './platform/turns.ts';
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
  /** Does at once what it does every few seconds. */
  checkHealth(): Promise<void>;
  runDueTimers(): Promise<void>;
  /** Fails the readiness check, finishes the requests and timers under way, and closes the sockets. */
  close(): Promise<void>;
}

export async function createServer(parts: ServerParts): Promise<Server> {
  const { config, clock, database } = parts;
  await requireSameInstallation(database.db, config);

  const log = parts.log ?? createLog(config);
  const geo = parts.geo ?? (await openMap(config));
  const bus = config.databaseUrl
    ? await PostgresBus.open(config.databaseUrl, log)
    : createLocalBus();
  const reactions = SUBJECTS.flatMap((subject) => subject.reactions ?? []);
  let address = '';
  let isClosing = false;

  async function commit<T>(run: (work: Work) => Promise<T>): Promise<T> {
    let hasNews = false;
    const { work, result } = await database
      .transaction(async (tx, unawaited) => {
        const work = new Work(tx, new Writes(tx, unawaited), clock.now(), config, reactions);
        const result = await run(work);
        await work.flush();
        hasNews = work.signals.length > 0;
        return { work, result };
      })
      .catch((error: unknown) => {
        // A commit whose answer was lost may have happened, with nobody told.
        if (hasNews && isOutage(error)) bus.publish({ kind: 'gap' });
        throw error;
      });
    for (const signal of work.signals) bus.publish(signal);
    if (work.hasDueTimer) void timers.startDue();
    return result;
  }

  const health = new Health({ bus, log }, async () => {
    const trouble =
      (await database.whyUnwritable()) ??
      (config.mode === 'production' ? await whyClockIsWrong(database.db, clock) : undefined);
    if (!trouble) await noticeRestore(database, { log, transact: commit });
    return trouble;
  });

  function whyUnready(): string | undefined {
    if (isClosing) return 'This server is stopping.';
    return bus.isListening() ? health.trouble : 'The database cannot be reached.';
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
    turns: new Turns(config),
    senders: createSenders({ config, log }),
    publicUrl: () => config.publicUrl ?? address,
    transact: (run) => (health.trouble ? Promise.reject(unavailable()) : commit(run)),
  };
  const timers = new TimerRunner(
    services,
    SUBJECTS.flatMap((subject) => subject.timers ?? []),
    () => health.isSurelyWell(),
  );

  const app = await createHttpApp(services);
  const metrics = config.metrics && createMetricsApp(app, services);
  addHealthRoutes(app, whyUnready);
  if (parts.webRoot) await serveWebApp(app, parts.webRoot);
  const authenticate = authenticator(services);
  const router = new Router(app, config, authenticate, services.turns);
  for (const subject of SUBJECTS) subject.mount?.(router, services);
  addSocketRoute(app, services, { authenticate, onChatMessage: chatHandler(services) });

  return {
    router,
    services,
    async listen() {
      await health.start();
      if (metrics && config.metrics) await listenOn(metrics, config.metrics, 'METRICS_');
      address = await listenOn(app, config);
      await timers.start();
      return address;
    },
    checkHealth: () => health.check(),
    runDueTimers: () => timers.runDue(),
    async close() {
      isClosing = true;
      if (address) await sleep(config.shutdownDelay);
      await Promise.all([timers.stop(), drain(app)]);
      await health.stop();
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
