import {
  formatDateTime,
  formatDuration,
  formatTime,
  html,
  inSingapore,
  inviteLink,
  REFERRAL_WORTH,
  type Html,
} from '@hantar/core';
import { previewTags, type Preview } from '../../platform/http/preview-tags.ts';
import { LINK_PATH } from './links.ts';
import { frame } from './map.ts';
import type { RecipientView, Stage } from './view.ts';

const PREVIEW: Preview = {
  title: 'Follow your parcel',
  description: 'See when it is due, and where the driver is. No app is needed.',
  picture: 'delivery',
};

const STEPS = ['Booked', 'Picked up', 'Next stop', 'Delivered'];

const STAGES: Record<Stage, { title: string; steps: number; isFinal?: true }> = {
  booked: { title: 'A parcel is booked for you', steps: 1 },
  collected: { title: 'Your parcel is on its way', steps: 2 },
  next: { title: 'You are next', steps: 3 },
  arrived: { title: 'The driver is here', steps: 3 },
  done: { title: 'Delivered', steps: 4, isFinal: true },
  failed: { title: 'Not delivered', steps: 0, isFinal: true },
  paused: { title: 'We are checking this delivery', steps: 0 },
  called_off: { title: 'This delivery is not going ahead', steps: 0, isFinal: true },
};

function detailOf(view: RecipientView): Html | null {
  const { stage, finishedAt, dueAt, secondsAway, silentSince } = view;
  if (stage === 'failed' || stage === 'called_off') return html`<p>Please ask the sender.</p>`;
  if (finishedAt) return html`<p class="when">${formatDateTime(finishedAt)}</p>`;
  if (silentSince) {
    const due = dueAt && stage !== 'arrived' ? `Was due ${formatDateTime(dueAt)}. ` : '';
    return html`<p class="stale">${due}Last updated ${formatTime(silentSince)}.</p>`;
  }
  if (!dueAt || stage === 'arrived') return null;
  const when = `${inSingapore(dueAt).format('dddd D MMM')}, about ${formatTime(dueAt)}`;
  return html`<p class="when">${when}</p>
    ${secondsAway !== null && html`<p>Arriving in ${formatDuration(secondsAway)}</p>`}`;
}

function invitationOf({ referralCode, senderName }: RecipientView, publicUrl: string): Html | null {
  if (!referralCode) return null;
  return html`Something to send? After your first delivery, you and ${senderName} get
    ${REFERRAL_WORTH} each. <a href="${inviteLink(publicUrl, referralCode)}">See what it costs</a>`;
}

function layout(main: Html, footer: string, isFinal: boolean, preview: Html | null = null): Html {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="robots" content="noindex" />
        <title>Your delivery · Hantar</title>
        ${preview}
        <link rel="icon" href="data:," />
        <link rel="stylesheet" href="${LINK_PATH}/page.css" />
        <script type="module" src="${LINK_PATH}/page.js"></script>
      </head>
      <body data-final="${String(isFinal)}">
        <header>Hantar</header>
        <main>${main}</main>
        <footer>${footer}</footer>
      </body>
    </html>`;
}

export function recipientPage(
  view: RecipientView,
  token: string,
  credits: string[],
  publicUrl: string,
): Html {
  const { title, steps, isFinal = false } = STAGES[view.stage];
  const base = `${LINK_PATH}/${token}`;
  const { zoom, x, y } = frame(view.place, view.driver ?? view.place);
  const hiddenUnless = (isShown: boolean): string => (isShown ? '' : 'hidden');
  const stepItems = STEPS.map(
    (step, index) => html`<li class="${index < steps && 'reached'}">${step}</li>`,
  );

  const main = html`<p id="offline" class="stale" role="status" hidden>
      No connection. This may be out of date.
    </p>
    <div id="status" data-live role="status">
      <h1>${title}</h1>
      ${detailOf(view)}
    </div>
    <ol id="steps" data-live aria-hidden="true" ${hiddenUnless(steps > 0)}>
      ${stepItems}
    </ol>
    <div id="pin" data-live ${hiddenUnless(view.pin !== null)}>
      <p>Give the driver this PIN when you get your parcel</p>
      <strong>${view.pin}</strong>
    </div>
    <dl id="facts" data-live>
      <dt>From</dt>
      <dd>${view.senderName}</dd>
      <dt>To</dt>
      <dd>${view.address}</dd>
    </dl>
    <div id="proof" data-live class="picture" ${hiddenUnless(view.hasProof)}>
      ${view.hasProof && html`<img src="${base}/proof" alt="The driver’s photo of the drop-off" />`}
    </div>
    <div class="picture map">
      <div id="streets" data-live><img src="${base}/map/${zoom}" alt="Map of the address" /></div>
      <div class="dot"></div>
      <div
        id="driver"
        data-live
        class="dot"
        role="img"
        aria-label="Driver"
        style="left: ${x.toFixed(1)}%; top: ${y.toFixed(1)}%"
        ${hiddenUnless(view.driver !== null)}
      ></div>
    </div>
    <p id="invitation" data-live ${hiddenUnless(view.referralCode !== null)}>
      ${invitationOf(view, publicUrl)}
    </p>`;
  return layout(
    main,
    ['Times are Singapore’s', ...credits].join(' · '),
    isFinal,
    previewTags(PREVIEW, publicUrl),
  );
}

export function removedPage(senderName: string): Html {
  const main = html`<h1>The sender changed this delivery</h1>
    <p>This link no longer follows it. Please ask ${senderName}.</p>`;
  return layout(main, '', true);
}

export function expiredPage(): Html {
  const main = html`<h1>This link does not work</h1>
    <p>A link lasts until 7 days after its delivery. Check that you have all of it.</p>`;
  return layout(main, '', true);
}
