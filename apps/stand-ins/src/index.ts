export { createClient, type Call } from '@hantar/server';
export { runDemo, startDemo, type Demo, type DemoOptions } from './demo.ts';
export { startGateways } from './gateway/index.ts';
