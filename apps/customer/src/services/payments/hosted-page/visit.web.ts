import { PAYING_FROM_KEY } from '@hantar/core';
import type { SheetEnding, Wallet } from '../sheet.ts';

export const DEVICE_WALLETS: readonly Wallet[] =
  'ApplePaySession' in window ? ['apple_pay', 'google_pay'] : ['google_pay'];

/**
 * Leaves for the page, since browsers block a window that opens after a wait on the network. Coming
 * back loads the app afresh, so this ends only when Back revives the app as it was left.
 */
export function visitPage(url: string): Promise<SheetEnding> {
  sessionStorage.setItem(PAYING_FROM_KEY, location.href);
  location.assign(url);
  return new Promise((resolve) => {
    window.addEventListener('pageshow', () => resolve('dismissed'), { once: true });
  });
}
