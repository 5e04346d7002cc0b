import { api, DAY, HOUR, MINUTE, sandboxApi, SECOND } from '@hantar/core';
import { requestCode, signUpByPhone, startTestDemo, type TestDemo } from '@hantar/testing';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { sendCode } from './phone-codes.ts';
import { phoneCodes } from './tables.ts';

let demo: TestDemo;
beforeAll(async () => {
  demo = await startTestDemo({ frozenClock: true });
});
afterAll(() => demo.close());

let serial = 0;
const newPhone = () => `+65${91_230_000 + serial++}`;
const otherThan = (code: string) => (code === '000000' ? '111111' : '000000');
const ask = (phone: string) => demo.call(api.auth.requestCode, { body: { phone } });
const verify = (phone: string, code: string, details: object = { name: 'Mei Lin' }) =>
  demo.call(api.auth.verifyCode, { body: { phone, code, ...details } });
const refusal = (code: string) => ({ code });

async function guessWrong(phone: string, code: string, times: number) {
  for (let i = 0; i < times; i++) {
    await expect(verify(phone, otherThan(code))).rejects.toMatchObject(refusal('wrong_code'));
  }
}

describe('signing up by phone', () => {
  it('makes a Bronze account with the details given', async () => {
    const phone = newPhone();
    const inviter = await demo.signUp();
    const details = {
      name: 'Mei Lin',
      birthday: '29/2/2000',
      referralCode: inviter.user.referralCode,
    };
    expect(await (await signUpByPhone(demo, phone, details)).me()).toMatchObject({
      name: 'Mei Lin',
      phone,
      email: null,
      birthday: '2000-02-29',
      referredBy: inviter.user.id,
      tier: 'Bronze',
      pointsBalance: 0,
    });
  });

  it('gives one account to one number, however it is typed', async () => {
    const ids = new Set();
    for (const typed of ['8123 4501', '+6581234501', '65-8123-4501', '(65) 8123 4501']) {
      const { user } = await signUpByPhone(demo, typed, { name: typed });
      expect(user).toMatchObject({ phone: '+6581234501', name: '8123 4501' });
      ids.add(user.id);
      await demo.advance(MINUTE);
    }
    expect(ids.size).toBe(1);
  });

  it('keeps the code for another try when the details fall short', async () => {
    const phone = newPhone();
    const code = await requestCode(demo, phone);
    await expect(verify(phone, code, {})).rejects.toMatchObject(refusal('name_needed'));
    await expect(
      verify(phone, code, { name: 'Mei', referralCode: 'AAAAAAAA' }),
    ).rejects.toMatchObject({
      code: 'unknown_code',
      field: 'referralCode',
    });
    expect((await verify(phone, code)).user.phone).toBe(phone);
  });

  it('texts no landline and no foreign number', async () => {
    for (const phone of ['6123 4567', '+60 12 345 6789']) {
      await expect(ask(phone)).rejects.toMatchObject({ code: 'invalid', field: 'phone' });
    }
  });

  it('tells nobody without the code whether a number has an account', async () => {
    const [known, unknown] = [newPhone(), newPhone()];
    await signUpByPhone(demo, known);
    await demo.advance(MINUTE);
    const seenBy = async (phone: string) => [
      await verify(phone, '000000', {}).catch((error) => error.toJSON()),
      await verify(phone, otherThan(await requestCode(demo, phone)), {}).catch((error) =>
        error.toJSON(),
      ),
      await ask(phone).catch((error) => error.toJSON()),
    ];
    expect(await seenBy(known)).toEqual(await seenBy(unknown));
  });
});

