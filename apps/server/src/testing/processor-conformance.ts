import { randomUUID } from 'node:crypto';
import type { IncomingHttpHeaders } from 'node:http';
import { HOUR, TEST_CARDS, type Intent, type SheetSession } from '@hantar/core';
import { describe, expect, test } from 'vitest';
import type { CardProcessor, IntentRequest } from '../money/gateways/gateway.ts';
import { after } from '../platform/clock.ts';

export interface Webhook {
  body: string;
  headers: IncomingHttpHeaders;
}

/** An adapter, connected to its processor's test mode. */
export interface ProcessorUnderTest {
  processor: CardProcessor;
  /** Does what the sheet does when a customer submits a card. */
  submitCard(session: SheetSession, number: string, save: boolean): Promise<unknown>;
  /** Every webhook that the processor has sent so far. */
  webhooks: Webhook[];
}

function newRequest(): IntentRequest {
  const id = randomUUID();
  const charge = { amountCents: 1650, currency: 'SGD', method: 'card' } as const;
  return { ...charge, key: id, reference: id, customerId: randomUUID() };
}

/** What the server relies on from any card processor's adapter. */
export function describeProcessor(name: string, connected: () => ProcessorUnderTest): void {
  const processor = (): CardProcessor => connected().processor;

  async function submit(intent: Intent, number: string = TEST_CARDS.succeeds): Promise<Intent> {
    await connected().submitCard(processor().sheetFor(intent), number, false);
    return processor().getIntent(intent.id);
  }

  describe(`${name} conforms as a card processor`, () => {
    test('a key makes one intent, and cannot be used for another amount', async () => {
      const request = newRequest();
      const intent = await processor().createIntent(request);
      expect(intent).toMatchObject({ reference: request.reference, status: 'open' });
      expect((await processor().createIntent(request)).id).toBe(intent.id);
      const changed = processor().createIntent({ ...request, amountCents: 1651 });
      await expect(changed).rejects.toMatchObject({ isRejection: true });
    });

    test('a charge under 50 cents is rejected', async () => {
      const tiny = processor().createIntent({ ...newRequest(), amountCents: 49 });
      await expect(tiny).rejects.toMatchObject({ isRejection: true });
    });

    test('a decline names its reason, and the intent can still succeed', async () => {
      const intent = await processor().createIntent(newRequest());
      const declined = await submit(intent, TEST_CARDS.insufficientFunds);
      expect(declined).toMatchObject({ status: 'open', decline: 'insufficient_funds' });
      const paid = await submit(intent);
      expect(paid).toMatchObject({ status: 'succeeded', amountCents: 1650, currency: 'SGD' });
      expect(paid.card).toEqual({ brand: 'Visa', last4: '4242' });
    });

    test('a card that needs 3-D Secure is not charged without it', async () => {
      const intent = await processor().createIntent(newRequest());
      expect((await submit(intent, TEST_CARDS.challenged)).status).toBe('open');
    });

    test('of cancelling and paying, the first wins, and cancelling can be repeated', async () => {
      const cancelled = await processor().createIntent(newRequest());
      await processor().cancelIntent(cancelled.id);
      await submit(cancelled);
      expect((await processor().cancelIntent(cancelled.id)).status).toBe('cancelled');
      const paid = await submit(await processor().createIntent(newRequest()));
      expect((await processor().cancelIntent(paid.id)).status).toBe('succeeded');
    });

    test('a key makes one payout, and payouts never exceed the charge', async () => {
      const { id: chargeId } = await submit(await processor().createIntent(newRequest()));
      const request = { key: randomUUID(), reference: randomUUID(), chargeId, amountCents: 1000 };
      const { id } = await processor().createPayout(request);
      expect(await processor().createPayout(request)).toMatchObject({ id });
      await expect.poll(async () => (await processor().getPayout(id)).status).toBe('succeeded');
      const excess = processor().createPayout({ ...request, key: randomUUID(), amountCents: 651 });
      await expect(excess).rejects.toMatchObject({ isRejection: true });
    });

    test('a success is announced by a webhook, which is refused if altered or old', async () => {
      const { reference } = await submit(await processor().createIntent(newRequest()));
      const find = (): Webhook | undefined =>
        connected().webhooks.find(({ body }) => body.includes(reference) && /succeeded/.test(body));
      await expect.poll(find).toBeDefined();
      const { body, headers } = find() ?? { body: '', headers: {} };
      const now = new Date();
      expect(processor().readNotice(body, headers, now)).toMatchObject({
        intent: { reference, status: 'succeeded' },
      });
      expect(() => processor().readNotice(`${body} `, headers, now)).toThrow();
      expect(() => processor().readNotice(body, headers, after(now, HOUR))).toThrow();
    });

    test('cards are saved, removed by their owner only, and forgotten', async () => {
      const owner = randomUUID();
      for (const number of [TEST_CARDS.succeeds, TEST_CARDS.mastercard]) {
        await connected().submitCard(await processor().createCardSetup(owner), number, true);
      }
      const cards = await processor().listCards(owner);
      expect(cards.map(({ last4 }) => last4)).toEqual(['4444', '4242']);
      for (const { id, last4 } of cards) {
        await processor().removeCard(last4 === '4444' ? owner : randomUUID(), id);
      }
      expect(await processor().listCards(owner)).toEqual(cards.slice(1));
      await processor().forgetCustomer(owner);
      expect(await processor().listCards(owner)).toEqual([]);
    });
  });
}
