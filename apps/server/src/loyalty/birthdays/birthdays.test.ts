import { randomUUID } from 'node:crypto';
import { api, DAY, HOUR, singaporeDate, startOfDate, supportBirthdayApi } from '@hantar/core';
import {
  asSupport,
  balanceOf,
  leave,
  ledgerOf,
  startTestDemo,
  type TestCustomer,
  type TestDemo,
} from '@hantar/testing';
import { afterEach, beforeEach, describe, expect, it } from 'vitest';
import { identityHashes } from '../../customers/identities/tables.ts';
import { bonusesPaidTo, bonusTimer } from './bonuses.ts';

// Each test starts on 6 January 2027.
let demo: TestDemo;
beforeEach(async () => {
  demo = await startTestDemo({ frozenClock: true });
});
afterEach(() => demo.close());

const paydaysOf = async (customer: TestCustomer) =>
  (await ledgerOf(customer)).map(({ createdAt }) => singaporeDate(createdAt));

const nextBonusOf = async (customer: TestCustomer) =>
  (await customer.call(api.birthday.status)).nextBonusOn;

const correct = ({ user }: TestCustomer, birthday: string) =>
  asSupport(demo)(supportBirthdayApi.correct, { params: { id: user.id }, body: { birthday } });

describe('saving a birthday', () => {
  it('pays at once on the day, with no multiplier, and next year for one that has passed', async () => {
    const today = await demo.signUp({ birthday: '6 Jan 1990' });
    expect(today.user).toMatchObject({ birthday: '1990-01-06', pointsBalance: 200 });

    const gold = await demo.signUp();
    await demo.givePoints(gold, 5000);
    const saved = await gold.call(api.me.update, { body: { birthday: '6/1/1990' } });
    expect(saved.pointsBalance).toBe(5200);

    const passed = await demo.signUp({ birthday: '5/1/1990' });
    expect([passed.user.pointsBalance, await nextBonusOf(passed)]).toEqual([0, '2028-01-05']);
  });

  it('refuses a future or impossible date, and a second one', async () => {
    const email = 'mei@example.com';
    const refusal = { code: 'invalid', field: 'birthday' };
    await expect(demo.signUp({ email, birthday: '2027-01-07' })).rejects.toMatchObject(refusal);
    await expect(demo.signUp({ email, birthday: '2001-02-29' })).rejects.toMatchObject(refusal);

    const customer = await demo.signUp({ email });
    const save = (birthday: string) => customer.call(api.me.update, { body: { birthday } });
    await expect(save('7 Jan 2027')).rejects.toMatchObject(refusal);
    await save('1990-05-17');
    await expect(save('1990-01-06')).rejects.toMatchObject({ field: 'birthday' });
    expect(await customer.me()).toMatchObject({ birthday: '1990-05-17', pointsBalance: 0 });
  });
});

