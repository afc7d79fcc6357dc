import { expect } from '@playwright/test';

import { DEPARTURE } from '../__tests__/support/voyages';
import { launchOnVoyage, openTab, press, test } from './support/app';

const DAY = 86_400_000;

/** Takes the place of the print dialog, and keeps the document that it would have shown. */
const catchPrinting = (page) =>
  page.evaluate(() => {
    const keep = ({ target }) => {
      if (target.tagName === 'IFRAME') target.contentWindow.print = () => (window.printed = target.srcdoc);
    };
    document.addEventListener('load', keep, true);
  });

/** Prints what was caught to a real PDF. */
async function printedPages(page) {
  const html = await (await page.waitForFunction(() => window.printed)).jsonValue();
  const sheet = await page.context().newPage();
  await sheet.setContent(html);
  const pdf = (await sheet.pdf({ preferCSSPageSize: true })).toString('latin1');
  const sizes = [...pdf.matchAll(/\/MediaBox \[0 0 (\S+) (\S+)\]/g)];
  return { sheet, sizes: sizes.map((size) => size.slice(1).map(Math.round).join('×')) };
}

test('acceptance 10: PDF export opens the paywall, and after a purchase the PDF is made', async ({ page }) => {
  const crew = ['Anna', 'Ben', 'Cleo', 'Dan', '<b>Eve</b> & Co'];
  await launchOnVoyage(page, { crew, endAt: DEPARTURE + 13 * DAY });
  await catchPrinting(page);
  await openTab(page, 'Schedule');
  await press(page, 'Export PDF');
  await expect(page.getByRole('dialog', { name: 'Crew Watch Pro' })).toBeVisible();
  expect(await page.evaluate(() => window.printed)).toBeUndefined();
  await press(page, 'Buy Pro');

  const { sheet, sizes } = await printedPages(page);
  expect(sizes).toEqual(Array(3).fill('595×842'));
  await expect(sheet.locator('h2')).toHaveText(['Crew and fairness', 'Week 1 of 2', 'Week 2 of 2']);
  await expect(sheet.locator('.crew td:first-child')).toContainText(crew);
  await expect(sheet.locator('time')).toHaveCount(13 * 8);
  await expect(sheet.locator('header').last()).toContainText(/Printed 1 Jun 2027 12:0\d.*Stockholm \(UTC\+2\)/);
});

test.describe('in the United States', () => {
  test.use({ locale: 'en-US' });

  test('24 long names go on Letter, and no page runs over', async ({ page }) => {
    const crew = Array.from({ length: 24 }, (_, index) => `Maximiliane Wojciechowska ${index + 10}`);
    await launchOnVoyage(page, { pro: true, crew, watchSize: 4, endAt: DEPARTURE + 7 * DAY });
    await catchPrinting(page);
    await openTab(page, 'Schedule');
    await press(page, 'Export PDF');

    const { sheet, sizes } = await printedPages(page);
    expect(sizes).toEqual(Array(await sheet.locator('section').count()).fill('612×792'));
  });
});
