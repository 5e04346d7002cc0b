import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { api, HOUR, MINUTE, sandboxApi, supportPaymentsApi } from '@hantar/core';
import { createClient, type Call } from '@hantar/server';
import { seededRandom } from '../../random.ts';
import { startDemoProcess } from '../server-process.ts';
import { TEST_PASSWORD } from '../test-demo.ts';
import { audit, type Audit } from './audit.ts';
import { persist, takeJourney } from './journey.ts';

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
}

async function signUp(url: string): Promise<Call> {
  const body = { name: 'Test', email: `${randomUUID()}@example.com`, password: TEST_PASSWORD };
  return createClient(url, (await createClient(url)(api.auth.signUp, { body })).token);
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
export async function runFaults({ seed, orders, kills }: FaultRun): Promise<Audit> {
  const dataDir = await mkdtemp(join(tmpdir(), 'hantar-faults-'));
  const env = { SUPPORT_API_KEY: randomUUID(), GATEWAY_TIMEOUT_MS: '1000', LOG_LEVEL: 'silent' };
  let demo = await startDemoProcess(dataDir, env);
  const { url } = demo;
  const support = createClient(url, env.SUPPORT_API_KEY);
  const killEvery = Math.ceil(orders / (kills + 1));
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

  async function keepOrdering(call: Call): Promise<void> {
    while (started < orders) {
      if (started > 0 && started % killEvery === 0) restarting = restarting.then(restart);
      started++;
      // Each order gets a sequence to itself, whatever the others are doing.
      await takeJourney(call, seededRandom(seed * orders + started));
    }
  }

  try {
    const customers = await Promise.all(Array.from({ length: CUSTOMERS }, () => signUp(url)));
    await breakGateways();
    await Promise.all(customers.map(keepOrdering));
    await restarting;
    await recover(support);
    await kill();
    return await audit(dataDir, orders);
  } finally {
    await restarting.finally(kill);
    await rm(dataDir, { recursive: true, force: true });
  }
}
