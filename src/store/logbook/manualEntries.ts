import type { Fix } from '../../lib/geo/position';
import { bestFix, isRough, positionOf } from '../../lib/log/bestFix';
import { blankEntry, type EntryPosition, type LogEntry } from '../../lib/log/entry';
import { joinLogs } from '../../lib/log/log';
import type { ManualDraft } from '../../lib/log/manualForm';
import { positionOnTrack } from '../../lib/log/route';
import { MINUTE_MS } from '../../lib/time/spans';
import type { Core } from '../core';
import type { TrackingStore } from '../tracking/trackingStore';
import { dayOf } from './logRecords';
import type { LogShelf } from './logShelf';

type Deps = Core & { tracking: TrackingStore; shelf: LogShelf; withWind(entry: LogEntry): LogEntry };

const withoutFix = { fixAt: null, accuracyM: null };
const noteOf = (text: string) => text.trim() || null;

/** What people write into the log. Each action resolves false if its write failed and is being retried. */
export function createManualEntries({ services, lifecycle, voyages, tracking, shelf, withWind }: Deps) {
  const { clock, device } = services;
  const isLogged = (voyageId: string) => voyages.active()?.voyage.id === voyageId;

  const amend = (voyageId: string, { id, at }: LogEntry, change: (stored: LogEntry) => LogEntry) =>
    shelf.editEntries(voyageId, dayOf(at), (stored) => stored.map((one) => (one.id === id ? change(one) : one)));

  const remove = (voyageId: string, { id, at }: LogEntry) =>
    shelf.editEntries(voyageId, dayOf(at), (stored) => stored.filter((one) => one.id !== id || one.kind !== 'manual'));

  async function boatAt(voyageId: string, at: number): Promise<EntryPosition | null> {
    const { lastFix } = tracking.state.getState();
    const fix = lastFix && isLogged(voyageId) ? bestFix([lastFix], at) : null;
    const taken = fix && positionOf(fix);
    if (taken && !isRough(taken) && Math.abs(fix.at - at) <= MINUTE_MS / 2) return taken;
    const days = await shelf.read(voyageId, [dayOf(at) - 1, dayOf(at), dayOf(at) + 1]);
    const onTrack = positionOnTrack(joinLogs(days).track, at);
    return onTrack ? { ...onTrack, ...withoutFix, source: 'track' } : taken;
  }

  /** Saving never waits for the GPS: a fresh fix joins the entry when it comes. */
  async function sharpen(voyageId: string, entry: LogEntry, fix: Fix | null) {
    const position = fix && positionOf(fix);
    if (!position || (isRough(position) && entry.position)) return;
    await amend(voyageId, entry, (stored) =>
      stored.at === entry.at && stored.position?.source !== 'typed' ? withWind({ ...stored, position }) : stored,
    );
  }

  return {
    /** Adds a manual entry, or changes the one given. */
    async saveManual(voyageId: string, { at, note, typed }: ManualDraft, before?: LogEntry): Promise<boolean> {
      if (before && before.kind !== 'manual') throw new Error('Only the note of an automatic entry can be changed');
      const unmoved = before?.at === at;
      const kept = unmoved && before.position?.source !== 'typed' ? before.position : null;
      const position: EntryPosition | null = typed
        ? { ...typed, ...withoutFix, source: 'typed' }
        : (kept ?? (await boatAt(voyageId, at)));
      const blank = blankEntry('manual', at, before?.id ?? device.newId());
      const entry = withWind({ ...blank, position, note: noteOf(note), wind: unmoved ? before.wind : null });

      const saved = await shelf.editEntries(voyageId, dayOf(at), (stored) => [
        ...stored.filter(({ id }) => id !== entry.id),
        entry,
      ]);
      if (before && saved && dayOf(before.at) !== dayOf(at)) await remove(voyageId, before);
      const ofNow = !before && isLogged(voyageId) && clock.now() - at <= MINUTE_MS;
      if (ofNow && (!position || position.source === 'track')) {
        lifecycle.spawn(tracking.locate().then((fix) => sharpen(voyageId, entry, fix)));
      }
      return saved;
    },

    setNote: (voyageId: string, entry: LogEntry, note: string) =>
      amend(voyageId, entry, (stored) => ({ ...stored, note: noteOf(note) })),

    /** Automatic entries cannot be removed. */
    removeManual: remove,
  };
}
