import { z } from 'zod';
import { StartupError } from '../startup-error.ts';
import { appLinkSettingsSchema } from './app-links.ts';
import { baseUrl, isPrivateUrl, secret, USE_HTTPS } from './fields.ts';
import { outboundSettingsSchema } from './outbound.ts';
import { paymentSettingsSchema } from './payments.ts';

export type Environment = Record<string, string | undefined>;
export type Mode = 'demo' | 'production';

export const LONGEST_IDLE_DAYS = 365_000;

const port = z.coerce.number().int().min(0).max(65_535);

const proxy = z
  .union(
    [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
    'Give addresses or ranges, such as 10.0.0.0/8, or the word none.',
  )
  .refine((range) => !range.endsWith('/0'), 'Trusting every address lets anyone forge theirs.');

const proxies = z
  .string()
  .trim()
  .toLowerCase()
  .transform((list) => (list === 'none' ? [] : list.split(/\s*,\s*/)))
  .pipe(z.array(proxy));

const settingsSchema = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: port.default(4000),
  PUBLIC_URL: baseUrl.optional(),
  DATABASE_URL: z.string().optional(),
  DATABASE_POOL: z.coerce.number().int().min(2).default(10),
  TRUSTED_PROXIES: proxies.optional(),
  METRICS_HOST: z.string().default('127.0.0.1'),
  METRICS_PORT: port.optional(),
  SHUTDOWN_DELAY_MS: z.coerce.number().int().min(0).max(60_000).default(0),
  GEO_PACK: z.string().optional(),
  RATE_CARD: z.string().optional(),
  OPERATOR_FILE: z.string().optional(),
  RATE_LIMIT_SCALE: z.coerce.number().positive().default(1),
  SESSION_IDLE_DAYS: z.coerce.number().positive().max(LONGEST_IDLE_DAYS).optional(),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('warn'),
  SECRET: secret.optional(),
  REPLACE_SECRET: z.string().optional(),
  DRIVER_API_KEY: secret.optional(),
  SUPPORT_API_KEY: secret.optional(),
  FLEET_CHECKS_PINS: z.stringbool().optional(),
  FLEET_FOLLOWS_CHANGES: z.stringbool().optional(),
  ...paymentSettingsSchema.shape,
  ...outboundSettingsSchema.shape,
  ...appLinkSettingsSchema.shape,
});
export type Settings = z.infer<typeof settingsSchema>;
type Names = readonly (keyof Settings)[];

export const SETTING_NAMES = Object.keys(settingsSchema.shape);

/** Production has no default for these. */
const REQUIRED: Names = [
  'DATABASE_URL',
  'PUBLIC_URL',
  'TRUSTED_PROXIES',
  'GEO_PACK',
  'RATE_CARD',
  'OPERATOR_FILE',
  'SECRET',
  'DRIVER_API_KEY',
  'SUPPORT_API_KEY',
  'SMTP_HOST',
  'MAIL_FROM',
];

/** Each is set up by its address, and then needs the rest. */
const OPTIONAL_PARTIES: Partial<Record<keyof Settings, Names>> = {
  PROCESSOR_URL: ['PROCESSOR_KEY', 'PROCESSOR_WEBHOOK_SECRET'],
  BANK_URL: ['BANK_KEY', 'BANK_WEBHOOK_SECRET', 'PAYNOW_UEN'],
  SMS_WEBHOOK_URL: ['SMS_WEBHOOK_KEY'],
};

/** Sessions, keys or cards travel to these. */
const PRIVATE_URLS: Names = ['PUBLIC_URL', 'PROCESSOR_URL', 'PROCESSOR_SHEET_URL', 'BANK_URL'];

function* productionProblems(given: Environment): Generator<string> {
  const missingOf = (names: Names): string => names.filter((name) => !given[name]).join(', ');

  if (missingOf(REQUIRED)) yield `Production needs these settings: ${missingOf(REQUIRED)}.`;
  if (!given.TRUSTED_PROXIES) {
    yield 'TRUSTED_PROXIES: Give the addresses of the load balancers in front, or the word none.';
  }
  if (!given.GEO_PACK) yield 'GEO_PACK: Build a map pack with "hantar geo:import".';
  if (!given.PROCESSOR_URL && !given.BANK_URL) {
    yield 'Production needs a way to be paid: PROCESSOR_URL for cards, or BANK_URL for PayNow.';
  }
  for (const [address, rest] of Object.entries(OPTIONAL_PARTIES)) {
    if (given[address] && missingOf(rest)) yield `${address} also needs: ${missingOf(rest)}.`;
  }
  for (const name of PRIVATE_URLS) {
    const url = baseUrl.safeParse(given[name]).data;
    if (url && !isPrivateUrl(url)) yield `${name}: ${USE_HTTPS}`;
  }
}

/** Throws a `StartupError` that names every setting that is missing or wrong. */
export function readSettings(given: Environment, mode: Mode): Settings {
  const problems = mode === 'production' ? [...productionProblems(given)] : [];
  const { data, error } = settingsSchema.safeParse(given);
  if (error) problems.push(`Some settings are wrong.\n${z.prettifyError(error)}`);
  if (!data || problems.length > 0) throw new StartupError(problems.join('\n'));
  return data;
}
