import { mkdir, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { writeSmallPack } from '@hantar/geo/testing';
import { startDemo } from '@hantar/stand-ins';
import { execaNode } from 'execa';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { createServer } from '../server.ts';
import { openTestDatabase } from '../testing/index.ts';
import { systemClock } from './clock.ts';
import { readConfig, type Environment } from './config.ts';
import type { Database } from './database/database.ts';
import { setMarker } from './markers.ts';
import { SETTING_NAMES } from './settings/index.ts';

const home = await mkdtemp(join(tmpdir(), 'hantar-start-'));
let database: Database;
beforeAll(async () => {
  database = await openTestDatabase();
});
afterAll(async () => {
  await database.close();
  await rm(home, { recursive: true });
});

async function start(settings: Environment = {}) {
  const environment = { PORT: '0', DATA_DIR: home, STAND_INS: 'manual', ...settings };
  const demo = await startDemo({ environment, database });
  onTestFinished(demo.close);
  return demo;
}

const refusal = (pattern: RegExp) => ({
  name: 'StartupError',
  message: expect.stringMatching(pattern),
});

describe('settings', () => {
  test('`npm run server` in production names all that are missing or wrong, and runs nothing', async () => {
    const { exitCode, stdout, stderr } = await execaNode('bin/hantar.ts', ['start'], {
      nodeOptions: ['--import=tsx'],
      env: { NODE_ENV: 'production', DATA_DIR: home, SUPPORT_API_KEY: 'hunter2', PORT: 'eighty' },
      extendEnv: false,
      reject: false,
    });
    expect({ exitCode, stdout }).toEqual({ exitCode: 1, stdout: '' });
    const [missing, ...wrong] = stderr.split('\n');
    expect(missing.match(/[A-Z_]{4,}/g)).toEqual(
      `DATABASE_URL PUBLIC_URL TRUSTED_PROXIES GEO_PACK RATE_CARD OPERATOR_FILE SECRET
      DRIVER_API_KEY SMTP_HOST MAIL_FROM`.split(/\s+/),
    );
    expect(wrong.join()).toMatch(/PORT.*SUPPORT_API_KEY/);
    expect(stderr).not.toMatch(/hunter2|node:internal/);
  });

  test('the demo refuses to run as production', async () => {
    await expect(start({ NODE_ENV: 'production' })).rejects.toMatchObject(refusal(/never run/));
  });

  test('the demo’s partner keys are its own, and it stays on loopback with no metrics', () => {
    const [first, second] = [readConfig({}), readConfig({})];
    expect(first.partnerKeys.driver).not.toBe(second.partnerKeys.driver);
    expect(first).toMatchObject({ host: '127.0.0.1', metrics: undefined, secret: undefined });
  });

  test.each(['true', '2', '0.0.0.0/0', '10.0.0.1, proxy'])(
    'TRUSTED_PROXIES=%s is refused',
    (value) => {
      expect(() => readConfig({ TRUSTED_PROXIES: value })).toThrow(/TRUSTED_PROXIES/);
    },
  );

  test('each is in the manual, and heads no two rows', async () => {
    const manual = await readFile('docs/running/settings.md', 'utf8');
    expect(SETTING_NAMES.filter((name) => !manual.includes(`\`${name}\``))).toEqual([]);
    const heads = manual
      .match(/^\|[^|]+/gm)
      .join()
      .match(/`[A-Z\d_]+`/g);
    expect(heads).toEqual([...new Set(heads)]);
  });
});

test('a busy port is named, with its setting', async () => {
  const { port } = new URL((await start()).url);
  await expect(start({ PORT: port })).rejects.toMatchObject(refusal(/in use.* set PORT/));
  await expect(start({ METRICS_PORT: port })).rejects.toMatchObject(refusal(/set METRICS_PORT/));
});

test('a database opens only in the mode that created it', async () => {
  await setMarker(database.db, 'mode', 'production');
  await expect(start()).rejects.toMatchObject(refusal(/production database.* demo mode/));

  await setMarker(database.db, 'mode', 'demo');
  const config = { ...readConfig({}), mode: 'production' } as const;
  await expect(
    createServer({ config, clock: systemClock, database, gateways: {} }),
  ).rejects.toMatchObject(refusal(/demo database.* production mode/));
});

test('a map pack that is absent, empty or cut short is refused, not swapped for the starter', async () => {
  const GEO_PACK = join(home, 'pack');
  await mkdir(GEO_PACK);
  await expect(start({ GEO_PACK })).rejects.toMatchObject(refusal(/holds no map pack/));

  await writeSmallPack(GEO_PACK);
  const file = join(GEO_PACK, 'hantar.pack');
  const whole = await readFile(file);
  for (const length of [0, whole.length - 9]) {
    await writeFile(file, whole.subarray(0, length));
    await expect(start({ GEO_PACK })).rejects.toMatchObject(refusal(/is damaged/));
  }
});
