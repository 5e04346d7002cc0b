import { useIsDemo } from '../data/meta.ts';
import { useTestSheet } from './demo.tsx';
import { hostedPage } from './hosted-page/index.ts';
import type { PaymentSheet } from './sheet.ts';

export type { PaymentSheet, SheetSource, Wallet } from './sheet.ts';
export { payWithTestBank } from './demo.tsx';

/** The one place that chooses the app's adapter. */
export function usePaymentSheet(): PaymentSheet {
  const testSheet = useTestSheet();
  return useIsDemo() ? testSheet : hostedPage;
}
