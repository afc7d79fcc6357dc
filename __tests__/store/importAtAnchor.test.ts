import { DAY_MS } from '../../src/lib/time/spans';
import { readVoyageFile } from '../../src/lib/transfer/readVoyageFile';
import { drainPromises } from '../../src/services/clock/localClock';
import { fixEast, phoneAtAnchor, second } from '../support/anchorage';
import { sailedLog } from '../support/cargo';
import { addVoyage, DEPARTURE, edited, openPhone } from '../support/voyages';

let phone;
let armed;

beforeEach(async () => {
  phone = await phoneAtAnchor();
  await phone.arm();
  await phone.lie(10, 5, 20);
  await phone.open();
  const { id, lat, lon, radiusM, startedAt } = phone.watch();
  armed = { id, lat, lon, radiusM, startedAt };
});
afterEach(() => expect(phone.services.crashes.reported).toEqual([]));

const alarmsLogged = async (id) =>
  (await phone.app.logbook.read(id)).log.entries.filter(({ kind }) => kind === 'anchorAlarm').map(({ at }) => at);

/** A voyage on the skipper's phone that has been under way for three days. */
async function skippersVoyage() {
  const skipper = await openPhone(DEPARTURE - 3 * DAY_MS);
  const id = await addVoyage(skipper, { endAt: DEPARTURE + 20 * DAY_MS });
  skipper.services.clock.set(DEPARTURE);
  await skipper.app.logbook.mergeIn(id, sailedLog(skipper.app.voyages.active(), DEPARTURE));
  return { skipper, id, file: async () => readVoyageFile(await skipper.app.transfer.textOf(id)) };
}

async function expectStillWatching() {
  expect(phone.watch()).toMatchObject(armed);
  expect(phone.services.locator.task.purpose).toBe('anchor');
  expect(await phone.waiting()).not.toEqual([]);
  await phone.lock();
  await phone.restart();
  await phone.lie(45, 25, 30);
  expect([phone.heard(), phone.isLoud()]).toEqual([[[30, 'Anchor dragging']], true]);
}

test('importing and joining a voyage leaves the watch armed, and a drag goes into that log', async () => {
  const { id, file } = await skippersVoyage();
  await phone.app.transfer.add(await file());
  await phone.app.voyages.follow(id);
  expect((await phone.services.notifier.pending()).length).toBeLessThanOrEqual(64);
  await expectStillWatching();
  expect(await alarmsLogged(id)).toEqual([second(30)]);
});

test('a file that ends the active voyage stops its alerts, and not the watch', async () => {
  const { skipper, id, file } = await skippersVoyage();
  await phone.app.transfer.add(await file());
  await phone.app.voyages.follow(id);
  await edited(skipper, id, { kind: 'end' });
  await phone.app.transfer.replace(await file());
  expect(await phone.services.notifier.pending()).toEqual(await phone.waiting());
  await expectStillWatching();
});

test('restoring a backup keeps the watch armed, and the alarms that were logged since', async () => {
  const id = await addVoyage(phone);
  await phone.app.backup.turn(true);
  await phone.app.backup.backUpNow();
  await phone.app.backup.turn(false);
  await phone.app.logbook.addAnchorAlarm(id, second(20), fixEast(45, second(20)));

  const installId = await phone.app.install.id();
  await phone.app.transfer.replace(readVoyageFile((await phone.app.backup.download(installId, id)).text));
  await phone.app.backup.noteRestored(installId, id);
  await expectStillWatching();
  expect(await alarmsLogged(id)).toEqual([second(20), second(30)]);
});

test('a drag sounds at once while an import is held up by slow storage, and both are stored after', async () => {
  const { id, file } = await skippersVoyage();
  const { keyValue, clock } = phone.services;
  const { set } = keyValue;
  let release;
  const slow = new Promise((resolve) => (release = resolve));
  keyValue.set = (entries) => slow.then(() => set(entries));
  const pending = [phone.app.transfer.add(await file())];
  for (const seconds of [25, 30]) {
    await clock.advanceTo(second(seconds));
    pending.push(phone.deliver([fixEast(45, clock.now())]));
    await drainPromises();
  }
  expect(phone.isLoud()).toBe(true);

  release();
  await Promise.all(pending);
  await phone.restart();
  await phone.open();
  expect(phone.history()).toEqual([[30, 'drag']]);
  expect((await phone.app.logbook.read(id)).log.track).toHaveLength(3 * 720);
});
