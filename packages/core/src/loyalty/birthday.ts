import { z } from 'zod';
import { DAY, epochOf } from '../time.ts';

// Every date here is a plain date in Singapore, such as "2027-02-28", so text order is date order.

export const BIRTHDAY_POINTS = 200;
/** Someone who deletes their account and rejoins waits this long after their last bonus. */
const REJOINING_WAIT_DAYS = 365;

export function yearOf(date: string): number {
  return Number(date.slice(0, 4));
}

export function isLeapDay(date: string): boolean {
  return date.endsWith('-02-29');
}

/** 00:00 in Singapore on a date. */
export function startOfDate(date: string): Date {
  return new Date(`${date}T00:00:00+08:00`);
}

export function daysBetween(from: string, to: string): number {
  return (epochOf(to) - epochOf(from)) / DAY;
}

/** The day of a year on which the bonus falls due. 29 February gives way to the 28th. */
function bonusDateIn(birthday: string, year: number): string {
  const date = `${year}${birthday.slice(4)}`;
  return z.regexes.date.test(date) ? date : `${year}-02-28`;
}

/** The dates of the latest bonuses paid to a person. */
export interface LastBonuses {
  onThisAccount?: string;
  onDeletedAccounts?: string;
}

/** The first bonus from `today` on. A calendar year never has two. */
export function nextBonusDate(birthday: string, today: string, last: LastBonuses = {}): string {
  const { onThisAccount, onDeletedAccounts } = last;
  const paidYears = [onThisAccount, onDeletedAccounts].map((date) => (date ? yearOf(date) : 0));
  const isTooEarly = (date: string): boolean =>
    date < today ||
    (onDeletedAccounts !== undefined && daysBetween(onDeletedAccounts, date) < REJOINING_WAIT_DAYS);

  let year = Math.max(yearOf(today), Math.max(...paidYears) + 1);
  while (isTooEarly(bonusDateIn(birthday, year))) year += 1;
  return bonusDateIn(birthday, year);
}

/** Every bonus date from `first` to `today`: several, if the server was down for years. */
export function bonusDatesUntil(birthday: string, first: string, today: string): string[] {
  const years = Math.max(0, yearOf(today) - yearOf(first) + 1);
  return Array.from({ length: years }, (_, index) =>
    bonusDateIn(birthday, yearOf(first) + index),
  ).filter((date) => date <= today);
}

export function birthdayGreeting(dueOn: string, today: string): string {
  return dueOn < today ? 'Happy belated birthday' : 'Happy birthday';
}
