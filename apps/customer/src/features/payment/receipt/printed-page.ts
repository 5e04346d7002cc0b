import { html, type Html, type ReceiptSection, type ReceiptWording } from '@hantar/core';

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

function receiptOf({ title, operatorName, subject, sections }: ReceiptWording): Html {
  return html`<article>
    <h1>${operatorName}</h1>
    <p>${title}: ${subject}</p>
    ${sections.map(sectionOf)}
  </article>`;
}

/** The title names the PDF that a browser saves. */
export function printedPage(receipts: ReceiptWording[]): Html {
  return html`<!doctype html>
    <html lang="en">
      <meta charset="utf-8" />
      <title>${receipts.map(({ title }) => title).join(', ')}</title>
      <style>
        body {
          max-width: 36em;
          margin: 2em auto;
          font:
            11pt system-ui,
            sans-serif;
        }
        article + article {
          break-before: page;
        }
        h1 {
          margin: 0;
          color: #d62828;
        }
        p {
          margin: 0.25em 0;
        }
        h2 {
          margin: 2em 0 0.5em;
          padding-bottom: 0.3em;
          border-bottom: 1px solid #ccc;
          font-size: 1em;
        }
        table {
          width: 100%;
        }
        th {
          font-weight: normal;
          text-align: left;
          white-space: nowrap;
          vertical-align: top;
          color: #4b5563;
        }
        td {
          text-align: right;
        }
        .total * {
          font-size: 1.3em;
          font-weight: bold;
          color: inherit;
        }
      </style>
      ${receipts.map(receiptOf)}
    </html>`;
}
