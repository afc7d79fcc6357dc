import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';

/** What axe rates serious or worse, a line for each. */
export async function axeFaults(page) {
  // The app has no frames, so axe needs no second page to gather their results.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `axe ${id}: ${nodes[0].html.slice(0, 160)}`);
}

export async function expectAccessible(page) {
  expect(await axeFaults(page)).toEqual([]);
}
