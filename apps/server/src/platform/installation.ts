/** What a database remembers of the settings that it was first used with. */
import { createHmac } from 'node:crypto';
import type { Config } from './config.ts';
import type { Db } from './database/database.ts';
import { ensureMarker, setMarker } from './markers.ts';
import { StartupError } from './startup-error.ts';

const SECRET_MARKER = 'secret_code';

async function requireSameMode(db: Db, { mode }: Config): Promise<void> {
  const createdIn = await ensureMarker(db, 'mode', mode);
  if (createdIn === mode) return;
  throw new StartupError(`This is a ${createdIn} database, and cannot be opened in ${mode} mode.`);
}

/** Tells secrets apart, and is too short to give one away. */
function codeOf(secret = ''): string {
  return createHmac('sha256', secret).update(SECRET_MARKER).digest('hex').slice(0, 8);
}

async function requireSameSecret(db: Db, { secret, replaceSecret }: Config): Promise<void> {
  const known = await ensureMarker(db, SECRET_MARKER, codeOf(secret));
  if (known === codeOf(secret)) return;
  if (known === replaceSecret) return setMarker(db, SECRET_MARKER, codeOf(secret));
  throw new StartupError(
    `SECRET is not the one that this database was used with. Put that one back, or change it on purpose by starting once with REPLACE_SECRET=${known}.\nA change voids live sign-in codes, and lets past members earn a referral reward or a birthday bonus again.`,
  );
}

/** Throws a `StartupError` if the database belongs with another mode or another `SECRET`. */
export async function requireSameInstallation(db: Db, config: Config): Promise<void> {
  await requireSameMode(db, config);
  await requireSameSecret(db, config);
}
