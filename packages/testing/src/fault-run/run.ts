import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { api, HOUR, MINUTE, sandboxApi, supportPaymentsApi } from '@hantar/core';
import { createClient, openDatabase, readConfig, type Call, type Db } from '@hantar/server';
import { createPostgresDatabase } from '@hantar/server/testing';
import { seededRandom } from '@hantar/stand-ins';
import { TestCustomer } from '../customer.ts';
import { startDemoProcess } from '../server-process.ts';
import { TEST_PASSWORD } from '../test-demo.ts';
import { Acknowledged, type Tally } from './acknowledged.ts';
import { audit, type Audit } from './audit.ts';
import { takeJourney } from './journey.ts';
import { persist } from './persist.ts';

const CUSTOMERS = 8;
const FAULTS = {
  refusedCall: 0.05,
  lostReply: 0.08,
  timeout: 0.03,
  lostNotice: 0.25,
  repeatedNotice: 0.25,
  lateNotice: 0.2,
  failedPayout: 0.15,
};
/** Past the leases of killed timers, the retries of refunds, the deadline and the search limit. */
const WAITS = [2 * MINUTE, 3 * MINUTE, 20 * MINUTE, 20 * MINUTE, 2 * HOUR];

export interface FaultRun {
  seed: number;
  orders: number;
  kills: number;
  /** A PostgreSQL server to make a database on, in place of the embedded one. */
  postgresUrl: string | undefined;
}

async function signUp(url: string): Promise<TestCustomer> {
  const body = { name: 'Test', email: `${randomUUID()}@example.com`, password: TEST_PASSWORD };
  return new TestCustomer(url, await createClient(url)(api.auth.signUp, { body }));
}

/** Mends the gateways, lets time pass, and has support retry the refunds that reached it. */
async function recover(support: Call): Promise<void> {
  await support(sandboxApi.faults, { body: {} });
  let now = Date.now();
  for (const wait of WAITS) {
    const { items } = await support(supportPaymentsApi.failedRefunds, { query: { limit: 100 } });
    for (const params of items) {
      await support(supportPaymentsApi.resolveRefund, { params, body: { action: 'retry' } });
    }
    now = Math.max(now, Date.now()) + wait;
    await support(sandboxApi.clock, { body: { now: new Date(now).toISOString() } });
  }
}

/** Takes orders through unreliable gateways and a demo that is killed mid-flight, then audits. */
export async function runFaults(run: FaultRun): Promise<Audit & { tally: Tally }> {
  const { seed, orders, kills, postgresUrl } = run;
  const dataDir = await mkdtemp(join(tmpdir(), 'hantar-faults-'));
  const postgres = postgresUrl ? await createPostgresDatabase(postgresUrl) : undefined;
  const env = {
    DATABASE_URL: postgres?.url ?? '',
    DRIVER_API_KEY: randomUUID(),
    SUPPORT_API_KEY: randomUUID(),
    GATEWAY_TIMEOUT_MS: '1000',
    LOG_LEVEL: 'silent',
  };
  let demo = await startDemoProcess(dataDir, env);
  const { url } = demo;
  const support = createClient(url, env.SUPPORT_API_KEY);
  const killEvery = Math.ceil(orders / (kills + 1));
  const fleet = { url, driverKey: env.DRIVER_API_KEY };
  const acknowledged = new Acknowledged();
  let restarting = Promise.resolve();
  let started = 0;

  async function kill(): Promise<void> {
    demo.stop();
    await demo.ended;
  }

  async function breakGateways(): Promise<void> {
    await persist(() => support(sandboxApi.faults, { body: { ...FAULTS, seed: seed + started } }));
  }

  async function restart(): Promise<void> {
    await kill();
    demo = await startDemoProcess(dataDir, { ...env, PORT: new URL(url).port });
    await breakGateways();
  }

  async function inspect<T>(read: (db: Db) => Promise<T>): Promise<T> {
    await kill();
    const database = await openDatabase(readConfig({ ...env, DATA_DIR: dataDir }));
    return read(database.db).finally(database.close);
  }

  async function keepOrdering(customer: TestCustomer): Promise<void> {
    while (started < orders) {
      if (started > 0 && started % killEvery === 0) restarting = restarting.then(restart);
      started++;
      // Each order gets a sequence to itself, whatever the others are doing.
      await takeJourney({ customer, fleet, acknowledged }, seededRandom(seed * orders + started));
    }
  }

  try {
    const customers = await Promise.all(Array.from({ length: CUSTOMERS }, () => signUp(url)));
    await breakGateways();
    await Promise.all(customers.map(keepOrdering));
    await restarting;
    const tally = await inspect((db) => acknowledged.tally(db));
    await restart();
    await recover(support);
    return { ...(await inspect((db) => audit(db, dataDir))), tally };
  } finally {
    await restarting.finally(kill);
    await postgres?.drop();
    await rm(dataDir, { recursive: true, force: true });
  }
}
