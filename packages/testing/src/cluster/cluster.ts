import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { api } from '@hantar/core';
import { writeSmallPack } from '@hantar/geo/testing';
import { createClient, startInOrder, type Call } from '@hantar/server';
import { createPostgresDatabase, writeOperatorFiles } from '@hantar/server/testing';
import { TestCustomer } from '../customer.ts';
import { startServerProcess, type ServerProcess } from '../server-process.ts';
import { TEST_PASSWORD } from '../test-demo.ts';

export interface ClusterOptions {
  /** A PostgreSQL server, on which the cluster makes a database and drops it when it closes. */
  postgresUrl: string;
  servers: number;
  /** Settings on top of the defaults, such as `GEO_PACK` or `{ STAND_INS: 'auto' }`. */
  environment?: Record<string, string>;
  /** Starts a server in some other way than from source. */
  launch?: (settings: Record<string, string>) => Promise<ServerProcess>;
}

/** A production process. `new TestDriver(server)` reports to this one alone. */
export interface ClusterServer extends ServerProcess {
  driverKey: string;
}

export interface Cluster {
  /** A load balancer over the servers that are up. The stand-ins call through it. */
  url: string;
  databaseUrl: string;
  /** All that a server was started with. */
  settings: Record<string, string>;
  servers: ClusterServer[];
  /** Production has no `/sandbox`, so the stand-ins serve their controls here, all but the clock. */
  sandboxUrl: string;
  sandbox: Call;
  driverKey: string;
  supportKey: string;
  /** A new customer, whose calls and sockets go to `url`, or else through the balancer. */
  signUp(url?: string): Promise<TestCustomer>;
  /** Kills a server if it is still running, and starts another on its port. */
  restart(index: number): Promise<void>;
  close(): Promise<void>;
}

/** A new customer of any server. */
export async function signUpAt(url: string, sandboxUrl?: string): Promise<TestCustomer> {
  const body = {
    name: 'Test Customer',
    email: `${randomUUID()}@example.com`,
    password: TEST_PASSWORD,
  };
  return new TestCustomer(url, await createClient(url)(api.auth.signUp, { body }), sandboxUrl);
}

async function kill(child: ServerProcess | undefined): Promise<void> {
  child?.stop();
  await child?.ended;
}

/** Production servers that start together on one new database, and the stand-ins apart from them. */
export function startCluster(options: ClusterOptions): Promise<Cluster> {
  const { launch = (settings) => startServerProcess('apps/server/src/main.ts', settings) } =
    options;
  return startInOrder(async (track) => {
    const dataDir = await mkdtemp(join(tmpdir(), 'hantar-cluster-'));
    track({ close: () => rm(dataDir, { recursive: true, force: true }) });
    const database = await createPostgresDatabase(options.postgresUrl);
    track({ close: database.drop });

    const shared = {
      DATA_DIR: dataDir,
      DRIVER_API_KEY: randomUUID(),
      SUPPORT_API_KEY: randomUUID(),
      STAND_INS: 'manual',
      RATE_LIMIT_SCALE: '1000000',
      ...options.environment,
    };
    const standIns = await startServerProcess(join(import.meta.dirname, 'stand-ins-main.ts'), {
      ...shared,
      RATE_LIMIT_SCALE: '1000000',
    });
    track({ close: () => kill(standIns) });
    if (!options.environment?.GEO_PACK) await writeSmallPack(join(dataDir, 'map'));

    const given = await fetch(`${standIns.url}/settings`);
    const settings = {
      ...((await given.json()) as { PUBLIC_URL: string }),
      ...(await writeOperatorFiles(dataDir)),
      NODE_ENV: 'production',
      TRUSTED_PROXIES: 'none',
      DATABASE_URL: database.url,
      SECRET: randomUUID(),
      PORT: '0',
      ...shared,
    };
    const { PUBLIC_URL: url, DRIVER_API_KEY: driverKey, SUPPORT_API_KEY: supportKey } = settings;

    const servers: ClusterServer[] = [];
    track({ close: async () => void (await Promise.all(servers.map(kill))) });
    async function start(index: number, PORT = '0'): Promise<void> {
      const server = await launch({ ...settings, PORT });
      servers[index] = { ...server, driverKey };
    }
    await Promise.all(Array.from({ length: options.servers }, (_, index) => start(index)));

    await fetch(`${standIns.url}/servers`, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify(servers.map((server) => server.url)),
    });

    return {
      url,
      databaseUrl: database.url,
      settings,
      servers,
      sandboxUrl: standIns.url,
      sandbox: createClient(standIns.url),
      driverKey,
      supportKey,
      signUp: (serverUrl = url) => signUpAt(serverUrl, standIns.url),
      async restart(index: number) {
        const old = servers[index]!;
        await kill(old);
        await start(index, new URL(old.url).port);
      },
    };
  });
}
