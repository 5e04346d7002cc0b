import { api, MAX_ADDRESSES } from '@hantar/core';
import { startTestDemo, STOPS } from '@hantar/testing';
import { afterAll, expect, test } from 'vitest';
import { addresses } from './tables.ts';

const demo = await startTestDemo({ frozenClock: true });
afterAll(() => demo.close());

const { line, lat, lng } = STOPS.orchard;
const AT_SEA = { lat: 1.2, lng: 104.0 };

async function addressBook() {
  const customer = await demo.signUp();
  const { call } = customer;
  return {
    customer,
    add: (fields = {}) =>
      call(api.addresses.create, { body: { label: 'Home', line, lat, lng, ...fields } }),
    change: (params, body) => call(api.addresses.update, { params, body }),
    list: async () => (await call(api.addresses.list)).items,
  };
}

test('an address is tidied as it is saved, listed by label, and deleted', async () => {
  const { customer, add, list } = await addressBook();
  const socket = await customer.connect();
  const shop = await add({ label: ' Shop  10 ', unit: 'b2 15', contactPhone: '(65) 6123-4567' });
  expect(shop).toMatchObject({
    userId: customer.user.id,
    label: 'Shop 10',
    unit: '#B2-15',
    contactName: null,
    contactPhone: '+6561234567',
    isFavourite: false,
  });
  await socket.waitFor('stale', ({ topics }) => topics.includes('me'));

  await add({ label: 'Shop 2' });
  await add({ label: 'home', isFavourite: true });
  expect((await list()).map(({ label }) => label)).toEqual(['home', 'Shop 2', 'Shop 10']);
  await customer.call(api.addresses.remove, { params: shop });
  expect(await list()).toHaveLength(2);
});

test('an address saved twice, at once or later, is one entry that loses nothing', async () => {
  const { add, list } = await addressBook();
  const home = { unit: '5-67', contactName: 'Mei' };
  const [first] = await Promise.all([add(home), add(home)]);
  await add({ label: 'HOME', unit: '#05-67', contactPhone: '81234567' });
  expect(await list()).toMatchObject([
    { id: first.id, contactName: 'Mei', contactPhone: '+6581234567' },
  ]);
});

test('another door, person, place or label is another entry', async () => {
  const { add, list } = await addressBook();
  for (const change of [
    {},
    { unit: '5-68' },
    { contactName: 'Raj' },
    STOPS.tampines,
    { label: 'Mum' },
  ]) {
    await add({ unit: '5-67', contactName: 'Mei', ...change });
  }
  expect(await list()).toHaveLength(5);
});

test('a retry that corrects an address changes the entry that the first try made', async () => {
  const { add, list } = await addressBook();
  const { id } = await add({ key: 'form-1', unit: '5-67', contactName: 'Mei' });
  await add({ key: 'form-1', label: 'Mum', unit: 'Level 3' });
  expect(await list()).toMatchObject([{ id, label: 'Mum', unit: 'Level 3', contactName: null }]);
});

test('a change keeps what it leaves out, and clears what it sends blank', async () => {
  const { add, change } = await addressBook();
  const saved = await add({ unit: '5-67', contactName: 'Mei', contactPhone: '81234567' });
  expect(await change(saved, {})).toEqual(saved);
  await Promise.all([change(saved, { isFavourite: true }), change(saved, { label: 'Mum' })]);
  expect(await change(saved, { unit: null, contactName: ' ' })).toEqual({
    ...saved,
    label: 'Mum',
    isFavourite: true,
    unit: null,
    contactName: null,
  });
});

test('bad details and unreachable places are refused by field, and nothing changes', async () => {
  const { add, change, list } = await addressBook();
  const saved = await add();
  for (const [fields, field] of [
    [{ label: ' ' }, 'label'],
    [{ contactPhone: '123' }, 'contactPhone'],
    [AT_SEA, 'line'],
  ] as const) {
    await expect(add(fields)).rejects.toMatchObject({ field });
    await expect(change(saved, fields)).rejects.toMatchObject({ field });
  }
  expect(await list()).toEqual([saved]);
});

test('the last free place goes to one of several addresses saved at once', async () => {
  const { customer, add, list } = await addressBook();
  const row = { userId: customer.user.id, label: 'Shop', line, lat, lng };
  await demo.server.services.db.insert(addresses).values(Array(MAX_ADDRESSES - 1).fill(row));
  const outcomes = await Promise.all(
    ['A', 'B', 'C'].map((label) => add({ label }).catch(({ code }) => code)),
  );
  expect(outcomes.filter((outcome) => outcome === 'too_many_addresses')).toHaveLength(2);
  expect(await list()).toHaveLength(MAX_ADDRESSES);
});

test('editing or deleting an address never changes an order that used it', async () => {
  const { customer, add, change } = await addressBook();
  const saved = await add({ ...STOPS.orchard, unit: '#01-02' });
  const order = await customer.bookPaid({ stops: [saved, STOPS.toaPayoh] });
  await change(saved, { ...STOPS.tampines, unit: '#09-09' });
  await customer.call(api.addresses.remove, { params: saved });
  expect((await customer.order(order.id)).stops).toEqual(order.stops);
  expect(order.stops[0]).toMatchObject({ line, unit: '#01-02' });
});
