import { ensureChromium } from './lib/chromium.ts';
import {
  conclude,
  CORES,
  runJest,
  runPlaywright,
  runVitest,
  type Tally,
} from './lib/test-runners.ts';
import { buildWeb } from './lib/web-build.ts';

const tallies: Tally[] = [];
const summary: string[] = [];

async function suite(name: string, runSuite: () => Promise<Tally>): Promise<void> {
  const start = performance.now();
  const tally = await runSuite();
  const seconds = Math.round((performance.now() - start) / 1000);
  tallies.push(tally);
  summary.push(`${name} tests ${tally.failed > 0 ? 'FAILED' : 'passed'} in ${seconds} s`);
}

// The browser's tests are half of the work. Beside the rest, neither waits idle for a last long file.
const workers = Math.ceil(CORES / 2);

async function inNode(): Promise<void> {
  const lane = { workers, isHeld: true };
  await suite('Unit and server', () => runVitest(['unit', 'server'], lane));
  await suite('Component', () => runJest(lane));
}

await Promise.all([ensureChromium(), buildWeb()]);
await Promise.all([suite('Browser', () => runPlaywright({ workers })), inNode()]);
console.log(`\n${summary.join('\n')}`);
conclude(tallies);
