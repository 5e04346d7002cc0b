import { html, type Html } from '@hantar/core';
import type { FastifyInstance, FastifyReply } from 'fastify';

// prettier-ignore
const STYLE = html`<style>
  :root { color-scheme: light dark; --page: #fff; --text: #111; --quiet: #616875; --line: #e5e7eb; --red: #d62828 }
  @media (prefers-color-scheme: dark) {
    :root { --page: #111; --text: #fff; --quiet: #a1a1aa; --line: #2c2c2e; --red: #f87171 }
  }
  body { max-width: 40rem; margin: auto; padding: 8px 16px 32px; background: var(--page); color: var(--text);
    font: 1rem/1.55 -apple-system, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif; overflow-wrap: anywhere }
  header a { display: inline-flex; align-items: center; gap: 8px; min-height: 44px; color: inherit;
    font-size: 1.125rem; font-weight: 700; text-decoration: none }
  header a::before { content: ''; width: 10px; height: 24px; border-radius: 3px; background: #d62828 }
  h1 { margin: 0.5rem 0 1rem; font-size: 1.75rem; line-height: 1.2; letter-spacing: -0.4px }
  h2 { margin: 1.75rem 0 0.5rem; font-size: 1.25rem; line-height: 1.3 }
  h3 { margin: 1rem 0 0.25rem; font-size: 1rem }
  p, ul, ol { margin: 0 0 0.75rem }
  ul, ol { padding-left: 1.25rem }
  a { color: var(--red) }
  table { width: 100%; border-collapse: collapse }
  th, td { padding: 0.5rem 0.5rem 0.5rem 0; border-bottom: 1px solid var(--line); text-align: left;
    vertical-align: top; overflow-wrap: normal }
  button, .button { display: block; box-sizing: border-box; width: 100%; margin: 1rem 0; padding: 14px; border: 0;
    border-radius: 99px; background: #d62828; color: #fff; font: inherit; font-weight: 600; text-align: center;
    text-decoration: none; cursor: pointer }
  button:active, a:active { opacity: 0.7 }
  nav { display: flex; flex-wrap: wrap; gap: 0 16px; margin-top: 2rem; border-top: 1px solid var(--line) }
  nav a { padding: 12px 0; color: var(--quiet); font-size: 0.875rem }
</style>`;

/** Answers with a page of prose in the app's look, which needs no script. */
export function sendPlainPage(reply: FastifyReply, title: string, body: Html): FastifyReply {
  const page = html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <link rel="icon" href="data:," />
        <title>${title} · Hantar</title>
        ${STYLE}
      </head>
      <body>
        <header><a href="/">Hantar</a></header>
        <main>
          <h1>${title}</h1>
          ${body}
        </main>
      </body>
    </html>`;
  return reply.type('text/html; charset=utf-8').send(page.text);
}

/** Serves a plain page that is the same for everyone. */
export function servePlainPage(
  app: FastifyInstance,
  { path, title }: { path: string; title: string },
  body: Html,
): void {
  app.get(path, { schema: { hide: true } }, (_, reply) => sendPlainPage(reply, title, body));
}
