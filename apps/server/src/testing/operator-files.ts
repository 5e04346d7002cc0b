import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { SAMPLE_RATE_CARD } from '@hantar/core';
import { stringify } from 'yaml';
import type { Operator } from '../platform/operator/operator.ts';
import { SAMPLE_OPERATOR } from '../platform/operator/sample.ts';

/** Writes the samples into a folder as an operator's own, and gives the settings that name them. */
export async function writeOperatorFiles(
  folder: string,
  changes: Partial<Operator> = {},
): Promise<{ RATE_CARD: string; OPERATOR_FILE: string }> {
  const RATE_CARD = join(folder, 'rate-card.json');
  const OPERATOR_FILE = join(folder, 'operator.yaml');
  await writeFile(RATE_CARD, JSON.stringify(SAMPLE_RATE_CARD));
  await writeFile(OPERATOR_FILE, stringify({ ...SAMPLE_OPERATOR, ...changes }));
  return { RATE_CARD, OPERATOR_FILE };
}
