import { decide } from '../../../src/lib/anchor/decide';
import { beginWatch, soundingAlarms } from '../../../src/lib/anchor/watch';
import { displaced } from '../../../src/lib/geo/position';

export const ANCHOR = { lat: 54.3, lon: 13.5 };
const ARMED = Date.UTC(2027, 5, 1, 20);

/** A time, from seconds after arming. */
export const at = (seconds) => ARMED + Math.round(seconds * 1000);

export const fixAt = (seconds, metres, change = {}) => ({
  ...displaced(ANCHOR, 90, metres),
  at: at(seconds),
  accuracyM: 5,
  ...change,
});

/** A watch with a 30 m circle, driven by seconds after arming and metres east of the anchor. */
export function night(radiusM = 30, boat = null) {
  const self = {
    watch: beginWatch('w', { ...ANCHOR, radiusM }, boat, at(0)),
    send(seconds, event) {
      self.watch = decide(self.watch, event, at(seconds));
      return self;
    },
    fix: (seconds, metres, change) => self.send(seconds, { type: 'fix', fix: fixAt(seconds, metres, change) }),
    /** A fix every `step` seconds, both ends included. */
    stay(from, to, metres, step = 5) {
      for (let seconds = from; seconds <= to; seconds += step) self.fix(seconds, metres);
      return self;
    },
    tick: (seconds) => self.send(seconds, { type: 'tick' }),
    dismiss: (seconds, kind) => self.send(seconds, { type: 'dismiss', kind }),
    battery: (seconds, percent, charging = false) => self.send(seconds, { type: 'battery', percent, charging }),
    reshape: (seconds, change) => self.send(seconds, { type: 'reshape', circle: { ...ANCHOR, radiusM, ...change } }),
    get sounding() {
      return soundingAlarms(self.watch);
    },
  };
  return self;
}
