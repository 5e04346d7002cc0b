import { readFileSync } from 'node:fs';
import { rateCardSchema, type RateCard } from '@hantar/core';
import { parse as parseYaml } from 'yaml';
import { z } from 'zod';
import { StartupError } from '../startup-error.ts';
import { operatorSchema, type Operator } from './operator.ts';

interface FileKind<T> {
  setting: string;
  noun: string;
  format: string;
  parse(text: string): unknown;
  schema: z.ZodType<T>;
}

function load<T>(file: string, kind: FileKind<T>): T {
  let content: unknown;
  try {
    content = kind.parse(new TextDecoder('utf-8', { fatal: true }).decode(readFileSync(file)));
  } catch (cause) {
    const reason = cause instanceof Error ? cause.message : String(cause);
    throw new StartupError(`${kind.setting}: ${file} cannot be read as ${kind.format}.\n${reason}`);
  }
  const parsed = kind.schema.safeParse(content);
  if (parsed.success) return parsed.data;
  throw new StartupError(
    `${kind.setting}: ${file} is not a valid ${kind.noun}.\n${z.prettifyError(parsed.error)}`,
  );
}

export function loadRateCard(file: string): RateCard {
  return load(file, {
    setting: 'RATE_CARD',
    noun: 'rate card',
    format: 'JSON',
    parse: JSON.parse,
    schema: rateCardSchema,
  });
}

const withoutBlanks = (_: unknown, value: unknown): unknown => (value === '' ? undefined : value);

export function loadOperator(file: string): Operator {
  return load(file, {
    setting: 'OPERATOR_FILE',
    noun: 'operator’s file',
    format: 'YAML',
    parse: (text): unknown => parseYaml(text, withoutBlanks, { schema: 'failsafe' }),
    schema: operatorSchema,
  });
}
