import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

async function graveViolations(page: Page, rules?: string[]): Promise<string[]> {
  // Legacy mode stays in the page. The other opens a second one, to reach frames of other origins.
  const axe = new AxeBuilder({ page }).setLegacyMode().options({ resultTypes: ['violations'] });
  if (rules) axe.withRules(rules);
  const { violations } = await axe.analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`));
}

/**
 * Fails on any serious or critical axe issue, under all rules or those named. It polls, since text
 * has no contrast as it fades in.
 */
export async function expectAccessible(page: Page, rules?: string[]): Promise<void> {
  await expect
    .poll(() => graveViolations(page, rules), { message: 'accessibility issues' })
    .toEqual([]);
}
