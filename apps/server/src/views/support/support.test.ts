import { api, formatCode, supportLookUpApi, supportOrdersApi } from '@hantar/core';
import { startTestDemo } from '@hantar/testing';
import { eq } from 'drizzle-orm';
import { afterAll, expect, test } from 'vitest';
import { users } from '../../customers/accounts/tables.ts';
import { createClient } from '../../platform/http/client.ts';

const demo = await startTestDemo();
afterAll(demo.close);

const { db, config } = demo.server.services;
const support = createClient(demo.url, config.partnerKeys.support);
const idsOf = ({ items }) => items.map(({ id }) => id);
const findOrders = (reference) =>
  support(supportLookUpApi.findOrders, { query: { reference } }).then(idsOf);
const findCustomers = (query) => support(supportLookUpApi.findCustomers, { query }).then(idsOf);

const aisha = await demo.signUp({ email: 'aisha+shop@example.com' });
const ben = await demo.signUp();
await db.update(users).set({ phone: '+6581234567' }).where(eq(users.id, ben.user.id));
const delivered = await aisha.bookPaid();
await demo.drive(delivered.id, 'completed');
const unpaid = await aisha.book();
await ben.book();

test('an order is found by its reference, however that was written down', async () => {
  const { id, reference } = delivered;
  const shown = formatCode(reference);
  for (const typed of [reference, shown, ` #${shown.toLowerCase()}\n`, shown.replace(' ', '–')]) {
    expect(await findOrders(typed), typed).toEqual([id]);
  }
  expect(await findOrders('AAAA AAAA')).toEqual([]);
  await expect(findOrders('%')).rejects.toMatchObject({ code: 'invalid', field: 'reference' });
  expect(await support(supportOrdersApi.get, { params: { id } })).toEqual(await aisha.order(id));
});

test.each([
  [{ email: ' Aisha+Shop@Example.com ' }, [aisha]],
  [{ phone: '8123 4567' }, [ben]],
  [{ phone: '+65 8123-4567' }, [ben]],
  // What an unescaped plus sign in an address becomes.
  [{ phone: ' 6581234567' }, [ben]],
  [{ email: 'aisha+shop@example.com', phone: '81234567' }, [aisha, ben]],
  [{ email: 'aisha@example.com' }, []],
  [{ phone: '6123 4567' }, []],
])('customers are found by %j', async (query, owners) => {
  expect(new Set(await findCustomers(query))).toEqual(new Set(owners.map(({ user }) => user.id)));
});

test('customers cannot be listed without naming one', async () => {
  await expect(findCustomers({})).rejects.toThrow('Give an email address or a phone number.');
});

test('support reads a customer as they see themselves, and their orders newest first', async () => {
  const params = { id: aisha.user.id };
  expect(await support(supportLookUpApi.customer, { params })).toEqual(
    await aisha.call(api.me.get),
  );
  expect(idsOf(await support(supportLookUpApi.customerOrders, { params }))).toEqual([
    unpaid.id,
    delivered.id,
  ]);
});

test('a deleted account is neither found nor read', async () => {
  const { user, call } = await demo.signUp();
  await call(api.me.remove);
  expect(await findCustomers({ email: user.email })).toEqual([]);
  for (const endpoint of [supportLookUpApi.customer, supportLookUpApi.customerOrders]) {
    await expect(support(endpoint, { params: { id: user.id } })).rejects.toMatchObject({
      code: 'not_found',
    });
  }
});

test('support sees the same proof photo as the sender', async () => {
  const get = (path, token) =>
    fetch(demo.url + path, { headers: { authorization: `Bearer ${token}` } });
  const asSupport = (path) => get(`/partner/support${path}`, config.partnerKeys.support);
  const { proofPhotoUrl } = (await aisha.order(delivered.id)).stops[1];

  const photo = await asSupport(proofPhotoUrl);
  const senders = await get(proofPhotoUrl, aisha.token);
  expect(photo.headers.get('content-type')).toBe('image/jpeg');
  expect(Buffer.from(await photo.arrayBuffer())).toEqual(Buffer.from(await senders.arrayBuffer()));
  expect((await asSupport(`/orders/${unpaid.id}/stops/1/proof`)).status).toBe(404);
});
