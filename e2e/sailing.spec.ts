import { expect } from '@playwright/test';

import { addVoyage, DEPARTURE, openPhone } from '../__tests__/support/voyages';
import { HOUR_MS } from '../src/lib/time/spans';
import { launch, launchOnVoyage, openTab, pendingAlerts, press, test } from './support/app';

test('a weekend starts from its schedule, has a quiet night, and asks to be ended', async ({ page, context }) => {
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: 54.45, longitude: 10.25 });
  await launchOnVoyage(page, { crew: ['Mia', 'Tom'], start: false, endAt: DEPARTURE + 30 * HOUR_MS });
  await page.getByText('Kiel to Bergen').click();
  await openTab(page, 'Schedule');
  await page.getByTestId('watch-row').first().waitFor();
  await press(page, 'Start voyage');
  await expect(page.getByTestId('current-watch')).toBeInViewport();

  await press(page, /^Pause watch alerts/);
  await press(page, 'Until Wed 2 Jun 08:00');
  const paused = page.getByText('Watch alerts paused until 08:00');
  await expect(paused).toBeInViewport();
  await page.reload();
  await expect(paused).toBeInViewport();
  await expect.poll(async () => (await pendingAlerts(page))[0]?.title).toBe('Tom on watch at 09:00');
  await page.clock.fastForward(20 * HOUR_MS);
  await expect(paused).toBeHidden();

  await page.clock.fastForward(11 * HOUR_MS);
  await expect(page.getByText(/The planned end was Wed 2 Jun 18:00/)).toBeInViewport();
  await press(page, 'End voyage');
  await press(page, 'End voyage');
  await expect(page.getByText('Voyage finished')).toBeInViewport();
});

test('a big crew keeps its rows, sees its groups, and gets first names in a wide grid', async ({ page }) => {
  const phone = await openPhone();
  const crew = ['Carl-Johan Bergström', 'Dagny Holm', 'Ebba Nyström', 'Hugo Ek'];
  await addVoyage(phone, { crew, system: 'fixed', watchSize: 2, start: false });
  await launch(page, { phone });
  await page.getByText('Kiel to Bergen').click();
  await openTab(page, 'Crew');
  const name = await page.getByRole('button', { name: `Edit ${crew[0]}` }).boundingBox();
  const toggle = await page.getByRole('switch', { name: `Watch: ${crew[0]}` }).boundingBox();
  expect(toggle.x).toBeGreaterThanOrEqual(name.x + name.width);

  await press(page, 'Change order');
  await press(page, 'Move Ebba Nyström up');
  await expect(page.getByRole('dialog')).toContainText(/Ebba Nyström\s*Group 1.*Dagny Holm\s*Group 2/);
  await press(page, 'Close');
  await page.setViewportSize({ width: 800, height: 844 });
  await openTab(page, 'Schedule');
  await page.getByRole('radio', { name: 'Grid' }).click();
  await expect(page.getByTestId('grid-row').first()).toContainText(/Carl-Johan\s*Dagny/);
});
