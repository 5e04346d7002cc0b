import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

async function graveViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`));
}

/** Fails on any serious or critical axe issue. It polls, since text has no contrast as it fades in. */
export async function expectAccessible(page: Page): Promise<void> {
  await expect.poll(() => graveViolations(page), { message: 'accessibility issues' }).toEqual([]);
}
