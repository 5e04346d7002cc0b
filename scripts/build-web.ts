import { buildWeb } from './lib/web-build.ts';

await buildWeb();
console.log('The web app in apps/customer/dist is up to date.');
