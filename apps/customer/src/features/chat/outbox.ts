import {
  api,
  idSchema,
  SECOND,
  type Message,
  type NewMessage,
  type RefusalCode,
} from '@hantar/core';
import { z } from 'zod';
import { prependCached, refresh } from '../../services/data/cache.ts';
import { newId } from '../../services/device/ids.ts';
import { onEvent, send, type EventOf } from '../../services/server/socket.ts';
import { createStoredQueue } from '../../services/session/stored-queue.ts';

const RESEND_MS = 5 * SECOND;
/** Refusals that time may lift. */
const PASSING: RefusalCode[] = ['rate_limited', 'unavailable', 'fault', 'signed_out'];

const unsentSchema = z.object({
  clientId: idSchema,
  threadId: z.string(),
  body: z.string(),
  orderId: z.string().optional(),
  /** Why the server will not take it. It is kept for the customer to send again or remove. */
  refusal: z.string().optional(),
});
export type Unsent = z.infer<typeof unsentSchema>;

const outbox = createStoredQueue('chat-outbox', unsentSchema);

/** The messages that the server has not acknowledged, oldest first. */
export const useOutbox = outbox.useItems;

export function queueMessage(message: Omit<NewMessage, 'clientId'>): void {
  const clientId = newId();
  outbox.push(clientId, { ...message, clientId });
}

export function removeUnsent(clientId: string): void {
  outbox.remove(clientId);
}

export function sendAgain({ refusal, ...message }: Unsent): void {
  outbox.push(message.clientId, message);
}

function receive(message: Message): void {
  prependCached(api.chat.messages, { params: { id: message.threadId }, query: {} }, message);
  if (message.senderRole === 'customer') removeUnsent(message.clientId);
  else refresh(api.chat.unread);
}

/**
 * Sends the outbox and takes in messages, until the returned function is called. Only the oldest
 * message is ever under way, which keeps the order. It is repeated until it is answered, and the
 * server stores each `clientId` once.
 */
export function keepChatFlowing(onRefused: (message: Unsent) => void): () => void {
  let underWay: string | undefined;
  let resend: ReturnType<typeof setTimeout> | undefined;

  function oldest(): Unsent | undefined {
    return useOutbox.getState().find(({ refusal }) => refusal === undefined);
  }

  function sendOldest(): void {
    clearTimeout(resend);
    const message = oldest();
    underWay = message?.clientId;
    if (message && send({ type: 'chat:message', ...message })) {
      resend = setTimeout(sendOldest, RESEND_MS);
    }
  }

  function noteRefusal({ code, message: refusal, clientId }: EventOf<'refused'>): void {
    const message = useOutbox.getState().find((unsent) => unsent.clientId === clientId);
    if (!message || PASSING.includes(code)) return;
    outbox.change(message.clientId, { refusal });
    onRefused({ ...message, refusal });
  }

  const stops = [
    onEvent('ready', sendOldest),
    onEvent('chat:message', ({ message }) => receive(message)),
    onEvent('refused', noteRefusal),
    useOutbox.subscribe(() => {
      if (oldest()?.clientId !== underWay) sendOldest();
    }),
    () => clearTimeout(resend),
  ];
  sendOldest();
  return () => stops.forEach((stop) => stop());
}
