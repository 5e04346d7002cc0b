import { existsSync, readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import type { Environment } from '../platform/config.ts';

export const SETTINGS_FILE = 'hantar.env';

/** Fills in, from the file if there is one, what the environment leaves unset. */
export function applySettingsFile(environment: Environment, file = SETTINGS_FILE): void {
  if (!existsSync(file)) return;
  const settings: Environment = { ...parseEnv(new TextDecoder().decode(readFileSync(file))) };
  for (const [name, value] of Object.entries(settings)) environment[name] ||= value;
}
