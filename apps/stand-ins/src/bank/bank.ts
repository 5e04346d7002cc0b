import { bankApi, DONE, Refusal, sgqrChecksum, type Credit } from '@hantar/core';
import { payerApi } from '@hantar/core/test-payer';
import { idForKey, newId } from '../gateway/ids.ts';
import type { Journal } from '../gateway/journal.ts';
import { Payouts } from '../gateway/payouts.ts';
import type { GatewayService } from '../gateway/service.ts';

const PAGE_SIZE = 100;

/** The value under a tag of an SGQR payload, or of one of its nested fields. */
function fieldOf(text: string, tag: string): string {
  if (!/^\d{4}/.test(text)) throw new Refusal('invalid', 'That is not a PayNow code.');
  const end = 4 + Number(text.slice(2, 4));
  return text.startsWith(tag) ? text.slice(4, end) : fieldOf(text.slice(end), tag);
}

/** The operator's bank, and the payer's app too. Like many real ones, it ignores a code's expiry. */
export class Bank {
  readonly payouts: Payouts;
  readonly #service: GatewayService;
  readonly #credits: Journal<Credit>;

  constructor(service: GatewayService) {
    this.#service = service;
    this.#credits = service.openJournal('credits');
    this.payouts = new Payouts(service, (id) => this.#credits.get(id));

    service.handle(bankApi.statement, ({ query }) => {
      const start = Number(query.cursor);
      const credits = this.charges.slice(start, start + PAGE_SIZE);
      return { credits, cursor: String(start + credits.length) };
    });

    service.handlePayer(payerApi.scanQr, ({ body: { payload } }) => {
      if (sgqrChecksum(payload.slice(0, -4)) !== payload.slice(-4)) {
        throw new Refusal('invalid', 'The code’s checksum is wrong.');
      }
      const amountCents = Math.round(Number(fieldOf(payload, '54')) * 100);
      this.credit(fieldOf(fieldOf(payload, '62'), '01'), amountCents);
      return DONE;
    });
  }

  get charges(): Credit[] {
    return this.#credits.values();
  }

  /** The same sum with the same reference is the same transfer, whose notice is sent again. */
  credit(reference: string, amountCents: number): void {
    const id = idForKey('cr', `${reference}:${amountCents}`);
    const credit = this.#credits.set(id, { id, reference, amountCents, currency: 'SGD' });
    this.#service.webhooks.send({ id: newId('evt'), type: 'credit', credit });
  }

  reject(reference: string): void {
    this.#service.webhooks.send({ id: newId('evt'), type: 'credit_failed', reference });
  }
}
