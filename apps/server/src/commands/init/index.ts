import { existsSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { SETTINGS_FILE } from '../settings-file.ts';
import {
  OPERATOR_FILE,
  OPERATOR_TEMPLATE,
  RATE_CARD_FILE,
  RATE_CARD_TEMPLATE,
  settingsTemplate,
} from './templates.ts';

const OWNER_ONLY = 0o600;

/** Writes those of an operator's files that the folder lacks, and says what to do with them. */
export function initFolder(folder: string): string {
  const files = [
    {
      name: SETTINGS_FILE,
      text: settingsTemplate(),
      mode: OWNER_ONLY,
      task: 'It has fresh secrets. Fill in the rest.',
    },
    {
      name: OPERATOR_FILE,
      text: OPERATOR_TEMPLATE,
      task: 'Add your legal name, contacts, terms and privacy notice.',
    },
    {
      name: RATE_CARD_FILE,
      text: RATE_CARD_TEMPLATE,
      task: 'Put in your own prices, and name their version.',
    },
  ];
  const lines = files.map(({ name, text, mode, task }) => {
    if (existsSync(join(folder, name))) return `Kept ${name}, which was already here.`;
    writeFileSync(join(folder, name), text, { mode, flag: 'wx' });
    return `Wrote ${name}. ${task}`;
  });
  return [...lines, 'Then run "hantar check".'].join('\n');
}
