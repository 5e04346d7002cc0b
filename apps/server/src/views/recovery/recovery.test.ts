import { api, DAY, MINUTE, supportAccountsApi } from '@hantar/core';
import { TEST_CARDS } from '@hantar/core/test-payer';
import {
  asSupport,
  latestCode,
  latestProofToken,
  proveEmail,
  requestCode,
  requestResetToken,
  submitCard,
  signUpByPhone,
  startTestDemo,
  STOPS,
  TEST_PASSWORD,
  type TestCustomer,
  type TestDemo,
} from '@hantar/testing';
import { afterAll, beforeAll, describe, expect, it, onTestFinished } from 'vitest';

const password = 'durians after midnight';

let demo: TestDemo;
beforeAll(async () => {
  demo = await startTestDemo({ frozenClock: true });
});
afterAll(() => demo.close());

async function openLink({ user: { email } }: TestCustomer) {
  const token = await requestResetToken(demo, email);
  return {
    token,
    ...(await demo.call(api.auth.checkReset, { query: { token } })),
    reset: (more = {}) => demo.call(api.auth.resetPassword, { body: { token, password, ...more } }),
    signIn: async () => (await demo.call(api.auth.signIn, { body: { email, password } })).user,
  };
}

async function withPhone(phone: string) {
  const customer = await demo.signUp();
  await customer.call(api.auth.changePhone, {
    body: { phone, code: await requestCode(demo, phone) },
  });
  await demo.advance(MINUTE);
  return customer;
}

const release = (token: string) => demo.call(api.auth.releaseEmail, { body: { token } });
const vouch = ({ user }: TestCustomer, email: string) =>
  asSupport(demo)(supportAccountsApi.confirmEmail, { params: { id: user.id }, body: { email } });
const endingOf = async ({ user, token }: TestCustomer) =>
  (await demo.call(api.auth.ending, { body: { userId: user.id, token } })).ending;

describe('a reset through a proved mailbox', () => {
  it('asks nothing, and keeps the phone number, which signs in to the same account', async () => {
    const customer = await withPhone('81237788');
    await proveEmail(demo, customer);
    await customer.bookPaid();
    const link = await openLink(customer);
    expect(link).toMatchObject({ questions: null, phoneEnding: '7788' });
    await link.reset();
    expect((await signUpByPhone(demo, '81237788')).user.id).toBe(customer.user.id);
  });

  it('can drop a number, and stops a change of email, that an intruder made', async () => {
    const customer = await withPhone('81237789');
    await proveEmail(demo, customer);
    await customer.call(api.auth.changeEmail, {
      body: { email: 'other@example.com', password: TEST_PASSWORD },
    });
    const link = await openLink(customer);
    await link.reset({ keepPhone: false });
    expect(await link.signIn()).toMatchObject({ phone: null, pendingEmail: null });
  });
});

describe('a reset through a mailbox that was never proved', () => {
  it('opens an account with nothing in it, and proves the mailbox', async () => {
    const link = await openLink(await demo.signUp());
    await link.reset();
    expect((await link.signIn()).isEmailProved).toBe(true);
  });

  it('takes a contact number from a stop, and nothing less', async () => {
    const customer = await demo.signUp();
    const { stops } = await customer.bookPaid();
    const link = await openLink(customer);
    expect(link.questions).toEqual(['contactPhone']);
    await expect(link.reset()).rejects.toMatchObject({ code: 'answer_needed' });
    await expect(link.reset({ contactPhone: '9000 0009' })).rejects.toMatchObject({
      code: 'wrong_answer',
    });
    expect((await customer.me()).isEmailProved).toBe(false);
    await link.reset({ contactPhone: stops[1].contactPhone.replace('+65', '(65) ') });
    expect((await link.signIn()).id).toBe(customer.user.id);
  });

  it('takes a saved card’s last four digits, with tries that a new link does not renew', async () => {
    const customer = await demo.signUp();
    await submitCard(await customer.call(api.cards.add), TEST_CARDS.succeeds, true);
    const first = await openLink(customer);
    expect(first.questions).toEqual(['cardEnding']);
    for (let i = 0; i < 5; i++) {
      await expect(first.reset({ cardEnding: `000${i}` })).rejects.toMatchObject({
        code: 'wrong_answer',
      });
    }
    await expect((await openLink(customer)).reset({ cardEnding: '4242' })).rejects.toMatchObject({
      code: 'rate_limited',
    });
    await demo.advance(DAY);
    await expect((await openLink(customer)).reset({ cardEnding: '•••• 4242' })).resolves.toEqual({
      done: true,
    });
  });

  it('takes a code sent to the phone, of which it shows no digit', async () => {
    const link = await openLink(await withPhone('81237790'));
    expect(link).toMatchObject({ questions: ['code'], phoneEnding: null });
    await demo.call(api.auth.requestResetCode, { body: { token: link.token } });
    const code = await latestCode(demo, '81237790');
    await expect(
      link.reset({ code: code === '000000' ? '111111' : '000000' }),
    ).rejects.toMatchObject({ code: 'wrong_code' });
    await link.reset({ code });
    expect((await link.signIn()).phone).toBe('+6581237790');
  });

  it('does not wait for a code that cannot be sent, once SMS is off', async () => {
    const customer = await withPhone('81237791');
    const { outbound } = demo.server.services.config;
    const { SMS_WEBHOOK_URL } = outbound;
    onTestFinished(() => void Object.assign(outbound, { SMS_WEBHOOK_URL }));
    outbound.SMS_WEBHOOK_URL = undefined;
    const link = await openLink(customer);
    await link.reset();
    expect((await link.signIn()).phone).toBe('+6581237791');
  });

  it('takes support’s word where an address has no number to ask about', async () => {
    const customer = await demo.signUp();
    const { line, lat, lng } = STOPS.orchard;
    await customer.call(api.addresses.create, { body: { line, lat, lng, label: 'Home' } });
    const link = await openLink(customer);
    expect(link.questions).toEqual([]);
    await expect(link.reset()).rejects.toMatchObject({ code: 'answer_needed' });
    await vouch(customer, link.email);
    await link.reset();
    expect((await link.signIn()).id).toBe(customer.user.id);
  });
});

