import { join } from 'node:path';
import { sandboxApi } from '@hantar/core';
import {
  createLog,
  createServer,
  openDatabase,
  readConfig,
  type Environment,
  type Server,
  type ServerParts,
} from '@hantar/server';
import { CAST } from './cast.ts';
import { openDemoClock, type DemoClock } from './clock.ts';
import { Sandbox } from './sandbox.ts';
import type { StandIn } from './stand-in.ts';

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

/** Runs timers and stand-ins in turn until neither gives the other anything more to do. */
async function settle(server: Server, standIns: readonly StandIn[]): Promise<void> {
  let wasBusy: boolean;
  do {
    await server.runDueTimers();
    wasBusy = (await Promise.all(standIns.map(async (standIn) => standIn.settle?.()))).includes(
      true,
    );
  } while (wasBusy);
}

/** The real server, with a stand-in for every outside party. */
export async function startDemo(options: DemoOptions): Promise<Demo> {
  const { environment, realTime = Date.now, ...parts } = options;
  const started: { close(): Promise<void> }[] = [];
  function track<T extends { close(): Promise<void> }>(part: T): T {
    started.push(part);
    return part;
  }
  async function close(): Promise<void> {
    for (const part of started.splice(0).reverse()) await part.close();
  }

  try {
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
      ...Object.fromEntries(standIns.flatMap(({ settings }) => Object.entries(settings ?? {}))),
    });
    const server = track(await createServer({ ...parts, config, clock, database, log }));

    const sandbox = new Sandbox(server, () => settle(server, standIns));
    sandbox.handle(sandboxApi.clock, async ({ body }) => {
      await clock.moveTo(new Date(body.now));
      return { now: clock.now().toISOString() };
    });
    for (const standIn of standIns) standIn.mount?.(sandbox);

    const url = await server.listen();
    for (const standIn of standIns) {
      const connection = await standIn.connect?.(url);
      if (connection) track(connection);
    }
    return { url, server, clock, close };
  } catch (error) {
    await close();
    throw error;
  }
}
