import type { Config } from '../config.ts';
import type { Database } from './database.ts';
import { openEmbedded } from './embedded.ts';
import { openPostgres } from './postgres.ts';

/** Opens and migrates PostgreSQL if there is a `DATABASE_URL`, and otherwise the embedded database. */
export function openDatabase({ databaseUrl, poolSize, dataDir }: Config): Promise<Database> {
  return databaseUrl ? openPostgres(databaseUrl, poolSize) : openEmbedded(dataDir);
}
