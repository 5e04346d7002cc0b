import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { SAMPLE_RATE_CARD } from '@hantar/core';
import { test } from './fixtures.ts';

/** The sample card with an 80% surcharge, a S$1.50 slot fee and a motorcycle at 75¢ a kilometre. */
const FESTIVE_RATES = structuredClone(SAMPLE_RATE_CARD);
Object.assign(FESTIVE_RATES, { version: 'festive', emergencyPercent: 80, scheduledSlotCents: 150 });
FESTIVE_RATES.vehicles.motorcycle.perKmCents = 75;

/** A test whose demo reads its rate card from a file, which `raiseRates` replaces as an operator would. */
export const testWithRateFile = test.extend<{ rateFile: string; raiseRates: () => Promise<void> }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  rateFile: async ({}, use) => {
    const folder = mkdtempSync(join(tmpdir(), 'hantar-rates-'));
    writeFileSync(join(folder, 'rates.json'), JSON.stringify(SAMPLE_RATE_CARD));
    await use(join(folder, 'rates.json'));
    rmSync(folder, { recursive: true });
  },

  demoOptions: ({ rateFile }, use) => use({ environment: { RATE_CARD: rateFile } }),

  raiseRates: ({ rateFile, demo, pageErrors }, use) =>
    use(async () => {
      pageErrors.allowServerOutage();
      writeFileSync(rateFile, JSON.stringify(FESTIVE_RATES));
      await demo.restart();
    }),
});
