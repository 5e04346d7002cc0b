import { api, DAY, HOUR } from '@hantar/core';
import {
  requestCode,
  requestResetToken,
  sentTo,
  startTestDemo,
  TEST_PASSWORD,
  type TestDemo,
} from '@hantar/testing';
import { eq } from 'drizzle-orm';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { createClient } from '../../platform/http/client.ts';
import { familiarAddresses, limitCounts, phoneCodes, resetLinks, sessions } from './tables.ts';

const NEW_PASSWORD = 'durians after midnight';

let demo: TestDemo;
beforeAll(async () => {
  demo = await startTestDemo({
    frozenClock: true,
    environment: { PUBLIC_URL: 'https://hantar.example', SESSION_IDLE_DAYS: '400' },
  });
});
afterAll(() => demo.close());

const signIn = (email: string, password: string) =>
  demo.call(api.auth.signIn, { body: { email, password } });
const reset = (token: string, password = NEW_PASSWORD) =>
  demo.call(api.auth.resetPassword, { body: { token, password } });
const mailsTo = (to: string) => sentTo(demo, to);
const EXPIRED = { code: 'link_expired' };

describe('a password', () => {
  it.each(['password', 'Password123', '12345678', 'QWERTYUIOP', 'ｐａｓｓｗｏｒｄ', 'ççççççççç'])(
    'is refused when it is as easy as %j',
    (password) =>
      expect(demo.signUp({ password })).rejects.toMatchObject({
        code: 'common_password',
        field: 'password',
      }),
  );

  it('may be long and plain, and every character of it counts', async () => {
    const password = 'kopi c siew dai '.repeat(8);
    await demo.signUp({ email: 'long@example.com', password });
    await expect(signIn('long@example.com', password.slice(0, -1))).rejects.toMatchObject({
      code: 'wrong_credentials',
    });
    await expect(signIn(' Long@Example.com ', password)).resolves.toHaveProperty('token');
  });

  it('when wrong, is refused as an unknown address is, and ends no session', async () => {
    const customer = await demo.signUp({ email: 'known@example.com' });
    const [known, unknown] = await Promise.all(
      ['known@example.com', 'unknown@example.com'].map((email) =>
        customer
          .call(api.auth.signIn, { body: { email, password: 'not the password' } })
          .catch((error) => ({ status: error.status, ...error.toJSON() })),
      ),
    );
    expect(known).toEqual(unknown);
    expect(known).toMatchObject({ status: 400, code: 'wrong_credentials' });
    expect((await customer.me()).id).toBe(customer.user.id);
  });
});

describe('a reset', () => {
  it('changes the password, ends every session and signs nobody in', async () => {
    const email = 'forgetful@example.com';
    const customer = await demo.signUp({ email });
    const token = await requestResetToken(demo, email);
    expect((await mailsTo(email)).map(({ text }) => text).join()).toContain(
      `https://hantar.example/reset-password?token=${token}\n`,
    );
    expect(await demo.call(api.auth.checkReset, { query: { token } })).toEqual({
      email,
      phoneEnding: null,
      questions: null,
    });
    expect(JSON.stringify(await demo.server.services.db.select().from(resetLinks))).not.toContain(
      token,
    );

    expect(await reset(token)).toEqual({ done: true });
    await expect(customer.me()).rejects.toMatchObject({ code: 'signed_out' });
    await expect(signIn(email, TEST_PASSWORD)).rejects.toMatchObject({ code: 'wrong_credentials' });
    expect((await signIn(email, NEW_PASSWORD)).user.id).toBe(customer.user.id);
  });

  it('happens once, by any one of the links, however many are tried at once', async () => {
    const email = 'twice@example.com';
    await demo.signUp({ email });
    const [first, second] = [
      await requestResetToken(demo, email),
      await requestResetToken(demo, email),
    ];
    await expect(reset(first, 'password')).rejects.toMatchObject({ code: 'common_password' });
    const tries = await Promise.allSettled(
      [first, first, second].map((token, index) => reset(token, NEW_PASSWORD + index)),
    );
    expect(tries.filter(({ status }) => status === 'fulfilled')).toHaveLength(1);
    await expect(reset(second)).rejects.toMatchObject(EXPIRED);
  });

  it('must be made within the hour', async () => {
    await demo.signUp({ email: 'slow@example.com' });
    const token = await requestResetToken(demo, 'slow@example.com');
    await demo.advance(HOUR - 1);
    await demo.call(api.auth.checkReset, { query: { token } });
    await demo.advance(1);
    await expect(reset(token)).rejects.toMatchObject(EXPIRED);
  });

  it('answers alike for an address with no account, whose mail has no link', async () => {
    await demo.signUp({ email: 'member@example.com' });
    async function repliesFor(email: string) {
      const replies = [];
      for (let i = 0; i < 4; i++) {
        replies.push(
          await demo
            .call(api.auth.requestReset, { body: { email } })
            .catch((error) => error.toJSON()),
        );
      }
      return replies;
    }
    const replies = await repliesFor('member@example.com');
    expect(await repliesFor('stranger@example.com')).toEqual(replies);
    expect(replies.at(-1)).toMatchObject({
      code: 'rate_limited',
      message: expect.stringMatching(/^No email was sent.* again in 1 h/),
    });
    const mails = await mailsTo('stranger@example.com');
    expect(mails).toHaveLength(3);
    expect(mails[0]?.text).toMatch(/no account uses it/);
    expect(mails[0]?.text).not.toMatch(/http/);
  });
});

describe('what is kept', () => {
  it('loses one session at sign-out, and leaves the others', async () => {
    const customer = await demo.signUp({ email: 'two@example.com' });
    const other = createClient(demo.url, (await signIn('two@example.com', TEST_PASSWORD)).token);
    await customer.call(api.auth.signOut);
    await expect(customer.me()).rejects.toMatchObject({ code: 'signed_out' });
    expect((await other(api.me.get)).id).toBe(customer.user.id);
  });

  it('goes with the account, and its link cannot reset a successor’s password', async () => {
    const email = 'leaver@example.com';
    const customer = await demo.signUp({ email });
    const token = await requestResetToken(demo, email);
    await customer.call(api.me.remove);
    for (const table of [sessions, resetLinks, familiarAddresses]) {
      expect(await demo.server.services.db.$count(table, eq(table.userId, customer.user.id))).toBe(
        0,
      );
    }
    await demo.signUp({ email });
    await expect(reset(token)).rejects.toMatchObject(EXPIRED);
  });

  it('keeps a session that is in use, and ends one that has lain idle', async () => {
    const [busy, idle] = [await demo.signUp(), await demo.signUp()];
    await demo.advance(399 * DAY);
    await busy.call(api.me.get);
    await demo.advance(2 * DAY);
    expect((await busy.call(api.me.get)).id).toBe(busy.user.id);
    await expect(idle.call(api.me.get)).rejects.toMatchObject({ code: 'signed_out' });
  });

  it('is swept once it has expired', async () => {
    await demo.signUp({ email: 'idle@example.com' });
    await requestResetToken(demo, 'idle@example.com');
    await requestCode(demo, '9123 4567');
    const tables = [phoneCodes, resetLinks, limitCounts, familiarAddresses, sessions];
    const filled = () =>
      Promise.all(tables.map(async (table) => (await demo.server.services.db.$count(table)) > 0));
    expect(await filled()).toEqual([true, true, true, true, true]);
    await demo.advance(2 * DAY);
    expect(await filled()).toEqual([false, false, false, true, true]);
    await demo.advance(400 * DAY);
    expect(await filled()).toEqual([false, false, false, false, false]);
  });
});
