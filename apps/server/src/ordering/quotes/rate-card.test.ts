import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { api, SAMPLE_RATE_CARD } from '@hantar/core';
import { startTestDemo, trip } from '@hantar/testing';
import { afterAll, beforeAll, describe, expect, it, onTestFinished } from 'vitest';
import { readConfig } from '../../platform/config.ts';
import { StartupError } from '../../platform/startup-error.ts';

let folder: string;
let file: string;
beforeAll(async () => {
  folder = await mkdtemp(join(tmpdir(), 'hantar-rates-'));
  file = join(folder, 'rates.json');
});
afterAll(() => rm(folder, { recursive: true }));

function writeCard(change) {
  const card = structuredClone(SAMPLE_RATE_CARD);
  change(card);
  return writeFile(file, JSON.stringify(card));
}

const start = () => readConfig({ RATE_CARD: file });

describe('the rate card file', () => {
  it.each([
    ['vehicles.van.perKmCents', (card) => (card.vehicles.van.perKmCents = 1.5)],
    ['vehicles.car.baseCents', (card) => (card.vehicles.car.baseCents = '800')],
    ['vehicles.mpv.maxSizeCm', (card) => card.vehicles.mpv.maxSizeCm.pop()],
    ['vehicles.lorry', (card) => delete card.vehicles.lorry],
    ['bicycle', (card) => (card.vehicles.bicycle = card.vehicles.car)],
    ['emergencyPercent', (card) => (card.emergencyPercent = -1)],
    ['extraStopsCents', (card) => (card.extraStopsCents = 200)],
  ])('is refused at start, naming %s', async (field, spoil) => {
    await writeCard(spoil);
    expect(start).toThrow(StartupError);
    expect(start).toThrow(field);
  });

  it('is refused when it is missing or is not JSON', async () => {
    expect(() => readConfig({ RATE_CARD: join(folder, 'absent.json') })).toThrow('no such file');
    await writeFile(file, '{ "version": ');
    expect(start).toThrow(`${file} cannot be read as JSON`);
  });

  it('prices new trips after a restart, while quotes and orders keep their prices', async () => {
    await writeCard(() => {});
    const demo = await startTestDemo({ environment: { RATE_CARD: file }, frozenClock: true });
    onTestFinished(() => demo.close());
    const customer = await demo.signUp();
    const quote = await customer.call(api.quotes.create, { body: trip() });
    const order = await customer.book();

    await writeCard((card) => {
      card.version = 'dearer';
      card.vehicles.motorcycle.baseCents += 250;
    });
    await demo.restart();

    const dearer = await customer.book();
    expect(dearer.totalCents).toBe(order.totalCents + 250);
    expect(dearer.price.rateCardVersion).toBe('dearer');
    expect((await demo.call(api.meta.get)).rateCard.version).toBe('dearer');

    const booked = await customer.call(api.orders.create, { body: { quoteId: quote.id } });
    expect(booked.price).toEqual(quote.price);
    expect((await customer.order(order.id)).price).toEqual(order.price);
    for (const held of [booked, order]) {
      const body = { orderId: held.id, method: 'card' };
      expect((await customer.call(api.payments.create, { body })).amountCents).toBe(
        quote.totalCents,
      );
    }
  });
});
