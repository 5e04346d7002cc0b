import { z } from 'zod';
import { refusalSchema } from '../refusal.ts';
import { messageSchema, newMessageFields } from './chat.ts';
import { notificationSchema } from './notifications.ts';
import { orderSchema } from './orders.ts';
import { driverLocationSchema } from './tracking.ts';

export const SOCKET_PATH = '/socket';
/** The close code for a token that is unknown or has been revoked. */
export const SOCKET_SIGNED_OUT = 4401;

/** Groups of data that the server can declare out of date, for the app to fetch again. */
export const topicSchema = z.enum(['me', 'orders', 'payments', 'rewards', 'notifications', 'chat']);
export type Topic = z.infer<typeof topicSchema>;

export const clientEventSchema = z.discriminatedUnion('type', [
  /** Always the first message, since browsers cannot set a socket's headers. */
  z.object({ type: z.literal('auth'), token: z.string().max(200) }),
  z.object({ type: z.literal('ping') }),
  newMessageFields.extend({ type: z.literal('chat:message') }),
]);
export type ClientEvent = z.infer<typeof clientEventSchema>;

export const serverEventSchema = z.discriminatedUnion('type', [
  /** Answers `auth`, and comes again whenever events may have been missed. Fetch everything anew. */
  z.object({ type: z.literal('ready'), now: z.number() }),
  z.object({ type: z.literal('pong'), now: z.number() }),
  driverLocationSchema.extend({ type: z.literal('driver:location') }),
  z.object({ type: z.literal('order:status'), order: orderSchema }),
  /** Also the acknowledgement of the customer's own message. */
  z.object({ type: z.literal('chat:message'), message: messageSchema }),
  z.object({ type: z.literal('notification'), notification: notificationSchema }),
  z.object({ type: z.literal('stale'), topics: z.array(topicSchema) }),
  refusalSchema.extend({ type: z.literal('refused'), clientId: z.string().optional() }),
]);
export type ServerEvent = z.infer<typeof serverEventSchema>;
