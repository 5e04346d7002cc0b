import {
  api,
  DAY,
  formatTotal,
  HOUR,
  MINUTE,
  OUTBOX_PAGE_PATH,
  sandboxApi,
  singaporeDate,
} from '@hantar/core';
import {
  deliver,
  proveEmail,
  refund,
  sentTo,
  startTestDemo,
  type TestCustomer,
  type TestDemo,
} from '@hantar/testing';
import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';

let demo: TestDemo;
beforeAll(async () => {
  demo = await startTestDemo({ frozenClock: true, environment: { LOG_LEVEL: 'silent' } });
});
afterAll(() => demo.close());

async function proved(details = {}) {
  const customer = await demo.signUp(details);
  await proveEmail(demo, customer);
  return customer;
}

const mailsTo = async ({ user }: TestCustomer, about = /./) =>
  (await sentTo(demo, user.email)).filter(({ subject }) => about.test(subject));
const tomorrow = () => `1992${singaporeDate(demo.clock.now().getTime() + DAY).slice(4)}`;

describe('reward mail', () => {
  it('brings the birthday gift once, as text and as HTML in which a name stays text', async () => {
    const customer = await proved({ name: '<b>Mei Lin', birthday: tomorrow() });
    await demo.advance(DAY);
    await demo.advance(DAY);
    const mails = await mailsTo(customer, /birthday/);
    expect(mails).toMatchObject([{ subject: 'Happy birthday, <b>Mei! Here is S$2 from us' }]);
    expect(mails[0].text).toContain('200 points: enough for S$2 off after your first delivery');
    expect(mails[0].html).toContain('&lt;b&gt;Mei');
    expect(mails[0].html).not.toContain('<b>');
  });

  it('tells both sides of a referral when it is paid', async () => {
    const referrer = await proved({ name: 'Aisha Rahman' });
    const friend = await proved({ name: 'Wei Lim', referralCode: referrer.user.referralCode });
    await deliver(demo, friend);
    await deliver(demo, friend);
    expect(await mailsTo(referrer, /earned/)).toMatchObject([
      { subject: 'Wei sent a first parcel: you earned S$3' },
    ]);
    expect(await mailsTo(friend, /earned/)).toMatchObject([
      { text: expect.stringContaining('Thanks to Aisha,') },
    ]);
  });

  it('warns once, a week ahead, of all the vouchers that are still unspent', async () => {
    const customer = await proved();
    await demo.giveVoucher(customer, 300);
    await demo.giveVoucher(customer, 500);
    await deliver(demo, customer);
    await demo.advance(82 * DAY);
    expect(await mailsTo(customer, /expires/)).toEqual([]);
    await demo.advance(DAY);
    await demo.advance(DAY);
    const mails = await mailsTo(customer, /expires/);
    expect(mails).toHaveLength(1);
    expect(mails[0].text.match(/^.* off(?=: until)/gm)).toEqual(['S$3 off', 'S$5 off']);
  });

  it('stops at one click but not at a scanner’s visit, spares receipts, and can be switched on again', async () => {
    const customer = await proved({ birthday: tomorrow() });
    await demo.advance(DAY);
    const [{ unsubscribeUrl }] = await mailsTo(customer, /birthday/);
    const click = (url: string) =>
      fetch(url, {
        method: 'POST',
        body: new URLSearchParams({ 'List-Unsubscribe': 'One-Click' }),
      });
    await fetch(unsubscribeUrl);
    expect((await click(unsubscribeUrl.slice(0, -1))).status).toBe(400);
    expect((await customer.me()).wantsRewardMail).toBe(true);
    expect((await click(unsubscribeUrl)).status).toBe(200);

    const refer = async () =>
      deliver(demo, await demo.signUp({ referralCode: customer.user.referralCode }));
    await refer();
    await deliver(demo, customer);
    expect(await mailsTo(customer, /earned/)).toEqual([]);
    expect((await mailsTo(customer, /receipt/)).map((mail) => mail.unsubscribeUrl)).toEqual([
      undefined,
    ]);

    await customer.call(api.me.update, { body: { wantsRewardMail: true } });
    await refer();
    expect(await mailsTo(customer, /earned/)).toHaveLength(1);
  });
});

describe('order mail', () => {
  it('brings the receipt of each payment and each refund', async () => {
    const customer = await proved();
    const order = await deliver(demo, customer, 1650);
    await refund(demo, order, 400);
    await refund(demo, order);
    const mails = await mailsTo(customer, /order/);
    expect(mails.map(({ subject }) => subject.split(' for ')[0])).toEqual([
      'Your refund of S$12.50',
      'Your refund of S$4.00',
      'Your receipt',
    ]);
    expect(mails[2].text).toContain('Total: SGD 16.50');
    expect(mails[2].text).toMatch(/Receipt number: R-\d{6}/);
  });

  it('says in one mail that an order failed, with the receipt of what comes back', async () => {
    const customer = await proved();
    const { totalCents } = (await customer.bookPaid()).price;
    await demo.advance(10 * MINUTE);
    const mails = await mailsTo(customer, /^No driver found|refund/);
    expect(mails).toMatchObject([
      { text: expect.stringMatching(/We have started your full refund.*Receipt number/s) },
    ]);
    expect(mails[0].text).toContain(`Refund: ${formatTotal(-totalCents)}`);
  });

  it('says in one mail that late money came and goes back, with both receipts', async () => {
    const customer = await proved();
    const body = { orderId: (await customer.book()).id, method: 'paynow' };
    const params = await customer.call(api.payments.create, { body });
    await demo.advance(HOUR);
    await demo.call(sandboxApi.settlePayment, { params, body: { outcome: 'succeeded' } });
    const mails = await mailsTo(customer, /order/);
    expect(mails).toMatchObject([{ text: expect.stringContaining('after the 15 minutes to pay') }]);
    expect(mails[0].text.match(/Receipt number/g)).toHaveLength(2);
  });
});

it('sends an unproved mailbox nothing but its proof link', async () => {
  const customer = await demo.signUp({ birthday: tomorrow() });
  await customer.bookPaid();
  await demo.advance(DAY);
  expect(await mailsTo(customer)).toMatchObject([{ subject: 'Confirm your email for Hantar' }]);
});

it('lets a mail outage block nothing, and sends each mail once when it is over', async () => {
  const customer = await proved();
  const outage = vi
    .spyOn(demo.server.services.senders, 'sendMail')
    .mockRejectedValue(new Error('Down'));
  const newcomer = await demo.signUp();
  expect((await deliver(demo, customer)).status).toBe('completed');
  await demo.advance(HOUR);
  expect(await mailsTo(customer, /receipt/)).toEqual([]);

  outage.mockRestore();
  await demo.advance(HOUR);
  await demo.advance(HOUR);
  expect(await mailsTo(customer, /receipt/)).toHaveLength(1);
  expect(await mailsTo(newcomer)).toHaveLength(1);
});

it('shows each mail in the demo’s outbox, to this machine alone', async () => {
  await demo.signUp();
  const list = await (await fetch(demo.url + OUTBOX_PAGE_PATH)).text();
  const [path] = new RegExp(`${OUTBOX_PAGE_PATH}/[\\w-]+`).exec(list);
  expect(await (await fetch(demo.url + path)).text()).toContain('Confirm my email');
  expect(
    (await fetch(demo.url + path, { headers: { 'x-forwarded-for': '192.0.2.1' } })).status,
  ).toBe(403);
});
