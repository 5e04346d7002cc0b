/** What the server relies on from a processor and a bank, as cases to run against their test modes. */
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { HOUR, type Credit, type Intent, type SheetSession } from '@hantar/core';
import { TEST_CARDS } from '@hantar/core/test-payer';
import { newCode } from '../../platform/secrets.ts';
import type { Bank, CardProcessor, Gateway, IntentRequest } from './gateway.ts';

/** By name. Each throws if the gateway fails it. */
export type Cases = Record<string, () => Promise<void>>;

/** Does what the processor's page does when a customer submits a card. */
type SubmitCard = (session: SheetSession, number: string, save: boolean) => Promise<unknown>;

const CENTS = 1650;
const REJECTED = { isRejection: true };

function newRequest(): IntentRequest {
  const id = randomUUID();
  const charge = { amountCents: CENTS, currency: 'SGD', method: 'card' } as const;
  return { ...charge, key: id, reference: id, customerId: randomUUID() };
}

function payoutCases(gateway: Gateway, charge: () => Promise<{ id: string }>): Cases {
  return {
    async 'a key makes one payout, which is listed, and payouts never exceed the charge'() {
      const { id: chargeId } = await charge();
      const request = { key: randomUUID(), reference: randomUUID(), chargeId, amountCents: 1000 };
      const { id } = await gateway.createPayout(request);
      assert.equal((await gateway.createPayout(request)).id, id);
      assert.notEqual((await gateway.getPayout(id)).status, 'failed');
      const listed = await gateway.listPayouts(chargeId);
      assert.deepEqual(
        listed.map((payout) => [payout.id, payout.reference, payout.amountCents]),
        [[id, request.reference, 1000]],
      );
      const excess = { ...request, key: randomUUID(), amountCents: CENTS - 999 };
      await assert.rejects(gateway.createPayout(excess), REJECTED);
    },
  };
}

export function processorCases(processor: CardProcessor, submitCard: SubmitCard): Cases {
  const open = (): Promise<Intent> => processor.createIntent(newRequest());

  async function submit(intent: Intent, number: string = TEST_CARDS.succeeds): Promise<Intent> {
    await submitCard(processor.sheetFor(intent), number, false);
    return processor.getIntent(intent.id);
  }

  return {
    async 'a key makes one intent, and cannot be used for another amount'() {
      const request = newRequest();
      const { id, reference, status } = await processor.createIntent(request);
      assert.deepEqual([reference, status], [request.reference, 'open']);
      assert.equal((await processor.createIntent(request)).id, id);
      await assert.rejects(
        processor.createIntent({ ...request, amountCents: CENTS + 1 }),
        REJECTED,
      );
    },

    async 'a processor with a page for saving cards has one for each open intent'() {
      const setup = await processor.createCardSetup(randomUUID());
      const created = await open();
      for (const intent of [created, await processor.getIntent(created.id)]) {
        assert.ok(intent.pageUrl ?? !setup.pageUrl, 'The intent has no pageUrl.');
      }
    },

    async 'a decline names its reason, and the intent can still succeed'() {
      const declined = await submit(await open(), TEST_CARDS.insufficientFunds);
      assert.deepEqual([declined.status, declined.decline], ['open', 'insufficient_funds']);
      const { status, amountCents, currency, card } = await submit(declined);
      assert.deepEqual([status, amountCents, currency], ['succeeded', CENTS, 'SGD']);
      assert.deepEqual(card, { brand: 'Visa', last4: '4242' });
    },

    async 'a card that needs 3-D Secure is not charged without it'() {
      assert.equal((await submit(await open(), TEST_CARDS.challenged)).status, 'open');
    },

    async 'of cancelling and paying, the first wins, and cancelling can be repeated'() {
      const cancelled = await open();
      await processor.cancelIntent(cancelled.id);
      await submit(cancelled);
      assert.equal((await processor.cancelIntent(cancelled.id)).status, 'cancelled');
      const paid = await submit(await open());
      assert.equal((await processor.cancelIntent(paid.id)).status, 'succeeded');
    },

    async 'cards are saved, removed by their owner only, and forgotten'() {
      const owner = randomUUID();
      for (const number of [TEST_CARDS.succeeds, TEST_CARDS.mastercard]) {
        await submitCard(await processor.createCardSetup(owner), number, true);
      }
      const cards = await processor.listCards(owner);
      assert.deepEqual(
        cards.map(({ last4 }) => last4),
        ['4444', '4242'],
      );
      for (const { id, last4 } of cards) {
        await processor.removeCard(last4 === '4444' ? owner : randomUUID(), id);
      }
      assert.deepEqual(await processor.listCards(owner), cards.slice(1));
      await processor.forgetCustomer(owner);
      assert.deepEqual(await processor.listCards(owner), []);
    },

    ...payoutCases(processor, async () => submit(await open())),
  };
}

/** `scanCode` does what a payer's bank app does. */
export function bankCases(
  bank: Bank,
  scanCode: (payload: string) => Promise<unknown>,
  now: Date,
): Cases {
  async function transfer(): Promise<Credit> {
    const reference = newCode() + newCode();
    const expiresAt = new Date(now.getTime() + HOUR).toISOString();
    await scanCode(bank.codeFor({ reference, amountCents: CENTS, expiresAt }).payload);

    const seen = new Map<string, Credit>();
    let page = await bank.readStatement('');
    while (page.credits.length > 0) {
      for (const credit of page.credits) {
        assert.ok(!seen.has(credit.id), 'The statement repeats a credit after its cursor.');
        seen.set(credit.id, credit);
      }
      page = await bank.readStatement(page.cursor);
    }
    const credit = [...seen.values()].find((each) => each.reference === reference);
    assert.ok(credit, 'The statement has no credit with the code’s reference.');
    return credit;
  }

  return {
    async 'a paid code is on the statement once, with its reference and amount'() {
      const { amountCents, currency } = await transfer();
      assert.deepEqual([amountCents, currency], [CENTS, 'SGD']);
    },
    ...payoutCases(bank, transfer),
  };
}
