import { readFileSync } from 'node:fs';

import fc from 'fast-check';

import { posterOf } from '../../src/i18n/printWords';
import { movedText } from '../../src/i18n/scheduleWords';
import { fileFaultText } from '../../src/i18n/transferWords';
import { blankEntry } from '../../src/lib/log/entry';
import { planWarnings } from '../../src/lib/schedule/warnings';
import { whyMe } from '../../src/lib/schedule/whyMe';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/lib/time/spans';
import { MAX_FILE_BYTES } from '../../src/lib/transfer/format';
import { readVoyageFile } from '../../src/lib/transfer/readVoyageFile';
import { runs } from '../lib/schedule/arbitraries';
import { sailedLog } from '../support/cargo';
import { addVoyage, DEPARTURE, edited, openPhone } from '../support/voyages';

const hour = (hours) => DEPARTURE + hours * HOUR_MS;
const fileOf = async (phone, id) => readVoyageFile(await phone.app.transfer.textOf(id));
const recordOn = (phone, id) => phone.app.voyages.open(id);
const logOn = async (phone, id) => (await phone.app.logbook.read(id)).log;
const alertTimes = async (phone) => (await phone.services.notifier.pending()).map(({ at }) => at);
const memberOn = async (phone, id, name) => (await recordOn(phone, id)).crew.find((one) => one.name === name).id;

/** The skipper's phone, and Ben's, which has imported the voyage. Anna has the first watch, and Ben the second. */
async function twoPhones({ join = true, ...options } = {}) {
  const [skipper, ben] = [await openPhone(), await openPhone()];
  const id = await addVoyage(skipper, { me: 'Anna', watchHours: 3, endAt: hour(48), ...options });
  await ben.app.transfer.add(await fileOf(skipper, id));
  await ben.app.voyages.markMe(id, await memberOn(ben, id, 'Ben'));
  if (join) await ben.app.voyages.follow(id);
  return { skipper, ben, id };
}

test('a shared file brings crew, schedule, history, log and track to another phone, to stay', async () => {
  const [skipper, ben] = [await openPhone(), await openPhone()];
  await skipper.app.entitlement.buy();
  const id = await addVoyage(skipper, { me: 'Anna', skipperMode: true, bosunMode: true });
  await skipper.app.logbook.mergeIn(id, sailedLog(await recordOn(skipper, id), hour(30)));

  expect(await skipper.app.transfer.share(id)).toBe('whole');
  const [{ name, text }] = skipper.services.files.shared;
  expect(name).toBe('Kiel to Bergen.crewwatch.json');
  expect(text).not.toMatch(/meMemberId|notification|install|"pro"|token|undo/i);

  ben.services.files.offer(text);
  await ben.app.transfer.add(await ben.app.transfer.pick());
  await ben.restart();
  await ben.open();
  const { voyage, crew, plan } = await recordOn(skipper, id);
  expect(await recordOn(ben, id)).toEqual({ voyage: { ...voyage, meMemberId: null }, crew, plan });
  expect(await logOn(ben, id)).toEqual(await logOn(skipper, id));
  expect((await logOn(ben, id)).track).toHaveLength(900);
  expect(ben.app.entitlement.state.getState().pro).toBe(false);
});

test('a voyage under way alerts and logs only once it is joined', async () => {
  const { ben, id } = await twoPhones({ join: false });
  expect([await alertTimes(ben), ben.services.locator.task]).toEqual([[], null]);
  await ben.app.voyages.follow(id);
  expect((await alertTimes(ben))[0]).toBe(hour(3) - 10 * MINUTE_MS);
  expect(ben.services.locator.task).not.toBeNull();
});

