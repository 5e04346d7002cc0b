import { z } from 'zod';

const MONTHS = [
  'January',
  'February',
  'March',
  'April',
  'May',
  'June',
  'July',
  'August',
  'September',
  'October',
  'November',
  'December',
];
const EARLIEST_YEAR = 1900;

const UNREADABLE = 'Enter the day, month and year, such as 29 Feb 2000 or 29/2/2000.';

/** Matched in turn against the date's numbers and words, joined by single spaces. */
const LAYOUTS = [
  /^(?<year>\d{4}) (?<month>\d{1,2}|[a-z]{3,}) (?<day>\d{1,2})$/,
  /^(?<day>\d{1,2}) (?<month>\d{1,2}|[a-z]{3,}) (?<year>\d{2}|\d{4})$/,
  /^(?<month>[a-z]{3,}) (?<day>\d{1,2}) (?<year>\d{2}|\d{4})$/,
  // No month is numbered 19 or 20, so eight digits can be read only one way.
  /^(?<day>\d\d)(?<month>\d\d)(?<year>(?:19|20)\d\d)$/,
  /^(?<year>\d{4})(?<month>\d\d)(?<day>\d\d)$/,
];

function wordsOf(text: string): string {
  const tidy = text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/(\d)(?:st|nd|rd|th)\b|\b(?:of|the)\b/g, '$1');
  return tidy.match(/\d+|[a-z]+/g)?.join(' ') ?? '';
}

/** From 1 for January; 0 for a word that names no month. */
function monthNumber(month: string): number {
  return Number(month) || MONTHS.findIndex((name) => name.toLowerCase().startsWith(month)) + 1;
}

function readBirthday(text: string): { date: string } | { problem: string } {
  const words = wordsOf(text);
  const { day, month, year } =
    LAYOUTS.map((layout) => layout.exec(words)).find(Boolean)?.groups ?? {};
  if (!day || !month || !year) return { problem: UNREADABLE };
  if (year.length < 4) return { problem: 'Write the year in full, such as 1990.' };
  if (Number(year) < EARLIEST_YEAR) return { problem: `Enter a year from ${EARLIEST_YEAR} on.` };

  const number = monthNumber(month);
  if (number === 0) return { problem: UNREADABLE };
  if (number > MONTHS.length) {
    return { problem: `There is no month ${number}. Put the day first, as in 29/2/2000.` };
  }
  const date = `${year}-${String(number).padStart(2, '0')}-${day.padStart(2, '0')}`;
  if (z.regexes.date.test(date)) return { date };
  return { problem: `${MONTHS[number - 1]} ${year} has no day ${Number(day)}.` };
}

/** A plain date, never an instant, as people write it with the day first. It gives "2000-02-29". */
export const birthdayField = z
  .string(UNREADABLE)
  .max(60, UNREADABLE)
  .transform((text, context) => {
    const reading = readBirthday(text);
    if ('date' in reading) return reading.date;
    context.addIssue({ code: 'custom', message: reading.problem });
    return z.NEVER;
  });

/** What is wrong with a birthday that has not come yet, where both are plain dates. */
export function futureBirthdayProblem(birthday: string, today: string): string | undefined {
  if (birthday <= today) return undefined;
  return `${formatPlainDate(birthday)} is in the future. Enter the date you were born.`;
}

/** "2000-02-29" as "29 February". */
export function formatDayAndMonth(date: string): string {
  return `${Number(date.slice(8))} ${MONTHS[Number(date.slice(5, 7)) - 1]}`;
}

/** "2000-02-29" as "29 February 2000". */
export function formatPlainDate(date: string): string {
  return `${formatDayAndMonth(date)} ${date.slice(0, 4)}`;
}
