import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

export interface ServerProcess {
  url: string;
  /** Kills it outright. `ended` resolves once it has gone. */
  stop(): void;
  ended: Promise<unknown>;
}

/** Runs a server in a process of its own, and waits for it to print "running at" and its address. */
export async function startServerProcess(
  file: string,
  env: Record<string, string> = {},
): Promise<ServerProcess> {
  const server = spawn(process.execPath, ['--import=tsx', file], {
    env,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const stop = (): void => void server.kill('SIGKILL');
  process.prependListener('exit', stop);
  const ended = once(server, 'exit').then(() => process.off('exit', stop));
  for await (const line of createInterface(server.stdout)) {
    const url = /running at (\S+)/.exec(line)?.[1];
    if (!url) continue;
    server.stdout.resume();
    return { url, stop, ended };
  }
  throw new Error(`${file} did not start.`);
}

/** The demo, with its request limits out of the way. It uses a map pack in `dataDir`, if there is one. */
export function startDemoProcess(
  dataDir: string,
  env: Record<string, string> = {},
): Promise<ServerProcess> {
  return startServerProcess('apps/stand-ins/src/main.ts', {
    PORT: '0',
    DATA_DIR: dataDir,
    RATE_LIMIT_SCALE: '1000000',
    STAND_INS: 'manual',
    ...env,
  });
}
