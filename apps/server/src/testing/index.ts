export { unsubscribeUrlFor } from '../customers/mail/unsubscribe.ts';
export { scanCode, submitCard } from '../money/gateways/test-payer.ts';
export { createHttpApp } from '../platform/http/app.ts';
export { Router } from '../platform/http/router.ts';
export * from './database.ts';
export { writeOperatorFiles } from './operator-files.ts';
export * from './orders.ts';
export * from './rewards.ts';
