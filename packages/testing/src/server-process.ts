import { spawn, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { resolve } from 'node:path';
import { createInterface } from 'node:readline';

export interface ServerProcess {
  url: string;
  pid: number;
  /** Kills it outright, unless a gentler signal is named. */
  stop(signal?: NodeJS.Signals): void;
  /** Resolves to its exit code once it has gone. */
  ended: Promise<number | null>;
}

/** Runs a server's source file, named from the repository's root, in a process of its own. */
export function startServerProcess(
  file: string,
  env: Record<string, string> = {},
): Promise<ServerProcess> {
  return startServerCommand([process.execPath, '--import=tsx', file], { env });
}

/** Runs a command, and waits for it to print "running at" and its address. */
export async function startServerCommand(
  [program, ...args]: [string, ...string[]],
  options: Pick<SpawnOptions, 'cwd' | 'env'>,
): Promise<ServerProcess> {
  const server = spawn(program, args, { ...options, stdio: ['ignore', 'pipe', 'inherit'] });
  const stop = (signal: NodeJS.Signals = 'SIGKILL'): void => void server.kill(signal);
  const kill = (): void => stop();
  process.prependListener('exit', kill);
  const ended = once(server, 'exit').then(() => {
    process.off('exit', kill);
    return server.exitCode;
  });
  for await (const line of createInterface(server.stdout)) {
    const url = /running at (\S+)/.exec(line)?.[1];
    if (!url) continue;
    server.stdout.resume();
    return { url, pid: server.pid!, stop, ended };
  }
  throw new Error(`${[program, ...args].join(' ')} did not start.`);
}

/** The demo, with its request limits out of the way. It uses a map pack in `dataDir`, if there is one. */
export function startDemoProcess(
  dataDir: string,
  env: Record<string, string> = {},
): Promise<ServerProcess> {
  // Jest loads this file too, from the app's folder and without `import.meta`.
  const main = createRequire(resolve('package.json')).resolve('@hantar/stand-ins/main');
  return startServerProcess(main, {
    PORT: '0',
    DATA_DIR: dataDir,
    RATE_LIMIT_SCALE: '1000000',
    STAND_INS: 'manual',
    ...env,
  });
}
