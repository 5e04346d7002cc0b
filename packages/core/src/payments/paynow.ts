import { inSingapore, type Instant } from '../time.ts';

export interface PayNowRequest {
  /** The payee's Unique Entity Number. */
  uen: string;
  /** Up to 25 ASCII characters, as is the reference. */
  name: string;
  reference: string;
  amountCents: number;
  expiresAt: Instant;
}

function field(tag: string, ...parts: string[]): string {
  const value = parts.join('');
  return tag + String(value.length).padStart(2, '0') + value;
}

/** CRC-16/CCITT-FALSE, as the four hex digits that end an SGQR payload. */
export function sgqrChecksum(text: string): string {
  let crc = 0xffff;
  for (const character of text) {
    crc ^= character.charCodeAt(0) << 8;
    for (let bit = 0; bit < 8; bit++) crc = ((crc << 1) ^ (crc & 0x8000 ? 0x1021 : 0)) & 0xffff;
  }
  return crc.toString(16).toUpperCase().padStart(4, '0');
}

/** The text of a single-use SGQR code for a fixed amount. Its expiry is a date, with no time. */
export function payNowPayload(request: PayNowRequest): string {
  const text = [
    field('00', '01'),
    field('01', '12'), // Single use
    field(
      '26',
      field('00', 'SG.PAYNOW'),
      field('01', '2'), // The payee is a UEN
      field('02', request.uen),
      field('03', '0'), // The payer cannot edit the amount
      field('04', inSingapore(request.expiresAt).format('YYYYMMDD')),
    ),
    field('52', '0000'),
    field('53', '702'), // Singapore dollars
    field('54', (request.amountCents / 100).toFixed(2)),
    field('58', 'SG'),
    field('59', request.name),
    field('60', 'Singapore'),
    field('62', field('01', request.reference)),
    '6304',
  ].join('');
  return text + sgqrChecksum(text);
}
