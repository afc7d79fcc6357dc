import { expect } from '@playwright/test';

import { SPOT } from '../__tests__/support/anchorage';
import { displaced } from '../src/lib/geo/position';
import { expectAccessible } from './support/access';
import { launchOnVoyage, openTab, pendingAlerts, press, test } from './support/app';

test.use({
  permissions: ['notifications', 'geolocation'],
  geolocation: { latitude: SPOT.lat, longitude: SPOT.lon, accuracy: 5 },
});

const alarm = (page, name) => page.getByRole('alertdialog', { name });
const sirenPlays = (page) =>
  page.evaluate(() => window.sounds.some((audio) => audio.loop && !audio.paused && audio.currentTime > 0));

function moveTo(page, metresEast) {
  const { lat, lon } = displaced(SPOT, 90, metresEast);
  return page.context().setGeolocation({ latitude: lat, longitude: lon, accuracy: 5 });
}

async function dropAnchor(page, options = {}) {
  // Keeps hold of the page's real audio elements.
  await page.addInitScript(() => {
    const { play } = HTMLMediaElement.prototype;
    window.sounds = [];
    HTMLMediaElement.prototype.play = function () {
      window.sounds.push(this);
      return play.call(this);
    };
  });
  await launchOnVoyage(page, { pro: true, ...options });
  await openTab(page, 'Anchor');
  await press(page, 'Drop anchor here');
  await expect(page.getByText('Not watching yet').last()).toBeVisible();
}

async function armAt30(page) {
  await dropAnchor(page);
  for (let i = 0; i < 4; i++) await press(page, 'Smaller radius');
  await expect(page.getByTestId('anchor-radius')).toHaveText('30 m');
  await press(page, 'Start anchor watch');
  await expect(page.getByText('Holding', { exact: true })).toBeInViewport();
}

test('acceptance 9: two fixes 45 m from a 30 m circle sound the alarm and write a log entry', async ({ page }) => {
  await armAt30(page);
  await moveTo(page, 45);
  await expect(alarm(page, 'Anchor dragging')).toContainText('45 m');
  await expect(alarm(page, 'Anchor dragging')).toContainText('270°');
  await expect.poll(() => sirenPlays(page)).toBe(true);
  await expectAccessible(page);

  await press(page, 'Dismiss');
  await expect(page.getByText('Outside the circle', { exact: true })).toBeInViewport();
  expect(await sirenPlays(page)).toBe(false);
  await page.clock.fastForward(60_000);
  await expect(page.getByText(/GPS [0-2]\ss ago/)).toBeVisible();
  await expect(alarm(page, 'Anchor dragging')).toBeHidden();
  await page.clock.fastForward(60_000);
  await press(page, /Widen the circle to 6[05]/);
  await expect(page.getByText('Holding', { exact: true })).toBeVisible();

  await openTab(page, 'Logbook');
  await expect(page.getByRole('button', { name: /Anchor alarm/ })).toHaveCount(1);
});

test('losing the GPS alarms over an open sheet, and only a confirmed Stop ends the watch', async ({
  page,
  context,
}) => {
  await armAt30(page);
  await press(page, /Suggest a radius/);
  await context.setGeolocation({ latitude: SPOT.lat, longitude: SPOT.lon, accuracy: 900 });
  await page.clock.fastForward(125_000);
  await expect(alarm(page, 'No GPS position')).toContainText('cannot see a drag');
  await expect.poll(() => sirenPlays(page)).toBe(true);

  await press(page, 'Stop anchor watch');
  await press(page, 'Keep watching');
  expect(await sirenPlays(page)).toBe(true);
  await press(page, 'Stop anchor watch');
  await press(page, 'Stop');
  await press(page, 'Close');
  await expect(page.getByRole('button', { name: 'Drop anchor here' })).toBeVisible();
  expect(await sirenPlays(page)).toBe(false);
  expect((await pendingAlerts(page)).filter(({ id }) => id.startsWith('anchor-'))).toEqual([]);
});

test('a reload keeps the watch running, and it says how long it was blind', async ({ page }) => {
  await armAt30(page);
  await page.goto('/health');
  await page.clock.fastForward(45_000);
  await page.goto('/');
  await press(page, /Anchor watch.*Holding/);
  await expect(page.getByText(/The watch was blind for [45]\d\ss/)).toBeVisible();
  await expectAccessible(page);

  await moveTo(page, 45);
  await expect(alarm(page, 'Anchor dragging')).toBeVisible();
  await page.reload();
  await expect(alarm(page, 'Anchor dragging')).toBeVisible();
});

test('the anchor can be moved and a radius suggested, in feet, with a warning while the boat is outside', async ({
  page,
}) => {
  await dropAnchor(page, { settings: { lengthUnit: 'ft' } });
  await press(page, /Move the anchor/);
  const sheet = page.getByRole('dialog');
  await sheet.getByRole('region', { name: /Radar/ }).click({ position: { x: 60, y: 60 } });
  await expect(sheet.getByLabel('Bearing (° true)')).toHaveValue(/^3[0-2]\d$/);
  await sheet.getByLabel('Bearing (° true)').fill('400');
  await expect(sheet.getByText('Enter a number from 0 to 360.')).toBeVisible();
  await sheet.getByLabel('Bearing (° true)').fill('045');
  await sheet.getByLabel('Distance (ft)').fill('200,0');
  await press(page, 'Put the anchor here');
  await expect(page.getByText('045°')).toBeVisible();

  await press(page, 'Start anchor watch');
  await expect(sheet).toContainText('It lies 200 ft from the anchor');
  await press(page, 'Cancel');
  await press(page, /Suggest a radius/);
  await sheet.getByLabel('Chain out (ft)').fill('190');
  await sheet.getByLabel('Boat length (ft)').fill('38');
  await press(page, /Use 262/);
  await press(page, 'Start anchor watch');
  await expect(page.getByText('Holding', { exact: true })).toBeVisible();

  await page.getByRole('slider', { name: 'Radius' }).click({ position: { x: 2, y: 24 } });
  await expect(sheet).toContainText('The boat would be outside the circle');
  await press(page, 'Cancel');
  await expect(page.getByTestId('anchor-radius')).toHaveText('262 ft');
});

test('the watch needs Pro, and its test plays the real alarm', async ({ page }) => {
  await launchOnVoyage(page);
  await openTab(page, 'Anchor');
  await press(page, 'See Pro');
  await press(page, /^Buy/);
  await press(page, 'Test alarm');
  await expect(page.getByText(/The alarm sounds in/)).toBeVisible();
  await page.clock.fastForward(8000);
  await expect(alarm(page, 'Test alarm')).toBeVisible();
  await press(page, 'Dismiss');
  await expect(alarm(page, 'Test alarm')).toBeHidden();
});
