import { buildWeb } from './lib/web-build.ts';

await buildWeb();
await import('@hantar/stand-ins/main');
