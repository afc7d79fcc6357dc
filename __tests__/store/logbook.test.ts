import { metresBetween } from '../../src/lib/geo/position';
import { fixAt, KIEL, minutes, sail, trackOf } from '../lib/log/sailing';
import { addVoyage, edited, openPhone } from '../support/voyages';

const HOUR = 60;
const DAY = 24 * HOUR;
const NORTH = { lat: 54.5, lon: 10.25 };

/** A voyage on 3 h watches that started at minute 0, with the phone locked. */
async function underWay(setup = {}) {
  const phone = await openPhone();
  const id = await addVoyage(phone, setup);
  await phone.lock();
  const { clock } = phone.services;
  const log = async () => (await phone.app.logbook.read(id)).log;
  return {
    phone,
    id,
    clock,
    log,
    entries: async () => (await log()).entries,
    entryAt: async (minute) => (await log()).entries.find(({ at }) => at === minutes(minute)),
    miles: async () => (await phone.app.logbook.totals(id)).distanceM / 1852,
    async hear(...fixes) {
      for (const fix of fixes) {
        await clock.advanceTo(fix.at);
        await phone.deliver([fix]);
      }
    },
    async openAt(minute) {
      await clock.advanceTo(minutes(minute));
      await phone.open();
    },
  };
}

describe('watch changes', () => {
  test('three weeks locked give one right entry for each, through restarts and repeated batches', async () => {
    const { phone, clock, entries, miles, id } = await underWay();
    const fixes = sail([[200, 5, 21 * DAY]], { from: { lat: 30, lon: -20 } });
    for (let index = 0; index < fixes.length; index += 25) {
      const batch = fixes.slice(Math.max(0, index - 3), index + 25).reverse();
      await clock.advanceTo(batch[0].at);
      if (index % 1000 === 0) await phone.restart();
      await phone.deliver(batch);
    }
    const { slots } = phone.app.voyages.active().plan;
    const written = await entries();
    expect(written.map(({ at }) => at)).toEqual(slots.slice(0, 21 * 8 + 1).map(({ startAt }) => startAt));
    written.forEach((entry, index) => expect(metresBetween(entry.position, fixes[index * 90])).toBe(0));
    expect(written.slice(0, 2)).toMatchObject([
      { off: [], on: ['Anna'] },
      { off: ['Anna'], on: ['Ben'] },
    ]);
    expect((await miles()) / (21 * 24 * 5)).toBeCloseTo(1, 2);
    expect((await phone.app.logbook.drawing(id)).lines.map(({ kind }) => kind)).toEqual(['route']);
    expect((await phone.services.notifier.pending()).length).toBeGreaterThan(20);
  });

  test('with the app open, a position is taken at the change', async () => {
    const { phone, clock, openAt, entryAt } = await underWay();
    await openAt(179.2);
    phone.services.locator.answer = fixAt(180, NORTH);
    await clock.advanceTo(minutes(180));
    expect((await entryAt(180)).position).toMatchObject({ ...NORTH, fixAt: minutes(180) });
  });

  test.each([
    ['never returns', null],
    ['returns a fix 3 h old', fixAt(0, NORTH)],
  ])('if the position request %s, the best fix within 10 min counts, or none', async (_, answer) => {
    const { phone, hear, openAt, clock, entryAt } = await underWay();
    await hear(fixAt(173), fixAt(179, NORTH, 400));
    phone.services.locator.answer = answer;
    await openAt(179.5);
    await clock.advanceTo(minutes(185));
    await phone.lock();
    await openAt(359.5);
    await clock.advanceTo(minutes(375));
    expect((await entryAt(180)).position).toMatchObject({ ...KIEL, fixAt: minutes(173) });
    expect((await entryAt(360)).position).toBeNull();
  });

  test('a nearer fix after the change replaces the one before it, and keeps the note', async () => {
    const { phone, id, hear, openAt, entryAt } = await underWay();
    await hear(fixAt(174));
    await openAt(180.5);
    await phone.app.logbook.setNote(id, await entryAt(180), ' Reefed ');
    await hear(fixAt(181, NORTH), fixAt(183));
    expect(await entryAt(180)).toMatchObject({ position: NORTH, note: 'Reefed' });
  });

  test('a batch that comes hours late still gives the position and the miles', async () => {
    const { phone, hear, entryAt, miles } = await underWay();
    const fixes = sail([45, 135].map((course) => [course, 6, 150]));
    await hear(fixes[0], fixes.at(-1));
    expect((await entryAt(180)).position).toBeNull();
    await phone.deliver(fixes);
    expect((await entryAt(180)).position.fixAt).toBe(minutes(180));
    expect(await miles()).toBeCloseTo(30, 0);
  });

  test('after two days switched off, every missed change is there without a position', async () => {
    const { phone, hear, openAt, entries } = await underWay();
    await hear(fixAt(0), fixAt(60));
    await phone.restart();
    await openAt(2 * DAY + 60);
    await hear(fixAt(2 * DAY + 61, NORTH));
    const missed = (await entries()).slice(1);
    expect(missed.map(({ at, position }) => [at, position])).toEqual(
      Array.from({ length: 16 }, (_, index) => [minutes(180 * (index + 1)), null]),
    );
  });

  test('a latitude of exactly 0 is a position, and 0,0 is not', async () => {
    const { hear, entryAt } = await underWay();
    await hear(fixAt(0, { lat: 0, lon: -0.5 }), fixAt(180, { lat: 0, lon: 0 }), fixAt(181, NORTH, -1));
    expect((await entryAt(0)).position).toMatchObject({ lat: 0, lon: -0.5 });
    expect((await entryAt(180)).position).toBeNull();
  });

  test('a clock set back makes no duplicate and moves no entry', async () => {
    const { clock, hear, entries, miles } = await underWay();
    const fixes = sail([[90, 6, 400]], { startAt: minutes(1) });
    await hear(...fixes.slice(0, 100));
    const before = await entries();
    clock.set(minutes(140));
    await hear(...fixes.slice(100).map((fix) => ({ ...fix, at: fix.at - 59 * 60_000 })));
    expect(await entries()).toEqual(before);
    expect(await miles()).toBeCloseTo(40, 0);
  });

  test('a clock that ran a day ahead leaves no entries in the future', async () => {
    const { phone, clock, hear, entries } = await underWay();
    await hear(fixAt(0), fixAt(DAY + 30));
    clock.set(minutes(40));
    await phone.restart();
    await hear(fixAt(40), fixAt(177), fixAt(181, NORTH));
    expect(await entries()).toMatchObject([{ at: minutes(0) }, { at: minutes(180), position: NORTH }]);
  });

  test('an entry keeps the forecast wind for its time and place', async () => {
    const { phone, hear, entryAt } = await underWay();
    const windAt = jest.spyOn(phone.app.weather, 'windAt').mockReturnValue({ windKn: 14, dirDeg: 250 });
    await hear(fixAt(180, NORTH));
    expect(windAt).toHaveBeenCalledWith(minutes(180), expect.objectContaining(NORTH));
    expect((await entryAt(180)).wind).toEqual({ windKn: 14, dirDeg: 250 });
    expect((await entryAt(0)).wind).toBeNull();
  });

  test('dense fixes are stored as the tracker leaves them, across midnight, wild fixes and restarts', async () => {
    const { phone, hear, log } = await underWay();
    const fixes = sail([[90, 6, 150]], { startAt: minutes(13 * HOUR), everyS: 10 }).map((fix, index) =>
      index % 45 === 0 && index > 0 ? { ...fix, lat: fix.lat + 0.002 } : fix,
    );
    await hear(...fixes.slice(0, 361));
    await phone.restart();
    await hear(...fixes.slice(361));
    expect((await log()).track).toEqual(trackOf(fixes));
  });

  test('ending the voyage logs what was due, and then nothing', async () => {
    const { phone, id, clock, hear, log } = await underWay();
    await clock.advanceTo(minutes(200));
    await edited(phone, id, { kind: 'end' });
    await hear(fixAt(360));
    expect(await log()).toMatchObject({ entries: [{ at: minutes(0) }, { at: minutes(180) }], track: [] });
  });
});

