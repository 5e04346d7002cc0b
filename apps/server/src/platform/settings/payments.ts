import { z } from 'zod';
import { baseUrl, secret } from './fields.ts';

export const paymentSettingsSchema = z.object({
  PROCESSOR_URL: baseUrl.optional(),
  PROCESSOR_KEY: z.string().optional(),
  PROCESSOR_WEBHOOK_SECRET: secret.optional(),
  /** Where a native sheet reaches the processor, if not where the server does. */
  PROCESSOR_SHEET_URL: baseUrl.optional(),
  BANK_URL: baseUrl.optional(),
  BANK_KEY: z.string().optional(),
  BANK_WEBHOOK_SECRET: secret.optional(),
  PAYNOW_UEN: z
    .string()
    .regex(/^[0-9A-Z]{9,13}$/, 'A UEN is 9 to 13 digits and capitals.')
    .optional(),
  GATEWAY_TIMEOUT_MS: z.coerce.number().int().positive().default(5000),
  GST_NUMBER: z.string().optional(),
  GST_PERCENT: z.coerce.number().int().min(1).max(100).default(9),
});
export type PaymentSettings = z.infer<typeof paymentSettingsSchema>;
