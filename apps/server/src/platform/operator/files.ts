import { readFileSync } from 'node:fs';
import { rateCardSchema, SAMPLE_RATE_CARD, type RateCard } from '@hantar/core';
import { LineCounter, parseDocument, visit } from 'yaml';
import { z } from 'zod';
import { StartupError } from '../startup-error.ts';
import { operatorSchema, type Operator } from './operator.ts';
import { SAMPLE_OPERATOR } from './sample.ts';

interface FileKind<T> {
  setting: string;
  noun: string;
  format: string;
  parse: (text: string) => unknown;
  schema: z.ZodType<T>;
}

/** The file's content, or what is wrong with it. */
function load<T extends object>(file: string, kind: FileKind<T>): T | string {
  let content: unknown;
  try {
    content = kind.parse(new TextDecoder('utf-8', { fatal: true }).decode(readFileSync(file)));
  } catch (cause) {
    const reason = cause instanceof Error ? cause.message : String(cause);
    return `${kind.setting}: ${file} cannot be read as ${kind.format}.\n${reason}`;
  }
  const parsed = kind.schema.safeParse(content);
  if (parsed.success) return parsed.data;
  return `${kind.setting}: ${file} is not a valid ${kind.noun}.\n${z.prettifyError(parsed.error)}`;
}

/** To YAML, the unit in an address begins a comment. */
const UNIT_AS_COMMENT = /^[ \t]*(# ?[a-z]?\d.*)/i;

/** Every value is text, and one that is blank, `null` or `~` is left out. */
function parseYaml(text: string): unknown {
  const lineCounter = new LineCounter();
  const document = parseDocument(text, { schema: 'failsafe', customTags: ['null'], lineCounter });
  if (document.errors[0]) throw document.errors[0];
  visit(document, {
    Scalar(_, { type, value, range }) {
      const end = range?.[1] ?? 0;
      const lost = UNIT_AS_COMMENT.exec(text.slice(end))?.[1];
      if (!lost || type !== 'PLAIN' || /^\d+$/.test(String(value))) return;
      const { line } = lineCounter.linePos(end);
      throw new Error(`Line ${line} would lose "${lost}" as a comment. Put its text in quotes.`);
    },
  });
  return document.toJS({ reviver: (_, value) => value || undefined }) ?? {};
}

const RATE_CARD: FileKind<RateCard> = {
  setting: 'RATE_CARD',
  noun: 'rate card',
  format: 'JSON',
  parse: JSON.parse,
  schema: rateCardSchema,
};

const OPERATOR: FileKind<Operator> = {
  setting: 'OPERATOR_FILE',
  noun: 'operator’s file',
  format: 'YAML',
  parse: parseYaml,
  schema: operatorSchema,
};

/** A sample serves for a file that is not named. Throws a `StartupError` with the faults of both. */
export function loadOperatorFiles(files: { RATE_CARD?: string; OPERATOR_FILE?: string }): {
  rateCard: RateCard;
  operator: Operator;
} {
  const rateCard = files.RATE_CARD ? load(files.RATE_CARD, RATE_CARD) : SAMPLE_RATE_CARD;
  const operator = files.OPERATOR_FILE ? load(files.OPERATOR_FILE, OPERATOR) : SAMPLE_OPERATOR;
  if (typeof rateCard !== 'string' && typeof operator !== 'string') return { rateCard, operator };
  throw new StartupError(
    [rateCard, operator].filter((each) => typeof each === 'string').join('\n'),
  );
}
