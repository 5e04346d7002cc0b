import { PAYMENT_RETURN_LINK } from '@hantar/core';
import { openAuthSessionAsync } from 'expo-web-browser';
import { Platform } from 'react-native';
import type { SheetEnding, Wallet } from '../sheet.ts';

export const DEVICE_WALLETS: readonly Wallet[] = [
  Platform.OS === 'ios' ? 'apple_pay' : 'google_pay',
];

/** Opens the page over the app, until it leads back or is closed. */
export async function visitPage(url: string): Promise<SheetEnding> {
  // A session that shares Safari's cookies makes iOS ask whether the app may "sign in".
  const { type } = await openAuthSessionAsync(url, PAYMENT_RETURN_LINK, {
    preferEphemeralSession: true,
  });
  return type === 'success' ? 'finished' : 'dismissed';
}
