import { readFileSync } from 'node:fs';

import { expect } from '@playwright/test';

import { sail } from '../__tests__/lib/log/sailing';
import { addVoyage, openPhone } from '../__tests__/support/voyages';
import { expectAccessible } from './support/access';
import { launch, launchOnVoyage, openTab, press, test } from './support/app';

const entries = (page) => page.getByTestId('log-entry');
const showView = (page, name) => page.getByRole('radio', { name }).click();

async function exported(page, format) {
  await press(page, 'Export the logbook');
  const download = page.waitForEvent('download');
  await press(page, format);
  return readFileSync(await (await download).path(), 'utf8');
}

/** The distance that the map's scale bar stands for, in metres. */
async function mapScaleM(page) {
  const text = await page
    .getByTestId('route-map')
    .getByText(/^[\d.]+\s(nm|m)$/)
    .textContent();
  return parseFloat(text) * (text.endsWith('nm') ? 1852 : 1);
}

test('acceptance 7: a watch change is logged with coordinates, and the map line extends', async ({ page, context }) => {
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: 54.45, longitude: 10.25 });
  await launchOnVoyage(page);
  await openTab(page, 'Logbook');
  await expect(entries(page)).toHaveText([/12:00.*54°27.000′N 010°15.000′E.*On: Anna/]);
  await expect(page.getByText('Last fix just now').last()).toBeVisible();
  await showView(page, 'Map');
  const map = page.getByRole('region', { name: /The route/ });
  await expect(map).toBeVisible();
  const scaleM = await mapScaleM(page);

  await context.setGeolocation({ latitude: 54.7, longitude: 10.25 });
  await page.clock.fastForward('03:00:00');
  await expect(page.getByTestId('marker-card')).toContainText(/15:00.*54°42.000′N 010°15.000′E/);
  await expect.poll(() => mapScaleM(page)).toBeGreaterThan(scaleM);
  // The route now runs north through the middle of the map, where its line has the accent's colour.
  await expect.poll(() => routePixels(page, map)).toBeGreaterThan(100);

  await page.reload();
  await openTab(page, 'Logbook');
  await expect(entries(page)).toHaveText([/15:00.*On: Ben.*Off: Anna.*15.0.nm · Course 000° · avg 5.0.kn/, /12:00/]);
});

async function routePixels(page, map) {
  const picture = (await map.screenshot()).toString('base64');
  return page.evaluate(async (base64) => {
    const image = new Image();
    image.src = `data:image/png;base64,${base64}`;
    await image.decode();
    const pen = new OffscreenCanvas(image.width, image.height).getContext('2d');
    pen.drawImage(image, 0, 0);
    const { data } = pen.getImageData(image.width / 2 - 10, image.height / 4, 20, image.height / 2);
    return data.filter((red, index) => index % 4 === 0 && red < 110).length;
  }, picture);
}

test('acceptance 8: with location denied, a watch change shows "position unavailable"', async ({ page }) => {
  await launchOnVoyage(page);
  await expect(page.getByText('Location is not allowed')).toBeInViewport();
  await press(page, /^Location is not allowed/);
  await page.clock.fastForward('03:00:00');
  await expect(entries(page)).toHaveText([/15:00.*position unavailable.*On: Ben.*Off: Anna/, /12:00/]);
  await entries(page).first().click();
  await expect(page.getByText(/The phone had no position then/)).toBeVisible();
});

test('entries by hand: a typed position, a note, and both in the exports', async ({ page }) => {
  await launchOnVoyage(page);
  await openTab(page, 'Logbook');
  await entries(page).click();
  await expect(page.getByLabel('Position', { exact: true })).toHaveCount(0);
  await page.getByLabel('Note').fill('=1+1 <reef>');
  await press(page, 'Save');

  await press(page, 'Add entry');
  await page.getByLabel('Position', { exact: true }).fill('54 20.2 10 11.1');
  await press(page, 'Save');
  await expect(page.getByText(/more than one way/)).toBeVisible();
  await press(page, 'Close');
  await press(page, 'Keep editing');
  await page.getByLabel('Position', { exact: true }).fill("54°20,2' N 10°11,1' E");
  await press(page, 'Save');
  await expect(entries(page)).toHaveText([/Manual entry.*54°20.200′N 010°11.100′E.*typed/, /=1\+1 <reef>/]);
  await expectAccessible(page);

  expect(await exported(page, 'CSV')).toContain(`"'=1+1 <reef>"`);
  const gpx = await page.evaluate(
    (text) => new DOMParser().parseFromString(text, 'text/xml').querySelector('gpx > wpt').getAttribute('lat'),
    await exported(page, 'GPX'),
  );
  expect(gpx).toBe('54.336667');

  await entries(page).first().click();
  await press(page, 'Delete');
  await press(page, 'Delete');
  await expect(entries(page)).toHaveCount(1);
});

test('a long log draws few rows, reads on as it scrolls, and is tied to a map that may fail', async ({ page }) => {
  const phone = await openPhone();
  await addVoyage(phone);
  await phone.lock();
  const fixes = sail([[90, 6, 12 * 24 * 60]], { from: { lat: -17, lon: 170 }, everyS: 600 });
  await phone.services.clock.advanceTo(fixes.at(-1).at);
  await phone.deliver(fixes);
  await page.addInitScript(() => (HTMLCanvasElement.prototype.getContext = () => null));
  await launch(page, { phone });
  await openTab(page, 'Logbook');
  await expect(page.getByText('Day’s run 144.0 nm').first()).toBeAttached();
  expect(await entries(page).count()).toBeLessThan(25);

  await entries(page).first().click();
  await press(page, 'Show on map');
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await press(page, 'Earlier entry');
  await press(page, 'Show in list');
  await expect(entries(page).first()).toContainText('09:00');

  await entries(page).first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 4000);
    await expect(page.getByRole('heading', { name: 'Tue 1 Jun' })).toBeAttached({ timeout: 300 });
  }).toPass({ intervals: [50] });
});

test('a leg across 180° is drawn and framed the short way', async ({ page }) => {
  const phone = await openPhone();
  await addVoyage(phone);
  await phone.lock();
  const fixes = sail([[90, 5.75, 120]], { from: { lat: -17, lon: 179.9 } });
  await phone.services.clock.advanceTo(fixes.at(-1).at);
  await phone.deliver(fixes);
  await launch(page, { phone });
  await openTab(page, 'Logbook');
  await expect(page.getByText('Day’s run 11.5 nm')).toBeVisible();
  await showView(page, 'Map');
  await expect.poll(() => routePixels(page, page.getByRole('region', { name: /The route/ }))).toBeGreaterThan(30);
  expect(await mapScaleM(page)).toBeLessThanOrEqual(5 * 1852);
});

test('starting a voyage says why it wants the position before the browser asks', async ({ page }) => {
  await page.addInitScript(() => {
    let state = 'prompt';
    const query = navigator.permissions.query.bind(navigator.permissions);
    navigator.permissions.query = async (asked) => (asked.name === 'geolocation' ? { state } : query(asked));
    navigator.geolocation.getCurrentPosition = (answer) => {
      state = 'granted';
      answer({ coords: { latitude: 54.45, longitude: 10.25, accuracy: 5 } });
    };
  });
  await launchOnVoyage(page, { start: false });
  await page.getByText('Kiel to Bergen').click();
  await press(page, 'Start voyage');
  await expect(page.getByRole('dialog', { name: 'Let the logbook write itself?' })).toBeVisible();
  await press(page, 'Continue');
  await expect(page.getByText('Logging while this page is open')).toBeVisible();
  await expect(page.getByText('Last fix just now')).toBeVisible();
});
