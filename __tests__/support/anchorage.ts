import { displaced } from '../../src/lib/geo/position';
import { drainPromises } from '../../src/services/clock/localClock';
import { DEPARTURE, openPhone } from './voyages';

export const SPOT = { lat: 54.3, lon: 10.2 };
export const second = (seconds) => DEPARTURE + seconds * 1000;
export const fixEast = (metres, at, accuracyM = 5) => ({ ...displaced(SPOT, 90, metres), at, accuracyM });

/** A local phone, with short words for a night at anchor. Seconds count from DEPARTURE. */
export async function phoneAtAnchor() {
  const phone = await openPhone();
  const { clock, notifier, siren } = phone.services;
  return Object.assign(phone, {
    async arm() {
      const outcome = await phone.app.anchor.arm({ ...SPOT, radiusM: 30 });
      await phone.lock();
      return outcome;
    },
    async wait(seconds) {
      await clock.advanceTo(second(seconds));
      await drainPromises();
    },
    /** A fix every `step` seconds, both ends included. */
    async lie(metres, from, to = from, step = 5) {
      for (let seconds = from; seconds <= to; seconds += step) {
        await clock.advanceTo(second(seconds));
        await phone.deliver([fixEast(metres, clock.now())]);
      }
    },
    watch: () => phone.app.anchor.state.getState().watch,
    isLoud: siren.isSounding,
    heard: () =>
      notifier
        .fired()
        .filter(({ sound }) => sound === 'siren')
        .map(({ at, title }) => [(at - DEPARTURE) / 1000, title]),
    waiting: async () => (await notifier.pending()).filter(({ id }) => id.startsWith('anchor-')),
    history: () => phone.app.anchor.state.getState().history.map(({ at, kind }) => [(at - DEPARTURE) / 1000, kind]),
  });
}
