import { addVoyage, DEPARTURE } from '../../../__tests__/support/voyages';
import { DAY_MS, HOUR_MS } from '../../../src/lib/time/spans';
import { launch } from '../../support/app';
import { CREW } from '../steps';

export async function schedule(page, { newPhone, stop, tap, tab, choose, peek, close, inSheet, wait }) {
  const phone = await newPhone();
  await addVoyage(phone, { crew: CREW.slice(0, 4), me: 'Ben', bosunMode: true, endAt: DEPARTURE + 6 * DAY_MS });
  await launch(page, { phone, at: DEPARTURE + 4 * HOUR_MS });
  await tab('Schedule');
  const warnings = page.getByTestId('warning-strip').last();
  await warnings.waitFor();
  await stop('list');
  await warnings.getByRole('button').first().click();
  await inSheet('warnings');
  await close();
  await peek('regenerate', 'schedule.regenerate');

  const openWatch = () => page.getByTestId('watch-row').nth(1).click();
  await openWatch();
  await inSheet('watch');
  await peek('stand-in', 'schedule.hand.assign');
  await openWatch();
  await page.getByRole('dialog').getByRole('button').nth(2).click();
  await inSheet('galley');
  await close();
  await openWatch();
  await tap('schedule.hand.swap');
  await inSheet('swap');
  await page.getByTestId('swap-row').nth(3).click();
  await inSheet('effect');
  await tap('schedule.hand.swapYes');
  await page.getByTestId('undo-strip').waitFor();
  await wait();
  await stop('undo');
  await page.clock.fastForward('03:00');
  for (const view of ['grid', 'fairness', 'history']) {
    await choose(`schedule.views.${view}`);
    await stop(view);
  }
}
