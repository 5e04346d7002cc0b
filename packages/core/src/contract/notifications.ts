import { z } from 'zod';
import {
  doneSchema,
  idParams,
  idSchema,
  instantSchema,
  pageOf,
  pageQuery,
  type Endpoints,
} from './endpoint.ts';

export const notificationSchema = z.object({
  id: idSchema,
  userId: idSchema,
  orderId: idSchema.nullable(),
  /** The path in the app that tapping it opens. */
  link: z.string(),
  title: z.string(),
  body: z.string(),
  read: z.boolean(),
  createdAt: instantSchema,
});
export type Notification = z.infer<typeof notificationSchema>;

/** What a notification is made from. */
export interface News extends Pick<Notification, 'title' | 'body' | 'link'> {
  orderId?: string;
  /** Of the notifications that share this name, only the latest is kept. */
  series?: string;
}

export const notificationsApi = {
  list: {
    method: 'GET',
    path: '/notifications',
    access: 'customer',
    summary: 'Notifications, newest first',
    query: pageQuery,
    reply: pageOf(notificationSchema),
  },
  unread: {
    method: 'GET',
    path: '/notifications/unread',
    access: 'customer',
    summary: 'How many notifications are unread',
    reply: z.object({ count: z.int() }),
  },
  markRead: {
    method: 'POST',
    path: '/notifications/:id/read',
    access: 'customer',
    summary: 'Mark a notification as read',
    params: idParams,
    reply: doneSchema,
  },
  markAllRead: {
    method: 'POST',
    path: '/notifications/read',
    access: 'customer',
    summary: 'Mark every notification as read',
    reply: doneSchema,
  },
} as const satisfies Endpoints;
