import {
  dispatchApi,
  driverChatApi,
  isRefusal,
  supportChatApi,
  type Message,
  type RefusalCode,
} from '@hantar/core';
import { createClient, type Call } from '@hantar/server';
import { everySecond } from '../every-second.ts';
import { isOwnDriver } from '../fleet/roster.ts';
import type { StandIn, StandInContext } from '../stand-in.ts';
import { driverReply, supportReply } from './replies.ts';

const NEWEST = { query: { limit: 100 } };
/** The order has ended, the job has changed hands or the account is gone. */
const TOO_LATE: RefusalCode[] = ['thread_closed', 'job_gone', 'not_found'];

/**
 * Answers oldest first, and only then marks the messages read. A reply takes its message's id as its
 * `clientId`, so one that is repeated after a crash is sent once.
 */
async function answerAll<M extends Message>(
  inbox: M[],
  reply: (message: M) => Promise<unknown>,
  markRead: (input: { body: { ids: string[] } }) => Promise<unknown>,
): Promise<void> {
  for (const message of inbox.toReversed()) {
    await reply(message).catch((error: unknown) => {
      if (!TOO_LATE.some((code) => isRefusal(error, code))) throw error;
    });
  }
  if (inbox.length > 0) await markRead({ body: { ids: inbox.map(({ id }) => id) } });
}

async function answerAsDrivers(call: Call): Promise<void> {
  const { items } = await call(driverChatApi.inbox, NEWEST);
  await answerAll(
    items.flatMap(({ driverId, ...rest }) => (isOwnDriver(driverId) ? { ...rest, driverId } : [])),
    async ({ id: clientId, threadId, driverId }) => {
      const params = { id: threadId };
      const body = driverReply(await call(dispatchApi.job, { params }));
      await call(driverChatApi.send, { params, body: { driverId, clientId, body } });
    },
    (input) => call(driverChatApi.markRead, input),
  );
}

async function answerAsSupport(call: Call): Promise<void> {
  const { items } = await call(supportChatApi.inbox, NEWEST);
  await answerAll(
    items,
    (message) =>
      call(supportChatApi.send, {
        params: { id: message.customerId },
        body: { clientId: message.id, body: supportReply(message) },
      }),
    (input) => call(supportChatApi.markRead, input),
  );
}

/** The demo's drivers and its support agent, who answer every message, in manual mode too. */
export function startChatPartners({ config, log }: StandInContext): StandIn {
  return {
    async connect(serverUrl) {
      const drivers = createClient(serverUrl, config.partnerKeys.driver);
      const support = createClient(serverUrl, config.partnerKeys.support);
      async function answer(): Promise<void> {
        await answerAsDrivers(drivers);
        await answerAsSupport(support);
      }
      return everySecond('The chat stand-ins', answer, log);
    },
    close: () => Promise.resolve(),
  };
}
