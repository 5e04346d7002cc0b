import { html, prizeName, SCRATCH_ODDS, SCRATCH_RULES_PATH, scratchRulesOf } from '@hantar/core';
import { servePlainPage } from '../../platform/http/plain-page.ts';
import type { Router } from '../../platform/http/router.ts';

/** A promotional game's rules must be readable without the app or an account. */
export function mountRulesPage({ app }: Router, organiser: string): void {
  const odds = SCRATCH_ODDS.map(
    (prize) =>
      html`<tr>
        <td>${prizeName(prize)}</td>
        <td>${prize.percent}%</td>
      </tr>`,
  );
  const rules = scratchRulesOf(organiser).map(
    ({ topic, text }) =>
      html`<h2>${topic}</h2>
        <p>${text}</p>`,
  );
  const body = html`<table>
      <tr>
        <th>Prize</th>
        <th>Odds</th>
      </tr>
      ${odds}
    </table>
    ${rules}`;
  servePlainPage(app, { path: SCRATCH_RULES_PATH, title: 'Scratch card rules' }, body);
}
