import { buildCommand } from './lib/command-build.ts';
import { buildWeb } from './lib/web-build.ts';

await buildWeb();
await buildCommand();
console.log('The command in dist and the web app in apps/customer/dist are up to date.');