describe('storage trouble', () => {
  test('one corrupt entry of 20 is set aside and reported, and the next change makes 19 + 1', async () => {
    const { phone, id, hear } = await underWay();
    await hear(fixAt(19 * 180));
    await phone.app.logbook.totals(id);
    const { data } = phone.services.keyValue;
    const key = [...data.keys()].filter((one) => one.includes('log/entries'))[1];
    const corrupt = data.get(key).replace('"at":', '"at":"?","was":');
    data.set(key, corrupt);
    await phone.restart();
    await hear(fixAt(20 * 180));

    const { days } = await phone.app.logbook.page(id, 'UTC', 50);
    expect(days.flatMap(({ lines }) => lines)).toHaveLength(20);
    expect((await phone.app.logbook.totals(id)).entries).toBe(20);
    expect((await phone.app.logbook.read(id)).damaged).toBe(true);
    expect(phone.app.vault.state.getState().setAside).toEqual([key]);
    expect(Object.values(await phone.app.vault.setAsideCopies())).toEqual([corrupt]);
  });

  test('an entry that could not be written is written by the next process', async () => {
    const { phone, hear, entries } = await underWay();
    phone.services.keyValue.intercept = (operation, key) => {
      if (operation === 'set' && key.includes('log/entries')) throw new Error('Disk full');
    };
    await hear(fixAt(180), fixAt(182));
    await phone.restart();
    phone.services.keyValue.intercept = () => undefined;
    await hear(fixAt(184));
    expect(await entries()).toMatchObject([{ at: minutes(0) }, { at: minutes(180), position: KIEL }]);
  });

  test('losing the recorder duplicates nothing', async () => {
    const { phone, id, hear, entries } = await underWay();
    await hear(fixAt(0), fixAt(180, NORTH));
    const before = await entries();
    phone.services.keyValue.data.set(`voyage/${id}/log/recorder`, '{');
    await phone.restart();
    await hear(fixAt(200));
    expect(await entries()).toEqual(before);
  });

  test('start-up reads no old day, and the list only the newest', async () => {
    const { phone, id, hear } = await underWay();
    await hear(...sail([[0, 1, 40 * DAY]], { everyS: 6 * 3600 }));
    await phone.restart();
    const read = [];
    phone.services.keyValue.intercept = (operation, key) => /log\/(entries|track|tail)/.test(key) && read.push(key);
    await phone.open();
    expect(read).toEqual([]);
    expect((await phone.app.logbook.page(id, 'UTC', 20)).more).toBe(true);
    await phone.app.logbook.drawing(id);
    expect(read.length).toBeLessThan(30);
  });
});

