import { createSerial } from '../../lib/async/serial';
import type { Fix } from '../../lib/geo/position';
import { FIX_WINDOW_MS } from '../../lib/log/bestFix';
import type { LogEntry } from '../../lib/log/entry';
import { fillHoles } from '../../lib/log/lateFixes';
import { joinLogs } from '../../lib/log/log';
import { NEW_RECORDER, record, type Recorder, type Recording } from '../../lib/log/recorder';
import type { TrackPoint } from '../../lib/log/track';
import { follow, type TrackEdits } from '../../lib/log/tracker';
import { watchChangeEntry, withBestFix } from '../../lib/log/watchChange';
import { firstSlotAfter } from '../../lib/schedule/lookup';
import type { VoyageRecord } from '../../lib/schedule/plan';
import { MINUTE_MS } from '../../lib/time/spans';
import type { Core } from '../core';
import type { TrackingStore } from '../tracking/trackingStore';
import { byDay } from './byDay';
import { dayOf, logKeys, logPrefix, recorderFormat } from './logRecords';
import type { LogShelf } from './logShelf';

type Deps = Core & { tracking: TrackingStore; shelf: LogShelf; withWind(entry: LogEntry): LogEntry };

/** Writes the active voyage's watch changes and track, with or without a screen. */
export function createAutoLog({ services, lifecycle, vault, voyages, tracking, shelf, withWind }: Deps) {
  const { clock } = services;
  const inTurn = createSerial();
  const recorders = new Map<string, { held: Recorder; stored: Recorder }>();
  let loggingId: string | undefined;
  let cancelTimer: (() => void) | undefined;

  async function recorderOf(voyageId: string) {
    let known = recorders.get(voyageId);
    if (!known) {
      // Starting afresh is safe: entries that exist are never written twice.
      const stored = (await vault.read(logKeys.recorder(voyageId), recorderFormat)).value ?? NEW_RECORDER;
      recorders.set(voyageId, (known = { held: stored, stored }));
      tracking.remember(stored.recent);
    }
    return known;
  }

  async function keep(voyageId: string, held: Recorder) {
    const { stored } = await recorderOf(voyageId);
    // While an entry waits to be written, the next process must find it due.
    const waiting = vault.state.getState().unsaved.some((key) => key.startsWith(`${logPrefix(voyageId)}entries`));
    const next = waiting ? { ...held, loggedUntil: Math.min(held.loggedUntil, stored.loggedUntil) } : held;
    recorders.set(voyageId, { held, stored: next });
    if (JSON.stringify(next) !== JSON.stringify(stored)) {
      await vault.write(logKeys.recorder(voyageId), recorderFormat, next);
    }
  }

  async function writeTrack(voyageId: string, edits: TrackEdits) {
    for (const [day, changes] of byDay(edits, ([at]) => at)) {
      const added = changes.flatMap(([, point]) => point ?? []);
      const edit = (stored: TrackPoint[]) =>
        [...stored.filter(({ at }) => !edits.has(at)), ...added].sort((a, b) => a.at - b.at);
      await shelf.editTrack(voyageId, day, edit, Math.min(...changes.map(([at]) => at)));
    }
  }

  async function writeLateFixes(voyageId: string, late: Fix[]) {
    for (const [day, fixes] of byDay(late, ({ at }) => at)) {
      const days = await shelf.read(voyageId, [day - 1, day, day + 1]);
      if (!days.some(({ damaged }) => damaged)) await writeTrack(voyageId, fillHoles(joinLogs(days).track, fixes));
    }
  }

  async function writeEntries({ voyage, crew, plan }: VoyageRecord, recording: Recording) {
    const { slots, candidates, premature, recorder } = recording;
    for (const [day, times] of byDay(premature, (at) => at)) {
      const isEmpty = ({ kind, at, position, note }: LogEntry) =>
        kind === 'watchChange' && times.includes(at) && !position && !note;
      await shelf.editEntries(voyage.id, day, (stored) => stored.filter((entry) => !isEmpty(entry)));
    }

    const blanks = slots.flatMap((index) => {
      const slot = plan.slots[index];
      return slot ? [watchChangeEntry(slot, plan.slots[index - 1], crew)] : [];
    });
    for (const [day, changes] of byDay(blanks, ({ at }) => at)) {
      await shelf.editEntries(voyage.id, day, (stored) =>
        changes.reduce((entries, blank) => {
          const known = entries.find(({ kind, at }) => kind === 'watchChange' && at === blank.at);
          const entry = withWind(withBestFix(known ?? blank, candidates, blank.at <= recorder.turnedBackFrom));
          return [...entries.filter((other) => other !== known), entry];
        }, stored),
      );
    }
  }

  async function step(active: VoyageRecord, fixes: Fix[]) {
    const { id } = active.voyage;
    const { held } = await recorderOf(id);
    const now = clock.now();
    const recording = record(held, active, fixes, now);
    await writeEntries(active, recording);
    await writeTrack(id, recording.track);
    await writeLateFixes(id, recording.late);
    await keep(id, recording.recorder);

    const { loggedUntil } = recording.recorder;
    if (loggedUntil <= held.loggedUntil) return;
    const justChanged = now - loggedUntil <= FIX_WINDOW_MS;
    if (justChanged && lifecycle.state.getState().inFront) lifecycle.spawn(tracking.locate());
    // Yesterday's last minutes may still change, so each day sums up the one before that.
    const settled = dayOf(held.loggedUntil) - 1;
    if (settled < 0 || dayOf(loggedUntil) === settled + 1) return;
    await shelf.editTrack(id, settled, (track) => track);
    await shelf.summaries(id, [settled], dayOf(now));
  }

  const log = (fixes: Fix[]) =>
    inTurn(async () => {
      const active = voyages.active();
      if (active) await step(active, fixes);
    });

  async function followVoyage() {
    const active = voyages.active();
    if (active === undefined) return;
    loggingId = active?.voyage.id;
    await tracking.want('log', active !== null);
  }

  async function catchUp() {
    await followVoyage();
    await log([]);
    // Upkeep comes twice a minute in front, so only the last minute needs a timer.
    cancelTimer?.();
    const next = firstSlotAfter(voyages.active()?.plan.slots ?? [], clock.now());
    const waitMs = (next?.startAt ?? Infinity) - clock.now();
    if (waitMs <= MINUTE_MS && lifecycle.state.getState().inFront) {
      cancelTimer = clock.after(waitMs, () => lifecycle.spawn(catchUp()));
    }
  }

  lifecycle.on('load', followVoyage);
  lifecycle.on('upkeep', catchUp);
  tracking.onFixes('log', log);
  voyages.onChange(async (id, after) => {
    if (!after) recorders.delete(id);
    else if (id === loggingId && after.voyage.status === 'finished') await inTurn(() => step(after, []));
    await catchUp();
  });

  return {
    /** Runs an import between two batches. If it leaves the track longer, recording goes on from its new end. */
    importing: (voyageId: string, merge: () => Promise<TrackPoint | undefined>) =>
      inTurn(async () => {
        const end = await merge();
        const { held } = await recorderOf(voyageId);
        if (!end || end.at <= (held.tracker?.last.heard.at ?? 0)) return;
        const fix = { at: end.at, lat: end.lat, lon: end.lon, accuracyM: null };
        await keep(voyageId, { ...held, tracker: follow(null, fix, new Map()) });
      }),
  };
}
