export type { PaymentSheet, SheetSource, Wallet } from './sheet.ts';
export { payWithTestBank } from './test-sheet/payer.ts';
// The one place that chooses the app's adapter.
export { useTestSheet as usePaymentSheet } from './test-sheet/use-test-sheet.tsx';
