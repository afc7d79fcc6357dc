import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../../src/lib/time/spans';
import { readVoyageFile } from '../../src/lib/transfer/readVoyageFile';
import { drainPromises } from '../../src/services/clock/localClock';
import { addVoyage, edited, openPhone } from '../support/voyages';

let phone;
let id;
let puts;

const now = () => phone.services.clock.now();
const wait = (ms) => phone.services.clock.advanceTo(now() + ms);
const stateOf = (voyageId = id) => phone.app.backup.standings.getState()[voyageId]?.state ?? 'pending';
const rename = (name, voyageId = id) => edited(phone, voyageId, { kind: 'configure', changes: { name } });
const note = (text) => phone.app.logbook.saveManual(id, { at: now(), note: text, typed: { lat: 54.4, lon: 10.2 } });
const keyLike = (part) => [...phone.services.keyValue.data.keys()].find((key) => key.includes(part));
const toasts = () => phone.services.toaster.shown.filter((text) => /back(ed )?up/i.test(text));

async function turnOn(on = phone) {
  await on.app.backup.turn(true);
  await drainPromises();
}

async function stored(voyageId = id, reader = phone) {
  const file = await reader.app.backup.download(await phone.app.install.id(), voyageId);
  return file.ok ? readVoyageFile(file.text) : null;
}
const storedNotes = async () => (await stored()).log.entries.flatMap((entry) => entry.note ?? []);

/** The locked phone gets a fix every two minutes. */
async function sail(ms, afterEach = async () => {}) {
  for (const end = now() + ms; now() < end;) {
    await wait(2 * MINUTE_MS);
    await phone.deliver([{ at: now(), lat: 54 + (now() % (30 * DAY_MS)) / 1e8, lon: 10, accuracyM: 5 }]);
    await drainPromises();
    await afterEach();
  }
}

beforeEach(async () => {
  phone = await openPhone();
  puts = jest.spyOn(phone.services.backend, 'putBackup');
  id = await addVoyage(phone);
});
afterEach(() => expect(phone.services.crashes.reported).toEqual([]));

describe('sending', () => {
  test('nothing leaves the phone until backup is turned on', async () => {
    await wait(HOUR_MS);
    expect(puts).not.toHaveBeenCalled();
    await turnOn();
    expect((await stored()).record.voyage.name).toBe('Kiel to Bergen');
    expect([stateOf(), phone.app.settings.state.getState().lastBackupAt]).toEqual(['saved', now()]);
  });

  test('a burst of edits is one upload, and an unchanged voyage is none, after a restart too', async () => {
    await edited(phone, id, { kind: 'end' });
    const draft = await addVoyage(phone, { start: false, endAt: now() + 3 * DAY_MS });
    await turnOn();
    puts.mockClear();
    for (const name of ['A', 'B', 'C']) await rename(name, draft);
    expect(stateOf(draft)).toBe('pending');
    await wait(MINUTE_MS);
    await phone.restart();
    await phone.open();
    await wait(2 * HOUR_MS);
    expect(puts).toHaveBeenCalledTimes(1);
    expect((await stored(draft)).record.voyage.name).toBe('C');
  });

  test('an edit goes out when the phone is locked straight after it', async () => {
    await turnOn();
    await rename('Last word');
    await phone.lock();
    expect((await stored()).record.voyage.name).toBe('Last word');
  });

  test('a change made with backup off is sent when it is on again', async () => {
    await turnOn();
    await phone.app.backup.turn(false);
    await rename('Meanwhile');
    await phone.restart();
    await phone.open();
    await wait(MINUTE_MS);
    expect(puts).toHaveBeenCalledTimes(1);
    await turnOn();
    expect((await stored()).record.voyage.name).toBe('Meanwhile');
  });

  test('a change during an upload is not taken for backed up', async () => {
    const { archiver } = phone.services;
    const { pack } = archiver;
    jest.spyOn(archiver, 'pack').mockImplementationOnce((text) => rename('Mid-upload').then(() => pack(text)));
    await turnOn();
    expect(stateOf()).toBe('pending');
    await wait(MINUTE_MS);
    expect((await stored()).record.voyage.name).toBe('Mid-upload');
  });

  test('a log under way goes about once an hour from a locked phone, whose process keeps being ended', async () => {
    await turnOn();
    await phone.lock();
    puts.mockClear();
    await sail(6 * HOUR_MS, phone.restart);
    expect(puts.mock.calls.length).toBeGreaterThanOrEqual(5);
    expect(puts.mock.calls.length).toBeLessThanOrEqual(7);
    expect(now() - (await stored()).log.track.at(-1).at).toBeLessThanOrEqual(HOUR_MS + 4 * MINUTE_MS);
  });

  test('"Back up now" also sends what the server no longer has', async () => {
    await turnOn();
    await phone.services.backend.deleteBackup(await phone.app.install.id(), id);
    await phone.app.backup.backUpNow();
    expect(await stored()).not.toBeNull();
    expect(toasts()).toEqual(['Everything is backed up.']);
  });

  test('a deleted backup stays deleted until the voyage changes', async () => {
    id = await addVoyage(phone, { start: false, endAt: now() + DAY_MS });
    await turnOn();
    await phone.app.backup.remove(await phone.app.install.id(), id);
    await wait(2 * HOUR_MS);
    expect([stateOf(), await stored()]).toEqual(['removed', null]);
    await rename('Again');
    await wait(MINUTE_MS);
    expect(stateOf()).toBe('saved');
  });
});

