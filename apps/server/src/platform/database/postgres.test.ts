import { linkTo, PGBOUNCER, startPgBouncer } from '@hantar/testing';
import { sql } from 'drizzle-orm';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { pino } from 'pino';
import { expect, onTestFinished, test } from 'vitest';
import { createPostgresDatabase } from '../../testing/index.ts';
import { PostgresBus } from '../postgres-bus.ts';
import { MIGRATIONS } from './database.ts';
import { isOutage } from './outage.ts';
import { openPostgres } from './postgres.ts';

const POOL_SIZE = 2;

async function newDatabaseUrl() {
  const { url, drop } = await createPostgresDatabase(process.env.TEST_DATABASE_URL!);
  onTestFinished(drop);
  return url;
}

async function open(url: string) {
  const database = await openPostgres(url, POOL_SIZE);
  onTestFinished(database.close);
  return database;
}

test('servers that start together apply each migration once', async () => {
  const url = await newDatabaseUrl();
  const [{ db }] = await Promise.all([open(url), open(url), open(url), open(url)]);
  expect(await db.$count(sql`drizzle.__drizzle_migrations`)).toBe(
    readMigrationFiles(MIGRATIONS).length,
  );
});

test('broken connections are outages, and never use up the pool', async () => {
  const link = await linkTo(await newDatabaseUrl());
  onTestFinished(link.close);
  const { db, transaction } = await open(link.url);
  const work = () => transaction((tx) => tx.execute('select 1'));

  for (let outages = 0; outages <= POOL_SIZE; outages++) {
    await work();
    link.cut();
    await expect(work(), 'at BEGIN').rejects.toSatisfy(isOutage);
    await expect(work(), 'on connecting').rejects.toSatisfy(isOutage);
    await expect(db.execute('select 1'), 'in a lone query').rejects.toSatisfy(isOutage);
    link.mend();
    const ended = transaction((tx) => tx.execute('select pg_terminate_backend(pg_backend_pid())'));
    await expect(ended, 'midway').rejects.toSatisfy(isOutage);
  }
  await work();
});

test('a query that runs out of time is an outage, and a wrong one is not', async () => {
  const { db, transaction } = await open(await newDatabaseUrl());
  const slow = transaction(async (tx) => {
    await tx.execute('set local statement_timeout = 1');
    await tx.execute('select pg_sleep(60)');
  });
  await expect(slow).rejects.toSatisfy(isOutage);
  await expect(db.execute('select 1 / 0')).rejects.not.toSatisfy(isOutage);
});

test('a database that cannot be opened is named, and its password is not', async () => {
  const url = new URL(await newDatabaseUrl());
  url.pathname += '_typo';
  url.password ||= 'hunter2';
  const { name, message } = await openPostgres(url.href, POOL_SIZE).catch((error) => error);
  expect(name).toBe('StartupError');
  expect(message).toMatch(/DATABASE_URL.*_typo" does not exist/);
  expect(message).not.toContain(`:${url.password}@`);
});

test('works through PgBouncer in session mode, with its time limits and signals', async ({
  skip,
}) => {
  skip(!PGBOUNCER, 'PgBouncer is not installed');
  const pooler = await startPgBouncer(await newDatabaseUrl());
  onTestFinished(pooler.close);
  const { transaction } = await open(pooler.url);
  expect(await transaction((tx) => tx.execute('show statement_timeout'))).toMatchObject({
    rows: [{ statement_timeout: '10s' }],
  });

  const log = pino({ level: 'silent' });
  const [near, far] = await Promise.all([1, 2].map(() => PostgresBus.open(pooler.url, log)));
  for (const bus of [near, far]) onTestFinished(() => bus.close());
  const heard = new Promise((resolve) => far.subscribe('gap', resolve));
  near.publish({ kind: 'gap' });
  expect(await heard).toEqual({ kind: 'gap' });
});
