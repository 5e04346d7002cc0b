import { z } from 'zod';
import { isPrivateUrl, USE_HTTPS, webUrl } from './fields.ts';

export const outboundSettingsSchema = z.object({
  SMTP_HOST: z.string().optional(),
  SMTP_PORT: z.coerce.number().int().min(1).max(65_535).default(587),
  SMTP_USER: z.string().optional(),
  SMTP_PASSWORD: z.string().optional(),
  /** The certificate, in PEM, of a private authority that vouches for the mail server. */
  SMTP_CA: z.string().includes('BEGIN CERTIFICATE').optional(),
  /** An address, or `Name <address>`. */
  MAIL_FROM: z.string().includes('@').optional(),
  SMS_WEBHOOK_URL: webUrl.refine(isPrivateUrl, USE_HTTPS).optional(),
  SMS_WEBHOOK_KEY: z.string().optional(),
  SMS_SENDER: z.string().max(16).default('Hantar'),
});
export type OutboundSettings = z.infer<typeof outboundSettingsSchema>;
