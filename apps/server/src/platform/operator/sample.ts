import type { Operator } from './operator.ts';

/** The demo's operator. Production never falls back on it. */
export const SAMPLE_OPERATOR: Operator = {
  legalName: 'Hantar Demo',
  contacts: { email: 'hello@hantar.example' },
  includes: [
    'Door-to-door delivery of what one person can carry',
    '10 minutes of waiting at each stop',
    'ERP and parking',
  ],
  excludes: ['Carrying heavy items, or up stairs', 'Packing and assembly'],
  merchandise: [
    { id: 'tote-bag', title: 'Canvas tote bag', costPoints: 500, stock: 200 },
    { id: 'umbrella', title: 'Folding umbrella', costPoints: 1200, stock: 100 },
    { id: 'cooler-bag', title: 'Insulated cooler bag', costPoints: 2000, stock: 50 },
    { id: 'parcel-scale', title: 'Digital parcel scale', costPoints: 3500, stock: 20 },
  ],
  retentionDays: {},
  terms: `This is a demo. No parcel is carried, no money moves, and points buy nothing real.

## Booking and paying

The price that you accept is the price that you pay. You can cancel for a full refund until your
parcel is picked up. If no driver is found, you are refunded in full.`,
  privacy: `This is a demo, and what you enter stays on the computer that runs it.

## What we use

Your name and contact details identify your account. A delivery’s addresses, contacts and notes go
to its driver. Card numbers go to the card processor, and never to us.`,
};
