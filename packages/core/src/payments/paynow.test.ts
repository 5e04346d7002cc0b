import { expect, test } from 'vitest';
import { payNowPayload, sgqrChecksum } from './paynow.ts';

/** From the tests of two open-source generators: PayNowQRString and sg.qrstudio. */
const PUBLISHED = [
  '00020101021226490009SG.PAYNOW010120210201101550Z03010040820201127520400005303702540550.005802SG5907Qryptal6009Singapore62060102AJ630488E9',
  '00020101021226470009SG.PAYNOW010120208123456780301004082026030452040000530370254040.995802SG5911testcompany6009Singapore62270123testordernumber1234567863040047',
];

test.each(PUBLISHED)('the checksum matches published payload %#', (payload) => {
  expect(sgqrChecksum(payload.slice(0, -4))).toBe(payload.slice(-4));
});

test('whole payloads match the published ones, with the expiry as a date in Singapore', () => {
  const requests = [
    ['201101550Z', 'Qryptal', 'AJ', 5000, '2020-11-26T16:00:00Z'],
    ['12345678', 'testcompany', 'testordernumber12345678', 99, '2026-03-04T15:59:59Z'],
  ] as const;
  const payloads = requests.map(([uen, name, reference, amountCents, expiresAt]) =>
    payNowPayload({ uen, name, reference, amountCents, expiresAt }),
  );
  expect(payloads).toEqual(PUBLISHED);
});
