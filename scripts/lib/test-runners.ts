import { existsSync, mkdirSync, readFileSync, rmSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { z } from 'zod';
import { ROOT, run } from './run.ts';

export interface Tally {
  passed: number;
  failed: number;
  skipped: number;
}

const REPORT = path.join(ROOT, '.cache', `test-report-${process.pid}.json`);

/** Every worker holds a database or a browser, so memory caps their number on a large machine. */
const WORKERS = Math.min(availableParallelism(), 8);

/** Vitest writes Jest's format too. */
const jestReport = z
  .object({ numTotalTests: z.number(), numPassedTests: z.number(), numFailedTests: z.number() })
  .transform(({ numTotalTests: total, numPassedTests: passed, numFailedTests: failed }) => ({
    passed,
    failed,
    skipped: total - passed - failed,
  }));

const playwrightReport = z
  .object({
    stats: z.object({ expected: z.number(), unexpected: z.number(), skipped: z.number() }),
  })
  .transform(({ stats }) => ({
    passed: stats.expected,
    failed: stats.unexpected,
    skipped: stats.skipped,
  }));

/** A runner that fails outside any test, on a file that does not load say, counts as one failure. */
async function tally(format: z.ZodType<Tally>, runner: () => Promise<boolean>): Promise<Tally> {
  mkdirSync(path.dirname(REPORT), { recursive: true });
  const succeeded = await runner();
  if (!existsSync(REPORT)) return { passed: 0, failed: 1, skipped: 0 };
  const counts = format.parse(JSON.parse(readFileSync(REPORT, 'utf8')));
  rmSync(REPORT);
  return succeeded ? counts : { ...counts, failed: Math.max(1, counts.failed) };
}

export function runVitest(project: 'unit' | 'server' | 'package'): Promise<Tally> {
  const reporters = ['--reporter=default', '--reporter=json', `--outputFile.json=${REPORT}`];
  return tally(jestReport, () =>
    run('vitest', ['run', `--project=${project}`, `--maxWorkers=${WORKERS}`, ...reporters]),
  );
}

export function runJest(): Promise<Tally> {
  const flags = [`--maxWorkers=${WORKERS}`, '--json', `--outputFile=${REPORT}`];
  return tally(jestReport, () => run('npm', ['test', '-w', 'apps/customer', '--', ...flags]));
}

export function runPlaywright(): Promise<Tally> {
  // A browser and its server keep more than one core busy.
  const workers = Math.max(2, WORKERS - 1);
  return tally(playwrightReport, () =>
    run('playwright', ['test', `--workers=${workers}`, '--reporter=list,json'], {
      env: { PLAYWRIGHT_JSON_OUTPUT_FILE: REPORT },
    }),
  );
}

/** Prints the closing line of a run, and sets the exit code from it. */
export function conclude(tallies: readonly Tally[]): void {
  const sum = (key: keyof Tally): number => tallies.reduce((total, each) => total + each[key], 0);
  console.log(`\n${sum('passed')} passed, ${sum('failed')} failed, ${sum('skipped')} skipped`);
  if (sum('failed') > 0) process.exitCode = 1;
}
