export { createClient, type Call } from '@hantar/server';
export { startDemo, type Demo, type DemoOptions } from './demo.ts';
export { startGateways } from './gateway/index.ts';
