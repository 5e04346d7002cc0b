export { createClient, type Call } from './client.ts';
export { startDemo, type Demo, type DemoOptions } from './demo.ts';
export { startGateways } from './gateway/index.ts';
