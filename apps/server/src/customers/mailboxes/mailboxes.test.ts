import { api, DAY, PROOF_LINK_LIFE } from '@hantar/core';
import {
  latestProofToken,
  proveEmail,
  requestResetToken,
  sentTo,
  signUpByPhone,
  startTestDemo,
  TEST_PASSWORD,
  type TestCustomer,
  type TestDemo,
} from '@hantar/testing';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

let demo: TestDemo;
beforeAll(async () => {
  demo = await startTestDemo({ frozenClock: true });
});
afterAll(() => demo.close());

const EXPIRED = { code: 'link_expired' };
const change = (customer: TestCustomer, email: string, password = TEST_PASSWORD) =>
  customer.call(api.auth.changeEmail, { body: { email, password } });
const prove = (customer: TestCustomer, token: string) =>
  customer.call(api.auth.proveEmail, { body: { token } });
const signIn = (email: string) =>
  demo.call(api.auth.signIn, { body: { email, password: TEST_PASSWORD } });

describe('a proof', () => {
  it('is mailed at sign-up, names nobody, and is safe to repeat', async () => {
    const customer = await demo.signUp({ name: 'Aisha Rahman', email: 'new@example.com' });
    expect(customer.user.isEmailProved).toBe(false);
    expect(JSON.stringify(await sentTo(demo, 'new@example.com'))).not.toContain('Aisha');
    const token = await latestProofToken(demo, 'new@example.com');
    await prove(customer, token);
    expect(await prove(customer, token)).toMatchObject({ isEmailProved: true });
  });

  it('needs a session of the account, which the owner of a mistyped address lacks', async () => {
    const customer = await demo.signUp({ email: 'typo@example.com' });
    const token = await latestProofToken(demo, 'typo@example.com');
    await expect(demo.call(api.auth.proveEmail, { body: { token } })).rejects.toMatchObject({
      code: 'signed_out',
    });
    await expect(prove(await demo.signUp(), token)).rejects.toMatchObject({
      code: 'wrong_account',
    });
    expect((await customer.me()).isEmailProved).toBe(false);
  });

  it('lapses, can be asked for again, and says so when too many are asked for', async () => {
    const customer = await demo.signUp({ email: 'slow@example.com' });
    const token = await latestProofToken(demo, 'slow@example.com');
    await demo.advance(PROOF_LINK_LIFE);
    await expect(prove(customer, token)).rejects.toMatchObject(EXPIRED);
    for (let i = 0; i < 5; i++) await customer.call(api.auth.requestProof);
    await expect(customer.call(api.auth.requestProof)).rejects.toThrow(
      /^No email was sent.* in 1 h/,
    );
    await proveEmail(demo, customer);
    expect((await customer.me()).isEmailProved).toBe(true);
  });
});

describe('one inbox, under any spelling', () => {
  it('gets ten proof links a day, however many accounts come and go', async () => {
    const email = 'pestered@example.com';
    for (let i = 0; i < 11; i++) {
      const customer = await demo.signUp({ email });
      await demo.server.runDueTimers();
      await customer.call(api.me.remove);
    }
    const tagged = await demo.signUp({ email: 'pestered+1@example.com' });
    expect(await sentTo(demo, email)).toHaveLength(10);
    expect(await sentTo(demo, tagged.user.email)).toEqual([]);
    await expect(tagged.call(api.auth.requestProof)).rejects.toThrow(/^No email was sent/);
    await expect(change(await demo.signUp(), email)).rejects.toThrow(/^No email was sent/);

    await demo.advance(DAY);
    await tagged.call(api.auth.requestProof);
    expect(await sentTo(demo, tagged.user.email)).toHaveLength(1);
  });

  it('gets six reset mails an hour from one caller', async () => {
    const ask = (tag: number) =>
      demo.call(api.auth.requestReset, { body: { email: `nagged+${tag}@example.com` } });
    for (let tag = 0; tag < 6; tag++) await ask(tag);
    await expect(ask(6)).rejects.toThrow(/^No email was sent/);
  });
});

describe('a change of email', () => {
  it('corrects an unproved address at once, and voids the links that went to it', async () => {
    const customer = await demo.signUp({ email: 'mie@example.com' });
    const proof = await latestProofToken(demo, 'mie@example.com');
    const token = await requestResetToken(demo, 'mie@example.com');
    expect(await change(customer, ' Mei@Example.com ')).toMatchObject({
      email: 'mei@example.com',
      pendingEmail: null,
    });
    await expect(prove(customer, proof)).rejects.toMatchObject(EXPIRED);
    await expect(demo.call(api.auth.checkReset, { query: { token } })).rejects.toMatchObject(
      EXPIRED,
    );

    // The stranger is not taken for the same person.
    const { referralCode, id } = customer.user;
    expect((await demo.signUp({ email: 'mie@example.com', referralCode })).user.referredBy).toBe(
      id,
    );
  });

  it('keeps a proved address, and warns it, until the new one is proved', async () => {
    const customer = await demo.signUp();
    const old = await proveEmail(demo, customer);
    expect(await change(customer, 'next@example.com')).toMatchObject({
      email: old,
      pendingEmail: 'next@example.com',
    });
    expect((await sentTo(demo, old))[0].subject).toBe('Your Hantar email is being changed');
    await expect(requestResetToken(demo, 'next@example.com')).rejects.toThrow(/no such message/);

    await proveEmail(demo, customer);
    expect((await signIn('next@example.com')).user).toMatchObject({
      id: customer.user.id,
      isEmailProved: true,
      pendingEmail: null,
    });
    await expect(signIn(old)).rejects.toMatchObject({ code: 'wrong_credentials' });
  });

  it('needs the password, and an address that is free, also when it is proved', async () => {
    const customer = await demo.signUp();
    await proveEmail(demo, customer);
    await expect(change(customer, 'wanted@example.com', 'a guess')).rejects.toMatchObject({
      code: 'wrong_credentials',
      field: 'password',
    });
    await change(customer, 'wanted@example.com');
    const token = await latestProofToken(demo, 'wanted@example.com');
    await demo.signUp({ email: 'wanted@example.com' });
    await expect(prove(customer, token)).rejects.toMatchObject({ code: 'email_taken' });
    await expect(change(customer, 'wanted@example.com')).rejects.toMatchObject({
      code: 'email_taken',
    });
  });

  it('gives an account made by phone an address and its first password', async () => {
    const customer = await signUpByPhone(demo, '81230001');
    await expect(change(customer, 'both@example.com', 'short')).rejects.toMatchObject({
      field: 'password',
    });
    await change(customer, 'both@example.com');
    expect((await signIn('both@example.com')).user.id).toBe(customer.user.id);
  });
});
