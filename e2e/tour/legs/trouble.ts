import { addVoyage } from '../../../__tests__/support/voyages';
import { launch } from '../../support/app';
import { force } from '../steps';

/** No permissions, no network, one hand left, a bad file, failing storage and a crash. */
export async function trouble(page, { newPhone, stop, tap, tab, choose, close, shown, inSheet, wait }) {
  await page.context().clearPermissions();
  await page.route('**/backups', (route) => route.abort());
  const phone = await newPhone();
  const damagedId = await addVoyage(phone, { name: 'Last summer', start: false });
  await addVoyage(phone, { crew: ['Anna', 'Ben'] });
  phone.services.keyValue.data.set(`voyage/${damagedId}/head`, '{');
  await launch(page, { phone });
  await shown('settings.sitePermission');
  await tap('schedule.standDown.named', { name: 'Ben' });
  await tap('schedule.standDown.open');
  await shown('schedule.headline.alone');
  await wait();
  await stop('dashboard');
  await page.getByTestId('weather-summary').click();
  await shown('weather.allow');
  await stop('no-weather');
  await tap('common.back');
  await tab('Logbook');
  if (page.viewportSize().width < 840) await choose('logbook.map');
  await shown('logbook.empty.mapTitle');
  await stop('no-route');
  await tab('Dashboard');
  await page.evaluate(() => {
    IDBObjectStore.prototype.getAllKeys = () => {
      throw new Error('The disk cannot be read');
    };
  });
  await tab('Logbook');
  await shown('logbook.unreadable');
  await stop('no-log');

  await tap('voyage.all');
  await page.getByText('Last summer').click();
  await shown('voyage.unreadable');
  await stop('no-voyage');
  await tap('voyage.all');
  const chooser = page.waitForEvent('filechooser');
  await tap('transfer.import');
  await (await chooser).setFiles({ name: 'list.txt', mimeType: 'text/plain', buffer: Buffer.from('Anna') });
  await inSheet('bad-file');
  await close();
  await tap('settings.title');
  await tap('backup.restore.title');
  await shown('backup.restore.unreachable');
  await stop('no-server');
  await close();
  await tap('common.back');
  await force(page, 'voyages.list', { known: false, summaries: [] });
  await shown('voyage.listUnreadable');
  await stop('no-list');
  await force(page, 'voyages.state', { planning: true });
  await shown('voyage.planning');
  await stop('planning');
  await page.reload();
  await shown('schedule.headline.alone');
  await force(page, 'vault.state', { unsaved: ['settings'], setAside: [] });
  await shown('common.retry');
  await stop('full-disk');
  await force(page, 'voyages.list', { activeId: null });
  await shown('transfer.join.title');
  await stop('not-joined');
  await page.reload();
  await shown('schedule.headline.alone');
  await force(page, 'alerts.state', null);
  await shown('map.crash.title');
  await stop('crash');
}
