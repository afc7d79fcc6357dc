import { expect } from '@playwright/test';

import { DEPARTURE } from '../__tests__/support/voyages';
import { launch, launchOnVoyage, openTab, pendingAlerts, press, test } from './support/app';

const HOUR = 3_600_000;

/** From an empty app at 11:20, through the screens, for a voyage of two days that leaves at `departure`. */
async function enterVoyage(
  page,
  names,
  { departure = '2027-06-01T12:00', end = '2027-06-03T12:00', system = '' } = {},
) {
  await launch(page, { at: DEPARTURE - 40 * 60_000 });
  await press(page, 'New voyage');
  await page.getByLabel('Voyage name').fill('Kiel to Bergen');
  await page.getByLabel('Departure').fill(departure);
  await page.getByRole('switch', { name: 'Planned end' }).click();
  await page.getByLabel('Arrival').fill(end);
  if (system) await page.getByRole('radio', { name: system }).click();
  await press(page, 'Save and add crew');
  await addCrew(page, names);
}

async function addCrew(page, names) {
  await press(page, 'Add crew');
  await page.getByLabel('Names').fill(names);
  await page.getByRole('dialog').getByRole('button', { name: /^Add/ }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

/** The schedule list as [span, names] pairs, on a screen tall enough to draw it whole. */
async function watchesShown(page, count, crew) {
  await page.setViewportSize({ width: 390, height: 2600 });
  await expect(page.getByTestId('watch-row')).toHaveCount(count);
  const rows = await page.getByTestId('watch-row').allInnerTexts();
  return rows.map((row) => {
    const onDeck = row.split(/Galley|Cook/i)[0];
    return [
      row
        .match(/\d\d:\d\d/g)
        .slice(0, 2)
        .join('–'),
      crew.filter((name) => onDeck.includes(name)).join(),
    ];
  });
}

test('acceptance 1: a fresh install shows the empty-state prompt', async ({ page }) => {
  await launch(page);
  await expect(page.getByText('Create your first voyage')).toBeVisible();
  await expect(page.getByText(/need the phone app/)).toBeVisible();
});

test('acceptance 2: one eligible member blocks Generate', async ({ page }) => {
  await enterVoyage(page, 'Anna, Ben');
  await page.getByRole('switch', { name: 'Watch: Ben' }).click();
  await press(page, 'Generate schedule');
  await expect(page.getByText(/needs at least 2/).first()).toBeVisible();
  await openTab(page, 'Schedule');
  await expect(page.getByTestId('watch-row')).toHaveCount(0);
});

test('acceptance 3: four people on 3 h watches stand 12 h each in 48 h', async ({ page }) => {
  const crew = ['Anna', 'Ben', 'Cleo', 'Dan'];
  await enterVoyage(page, crew.join('\n'));
  await press(page, 'Generate schedule');
  const watches = await watchesShown(page, 16, crew);
  expect(watches.map(([, names]) => names)).toEqual([...crew, ...crew, ...crew, ...crew]);
  await page.getByRole('radio', { name: /Fair/ }).click();
  await expect(page.getByTestId('fairness-row')).toHaveText(crew.map((name) => new RegExp(`${name}.*12\\sh`, 's')));
});

test('acceptance 4: Swedish blocks are 4-4-4-6-6, and the second day is shifted', async ({ page }) => {
  const crew = ['Anna', 'Ben', 'Cleo'];
  await enterVoyage(page, crew.join(), { departure: '2027-06-02T00:00', end: '2027-06-04T00:00', system: 'Swedish' });
  await press(page, 'Generate schedule');
  const watches = await watchesShown(page, 10, crew);
  const blocks = ['00:00–04:00', '04:00–08:00', '08:00–12:00', '12:00–18:00', '18:00–00:00'];
  expect(watches.map(([span]) => span)).toEqual([...blocks, ...blocks]);
  for (let block = 0; block < 5; block++) expect(watches[block + 5][1]).not.toBe(watches[block][1]);
});

test('acceptance 5: with Ben marked, the countdown and the alerts are his', async ({ page }) => {
  await enterVoyage(page, 'Anna, Ben, Cleo, Dan');
  await page.getByRole('switch', { name: 'That’s Me: Ben' }).click();
  await press(page, 'Generate schedule');
  await openTab(page, 'Watch');
  await press(page, 'Start voyage');
  await press(page, 'Keep the planned time');

  await expect(page.getByTestId('countdown')).toContainText(/Your watch in\s*3:3\d:\d\d\s*Ben · 15:00/);
  const changes = [3, 6, 15, 18, 27, 30, 39, 42].map((hours) => DEPARTURE + hours * HOUR - 10 * 60_000);
  await expect.poll(async () => (await pendingAlerts(page)).map(({ at }) => at)).toEqual(changes);
  const [first, second] = await pendingAlerts(page);
  expect([first.title, second.title]).toEqual(['Your watch starts at 15:00', 'Your watch ends at 18:00']);

  await page.clock.fastForward(4 * HOUR);
  await expect(page.getByTestId('countdown')).toContainText('Your rest in');
  await expect(page.getByTestId('current-watch')).toContainText('Ben');
});

test('acceptance 6: in Skipper Mode the skipper is in no watch', async ({ page }) => {
  const crew = ['Anna', 'Ben', 'Cleo', 'Dan'];
  await enterVoyage(page, crew.join());
  await press(page, 'Edit Anna');
  await page.getByRole('radio', { name: 'Skipper' }).click();
  await press(page, 'Save');
  await press(page, 'Generate schedule');
  await expect(page.getByTestId('watch-row').first()).toContainText('Anna');

  await openTab(page, 'Watch');
  await press(page, /Edit voyage/);
  await page.getByRole('switch', { name: 'Skipper Mode' }).click();
  await press(page, 'Buy Pro');
  await expect(page.getByRole('switch', { name: 'Skipper Mode' })).toBeChecked();
  await press(page, 'Save');
  await openTab(page, 'Schedule');
  const watches = await watchesShown(page, 16, crew);
  expect(new Set(watches.map(([, names]) => names))).toEqual(new Set(['Ben', 'Cleo', 'Dan']));
});

test('five taps lead from an empty app to a schedule for five, with namesakes told apart', async ({ page }) => {
  await launch(page, { at: DEPARTURE - 40 * 60_000 });
  await press(page, 'New voyage');
  await expect(page.getByLabel('Voyage name')).toBeFocused();
  await page.keyboard.type('Kiel to Bergen');
  await press(page, 'Save and add crew');
  await press(page, 'Add crew');
  await expect(page.getByLabel('Names')).toBeFocused();
  await page.keyboard.insertText('1. Anna\r\n2. anna\n李明, Søren,\n\nمريم');
  await press(page, 'Add 5 people');
  await press(page, 'Generate schedule');
  const rows = page.getByTestId('watch-row');
  await expect(rows.first()).toContainText('12:00');
  await expect(rows).toContainText(['Anna', 'anna 2', '李明', 'Søren', 'مريم']);
});

test('the editor names what is wrong, and asks before it drops typed text', async ({ page }) => {
  await launch(page);
  await press(page, 'New voyage');
  await page.getByRole('switch', { name: 'Planned end' }).click();
  await page.getByLabel('Arrival').fill('2028-07-01T12:00');
  await press(page, 'Save and add crew');
  await expect(page.getByText('Give the voyage a name.')).toBeVisible();
  await expect(page.getByText('at most 366 days')).toBeVisible();
  await page.getByLabel('Voyage name').fill('Round the world');
  await press(page, 'Back');
  await press(page, 'Keep editing');
  await expect(page.getByLabel('Voyage name')).toHaveValue('Round the world');
  await press(page, 'Back');
  await press(page, 'Discard');
  await expect(page.getByText('Create your first voyage')).toBeVisible();
});

test('the next leg keeps the crew, and starting it ends the first', async ({ page }) => {
  await launchOnVoyage(page, { me: 'Cleo' });
  await press(page, /New voyage with the same crew/);
  await page.getByLabel('Voyage name').fill('Bergen to Lerwick');
  await press(page, 'Save and add crew');
  await expect(page.getByRole('switch', { name: 'That’s Me: Cleo' })).toBeChecked();
  await press(page, 'Generate schedule');
  await openTab(page, 'Watch');
  await press(page, 'Start voyage');
  await press(page, 'End it and start this one');
  await press(page, 'Move departure to now');
  await expect(page.getByTestId('current-watch')).toContainText('Anna');

  await page.reload();
  await expect(page.getByRole('heading', { name: 'Bergen to Lerwick' })).toBeVisible();
  await press(page, 'All voyages');
  await expect(page.getByRole('button', { name: /^Kiel to Bergen/ })).toContainText('Finished');
  await press(page, 'Delete Bergen to Lerwick');
  await press(page, 'Delete');
  await expect(page.getByRole('button', { name: /Bergen to Lerwick/ })).toHaveCount(0);
  await expect.poll(() => pendingAlerts(page)).toEqual([]);
});

test('a full disk is shown, and the change is stored once there is room', async ({ page }) => {
  await launchOnVoyage(page);
  await page.evaluate(() => {
    window.realPut = IDBObjectStore.prototype.put;
    // As with a full disk, the request is taken and its transaction fails.
    IDBObjectStore.prototype.put = function (...entry) {
      window.realPut.apply(this, entry).onsuccess = () => this.transaction.abort();
    };
  });
  await openTab(page, 'Crew');
  await addCrew(page, 'Eve');
  await expect(page.getByText(/Not saved yet: .*schedule/)).toBeVisible();
  await page.evaluate(() => void (IDBObjectStore.prototype.put = window.realPut));
  await page.clock.fastForward(60_000);
  await expect(page.getByText(/Not saved yet/)).toBeHidden();
  await page.reload();
  await openTab(page, 'Crew');
  await expect(page.getByRole('button', { name: 'Edit Eve' })).toBeVisible();
});

test.describe('without permission to notify', () => {
  test.use({ permissions: [] });

  test('the dashboard says that nobody will be woken', async ({ page }) => {
    await launchOnVoyage(page);
    await expect(page.getByText('Watch alerts are off')).toBeVisible();
  });
});
