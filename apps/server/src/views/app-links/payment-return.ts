import { html, PAYING_FROM_KEY, PAYMENT_RETURN_LINK, PAYMENT_RETURN_PATH } from '@hantar/core';
import type { FastifyInstance } from 'fastify';
import { servePlainPage } from '../../platform/http/plain-page.ts';

const SCRIPT_PATH = `${PAYMENT_RETURN_PATH}.js`;
const SCRIPT = `location.replace(sessionStorage.getItem('${PAYING_FROM_KEY}') ?? '${PAYMENT_RETURN_LINK}');`;

// Arriving here proves nothing about the payment, so the page claims nothing.
const BODY = html`<p>Hantar will show you how it went.</p>
  <a class="button" href="${PAYMENT_RETURN_LINK}">Open the app</a>
  <nav><a href="/orders">Continue in this browser</a></nav>
  <script src="${SCRIPT_PATH}" defer></script>`;

/** Leads from the processor's page back to the screen that opened it. */
export function servePaymentReturn(app: FastifyInstance): void {
  servePlainPage(app, { path: PAYMENT_RETURN_PATH, title: 'Back to Hantar' }, BODY);
  app.get(SCRIPT_PATH, { schema: { hide: true } }, (_, reply) =>
    reply.type('text/javascript').send(SCRIPT),
  );
}