describe('Replace', () => {
  test('takes the schedule, keeps "That’s Me", renews the alerts and can say what moved', async () => {
    const { skipper, ben, id } = await twoPhones();
    await edited(skipper, id, { kind: 'swap', slots: [hour(3), hour(6)] });
    const { record, before } = await ben.app.transfer.replace(await fileOf(skipper, id));

    expect(record.plan.slots).toEqual((await recordOn(skipper, id)).plan.slots);
    expect(record.voyage.meMemberId).toBe(await memberOn(ben, id, 'Ben'));
    expect((await alertTimes(ben))[0]).toBe(hour(6) - 10 * MINUTE_MS);
    expect(movedText(before, record, DEPARTURE, 'UTC')).toMatch(/yours: Tue.* 16:00.*longer yours: Tue.* 13:00/);
  });

  test('loses no log: the entry with a position wins, and both sides’ notes and track stay', async () => {
    const { skipper, ben, id } = await twoPhones();
    const { entries, track } = sailedLog(await recordOn(skipper, id), hour(4));
    const manual = { ...blankEntry('manual', hour(1), 'own'), note: 'Porpoises' };
    const unplaced = { ...entries[1], position: null, note: 'Reefed' };
    await ben.app.logbook.mergeIn(id, { entries: [manual, unplaced], track: track.slice(0, 50) });
    await skipper.app.logbook.mergeIn(id, { entries: [{ ...entries[1], note: 'Rain' }], track: track.slice(50) });

    for (let time = 0; time < 2; time++) await ben.app.transfer.replace(await fileOf(skipper, id));
    const merged = await logOn(ben, id);
    expect(merged.entries.filter(({ note }) => note)).toEqual([manual, { ...entries[1], note: 'Reefed\nRain' }]);
    expect(merged.track.map(({ at }) => at)).toEqual(track.map(({ at }) => at));
  });

  test('with a schedule sent before departure does not stop a voyage under way', async () => {
    const { skipper, ben, id } = await twoPhones({ start: false, join: false });
    await edited(ben, id, { kind: 'start', departNow: false });
    await edited(skipper, id, { kind: 'swap', slots: [hour(3), hour(6)] });
    await ben.app.transfer.replace(await fileOf(skipper, id));
    expect(ben.app.voyages.active().voyage.status).toBe('active');
    expect((await alertTimes(ben))[0]).toBe(hour(6) - 10 * MINUTE_MS);
  });

  test('with a finished voyage stops alerts and logging', async () => {
    const { skipper, ben, id } = await twoPhones();
    skipper.services.clock.set(hour(1));
    await edited(skipper, id, { kind: 'end' });
    await ben.app.transfer.replace(await fileOf(skipper, id));
    expect([ben.app.voyages.active(), await alertTimes(ben), ben.services.locator.task]).toEqual([null, [], null]);
  });

  test('forgets a "me" who has left the crew', async () => {
    const { skipper, ben, id } = await twoPhones();
    await edited(skipper, id, { kind: 'leave', id: await memberOn(skipper, id, 'Ben') });
    const { record } = await ben.app.transfer.replace(await fileOf(skipper, id));
    expect(record.voyage.meMemberId).toBeNull();
  });

  test('with an old file still has a watch for now', async () => {
    const { skipper, ben, id } = await twoPhones({ endAt: null });
    ben.services.clock.set(DEPARTURE + 20 * DAY_MS);
    await ben.app.transfer.replace(await fileOf(skipper, id));
    expect((await alertTimes(ben))[0]).toBeLessThan(DEPARTURE + 21 * DAY_MS);
  });

  test.each(['/head', '/plan/'])('mends a voyage whose %s record is damaged, which no backup takes', async (part) => {
    const { skipper, ben, id } = await twoPhones({ join: false });
    const { data } = ben.services.keyValue;
    data.set(
      [...data.keys()].find((key) => key.includes(part)),
      '{"v":1,',
    );
    await ben.restart();
    await ben.open();
    await expect(ben.app.transfer.textOf(id)).rejects.toThrow();

    await ben.app.transfer.replace(await fileOf(skipper, id));
    expect((await fileOf(ben, id)).record).toEqual((await fileOf(skipper, id)).record);
  });
});

test('Keep both leaves the first as it was, and numbers each copy', async () => {
  const { skipper, ben, id } = await twoPhones();
  const first = await recordOn(ben, id);
  const file = await fileOf(skipper, id);
  await ben.app.transfer.add(file);
  await ben.app.transfer.add(file);

  const { summaries } = ben.app.voyages.list.getState();
  expect(summaries.map(({ name }) => name)).toEqual(['Kiel to Bergen', 'Kiel to Bergen (2)', 'Kiel to Bergen (3)']);
  expect(ben.app.voyages.active()).toBe(first);
});

