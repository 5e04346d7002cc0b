import { readFileSync } from 'node:fs';
import { rateCardSchema, SAMPLE_RATE_CARD, type RateCard } from '@hantar/core';
import { z } from 'zod';
import { StartupError } from './startup-error.ts';

function readJson(file: string): unknown {
  try {
    return JSON.parse(new TextDecoder().decode(readFileSync(file)));
  } catch (cause) {
    const reason = cause instanceof Error ? cause.message : String(cause);
    throw new StartupError(`RATE_CARD: ${file} cannot be read as JSON.\n${reason}`);
  }
}

/** The operator's rate card, or the sample when no file is named. */
export function loadRateCard(file: string | undefined): RateCard {
  if (file === undefined) return SAMPLE_RATE_CARD;
  const card = rateCardSchema.safeParse(readJson(file));
  if (card.success) return card.data;
  throw new StartupError(
    `RATE_CARD: ${file} is not a valid rate card.\n${z.prettifyError(card.error)}`,
  );
}
