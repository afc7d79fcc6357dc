import { checkRecord } from '../../src/lib/schedule/checkRecord';
import { HOUR_MS } from '../../src/lib/time/spans';
import { createLocalPhone } from '../../src/store/localPhone';
import { RELEASED, STORED_AT } from '../support/released';
import { DEPARTURE, edited } from '../support/voyages';

const hour = (hours) => DEPARTURE + hours * HOUR_MS;
const recordsAt = (pattern) => RELEASED.filter(([key]) => pattern.test(key)).map(([, text]) => JSON.parse(text).data);
const recordAt = (key) => recordsAt(new RegExp(`^${key}$`))[0];
const ACTIVE_ID = recordAt('voyages').activeId;

async function upgradedPhone() {
  const phone = createLocalPhone(STORED_AT);
  phone.services.device.zone = 'Europe/Stockholm';
  await phone.services.keyValue.set(RELEASED);
  await phone.open();
  return phone;
}

function expectNoTrouble({ app, services }) {
  expect(app.vault.state.getState()).toEqual({ unsaved: [], unreadable: [], setAside: [] });
  expect(services.crashes.reported).toEqual([]);
}

test('the voyages of version 1 open with every watch, hand edit, history entry and undo step', async () => {
  const phone = await upgradedPhone();
  const { summaries } = recordAt('voyages');
  expect(phone.app.voyages.list.getState().summaries).toEqual(summaries);
  for (const { id } of summaries) {
    const { voyage, crew, plan } = recordAt(`voyage/${id}/head`);
    const chunks = recordsAt(new RegExp(`^voyage/${id}/plan/`));
    const [slots, days, history] = ['slots', 'days', 'history'].map((list) => chunks.flatMap((chunk) => chunk[list]));
    const record = await phone.app.voyages.open(id);
    expect(record).toMatchObject({ voyage, crew, plan: { ...plan, slots, days, history } });
    expect(checkRecord(record)).toBeNull();
  }
  const alerts = (await phone.services.notifier.pending()).filter(({ id }) => id.startsWith('watch-'));
  expect(alerts.map(({ at }) => at)).toEqual([43.75, 47.75, 71.75, 75.75, 83.75, 87.75].map(hour));
  expectNoTrouble(phone);
});

test('their undo steps still work, and what is changed is stored', async () => {
  const phone = await upgradedPhone();
  const byHand = ({ plan }) => [...plan.slots, ...plan.days].filter(({ isManualEdit }) => isManualEdit);
  expect(byHand(await phone.app.voyages.open(ACTIVE_ID))).toHaveLength(4);
  await edited(phone, ACTIVE_ID, { kind: 'undo' });
  const undone = await edited(phone, ACTIVE_ID, { kind: 'undo' });
  expect(byHand(undone)).toEqual([]);
  await phone.restart();
  await phone.open();
  expect(await phone.app.voyages.open(ACTIVE_ID)).toEqual(undone);
  expectNoTrouble(phone);
});

test('the log of version 1 has every entry and the whole track', async () => {
  const phone = await upgradedPhone();
  const { log, damaged } = await phone.app.logbook.read(ACTIVE_ID);
  expect(damaged).toBe(false);
  expect(log.entries).toEqual(recordsAt(/log\/entries/).flat());
  expect([log.track[0].at, log.track.at(-1).at, log.track.length]).toEqual([hour(0), hour(39), 235]);
  expect(await phone.app.logbook.totals(ACTIVE_ID)).toEqual({
    entries: 12,
    distanceM: 290808,
    underWayMs: 39 * HOUR_MS,
  });
  expectNoTrouble(phone);
});

test('the anchor watch of version 1 is still armed, and settings, Pro, backups and forecast are kept', async () => {
  const phone = await upgradedPhone();
  const { settings, entitlement, backup, install, weather, anchor } = phone.app;
  expect(settings.state.getState()).toMatchObject(recordAt('settings'));
  expect(entitlement.state.getState()).toMatchObject(recordAt('entitlement'));
  expect(backup.standings.getState()).toMatchObject(recordAt('backup'));
  expect(await install.id()).toBe(recordAt('install').id);
  expect(weather.cache.getState()).toMatchObject(recordAt('weather'));
  expect(anchor.setup.gear.state.getState()).toMatchObject(recordAt('anchor/gear'));
  expect(anchor.trail.state.getState()).toEqual(recordAt('anchor/trail'));
  const watch = { ...recordAt('anchor/watch'), restarted: true };
  expect(anchor.state.getState()).toMatchObject({ watch, history: recordAt('anchor/history') });
  expect(phone.services.locator.task).toMatchObject({ purpose: 'anchor' });
  expectNoTrouble(phone);
});
