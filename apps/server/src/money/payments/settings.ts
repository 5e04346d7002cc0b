import { z } from 'zod';
import { StartupError } from '../../platform/startup-error.ts';

const baseUrl = z.url().transform((url) => url.replace(/\/$/, ''));
const secret = z.string().min(32);

/** In the demo, the stand-ins supply these. */
const requiredSchema = z.object({
  PROCESSOR_URL: baseUrl,
  PROCESSOR_KEY: z.string(),
  PROCESSOR_WEBHOOK_SECRET: secret,
  BANK_URL: baseUrl,
  BANK_KEY: z.string(),
  BANK_WEBHOOK_SECRET: secret,
  PAYNOW_UEN: z.string().regex(/^[0-9A-Z]{9,13}$/, 'A UEN is 9 to 13 digits and capitals.'),
  OPERATOR_NAME: z.string().regex(/^[ -~]+$/, 'A PayNow code takes only an ASCII name.'),
});

export const REQUIRED_PAYMENT_SETTINGS = Object.keys(requiredSchema.shape);

export const paymentSettingsSchema = z.object({
  ...requiredSchema.partial().shape,
  /** Where devices reach the processor, if not where the server does. */
  PROCESSOR_SHEET_URL: baseUrl.optional(),
  GATEWAY_TIMEOUT_MS: z.coerce.number().int().positive().default(5000),
  GST_NUMBER: z.string().optional(),
  GST_PERCENT: z.coerce.number().int().min(1).max(100).default(9),
});
export type PaymentSettings = z.infer<typeof paymentSettingsSchema>;

export function requirePaymentSettings(
  settings: PaymentSettings,
): PaymentSettings & z.infer<typeof requiredSchema> {
  const required = requiredSchema.safeParse(settings);
  if (required.success) return { ...settings, ...required.data };
  const names = required.error.issues.map(({ path }) => path.join()).join(', ');
  throw new StartupError(`Taking payments needs these settings: ${names}.`);
}
