import { expect } from '@playwright/test';

import { addVoyage, DEPARTURE, openPhone } from '../__tests__/support/voyages';
import { launch, launchOnVoyage, openTab, pendingAlerts, press, test } from './support/app';

const HOUR = 3_600_000;
const DAY = 24 * HOUR;

const rows = (page) => page.getByTestId('watch-row');
const sheet = (page) => page.getByRole('dialog').last();
const show = (page, name) => page.getByRole('radio', { name }).click();

const openRow = (page, index) => rows(page).nth(index).click();

/** Anna, Ben, Cleo and Dan on 3 h watches from 12:00, so many hours after they left. */
async function launchLater(page, hours, voyage = {}) {
  const phone = await openPhone();
  await addVoyage(phone, { endAt: DEPARTURE + 4 * DAY, ...voyage });
  await launch(page, { phone, at: DEPARTURE + hours * HOUR });
}

/** Who is on deck in the first rows. A row names the cook too, after the watch. */
const expectTurns = (page, names) =>
  expect
    .poll(async () =>
      (await rows(page).allInnerTexts()).slice(0, names.length).map((row) => row.match(/Anna|Ben|Cleo|Dan/)[0]),
    )
    .toEqual(names);

test('someone seasick is relieved in two taps, keeps the hour stood and does not catch up', async ({ page }) => {
  await launchLater(page, 1);
  await press(page, 'Stand down Anna');
  await press(page, 'Until further notice');
  await expect(page.getByText('Wake Ben to take over now.')).toBeVisible();
  await expect(page.getByTestId('current-watch')).toContainText('Ben');
  await expect(page.getByTestId('stood-down')).toContainText(/Anna\s*Stood down until further notice/);

  await openTab(page, 'Schedule');
  await expect(rows(page).first()).toContainText(/13:00–15:00.*Relief/);
  await expectTurns(page, ['Ben', 'Cleo', 'Dan', 'Ben']);

  await page.clock.fastForward(DAY);
  await openTab(page, 'Watch');
  await press(page, 'Return');
  await expect(page.getByTestId('stood-down')).toBeHidden();
  await openTab(page, 'Schedule');
  await show(page, 'Fairness');
  await expect(page.getByTestId('fairness-row').first()).toContainText(/Anna\s*1\sh\sstood.*a fair share is/);
  await show(page, 'History');
  await expect(page.getByTestId('history-row')).toContainText([
    'Anna returned to duty',
    /13:00\s*Anna relieved and stood down until further notice/,
  ]);
});

test('the last but one is stood down under a loud warning, and the last is refused', async ({ page }) => {
  await launchLater(page, 1, { crew: ['Anna', 'Ben'] });
  await press(page, 'Stand down Ben');
  await press(page, /For 12\sh/);
  await expect(page.getByRole('alert').filter({ hasText: 'Anna is alone' })).toBeVisible();
  await press(page, 'Stand down Anna');
  await press(page, 'Until further notice');
  await expect(page.getByText('That would leave nobody to keep watch')).toBeVisible();
});

test('a swap shows its effect first, moves my alerts, and is undone', async ({ page }) => {
  await launchOnVoyage(page, { me: 'Ben' });
  const nextAlert = async () => (await pendingAlerts(page))[0]?.title;
  await openTab(page, 'Schedule');
  await openRow(page, 1);
  await press(page, 'Swap with another watch');
  await page.getByTestId('swap-row').nth(1).click();
  await expect(sheet(page)).toContainText(/Ben\s*Takes Tue 1 Jun 18:00–21:00.*Shortest rest\s*9\sh → 6\sh/);
  await expect(sheet(page)).not.toContainText('Double watch');
  await press(page, 'Swap');
  await expect(page.getByText('Now yours: Tuesday 18:00. No longer yours: Tuesday 15:00.')).toBeVisible();
  await expectTurns(page, ['Anna', 'Cleo', 'Ben', 'Dan']);
  await expect.poll(nextAlert).toBe('Your watch starts at 18:00');

  await press(page, 'Undo');
  await expectTurns(page, ['Anna', 'Ben', 'Cleo', 'Dan']);
  await expect.poll(nextAlert).toBe('Your watch starts at 15:00');
  await page.reload();
  await openTab(page, 'Schedule');
  await show(page, 'History');
  await expect(page.getByTestId('history-row')).toContainText([
    'Undone: Ben and Cleo swapped',
    /12:00\s*Ben and Cleo swapped Tuesday 15:00 and 18:00/,
  ]);
});

test('a double watch is warned of, survives regenerating, and is named when it becomes impossible', async ({
  page,
}) => {
  await launchLater(page, 1);
  await openTab(page, 'Schedule');
  await openRow(page, 1);
  await press(page, 'Put someone else on');
  await press(page, /^Anna.*Would stand a double watch/);
  await expect(sheet(page)).toContainText('Anna stands two watches in a row: Tue 1 Jun 12:00–18:00.');
  await press(page, 'Put Anna on');
  await press(page, 'Regenerate from now');
  await press(page, 'Regenerate');
  await expect(page.getByTestId('undo-strip')).toContainText('Schedule regenerated');
  await expect(rows(page).nth(1)).toContainText(/15:00–18:00.*Anna\s*.?By hand/);

  await openTab(page, 'Watch');
  await press(page, 'Stand down Anna');
  await page.getByRole('switch', { name: 'Relieve Anna now' }).click();
  await press(page, /For 6\sh/);
  await expect(page.getByText('set by hand for Anna on Tue 1 Jun 15:00–18:00 was dropped')).toBeVisible();
  await expect(page.getByTestId('current-watch')).toContainText('Anna');
});

