// Replays real GPS recordings through the anchor watch: npx tsx scripts/recordings/anchorages.ts <tracks folder>
import { resolve } from 'node:path';

import { readFixes } from '../replay/readFixes';
import { runScenario } from '../replay/runScenario';

/** The recording, its anchor, the radius, and the time (UTC) of the drag alarm, if there must be one. */
const CASES: [name: string, lat: number, lon: number, radiusM: number, alarm?: string][] = [
  ['still/iphone-night-a', 37.39091, -130.086099, 50],
  ['still/android-night', 37.391064, -130.086465, 50],
  ['still/android-night-cell-jumps', 37.391046, -130.086477, 50],
  ['still/receiver-wander-1hz', 52.372013, 4.90971, 50],
  ['still/yacht-anchor-glitches', 52.482998, 13.191533, 50],
  ['still/buoy-mooring-swing', 37.94529, -122.78425, 50],
  ['still/yacht-berth-baltic', 54.34124, 13.506542, 50],
  ['leaving/yacht-anchor-then-leaves', 52.468732, 13.192911, 30, '11:31:20'],
  ['leaving/yacht-anchor-then-leaves', 52.468732, 13.192911, 50, '11:31:30'],
  ['leaving/yacht-berth-then-leaves', 54.34128, 13.506534, 30, '08:58:44'],
  ['leaving/yacht-berth-then-leaves', 54.34128, 13.506534, 50, '08:58:55'],
];

/** The recordings of phones have real gaps, which must raise the GPS-lost alarm. The others must not. */
const hasGaps = (name: string) => /iphone|android/.test(name);

async function main(folder: string) {
  for (const [name, lat, lon, radiusM, alarm = 'none'] of CASES) {
    const fixes = `${name}.csv`;
    const times = readFixes(resolve(folder, fixes)).map(({ at }) => at);
    const [at, until] = [times[0] ?? NaN, Math.max(...times)].map((time) => new Date(time).toISOString());
    const { alarms } = await runScenario(
      { fixes, until, events: [{ at, do: 'dropAnchor', lat, lon, radiusM }] },
      folder,
    );
    const drags =
      alarms
        .filter(({ kind }) => kind === 'drag')
        .map((drag) => drag.at.slice(11, 19))
        .join() || 'none';
    const lost = alarms.some(({ kind }) => kind === 'gpsLost');
    const met = drags === alarm && lost === hasGaps(name);
    console.log(
      `${met ? 'ok    ' : 'MISSED'} ${name} at ${radiusM} m: drag ${drags} (expected ${alarm}), GPS ${lost ? 'lost' : 'never lost'}`,
    );
    if (!met) process.exitCode = 1;
  }
}

const [folder] = process.argv.slice(2);
main(folder ?? '.').catch((error: Error) => {
  console.error(`${error.message}\nGive the folder that holds still/ and leaving/.`);
  process.exitCode = 1;
});
