import { randomUUID } from 'node:crypto';
import { cp, mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setImmediate } from 'node:timers/promises';
import { api, epochOf, sandboxApi, type InputOf, type Instant, type Voucher } from '@hantar/core';
import { loadGeo, type Geo } from '@hantar/geo';
import { createClient, type Call, type Environment, type Log } from '@hantar/server';
import { givePoints, giveVoucher, openTestDatabase } from '@hantar/server/testing';
import { startDemo, type Demo, type Milestone } from '@hantar/stand-ins';
import { TestCustomer } from './customer.ts';

/** Wednesday 6 January 2027, 10 am in Singapore. */
export const TEST_START = '2027-01-06T02:00:00.000Z';
export const TEST_PASSWORD = 'parcels on the move';

export interface TestDemoOptions {
  /** Settings on top of the defaults, such as `{ STAND_INS: 'auto' }` or `GEO_PACK`. */
  environment?: Environment;
  /** The clock stands still unless it is moved, for tests of exact limits. */
  frozenClock?: boolean;
  /** A folder with a `database.sql` and the stand-ins' books, to start from. */
  savedData?: string;
  webRoot?: string;
  log?: Log;
}

export interface TestDemo extends Demo {
  /** Calls with no token, as a visitor or `/sandbox` caller does. */
  call: Call;
  driverKey: string;
  signUp(details?: Partial<InputOf<typeof api.auth.signUp>['body']>): Promise<TestCustomer>;
  /** Moves the clock, and runs what fell due. */
  jumpTo(instant: Instant): Promise<void>;
  advance(milliseconds: number): Promise<void>;
  /** Has a driver take a paid order as far as a status. */
  drive(orderId: string, status: Milestone): Promise<void>;
  /** Credits points, which count towards the tier. */
  givePoints(customer: TestCustomer, points: number): Promise<void>;
  giveVoucher(customer: TestCustomer, valueCents: number): Promise<Voucher>;
  /** Stops the server and the stand-ins, and starts them again on the same data and port. */
  restart(whileDown?: () => Promise<void>): Promise<void>;
}

const packs = new Map<string | undefined, Promise<Geo>>();

function sharedGeo(folder: string | undefined): Promise<Geo> {
  const geo = packs.get(folder) ?? loadGeo(folder);
  packs.set(folder, geo);
  return geo;
}

/** The whole demo in this process, on a free port and a fresh database, with manual stand-ins. */
export async function startTestDemo(options: TestDemoOptions = {}): Promise<TestDemo> {
  const dataDir = await mkdtemp(join(tmpdir(), 'hantar-'));
  const { savedData } = options;
  if (savedData) await cp(savedData, dataDir, { recursive: true });
  const dump = savedData && (await readFile(join(savedData, 'database.sql'), 'utf8'));
  const database = await openTestDatabase(dump);
  const environment: Environment = {
    PORT: '0',
    DATA_DIR: dataDir,
    DATABASE_URL: database.url,
    STAND_INS: 'manual',
    DRIVER_API_KEY: randomUUID(),
    SUPPORT_API_KEY: randomUUID(),
    RATE_LIMIT_SCALE: '1000',
    ...options.environment,
  };
  const geo = await sharedGeo(environment.GEO_PACK);
  const lead = epochOf(TEST_START) - Date.now();
  const realTime = (): number => (options.frozenClock ? epochOf(TEST_START) : Date.now() + lead);
  const { webRoot, log } = options;
  const start = (): Promise<Demo> =>
    startDemo({ environment, database, geo, realTime, webRoot, log });

  let demo = await start();
  const { url } = demo;
  environment.PORT = new URL(url).port;
  const call = createClient(url);

  async function jumpTo(instant: Instant): Promise<void> {
    await call(sandboxApi.clock, { body: { now: new Date(instant).toISOString() } });
  }

  return {
    url,
    call,
    driverKey: demo.server.services.config.partnerKeys.driver,
    get server() {
      return demo.server;
    },
    get clock() {
      return demo.clock;
    },
    async signUp(details) {
      const email = `${randomUUID()}@example.com`;
      const body = { name: 'Test Customer', email, password: TEST_PASSWORD, ...details };
      return new TestCustomer(url, await call(api.auth.signUp, { body }));
    },
    jumpTo,
    advance: (milliseconds) => jumpTo(demo.clock.now().getTime() + milliseconds),
    async drive(id, status) {
      await call(sandboxApi.driveOrder, { params: { id }, body: { status } });
    },
    givePoints: ({ user }, points) => givePoints(demo.server.services, user.id, points),
    giveVoucher: ({ user }, valueCents) => giveVoucher(demo.server.services, user.id, valueCents),
    async restart(whileDown) {
      await demo.close();
      await whileDown?.();
      // Two turns of the event loop hold one poll, in which `fetch` sees its kept connections close.
      await setImmediate();
      await setImmediate();
      demo = await start();
    },
    async close() {
      await demo.close();
      await database.close();
      await rm(dataDir, { recursive: true, force: true });
    },
  };
}
