import { displaced, METRES_PER_NM, metresBetween } from '../../src/lib/geo/position';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../../src/lib/time/spans';
import { addVoyage, DEPARTURE, edited } from '../support/voyages';
import { hardware, resetHardware } from './support/audio';
import { coldStart, freshPhone } from './support/coldStart';
import { sendFixes } from './support/location';
import { centre, resetNotifications, shownNotifications } from './support/notifications';

const day = (days) => DEPARTURE + days * DAY_MS;
const SPEED_KN = 6;
const DEAD = { from: day(9) + 70 * MINUTE_MS, to: day(10) + 70 * MINUTE_MS };
const CLOCK_MOVES = { 4: 'Etc/GMT+1', 8: 'Etc/GMT+2', 13: 'Etc/GMT+3' };

const boatAt = (at) => displaced({ lat: 28, lon: -16 }, 250, ((at - DEPARTURE) / HOUR_MS) * SPEED_KN * METRES_PER_NM);

test('an 18-day crossing for five: offline, seasick, three clock moves, a dead battery, then dragging', async () => {
  const local = freshPhone(DEPARTURE, () => ({
    notifier: require('../../src/services/notifications/notifier').createNotifier(),
    siren: require('../../src/services/siren/siren').createSiren(),
  }));
  jest.spyOn(Date, 'now').mockImplementation(local.clock.now);
  resetNotifications();
  resetHardware();
  let app = coldStart();
  async function inApp(action) {
    await app.lifecycle.open();
    const result = await action();
    await app.lifecycle.close();
    return result;
  }
  const crew = ['Anna', 'Ben', 'Cleo', 'Dan', 'Eve'];
  const id = await inApp(() => addVoyage({ app, services: app.services }, { crew, endAt: day(18) + HOUR_MS }));
  const edit = (change) => inApp(() => edited({ app }, id, change));
  const ben = app.voyages.active().crew[1].id;

  for (let at = DEPARTURE; at <= day(18); at += 15 * MINUTE_MS) {
    await local.clock.advanceTo(at);
    if (at > DEAD.from && at < DEAD.to) continue;
    if (at === DEAD.to + 5 * MINUTE_MS) await (app = coldStart()).lifecycle.open().then(app.lifecycle.close);
    await sendFixes({ ...boatAt(at), at, accuracyM: 8 });
    const days = (at - DEPARTURE) / DAY_MS;
    if (days === 1) local.network.setOnline(false);
    if (days === 2) await edit({ kind: 'standDown', id: ben, until: day(3), relieveNow: true });
    if (CLOCK_MOVES[days]) {
      local.device.zone = CLOCK_MOVES[days];
      await edit({ kind: 'configure', changes: { timeZone: CLOCK_MOVES[days] } });
    }
    expect(centre.waiting.size).toBeLessThanOrEqual(64);
  }

  const slots = app.voyages.active().plan.slots.filter(({ startAt }) => startAt <= day(18));
  expect(slots.slice(1).map(({ startAt }) => startAt)).toEqual(slots.slice(0, -1).map(({ endAt }) => endAt));
  const whileSick = slots.filter(({ startAt }) => startAt >= day(2) && startAt < day(3));
  expect(whileSick.flatMap(({ memberIds }) => memberIds)).not.toContain(ben);

  const rung = shownNotifications().map(({ at }) => at + 10 * MINUTE_MS);
  const whileOn = ({ at }) => at < DEAD.from || at > DEAD.to;
  const changes = slots.slice(1).map(({ startAt }) => ({ at: startAt }));
  expect(rung.map((at) => ({ at })).filter(whileOn)).toEqual(changes.filter(whileOn));

  const { entries } = (await app.logbook.read(id)).log;
  expect(entries.map(({ at }) => at)).toEqual(slots.map(({ startAt }) => startAt));
  expect(entries.map(({ position }) => position !== null)).toEqual(entries.map(whileOn));
  for (const { at, position } of entries.filter(whileOn)) expect(metresBetween(position, boatAt(at))).toBeLessThan(10);

  const anchorage = boatAt(day(18));
  await inApp(() => app.anchor.arm({ ...anchorage, radiusM: 30 }));
  for (const at of [day(18) + 5 * SECOND_MS, day(18) + 10 * SECOND_MS]) {
    app = coldStart();
    await local.clock.advanceTo(at);
    await sendFixes({ ...displaced(anchorage, 90, 45), at, accuracyM: 5 });
  }
  expect([hardware.player.playing, shownNotifications().at(-1).content.title]).toEqual([true, 'Anchor dragging']);
  expect((await app.logbook.read(id)).log.entries.at(-1).kind).toBe('anchorAlarm');
  expect(local.crashes.reported).toEqual([]);
}, 240_000);