describe('trouble', () => {
  test('offline it waits, and sends when the link is back', async () => {
    phone.services.network.setOnline(false);
    await turnOn();
    await wait(HOUR_MS);
    expect(puts).not.toHaveBeenCalled();
    phone.services.network.setOnline(true);
    await drainPromises();
    expect(stateOf()).toBe('saved');
  });

  test('a timeout leaves it pending, holds nothing up, and is retried', async () => {
    phone.services.backend.condition = 'silent';
    await turnOn();
    await note('Reefed');
    await wait(15 * SECOND_MS);
    expect([stateOf(), toasts()]).toEqual(['pending', []]);
    phone.services.backend.condition = 'up';
    await wait(2 * MINUTE_MS);
    expect(await storedNotes()).toEqual(['Reefed']);
  });

  test('a link that leads nowhere is tried ever less often, across restarts and however many voyages wait', async () => {
    for (let i = 0; i < 9; i++) await addVoyage(phone, { start: false, endAt: now() + DAY_MS });
    phone.services.backend.condition = 'down';
    await turnOn();
    await phone.lock();
    await sail(8 * HOUR_MS, phone.restart);
    expect(puts.mock.calls.length).toBeLessThanOrEqual(12);
  });

  test('a voyage that always times out does not hold up the others', async () => {
    const small = await addVoyage(phone, { start: false });
    puts.mockRestore();
    const { backend } = phone.services;
    const { putBackup } = backend;
    backend.putBackup = async (caller, upload) =>
      upload.id === id ? { ok: false, problem: 'unreachable' } : putBackup(caller, upload);
    await turnOn();
    await wait(3 * MINUTE_MS);
    expect([stateOf(), stateOf(small)]).toEqual(['pending', 'saved']);
  });

  test('a refusal marks them failed with one toast, and "Back up now" tries again', async () => {
    const second = await addVoyage(phone, { start: false });
    phone.services.backend.condition = 'refusing';
    await turnOn();
    await wait(7 * HOUR_MS);
    expect([stateOf(), stateOf(second)]).toEqual(['failed', 'failed']);
    expect(toasts()).toEqual([expect.stringContaining('refused')]);
    expect(puts).toHaveBeenCalledTimes(2);
    phone.services.backend.condition = 'up';
    await phone.app.backup.backUpNow();
    expect([stateOf(), stateOf(second)]).toEqual(['saved', 'saved']);
  });

  test('a limit fails that voyage with its cause, and the next is still sent', async () => {
    const second = await addVoyage(phone, { start: false });
    puts.mockResolvedValueOnce({ ok: false, problem: 'archiveTooLarge' });
    await turnOn();
    expect([stateOf(), stateOf(second)]).toEqual(['failed', 'saved']);
    expect(toasts()).toEqual([expect.stringContaining('too large')]);
  });

  test('nothing is sent under an install id that could not be stored, and one that is unreadable is not replaced', async () => {
    const failOn = (failing) => (operation, key) => {
      if (operation === failing && key === 'install') throw new Error('disk');
    };
    phone.services.keyValue.intercept = failOn('set');
    await turnOn();
    expect(puts).not.toHaveBeenCalled();
    phone.services.keyValue.intercept = () => {};
    await wait(MINUTE_MS);
    const [[installId]] = puts.mock.calls;

    await phone.restart();
    phone.services.keyValue.intercept = failOn('get');
    expect(await phone.app.install.id()).toBeNull();
    phone.services.keyValue.intercept = () => {};
    expect(await phone.app.install.id()).toBe(installId);
  });
});

