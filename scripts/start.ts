import { buildWeb } from './lib/web-build.ts';

await buildWeb();
await import('../apps/stand-ins/src/main.ts');
