import { test as base, expect } from '@playwright/test';

import { addVoyage, DEPARTURE, openPhone } from '../../__tests__/support/voyages';
import { storageAtRest, storeInBrowser } from './storage';

/** Nothing leaves this machine: other hosts are unreachable, unless a test routes them to a mock of its own. */
export async function keepLocal(context) {
  await context.route(
    (url) => url.hostname !== '127.0.0.1' && url.protocol.startsWith('http'),
    (route) => route.abort(),
  );
}

/** Every test fails on an uncaught error in its page. */
export const test = base.extend({
  page: async ({ page, context }, provide) => {
    const errors = [];
    page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
    await keepLocal(context);
    const reload = page.reload.bind(page);
    page.reload = () => storageAtRest(page).then(() => reload());
    await provide(page);
    expect(errors).toEqual([]);
  },
});

/** Opens the app with what a local phone has stored, or empty, and a clock that runs from `at`. */
export async function launch(page, { phone = null, at = phone?.services.clock.now() ?? DEPARTURE } = {}) {
  if (phone) {
    await phone.app.vault.flush();
    await page.goto('/health');
    await storeInBrowser(page, [...phone.services.keyValue.data]);
  }
  await page.clock.install({ time: at });
  await page.goto('/');
  await expect(page.getByRole('heading', { level: 1 }).first()).toBeVisible();
}

/** Opens the app on a voyage, under way unless `start` is false. The other options are those of `addVoyage`. */
export async function launchOnVoyage(page, { pro = false, settings = {}, ...voyage } = {}) {
  const phone = await openPhone();
  if (pro) await phone.app.entitlement.buy();
  await phone.app.settings.patch(settings);
  await addVoyage(phone, voyage);
  await launch(page, { phone });
}

export const press = (page, name) =>
  page
    .getByRole('button', { name, exact: typeof name === 'string' })
    .last()
    .click();

/** A tab is marked a frame before its screen replaces the last one, which may have buttons of the same name. */
export async function openTab(page, name) {
  const tab = page.getByRole('tab', { name, exact: true });
  await tab.click();
  await expect(tab).toHaveAttribute('aria-busy', 'false');
}

export const pendingAlerts = (page) =>
  page.evaluate(() => JSON.parse(sessionStorage.getItem('crew-watch/pending-notifications') ?? '[]'));
