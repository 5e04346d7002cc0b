import path from 'node:path';
import { execa, type Options } from 'execa';

export const ROOT = path.resolve(import.meta.dirname, '../..');
export const APP = path.join(ROOT, 'apps/customer');

interface RunOptions extends Pick<Options, 'cwd' | 'env' | 'stdin'> {
  /** Its output is printed when it ends, so that another program can have the terminal meanwhile. */
  isHeld?: boolean;
}

/**
 * Runs a program on this terminal, from the repository's root unless `cwd` says otherwise, and
 * tells whether it succeeded. The project's own tools are found first. It ends when we do.
 */
export async function run(
  program: string,
  args: readonly string[],
  { isHeld, ...options }: RunOptions = {},
): Promise<boolean> {
  const output = isHeld ? 'pipe' : 'inherit';
  const result = await execa(program, args, {
    cwd: ROOT,
    stdin: 'inherit',
    stdout: output,
    stderr: output,
    all: true,
    preferLocal: true,
    reject: false,
    ...options,
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...options.env },
  });
  if (isHeld) console.log(result.all);
  // A program that started has printed its own error.
  if (result.code) console.error(result.shortMessage);
  return !result.failed;
}

export function fail(message: string): never {
  console.error(message);
  process.exit(1);
}
