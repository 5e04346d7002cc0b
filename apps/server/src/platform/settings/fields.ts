import { z } from 'zod';

const LOOPBACK = /^(localhost|\[::1\]|127\.\d+\.\d+\.\d+)$/;

export const USE_HTTPS = 'Use https, unless the address is on this machine.';

/** Whether nobody on the way can read or change what is sent there. */
export function isPrivateUrl(url: string): boolean {
  const { protocol, hostname } = new URL(url);
  return protocol === 'https:' || LOOPBACK.test(hostname);
}

export const webUrl = z.url({
  protocol: /^https?$/,
  error: 'Give an address that begins with https://.',
  abort: true,
});

/** An address that paths are added to. */
export const baseUrl = webUrl.overwrite((url) => url.replace(/\/$/, ''));

export const secret = z.string().min(32, 'Use at least 32 characters.');
