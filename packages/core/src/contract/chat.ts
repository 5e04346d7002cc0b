import { z } from 'zod';
import { paragraphField } from '../fields/text.ts';
import { idSchema, instantSchema } from './endpoint.ts';

export const MAX_MESSAGE_LENGTH = 1000;

/** An order's id for the thread with its driver, or "support". */
export const threadIdSchema = z.union([z.literal('support'), idSchema]);

export const messageSchema = z.object({
  id: idSchema,
  threadId: z.string(),
  /** The sender's own id for the message, which makes sending it again harmless. */
  clientId: idSchema,
  senderRole: z.enum(['customer', 'driver', 'support']),
  body: z.string(),
  sentAt: instantSchema,
});
export type Message = z.infer<typeof messageSchema>;

export const newMessageFields = z.object({
  threadId: threadIdSchema,
  clientId: idSchema,
  body: paragraphField('a message', MAX_MESSAGE_LENGTH).min(1, 'Enter a message.'),
});
