import { openMeteoReply } from '../../../__tests__/support/openMeteo';
import { addVoyage, DEPARTURE } from '../../../__tests__/support/voyages';
import { HOUR_MS } from '../../../src/lib/time/spans';
import { launch } from '../../support/app';
import { CREW } from '../steps';

/** The dashboard from departure to arrival, the weather, and the list. */
export async function voyage(page, { newPhone, stop, tap, peek, shown, inSheet, wait }) {
  const json = openMeteoReply(DEPARTURE, (time) => (time > DEPARTURE + 5 * HOUR_MS ? { wind: 31, gust: 42 } : {}));
  await page.route('**/v1/forecast?*', (route) =>
    route.fulfill({ json, headers: { 'access-control-allow-origin': '*' } }),
  );
  await page.context().grantPermissions(['notifications', 'geolocation']);
  await page.context().setGeolocation({ latitude: 54.45, longitude: 10.25 });
  const phone = await newPhone();
  const setup = { vessel: 'Morska Vila', watchSize: 2, bosunMode: true, timeZone: 'Atlantic/Cape_Verde' };
  await addVoyage(phone, { ...setup, crew: CREW, me: 'Dan', endAt: DEPARTURE + 24 * HOUR_MS });
  await addVoyage(phone, { name: 'Bergen to Lerwick', start: false });
  await launch(page, { phone });
  await shown('weather.outlook.warning');
  await stop('dashboard');
  await tap('schedule.clock.keep');
  await tap('weather.outlook.warning');
  await shown('weather.hours');
  await stop('weather');
  await tap('common.back');

  await tap('schedule.standDown.named', { name: 'Anna' });
  await inSheet('stand-down');
  await tap('schedule.standDown.forHours', { hours: 12 });
  await page.getByTestId('stood-down').waitFor();
  await page.clock.runFor(500);
  await stop('long-toast');
  await wait();
  await tap('watch.pause.title');
  await inSheet('pause');
  await page.getByRole('dialog').getByRole('button').last().click();
  await shown('watch.pause.resume');
  await stop('paused');
  await tap('voyage.all');
  await stop('voyages');
  await peek('delete', 'voyage.deleteNamed', { name: 'Kiel to Bergen' });
  await page.getByText('Bergen to Lerwick').click();
  await peek('another-under-way', 'voyage.start.button');
  await tap('voyage.all');
  await page.getByRole('button', { name: /^Kiel to Bergen.*Morska/ }).click();

  await page.clock.fastForward(25 * HOUR_MS);
  await shown('voyage.overdue');
  await stop('overdue');
  await tap('voyage.end');
  await inSheet('end');
  await tap('voyage.end');
  await shown('voyage.ended');
  await stop('finished');
}
