import { expect } from '@playwright/test';

import { SPOT } from '../__tests__/support/anchorage';
import { addVoyage, DEPARTURE, openPhone } from '../__tests__/support/voyages';
import { displaced } from '../src/lib/geo/position';
import { drainPromises } from '../src/services/clock/localClock';
import { expectAccessible } from './support/access';
import { keepLocal, launch, openTab, press, test } from './support/app';

const UPLOADS = '**/backups/*';
const sheet = (page) => page.getByRole('dialog').last();

/** Opens Settings on a phone with one voyage and a note in its log. */
async function openSettings(page) {
  const phone = await openPhone();
  const id = await addVoyage(phone, { start: false, endAt: DEPARTURE + 2 * 86_400_000 });
  await phone.app.logbook.saveManual(id, {
    at: DEPARTURE,
    note: 'Dolphins at the bow',
    typed: { lat: 54.4, lon: 10.2 },
  });
  await launch(page, { phone });
  await press(page, 'Settings');
}

/** Returns the recovery code. */
async function turnBackupOn(page) {
  await page.getByRole('switch', { name: /Cloud backup/ }).click();
  const code = await page.getByTestId('recovery-code').innerText();
  await press(page, 'Done');
  return code;
}

async function expectState(page, state) {
  await press(page, /of 1 backed up/);
  await expect(sheet(page).getByText(state, { exact: true })).toBeVisible();
  await press(page, 'Close');
}

test('a backup is restored, for free, in a fresh profile with the recovery code', async ({ page, browser }) => {
  await openSettings(page);
  await expect(page.getByRole('switch', { name: /Cloud backup/ })).not.toBeChecked();
  const code = await turnBackupOn(page);
  await expect(page.getByText('1 of 1 backed up')).toBeVisible();
  await expect(page.getByText(/Last backup: 1 Jun 2027 12:0/)).toBeVisible();

  const profile = await browser.newContext();
  await keepLocal(profile);
  const fresh = await profile.newPage();
  await launch(fresh);
  await press(fresh, 'Settings');
  await press(fresh, /Restore from backup/);
  await expect(fresh.getByText('No backups here')).toBeVisible();
  await press(fresh, 'Enter a recovery code');
  const tryCode = async (typed) => {
    await fresh.getByRole('textbox', { name: 'Recovery code' }).fill(typed);
    await press(fresh, 'Find backups');
  };
  await tryCode(code.slice(1));
  await expect(fresh.getByText(/A code has 32 characters/)).toBeVisible();
  await tryCode((code[0] === 'A' ? 'B' : 'A') + code.slice(1));
  await expect(fresh.getByText(/no backups under this code/)).toBeVisible();
  await tryCode(` ${code.toLowerCase().replaceAll(' ', '').split('').join(' ')}\n`);
  await expect(sheet(fresh).getByText('Kiel to Bergen')).toBeVisible();
  await expectAccessible(fresh);

  await press(fresh, 'Restore');
  await press(fresh, /Ben/);
  await expect(fresh.getByText('On this phone', { exact: true })).toBeVisible();
  await press(fresh, 'Restore');
  await expect(fresh.getByText('“Kiel to Bergen” is already on this phone')).toBeVisible();
  await press(fresh, 'Close');
  await press(fresh, 'Close');
  expect(await turnBackupOn(fresh)).not.toBe(code);

  await press(fresh, 'Back');
  await press(fresh, /^Kiel to Bergen/);
  await openTab(fresh, 'Logbook');
  await expect(fresh.getByText('Dolphins at the bow')).toBeVisible();
  await profile.close();
});

test('a backup can be deleted', async ({ page }) => {
  await openSettings(page);
  await turnBackupOn(page);
  await expectState(page, 'Backed up');
  await press(page, /Restore from backup/);
  await press(page, /Delete the backup of/);
  await press(page, 'Delete');
  await expect(page.getByText('No backups here')).toBeVisible();
  await press(page, 'Close');
  await expectState(page, 'Backup deleted');
});

