import { launch } from '../../support/app';

/** From an empty app to a voyage that has started. */
export async function harbour(page, { newPhone, stop, tap, tab, flip, type, peek, close, shown, inSheet, wait }) {
  await page.context().clearPermissions();
  await launch(page, { phone: await newPhone({ pro: false }) });
  await stop('no-voyages');
  await tap('voyage.anchorWatch');
  await stop('anchor-locked');
  await tap('anchor.locked.action');
  await inSheet('paywall');
  await tap('settings.pro.restore');
  await shown('settings.pro.nothingToRestore');
  await stop('paywall-refused');
  await close();
  await tap('common.back');

  await tap('voyage.create');
  await flip('voyage.editor.hasEnd');
  await tap('voyage.editor.saveNew');
  await stop('editor');
  await type('voyage.editor.name', 'Las Palmas to St Lucia');
  await type('voyage.editor.departure', '2027-06-01T18:00');
  await peek('discard', 'common.back');
  await wait();
  await tap('voyage.editor.saveNew');
  await shown('crew.empty');
  await stop('no-crew');
  await tap('crew.add');
  await inSheet('add-one');
  await type('crew.names', 'Anna, Ben, Carl-Johan Bergström');
  await stop('add-many');
  await tap('crew.addCount', { count: 3 });
  await tap('crew.editNamed', { name: 'Carl-Johan Bergström' });
  await inSheet('member');
  await peek('remove', 'crew.remove');
  await close();
  await peek('order', 'crew.order');
  await stop('crew');
  await tab('Logbook');
  await shown('logbook.empty.title');
  await stop('no-entries');
  await tab('Schedule');
  await stop('no-schedule');
  await tap('schedule.generate');
  await shown('voyage.start.button');
  await stop('draft-schedule');
  await tab('Dashboard');
  await stop('draft');
  await tap('voyage.start.button');
  await inSheet('leaving-now');
  await tap('voyage.start.keepTime');
  await shown('logbook.permission.title');
  await stop('why-location');
}
