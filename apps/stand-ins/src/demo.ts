import { join } from 'node:path';
import { sandboxApi } from '@hantar/core';
import {
  createLog,
  createServer,
  httpGateways,
  modeOf,
  openDatabase,
  readConfig,
  runUntilStopped,
  startInOrder,
  StartupError,
  type Environment,
  type Server,
  type ServerParts,
} from '@hantar/server';
import { CAST } from './cast.ts';
import { openDemoClock, type DemoClock } from './clock.ts';
import { Sandbox } from './sandbox.ts';
import { settingsOf, settle, type StandIn } from './stand-in.ts';

export interface DemoOptions extends Partial<Omit<ServerParts, 'config' | 'clock'>> {
  environment: Environment;
  /** What the demo's clock runs from. */
  realTime?: () => number;
}

export interface Demo {
  url: string;
  server: Server;
  clock: DemoClock;
  close(): Promise<void>;
}

/** Lets a device that reaches only the demo's port pay, with no card passing through the server. */
function sharePort({ router: { app } }: Server, standIns: readonly StandIn[]): void {
  app.server.removeAllListeners('request').on('request', (request, response) => {
    const isTaken = standIns.some((standIn) => standIn.intercept?.(request, response));
    if (!isTaken) app.routing(request, response);
  });
}

/** The real server, with a stand-in for every outside party. */
export function startDemo(options: DemoOptions): Promise<Demo> {
  const { environment, realTime = Date.now, ...parts } = options;

  return startInOrder(async (track) => {
    if (modeOf(environment) === 'production') {
      throw new StartupError('The demo and its stand-ins never run with NODE_ENV=production.');
    }
    const base = readConfig(environment);
    const log = parts.log ?? createLog(base);
    const database = parts.database ?? track(await openDatabase(base));
    const clock = await openDemoClock(database.db, realTime);

    const dataDir = join(base.dataDir, 'stand-ins');
    const context = {
      config: base,
      clock,
      log,
      dataDir,
      isManual: environment.STAND_INS === 'manual',
    };
    const standIns: StandIn[] = [];
    for (const start of CAST) standIns.push(track(await start(context)));

    const config = readConfig({
      ...environment,
      DRIVER_API_KEY: base.partnerKeys.driver,
      SUPPORT_API_KEY: base.partnerKeys.support,
      ...settingsOf(standIns),
    });
    const gateways = httpGateways(config, log);
    const server = track(await createServer({ gateways, ...parts, config, clock, database, log }));

    const sandbox = new Sandbox(server.router, () => settle(standIns, server.runDueTimers));
    sandbox.handle(sandboxApi.clock, async ({ body }) => {
      await clock.moveTo(new Date(body.now));
      return { now: clock.now().toISOString() };
    });
    for (const standIn of standIns) standIn.mount?.(sandbox);

    sharePort(server, standIns);

    const url = await server.listen();
    for (const standIn of standIns) {
      const connection = await standIn.connect?.(url);
      if (connection) track(connection);
    }
    return { url, server, clock };
  });
}

const FULL_MAP_HINT =
  'Its map is a small one. For every address and road, run `npm run geo:import` (or `hantar geo:import`).';

/** Runs the demo on this process's settings until it is told to stop. */
export function runDemo(webRoot?: string): Promise<void> {
  return runUntilStopped(
    () => startDemo({ environment: process.env, webRoot }),
    ({ server }) =>
      [
        'This is a demo: no real money. Ctrl-C stops it.',
        ...(server.services.geo.info.kind === 'starter' ? [FULL_MAP_HINT] : []),
      ].join('\n'),
  );
}
