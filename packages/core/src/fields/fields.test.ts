import { isValidPhoneNumber } from 'libphonenumber-js/max';
import { describe, expect, it } from 'vitest';
import { codeIn } from '../sign-in.ts';
import { emailField } from './email.ts';
import { parseMobile, parsePhone } from './phone.ts';
import { lineField, optionalField, paragraphField } from './text.ts';
import { unitField } from './unit.ts';

describe('a phone number', () => {
  it('is judged as libphonenumber would, whichever four digits begin it', () => {
    const numbers = Array.from({ length: 9000 }, (_, index) => `${1000 + index}4501`);
    expect(numbers.filter(parsePhone)).toEqual(numbers.filter((n) => isValidPhoneNumber(n, 'SG')));
  });

  it.each([
    '8123 4501',
    '+6581234501',
    '65-8123-4501',
    '(65) 8123 4501',
    '6581234501',
    '8123.4501',
    '\u202a+65 8123\u20114501\u202c',
    '８１２３４５０１',
    '8123\ufe0d 4501',
    '8123 4501 (Office)',
    'Tel: 0065 8123 4501',
    'HP81234501',
    '8123 4501, ext. 12',
    '٨١٢٣٤٥٠١',
  ])('is the same number when typed as %j', (text) => expect(parsePhone(text)).toBe('+6581234501'));

  it.each([
    '',
    '8123 450',
    '1234 5678',
    '+60 12 345 6789',
    'call 81234501',
    '8123 4501, 65 9123 4567',
    '8123 4501, 9123 4567',
    '81234501;9123456',
  ])('is refused as %j', (text) => expect(parsePhone(text)).toBeNull());

  it.each(['3012 3456', '3312 3456', '3912 3456', '9912 3456', '8001 2345'])(
    'is refused as %j, a prefix that is not in use',
    (text) => expect(parsePhone(text)).toBeNull(),
  );

  it('may be an internet line', () => expect(parsePhone('3123 4567')).toBe('+6531234567'));

  it('may be a landline for a contact, even one that starts with 65, but not for a code', () => {
    expect([parsePhone('6581 2345'), parseMobile('6581 2345')]).toEqual(['+6565812345', null]);
  });
});

describe('a unit', () => {
  it.each([
    ['#05-67', '#05-67'],
    ['5-67', '#05-67'],
    ['unit b2 – 15', '#B2-15'],
    ['# 12 345a', '#12-345A'],
    ['#01-05/06', '#01-05/06'],
    ['#11- 02/03/04/05/06/07/08', '#11-02/03/04/05/06/07/08'],
    ['a02-07', '#A02-07'],
  ])('reads %j as %s', (text, unit) => expect(unitField.parse(text)).toBe(unit));

  it.each(['Level 3', '#12', '12th floor', 'Ward 82 Bed 3', '#22-04, Tower 2'])(
    'keeps %j as typed',
    (text) => expect(unitField.parse(text)).toBe(text),
  );
});

describe('text', () => {
  it('loses what cannot be printed, and keeps emoji', () => {
    expect(lineField('a name', 20).parse(' Mei\u0000 \n Lin\ud800 🎂 ')).toBe('Mei Lin 🎂');
    expect(paragraphField('a note', 20).parse('Gate B\nRing\u0007')).toBe('Gate B\nRing');
  });

  it('counts as absent when an optional field is blank', () => {
    const field = optionalField(unitField);
    expect([' ', null, undefined].map((text) => field.parse(text))).toEqual([
      undefined,
      undefined,
      undefined,
    ]);
  });
});

describe('an email address', () => {
  it.each([
    ' Mei.Lin+cakes@Example.COM ',
    'Mei Lin <mei.lin+cakes@example.com>;',
    'mailto:mei.lin+cakes@example.com',
    'mei.lin+cakes@example.com.',
    '\u200bmei.lin+cakes＠example．com\u00a0',
  ])('is the same address when typed as %j', (text) =>
    expect(emailField.parse(text)).toBe('mei.lin+cakes@example.com'),
  );

  it.each(['mei', 'mei@example', 'mei lin@example.com', 'a@example.com, Ben <b@example.com>'])(
    'is refused as %j',
    (text) => expect(emailField.safeParse(text).success).toBe(false),
  );
});

describe('a one-time code', () => {
  it.each([
    '012345',
    ' 012 345 ',
    '012-345',
    '０１２３４５',
    '012345 is your code. It lasts 10 minutes.',
  ])('is found in %j', (text) => expect(codeIn(text)).toBe('012345'));

  it.each(['12345', '1234567', '012345 or 543210'])('is not guessed from %j', (text) =>
    expect(codeIn(text)).toBeUndefined(),
  );
});
