export { scanCode } from './payer.ts';
export { TestSheet } from './TestSheet.tsx';
