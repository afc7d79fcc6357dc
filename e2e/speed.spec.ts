import { expect } from '@playwright/test';

import { sailedLog } from '../__tests__/support/cargo';
import { addVoyage, DEPARTURE, openPhone } from '../__tests__/support/voyages';
import { HOUR_MS } from '../src/lib/time/spans';
import { launch, launchOnVoyage, openTab, press, test } from './support/app';

test('the map’s code and tiles are fetched only when a map is shown', async ({ page }) => {
  const phone = await openPhone();
  await phone.app.entitlement.buy();
  const id = await addVoyage(phone);
  await phone.app.logbook.mergeIn(id, sailedLog(phone.app.voyages.active(), DEPARTURE + 9 * HOUR_MS));
  const fetched = new Set();
  page.on('request', (request) => fetched.add(/LiveMap|pmtiles/.exec(request.url())?.[0]));
  const mapParts = () => [...fetched].filter(Boolean);

  await launch(page, { phone, at: DEPARTURE + 9 * HOUR_MS });
  await openTab(page, 'Anchor');
  await expect(page.getByRole('button', { name: 'Drop anchor here' })).toBeVisible();
  await openTab(page, 'Logbook');
  await expect(page.getByTestId('log-entry').first()).toBeVisible();
  expect(mapParts()).toEqual([]);
  await page.getByRole('radio', { name: 'Map' }).click();
  await expect.poll(mapParts).toEqual(['LiveMap', 'pmtiles']);
});

test('a toggle that answered at once goes back when its change is refused', async ({ page }) => {
  await launchOnVoyage(page, { crew: ['Anna', 'Ben'] });
  await openTab(page, 'Crew');
  const toggle = (name) => page.getByRole('switch', { name });
  await toggle('Watch: Anna').click();
  await toggle('Watch: Ben').click();
  await expect(page.getByText('That would leave nobody to keep watch')).toBeVisible();
  await expect(toggle('Watch: Ben')).toBeChecked();
  await expect(toggle('Watch: Anna')).not.toBeChecked();
});

test('a sheet leaves no caret in the page under it, which would slow each frame', async ({ page }) => {
  await launchOnVoyage(page);
  const selection = () => page.evaluate(() => getSelection().type);
  await page.getByRole('heading', { level: 1 }).click();
  expect(await selection()).toBe('Caret');
  await press(page, /^Stand down/);
  await expect(page.getByRole('dialog')).toBeVisible();
  expect(await selection()).toBe('None');
});
