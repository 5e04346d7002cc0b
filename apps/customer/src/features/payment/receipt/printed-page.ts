import { html, type Html } from '@hantar/core';
import type { ReceiptSection } from './sections.ts';

function sectionOf({ title, lines }: ReceiptSection): Html {
  const rows = lines.map(
    ({ label, value, total }) =>
      html`<tr class="${total ? 'total' : ''}">
        <th>${label}</th>
        <td>${value}</td>
      </tr>`,
  );
  return html`<h2>${title}</h2>
    <table>
      ${rows}
    </table>`;
}

/** The title names the PDF that a browser saves. */
export function printedPage(title: string, sections: ReceiptSection[]): Html {
  return html`<!doctype html>
    <html lang="en">
      <meta charset="utf-8" />
      <title>${title}</title>
      <style>
        body {
          max-width: 36em;
          margin: 2em auto;
          font:
            11pt system-ui,
            sans-serif;
        }
        h2 {
          margin: 2em 0 0.5em;
          border-bottom: 1px solid;
          font-size: 1em;
        }
        table {
          width: 100%;
        }
        th {
          font-weight: normal;
          text-align: left;
          white-space: nowrap;
        }
        td {
          text-align: right;
        }
        .total * {
          font-size: 1.3em;
          font-weight: bold;
        }
      </style>
      <h1>${title}</h1>
      ${sections.map(sectionOf)}
    </html>`;
}
