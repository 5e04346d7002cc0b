import { parseArgs } from 'node:util';
import { emailField, mobileField } from '@hantar/core';
import { z } from 'zod';
import { checkInstallation, type CheckOptions } from './index.ts';
import { reasonOf } from './trial.ts';

const USAGE = `Usage: hantar check [OPTIONS]

Tries the settings, database, clock, map, mail, SMS and gateways that production would use.

  --mail-to ADDRESS   Also send a test mail.
  --sms-to NUMBER     Also send a test text.
  --conformance       Also make test payments and refunds. The bridges must be in test mode.`;

const FLAGS = {
  'mail-to': { type: 'string' },
  'sms-to': { type: 'string' },
  conformance: { type: 'boolean' },
  help: { type: 'boolean', short: 'h' },
} as const;

const recipientsSchema = z.object({ 'mail-to': emailField, 'sms-to': mobileField }).partial();

const MARKS = { ok: 'ok  ', warn: 'WARN', mend: 'MEND' };
const TEXT_COLUMN = 19;

function readOptions(args: string[]): CheckOptions & { help?: boolean } {
  const { values } = parseArgs({ args, options: FLAGS });
  const { data, error } = recipientsSchema.safeParse(values);
  if (error) throw new Error(z.prettifyError(error));
  return { ...values, mailTo: data['mail-to'], smsTo: data['sms-to'] };
}

/** Resolves to the exit code. */
export async function checkCommand(args: string[]): Promise<number> {
  let options;
  try {
    options = readOptions(args);
  } catch (error) {
    console.error(`${reasonOf(error)}\n\n${USAGE}`);
    return 2;
  }
  if (options.help) {
    console.log(USAGE);
    return 0;
  }

  let isReady = true;
  for await (const { subject, verdict, text } of checkInstallation(process.env, options)) {
    const label = `${MARKS[verdict]}  ${subject}`.padEnd(TEXT_COLUMN);
    console.log(label + text.replaceAll('\n', `\n${' '.repeat(TEXT_COLUMN)}`));
    isReady &&= verdict !== 'mend';
  }
  console.log(isReady ? '\nAll is ready.' : '\nMend these, and check again.');
  return isReady ? 0 : 1;
}
