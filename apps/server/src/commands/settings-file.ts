import { existsSync, readFileSync } from 'node:fs';
import { parse } from 'dotenv';
import type { Environment } from '../platform/config.ts';

export const SETTINGS_FILE = 'hantar.env';

/**
 * Fills in, from the file if there is one, what the environment leaves unset. It throws if the file
 * cannot be read, since the demo would otherwise start in production's place.
 */
export function applySettingsFile(environment: Environment, file = SETTINGS_FILE): void {
  if (!existsSync(file)) return;
  // Node's own `parseEnv` loses the setting that follows a line of spaces.
  const settings = parse(new TextDecoder('utf-8', { fatal: true }).decode(readFileSync(file)));
  for (const [name, value] of Object.entries(settings)) environment[name] ||= value;
}
