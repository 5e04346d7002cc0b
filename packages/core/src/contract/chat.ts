import { z } from 'zod';
import { paragraphField } from '../fields/text.ts';
import { driverIdField } from './dispatch.ts';
import {
  doneSchema,
  idParams,
  idSchema,
  instantSchema,
  pageOf,
  pageQuery,
  type Endpoints,
} from './endpoint.ts';

export const MAX_MESSAGE_LENGTH = 1000;
export const MAX_MESSAGES_PER_MINUTE = 30;
export const SUPPORT_THREAD = 'support';

/** An order's id for the thread with its driver, or "support". */
export const threadIdSchema = z.union(
  [z.literal(SUPPORT_THREAD), idSchema],
  'Name the thread: an order’s id, or “support”.',
);

export function chatPath(threadId: string): string {
  return `/chat/${threadId}`;
}

export const SENDER_ROLES = ['customer', 'driver', 'support'] as const;

export const messageSchema = z.object({
  id: idSchema,
  threadId: z.string(),
  /** The sender's own id for the message, which makes sending it again harmless. */
  clientId: idSchema,
  senderRole: z.enum(SENDER_ROLES),
  body: z.string(),
  sentAt: instantSchema,
  /** Whether the other side has read it. */
  read: z.boolean(),
  /** The order that it is about. A message to support has one only if it reports an order. */
  orderId: idSchema.nullable(),
  /** The driver who wrote it or was written to. */
  driverId: z.string().nullable(),
  driverName: z.string().nullable().default(null),
});
export type Message = z.infer<typeof messageSchema>;

const wordsSchema = z.object({
  clientId: idSchema,
  body: paragraphField('a message', MAX_MESSAGE_LENGTH).min(1, 'Enter a message.'),
});

export const newMessageFields = wordsSchema.extend({
  threadId: threadIdSchema,
  /** The order that a message to support reports. */
  orderId: idSchema.optional(),
});
export type NewMessage = z.infer<typeof newMessageFields>;

const threadParams = z.object({ id: threadIdSchema });
const history = { method: 'GET', query: pageQuery, reply: pageOf(messageSchema) } as const;

/** A customer sends on the socket. */
export const chatApi = {
  messages: {
    ...history,
    path: '/threads/:id/messages',
    access: 'customer',
    summary: 'A thread’s messages, newest first. Its id is an order’s, or “support”',
    params: threadParams,
  },
  unread: {
    method: 'GET',
    path: '/threads/unread',
    access: 'customer',
    summary: 'The threads that have unread messages, and how many',
    reply: pageOf(z.object({ threadId: z.string(), count: z.int() })),
  },
  markRead: {
    method: 'POST',
    path: '/threads/:id/read',
    access: 'customer',
    summary: 'Mark a message, and all before it in its thread, as read',
    params: threadParams,
    body: z.object({ messageId: idSchema }),
    reply: doneSchema,
  },
} as const satisfies Endpoints;

const inbox = {
  method: 'GET',
  summary: 'What customers wrote that is not yet marked read, newest first',
  query: pageQuery,
} as const;
const markRead = {
  method: 'POST',
  summary: 'Mark customers’ messages as read, which takes them out of the inbox',
  body: z.object({ ids: z.array(idSchema).max(100) }),
  reply: doneSchema,
} as const;
const write = { method: 'POST', params: idParams, reply: messageSchema } as const;

export const driverChatApi = {
  inbox: {
    ...inbox,
    path: '/partner/driver/messages',
    access: 'driver',
    reply: pageOf(messageSchema),
  },
  markRead: { ...markRead, path: '/partner/driver/messages/read', access: 'driver' },
  messages: {
    ...history,
    path: '/partner/driver/jobs/:id/messages',
    access: 'driver',
    summary: 'A job’s messages, newest first, while a driver holds it',
    params: idParams,
  },
  send: {
    ...write,
    path: '/partner/driver/jobs/:id/messages',
    access: 'driver',
    summary: 'Write to a job’s customer. A repeated `clientId` sends once',
    body: wordsSchema.extend({ driverId: driverIdField }),
  },
} as const satisfies Endpoints;

export const supportChatApi = {
  inbox: {
    ...inbox,
    path: '/partner/support/messages',
    access: 'support',
    reply: pageOf(messageSchema.extend({ customerId: idSchema })),
  },
  markRead: { ...markRead, path: '/partner/support/messages/read', access: 'support' },
  messages: {
    ...history,
    path: '/partner/support/customers/:id/messages',
    access: 'support',
    summary: 'A customer’s thread with support, newest first',
    params: idParams,
  },
  send: {
    ...write,
    path: '/partner/support/customers/:id/messages',
    access: 'support',
    summary: 'Write to a customer. A repeated `clientId` sends once',
    body: wordsSchema,
  },
  orderMessages: {
    ...history,
    path: '/partner/support/orders/:id/messages',
    access: 'support',
    summary: 'What an order’s customer and drivers wrote, newest first, to judge a report',
    params: idParams,
  },
} as const satisfies Endpoints;