describe('a code', () => {
  it('works once, even when it is tried many times at once', async () => {
    const phone = newPhone();
    const code = await requestCode(demo, phone);
    const tries = await Promise.allSettled(Array.from({ length: 6 }, () => verify(phone, code)));
    expect(tries.filter(({ status }) => status === 'fulfilled')).toHaveLength(1);
  });

  it('lasts ten minutes', async () => {
    const [early, late] = [newPhone(), newPhone()];
    const codes = [await requestCode(demo, early), await requestCode(demo, late)] as const;
    await demo.advance(10 * MINUTE - 1);
    await verify(early, codes[0]);
    await demo.advance(1);
    await expect(verify(late, codes[1])).rejects.toMatchObject(refusal('code_expired'));
  });

  it('takes five tries, even when they come at once', async () => {
    const phone = newPhone();
    const code = await requestCode(demo, phone);
    const refusals = await Promise.all(
      Array.from({ length: 8 }, () => verify(phone, otherThan(code)).catch((error) => error.code)),
    );
    expect(refusals.filter((reason) => reason === 'wrong_code')).toHaveLength(5);
    await expect(verify(phone, code)).rejects.toMatchObject(refusal('code_expired'));
  });

  it('is sent again after a minute and no sooner, and replaces the last', async () => {
    const phone = newPhone();
    const first = await requestCode(demo, phone);
    await demo.advance(59 * SECOND);
    await expect(ask(phone)).rejects.toMatchObject({
      code: 'code_just_sent',
      message: expect.stringContaining('in 1 s.'),
    });
    await demo.advance(SECOND);
    const second = await requestCode(demo, phone);
    if (second !== first) {
      await expect(verify(phone, first)).rejects.toMatchObject(refusal('wrong_code'));
    }
    expect((await verify(phone, `${second.slice(0, 3)} ${second.slice(3)}`)).user.phone).toBe(
      phone,
    );
  });

  it('brings no new guesses by being sent again, nor by a restart', async () => {
    const phone = newPhone();
    for (let round = 0; round < 2; round++) {
      await guessWrong(phone, await requestCode(demo, phone), 5);
      await demo.advance(MINUTE);
    }
    await demo.restart();
    await expect(verify(phone, await requestCode(demo, phone))).rejects.toMatchObject({
      code: 'rate_limited',
      message: 'There have been too many wrong codes. Try again in 58 min.',
    });
    await demo.advance(58 * MINUTE);
    expect((await signUpByPhone(demo, phone)).user.phone).toBe(phone);
  });

  it('is sent five times in an hour at most', async () => {
    const phone = newPhone();
    for (let i = 0; i < 5; i++) {
      await ask(phone);
      await demo.advance(MINUTE);
    }
    await expect(ask(phone)).rejects.toMatchObject(refusal('rate_limited'));
    expect((await demo.call(sandboxApi.outbox, { query: { to: phone } })).items).toHaveLength(5);
    await demo.advance(HOUR);
    await expect(ask(phone)).resolves.toEqual({ done: true });
  });

  it('that cannot be sent costs no wait, and leaves the earlier one working', async () => {
    const phone = newPhone();
    const code = await requestCode(demo, phone);
    await demo.advance(MINUTE);
    const down = () => Promise.reject(new Error('The webhook is down'));
    for (let i = 0; i < 6; i++) {
      await expect(
        sendCode(
          { ...demo.server.services, senders: { sendSms: down, sendMail: down } },
          phone,
          '127.0.0.1',
        ),
      ).rejects.toThrow('The webhook is down');
    }
    expect((await verify(phone, code)).user.phone).toBe(phone);
    await expect(ask(phone)).resolves.toEqual({ done: true });
  });

  it('is stored without the code or the number', async () => {
    await demo.advance(DAY);
    const phone = newPhone();
    const code = await requestCode(demo, phone);
    const rows = await demo.server.services.db.select().from(phoneCodes);
    expect(rows).toHaveLength(1);
    expect(JSON.stringify(rows)).not.toMatch(new RegExp(`${code}|${phone.slice(3)}`));
  });
});

describe('changing the number', () => {
  type Customer = Awaited<ReturnType<TestDemo['signUp']>>;
  const change = async (customer: Customer, phone: string) =>
    customer.call(api.auth.changePhone, { body: { phone, code: await requestCode(demo, phone) } });

  it('needs the new number’s code, and moves sign-in to it', async () => {
    const [old, next] = [newPhone(), newPhone()];
    const customer = await signUpByPhone(demo, old);
    await demo.advance(MINUTE);
    const oldCode = await requestCode(demo, old);
    await expect(
      customer.call(api.auth.changePhone, { body: { phone: next, code: oldCode } }),
    ).rejects.toMatchObject({ field: 'code' });

    expect((await change(customer, next)).phone).toBe(next);
    await expect(verify(old, oldCode, {})).rejects.toMatchObject(refusal('name_needed'));
    await demo.advance(MINUTE);
    expect((await signUpByPhone(demo, next)).user.id).toBe(customer.user.id);
  });

  it('refuses a number that another account has', async () => {
    const phone = newPhone();
    await signUpByPhone(demo, phone);
    await demo.advance(MINUTE);
    await expect(change(await demo.signUp(), phone)).rejects.toMatchObject(refusal('phone_taken'));
  });

  it('does not free the old number to use its owner’s referral code', async () => {
    const old = newPhone();
    const inviter = await signUpByPhone(demo, old);
    await change(inviter, newPhone());
    await demo.advance(MINUTE);
    await expect(
      signUpByPhone(demo, old, { referralCode: inviter.user.referralCode }),
    ).rejects.toMatchObject({ code: 'same_person', field: 'referralCode' });
  });
});
