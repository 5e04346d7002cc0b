import { createHmac } from 'node:crypto';
import { ensureMarker } from '../../platform/markers.ts';
import { newToken } from '../../platform/secrets.ts';
import type { Work } from '../../platform/work.ts';

export type KeyedHash = (text: string) => string;

/**
 * The hash for what is guessable. Phone numbers and codes are few enough to try them all, so
 * production keeps the key out of the database.
 */
export async function keyedHashOf({ db, config }: Pick<Work, 'db' | 'config'>): Promise<KeyedHash> {
  const key = config.secret ?? (await ensureMarker(db, 'demo_secret', newToken()));
  return (text) => createHmac('sha256', key).update(text).digest('base64url');
}
