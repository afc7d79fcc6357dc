import { sail } from '../../../__tests__/lib/log/sailing';
import { addVoyage } from '../../../__tests__/support/voyages';
import { launch } from '../../support/app';
import { CREW } from '../steps';

/** The logbook, then the settings and the backups. */
export async function logbook(page, { newPhone, stop, tap, tab, flip, type, peek, close, shown, inSheet }) {
  const phone = await newPhone();
  const id = await addVoyage(phone, { crew: CREW, watchSize: 2, me: 'Ben' });
  const fixes = sail([
    [40, 6, 200],
    [10, 5, 220],
  ]);
  await phone.lock();
  await phone.services.clock.advanceTo(fixes.at(-1).at);
  await phone.deliver(fixes);
  await phone.app.logbook.saveManual(id, {
    at: fixes.at(-1).at,
    note: 'First reef in, porpoises to port',
    typed: null,
  });
  await launch(page, { phone });
  await tab('Logbook');
  await page.getByTestId('log-entry').first().waitFor();
  await stop('entries');
  await peek('export', 'logbook.export.title');
  await tap('logbook.add');
  await type('logbook.form.position', '54 20.2 10 11.1');
  await tap('common.save');
  await inSheet('new-entry');
  await close();
  await tap('common.discard');
  await page.getByTestId('log-entry').first().click();
  await peek('delete-entry', 'common.delete');
  await close();
  await page.getByTestId('log-entry').nth(1).click();
  await inSheet('entry');
  await tap('logbook.entry.showOnMap');
  await page.locator('canvas').waitFor();
  await stop('map');

  await tab('Dashboard');
  await tap('settings.title');
  await flip('backup.toggle');
  await inSheet('recovery-code');
  await close();
  await shown('backup.tally', { saved: 1, all: 1 });
  await stop('settings');
  await peek('standings', 'backup.tally', { saved: 1, all: 1 });
  await tap('backup.restore.title');
  await shown('backup.restore.here');
  await stop('backups');
  await peek('enter-code', 'backup.code.enter');
  await peek('delete-backup', 'backup.restore.delete', { name: 'Kiel to Bergen' });
  await tap('backup.restore.action');
  await shown('transfer.twin.keepBoth');
  await stop('twin');
  await tap('transfer.twin.replace');
  await shown('transfer.noneMoved');
  await stop('replaced');
  await close();
  await tap('backup.restore.action');
  await tap('transfer.twin.keepBoth');
  await shown('transfer.who.title');
  await stop('who');
  await close();
  await shown('transfer.join.title');
  await stop('join');
  await tap('transfer.join.now');
  await shown('transfer.join.otherHint');
  await stop('leave-other');
}