test('after 15 s without an answer a backup is pending, and it is retried', async ({ page }) => {
  await page.route(UPLOADS, () => undefined, { times: 1 });
  await openSettings(page);
  const sent = page.waitForRequest(UPLOADS);
  await turnBackupOn(page);
  await sent;
  const givenUp = page.waitForEvent('requestfailed');
  await page.clock.fastForward(15_000);
  await givenUp;
  await expectState(page, 'Pending');
  await page.clock.fastForward('02:00');
  await expect(page.getByText('1 of 1 backed up')).toBeVisible();
});

test('a refusal marks the backup failed, with a toast', async ({ page }) => {
  await page.route(UPLOADS, (route) => route.fulfill({ status: 403 }));
  await openSettings(page);
  await page.getByRole('switch', { name: /Cloud backup/ }).click();
  // Once in the toast, and once in the section under the sheet.
  await expect(page.getByText(/the server refused this phone/)).toHaveCount(2);
  await page.clock.fastForward(15_000);
  await expectAccessible(page);
  await press(page, 'Done');
  await expectState(page, 'Failed');
});

test('with the server down the app says so, and carries on when it is back', async ({ page }) => {
  await page.route('**/backups{,/*}', (route) => route.abort('connectionrefused'));
  await openSettings(page);
  await turnBackupOn(page);
  await press(page, 'Back up now');
  await expect(page.getByText(/could not be reached. The app keeps trying/)).toBeVisible();
  await expectState(page, 'Pending');
  await press(page, /Restore from backup/);
  await expect(sheet(page).getByText(/could not be reached/)).toBeVisible();

  await page.unrouteAll();
  await press(page, 'Try again');
  await expect(page.getByText('No backups here')).toBeVisible();
  await press(page, 'Close');
  await press(page, 'Back up now');
  await expect(page.getByText('Everything is backed up.')).toBeVisible();
});

test('a local purchase outlasts the 503 of a plain server, and a refusal removes it', async ({ page }) => {
  await launch(page);
  await press(page, 'Settings');
  await press(page, /Crew Watch Pro/);
  const answered = page.waitForResponse('**/entitlement/verify');
  await press(page, 'Buy Pro');
  expect((await answered).status()).toBe(503);
  await page.reload();
  await press(page, 'Settings');
  await expect(page.getByText('Pro is unlocked.')).toBeVisible();

  await page.route('**/entitlement/verify', (route) =>
    route.fulfill({ json: { pro: false, verifiedAt: '2027-06-01T12:00:00.000Z' } }),
  );
  await page.clock.fastForward('02:00:00');
  await expect(page.getByText(/so Pro is locked/)).toBeVisible();
  await expect(page.getByRole('button', { name: /Crew Watch Pro/ })).toBeVisible();
});

test('a refusal leaves an armed anchor watch running, across a restart too', async ({ page, context }) => {
  const moveTo = ({ lat, lon }) => context.setGeolocation({ latitude: lat, longitude: lon, accuracy: 5 });
  await context.grantPermissions(['geolocation']);
  await moveTo(SPOT);
  await page.route('**/entitlement/verify', (route) => route.fulfill({ status: 403 }));
  const phone = await openPhone();
  phone.services.backend.condition = 'down';
  await phone.app.entitlement.buy();
  await addVoyage(phone);
  await drainPromises();
  // The purchase is checked again after an hour, which is a minute after this.
  await launch(page, { phone, at: DEPARTURE + 59 * 60_000 });
  await openTab(page, 'Anchor');
  await press(page, 'Drop anchor here');
  for (let i = 0; i < 4; i++) await press(page, 'Smaller radius');
  await press(page, 'Start anchor watch');
  await expect(page.getByText('Holding', { exact: true })).toBeVisible();

  await page.clock.fastForward('01:00');
  await expect(page.getByText(/so Pro is locked/)).toBeVisible();
  await expect(page.getByRole('button', { name: 'Stop anchor watch' })).toBeVisible();
  await page.reload();
  await moveTo(displaced(SPOT, 90, 45));
  await expect(page.getByRole('alertdialog', { name: 'Anchor dragging' })).toBeVisible();
});
