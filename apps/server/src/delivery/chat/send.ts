import {
  chatPath,
  hasEnded,
  isRefusal,
  isUnderWay,
  MAX_MESSAGES_PER_MINUTE,
  MINUTE,
  Refusal,
  SUPPORT_THREAD,
  type Message,
  type NewMessage,
} from '@hantar/core';
import { and, eq, gt } from 'drizzle-orm';
import { getUser } from '../../customers/accounts/users.ts';
import { notify, withdrawNews } from '../../customers/notifications/notify.ts';
import { getOrder } from '../../ordering/orders/store.ts';
import type { OrderRow } from '../../ordering/orders/tables.ts';
import { after } from '../../platform/clock.ts';
import { onlyRow } from '../../platform/database/database.ts';
import type { Work } from '../../platform/work.ts';
import { messages, type MessageRow } from './tables.ts';
import { inThread, presenterOf } from './threads.ts';

type Words = Pick<NewMessage, 'clientId' | 'body'>;
type Draft = Omit<MessageRow, 'id' | 'position' | 'read' | 'sentAt'>;

const WITH_SUPPORT = { threadId: SUPPORT_THREAD, driverId: null };

function withDriver(order: OrderRow): Pick<Draft, 'userId' | 'threadId' | 'orderId' | 'driverId'> {
  return { userId: order.userId, threadId: order.id, orderId: order.id, driverId: order.driverId };
}

/**
 * Stores a message once and sends it to the customer's sockets. `check` judges new messages only,
 * so that a repeat is acknowledged even after its thread has closed.
 */
async function post(
  work: Work,
  draft: Draft,
  check?: () => void | Promise<void>,
): Promise<Message> {
  const { db } = work;
  const { userId, senderRole, clientId } = draft;
  // The lock puts a customer's messages in one order, and keeps them out of a deleted account.
  await getUser(db, userId, 'lock');
  let [row] = await db
    .select()
    .from(messages)
    .where(
      and(inThread(draft), eq(messages.senderRole, senderRole), eq(messages.clientId, clientId)),
    );
  if (!row) {
    await check?.();
    row = onlyRow(
      await db
        .insert(messages)
        .values({ ...draft, sentAt: work.now })
        .returning(),
    );
    if (row.recipientRole === 'customer') await announce(work, row);
  }
  const present = await presenterOf(db, [row]);
  const message = present(row);
  work.tell(userId, { type: 'chat:message', message });
  return message;
}

/** A thread has one notification at a time, for its latest unread message. */
async function announce(work: Work, message: MessageRow): Promise<void> {
  const { userId, threadId, senderRole, orderId, body } = message;
  const link = chatPath(threadId);
  const title = senderRole === 'driver' ? 'Message from your driver' : 'Message from support';
  await withdrawNews(work, userId, link);
  notify(work, userId, { title, body, link, orderId: orderId ?? undefined });
}

async function requireCalm({ db, now, config }: Work, userId: string): Promise<void> {
  const recent = await db.$count(
    messages,
    and(
      eq(messages.userId, userId),
      gt(messages.sentAt, after(now, -MINUTE)),
      eq(messages.senderRole, 'customer'),
    ),
  );
  if (recent >= MAX_MESSAGES_PER_MINUTE * config.rateLimitScale) {
    throw new Refusal('rate_limited', 'That is a lot of messages. Please wait a minute.');
  }
}

export function requireOpenThread({ status }: OrderRow): void {
  if (isUnderWay(status)) return;
  const why = hasEnded(status) ? 'This order has ended.' : 'This order has no driver now.';
  throw new Refusal('thread_closed', why);
}

export async function sendAsCustomer(
  work: Work,
  userId: string,
  message: NewMessage,
): Promise<void> {
  const { threadId, orderId = null, clientId, body } = message;
  const words = { userId, senderRole: 'customer', clientId, body } as const;

  if (threadId === SUPPORT_THREAD) {
    await post(work, { ...words, ...WITH_SUPPORT, recipientRole: 'support', orderId }, async () => {
      if (orderId) await getOrder(work.db, { id: orderId, userId });
      await requireCalm(work, userId);
    });
  } else {
    const order = await getOrder(work.db, { id: threadId, userId }, 'lock');
    await post(work, { ...words, ...withDriver(order), recipientRole: 'driver' }, async () => {
      requireOpenThread(order);
      await requireCalm(work, userId);
    });
  }
}

/** To a partner, a deleted account is missing: `signed_out` would blame its own key. */
function asMissing(error: unknown): never {
  throw isRefusal(error, 'signed_out')
    ? new Refusal('not_found', 'There is no such customer.')
    : error;
}

export async function sendAsDriver(
  work: Work,
  id: string,
  { driverId, ...words }: Words & { driverId: string },
): Promise<Message> {
  const order = await getOrder(work.db, { id }, 'lock');
  const roles = { senderRole: 'driver', recipientRole: 'customer' } as const;
  return post(work, { ...words, ...roles, ...withDriver(order) }, () => {
    if (order.driverId !== driverId)
      throw new Refusal('job_gone', 'This is not that driver’s job.');
    requireOpenThread(order);
  }).catch(asMissing);
}

export function sendAsSupport(work: Work, userId: string, words: Words): Promise<Message> {
  const roles = { senderRole: 'support', recipientRole: 'customer' } as const;
  return post(work, { ...words, ...roles, ...WITH_SUPPORT, userId, orderId: null }).catch(
    asMissing,
  );
}
