import { metresBetween } from '../geo/position';
import { inLogOrder, type LogEntry } from './entry';
import { canSail, trackPoint, type TrackPoint } from './track';

function bothNotes(ours: string | null, theirs: string | null): string | null {
  if (!ours || !theirs) return ours || theirs;
  const known = new Set(ours.split('\n'));
  return [ours, ...theirs.split('\n').filter((line) => !known.has(line))].join('\n');
}

function oneEntry(ours: LogEntry, theirs: LogEntry): LogEntry {
  const [winner, other] = ours.position || !theirs.position ? [ours, theirs] : [theirs, ours];
  return { ...winner, wind: winner.wind ?? other.wind, note: bothNotes(ours.note, theirs.note) };
}

/** Loses nothing: one entry for each watch, the one with a position, and both sides' notes. */
export function mergeEntries(ours: readonly LogEntry[], theirs: readonly LogEntry[]): LogEntry[] {
  const merged = new Map<string, LogEntry>();
  for (const entry of [...ours, ...theirs]) {
    const key = entry.kind === 'watchChange' ? `watch ${entry.at}` : entry.id;
    const known = merged.get(key);
    merged.set(key, known ? oneEntry(known, entry) : entry);
  }
  return [...merged.values()].sort(inLogOrder);
}

/** Every point of both. A point that gets a new neighbour is measured again, so that no mile counts twice. */
export function mergeTracks(ours: readonly TrackPoint[], theirs: readonly TrackPoint[]): TrackPoint[] {
  const byTime = new Map<number, { point: TrackPoint; afterAt: number | undefined }>();
  for (const side of [theirs, ours]) {
    let afterAt: number | undefined;
    for (const given of side) {
      const point = trackPoint(given, given.runM);
      byTime.set(point.at, { point, afterAt });
      afterAt = point.at;
    }
  }
  const sorted = [...byTime.values()].sort((a, b) => a.point.at - b.point.at);
  return sorted.map(({ point, afterAt }, index) => {
    const before = sorted[index - 1]?.point;
    if (!before || before.at === afterAt) return point;
    // Two phones in one berth lie a few metres apart, and neither has moved.
    const counts = point.runM > 0 || afterAt === undefined;
    return trackPoint(point, counts && canSail(before, point, 100) ? metresBetween(before, point) : 0);
  });
}
