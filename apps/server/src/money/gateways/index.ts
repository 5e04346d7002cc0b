import type { PaymentMethod } from '@hantar/core';
import type { Services } from '../../platform/services.ts';
import { NO_BANK, NO_PROCESSOR, refuseMethod } from './absent.ts';
import type { Gateways } from './gateway.ts';

declare module '../../platform/services.ts' {
  interface Services {
    /** Those that are set up. */
    gateways: Partial<Gateways>;
  }
}

export function gatewaysOf({ gateways }: Services): Gateways {
  return { processor: gateways.processor ?? NO_PROCESSOR, bank: gateways.bank ?? NO_BANK };
}

export function requireOffered({ gateways }: Services, method: PaymentMethod): void {
  if (!gateways[method === 'paynow' ? 'bank' : 'processor']) refuseMethod();
}
