import { readFile } from 'node:fs/promises';

import { expect } from '@playwright/test';

import { addVoyage, DEPARTURE, edited, openPhone } from '../__tests__/support/voyages';
import { keepLocal, launch, launchOnVoyage, openTab, pendingAlerts, press, test } from './support/app';

const HOUR = 3_600_000;

async function chooseFile(page, text, button = 'Import voyage') {
  const chooser = page.waitForEvent('filechooser');
  await press(page, button);
  await (await chooser).setFiles({ name: 'DOC-20270601-WA0001', mimeType: 'text/plain', buffer: Buffer.from(text) });
}

/** Each watch as the schedule lists it, with its times moved to UTC. */
async function watchesInUtc(page, hoursAhead) {
  await page.setViewportSize({ width: 390, height: 2600 });
  await openTab(page, 'Schedule');
  await expect(page.getByTestId('watch-row')).toHaveCount(16);
  return (await page.getByTestId('watch-row').allInnerTexts()).map((row) => [
    row
      .match(/\d\d(?=:00)/g)
      .slice(0, 2)
      .map((hour) => (Number(hour) - hoursAhead + 24) % 24),
    row.match(/Anna|Ben|Cleo|Søren/g),
  ]);
}

async function crewShown(page) {
  await openTab(page, 'Crew');
  const rows = page.getByRole('button', { name: /^Edit / });
  await expect(rows).toHaveCount(4);
  return rows.allInnerTexts();
}

test('acceptance 12: a voyage exported on one device has the same crew and schedule on another', async ({
  page,
  browser,
}) => {
  const crew = [{ name: 'Anna', role: 'skipper' }, 'Ben', { name: 'Cleo', role: 'bosun' }, 'Søren'];
  await launchOnVoyage(page, { pro: true, crew, me: 'Anna', watchHours: 3, endAt: DEPARTURE + 48 * HOUR });
  const download = page.waitForEvent('download');
  await press(page, /Export voyage/);
  expect((await download).suggestedFilename()).toBe('Kiel to Bergen.crewwatch.json');
  const text = await readFile(await (await download).path());

  const other = await browser.newContext({
    timezoneId: 'America/New_York',
    permissions: ['notifications', 'geolocation'],
  });
  await keepLocal(other);
  const second = await other.newPage();
  await launch(second);
  await press(second, 'Import voyage');
  await chooseFile(second, text, 'Buy Pro');
  await second.getByRole('dialog', { name: 'Which one are you?' }).getByRole('button', { name: 'Ben' }).click();
  expect(await pendingAlerts(second)).toEqual([]);
  await press(second, 'Join now');

  await expect(second.getByTestId('countdown')).toContainText(/Your watch in/i);
  expect((await pendingAlerts(second))[0].title).toBe('Your watch starts at 09:00');
  expect(await crewShown(second)).toEqual(await crewShown(page));
  expect(await watchesInUtc(second, -4)).toEqual(await watchesInUtc(page, 2));
  await other.close();
});

test('a damaged file is refused, and a newer copy replaces mine and says what moved', async ({ page }) => {
  const [skipper, phone] = [await openPhone(), await openPhone()];
  const id = await addVoyage(phone, { me: 'Ben', watchHours: 3 });
  await phone.app.entitlement.buy();
  skipper.services.files.offer(await phone.app.transfer.textOf(id));
  await skipper.app.transfer.add(await skipper.app.transfer.pick());
  skipper.services.clock.set(DEPARTURE + HOUR);
  await edited(skipper, id, { kind: 'swap', slots: [DEPARTURE + 3 * HOUR, DEPARTURE + 6 * HOUR] });
  const text = await skipper.app.transfer.textOf(id);

  await launch(page, { phone, at: DEPARTURE + 2 * HOUR });
  await press(page, 'All voyages');
  await chooseFile(page, text.slice(0, 2000));
  await expect(page.getByRole('dialog')).toContainText(/cut off or damaged.*Nothing on this phone was changed/s);
  await press(page, 'Done');

  await chooseFile(page, `\ufeff${JSON.stringify(JSON.parse(text), null, 2).replaceAll('\n', '\r\n')}`);
  await expect(page.getByRole('dialog')).toContainText('The file is newer.');
  await press(page, 'Replace');
  await expect(page.getByRole('dialog')).toContainText(/Now yours: Tue.* 18:00.*No longer yours: Tue.* 15:00/);
  await press(page, 'Done');
  expect((await pendingAlerts(page))[0].title).toBe('Your watch starts at 18:00');

  await press(page, 'All voyages');
  await chooseFile(page, text);
  await press(page, 'Keep both');
  await press(page, /^Nobody/);
  await press(page, 'Not now');
  await expect(page.getByRole('heading', { name: 'Kiel to Bergen (2)' })).toBeVisible();
  await press(page, 'Join now');
  await expect(page.getByRole('dialog')).toContainText('Leave “Kiel to Bergen”?');
  await press(page, 'Cancel');
  expect((await pendingAlerts(page))[0].title).toBe('Your watch starts at 18:00');
});

test('without Pro a voyage keeps its Pro modes, and neither they nor export get past the paywall', async ({ page }) => {
  await launchOnVoyage(page, { skipperMode: true, crew: [{ name: 'Anna', role: 'skipper' }, 'Ben', 'Cleo'] });
  const paywall = page.getByRole('dialog', { name: 'Crew Watch Pro' });
  await press(page, /Export voyage/);
  await paywall.getByRole('button', { name: 'Close' }).click();
  await press(page, /Edit voyage/);
  await page.getByRole('switch', { name: /Skipper Mode/ }).click();
  await paywall.getByRole('button', { name: 'Close' }).click();
  await expect(page.getByRole('switch', { name: /Skipper Mode/ })).toBeChecked();
});