describe('support', () => {
  it('lets in a customer with no address, phone or session left', async () => {
    const customer = await demo.signUp();
    await customer.bookPaid();
    await release(await latestProofToken(demo, customer.user.email));
    await customer.call(api.auth.signOut);
    await vouch(customer, 'Right@example.com');
    const link = await openLink({ user: await vouch(customer, 'right@example.com') });
    await link.reset();
    expect((await link.signIn()).id).toBe(customer.user.id);
  });

  it('voids the links of a mistyped address that it corrects', async () => {
    const customer = await demo.signUp();
    const strangers = await openLink(customer);
    await vouch(customer, 'corrected@example.com');
    await expect(strangers.reset()).rejects.toMatchObject({ code: 'link_expired' });
  });

  it('can neither replace a confirmed email nor give away a taken one', async () => {
    const customer = await demo.signUp();
    const email = await proveEmail(demo, customer);
    await expect(vouch(customer, 'thief@example.com')).rejects.toThrow(/Only the customer/);
    await expect(vouch(await demo.signUp(), email)).rejects.toMatchObject({ code: 'email_taken' });
  });
});

describe('the owner of a mistyped address', () => {
  it.each([
    ['proof', latestProofToken],
    ['reset', requestResetToken],
  ])(
    'takes it off with a %s link and signs up afresh, and the customer is told',
    async (_, tokenFor) => {
      const customer = await demo.signUp();
      const { id } = await customer.bookPaid();
      const token = await tokenFor(demo, customer.user.email);
      await release(token);
      await release(token);

      const owner = await demo.signUp({ email: customer.user.email });
      await expect(owner.order(id)).rejects.toMatchObject({ code: 'not_found' });
      expect((await customer.me()).email).toBeNull();
      const { items } = await customer.call(api.notifications.list, { query: {} });
      expect(items[0].title).toBe('Check your email address');
      expect((await customer.bookPaid()).status).toBe('searching');
    },
  );

  it('cannot take off one that is proved', async () => {
    const email = await proveEmail(demo, await demo.signUp());
    await expect(release(await latestProofToken(demo, email))).rejects.toMatchObject({
      code: 'forbidden',
    });
  });
});

describe('after a lost reply', () => {
  it('the same reset is confirmed again, but the link sets no other password', async () => {
    const link = await openLink(await demo.signUp());
    await link.reset();
    expect(await link.reset()).toEqual({ done: true });
    await expect(link.reset({ password: 'another few words' })).rejects.toMatchObject({
      code: 'link_expired',
    });
  });

  it('a device can learn why its session ended', async () => {
    const [reset, deleted, other] = [await demo.signUp(), await demo.signUp(), await demo.signUp()];
    await (await openLink(reset)).reset();
    await deleted.call(api.me.remove);
    await other.call(api.auth.signOut);
    expect(await Promise.all([reset, deleted, other].map(endingOf))).toEqual([
      'password_reset',
      'deleted',
      'expired',
    ]);
  });
});
