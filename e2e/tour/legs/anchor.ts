import { SPOT } from '../../../__tests__/support/anchorage';
import { addVoyage } from '../../../__tests__/support/voyages';
import { displaced } from '../../../src/lib/geo/position';
import { launch } from '../../support/app';
import { force } from '../steps';

export async function anchor(page, { newPhone, stop, tap, tab, peek, close, shown, inSheet }) {
  function lie(metresEast, accuracy = 5) {
    const { lat, lon } = displaced(SPOT, 90, metresEast);
    return page.context().setGeolocation({ latitude: lat, longitude: lon, accuracy });
  }
  // Notifications are left out, so that a check fails.
  await page.context().clearPermissions();
  const phone = await newPhone();
  await addVoyage(phone);
  await launch(page, { phone });
  await tab('Anchor');
  await tap('anchor.drop');
  await shown('anchor.refused.location');
  await stop('refused');
  await page.context().grantPermissions(['geolocation']);
  await lie(0);
  await tap('anchor.checks.location.mend');
  await tap('anchor.drop');
  await page.locator('canvas').waitFor();
  await stop('dropped');
  await peek('suggest', 'anchor.radius.suggest');
  await peek('move', 'anchor.move.title');
  await tap('anchor.test.button');
  await stop('test-coming');
  await page.clock.fastForward(8000);
  await shown('anchor.alarm.test.text');
  await stop('test');
  await tap('anchor.alarm.dismiss');

  await lie(70);
  await page.clock.runFor(3000);
  await page.getByText('270°').waitFor();
  await tap('anchor.start');
  await shown('anchor.startAnyway');
  const gaps = ['signals', 'notifications', 'always', 'task', 'exactAlarms', 'restricted', 'charger'];
  await force(page, 'anchor.checks.state', { gaps });
  await inSheet('checks');
  await tap('anchor.startAnyway');
  await shown('anchor.outside.title');
  await stop('starts-outside');
  await tap('anchor.outside.widen', { radius: '85\u00a0m' });
  await shown('anchor.stop');
  await stop('holding');
  await page.getByRole('slider').click({ position: { x: 8, y: 20 } });
  await shown('anchor.move.outside');
  await stop('shuts-out');
  await close();
  await tap('anchor.stop');
  await inSheet('stop');
  await close();
  await page.evaluate(() => {
    navigator.getBattery = async () => ({ level: 0.09, charging: false });
  });
  await page.clock.fastForward(65_000);
  await shown('anchor.alarm.dismiss');
  await stop('battery');
  await tap('anchor.alarm.dismiss');
  await page.evaluate(() => delete navigator.getBattery);

  await lie(0, 900);
  await page.clock.fastForward(125_000);
  await shown('anchor.alarm.dismiss');
  await stop('no-gps');
  await tap('anchor.alarm.dismiss');
  await lie(140);
  await page.clock.runFor(8000);
  await shown('anchor.alarm.drag.title');
  await stop('dragging');
  await tap('anchor.stop');
  await stop('stop-alarm');
  await tap('anchor.stopNo');
  await tap('anchor.alarm.dismiss');
  await stop('outside');
  await force(page, 'anchor.state', { broken: true });
  await shown('anchor.alarm.broken.title');
  await stop('interrupted');
}