test('a voyage that lost a day to damaged storage is shared with a warning, and can be imported', async () => {
  const { skipper, id } = await twoPhones({ endAt: hour(96) });
  const { data } = skipper.services.keyValue;
  data.set(
    [...data.keys()].find((key) => key.includes('/plan/2027-06-02')),
    'x',
  );
  skipper.services.clock.set(hour(70));
  await skipper.restart();
  await skipper.open();
  expect(await skipper.app.transfer.share(id)).toBe('partial');
  expect(readVoyageFile(skipper.services.files.shared[0].text).ok).toBe(true);
});

test('the picker reports a closed dialog, a file over the limit and one that cannot be opened', async () => {
  const { app, services } = await openPhone();
  expect(await app.transfer.pick()).toBeNull();
  services.files.offer('ü'.repeat(MAX_FILE_BYTES / 2 + 1));
  expect((await app.transfer.pick()).fault).toEqual({ code: 'tooLarge' });
  services.files.pick = () => Promise.reject(new Error('Not downloaded'));
  expect((await app.transfer.pick()).fault).toEqual({ code: 'unreadable' });
});

test('a damaged file is refused with a cause and changes nothing, or else it is a voyage that works', async () => {
  const sample = readFileSync(`${__dirname}/../lib/transfer/version1.crewwatch.json`, 'utf8');
  const places = (node) =>
    node && typeof node === 'object' ? Object.keys(node).flatMap((key) => [[node, key], ...places(node[key])]) : [];
  const odd = fc.constantFrom(undefined, null, true, false, 0, 1, -1, 0.5, 1e15, hour(5), '', 'active', [], {});
  const damaged = fc.oneof(
    fc.tuple(fc.nat(sample.length), fc.nat(400), fc.string()).map(([at, cut, text]) => {
      return sample.slice(0, at) + text + sample.slice(at + cut);
    }),
    {
      weight: 4,
      arbitrary: fc.tuple(fc.noBias(fc.nat()), odd).map(([place, value]) => {
        const file = JSON.parse(sample);
        const all = places(file);
        const [node, key] = all[place % all.length];
        node[key] = value;
        return JSON.stringify(file);
      }),
    },
  );
  const property = fc.asyncProperty(damaged, async (text) => {
    const { app, services } = await openPhone(hour(5));
    await app.transfer.add(readVoyageFile(sample));
    const stored = new Map(services.keyValue.data);
    services.files.offer(text);
    const reading = await app.transfer.pick();
    expect(services.keyValue.data).toEqual(stored);
    if (!reading.ok) return void expect(fileFaultText(reading.fault, 'UTC')).not.toMatch(/missing "|undefined|of {2}/);

    const { record } = await app.transfer.replace(reading);
    await app.voyages.follow(record.voyage.id);
    for (const { startAt } of record.plan.slots) whyMe(record, startAt);
    planWarnings(record, hour(5));
    posterOf(record, hour(5));
    await app.voyages.edit(record.voyage.id, { kind: 'generate' });
    expect((await fileOf({ app }, record.voyage.id)).ok).toBe(true);
    expect(services.crashes.reported).toEqual([]);
  });
  await fc.assert(property, runs(200));
});

test('a voyage whose file would be too large to import is neither shared nor backed up', async () => {
  const phone = await openPhone();
  const id = await addVoyage(phone);
  // The limit is in bytes, and each of these letters takes three.
  const note = '帆'.repeat(50_000);
  const entries = Array.from({ length: Math.ceil(MAX_FILE_BYTES / (3 * note.length)) }, (_, day) => ({
    ...blankEntry('manual', hour(-24 * day)),
    note,
  }));
  await phone.app.logbook.mergeIn(id, { entries: entries.slice(1), track: [] });
  expect(await phone.app.transfer.share(id)).toBe('whole');
  phone.services.files.offer(phone.services.files.shared.pop().text);
  expect((await phone.app.transfer.pick()).ok).toBe(true);

  await phone.app.logbook.mergeIn(id, { entries: entries.slice(0, 1), track: [] });
  expect(await phone.app.transfer.share(id)).toBe('tooLarge');
  expect(phone.services.files.shared).toEqual([]);
  await expect(phone.app.transfer.textOf(id)).rejects.toThrow('tooLarge');
});
