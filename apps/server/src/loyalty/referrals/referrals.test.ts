import { api, formatCode, inviteMessage, MINUTE } from '@hantar/core';
import {
  balanceOf,
  deliver,
  leave,
  ledgerOf,
  refund,
  startTestDemo,
  type TestCustomer,
  type TestDemo,
} from '@hantar/testing';
import { eq } from 'drizzle-orm';
import { afterAll, beforeAll, describe, expect, it, onTestFinished } from 'vitest';
import { notifications } from '../../customers/notifications/tables.ts';

let demo: TestDemo;
beforeAll(async () => {
  demo = await startTestDemo({ frozenClock: true });
});
afterAll(() => demo.close());

const invitedBy = ({ user }: TestCustomer, details = {}) =>
  demo.signUp({ name: 'Wei Jie Lim', referralCode: user.referralCode, ...details });

async function pair() {
  const referrer = await demo.signUp({ name: 'Aisha Rahman' });
  return { referrer, friend: await invitedBy(referrer) };
}

const addCode = (customer: TestCustomer, { user }: TestCustomer) =>
  customer.call(api.referrals.addCode, { body: { referralCode: user.referralCode } });

const friendsOf = async (customer: TestCustomer) =>
  (await customer.call(api.referrals.friends, { query: {} })).items;

const notificationsOf = ({ user }: TestCustomer) =>
  demo.server.services.db.select().from(notifications).where(eq(notifications.userId, user.id));

const balances = (...customers: TestCustomer[]) => Promise.all(customers.map(balanceOf));

const refused = (code: string) => ({ code, field: 'referralCode' });

describe('a code', () => {
  it('names its owner by first name, however it is typed or pasted', async () => {
    const referrer = await demo.signUp({ name: 'Aisha Rahman' });
    const code = referrer.user.referralCode;
    for (const referralCode of [formatCode(code).toLowerCase(), inviteMessage(demo.url, code)]) {
      const invitation = await demo.call(api.referrals.check, { query: { referralCode } });
      expect(invitation).toEqual({ code, inviterName: 'Aisha' });
      expect((await demo.signUp({ referralCode })).user.referredBy).toBe(referrer.user.id);
    }
  });

  it('that is unknown makes no account, and sign-up can go on without it', async () => {
    const email = 'unknown-code@example.com';
    for (const referralCode of ['AAAAAAAA', 'nonsense']) {
      await expect(demo.signUp({ email, referralCode })).rejects.toMatchObject(
        refused('unknown_code'),
      );
    }
    expect((await demo.signUp({ email })).user.referredBy).toBeNull();
  });

  it('can be added once, until the first order completes', async () => {
    const [referrer, other, friend, late] = await Promise.all(
      [1, 2, 3, 4].map(() => demo.signUp()),
    );
    const { id } = await friend.bookPaid();
    const body = { referralCode: referrer.user.referralCode };
    expect((await friend.call(api.me.update, { body })).referredBy).toBe(referrer.user.id);
    expect(await addCode(friend, referrer)).toMatchObject({ canAddCode: false });
    await expect(addCode(friend, other)).rejects.toMatchObject(refused('already_referred'));
    await demo.drive(id, 'completed');
    expect(await balanceOf(referrer)).toBe(300);

    await deliver(demo, late);
    await expect(addCode(late, referrer)).rejects.toMatchObject(refused('too_late'));
  });

  it('is refused to its owner, under any address of one mailbox', async () => {
    const owner = await demo.signUp({ email: 'nur.ain@gmail.com' });
    await expect(addCode(owner, owner)).rejects.toMatchObject(refused('own_code'));
    await expect(invitedBy(owner, { email: 'NurAin+2@gmail.com' })).rejects.toMatchObject(
      refused('same_person'),
    );
  });

  it('is refused where it would close a loop', async () => {
    const first = await demo.signUp({ email: 'loop@example.com' });
    const third = await invitedBy(await invitedBy(first));
    await expect(addCode(first, third)).rejects.toMatchObject(refused('referral_loop'));
    await expect(invitedBy(third, { email: 'loop+2@example.com' })).rejects.toMatchObject(
      refused('referral_loop'),
    );
  });

  it('goes one way when two friends add each other’s at once', async () => {
    for (let round = 0; round < 5; round++) {
      const [a, b] = [await demo.signUp(), await demo.signUp()];
      const results = await Promise.allSettled([addCode(a, b), addCode(b, a)]);
      const reasons = results.flatMap((result) => result.reason?.code ?? []);
      expect(reasons).toEqual(['referral_loop']);
    }
  });

  it('cannot be guessed at speed, by any mix of the calls that take one', async () => {
    const limited = await startTestDemo({
      frozenClock: true,
      environment: { RATE_LIMIT_SCALE: '1' },
    });
    onTestFinished(limited.close);
    const [inviter, customer] = [await limited.signUp(), await limited.signUp()];
    const tryEveryCall = (referralCode: string) =>
      [
        limited.call(api.referrals.check, { query: { referralCode } }),
        customer.call(api.referrals.addCode, { body: { referralCode } }),
        customer.call(api.me.update, { body: { referralCode } }),
        limited.signUp({ referralCode }),
        limited.call(api.auth.verifyCode, {
          body: { phone: '8123 4501', code: '000000', referralCode },
        }),
      ].map((call) => call.catch((refusal) => refusal.code));
    const limitedOf = async (...codes: string[]) =>
      (await Promise.all(codes.flatMap(tryEveryCall))).filter((code) => code === 'rate_limited');

    expect(await limitedOf(inviter.user.referralCode)).toHaveLength(0);
    expect(await limitedOf(...Array(5).fill('AAAAAAAA'))).toHaveLength(5);
    expect(await limitedOf(inviter.user.referralCode)).toHaveLength(5);
  });
});

