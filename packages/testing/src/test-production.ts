import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { writeSmallPack } from '@hantar/geo/testing';
import {
  createLog,
  createServer,
  httpGateways,
  readConfig,
  startInOrder,
  systemClock,
  type Environment,
  type Running,
} from '@hantar/server';
import { openTestDatabase, writeOperatorFiles } from '@hantar/server/testing';
import { CAST, settingsOf } from '@hantar/stand-ins';
import getPort from 'get-port';
import { newMailCertificate } from './mail-certificate.ts';

export interface TestProduction extends Running {
  /** All that the server was started with. */
  settings: Environment;
}

/** A server in production mode, in this process, which knows the stand-ins only by their addresses. */
export function startTestProduction(
  environment: Environment = {},
  webRoot?: string,
): Promise<TestProduction> {
  return startInOrder(async (track) => {
    const dataDir = await mkdtemp(join(tmpdir(), 'hantar-production-'));
    track({ close: () => rm(dataDir, { recursive: true }) });
    await writeSmallPack(join(dataDir, 'map'));
    const database = track(await openTestDatabase());

    const shared = {
      DATA_DIR: dataDir,
      DRIVER_API_KEY: randomUUID(),
      SUPPORT_API_KEY: randomUUID(),
    };
    const base = readConfig(shared);
    const parts = { clock: systemClock, log: createLog(base) };
    const context = {
      ...parts,
      config: base,
      dataDir,
      isManual: true,
      mailCertificate: await newMailCertificate(),
    };
    const standIns = await Promise.all(CAST.map(async (start) => track(await start(context))));

    const port = await getPort({ host: '127.0.0.1' });
    const settings = {
      ...shared,
      ...settingsOf(standIns),
      ...(await writeOperatorFiles(dataDir)),
      NODE_ENV: 'production',
      DATABASE_URL: database.url ?? 'in memory',
      PORT: String(port),
      PUBLIC_URL: `http://127.0.0.1:${port}`,
      TRUSTED_PROXIES: 'none',
      SECRET: randomUUID(),
      ...environment,
    };
    const config = { ...readConfig(settings), databaseUrl: database.url };
    const gateways = httpGateways(config, parts.log);
    const server = track(await createServer({ ...parts, config, database, gateways, webRoot }));
    const url = await server.listen();
    for (const standIn of standIns) {
      const connection = await standIn.connect?.(url);
      if (connection) track(connection);
    }
    return { url, settings };
  });
}
