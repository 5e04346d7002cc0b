import { conclude, runVitest } from './lib/test-runners.ts';
import { buildWeb } from './lib/web-build.ts';

// Packing would build it too, but silently, and within the test's time limit.
await buildWeb();
conclude([await runVitest('package')]);
