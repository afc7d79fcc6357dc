import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';

import { launchOnVoyage, openTab, press, test } from './support/app';

for (const [theme, width] of [
  ['light', 390],
  ['dark', 1024],
  ['red', 320],
]) {
  test(`axe finds nothing serious on the main screens, ${theme} at ${width} dp`, async ({ page }, info) => {
    async function check(name) {
      await page.screenshot({ path: info.outputPath(`${name}.png`) });
      const { violations } = await new AxeBuilder({ page }).analyze();
      const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
      expect.soft(serious.map(({ id, nodes }) => `${name}: ${id} ${nodes[0].html.slice(0, 120)}`)).toEqual([]);
    }

    await page.setViewportSize({ width, height: 844 });
    await launchOnVoyage(page, { me: 'Ben', pro: true, settings: { theme } });
    await check('dashboard');
    for (const tab of ['Schedule', 'Crew', 'Logbook', 'Anchor']) {
      await openTab(page, tab);
      await check(tab);
    }
    await press(page, 'All voyages');
    await check('voyages');
    await press(page, 'Settings');
    await check('settings');
    await press(page, 'Back');
    await press(page, 'New voyage');
    await check('editor');
  });
}
