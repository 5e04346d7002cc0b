import { prizeName, SCRATCH_ODDS, SCRATCH_RULES, SCRATCH_RULES_PATH } from '@hantar/core';
import type { Router } from '../../platform/http/router.ts';

const ODDS = SCRATCH_ODDS.map(
  (prize) => `<tr><td>${prizeName(prize)}</td><td>${prize.percent}%</td></tr>`,
);
const RULES = SCRATCH_RULES.map(({ topic, text }) => `<h2>${topic}</h2><p>${text}</p>`);

// Built from constants alone, so nothing in it needs escaping.
const PAGE = `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark">
<link rel="icon" href="data:,">
<title>Scratch card rules · Hantar</title>
<style>
  body { max-width: 40rem; margin: auto; padding: 1rem; font: 1rem/1.5 system-ui, sans-serif }
  h2 { margin-bottom: 0; font-size: 1.125rem }
  p { margin-top: 0.25rem }
  table { width: 100%; border-collapse: collapse }
  th, td { padding: 0.5rem 0; border-bottom: 1px solid #8884; text-align: left }
</style>
<main>
<h1>Scratch card rules</h1>
<table><tr><th>Prize</th><th>Odds</th></tr>${ODDS.join('')}</table>
${RULES.join('\n')}
</main>
</html>`;

/** A promotional game's rules must be readable without the app or an account. */
export function mountRulesPage(router: Router): void {
  router.app.get(SCRATCH_RULES_PATH, { schema: { hide: true } }, (_, reply) =>
    reply.type('text/html; charset=utf-8').send(PAGE),
  );
}
