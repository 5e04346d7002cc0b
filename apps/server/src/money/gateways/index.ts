import type { Services } from '../../platform/services.ts';
import { requirePaymentSettings } from '../payments/settings.ts';
import type { Bank, CardProcessor } from './gateway.ts';
import { httpBank, httpProcessor } from './http.ts';

/** The one place that chooses adapters. */
export function gatewaysOf({ config, log }: Services): { processor: CardProcessor; bank: Bank } {
  const settings = requirePaymentSettings(config.payments);
  const shared = { log, timeout: settings.GATEWAY_TIMEOUT_MS };
  return {
    processor: httpProcessor(
      {
        ...shared,
        url: settings.PROCESSOR_URL,
        key: settings.PROCESSOR_KEY,
        webhookSecret: settings.PROCESSOR_WEBHOOK_SECRET,
      },
      settings.PROCESSOR_SHEET_URL,
    ),
    bank: httpBank({
      ...shared,
      url: settings.BANK_URL,
      key: settings.BANK_KEY,
      webhookSecret: settings.BANK_WEBHOOK_SECRET,
    }),
  };
}
