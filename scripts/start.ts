import { buildWeb } from './lib/web-build.ts';

await buildWeb();
await import('../bin/hantar.ts');