describe('entries by hand', () => {
  const manual = async (entries) => (await entries()).filter(({ kind }) => kind === 'manual');

  test('a back-dated one takes its position from the track, also when it is moved to another day', async () => {
    const { phone, id, hear, entries, miles } = await underWay();
    const fixes = sail([[90, 6, 16 * HOUR]], { everyS: 300 });
    await hear(...fixes.filter((_, index) => index % 2 === 0));
    await phone.app.logbook.saveManual(id, { at: minutes(35), note: 'Tacked', typed: null });
    const [entry] = await manual(entries);
    expect(metresBetween(entry.position, fixes[7])).toBeLessThan(5);

    await phone.app.logbook.saveManual(id, { at: minutes(905), note: 'Gybed', typed: null }, entry);
    const [moved, ...others] = await manual(entries);
    expect(others).toEqual([]);
    expect(metresBetween(moved.position, fixes[181])).toBeLessThan(5);
    expect(await miles()).toBeCloseTo(96, 0);
  });

  test('one of this moment gets a fresh fix', async () => {
    const { phone, id, openAt, entries } = await underWay();
    await openAt(50);
    phone.services.locator.answer = fixAt(50, NORTH);
    await phone.app.logbook.saveManual(id, { at: minutes(50), note: '', typed: null });
    await phone.lock();
    expect(await manual(entries)).toMatchObject([{ position: { ...NORTH, source: 'fix' }, note: null }]);
  });

  test('typed positions give the distance where nothing was recorded, until they are deleted', async () => {
    const { phone, id, openAt, entries, miles } = await underWay();
    await openAt(2 * DAY);
    await phone.app.logbook.saveManual(id, { at: minutes(10), note: '', typed: { lat: -17, lon: 179.9 } });
    await phone.app.logbook.saveManual(id, { at: minutes(DAY), note: '', typed: { lat: -17, lon: -179.9 } });
    expect(await miles()).toBeCloseTo(11.5, 1);
    await phone.app.logbook.removeManual(id, (await manual(entries))[0]);
    expect(await miles()).toBe(0);
  });

  test('an automatic entry can be neither moved nor deleted', async () => {
    const { phone, id, entries } = await underWay();
    const before = await entries();
    const draft = { at: minutes(1), note: '', typed: NORTH };
    await expect(phone.app.logbook.saveManual(id, draft, before[0])).rejects.toThrow('Only the note');
    await phone.app.logbook.removeManual(id, before[0]);
    expect(await entries()).toEqual(before);
  });
});

test('an anchor alarm is logged once, and listeners hear of it once', async () => {
  const { phone, id, entries } = await underWay();
  const listener = jest.fn();
  phone.app.logbook.onChange(listener);
  await phone.app.logbook.addAnchorAlarm(id, minutes(5), fixAt(5));
  await phone.app.logbook.addAnchorAlarm(id, minutes(5), fixAt(5));
  expect((await entries()).map(({ kind }) => kind)).toEqual(['watchChange', 'anchorAlarm']);
  expect(listener.mock.calls).toEqual([[id]]);
});

test("another phone's log fills the hours that this one missed, and no mile counts twice", async () => {
  const fixes = sail([0, 90].map((course) => [course, 6, 200]));
  const theirs = await underWay();
  await theirs.hear(...fixes.slice(0, -1));
  const ours = await underWay();
  await ours.hear(...fixes.slice(0, 10));
  await ours.openAt(398);
  await ours.phone.app.logbook.mergeIn(ours.id, await theirs.log());
  await ours.hear(fixes.at(-1));
  expect(await ours.entries()).toEqual(await theirs.entries());
  expect(await ours.miles()).toBeCloseTo(40, 0);
});
