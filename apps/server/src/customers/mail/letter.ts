import { html, type Html } from '@hantar/core';
import type { Services } from '../../platform/services.ts';

interface Section {
  title: string;
  lines: { label: string; value: string; total?: boolean }[];
}

/** What a mail says. One layout turns it into HTML, and into text that says the same. */
export interface Letter {
  subject: string;
  heading: string;
  /** The one number that matters, shown large under the heading. */
  figure?: string;
  paragraphs: string[];
  sections?: Section[];
  /** `path` is in the app. */
  action?: { label: string; path: string };
  smallPrint?: string;
}

interface Frame {
  publicUrl: string;
  sender: string;
  unsubscribeUrl: string | undefined;
}

// Mail readers drop style sheets and know little CSS, so the layout is tables with inline styles.
const STYLES = {
  body: "margin:0;padding:24px 12px;background:#f4f4f4;color:#111111;font:16px/1.5 -apple-system,'Segoe UI',Roboto,Helvetica,Arial,sans-serif;word-break:break-word",
  column: 'max-width:520px;margin:0 auto',
  brand: 'padding:0 4px 16px;color:#d62828;font-size:22px;font-weight:800;letter-spacing:-0.4px',
  hero: 'padding:28px 24px;border-radius:16px 16px 0 0;border-bottom:4px solid #d62828;background:#111111;color:#ffffff',
  heading: 'margin:0;font-size:22px;line-height:1.3',
  figure: 'margin:6px 0 0;font-size:44px;font-weight:800;line-height:1.15;letter-spacing:-1px',
  card: 'padding:24px 24px 8px;border-radius:0 0 16px 16px;background:#ffffff',
  block: 'margin:0 0 16px',
  overline:
    'margin:0 0 4px;color:#616875;font-size:11px;letter-spacing:1.2px;text-transform:uppercase',
  label: 'padding-right:16px;white-space:nowrap',
  line: 'padding:5px 0;font-size:14px;vertical-align:top',
  total: 'padding:10px 0;border-top:1px solid #e5e7eb;font-size:18px;font-weight:700',
  button:
    'display:block;margin:20px 0;padding:14px 24px;border-radius:999px;background:#d62828;color:#ffffff;font-weight:600;text-align:center;text-decoration:none',
  smallPrint: 'margin:0 0 16px;color:#616875;font-size:13px',
  foot: 'padding:16px 4px;color:#616875;font-size:12px;text-align:center',
};

/** A table of its own, so that one long label does not squeeze every value. */
function lineHtml({ label, value, total }: Section['lines'][number]): Html {
  const style = total ? STYLES.total : STYLES.line;
  return html`<table role="presentation" width="100%" cellspacing="0">
    <tr>
      <td style="${style};${STYLES.label}">${label}</td>
      <td align="right" style="${style}">${value}</td>
    </tr>
  </table>`;
}

function sectionHtml({ title, lines }: Section): Html {
  return html`<h2 style="${STYLES.overline}">${title}</h2>
    <div style="${STYLES.block}">${lines.map(lineHtml)}</div>`;
}

function asHtml(letter: Letter, { publicUrl, sender, unsubscribeUrl }: Frame): string {
  const { subject, heading, figure, paragraphs, sections = [], action, smallPrint } = letter;
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${subject}</title>
      </head>
      <body style="${STYLES.body}">
        <table
          role="presentation"
          align="center"
          width="100%"
          cellspacing="0"
          style="${STYLES.column}"
        >
          <tr>
            <td style="${STYLES.brand}">Hantar</td>
          </tr>
          <tr>
            <td style="${STYLES.hero}">
              <h1 style="${STYLES.heading}">${heading}</h1>
              ${figure ? html`<p style="${STYLES.figure}">${figure}</p>` : null}
            </td>
          </tr>
          <tr>
            <td style="${STYLES.card}">
              ${paragraphs.map((text) => html`<p style="${STYLES.block}">${text}</p>`)}
              ${sections.map(sectionHtml)}
              ${action ? html`<a href="${publicUrl + action.path}" style="${STYLES.button}">${action.label}</a>` : null}
              ${smallPrint ? html`<p style="${STYLES.smallPrint}">${smallPrint}</p>` : null}
            </td>
          </tr>
          <tr>
            <td style="${STYLES.foot}">
              ${sender}
              ${unsubscribeUrl ? html`<br /><a href="${unsubscribeUrl}" style="color:inherit">Unsubscribe from reward emails</a>` : null}
            </td>
          </tr>
        </table>
      </body>
    </html>`.text;
}

function asText(letter: Letter, { publicUrl, sender, unsubscribeUrl }: Frame): string {
  const { heading, figure, paragraphs, sections = [], action, smallPrint } = letter;
  return [
    heading,
    figure,
    ...paragraphs,
    ...sections.map(({ title, lines }) =>
      [title, ...lines.map(({ label, value }) => `${label}: ${value}`)].join('\n'),
    ),
    action && `${action.label}:\n${publicUrl}${action.path}`,
    smallPrint,
    sender,
    unsubscribeUrl && `Unsubscribe from reward emails:\n${unsubscribeUrl}`,
  ]
    .filter(Boolean)
    .join('\n\n');
}

/** Resolves once the mail server has taken it. With `unsubscribeUrl`, it follows RFC 8058. */
export function sendLetter(
  services: Services,
  to: string,
  letter: Letter,
  unsubscribeUrl?: string,
): Promise<void> {
  const { legalName, contacts } = services.config.operator;
  const sender = [legalName, contacts.address, contacts.email].filter(Boolean).join(' · ');
  const frame = { publicUrl: services.publicUrl(), sender, unsubscribeUrl };
  return services.senders.sendMail({
    to,
    subject: letter.subject,
    text: asText(letter, frame),
    html: asHtml(letter, frame),
    headers: {
      'Auto-Submitted': 'auto-generated',
      ...(unsubscribeUrl && {
        'List-Unsubscribe': `<${unsubscribeUrl}>`,
        'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
      }),
    },
  });
}
