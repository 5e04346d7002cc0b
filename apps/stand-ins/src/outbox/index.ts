import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';
import { sandboxApi, type SentMessage } from '@hantar/core';
import { isSameSecret, newToken } from '@hantar/server';
import Fastify from 'fastify';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';
import { z } from 'zod';
import type { StandIn, StandInContext } from '../stand-in.ts';
import { mountPages, type KeptMessage } from './pages.ts';

const HOST = '127.0.0.1';
const KEPT_MESSAGES = 1000;

const smsSchema = z.object({ to: z.string(), text: z.string() });

type Deliver = (message: Omit<SentMessage, 'sentAt'>) => void;

async function startMailServer(
  deliver: Deliver,
  tls: StandInContext['mailCertificate'],
): Promise<StandIn> {
  const smtp = new SMTPServer({
    ...tls,
    disabledCommands: tls ? ['AUTH'] : ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onData(stream, { envelope }, done) {
      buffer(stream)
        .then((raw) => PostalMime.parse(raw))
        .then(({ subject, text = '', html, headers }) => {
          const unsubscribeUrl = headers
            .find(({ key }) => key === 'list-unsubscribe')
            ?.value.slice(1, -1);
          for (const { address } of envelope.rcptTo) {
            deliver({ channel: 'mail', to: address, subject, text, html, unsubscribeUrl });
          }
          done();
        }, done);
    },
  });
  // A client that hangs up is no reason to stop the demo.
  smtp.on('error', () => undefined);
  await once(smtp.listen(0, HOST), 'listening');
  const { port } = z.object({ port: z.number() }).parse(smtp.server.address());
  return {
    settings: {
      SMTP_HOST: HOST,
      SMTP_PORT: String(port),
      MAIL_FROM: 'Hantar <demo@hantar.test>',
      ...(tls && { SMTP_CA: tls.cert }),
    },
    close: () => new Promise((resolve) => smtp.close(resolve)),
  };
}

async function startSmsWebhook(deliver: Deliver): Promise<StandIn> {
  const key = newToken();
  const app = Fastify({ forceCloseConnections: true });
  app.post('/', async ({ headers, body }, reply) => {
    if (!isSameSecret(headers.authorization ?? '', `Bearer ${key}`)) return reply.code(401).send();
    deliver({ channel: 'sms', ...smsSchema.parse(body) });
    return reply.code(202).send();
  });
  return {
    settings: { SMS_WEBHOOK_URL: await app.listen({ host: HOST, port: 0 }), SMS_WEBHOOK_KEY: key },
    close: () => app.close(),
  };
}

/** A mail server and an SMS webhook that deliver nothing, and keep the latest messages in memory. */
export async function startOutbox({ clock, mailCertificate }: StandInContext): Promise<StandIn> {
  let messages: KeptMessage[] = [];
  const deliver: Deliver = (message) => {
    const sent = { ...message, id: randomUUID(), sentAt: clock.now().toISOString() };
    messages = [sent, ...messages].slice(0, KEPT_MESSAGES);
  };
  const mail = await startMailServer(deliver, mailCertificate);
  const sms = await startSmsWebhook(deliver);

  return {
    settings: { ...mail.settings, ...sms.settings },
    mount(sandbox) {
      sandbox.handle(sandboxApi.outbox, ({ query }) => ({
        items: messages.filter(({ to }) => query.to === undefined || to === query.to),
        nextCursor: null,
      }));
      mountPages(sandbox, () => messages);
    },
    async close() {
      await Promise.all([mail.close(), sms.close()]);
    },
  };
}
