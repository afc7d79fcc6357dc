import { expect } from '@playwright/test';

import { openMeteoReply } from '../__tests__/support/openMeteo';
import { DEPARTURE } from '../__tests__/support/voyages';
import { launchOnVoyage, press, test } from './support/app';

const HOUR = 3_600_000;
const KIEL = { latitude: 54.41234, longitude: 10.20987, accuracy: 5 };

/** Answers for Open-Meteo, and returns the addresses that were asked for. */
async function mockWeather(page, body) {
  const asked = [];
  await page.route('**/v1/forecast?*', (route) => {
    asked.push(new URL(route.request().url()));
    return route.fulfill({ body, headers: { 'access-control-allow-origin': '*' } });
  });
  return asked;
}

const forecast = (hourAt?) => JSON.stringify(openMeteoReply(DEPARTURE, hourAt));

async function allowLocation(context) {
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation(KIEL);
}

test('acceptance 11: offline after one fetch, the cached forecast is shown with its age', async ({ page, context }) => {
  await allowLocation(context);
  const asked = await mockWeather(
    page,
    forecast((time) => (time === DEPARTURE + 3 * HOUR ? { wind: 17 } : {})),
  );
  await launchOnVoyage(page);
  await expect(page.getByTestId('weather-summary')).toContainText('Wind 12 kn from E, gusts 18 kn');
  expect(asked.map(({ searchParams }) => [searchParams.get('latitude'), searchParams.get('longitude')])).toEqual([
    ['54.41', '10.21'],
  ]);

  await page.getByTestId('weather-summary').click();
  await context.setOffline(true);
  await context.setGeolocation({ ...KIEL, latitude: KIEL.latitude + 0.25 });
  await page.clock.fastForward(3 * HOUR);

  const screen = page.getByRole('main').last();
  await expect(screen.getByText('You are offline')).toBeVisible();
  await expect(screen.getByText(/Forecast from 3\sh( \d\smin)? ago · taken 15\.0\snm away/)).toBeVisible();
  await expect(page.getByTestId('wind-now')).toContainText('17 kn');
  await expect(page.getByTestId('forecast-hour').first()).toContainText('15:00');
  await expect(screen.getByText('No storm warning')).toBeVisible();
  expect(asked).toHaveLength(1);

  await page.clock.fastForward(6 * 24 * HOUR);
  await expect(screen.getByText('Storm risk unknown')).toBeVisible();
  await context.setOffline(false);
  await expect.poll(() => asked.length).toBe(2);
});

test('wind 30 with an unknown gust warns, in the chosen unit, and outlasts a garbled reply', async ({
  page,
  context,
}) => {
  await allowLocation(context);
  await mockWeather(
    page,
    forecast((time) => (time === DEPARTURE + 2 * HOUR ? { wind: 30, gust: null } : {})),
  );
  await launchOnVoyage(page, { settings: { speedUnit: 'ms' } });
  await expect(page.getByRole('button', { name: /^Storm warning.*From Tue 1 Jun 14:00/ })).toBeInViewport({ ratio: 1 });

  await mockWeather(page, '<html>Marina Wi-Fi</html>');
  await page.reload();
  await page.getByTestId('weather-summary').click();
  await press(page, 'Update');
  const screen = page.getByRole('main').last();
  await expect(screen.getByText('The weather service sent an unusable reply')).toBeVisible();
  await expect(screen.getByRole('alert')).toContainText('Wind up to 15 m/s');
  await expect(page.getByTestId('forecast-hour').nth(2)).toHaveAccessibleName(/15\sm\/s from E, gusts unknown.*Storm/);
  await expect(screen.getByRole('link', { name: /Open-Meteo/ })).toBeVisible();

  // From the east, so the head of the arrow lies further west than its tail.
  const [tailX, headX] = await page
    .getByTestId('wind-arrow')
    .evaluate((arrow) => [-40, 42].map((y) => new DOMPoint(0, y).matrixTransform(arrow.getScreenCTM()).x));
  expect(tailX - headX).toBeCloseTo(82);
});

test('with no position the weather says so, and loads once location is allowed', async ({ page, context }) => {
  const asked = await mockWeather(page, forecast());
  await launchOnVoyage(page);
  await expect(page.getByTestId('weather-summary')).toContainText('No position');
  await page.getByTestId('weather-summary').click();
  expect(asked).toEqual([]);

  await allowLocation(context);
  await press(page, 'Allow location');
  await expect(page.getByTestId('wind-now')).toContainText('from E');
});
