import { randomBytes, randomUUID } from 'node:crypto';

/** What to send in place of one field, given a value that the field would have accepted. */
export type Spoiler = (valid: unknown) => unknown;

const DEPTH = 5000;

function always(...values: unknown[]): Spoiler[] {
  return values.map((value) => () => value);
}

/** What passes a loose schema and is then refused by the database. */
export const WORST_SPOILERS: Spoiler[] = [
  (valid) => `${String(valid)}\u0000`,
  (valid) => `${String(valid)}\ud800`,
  ...always(2 ** 31, null),
];

export const SPOILERS: Spoiler[] = [
  ...WORST_SPOILERS,
  (valid) => valid,
  (valid) => String(valid).toUpperCase(),
  (valid) => ` ${String(valid)}\r\n`,
  (valid) => [valid, valid],
  (valid) => Array.from({ length: 1001 }, () => valid),
  () => randomUUID(),
  // Too long for an index entry, even compressed.
  () => randomBytes(6000).toString('base64url'),
  ...always(undefined, true, [], {}, [[]], [null], { length: 1e9 }, { toString: 1 }),
  ...always(0, -1, 1.5, 1e-320, 2 ** 53 - 1, -(2 ** 53), 1e308, 90, -180),
  ...always('', ' ', '\u0000', '\udfff', '%', '\\', "'; --", '<b>', '$1', '../', 'NaN', '1e999'),
  ...always('-1', '9'.repeat(15), '9'.repeat(30), '٣', 'ﷺ'.repeat(60), '👩‍👩‍👧'.repeat(20), '\u202e'),
  ...always('a'.repeat(100_000), ' '.repeat(90_000) + 'a', '1,'.repeat(45_000), '"'.repeat(40_001)),
  ...always('00000000-0000-0000-0000-000000000000', '__proto__', 'constructor', 'toString'),
  ...always('0000-01-01', '9999-12-31', '2027-02-30', '2027-01-06T24:00:00Z'),
  ...always('0000-01-01T00:00:00+23:59', '9999-12-31T23:59:59-23:59', '+275760-09-13T00:00:00Z'),
  ...always(JSON.parse('{"__proto__":{"admin":true}}'), { constructor: { prototype: { a: 1 } } }),
];

/** Whole bodies and socket events. Each is within every size limit. */
export const BAD_TEXTS: (string | Buffer)[] = [
  '['.repeat(DEPTH) + ']'.repeat(DEPTH),
  `${'{"":'.repeat(DEPTH / 2)}0${'}'.repeat(DEPTH / 2)}`,
  '{"unfinished":',
  '1e999',
  Buffer.from([0x7b, 0xff, 0xfe, 0x00]),
];

export const BAD_HEADERS: Record<string, string>[] = [
  { authorization: `Bearer ${'é'.repeat(4000)}` },
  { authorization: '' },
  { 'content-type': 'text/plain' },
  { 'content-type': 'multipart/form-data; boundary=' },
  { 'content-encoding': 'gzip', 'accept-encoding': ';q=', range: 'bytes=9-1' },
  { host: '[', origin: 'null', 'x-forwarded-for': 'nobody', 'x-signature': `t=${'9'.repeat(20)},` },
];

/** Endings for a URL. */
export const BAD_ENDINGS = ['%', '%ED%A0%80', '/', '?%', '?cursor=1&cursor=2&__proto__[a]=1'];
