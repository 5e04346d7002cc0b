import {
  cardName,
  DECLINE_ADVICE,
  formatTotal,
  html,
  METHOD_NAMES,
  type Html,
  type Intent,
  type SavedCard,
} from '@hantar/core';
import { TEST_CARDS } from '@hantar/core/test-payer';

export interface Visit {
  intent: Intent;
  cards: SavedCard[];
  returnUrl: string;
}

// prettier-ignore
const STYLE = html`<style>
  :root { color-scheme: light dark; font: 1rem/1.5 system-ui, sans-serif }
  main, form, label { display: grid; gap: 0.75rem }
  main { max-width: 24rem; margin: auto; padding: 0.5rem }
  h1, p { margin: 0 }
  button, a, [name=number] { padding: 0.75rem; font: inherit; text-align: center }
  label:has([type=checkbox]) { display: flex; align-items: center; min-height: 44px }
  [role=alert] { padding: 0.75rem; border: 2px solid #d62828 }
</style>`;

function frame({ intent: { amountCents }, returnUrl }: Visit, body: Html): Html {
  const title = amountCents > 0 ? `Pay ${formatTotal(amountCents)}` : 'Save a card';
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <link rel="icon" href="data:," />
        <title>${title} · Test processor</title>
        ${STYLE}
      </head>
      <body>
        <main>
          <p>Test processor. No real money moves.</p>
          <h1>${title}</h1>
          ${body}
          <a href="${returnUrl}">Cancel and go back</a>
        </main>
      </body>
    </html>`;
}

function choice(name: string, value: string, label: string): Html {
  return html`<form method="post"><button name="${name}" value="${value}">${label}</button></form>`;
}

function newCardForm(isCharged: boolean): Html {
  return html`<form method="post">
    <label
      >Card number
      <input name="number" inputmode="numeric" placeholder="${TEST_CARDS.succeeds}" required
    /></label>
    ${isCharged && html`<label><input type="checkbox" name="save" /> Save this card</label>`}
    <button>${isCharged ? 'Pay' : 'Save card'}</button>
  </form>`;
}

export function choicePage(visit: Visit, cardId: string | undefined): Html {
  const { method, decline, amountCents } = visit.intent;
  const card = visit.cards.find(({ id }) => id === cardId);
  return frame(
    visit,
    html`${decline && html`<p role="alert">${DECLINE_ADVICE[decline]}</p>`}
    ${method !== 'card' && choice('wallet', method, `Pay with ${METHOD_NAMES[method]}`)}
    ${card !== undefined && choice('cardId', card.id, `Pay with ${cardName(card)}`)}
    ${newCardForm(amountCents > 0)}`,
  );
}

export function challengePage(visit: Visit): Html {
  return frame(
    visit,
    html`<p>With a real card, your bank would ask for a code or open its app here.</p>
      ${choice('challenge', 'passed', 'Approve')} ${choice('challenge', 'failed', 'Reject')}`,
  );
}