describe('a good backup is safe', () => {
  beforeEach(async () => {
    await note('Dolphins');
    await turnOn();
  });

  test.each(['/log/entries/', '/plan/'])('from a voyage whose %s cannot be read', async (part) => {
    await rename('Changed');
    phone.services.keyValue.intercept = (operation, key) => {
      if (operation === 'get' && key.includes(part)) throw new Error('disk');
    };
    await wait(MINUTE_MS);
    expect([stateOf(), await storedNotes()]).toEqual(['failed', ['Dolphins']]);
    expect(puts).toHaveBeenCalledTimes(1);
    phone.services.keyValue.intercept = () => {};
    await phone.app.backup.backUpNow();
    expect((await stored()).record.voyage.name).toBe('Changed');
  });

  test('from a voyage that lost a day to damage and carried on, until the backup is merged in', async () => {
    phone.services.keyValue.data.set(keyLike('/log/entries/'), '{"v":1,"da');
    await wait(MINUTE_MS);
    await note('Whales');
    await wait(2 * HOUR_MS);
    await phone.app.backup.backUpNow();
    expect([stateOf(), await storedNotes()]).toEqual(['kept', ['Dolphins']]);

    await phone.app.transfer.replace(await stored());
    await phone.app.backup.noteRestored(await phone.app.install.id(), id);
    await wait(MINUTE_MS);
    expect([stateOf(), await storedNotes()]).toEqual(['saved', ['Dolphins', 'Whales']]);
  });

  test('from the voyage being deleted, and coming back from a file without the log', async () => {
    const { record } = await stored();
    await phone.app.voyages.remove(id);
    await wait(MINUTE_MS);
    await phone.app.transfer.add({ record, log: { entries: [], track: [] } });
    await wait(MINUTE_MS);
    expect([stateOf(), await storedNotes()]).toEqual(['kept', ['Dolphins']]);
  });

  test('from a new phone that restores it and goes its own way', async () => {
    const fresh = await openPhone();
    fresh.services.backend.putBackup = phone.services.backend.putBackup;
    fresh.services.backend.getBackup = phone.services.backend.getBackup;
    fresh.services.device.newId = () => crypto.randomUUID();
    await fresh.app.transfer.add(await stored(id, fresh));
    await fresh.app.backup.noteRestored(await phone.app.install.id(), id);
    await edited(fresh, id, { kind: 'configure', changes: { name: 'New phone' } });
    await turnOn(fresh);
    expect(fresh.app.backup.standings.getState()[id].state).toBe('saved');
    expect((await stored()).record.voyage.name).toBe('Kiel to Bergen');
  });
});
