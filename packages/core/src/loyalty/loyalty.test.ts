import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { birthdayField, formatPlainDate } from '../fields/birthday.ts';
import { BIRTHDAY_POINTS, bonusDatesUntil, nextBonusDate } from './birthday.ts';
import { VOUCHER_REWARDS } from './catalogue.ts';
import { inviteMessage, mailboxOf, parseReferralCode } from './referral.ts';
import { prizeFor, prizeName } from './scratch-cards.ts';
import { pointsFor, tierProgress } from './tiers.ts';
import { bestVoucher, voucherOutlook, whatPointsBuy } from './vouchers.ts';

describe('a birthday', () => {
  it.each([
    '29/2/2000',
    '29 Feb 2000',
    '2000-02-29',
    '29.02.2000',
    ' 29-FEB-2000 ',
    '29th of February, 2000',
    'Feb 29, 2000',
    '29022000',
    '20000229',
    '29feb2000',
    '2000年2月29日',
    '２９／２／２０００',
  ])('is the same date when typed as %j', (text) => {
    expect(birthdayField.parse(text)).toBe('2000-02-29');
  });

  it('is read with the day first', () => {
    expect(birthdayField.parse('3/4/1990')).toBe('1990-04-03');
    expect(birthdayField.parse('1 Sept 1990')).toBe('1990-09-01');
  });

  it.each([
    ['29/2/2001', 'February 2001 has no day 29.'],
    ['31 Apr 1990', 'April 1990 has no day 31.'],
    ['2/29/2000', 'There is no month 29. Put the day first'],
    ['29/2/00', 'Write the year in full'],
    ['1/1/1850', 'from 1900 on'],
    ['29 Feb', 'Enter the day, month and year'],
    ['1 Smarch 1990', 'Enter the day, month and year'],
    ['2000-02-29T00:00:00Z', 'Enter the day, month and year'],
  ])('is refused as %j, with the cause', (text, message) => {
    expect(birthdayField.safeParse(text).error?.issues[0].message).toContain(message);
  });

  it('reads back from its own words', () => {
    const dates = fc.date({ min: new Date('1900'), max: new Date('2099'), noInvalidDate: true });
    fc.assert(
      fc.property(dates, (instant) => {
        const date = instant.toISOString().slice(0, 10);
        expect(birthdayField.parse(formatPlainDate(date))).toBe(date);
      }),
    );
  });
});

describe('the next birthday bonus', () => {
  it('is today for a birthday today, and next year for one that has passed', () => {
    expect(nextBonusDate('1990-01-06', '2027-01-06')).toBe('2027-01-06');
    expect(nextBonusDate('1990-01-05', '2027-01-06')).toBe('2028-01-05');
  });

  it('is on 28 February only in years without a 29th', () => {
    expect(bonusDatesUntil('2000-02-29', '2099-02-28', '2104-02-29')).toEqual(
      ['2099', '2100', '2101', '2102', '2103'].map((year) => `${year}-02-28`).concat('2104-02-29'),
    );
  });

  it('is never in a year that has had one', () => {
    const last = { onThisAccount: '2027-01-06' };
    expect(nextBonusDate('1990-12-31', '2027-01-06', last)).toBe('2028-12-31');
  });

  it('is at least 365 days after that of a deleted account', () => {
    const last = { onDeletedAccounts: '2028-12-30' };
    expect(nextBonusDate('1990-12-29', '2028-12-31', last)).toBe('2030-12-29');
    expect(nextBonusDate('1990-12-30', '2028-12-31', last)).toBe('2029-12-30');
  });
});

describe('a referral code', () => {
  it.each([
    'R4TK9WPD',
    ' r4tk 9wpd\n',
    'r4tk-9wpd',
    'R4TK–9WPD',
    'https://hantar.example/invite/R4TK9WPD?from=chat',
    'hantar://invite/r4tk9wpd/',
    inviteMessage('https://hantar.example', 'R4TK9WPD'),
  ])('is found in %j', (text) => expect(parseReferralCode(text)).toBe('R4TK9WPD'));

  it.each(['', 'R4TK9WP', 'R4TK9WPDA', 'R0TK9WPD', 'https://hantar.example/invite/'])(
    'is not found in %j',
    (text) => expect(parseReferralCode(text)).toBeNull(),
  );

  it('knows one mailbox behind several addresses', () => {
    expect(mailboxOf('Mei.Ling+parcels@googlemail.com')).toBe(mailboxOf('meiling@gmail.com'));
    expect(mailboxOf('mei+a@example.com')).toBe(mailboxOf('mei@example.com'));
    expect(mailboxOf('mei.ling@example.com')).not.toBe(mailboxOf('meiling@example.com'));
  });
});

describe('points', () => {
  it('round down at each tier', () => {
    expect(['Bronze', 'Silver', 'Gold'].map((tier) => pointsFor(1650, tier))).toEqual([16, 20, 24]);
  });

  it('measure the way to the next tier', () => {
    expect(tierProgress(2000)).toEqual({ next: 'Gold', pointsToGo: 3000, fraction: 0.25 });
    expect(tierProgress(5000)).toBeNull();
  });

  it.each([
    [100, true, '100 more points to S$2 off'],
    [BIRTHDAY_POINTS, false, 'enough for S$2 off after your first delivery'],
    [BIRTHDAY_POINTS, true, 'enough for S$2 off a delivery'],
    [999, false, 'enough for S$5 off a delivery'],
  ])('say what %i buy, with a delivery made: %s', (pointsBalance, hasDelivered, words) => {
    const outlook = voucherOutlook(VOUCHER_REWARDS, { pointsBalance, hasDelivered });
    expect(whatPointsBuy(outlook!, pointsBalance)).toBe(words);
  });
});

it('draws scratch card prizes at the published odds', () => {
  const counts = {};
  for (let draw = 0; draw < 100; draw++) {
    const name = prizeName(prizeFor(draw));
    counts[name] = (counts[name] ?? 0) + 1;
  }
  expect(counts).toEqual({
    'No prize': 40,
    '10 points': 35,
    '25 points': 20,
    '100 points': 4,
    'S$5 voucher': 1,
  });
});

it('suggests the voucher that saves most, wastes least and expires first', () => {
  const vouchers = [
    { id: 'used', valueCents: 2000, status: 'used', expiresAt: '2027-01-10' },
    { id: 'ten', valueCents: 1000, status: 'active', expiresAt: '2027-01-10' },
    { id: 'later five', valueCents: 500, status: 'active', expiresAt: '2027-03-01' },
    { id: 'five', valueCents: 500, status: 'active', expiresAt: '2027-02-01' },
  ];
  expect(bestVoucher(vouchers, 3000)?.id).toBe('ten');
  expect(bestVoucher(vouchers, 500)?.id).toBe('five');
  expect(bestVoucher([], 500)).toBeUndefined();
});
