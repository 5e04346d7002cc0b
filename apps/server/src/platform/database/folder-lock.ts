import { closeSync, mkdirSync, openSync } from 'node:fs';
import { join } from 'node:path';
import { tryLock } from 'fs-native-extensions';
import { StartupError } from '../startup-error.ts';

/**
 * Claims a data folder, and returns the function that releases it. Two embedded databases on one
 * folder lose writes silently. The system drops the lock when the process dies, however it dies.
 */
export function lockFolder(folder: string): () => void {
  mkdirSync(folder, { recursive: true, mode: 0o700 });
  const file = openSync(join(folder, 'lock'), 'a+');
  if (tryLock(file)) return () => closeSync(file);
  closeSync(file);
  throw new StartupError(
    `Another copy of Hantar is using ${folder}. Stop it, or set DATA_DIR to another folder.`,
  );
}
