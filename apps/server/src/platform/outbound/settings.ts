import { z } from 'zod';
import { StartupError } from '../startup-error.ts';

const LOOPBACK = /^(localhost|\[::1\]|127\.\d+\.\d+\.\d+)$/;

const privateUrl = z.url({ protocol: /^https?$/, abort: true }).refine((text) => {
  const { protocol, hostname } = new URL(text);
  return protocol === 'https:' || LOOPBACK.test(hostname);
}, 'Codes travel in this request, so use https unless it stays on this machine.');

/** In the demo, the outbox stand-in supplies these. */
const requiredSchema = z.object({
  SMTP_HOST: z.string(),
  /** An address, or `Name <address>`. */
  MAIL_FROM: z.string().includes('@'),
  SMS_WEBHOOK_URL: privateUrl,
  SMS_WEBHOOK_KEY: z.string(),
});

export const REQUIRED_OUTBOUND_SETTINGS = Object.keys(requiredSchema.shape);

export const outboundSettingsSchema = z.object({
  ...requiredSchema.partial().shape,
  SMTP_PORT: z.coerce.number().int().min(1).max(65_535).default(587),
  SMTP_USER: z.string().optional(),
  SMTP_PASSWORD: z.string().optional(),
  /** The certificate, in PEM, of a private authority that vouches for the mail server. */
  SMTP_CA: z.string().includes('BEGIN CERTIFICATE').optional(),
  SMS_SENDER: z.string().max(16).default('Hantar'),
});
export type OutboundSettings = z.infer<typeof outboundSettingsSchema>;
export type CompleteOutboundSettings = OutboundSettings & z.infer<typeof requiredSchema>;

export function requireOutboundSettings(settings: OutboundSettings): CompleteOutboundSettings {
  const required = requiredSchema.safeParse(settings);
  if (required.success) return { ...settings, ...required.data };
  const names = required.error.issues.map(({ path }) => path.join()).join(', ');
  throw new StartupError(`Sending codes and mail needs these settings: ${names}.`);
}
