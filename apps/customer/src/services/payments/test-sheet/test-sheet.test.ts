import { TEST_CARDS } from '@hantar/core/test-payer';
import { cardSchemaAt, formatCardNumber, formatExpiry } from './card-fields.ts';

const schema = cardSchemaAt(Date.parse('2027-02-28T16:00:00Z'));
const GOOD = { number: '4242 4242 4242 4242', expiry: '03/27', securityCode: '123', save: false };

test('a number is grouped as its card is, however it was pasted', () => {
  expect(formatCardNumber(' 4242-4242-4242-4242\n')).toBe('4242 4242 4242 4242');
  expect(formatCardNumber(TEST_CARDS.amex)).toBe('3782 822463 10005');
});

test.each(['329', '3/29', '0329', '03 / 2029'])('the expiry %s becomes 03/29', (text) => {
  expect(formatExpiry(text)).toBe('03/29');
});

test('a card is good to the end of its month', () => {
  expect(schema.parse(GOOD)).toMatchObject({ number: TEST_CARDS.succeeds, expiryYear: 2027 });
});

test.each([
  [{ number: '' }, 'Enter the card number.'],
  [{ number: '4242 4242 4242 4241' }, 'Check the card number.'],
  [{ expiry: '13/29' }, 'Enter it as MM/YY.'],
  [{ expiry: '02/27' }, 'This card has expired.'],
  [{ number: TEST_CARDS.amex }, 'It should have 4 digits.'],
])('%j is refused by name', (change, message) => {
  const { error } = schema.safeParse({ ...GOOD, ...change });
  expect(error?.issues.map((issue) => issue.message)).toEqual([message]);
});
