// Sails each recording in <tracks>/passage through replay, and holds the logbook against the recording.
import { mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { budget, figure } from '../../bench/measure';
import { METRES_PER_NM, metresBetween, type Fix } from '../../src/lib/geo/position';
import { positionOnTrack } from '../../src/lib/log/route';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../src/lib/time/spans';
import { readFixes } from '../replay/readFixes';
import { runScenario } from '../replay/runScenario';

const WATCH_HOURS = 2;
const RESTART_EVERY_MS = 37 * MINUTE_MS;
/** How long a recording lies in its berth before it leaves. */
const BERTH_MS: Record<string, number> = { 'baltic-day.csv': 75 * MINUTE_MS };

const iso = (at: number) => new Date(at).toISOString();

function thinned(fixes: readonly Fix[], everyMs: number, from: number): Fix[] {
  let dueAt = from;
  return fixes.filter(({ at }) => at >= dueAt && (dueAt = at + everyMs));
}

async function sail(fixes: readonly Fix[], startAt: number, until: number) {
  const folder = mkdtempSync(join(tmpdir(), 'passage-'));
  const rows = fixes.map(({ at, lat, lon, accuracyM }) => [iso(at), lat, lon, accuracyM].join());
  writeFileSync(join(folder, 'fixes.csv'), ['time,lat,lon,accuracy_m', ...rows].join('\n'));
  const events = [];
  for (let at = startAt + RESTART_EVERY_MS; at < until; at += RESTART_EVERY_MS) {
    events.push({ at: iso(at), do: 'restart' });
  }
  const voyage = { startAt: iso(startAt), system: 'rotation', watchHours: WATCH_HOURS };
  const scenario = { voyage, crew: [{ name: 'A' }, { name: 'B' }], fixes: 'fixes.csv', events, until: iso(until) };
  return runScenario(scenario, folder).finally(() => rmSync(folder, { recursive: true }));
}

async function check(file: string, recording: Fix[]) {
  const [firstAt, lastAt] = [recording[0]?.at ?? 0, recording.at(-1)?.at ?? 0];
  const startAt = Math.floor(firstAt / MINUTE_MS) * MINUTE_MS;
  // Every step between two fixes, the receiver's jitter included, which is the strictest measure of the truth.
  const sailedM = recording.reduce((sum, fix, index) => sum + metresBetween(recording[index - 1] ?? fix, fix), 0);
  figure(`${file}, recorded`, sailedM / METRES_PER_NM, 'nm');

  const sparse = (offsetS: number) => thinned(recording, 2 * MINUTE_MS, firstAt + offsetS * SECOND_MS);
  const rates = { 'every fix': recording, 'a fix in 2 min': sparse(0), 'a fix in 2 min, 50 s later': sparse(50) };
  for (const [rate, fixes] of Object.entries(rates)) {
    const { log, slots, distanceNm } = await sail(fixes, startAt, lastAt);
    const due = slots.map((slot) => slot.startAt).filter((at) => Date.parse(at) <= lastAt);
    const complete = due.length > (lastAt - startAt) / (WATCH_HOURS * HOUR_MS);
    if (!complete || log.map(({ at }) => at).join() !== due.join()) throw new Error(`${file}: not one entry a watch`);

    const missesM = log.map(({ at, lat, lon }) => {
      const boat = positionOnTrack(recording, Date.parse(at));
      return boat && lat !== null && lon !== null ? metresBetween(boat, { lat, lon }) : Infinity;
    });
    budget(`  ${rate}: worst of ${log.length} entries`, Math.max(...missesM), 'm', { most: 250 });
    budget(`  ${rate}: distance off by`, 100 * Math.abs((distanceNm * METRES_PER_NM) / sailedM - 1), '%', { most: 3 });
    const berthMs = BERTH_MS[file];
    if (berthMs) {
      budget(`  ${rate}: in the berth`, (await sail(fixes, startAt, firstAt + berthMs)).distanceNm, 'nm', {
        most: 0.05,
      });
    }
  }
}

async function main(tracks: string | undefined) {
  if (!tracks) throw new Error('Usage: tsx scripts/recordings/passages.ts <tracks folder>');
  const folder = join(tracks, 'passage');
  const files = readdirSync(folder).filter((file) => file.endsWith('.csv'));
  if (files.length === 0) throw new Error(`No recording in ${folder}`);
  for (const file of files) await check(file, readFixes(join(folder, file)));
}

main(process.argv[2]).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
