import { html, idSchema } from '@hantar/core';
import { eq } from 'drizzle-orm';
import type { FastifyInstance, FastifyReply } from 'fastify';
import { z } from 'zod';
import { sendPlainPage } from '../../platform/http/plain-page.ts';
import { isSameSecret } from '../../platform/secrets.ts';
import type { Services } from '../../platform/services.ts';
import { keyedHashOf } from '../accounts/keyed-hash.ts';
import { users } from '../accounts/tables.ts';

const PATH = '/unsubscribe';
const UNLISTED = { schema: { hide: true } };
const STILL_SENT = html`<p>Receipts and news of your orders still arrive.</p>`;

const linkSchema = z.object({ user: idSchema, key: z.string() });

async function keyFor(services: Services, userId: string): Promise<string> {
  return (await keyedHashOf(services))(`unsubscribe ${userId}`);
}

/** It never expires, and can do nothing else. */
export async function unsubscribeUrlFor(services: Services, userId: string): Promise<string> {
  return `${services.publicUrl()}${PATH}?user=${userId}&key=${await keyFor(services, userId)}`;
}

async function unsubscribe(
  services: Services,
  query: unknown,
  reply: FastifyReply,
): Promise<FastifyReply> {
  const link = linkSchema.safeParse(query).data;
  if (!link || !isSameSecret(link.key, await keyFor(services, link.user))) {
    const advice = html`<p>Switch reward emails off in <a href="/profile">your profile</a>.</p>`;
    return sendPlainPage(reply.status(400), 'This link does not work', advice);
  }
  await services.transact(async (work) => {
    await work.db.update(users).set({ wantsRewardMail: false }).where(eq(users.id, link.user));
    work.markStale(link.user, 'me');
  });
  return sendPlainPage(
    reply,
    'You are unsubscribed',
    html`${STILL_SENT}
      <p>You can switch reward emails on again in <a href="/profile">your profile</a>.</p>`,
  );
}

/** A mail reader's own button posts at once. Opening the link only asks, since scanners open links. */
export function mountUnsubscribe(app: FastifyInstance, services: Services): void {
  app.get(PATH, UNLISTED, (_, reply) =>
    sendPlainPage(
      reply,
      'Stop reward emails?',
      html`<p>They tell you of birthday gifts, referral rewards and vouchers about to expire.</p>
        ${STILL_SENT}
        <form method="post"><button>Unsubscribe</button></form>`,
    ),
  );

  void app.register((forms, _, done) => {
    // The body is a form, in either encoding, and says nothing that the address does not.
    forms.removeAllContentTypeParsers();
    forms.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, _body, parsed) =>
      parsed(null),
    );
    forms.post(PATH, UNLISTED, ({ query }, reply) => unsubscribe(services, query, reply));
    done();
  });
}
