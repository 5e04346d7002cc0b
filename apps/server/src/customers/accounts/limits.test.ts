import { api, DAY, HOUR, MINUTE, type Endpoint, type InputOf } from '@hantar/core';
import {
  latestCode,
  requestResetToken,
  startTestDemo,
  TEST_PASSWORD,
  type TestDemo,
} from '@hantar/testing';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { spend } from './attempts.ts';
import { WRONG_CODES, WRONG_PASSWORDS, type Limits } from './limits.ts';

let demo: TestDemo;
beforeAll(async () => {
  demo = await startTestDemo({ frozenClock: true, environment: { RATE_LIMIT_SCALE: '1' } });
});
afterAll(() => demo.close());

/** Calls the server in this process as if from a network address, and gives `ok` or the refusal's code. */
async function from<E extends Endpoint>(
  remoteAddress: string,
  { method, path }: E,
  input: InputOf<E> & { body: object },
) {
  const reply = await demo.server.router.app.inject({
    method,
    url: path,
    body: input.body,
    remoteAddress,
  });
  return reply.statusCode === 200 ? 'ok' : reply.json().code;
}

const signUp = (address: string, email: string) =>
  from(address, api.auth.signUp, { body: { name: 'Mei Lin', email, password: TEST_PASSWORD } });
const signIn = (address: string, email: string, password = TEST_PASSWORD) =>
  from(address, api.auth.signIn, { body: { email, password } });
const ask = (address: string, phone: string) =>
  from(address, api.auth.requestCode, { body: { phone } });
const verify = (address: string, phone: string, code: string) =>
  from(address, api.auth.verifyCode, { body: { phone, code, name: 'Mei Lin' } });
const tally = (outcomes: string[], wanted: string) =>
  outcomes.filter((outcome) => outcome === wanted).length;

/** Counts wrong guesses from a hundred addresses, without the cost of making them. */
async function besiege(limits: Limits, identity: string) {
  await demo.server.services.transact(async (work) => {
    for (let i = 0; i < 100; i++)
      await spend(work, limits, { identity, address: `203.0.113.${i}` });
  });
}

it('stops one address after ten wrong passwords, even at once, and leaves the owner alone', async () => {
  const email = 'one@example.com';
  await signUp('192.0.2.1', email);
  const guesses = await Promise.all(
    // One subscriber's addresses.
    Array.from({ length: 14 }, (_, i) => signIn(`2001:db8::${i + 1}`, email, `guess ${i}`)),
  );
  expect([tally(guesses, 'wrong_credentials'), tally(guesses, 'rate_limited')]).toEqual([10, 4]);
  expect(await signIn('2001:db8::99', email)).toBe('rate_limited');
  expect(await signIn('192.0.2.2', email)).toBe('ok');
  await demo.advance(15 * MINUTE);
  expect(await signIn('2001:db8::99', email)).toBe('ok');
});

it('counts no right password', async () => {
  await signUp('192.0.2.3', 'often@example.com');
  const outcomes = await Promise.all(
    Array.from({ length: 12 }, () => signIn('192.0.2.4', 'often@example.com')),
  );
  expect(tally(outcomes, 'ok')).toBe(12);
});

it('lets the owner in where they have been before, or by a reset, while many addresses guess', async () => {
  const email = 'besieged@example.com';
  await signUp('192.0.2.5', email);
  await besiege(WRONG_PASSWORDS, email);
  expect(await signIn('192.0.2.6', email)).toBe('rate_limited');
  expect(await signIn('192.0.2.5', email)).toBe('ok');

  const body = { token: await requestResetToken(demo, email), password: 'durians after midnight' };
  expect(await from('192.0.2.6', api.auth.resetPassword, { body })).toBe('ok');
  await besiege(WRONG_PASSWORDS, email);
  expect(await signIn('192.0.2.6', email, body.password)).toBe('ok');
  expect(await signIn('192.0.2.5', email, body.password)).toBe('rate_limited');
});

it('leaves the owner of a number codes and guesses that one address cannot use up', async () => {
  const phone = '+6591110001';
  const asks = [];
  for (let i = 0; i < 7; i++) {
    asks.push(await ask('198.51.100.1', phone));
    await demo.advance(MINUTE);
  }
  const wrong = (await latestCode(demo, phone)) === '000000' ? '111111' : '000000';
  const guesses = await Promise.all(
    Array.from({ length: 12 }, () => verify('198.51.100.1', phone, wrong)),
  );
  expect([tally(asks, 'ok'), tally(guesses, 'rate_limited')]).toEqual([5, 2]);

  expect(await ask('192.0.2.7', phone)).toBe('ok');
  expect(await verify('192.0.2.7', phone, await latestCode(demo, phone))).toBe('ok');
});

it('caps the texts and guesses for a number from everywhere, except where its owner has been', async () => {
  const phone = '+6591110002';
  await ask('192.0.2.8', phone);
  await verify('192.0.2.8', phone, await latestCode(demo, phone));
  await demo.advance(HOUR);

  const asks = [];
  for (let i = 0; i < 12; i++) {
    asks.push(await ask(`198.51.100.${10 + i}`, phone));
    await demo.advance(MINUTE);
  }
  expect(tally(asks, 'ok')).toBe(10);
  await besiege(WRONG_CODES, phone);
  expect(await ask('192.0.2.8', phone)).toBe('ok');
  const code = await latestCode(demo, phone);
  expect(await verify('192.0.2.9', phone, code)).toBe('rate_limited');
  expect(await verify('192.0.2.8', phone, code)).toBe('ok');

  await demo.advance(DAY);
  expect(await ask('192.0.2.9', phone)).toBe('ok');
  expect(await verify('192.0.2.9', phone, await latestCode(demo, phone))).toBe('ok');
});

it('texts 300 people behind one address in an hour and no more, through a restart', async () => {
  for (let i = 0; i < 300; i++)
    expect(await ask('198.51.100.2', String(92_220_000 + i))).toBe('ok');
  await demo.restart();
  expect(await ask('198.51.100.2', '9333 0000')).toBe('rate_limited');
  expect(await ask('192.0.2.10', '9333 0000')).toBe('ok');
});

it('stops telling an address which emails are taken, after thirty', async () => {
  await signUp('192.0.2.11', 'taken@example.com');
  const tries = await Promise.all(
    Array.from({ length: 30 }, () => signUp('198.51.100.3', 'taken@example.com')),
  );
  expect(tally(tries, 'email_taken')).toBe(30);
  await demo.restart();
  expect(await signUp('198.51.100.3', 'taken@example.com')).toBe('rate_limited');
  expect(await signUp('198.51.100.3', 'free@example.com')).toBe('rate_limited');
});
