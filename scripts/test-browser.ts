import { ensureChromium } from './lib/chromium.ts';
import { run } from './lib/run.ts';
import { exportWeb } from './lib/web-build.ts';

await ensureChromium();
await exportWeb();
if (!(await run('playwright', ['test', ...process.argv.slice(2)]))) process.exitCode = 1;
