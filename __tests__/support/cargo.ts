import { blankEntry } from '../../src/lib/log/entry';
import type { Log } from '../../src/lib/log/log';
import { trackPoint } from '../../src/lib/log/track';
import type { VoyageRecord } from '../../src/lib/schedule/plan';
import { MINUTE_MS } from '../../src/lib/time/spans';
import { membersOf } from '../../src/lib/voyage/names';

/** What a phone would have logged until `until`, on a boat that zigzags west from Kiel at about five knots. */
export function sailedLog({ voyage, crew, plan }: VoyageRecord, until: number, everyMs = 2 * MINUTE_MS): Log {
  const placeAt = (at: number) => {
    const minutes = (at - voyage.startAt) / MINUTE_MS;
    return trackPoint({ at, lat: 54.4 + Math.sin(minutes / 90) / 20, lon: 10.2 - ((minutes / 500) % 180) }, 0);
  };
  const names = (index: number) => membersOf(crew, plan.slots[index]?.memberIds ?? []).map(({ label }) => label);
  const entries = plan.slots
    .filter(({ startAt }) => startAt <= until)
    .map(({ startAt }, index) => {
      const { lat, lon } = placeAt(startAt);
      const position = { lat, lon, source: 'fix' as const, fixAt: startAt, accuracyM: 5 };
      return { ...blankEntry('watchChange', startAt), position, off: names(index - 1), on: names(index) };
    });
  const track = Array.from({ length: Math.max(0, Math.floor((until - voyage.startAt) / everyMs)) }, (_, step) => ({
    ...placeAt(voyage.startAt + step * everyMs),
    runM: step && Math.round((150 * everyMs) / MINUTE_MS),
  }));
  return { entries, track };
}
