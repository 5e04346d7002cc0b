import { useState } from 'react';
import { Platform } from 'react-native';
import type { PaymentSheet, SheetEnding, Wallet } from '../sheet.ts';
import { TestSheet, type TestSheetProps } from './TestSheet.tsx';

const WALLETS = Platform.select<Wallet[]>({
  ios: ['apple_pay'],
  android: ['google_pay'],
  default: ['apple_pay', 'google_pay'],
});

export function useTestSheet(): PaymentSheet {
  const [open, setOpen] = useState<TestSheetProps>();
  return {
    wallets: WALLETS,
    present: (request) =>
      new Promise<SheetEnding>((onEnd, onRefused) =>
        setOpen({ ...request, onEnd, onRefused }),
      ).finally(() => setOpen(undefined)),
    element: open && <TestSheet {...open} />,
  };
}
