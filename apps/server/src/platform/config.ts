import { join, resolve } from 'node:path';
import type { RateCard } from '@hantar/core';
import { hasPack } from '@hantar/geo';
import { z } from 'zod';
import { loadRateCard } from './rate-card-file.ts';
import { paymentSettingsSchema, type PaymentSettings } from '../payments/settings.ts';
import { newToken } from './secrets.ts';
import { StartupError } from './startup-error.ts';

const settingsSchema = z.object({
  NODE_ENV: z.string().optional(),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(4000),
  PUBLIC_URL: z.url().optional(),
  DATA_DIR: z.string().default('data'),
  DATABASE_URL: z.string().optional(),
  GEO_PACK: z.string().optional(),
  RATE_CARD: z.string().optional(),
  RATE_LIMIT_SCALE: z.coerce.number().positive().default(1),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('warn'),
  SECRET: z.string().min(32).optional(),
  DRIVER_API_KEY: z.string().min(32).optional(),
  SUPPORT_API_KEY: z.string().min(32).optional(),
  ...paymentSettingsSchema.shape,
});

export interface Config {
  mode: 'demo' | 'production';
  host: string;
  port: number;
  /** The base of shared links. Without it, the address that the server listens on. */
  publicUrl: string | undefined;
  dataDir: string;
  databaseUrl: string | undefined;
  /** The folder of an imported map pack. Without one, the starter pack serves. */
  geoPack: string | undefined;
  rateCard: RateCard;
  rateLimitScale: number;
  logLevel: z.infer<typeof settingsSchema>['LOG_LEVEL'];
  /** Keys the hashes that recognise a person who rejoins. Without it, the demo keeps its own. */
  secret: string | undefined;
  partnerKeys: { driver: string; support: string };
  payments: PaymentSettings;
}

export type Environment = Record<string, string | undefined>;

export function readConfig(environment: Environment): Config {
  const given = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const parsed = settingsSchema.safeParse(given);
  if (!parsed.success) {
    throw new StartupError(`Some settings are wrong.\n${z.prettifyError(parsed.error)}`);
  }
  const settings = parsed.data;
  const dataDir = resolve(settings.DATA_DIR);
  const importedPack = join(dataDir, 'map');

  return {
    mode: settings.NODE_ENV === 'production' ? 'production' : 'demo',
    host: settings.HOST,
    port: settings.PORT,
    publicUrl: settings.PUBLIC_URL?.replace(/\/$/, ''),
    dataDir,
    databaseUrl: settings.DATABASE_URL,
    geoPack: settings.GEO_PACK ?? (hasPack(importedPack) ? importedPack : undefined),
    rateCard: loadRateCard(settings.RATE_CARD),
    rateLimitScale: settings.RATE_LIMIT_SCALE,
    logLevel: settings.LOG_LEVEL,
    secret: settings.SECRET,
    payments: paymentSettingsSchema.parse(given),
    partnerKeys: {
      driver: settings.DRIVER_API_KEY ?? newToken(),
      support: settings.SUPPORT_API_KEY ?? newToken(),
    },
  };
}
