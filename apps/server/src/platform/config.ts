import { join, resolve } from 'node:path';
import { DAY, type RateCard } from '@hantar/core';
import { hasPack } from '@hantar/geo';
import { z } from 'zod';
import { appLinkSettingsSchema, type AppLinkSettings } from '../views/app-links/settings.ts';
import { loadRateCard } from './rate-card-file.ts';
import {
  outboundSettingsSchema,
  REQUIRED_OUTBOUND_SETTINGS,
  type OutboundSettings,
} from './outbound/settings.ts';
import {
  paymentSettingsSchema,
  REQUIRED_PAYMENT_SETTINGS,
  type PaymentSettings,
} from '../money/payments/settings.ts';
import { newToken } from './secrets.ts';
import { StartupError } from './startup-error.ts';

/** Long enough for someone who sends one parcel a year. */
const IDLE_DAYS = 400;
/** The demo's default, since moving its clock on by years should sign nobody out. */
const LONGEST_IDLE_DAYS = 365_000;

const port = z.coerce.number().int().min(0).max(65_535);

const addresses = z
  .string()
  .transform((list) => list.split(',').map((entry) => entry.trim()))
  .pipe(
    z.array(
      z
        .union(
          [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
          'Give addresses or ranges, such as 10.0.0.0/8.',
        )
        .refine(
          (range) => !range.endsWith('/0'),
          'Trusting every address lets anyone forge theirs.',
        ),
    ),
  );

const settingsSchema = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: port.default(4000),
  PUBLIC_URL: z.url({ protocol: /^https?$/ }).optional(),
  DATABASE_URL: z.string().optional(),
  DATABASE_POOL: z.coerce.number().int().min(2).default(10),
  TRUSTED_PROXIES: addresses.optional(),
  METRICS_HOST: z.string().default('127.0.0.1'),
  METRICS_PORT: port.optional(),
  SHUTDOWN_DELAY_MS: z.coerce.number().int().min(0).max(60_000).default(0),
  GEO_PACK: z.string().optional(),
  RATE_CARD: z.string().optional(),
  RATE_LIMIT_SCALE: z.coerce.number().positive().default(1),
  SESSION_IDLE_DAYS: z.coerce.number().positive().max(LONGEST_IDLE_DAYS).optional(),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('warn'),
  SECRET: z.string().min(32).optional(),
  DRIVER_API_KEY: z.string().min(32).optional(),
  SUPPORT_API_KEY: z.string().min(32).optional(),
  ...paymentSettingsSchema.shape,
  ...outboundSettingsSchema.shape,
  ...appLinkSettingsSchema.shape,
});

export const SETTING_NAMES = Object.keys(settingsSchema.shape);

/** Production has no default for these. */
const PRODUCTION_SETTINGS = [
  'DATABASE_URL',
  'PUBLIC_URL',
  'GEO_PACK',
  'SECRET',
  'DRIVER_API_KEY',
  'SUPPORT_API_KEY',
  ...REQUIRED_PAYMENT_SETTINGS,
  ...REQUIRED_OUTBOUND_SETTINGS,
];

export interface Config {
  mode: 'demo' | 'production';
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
  rateLimitScale: number;
  /** Milliseconds without use after which a session ends. */
  sessionIdleLimit: number;
  logLevel: z.infer<typeof settingsSchema>['LOG_LEVEL'];
  /** Keys the hashes that recognise a person who rejoins. Without it, the demo keeps its own. */
  secret: string | undefined;
  partnerKeys: { driver: string; support: string };
  payments: PaymentSettings;
  outbound: OutboundSettings;
  appLinks: AppLinkSettings;
}

export type Environment = Record<string, string | undefined>;

export function modeOf(environment: Environment): Config['mode'] {
  return environment.NODE_ENV === 'production' ? 'production' : 'demo';
}

/** Throws a `StartupError` that names every setting that is missing or wrong. */
export function readConfig(environment: Environment): Config {
  const mode = modeOf(environment);
  const given = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const dataDir = resolve(given.DATA_DIR ?? 'data');
  const importedPack = join(dataDir, 'map');
  if (hasPack(importedPack)) given.GEO_PACK ??= importedPack;

  const missing = mode === 'production' ? PRODUCTION_SETTINGS.filter((name) => !given[name]) : [];
  const parsed = settingsSchema.safeParse(given);
  if (!parsed.success || missing.length > 0) {
    const problems = [
      missing.length > 0 && `Production needs these settings: ${missing.join(', ')}.`,
      parsed.error && `Some settings are wrong.\n${z.prettifyError(parsed.error)}`,
    ];
    throw new StartupError(problems.filter(Boolean).join('\n'));
  }
  const settings = parsed.data;

  return {
    mode,
    host: settings.HOST,
    port: settings.PORT,
    publicUrl: settings.PUBLIC_URL?.replace(/\/$/, ''),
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
    rateCard: loadRateCard(settings.RATE_CARD),
    rateLimitScale: settings.RATE_LIMIT_SCALE,
    sessionIdleLimit:
      DAY * (settings.SESSION_IDLE_DAYS ?? (mode === 'demo' ? LONGEST_IDLE_DAYS : IDLE_DAYS)),
    logLevel: settings.LOG_LEVEL,
    secret: settings.SECRET,
    payments: paymentSettingsSchema.parse(given),
    outbound: outboundSettingsSchema.parse(given),
    appLinks: appLinkSettingsSchema.parse(given),
    partnerKeys: {
      driver: settings.DRIVER_API_KEY ?? newToken(),
      support: settings.SUPPORT_API_KEY ?? newToken(),
    },
  };
}