describe('the reward', () => {
  it('goes to both sides once, as the referrer follows the friend’s progress', async () => {
    const { referrer, friend } = await pair();
    expect((await notificationsOf(referrer))[0].title).toBe('Wei joined with your code');
    expect(await friendsOf(referrer)).toEqual([
      {
        id: expect.any(String),
        firstName: 'Wei',
        progress: 'joined',
        joinedAt: expect.any(String),
        rewardedAt: null,
      },
    ]);

    const socket = await referrer.connect();
    const { id, totalCents } = await friend.bookPaid();
    await socket.waitFor('stale');
    expect(await friendsOf(referrer)).toMatchObject([{ progress: 'booked' }]);
    await demo.drive(id, 'completed');
    await deliver(demo, friend, 2000);

    expect(await balances(referrer, friend)).toEqual([300, 320 + Math.floor(totalCents / 100)]);
    expect(await referrer.call(api.referrals.status)).toMatchObject({
      friendsJoined: 1,
      pointsWaiting: 0,
      pointsEarned: 300,
    });
    expect(await referrer.call(api.celebrations.next)).toMatchObject({
      celebration: { kind: 'friend', friendName: 'Wei', points: 300 },
    });
    expect((await friend.call(api.celebrations.next)).celebration?.kind).toBe('welcome');
    expect(JSON.stringify(await ledgerOf(referrer))).not.toContain(id);
  });

  it('is not used up by a cancelled or a failed order', async () => {
    const { referrer, friend } = await pair();
    await friend.call(api.orders.cancel, { params: { id: (await friend.bookPaid()).id } });
    await friend.bookPaid();
    await demo.advance(11 * MINUTE);
    expect(await balances(referrer, friend)).toEqual([0, 0]);
    await deliver(demo, friend);
    expect(await balances(referrer, friend)).toEqual([300, 320]);
  });

  it('is reversed once every delivery is refunded in full, and earned again by the next', async () => {
    const { referrer, friend } = await pair();
    const first = await deliver(demo, friend);
    await refund(demo, await deliver(demo, friend));
    await refund(demo, first, 1000);
    expect(await balances(referrer, friend)).toEqual([300, 310]);

    await refund(demo, first);
    expect(await referrer.me()).toMatchObject({ pointsBalance: 0, lifetimePoints: 0 });
    expect(await referrer.call(api.celebrations.next)).toEqual({ celebration: null });
    await deliver(demo, friend);
    expect(await balances(referrer, friend)).toEqual([300, 320]);
  });

  it('stands while any delivery does, whichever earned it', async () => {
    const { referrer, friend } = await pair();
    const [first, second] = [await deliver(demo, friend), await deliver(demo, friend)];
    const progress = async () =>
      (await referrer.call(api.referrals.friends, { query: {} })).items[0]?.progress;

    await refund(demo, first);
    expect([await balances(referrer, friend), await progress()]).toEqual([[300, 320], 'rewarded']);
    await refund(demo, second);
    expect([await balances(referrer, friend), await progress()]).toEqual([[0, 0], 'joined']);
  });

  it('is not promised to a customer who could not have it', async () => {
    const { referrer, friend } = await pair();
    const [newcomer, regular] = [await demo.signUp(), await demo.signUp()];
    await deliver(demo, regular);
    const obstacle = async (customer: TestCustomer, { user: { referralCode } }: TestCustomer) =>
      (await customer.call(api.referrals.tryCode, { query: { referralCode } })).obstacle?.code;

    expect(await obstacle(referrer, referrer)).toBe('own_code');
    expect(await obstacle(referrer, friend)).toBe('referral_loop');
    expect(await obstacle(friend, regular)).toBe('already_referred');
    expect(await obstacle(regular, referrer)).toBe('too_late');
    expect(await obstacle(newcomer, referrer)).toBeUndefined();
    expect((await newcomer.me()).referredBy).toBeNull();
  });

  it('is paid to a chain of friends who all finish at once', async () => {
    const chain = [await demo.signUp()];
    for (let link = 0; link < 4; link++) chain.push(await invitedBy(chain[link]));
    await Promise.all(chain.map((customer) => deliver(demo, customer)));
    expect(await balances(...chain)).toEqual([320, 620, 620, 620, 320]);
  });

  it('still goes to the friend if the referrer has left, whose code then ends', async () => {
    const { referrer, friend } = await pair();
    await leave(referrer);
    const told = await notificationsOf(referrer);
    const order = await deliver(demo, friend);

    expect(await balanceOf(friend)).toBe(320);
    expect((await friend.call(api.referrals.status)).invitation?.inviterName).toBeNull();
    await expect(invitedBy(referrer)).rejects.toMatchObject(refused('unknown_code'));
    await refund(demo, order);
    expect(await balanceOf(friend)).toBe(0);
    expect(await notificationsOf(referrer)).toEqual(told);
  });

  it('is not earned again by someone who deletes their account and rejoins', async () => {
    const referrer = await demo.signUp();
    const email = 'rejoin@example.com';
    await leave(await invitedBy(referrer, { email }));
    const second = await invitedBy(referrer, { email });
    await deliver(demo, second);
    await leave(second);

    await expect(invitedBy(await demo.signUp(), { email })).rejects.toMatchObject(
      refused('already_referred'),
    );
    expect((await friendsOf(referrer)).map(({ progress }) => progress)).toEqual([
      'rewarded',
      'void',
    ]);
  });
});

it('takes a deleted friend’s name from everywhere that the referrer saw it', async () => {
  const { referrer, friend } = await pair();
  await deliver(demo, friend);
  const seen = () =>
    Promise.all([
      friendsOf(referrer),
      ledgerOf(referrer),
      notificationsOf(referrer),
      referrer.call(api.celebrations.next),
    ]);
  for (const place of await seen()) expect(JSON.stringify(place)).toContain('Wei');

  await leave(friend);
  expect(JSON.stringify(await seen())).not.toContain('Wei');
  expect(await balanceOf(referrer)).toBe(300);
});
