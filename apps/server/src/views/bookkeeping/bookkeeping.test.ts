import { api, formatCode, MINUTE, sandboxApi } from '@hantar/core';
import { startTestDemo, STOPS, trip } from '@hantar/testing';
import Papa from 'papaparse';
import { afterAll, describe, expect, it } from 'vitest';
import { asText } from './csv.ts';

const demo = await startTestDemo({
  frozenClock: true,
  environment: { GST_NUMBER: 'M0-0000000-0' },
});
afterAll(() => demo.close());

async function bookWith(customer, billing, changes?) {
  const quote = await customer.call(api.quotes.create, { body: trip(changes) });
  return customer.pay(
    await customer.call(api.orders.create, { body: { quoteId: quote.id, billing } }),
  );
}

describe('searching orders', async () => {
  const [customer, stranger] = [await demo.signUp(), await demo.signUp()];
  const drop = {
    ...STOPS.serangoon,
    line: '23 Serangoon Central',
    postalCode: '556083',
    contactName: 'Tan Mei Ling',
    contactPhone: '9234 5678',
    reference: '#1042',
    mergedContacts: [{ contactName: '陈伟', contactPhone: '6345 6789' }],
  };
  const wanted = await bookWith(
    customer,
    { reference: 'PO-77', companyName: "D'Cruz Cakes" },
    { stops: [STOPS.orchard, drop] },
  );
  await customer.bookPaid();
  const find = async (q, who = customer) =>
    (await who.call(api.bookkeeping.search, { query: { q } })).items.map(({ id }) => id);

  it('finds an order by its reference as it is shown', async () => {
    expect(await find(formatCode(wanted.reference).toLowerCase())).toEqual([wanted.id]);
  });

  it.each([
    'po-77',
    'd’cruz',
    '#1042',
    ' mei ling,  TAN ',
    '陈伟',
    '+65 9234-5678',
    '\u202A(65) 6345 6789\u202C',
    '５６７８',
    'serangoon central 556083',
  ])('finds an order by %j, for its owner alone', async (q) => {
    expect(await find(q)).toEqual([wanted.id]);
    expect(await find(q, stranger)).toEqual([]);
  });

  it.each(['%', '_', ',', 'contactName', 'Mei Orchard'])('finds nothing for %j', async (q) => {
    expect(await find(q)).toEqual([]);
  });
});

describe('a month’s statement', () => {
  async function rowsOf(customer, month) {
    const { text } = await customer.call(api.bookkeeping.csv, { params: { month } });
    return Papa.parse(text, { header: true }).data;
  }

  it('keeps what people typed as text', async () => {
    const customer = await demo.signUp({ name: '@Siti "陈", Baker' });
    const stops = [STOPS.orchard, { ...STOPS.toaPayoh, line: '-1+2' }];
    await bookWith(customer, { companyName: '=SUM(A1:A9)', reference: '00042' }, { stops });
    expect(await rowsOf(customer, '2027-01')).toMatchObject([
      {
        Customer: `'@Siti "陈", Baker`,
        Company: "'=SUM(A1:A9)",
        'Your reference': "'00042",
        'Last drop-off': "'-1+2",
      },
    ]);
  });

  it.each([
    '＝A1',
    '+65 8123',
    '3/4',
    '.5',
    '$12',
    '(7)',
    '1E5',
    'MAR-26',
    '5 pm',
    'True',
    '202701060001',
  ])('marks %j as text', (typed) => expect(asText(typed)).toBe(`'${typed}`));

  it.each(['1042', 'PO-77', 'May', '10 Marina Boulevard', '陈伟 2'])(
    'leaves %j as it was typed',
    (typed) => expect(asText(typed)).toBe(typed),
  );

  it('lists late money, whose receipts open for their owner although the order is gone', async () => {
    const [customer, stranger] = [await demo.signUp(), await demo.signUp()];
    const params = await customer.book();
    const attempt = await customer.call(api.payments.create, {
      body: { orderId: params.id, method: 'paynow' },
    });
    await demo.advance(16 * MINUTE);
    await demo.call(sandboxApi.settlePayment, { params: attempt, body: { outcome: 'succeeded' } });

    const rows = await rowsOf(customer, '2027-01');
    const { items } = await customer.call(api.payments.receipts, { params });
    expect(rows.map((row) => row.For)).toEqual(['Payment not used', 'Refund']);
    expect(items.map(({ number }) => number)).toEqual(rows.map((row) => row.Receipt));
    await expect(stranger.call(api.payments.receipts, { params })).rejects.toMatchObject({
      code: 'not_found',
    });
  });

  it('agrees with its receipts and its file, and ends at midnight in Singapore', async () => {
    await demo.jumpTo('2027-01-31T23:59:59.999+08:00');
    const customer = await demo.signUp();
    const [kept, cancelled] = [
      await customer.bookPaid(),
      await customer.bookPaid({ vehicle: 'van' }),
    ];
    await customer.book();
    await demo.drive(kept.id, 'completed');
    await demo.call(sandboxApi.refundOrder, { params: kept, body: { amountCents: 150 } });
    await demo.advance(1);
    await customer.call(api.orders.cancel, { params: cancelled });

    const receipts = [];
    for (const params of [kept, cancelled]) {
      receipts.push(...(await customer.call(api.payments.receipts, { params })).items);
    }
    const paidCents = kept.totalCents + cancelled.totalCents;
    for (const [month, expected] of Object.entries({
      '2026-12': { receipts: 0, paidCents: 0, refundedCents: 0, totalCents: 0 },
      '2027-01': { receipts: 3, paidCents, refundedCents: 150, totalCents: paidCents - 150 },
      '2027-02': { receipts: 1, paidCents: 0, totalCents: -cancelled.totalCents },
    })) {
      const params = { month };
      const statement = await customer.call(api.bookkeeping.statement, { params });
      const { items } = await customer.call(api.bookkeeping.receipts, { params, query: {} });
      const rows = await rowsOf(customer, month);
      const sum = (column) => rows.reduce((cents, row) => cents + Math.round(row[column] * 100), 0);

      expect(statement).toMatchObject(expected);
      expect(receipts).toEqual(expect.arrayContaining(items));
      expect(rows.map((row) => row.Receipt)).toEqual(items.map(({ number }) => number).reverse());
      expect(sum('Amount (SGD)')).toBe(statement.totalCents);
      expect(sum('GST included (SGD)')).toBe(statement.gstCents);
    }
  });
});
