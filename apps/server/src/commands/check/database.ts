import { and, isNotNull, isNull } from 'drizzle-orm';
import { drizzle } from 'drizzle-orm/node-postgres';
import type pg from 'pg';
import { users } from '../../customers/accounts/tables.ts';
import { whyClockIsWrong } from '../../platform/clock-check.ts';
import type { Clock } from '../../platform/clock.ts';
import type { Config } from '../../platform/config.ts';
import { DRIZZLE_OPTIONS, onlyRow } from '../../platform/database/database.ts';
import { connect } from '../../platform/database/postgres.ts';
import { requireSameInstallation } from '../../platform/installation.ts';
import { advising } from './trial.ts';

const OLDEST_VERSION = 15;

interface Facts {
  version: number;
  encoding: string;
  isWritable: boolean;
  isUsed: boolean;
}

const FACTS = `select
  current_setting('server_version_num')::int / 10000 as version,
  current_setting('server_encoding') as encoding,
  current_setting('transaction_read_only') = 'off'
    and has_database_privilege(current_database(), 'create')
    and has_schema_privilege(current_schema(), 'create') as "isWritable",
  to_regclass('markers') is not null as "isUsed"`;

/** Nothing is migrated or committed, so a new release can check the database of a running one. */
async function look<T>(
  { databaseUrl = '' }: Config,
  at: (client: pg.Client) => Promise<T>,
): Promise<T> {
  const client = await connect(databaseUrl, 'hantar check').catch(advising('Check DATABASE_URL.'));
  try {
    await client.query('begin');
    return await at(client);
  } finally {
    await client.end();
  }
}

export function tryDatabase(config: Config): Promise<string> {
  return look(config, async (client) => {
    const { version, encoding, isWritable, isUsed } = onlyRow(
      (await client.query<Facts>(FACTS)).rows,
    );
    if (version < OLDEST_VERSION)
      throw new Error(`It is PostgreSQL ${version}. Use ${OLDEST_VERSION} or later.`);
    if (encoding !== 'UTF8') throw new Error(`Its encoding is ${encoding}. Create it as UTF8.`);
    if (!isWritable)
      throw new Error(
        'This user cannot create tables. Connect to the primary, as the database’s owner.',
      );
    if (isUsed) await requireSameInstallation(drizzle(client, DRIZZLE_OPTIONS), config);
    return `PostgreSQL ${version}, ${isUsed ? 'in use' : 'ready for the first start'}.`;
  });
}

export function countPhoneOnlyAccounts(config: Config): Promise<number> {
  return look(config, (client) =>
    drizzle(client, DRIZZLE_OPTIONS).$count(
      users,
      and(isNull(users.email), isNotNull(users.phone)),
    ),
  );
}

export async function tryClock(config: Config, clock: Clock): Promise<string> {
  const trouble = await look(config, (client) => whyClockIsWrong(drizzle(client), clock));
  if (trouble) throw new Error(trouble);
  return 'It agrees with the database’s.';
}
