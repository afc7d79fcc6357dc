import { expect } from '@playwright/test';

import { RELEASED, STORED_AT } from '../__tests__/support/released';
import { addVoyage, DEPARTURE, openPhone } from '../__tests__/support/voyages';
import { blankEntry } from '../src/lib/log/entry';
import { DAY_MS } from '../src/lib/time/spans';
import { launch, openTab, press, test } from './support/app';

async function storeAsReleased(page) {
  await page.goto('/health');
  const entries = [...RELEASED, ['another-app', 'its own']];
  await page.evaluate((all) => all.forEach(([key, text]) => localStorage.setItem(key, text)), entries);
}
const leftBehind = (page) => page.evaluate(() => Object.keys(localStorage));

async function expectReleasedVoyage(page) {
  await expect(page.getByTestId('stood-down')).toContainText('Dan');
  await openTab(page, 'Logbook');
  await expect(page.getByTestId('log-entry').first()).toContainText('Anchor alarm');
  await expect(page.getByText(/set aside|Could not be read|Not saved/)).toBeHidden();
}

test('what the first release kept in localStorage is carried over, and nothing else is touched', async ({ page }) => {
  await storeAsReleased(page);
  await launch(page, { at: STORED_AT });
  await expectReleasedVoyage(page);
  expect(await leftBehind(page)).toEqual(['another-app']);
  await page.reload();
  await expectReleasedVoyage(page);
});

test('if it cannot be carried over, the app says so, deletes nothing and tries again', async ({ page }) => {
  await storeAsReleased(page);
  await page.addInitScript(() => {
    window.realPut = IDBObjectStore.prototype.put;
    IDBObjectStore.prototype.put = function (...entry) {
      window.realPut.apply(this, entry).onsuccess = () => this.transaction.abort();
    };
  });
  await launch(page, { at: STORED_AT });
  await expect(page.getByText(/Could not be read/)).toBeVisible();
  expect(await leftBehind(page)).toHaveLength(RELEASED.length + 1);

  await page.evaluate(() => void (IDBObjectStore.prototype.put = window.realPut));
  await page.clock.fastForward(30_000);
  await press(page, /^Kiel to Bergen/);
  await expectReleasedVoyage(page);
});

test('a log larger than localStorage is imported, and is there after a reload', async ({ page }) => {
  const [skipper, buyer] = [await openPhone(), await openPhone()];
  const id = await addVoyage(skipper, { start: false });
  const entries = Array.from({ length: 120 }, (_, index) => ({
    ...blankEntry('manual', DEPARTURE - Math.floor(index / 4) * DAY_MS + index),
    note: `Note ${index} `.padEnd(50_000, '~ '),
  }));
  await skipper.app.logbook.mergeIn(id, { entries, track: [] });
  const buffer = Buffer.from(await skipper.app.transfer.textOf(id));
  await buyer.app.entitlement.buy();

  await launch(page, { phone: buyer });
  const picker = page.waitForEvent('filechooser');
  await press(page, /^Import/);
  await (await picker).setFiles({ name: 'long.crewwatch.json', mimeType: 'application/json', buffer });
  await press(page, /Anna/);
  await expect(page.getByText(/imported/)).toBeVisible();
  await expect(page.getByText(/Not saved yet/)).toBeHidden();
  await page.reload();
  await press(page, /^Kiel to Bergen/);
  await openTab(page, 'Logbook');
  await press(page, 'Export the logbook');
  const download = page.waitForEvent('download');
  await press(page, /CSV/);
  const csv = Buffer.concat(await (await (await download).createReadStream()).toArray()).toString();
  expect(csv.match(/Note \d+/g)).toHaveLength(entries.length);
});