test('a galley day is traded', async ({ page }) => {
  await launchLater(page, 1);
  await openTab(page, 'Schedule');
  await expect(rows(page).nth(1)).toContainText('No galley: Ben is on deck');
  await openRow(page, 0);
  await press(page, 'Trade Ben’s galley day');
  await press(page, /^Wed 2 Jun/);
  await expect(sheet(page)).toContainText(/Ben\s*Takes Wed 2 Jun/);
  await press(page, 'Trade');
  await expect(page.getByTestId('undo-strip')).toContainText(/Ben and \w+ traded the galley on Tuesday and Wednesday/);
  await expect(rows(page).nth(1)).toContainText('Galley:');
});

test('uneven nights are shown before and after, and shared with one tap', async ({ page }) => {
  await launchLater(page, 0, { endAt: DEPARTURE + 18 * DAY });
  await openTab(page, 'Schedule');
  await rows(page).first().waitFor();
  expect(await page.getByTestId('warning-strip').count()).toBe(1);
  await expect(page.getByTestId('warning-strip')).toContainText(/54\sh apart, [0-3]\sh when shared/);
  await press(page, /Nights are uneven/);
  await expect(page.getByTestId('nights-preview')).toContainText(/Largest gap\s*54\sh → [0-3]\sh/);
  await press(page, 'Close');
  await press(page, 'Even out');
  await expect(page.getByTestId('warning-strip')).toBeHidden();
  await show(page, 'Fairness');
  await expect(page.getByTestId('fairness-row')).toHaveText(Array(4).fill(/Night\s*3[4-8]\sh/));
});

test('uneven Swedish hours offer the rotation', async ({ page }) => {
  await launchLater(page, 1, {
    system: 'fixed',
    crew: ['Anna', 'Ben', 'Cleo', 'Dan', 'Eve'],
    endAt: DEPARTURE + 36 * HOUR,
  });
  await openTab(page, 'Schedule');
  await press(page, /Hours are uneven/);
  await press(page, 'Switch to the fair rotation');
  await expect(rows(page)).toContainText(['12:00–18:00', '18:00–21:00']);
});

test('short rest offers a smaller watch, and leaves the watches in view on a small phone', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await launchLater(page, 1, { crew: ['Anna', 'Ben', 'Cleo'], watchSize: 2, bosunMode: true, skipperMode: true });
  await openTab(page, 'Schedule');
  await expect(page.getByRole('button', { name: /Rest is short.*more warnings/ })).toBeVisible();
  await expect(rows(page).nth(1)).toBeInViewport({ ratio: 1 });
  await press(page, /Rest is short/);
  await press(page, 'Use watches of 1');
  await expect(page.getByRole('button', { name: /Rest is short/ })).toBeHidden();
});

test('a watch says why it is mine, and one that has begun cannot be changed', async ({ page }) => {
  await launchLater(page, 13, { me: 'Ben' });
  await openTab(page, 'Schedule');
  await openRow(page, 1);
  await expect(sheet(page)).toContainText(/Why me\?.*3\sh on deck before.*9\sh of rest\s*Longest rest/);
  await press(page, 'Close');
  await openRow(page, 0);
  await expect(sheet(page)).toContainText('This watch has begun');
  await expect(sheet(page).getByRole('button', { name: /Swap|someone else/ })).toHaveCount(0);
});

test('a long voyage opens at now with few rows, and the grid leads to any day', async ({ page }) => {
  await launchLater(page, 100 * 24 + 1, { endAt: DEPARTURE + 300 * DAY });
  await openTab(page, 'Schedule');
  await expect(rows(page).first()).toContainText(/12:00–15:00.*Now/);
  expect(await rows(page).count()).toBeLessThan(50);
  await press(page, 'Earlier');
  await expect(rows(page).first()).toContainText('00:00–03:00');

  await show(page, 'Grid');
  await expect(page.getByTestId('grid-row').filter({ hasText: 'Today' })).toBeInViewport();
  expect(await page.getByTestId('grid-row').count()).toBeLessThan(50);
  await press(page, /^Sun 12 Sep, 00:00 Anna/);
  await expect(page.getByRole('heading', { name: 'Sun 12 Sep' })).toBeInViewport();
  await press(page, 'Back to now');
  await expect(rows(page).first()).toContainText('Now');
});

test('a finished voyage can be read but not changed', async ({ page }) => {
  await launchLater(page, 7);
  await press(page, /End voyage/);
  await press(page, 'End voyage');
  await openTab(page, 'Schedule');
  await expectTurns(page, ['Anna', 'Ben', 'Cleo']);
  await expect(page.getByRole('button', { name: /Regenerate|Undo/ })).toHaveCount(0);
  await rows(page).last().click();
  await expect(sheet(page).getByRole('button')).toHaveCount(1);
});

test.describe('on a phone an hour behind the ship', () => {
  test.use({ timezoneId: 'Europe/London' });

  test('the ship’s clock follows it when asked', async ({ page }) => {
    await launchLater(page, 1, { system: 'fixed' });
    await openTab(page, 'Schedule');
    await expect(rows(page).nth(1)).toContainText(/17:00–23:00.*ship 18:00/);
    await openTab(page, 'Watch');
    await press(page, 'Follow this phone');
    await openTab(page, 'Schedule');
    await expect(rows(page).filter({ hasText: '00:00–04:00' }).first()).not.toContainText('ship');
  });

  test('an offer that was declined stays away', async ({ page }) => {
    await launchLater(page, 1);
    await press(page, 'Keep ship’s time');
    await expect(page.getByText('Move the ship’s clock?')).toBeHidden();
    await page.reload();
    await openTab(page, 'Schedule');
    await expect(page.getByTestId('warning-strip')).toBeVisible();
    await openTab(page, 'Watch');
    await expect(page.getByText('Move the ship’s clock?')).toBeHidden();
  });
});
