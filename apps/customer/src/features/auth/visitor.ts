import { PHONE_CODE, type Newcomer } from '@hantar/core';
import { z } from 'zod';
import { serverNow } from '../../services/server/clock.ts';
import { createStoredStore } from '../../services/session/stored-store.ts';
import type { CodeRequest } from './send-code.ts';

export const typedSchema = z.object({
  method: z.enum(['email', 'phone']),
  name: z.string(),
  email: z.string(),
  phone: z.string(),
  birthday: z.string(),
});
export type Method = z.infer<typeof typedSchema>['method'];

/**
 * What a visitor has typed, passwords aside, so that the signed-out forms share it and a restart
 * keeps it. Like the code below, it is erased once anyone signs in.
 */
export const useTyped = createStoredStore({
  name: 'typed',
  scope: 'user',
  schema: typedSchema,
  initial: { method: 'email', name: '', email: '', phone: '', birthday: '' },
});

const sentCodeSchema = z.object({
  phone: z.string(),
  sentAt: z.number(),
  wasTooSoon: z.boolean().optional(),
  wasLeft: z.boolean().optional(),
  /** What the account is made from, if the visitor came from Sign up. */
  newcomer: z
    .object({
      name: z.string(),
      birthday: z.string().optional(),
      referralCode: z.string().optional(),
    })
    .optional(),
  /** The code was right but the details fell short, so Sign up can finish without another. */
  accepted: z.object({ code: z.string(), advice: z.string() }).optional(),
});
export type SentCode = z.infer<typeof sentCodeSchema>;

/** Stored, since a phone may close the app while its owner reads the text. */
export const useSentCode = createStoredStore({
  name: 'sent-code',
  scope: 'user',
  schema: z.object({ sent: sentCodeSchema.nullable() }),
  initial: { sent: null },
});

export function keepSentCode(request: CodeRequest, newcomer?: Newcomer): void {
  useSentCode.setState({ sent: sentCodeSchema.parse({ ...request, newcomer }) });
}

/** The visitor has left the code screen by choice, so a restart must not bring it back. */
export function abandonCode(): void {
  useSentCode.setState(({ sent }) => ({ sent: sent && { ...sent, wasLeft: true } }));
}

/** The code that the visitor was entering when the app closed, if it still works. */
export function awaitedCode(): SentCode | undefined {
  const { sent } = useSentCode.getState();
  return sent && !sent.wasLeft && serverNow() < sent.sentAt + PHONE_CODE.life ? sent : undefined;
}
