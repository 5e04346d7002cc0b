import { formatDateTime, html, OUTBOX_PAGE_PATH, type Html, type SentMessage } from '@hantar/core';
import { sendPlainPage } from '@hantar/server';
import type { Sandbox } from '../sandbox.ts';

export type KeptMessage = SentMessage & { id: string };

const TITLE = 'Demo outbox';

function pathOf({ id }: KeptMessage): string {
  return `${OUTBOX_PAGE_PATH}/${id}`;
}

function rowOf(message: KeptMessage): Html {
  const { channel, to, subject = '', text, sentAt } = message;
  return html`<tr>
    <td>
      ${channel === 'mail' ? html`<a href="${pathOf(message)}">${subject}</a>` : text}<br />
      <small>To ${to} · ${formatDateTime(sentAt)}</small>
    </td>
  </tr>`;
}

export function mountPages(sandbox: Sandbox, messages: () => KeptMessage[]): void {
  sandbox.page(OUTBOX_PAGE_PATH, (_, reply) =>
    sendPlainPage(
      reply,
      TITLE,
      html`<p>
          The demo delivers nothing. This is what it would have sent, newest first. Receipts and
          reward news go only to an address that has been confirmed.
        </p>
        <table>
          ${messages().map(rowOf)}
        </table>`,
    ),
  );

  sandbox.page(`${OUTBOX_PAGE_PATH}/:id`, ({ url }, reply) => {
    const mail = messages().find((message) => pathOf(message) === url)?.html;
    return mail
      ? reply.type('text/html; charset=utf-8').send(mail)
      : sendPlainPage(reply.status(404), TITLE, html`<p>This mail is no longer kept.</p>`);
  });
}
