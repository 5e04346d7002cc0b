export const STYLESHEET = `
:root { color-scheme: light dark; --page: #fff; --text: #111; --quiet: #616875; --soft: #ecedef; --stale: #92400e; }
@media (prefers-color-scheme: dark) {
  :root { --page: #111; --text: #fff; --quiet: #a1a1aa; --soft: #2c2c2e; --stale: #fcd34d; }
}
* { margin: 0; box-sizing: border-box; }
[hidden], [data-final=true] .map { display: none !important; }
body { max-width: 480px; margin: auto; padding: 20px 16px 32px; background: var(--page); color: var(--text);
  font: 15px/1.4 -apple-system, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif; overflow-wrap: anywhere; }
body, main, #status { display: grid; gap: 16px; }
#status { gap: 4px; }
header { display: flex; align-items: center; gap: 8px; font-weight: 700; font-size: 18px; }
header::before { content: ''; width: 10px; height: 24px; border-radius: 3px; background: #d62828; }
h1 { font-size: 28px; line-height: 1.2; letter-spacing: -0.4px; }
p, footer { color: var(--quiet); }
footer { font-size: 12px; }
.when { font-size: 18px; font-weight: 600; color: var(--text); }
dl { display: grid; grid-template-columns: auto 1fr; gap: 8px 16px; align-items: baseline; padding: 16px;
  border: 1px solid var(--soft); border-radius: 12px; }
#pin { display: flex; align-items: center; justify-content: space-between; gap: 16px; padding: 16px;
  border: 2px solid var(--text); border-radius: 12px; }
#pin strong { flex: none; font-size: 30px; letter-spacing: 4px; font-variant-numeric: tabular-nums; }
#invitation { padding: 16px 16px 4px; border: 1px solid var(--soft); border-radius: 12px; font-size: 14px; }
#invitation a { display: block; padding: 12px 0; color: var(--text); font-size: 15px; font-weight: 600; }
dt { color: var(--quiet); white-space: nowrap; }
dd { font-weight: 600; }
.stale { color: var(--stale); font-weight: 600; }
#steps { display: flex; gap: 4px; padding: 0; list-style: none; font-size: 12px; color: var(--quiet); }
#steps li { flex: 1; padding-top: 6px; border-top: 4px solid var(--soft); }
#steps .reached { border-color: #15803d; color: var(--text); font-weight: 600; }
.picture { position: relative; overflow: hidden; border-radius: 20px; background: var(--soft); }
.picture img { display: block; width: 100%; }
.picture.map { aspect-ratio: 1; }
.dot { position: absolute; left: 50%; top: 50%; width: 26px; height: 26px; margin: -13px;
  border: 3px solid #fff; border-radius: 50%; background: #d62828; box-shadow: 0 2px 6px #0004; }
#driver { background: #2563eb; box-shadow: 0 0 0 9px #2563eb33; transition: left 2s linear, top 2s linear; }
@media (prefers-reduced-motion: reduce) { #driver { transition: none; } }
`;

/**
 * Fetches the page again every two seconds while it is in view, and swaps the parts that changed.
 * The driver's dot stays the same element, so that it glides.
 */
export const SCRIPT = `
async function refresh() {
  const reply = await fetch(location.href, { signal: AbortSignal.timeout(10000) });
  if (reply.status === 404) return location.reload();
  if (!reply.ok) throw new Error(reply.statusText);
  const page = new DOMParser().parseFromString(await reply.text(), 'text/html');
  if (!page.querySelector('[data-live]')) return location.reload();
  for (const fresh of page.querySelectorAll('[data-live]')) {
    const shown = document.getElementById(fresh.id);
    if (shown.innerHTML !== fresh.innerHTML) shown.innerHTML = fresh.innerHTML;
    shown.hidden = fresh.hidden;
    shown.style.cssText = fresh.style.cssText;
  }
  document.body.dataset.final = page.body.dataset.final;
}

while (document.body.dataset.final === 'false') {
  await new Promise((resolve) => setTimeout(resolve, 2000));
  if (document.hidden) continue;
  document.getElementById('offline').hidden = await refresh().then(() => true, () => false);
}
`;
