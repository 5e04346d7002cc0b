import { execFile, execFileSync, spawnSync } from 'node:child_process';
import {
  appendFileSync,
  chownSync,
  existsSync,
  mkdtempSync,
  readdirSync,
  realpathSync,
  rmSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import getPort from 'get-port';
import which from 'which';
import { fail } from './run.ts';

const DEBIAN_VERSIONS = '/usr/lib/postgresql';

export interface PostgresCluster {
  /** The `postgres` database, as a superuser with no password. */
  url: string;
  /** Creates an empty database and returns its URL. */
  createDatabase(name: string): Promise<string>;
  /** Drops every connection and shuts down, keeping the data and the port for `start`. */
  stop(): Promise<void>;
  start(): Promise<void>;
  restart(): Promise<void>;
  /** Shuts down and deletes the data. This also happens when the process exits. */
  close(): void;
}

/** The folder that holds PostgreSQL's server programs, if they are installed. */
export function findPostgres(): string | undefined {
  const onPath = which.sync('initdb', { nothrow: true });
  if (onPath) return path.dirname(realpathSync(onPath));
  if (!existsSync(DEBIAN_VERSIONS)) return undefined;
  return readdirSync(DEBIAN_VERSIONS)
    .sort((a, b) => Number(b) - Number(a))
    .map((version) => path.join(DEBIAN_VERSIONS, version, 'bin'))
    .find((folder) => existsSync(path.join(folder, 'initdb')));
}

export function requirePostgres(): void {
  if (!findPostgres()) fail('Install PostgreSQL 15 or later, and put its initdb on PATH.');
}

/** PostgreSQL refuses to run as root. */
function unprivilegedUser(): { uid: number; gid: number } | undefined {
  if (process.getuid?.() !== 0) return undefined;
  const id = (flag: string): number => Number(execFileSync('id', [flag, 'postgres']));
  return { uid: id('-u'), gid: id('-g') };
}

/**
 * Starts a throwaway cluster on a free loopback port. `settings` are lines of postgresql.conf;
 * without them, commits are as durable as in production.
 */
export async function startPostgres(
  settings: Record<string, string | number> = {},
): Promise<PostgresCluster> {
  const bin = findPostgres();
  if (!bin) throw new Error('PostgreSQL is not installed: initdb was not found.');

  const user = unprivilegedUser();
  const data = mkdtempSync(path.join(tmpdir(), 'hantar-postgres-'));
  if (user) chownSync(data, user.uid, user.gid);
  const port = await getPort({ host: '127.0.0.1' });
  const options = { ...user, cwd: data, env: { ...process.env, PGDATA: data } };

  const run = async (program: string, ...args: string[]): Promise<void> => {
    await promisify(execFile)(path.join(bin, program), args, options);
  };
  const control = (...args: string[]): Promise<void> => run('pg_ctl', '--log=log', ...args);
  const close = (): void => {
    process.off('exit', close);
    spawnSync(path.join(bin, 'pg_ctl'), ['stop', '--mode=immediate'], options);
    rmSync(data, { recursive: true, force: true });
  };
  process.on('exit', close);

  await run('initdb', '--username=postgres', '--auth=trust', '--encoding=UTF8', '--no-sync');
  const conf = {
    port,
    listen_addresses: '127.0.0.1',
    unix_socket_directories: '',
    max_connections: 400,
    ...settings,
  };
  const lines = Object.entries(conf).map(([name, value]) => `${name} = '${value}'\n`);
  appendFileSync(path.join(data, 'postgresql.conf'), lines.join(''));
  await control('start');

  const server = `postgres://postgres@127.0.0.1:${port}`;
  return {
    url: `${server}/postgres`,
    async createDatabase(name) {
      await run('createdb', `--maintenance-db=${server}/postgres`, name);
      return `${server}/${name}`;
    },
    stop: () => control('stop', '--mode=fast'),
    start: () => control('start'),
    restart: () => control('restart', '--mode=fast'),
    close,
  };
}
