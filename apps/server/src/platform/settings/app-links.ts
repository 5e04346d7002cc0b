import { z } from 'zod';

const FINGERPRINT = /^[\dA-F]{2}(:[\dA-F]{2}){31}$/;

export const appLinkSettingsSchema = z.object({
  APPLE_TEAM_ID: z
    .string()
    .regex(/^[A-Z\d]{10}$/, 'A team id has ten capitals and digits.')
    .optional(),
  ANDROID_CERT_SHA256: z
    .string()
    .transform((list) => list.toUpperCase().split(/\s*,\s*/))
    .pipe(z.array(z.string().regex(FINGERPRINT, 'Give 32 hexadecimal pairs, joined by colons.')))
    .optional(),
});
export type AppLinkSettings = z.output<typeof appLinkSettingsSchema>;
