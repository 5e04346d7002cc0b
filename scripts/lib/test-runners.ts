import { randomUUID } from 'node:crypto';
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

/** Every worker holds a database or a browser, so memory caps their number on a large machine. */
export const CORES = Math.min(availableParallelism(), 8);

/** A runner's share of the machine and of the terminal. */
export interface Lane {
  workers: number;
  isHeld?: boolean;
}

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
async function tally(
  format: z.ZodType<Tally>,
  runner: (report: string) => Promise<boolean>,
): Promise<Tally> {
  const report = path.join(ROOT, '.cache', `test-report-${randomUUID()}.json`);
  mkdirSync(path.dirname(report), { recursive: true });
  const succeeded = await runner(report);
  if (!existsSync(report)) return { passed: 0, failed: 1, skipped: [] };
  const counts = format.parse(JSON.parse(readFileSync(report, 'utf8')));
  rmSync(report);
  return succeeded ? counts : { ...counts, failed: Math.max(1, counts.failed) };
}

export function runVitest(
  projects: ('unit' | 'server' | 'package')[],
  { workers, isHeld }: Lane = { workers: CORES },
): Promise<Tally> {
  const flags = [...projects.map((name) => `--project=${name}*`), `--maxWorkers=${workers}`];
  return tally(jestReport, (report) => {
    const reporters = ['--reporter=default', '--reporter=json', `--outputFile.json=${report}`];
    return run('vitest', ['run', ...flags, ...reporters], { isHeld });
  });
}

export function runJest({ workers, isHeld }: Lane): Promise<Tally> {
  return tally(jestReport, (report) => {
    const flags = [`--maxWorkers=${workers}`, '--json', `--outputFile=${report}`];
    return run('npm', ['test', '-w', 'apps/customer', '--', ...flags], { isHeld });
  });
}

export function runPlaywright({ workers, isHeld }: Lane): Promise<Tally> {
  return tally(playwrightReport, (report) =>
    run('playwright', ['test', `--workers=${workers}`, '--reporter=list,json'], {
      env: { PLAYWRIGHT_JSON_OUTPUT_FILE: report },
      isHeld,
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
