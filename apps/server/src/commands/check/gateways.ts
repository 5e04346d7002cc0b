import { randomUUID } from 'node:crypto';
import { countOf } from '@hantar/core';
import { bankCases, processorCases, type Cases } from '../../money/gateways/conformance.ts';
import type { Bank, CardProcessor, Gateways } from '../../money/gateways/gateway.ts';
import { scanCode, submitCard } from '../../money/gateways/test-payer.ts';
import type { Config } from '../../platform/config.ts';
import { advising, reasonOf, type Trial } from './trial.ts';

/** Asks for a page on which a customer who does not exist could save a card. No money moves. */
export async function tryProcessor(
  processor: CardProcessor | undefined,
  { payments }: Config,
): Promise<string> {
  if (!processor) return 'Not set up, so the app offers no cards or wallets.';
  const nobody = randomUUID();
  const { pageUrl } = await processor
    .createCardSetup(nobody)
    .catch(advising('Check PROCESSOR_URL and PROCESSOR_KEY.'));
  await processor.forgetCustomer(nobody);
  if (pageUrl) return `Customers pay at ${new URL(pageUrl).origin}.`;
  if (payments.PROCESSOR_SHEET_URL) return 'It has no page, so only your own sheet can take cards.';
  throw new Error('The bridge gives no pageUrl, so the app has no payment page to open.');
}

export async function tryBank(bank: Bank | undefined, { payments }: Config): Promise<string> {
  if (!bank) return 'Not set up, so the app does not offer it.';
  await bank.readStatement('').catch(advising('Check BANK_URL and BANK_KEY.'));
  return `The statement can be read. Codes pay UEN ${payments.PAYNOW_UEN}.`;
}

async function runCases(cases: Cases): Promise<string> {
  const failures: string[] = [];
  for (const [name, run] of Object.entries(cases)) {
    await run().catch((error: unknown) =>
      failures.push(`Expected that ${name}.\n${reasonOf(error).trim()}`),
    );
  }
  if (failures.length > 0) throw new Error(failures.join('\n\n'));
  return `It passes ${countOf(Object.keys(cases).length, 'case')}.`;
}

export function conformanceTrials(
  { processor, bank }: Partial<Gateways>,
  { payments }: Config,
  now: Date,
): Record<string, Trial> {
  const scan = (payload: string): Promise<void> => scanCode(payments.BANK_URL ?? '', payload);
  return {
    ...(processor && { 'Card bridge': () => runCases(processorCases(processor, submitCard)) }),
    ...(bank && { 'Bank bridge': () => runCases(bankCases(bank, scan, now)) }),
  };
}
