import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { chmod, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import getPort from 'get-port';
import which from 'which';

/** The program, if it is installed. Debian keeps it off an ordinary user's PATH. */
export const PGBOUNCER = which.sync('pgbouncer', {
  nothrow: true,
  path: [process.env.PATH, '/usr/sbin'].join(delimiter),
});

/** PgBouncer in session mode, on a free loopback port in front of a database. */
export async function startPgBouncer(
  databaseUrl: string,
): Promise<{ url: string; close(): Promise<void> }> {
  const url = new URL(databaseUrl);
  const port = await getPort({ host: '127.0.0.1' });
  const folder = await mkdtemp(join(tmpdir(), 'hantar-pgbouncer-'));
  const file = join(folder, 'pgbouncer.ini');
  const password = url.password && `password=${url.password}`;
  const settings = `[databases]
* = host=${url.hostname} port=${url.port || 5432} user=${url.username} ${password}
[pgbouncer]
listen_addr = 127.0.0.1
listen_port = ${port}
unix_socket_dir =
auth_type = any
pool_mode = session
`;
  await writeFile(file, settings);
  await chmod(folder, 0o755);

  // It refuses to run as root.
  const user = process.getuid?.() === 0 ? ['--user=nobody'] : [];
  const child = spawn(PGBOUNCER ?? 'pgbouncer', [...user, file]);
  const ended = once(child, 'exit');
  await new Promise<void>((resolve, reject) => {
    let log = '';
    child.stderr.on('data', (text) => (log += text).includes('process up') && resolve());
    ended.then(() => reject(new Error(log)), reject);
  });

  url.host = `127.0.0.1:${port}`;
  return {
    url: url.href,
    async close() {
      child.kill('SIGKILL');
      await ended;
      await rm(folder, { recursive: true });
    },
  };
}
