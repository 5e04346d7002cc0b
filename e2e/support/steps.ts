import type { Locator } from '@playwright/test';

/** Counts taps and fields: a step fills its control if it has text, and otherwise presses it. */
export function countSteps() {
  let steps = 0;
  async function step(control: Locator, text?: string): Promise<void> {
    steps += 1;
    await (text ? control.fill(text) : control.click());
  }
  return { step, taken: () => steps };
}
