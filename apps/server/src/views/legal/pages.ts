import {
  countOf,
  html,
  KEPT_AFTER_DELETION,
  LEGAL_PAGES,
  lostOnDeletion,
  trustedHtml,
  type Html,
} from '@hantar/core';
import MarkdownIt from 'markdown-it';
import type { Operator } from '../../platform/operator/operator.ts';

/** Tags in the text are shown as text, and links that would run a script are not made. */
const markdown = new MarkdownIt({ html: false, linkify: true });

const DELETION_SCREEN = '/profile/delete';

function ending({ legalName, contacts: { email, phone, address } }: Operator): Html {
  return html`<h2>Contact us</h2>
    <p>
      ${[legalName, address, phone].flatMap((line) => (line ? html`${line}<br />` : []))}
      <a href="mailto:${email}">${email}</a>
    </p>
    <nav>
      ${Object.values(LEGAL_PAGES).map(({ path, title }) => html`<a href="${path}">${title}</a>`)}
    </nav>`;
}

function keptRow(what: string, days?: number): Html {
  return html`<tr>
    <th scope="row">${what}</th>
    <td>${days ? countOf(days, 'day') : 'Until you delete your account'}</td>
  </tr>`;
}

export function termsPage(operator: Operator): Html {
  return html`${trustedHtml(markdown.render(operator.terms))} ${ending(operator)}`;
}

export function privacyPage(operator: Operator): Html {
  const { photos, chats, notifications } = operator.retentionDays;
  const rows = [
    keptRow('Delivery photos', photos),
    keptRow('Chats', chats),
    keptRow('Notifications', notifications),
    keptRow('Profile and orders'),
  ];
  return html`${trustedHtml(markdown.render(operator.privacy))}
    <h2>How long we keep it</h2>
    <table>
      ${rows}
    </table>
    ${ending(operator)}`;
}

export function deletionPage(operator: Operator): Html {
  return html`<p>
      In the app, open Profile and choose Delete account. You can do the same here, without the app.
      It takes effect at once, as long as no order is open and no refund is on its way.
    </p>
    <a class="button" href="${DELETION_SCREEN}">Sign in to delete your account</a>
    <p>If you cannot sign in, write to us at the address below.</p>
    <h2>What goes</h2>
    <ul>
      ${lostOnDeletion('points').map((loss) => html`<li>${loss}</li>`)}
    </ul>
    <h2>What we keep</h2>
    ${KEPT_AFTER_DELETION.map(
      ({ topic, text }) =>
        html`<h3>${topic}</h3>
          <p>${text}</p>`,
    )}
    ${ending(operator)}`;
}
