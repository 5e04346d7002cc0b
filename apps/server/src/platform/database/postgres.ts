import { SECOND } from '@hantar/core';
import { DrizzleQueryError, sql } from 'drizzle-orm';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import { StartupError } from '../startup-error.ts';
import {
  DRIZZLE_OPTIONS,
  MIGRATIONS,
  valueOf,
  type Database,
  type Db,
  type Unawaited,
} from './database.ts';
import { isOutage } from './outage.ts';
import { withUnawaited } from './unawaited.ts';

/** Covers the wait for a turn in the pool too. */
const CONNECTING = { connectionTimeoutMillis: 5 * SECOND, keepAlive: true };

/** Kept by the driver, for a database that has stopped answering. */
const ANSWER_LIMIT = { query_timeout: 12 * SECOND };

/**
 * The second frees the locks of a process that has frozen or been cut off. They are statements
 * because a pooler refuses them as start-up parameters.
 */
const SET_TIME_LIMITS = `set statement_timeout = '10s'; set idle_in_transaction_session_timeout = '30s'`;

/**
 * A dump is restored into new tables, perhaps of another cluster, and a copy made by template is a
 * new database. Recovering from an archive, or promoting a standby, starts a new timeline, which
 * opens the names of the log's files. A restart, a crash or a minor upgrade changes none of these.
 */
const IDENTITY = sql`concat_ws(
  ':',
  (select system_identifier from pg_control_system()),
  (select oid from pg_database where datname = current_database()),
  'markers'::regclass::oid,
  left(pg_walfile_name(pg_current_wal_lsn()), 8)
)`;

/** A broken connection fails its query by itself, and unheard it would also end the process. */
const ignore = (): void => undefined;

/** A connection outside the pool, which `name` labels in `pg_stat_activity`. */
export async function connect(
  url: string,
  name: string,
  limits: Partial<typeof ANSWER_LIMIT> = ANSWER_LIMIT,
): Promise<pg.Client> {
  const options = { connectionString: url, application_name: name, ...CONNECTING, ...limits };
  const client = new pg.Client(options).on('error', ignore);
  await client.connect();
  return client;
}

/** Servers that start together take turns, and all but the first find nothing to do. */
async function migrateOnce(url: string): Promise<void> {
  const client = await connect(url, 'hantar migrations', {}).catch(
    (error: NodeJS.ErrnoException) => {
      throw new StartupError(
        `Cannot open the database at DATABASE_URL: ${error.message || error.code}`,
      );
    },
  );
  try {
    await client.query("select pg_advisory_lock(hashtext('hantar.migrations'))");
    await migrate(drizzle(client), MIGRATIONS);
  } finally {
    await client.end();
  }
}

/** All that is sent before this process next waits goes out as one packet. */
function gather({ connection: { stream } }: pg.PoolClient): void {
  stream.cork();
  process.nextTick(() => stream.uncork());
}

/** Throws a failure of the driver's as Drizzle would, which is how an outage is known. */
function failing(statement: string): (cause: Error) => never {
  return (cause) => {
    throw new DrizzleQueryError(statement, [], cause);
  };
}

export async function openPostgres(url: string, poolSize: number): Promise<Database> {
  await migrateOnce(url);
  const options = { connectionString: url, application_name: 'hantar', max: poolSize };
  const pool = new pg.Pool({
    ...options,
    ...CONNECTING,
    ...ANSWER_LIMIT,
    pipeline: true,
    // eslint-disable-next-line @typescript-eslint/no-misused-promises -- the pool awaits it, whatever its types say
    onConnect: (client) => client.query(SET_TIME_LIMITS),
  });
  pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));

  // A connection keeps its handle, and with it the queries that have been prepared on it.
  const handles = new WeakMap<pg.PoolClient, Db>();

  /** BEGIN travels with the first statement, and COMMIT with those that were not awaited. */
  async function transaction<T>(run: (tx: Db, unawaited: Unawaited) => Promise<T>): Promise<T> {
    const client = await pool.connect().catch(failing('begin'));
    const db = handles.get(client) ?? drizzle(client, DRIZZLE_OPTIONS);
    handles.set(client, db);
    let isBroken = false;
    try {
      return await withUnawaited(async (unawaited) => {
        gather(client);
        // Nothing more may run on a connection that is not in its transaction.
        client.query('begin').catch(() => client.connection.stream.destroy());
        const result = await run(db, (send) => {
          gather(client);
          unawaited(send);
        });
        await client.query('commit').catch(failing('commit'));
        return result;
      });
    } catch (error) {
      isBroken = isOutage(error);
      if (!isBroken) await client.query('rollback').catch(() => (isBroken = true));
      throw error;
    } finally {
      client.release(isBroken);
    }
  }

  const db = drizzle(pool, DRIZZLE_OPTIONS);
  return {
    db,
    transaction,
    identify: () => valueOf(db, IDENTITY),
    async whyUnwritable() {
      const isReadOnly =
        (await valueOf(db, sql`current_setting('transaction_read_only')`)) === 'on';
      return isReadOnly ? 'The database is read-only: a standby, or out of room.' : undefined;
    },
    close: () => pool.end(),
  };
}
