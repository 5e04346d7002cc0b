import { requirePostgres } from './lib/postgres.ts';
import { conclude, runVitest } from './lib/test-runners.ts';
import { buildWeb } from './lib/web-build.ts';

requirePostgres();
// Packing would build it too, but silently, and within the test's time limit.
await buildWeb();
conclude([await runVitest(['package'])]);
