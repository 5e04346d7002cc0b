import type { BrowserContext, ConsoleMessage } from '@playwright/test';
import { screensLoaded } from './offline.ts';

/** Chromium logs these itself, whether or not the app handles the failure. */
const NETWORK_LOG = [
  /^Failed to load resource: the server responded with a status of 4\d\d/,
  /^Failed to load resource: net::ERR_INTERNET_DISCONNECTED$/,
  /^WebSocket connection to .* net::ERR_INTERNET_DISCONNECTED$/,
];

const API_CALLS = ['fetch', 'xhr'];

/** Whatever kept the service worker from fetching a script, the page is told only this. */
function isFailedScript(message: ConsoleMessage): boolean {
  return message.text().endsWith('net::ERR_FAILED') && message.location().url.includes('/assets/');
}

/** Collects the console errors, uncaught exceptions and missing assets of one test's pages. */
export class PageErrors {
  private readonly seen: string[] = [];
  private readonly allowed = [...NETWORK_LOG];

  watch(context: BrowserContext): void {
    // Playwright has no event for going offline. A failure may be logged after coming back.
    let hasBeenOffline = false;
    const setOffline = context.setOffline.bind(context);
    context.setOffline = async (offline) => {
      if (offline) await screensLoaded(context);
      hasBeenOffline ||= offline;
      return setOffline(offline);
    };

    context.on('weberror', (webError) => {
      const error = webError.error();
      this.seen.push(`Uncaught ${error.stack || error.message}`);
    });
    context.on('console', (message) => {
      if (message.type() !== 'error' || (hasBeenOffline && isFailedScript(message))) return;
      this.seen.push(message.text());
    });
    // The API refuses with a 4xx by design, but a script or an image should never get one.
    context.on('response', (response) => {
      if (response.status() >= 400 && !API_CALLS.includes(response.request().resourceType())) {
        this.seen.push(`${response.status()} for ${response.url()}`);
      }
    });
  }

  /** For a test that causes an error on purpose, such as a reply with status 503. */
  allow(pattern: RegExp): void {
    this.allowed.push(pattern);
  }

  /** For a test that stops the server. */
  allowServerOutage(): void {
    this.allow(/ERR_(CONNECTION_REFUSED|CONNECTION_RESET|EMPTY_RESPONSE|FAILED)/);
    this.allow(/^WebSocket connection/);
  }

  unexpected(): string[] {
    return this.seen.filter((text) => !this.allowed.some((pattern) => pattern.test(text)));
  }
}
