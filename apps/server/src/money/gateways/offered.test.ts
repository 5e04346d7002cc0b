import { api, webhookPath } from '@hantar/core';
import { signUpAt, startTestProduction } from '@hantar/testing';
import { expect, onTestFinished, test } from 'vitest';
import { scanCode, submitCard } from './test-payer.ts';

const NOT_OFFERED = { code: 'invalid', message: 'This way of paying is not offered.' };

async function bookWithout(...names: string[]) {
  const production = await startTestProduction(Object.fromEntries(names.map((name) => [name, ''])));
  onTestFinished(production.close);
  const customer = await signUpAt(production.url);
  const { id: orderId } = await customer.book();
  return {
    ...production,
    customer,
    features: (await customer.call(api.meta.get)).features,
    pay: (method) => customer.call(api.payments.create, { body: { orderId, method } }),
    status: async () => (await customer.order(orderId)).status,
  };
}

test('cards and mail are enough for production', async () => {
  const { customer, features, pay, status, url } = await bookWithout('BANK_URL', 'SMS_WEBHOOK_URL');
  expect(features).toMatchObject({ cards: true, paynow: false, sms: false });
  await expect(pay('paynow')).rejects.toMatchObject(NOT_OFFERED);
  expect((await fetch(url + webhookPath('bank'), { method: 'POST', body: '{}' })).status).toBe(400);
  const code = customer.call(api.auth.requestCode, { body: { phone: '8123 4567' } });
  await expect(code).rejects.toThrow('Use your email address');

  await submitCard((await pay('card')).sheet);
  await expect.poll(status).toBe('searching');
});

test('PayNow is enough for production', async () => {
  const { customer, features, pay, status, settings } = await bookWithout('PROCESSOR_URL');
  expect(features).toMatchObject({ cards: false, paynow: true, sms: true });
  await expect(pay('apple_pay')).rejects.toMatchObject(NOT_OFFERED);
  await expect(customer.call(api.cards.add)).rejects.toMatchObject(NOT_OFFERED);
  expect((await customer.call(api.cards.list)).items).toEqual([]);

  await scanCode(settings.BANK_URL, (await pay('paynow')).qr.payload);
  await expect.poll(status).toBe('searching');
});
