/** What takes the place of a gateway that the operator has not set up. */
import { Refusal } from '@hantar/core';
import { GatewayFailure, type Bank, type CardProcessor, type Gateway } from './gateway.ts';

/** A rejection passes to support any refund that is owed from when the gateway was set up. */
const reject = (): Promise<never> => Promise.reject(new GatewayFailure(true));

export function refuseMethod(): never {
  throw new Refusal('invalid', 'This way of paying is not offered.');
}

const NO_GATEWAY: Gateway = {
  createPayout: reject,
  getPayout: reject,
  listPayouts: reject,
  readNotice: refuseMethod,
};

export const NO_PROCESSOR: CardProcessor = {
  ...NO_GATEWAY,
  createIntent: reject,
  getIntent: reject,
  cancelIntent: reject,
  sheetFor: refuseMethod,
  createCardSetup: refuseMethod,
  listCards: () => Promise.resolve([]),
  removeCard: () => Promise.resolve(),
  forgetCustomer: () => Promise.resolve(),
};

export const NO_BANK: Bank = {
  ...NO_GATEWAY,
  codeFor: refuseMethod,
  readStatement: (cursor) => Promise.resolve({ credits: [], cursor }),
};
