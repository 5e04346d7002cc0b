import { createHash, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import { fileURLToPath } from 'node:url';
import { PGlite } from '@electric-sql/pglite';
import { SECOND } from '@hantar/core';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import pg from 'pg';
import { MIGRATIONS, type Database } from '../platform/database/database.ts';
import { databaseOn } from '../platform/database/embedded.ts';
import { openPostgres } from '../platform/database/postgres.ts';

/** A migrated database loads from a snapshot five times faster than it is made. */
async function loadSnapshot(): Promise<Blob> {
  const migrations = JSON.stringify(readMigrationFiles(MIGRATIONS));
  const name = createHash('sha256').update(migrations).digest('hex').slice(0, 16);
  const file = fileURLToPath(new URL(`../../../../.cache/database-${name}.tar`, import.meta.url));
  if (!existsSync(file)) {
    const client = await PGlite.create();
    const database = await databaseOn(client);
    const dump = await client.dumpDataDir('none');
    await database.close();
    const draft = `${file}.${randomUUID()}`;
    await mkdir(dirname(file), { recursive: true });
    await writeFile(draft, dump.stream());
    await rename(draft, file);
  }
  return new Blob([await readFile(file)]);
}

async function runAsAdmin(adminUrl: string, statement: string): Promise<void> {
  const client = new pg.Client(adminUrl);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** An empty database on the PostgreSQL server at `adminUrl`. */
export async function createPostgresDatabase(
  adminUrl: string,
): Promise<{ url: string; drop(): Promise<void> }> {
  const name = `hantar_${randomUUID().replaceAll('-', '')}`;
  await runAsAdmin(adminUrl, `create database ${name}`);
  const url = new URL(adminUrl);
  url.pathname = name;
  return { url: url.href, drop: () => runAsAdmin(adminUrl, `drop database ${name} with (force)`) };
}

const EMPTY_EVERYTHING = `do $$ declare name text; begin
  set local session_replication_role = replica;
  for name in select tablename from pg_tables where schemaname = 'public' loop
    execute format('delete from %I', name);
  end loop;
  perform setval(seqrelid, seqstart, false) from pg_sequence;
end $$`;

let snapshot: Promise<Blob> | undefined;
/** An open database would keep its process alive, so a spare one does not wait for ever. */
const SPARE_LIFE = 5 * SECOND;
const spares = new Map<PGlite, NodeJS.Timeout>();

/** Loading takes a second or two, so a closed database is emptied for the process's next test. */
async function borrowEmbedded(): Promise<Database> {
  snapshot ??= loadSnapshot();
  const [client = await PGlite.create({ loadDataDir: await snapshot })] = spares.keys();
  clearTimeout(spares.get(client));
  spares.delete(client);
  const database = await databaseOn(client);
  let isReturned = false;
  async function close(): Promise<void> {
    if (isReturned) return;
    isReturned = true;
    await database.transaction((tx) => tx.execute(EMPTY_EVERYTHING));
    const expire = (): unknown => spares.delete(client) && client.close();
    spares.set(client, setTimeout(expire, SPARE_LIFE));
  }
  return { ...database, close };
}

/**
 * A database that vanishes on closing: in memory, or on `TEST_DATABASE_URL`'s server. It is empty,
 * unless there is an SQL `dump` to restore before the migrations run.
 */
export async function openTestDatabase(dump?: string): Promise<Database & { url?: string }> {
  const adminUrl = process.env.TEST_DATABASE_URL;
  if (adminUrl) {
    const { url, drop } = await createPostgresDatabase(adminUrl);
    if (dump) await runAsAdmin(url, dump);
    const database = await openPostgres(url, 10);
    return { ...database, url, close: () => database.close().then(drop) };
  }
  if (dump) {
    const client = await PGlite.create();
    await client.exec(dump);
    return databaseOn(client);
  }
  return borrowEmbedded();
}
