export { expect } from '@playwright/test';
export { expectAccessible } from './accessibility.ts';
export { test, type Customer } from './fixtures.ts';
export * from './payment.ts';
