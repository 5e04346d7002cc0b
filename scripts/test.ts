import { ensureChromium } from './lib/chromium.ts';
import { conclude, runJest, runPlaywright, runVitest, type Tally } from './lib/test-runners.ts';
import { buildWeb } from './lib/web-build.ts';

const SUITES = {
  Unit: () => runVitest('unit'),
  Server: () => runVitest('server'),
  Component: runJest,
  Browser: runPlaywright,
};

await Promise.all([ensureChromium(), buildWeb()]);

const tallies: Tally[] = [];
const summary: string[] = [];
for (const [name, runSuite] of Object.entries(SUITES)) {
  console.log(`\n── ${name} tests\n`);
  const start = performance.now();
  const tally = await runSuite();
  const seconds = Math.round((performance.now() - start) / 1000);
  tallies.push(tally);
  summary.push(`${name} tests ${tally.failed > 0 ? 'FAILED' : 'passed'} in ${seconds} s`);
}

console.log(`\n${summary.join('\n')}`);
conclude(tallies);
