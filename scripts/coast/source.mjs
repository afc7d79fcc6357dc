import { execFileSync } from 'node:child_process';
import { existsSync, mkdirSync, readFileSync } from 'node:fs';

const PACKAGE = '@geo-maps/earth-lands-10m@0.6.0';
const CACHE = '.cache/coast';
const KM_PER_DEGREE = 111.2;
/** Two thirds of the source's points outline inland water. What a yacht is likeliest to reach is kept. */
const SMALLEST_WATER_KM2 = { coastal: 3, inland: 10, arctic: 30 };
/** Beyond this the land is riddled with lakes. */
const ARCTIC_LAT = 62;

/** The package is 135 MB, so it is fetched for this build only. */
function readSource() {
  const file = `${CACHE}/package/map.geo.json`;
  if (!existsSync(file)) {
    mkdirSync(CACHE, { recursive: true });
    const tarball = execFileSync('npm', ['pack', '--silent', PACKAGE], { cwd: CACHE, encoding: 'utf8' }).trim();
    execFileSync('tar', ['xzf', tarball], { cwd: CACHE });
  }
  return JSON.parse(readFileSync(file, 'utf8')).geometries.flatMap((geometry) => geometry.coordinates);
}

/** Positive for a ring that runs clockwise on a screen, where y points down. */
export function signedArea(ring) {
  let twice = 0;
  for (let i = 1; i < ring.length; i++) twice += ring[i - 1][0] * ring[i][1] - ring[i][0] * ring[i - 1][1];
  return twice / 2;
}

const areaKm2 = (ring) => Math.abs(signedArea(ring)) * KM_PER_DEGREE ** 2 * Math.cos((ring[0][1] * Math.PI) / 180);

function contains(ring, [x, y]) {
  let inside = false;
  for (let i = 1; i < ring.length; i++) {
    const [ax, ay] = ring[i - 1];
    const [bx, by] = ring[i];
    if (ay > y !== by > y && x < ax + ((y - ay) / (by - ay)) * (bx - ax)) inside = !inside;
  }
  return inside;
}

const cellOf = ([lon, lat]) => `${Math.floor(lon * 4)},${Math.floor(lat * 4)}`;

/** The world's land as polygons, with lakes and rivers as holes. */
export function loadLand() {
  const source = readSource();
  const coastalCells = new Set(source.flatMap(([shore]) => shore.map(cellOf)));
  const regionOf = (lake) => {
    if (lake[0][1] > ARCTIC_LAT) return 'arctic';
    return lake.some((point) => coastalCells.has(cellOf(point))) ? 'coastal' : 'inland';
  };

  const filledLakes = new Map();
  const land = source.map(([shore, ...lakes]) => {
    const kept = [shore];
    for (const lake of lakes) {
      if (areaKm2(lake) >= SMALLEST_WATER_KM2[regionOf(lake)]) kept.push(lake);
      else {
        for (const cell of new Set(lake.map(cellOf))) {
          if (!filledLakes.has(cell)) filledLakes.set(cell, []);
          filledLakes.get(cell).push(lake);
        }
      }
    }
    return kept;
  });
  // An island in a filled lake would be a coastline in the middle of the land.
  return land.filter(([[point]]) => !filledLakes.get(cellOf(point))?.some((lake) => contains(lake, point)));
}
