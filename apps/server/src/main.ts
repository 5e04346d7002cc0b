import { builtWebApp } from './platform/http/web-app.ts';
import { runProduction } from './production.ts';

await runProduction(builtWebApp());
