import { existsSync, mkdirSync, readFileSync, rmSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { z } from 'zod';
import { ROOT, run } from './run.ts';

export interface Tally {
  passed: number;
  failed: number;
  /** Their names. */
  skipped: string[];
}

const REPORT = path.join(ROOT, '.cache', `test-report-${process.pid}.json`);

/** Every worker holds a database or a browser, so memory caps their number on a large machine. */
const WORKERS = Math.min(availableParallelism(), 8);

/** Vitest writes Jest's format too. */
const jestReport = z
  .object({
    numPassedTests: z.number(),
    numFailedTests: z.number(),
    testResults: z.array(
      z.object({
        assertionResults: z.array(z.object({ fullName: z.string(), status: z.string() })),
      }),
    ),
  })
  .transform(({ numPassedTests: passed, numFailedTests: failed, testResults }) => ({
    passed,
    failed,
    skipped: testResults
      .flatMap(({ assertionResults }) => assertionResults)
      .filter(({ status }) => status !== 'passed' && status !== 'failed')
      .map(({ fullName }) => fullName),
  }));

const playwrightSuite = z.object({
  title: z.string(),
  specs: z.array(z.object({ title: z.string(), tests: z.array(z.object({ status: z.string() })) })),
  get suites() {
    return z.array(playwrightSuite).optional();
  },
});

function skippedIn({ title, specs, suites = [] }: z.infer<typeof playwrightSuite>): string[] {
  const own = specs.filter(({ tests }) => tests.some(({ status }) => status === 'skipped'));
  return [...own.map((spec) => spec.title), ...suites.flatMap(skippedIn)].map(
    (name) => `${title} ${name}`,
  );
}

const playwrightReport = z
  .object({
    stats: z.object({ expected: z.number(), unexpected: z.number() }),
    suites: z.array(playwrightSuite),
  })
  .transform(({ stats, suites }) => ({
    passed: stats.expected,
    failed: stats.unexpected,
    skipped: suites.flatMap(skippedIn),
  }));

/** A runner that fails outside any test, on a file that does not load say, counts as one failure. */
async function tally(format: z.ZodType<Tally>, runner: () => Promise<boolean>): Promise<Tally> {
  mkdirSync(path.dirname(REPORT), { recursive: true });
  const succeeded = await runner();
  if (!existsSync(REPORT)) return { passed: 0, failed: 1, skipped: [] };
  const counts = format.parse(JSON.parse(readFileSync(REPORT, 'utf8')));
  rmSync(REPORT);
  return succeeded ? counts : { ...counts, failed: Math.max(1, counts.failed) };
}

export function runVitest(project: 'unit' | 'server' | 'package'): Promise<Tally> {
  const reporters = ['--reporter=default', '--reporter=json', `--outputFile.json=${REPORT}`];
  return tally(jestReport, () =>
    run('vitest', ['run', `--project=${project}*`, `--maxWorkers=${WORKERS}`, ...reporters]),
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

/** A test that skips itself has "(skipped unless …)" in its name. */
function whySkipped(name: string): string {
  return /\(skipped (unless .+?)\)/.exec(name)?.[1] ?? 'after a failure';
}

/** Prints the closing lines of a run, and sets the exit code from them. */
export function conclude(tallies: readonly Tally[]): void {
  const sum = (key: 'passed' | 'failed'): number =>
    tallies.reduce((total, each) => total + each[key], 0);
  const reasons = tallies.flatMap(({ skipped }) => skipped.map(whySkipped));
  console.log(`\n${sum('passed')} passed, ${sum('failed')} failed, ${reasons.length} skipped`);
  for (const reason of new Set(reasons)) {
    console.log(`  Not run ${reason}: ${reasons.filter((each) => each === reason).length}`);
  }
  if (sum('failed') > 0) process.exitCode = 1;
}