describe('the bonus', () => {
  it('falls due at midnight in Singapore, and is celebrated on one device', async () => {
    const customer = await demo.signUp({ birthday: '1990-01-07' });
    const socket = await customer.connect();
    await demo.jumpTo('2027-01-06T15:59:59.999Z');
    expect(await balanceOf(customer)).toBe(0);
    await demo.jumpTo('2027-01-06T16:00:00.000Z');
    expect(await balanceOf(customer)).toBe(200);
    await socket.waitFor('notification', (e) => e.notification.title === 'Happy birthday!');

    const { celebration } = await customer.call(api.celebrations.next);
    expect(celebration).toMatchObject({ kind: 'birthday', points: 200, dueOn: '2027-01-07' });
    const claim = async (caller: TestCustomer, key: string) =>
      (
        await caller.call(api.celebrations.claim, {
          params: { id: celebration!.id },
          body: { key },
        })
      ).granted;
    expect(await claim(await demo.signUp(), randomUUID())).toBe(false);
    const keys = [randomUUID(), randomUUID(), randomUUID()];
    const grants = await Promise.all(keys.map((key) => claim(customer, key)));
    expect(grants.filter(Boolean)).toHaveLength(1);
    expect(await claim(customer, keys[grants.indexOf(true)])).toBe(true);
    expect(await customer.call(api.celebrations.next)).toEqual({ celebration: null });
  });

  it('does not skip a leap day', async () => {
    const customer = await demo.signUp({ birthday: '2000-02-29' });
    for (const year of [2027, 2028]) {
      const last = startOfDate(`${year}-03-02`).getTime();
      for (let time = startOfDate(`${year}-02-27`).getTime(); time < last; time += 12 * HOUR) {
        await demo.jumpTo(time);
      }
      await customer.me();
    }
    expect(await paydaysOf(customer)).toEqual(['2027-02-28', '2028-02-29']);
    expect(await balanceOf(customer)).toBe(400);
  });

  it('is paid once when several servers run it together, and again after a restart', async () => {
    const customer = await demo.signUp({ birthday: '1990-01-07' });
    await demo.clock.moveTo(startOfDate('2027-01-07'));
    const run = () => bonusTimer.run(demo.server.services, customer.user.id);
    await Promise.all(Array.from({ length: 8 }, run));
    await demo.restart();
    await run();
    expect(await paydaysOf(customer)).toEqual(['2027-01-07']);
  });

  it('catches up on every year that the server missed, with one greeting', async () => {
    const customer = await demo.signUp({ birthday: '1990-03-01' });
    await demo.jumpTo(startOfDate('2077-02-01'));

    const { bonuses, nextBonusOn } = await customer.call(api.birthday.status);
    expect([bonuses.length, bonuses[0].dueOn, nextBonusOn]).toEqual([
      50,
      '2076-03-01',
      '2077-03-01',
    ]);
    expect((await customer.call(api.celebrations.next)).celebration?.points).toBe(10_000);
  });

  it('never comes twice in a year through a correction by support', async () => {
    const paid = await demo.signUp({ birthday: '1990-01-06' });
    await correct(paid, '1 June 1990');
    expect(await nextBonusOf(paid)).toBe('2028-06-01');
    await correct(paid, '1990-01-06');

    const unpaid = await demo.signUp({ birthday: '1990-02-01' });
    await correct(unpaid, '1990-03-01');
    await expect(correct(unpaid, '2030-01-01')).rejects.toMatchObject({ field: 'birthday' });

    for (const day of ['2027-02-01', '2027-03-01', '2027-12-31'])
      await demo.jumpTo(startOfDate(day));
    expect(await paydaysOf(paid)).toEqual(['2027-01-06']);
    expect(await paydaysOf(unpaid)).toEqual(['2027-03-01']);
  });

  it('waits 365 days for someone who deletes their account and rejoins', async () => {
    await demo.jumpTo(startOfDate('2027-12-30'));
    const first = await demo.signUp({ email: 'mei.ling@gmail.com', birthday: '1990-12-30' });
    await leave(first);
    await demo.jumpTo(startOfDate('2028-01-01'));

    const early = await demo.signUp({ email: 'meiling+2@gmail.com', birthday: '1990-01-01' });
    expect([early.user.pointsBalance, await nextBonusOf(early)]).toEqual([0, '2029-01-01']);
    await leave(early);
    const honest = await demo.signUp({ email: 'mei.ling@gmail.com', birthday: '1990-12-30' });
    expect(await nextBonusOf(honest)).toBe('2028-12-30');
  });

  it('stops with the account, whose hashes are forgotten after 24 months', async () => {
    const customer = await demo.signUp({ email: 'mei@example.com', birthday: '1990-02-01' });
    await leave(customer);
    const hashes = () => demo.server.services.db.select().from(identityHashes);

    await demo.advance(730 * DAY);
    expect(JSON.stringify(await hashes())).not.toContain('mei@');
    expect(await hashes()).toHaveLength(1);
    await demo.advance(2 * DAY);
    expect(await hashes()).toEqual([]);
    expect(await bonusesPaidTo(demo.server.services.db, [customer.user.id])).toEqual([]);
  });
});
