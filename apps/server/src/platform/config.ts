import { join, resolve } from 'node:path';
import { DAY, type RateCard } from '@hantar/core';
import { hasPack } from '@hantar/geo';
import { loadOperatorFiles } from './operator/files.ts';
import type { Operator } from './operator/operator.ts';
import { newToken } from './secrets.ts';
import type { AppLinkSettings } from './settings/app-links.ts';
import {
  LONGEST_IDLE_DAYS,
  readSettings,
  type Environment,
  type Mode,
  type Settings,
} from './settings/index.ts';
import type { OutboundSettings } from './settings/outbound.ts';
import type { PaymentSettings } from './settings/payments.ts';

export type { Environment };

const IDLE_DAYS: Record<Mode, number> = {
  // Long enough for someone who sends one parcel a year.
  production: 400,
  // Moving the demo's clock on by years should sign nobody out.
  demo: LONGEST_IDLE_DAYS,
};

export interface Config {
  mode: Mode;
  host: string;
  port: number;
  /** The base of shared links. Without it, the address that the server listens on. */
  publicUrl: string | undefined;
  dataDir: string;
  databaseUrl: string | undefined;
  poolSize: number;
  /** The only callers whose `X-Forwarded-For` is believed. */
  trustedProxies: string[] | undefined;
  /** Where metrics are served, if anywhere. */
  metrics: { host: string; port: number } | undefined;
  /** Milliseconds from failing the readiness check to closing, for a load balancer to notice. */
  shutdownDelay: number;
  /** The folder of an imported map pack. Without one, the starter pack serves. */
  geoPack: string | undefined;
  rateCard: RateCard;
  operator: Operator;
  rateLimitScale: number;
  /** Milliseconds without use after which a session ends. */
  sessionIdleLimit: number;
  logLevel: Settings['LOG_LEVEL'];
  /** Keys the hashes that recognise a person who rejoins. Without it, the demo keeps its own. */
  secret: string | undefined;
  /** The operator's word that a changed secret is meant. */
  replaceSecret: string | undefined;
  partnerKeys: { driver: string; support: string };
  /** What the operator says that its fleet plays its part in. The demo's does both. */
  fleet: { pins: boolean; changesUnderWay: boolean };
  payments: PaymentSettings;
  outbound: OutboundSettings;
  appLinks: AppLinkSettings;
}

export function modeOf(environment: Environment): Mode {
  return environment.NODE_ENV === 'production' ? 'production' : 'demo';
}

/** Throws a `StartupError` that names every setting that is missing or wrong. */
export function readConfig(environment: Environment): Config {
  const mode = modeOf(environment);
  const given = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const dataDir = resolve(given.DATA_DIR ?? 'data');
  const importedPack = join(dataDir, 'map');
  if (hasPack(importedPack)) given.GEO_PACK ??= importedPack;

  const settings = readSettings(given, mode);

  return {
    mode,
    host: settings.HOST,
    port: settings.PORT,
    publicUrl: settings.PUBLIC_URL,
    dataDir,
    databaseUrl: settings.DATABASE_URL,
    poolSize: settings.DATABASE_POOL,
    trustedProxies: settings.TRUSTED_PROXIES,
    metrics:
      settings.METRICS_PORT === undefined
        ? undefined
        : { host: settings.METRICS_HOST, port: settings.METRICS_PORT },
    shutdownDelay: settings.SHUTDOWN_DELAY_MS,
    geoPack: settings.GEO_PACK,
    ...loadOperatorFiles(settings),
    rateLimitScale: settings.RATE_LIMIT_SCALE,
    sessionIdleLimit: DAY * (settings.SESSION_IDLE_DAYS ?? IDLE_DAYS[mode]),
    logLevel: settings.LOG_LEVEL,
    secret: settings.SECRET,
    replaceSecret: settings.REPLACE_SECRET,
    fleet: {
      pins: settings.FLEET_CHECKS_PINS ?? mode === 'demo',
      changesUnderWay: settings.FLEET_FOLLOWS_CHANGES ?? mode === 'demo',
    },
    payments: settings,
    outbound: settings,
    appLinks: settings,
    partnerKeys: {
      driver: settings.DRIVER_API_KEY ?? newToken(),
      support: settings.SUPPORT_API_KEY ?? newToken(),
    },
  };
}
