// Builds the coastline that the app bundles: node scripts/coast/build.mjs
import { writeFileSync } from 'node:fs';

import geojsonvt from 'geojson-vt';
import { zxyToTileId } from 'pmtiles';
import vtpbf from 'vt-pbf';

import { writeArchive } from './archive.mjs';
import { loadLand, signedArea } from './source.mjs';

const OUTPUT = 'assets/map/coast.pmtiles';
const LIMIT_BYTES = 15_000_000;
const LAYER = 'land';
const MAX_ZOOM = 8;
const POLYGON = 3;

/**
 * In units of the tile's grid, which is drawn 512 points wide. The last zoom is magnified for all closer views,
 * so it gets the finer grid. On the others, small lakes would only be specks.
 */
const LEVELS = [
  { from: 0, to: MAX_ZOOM - 1, extent: 2048, tolerance: 1.8, smallestLake: 500 },
  { from: MAX_ZOOM, to: MAX_ZOOM, extent: 4096, tolerance: 1, smallestLake: 0 },
];

/** Rounding to the tile's grid repeats points, and flattens or flips the smallest rings. */
function cleanRings(polygon, smallestLake) {
  const [shore, ...lakes] = polygon.map((ring) =>
    ring.filter(([x, y], i) => i === 0 || x !== ring[i - 1][0] || y !== ring[i - 1][1]),
  );
  return signedArea(shore) > 0 ? [shore, ...lakes.filter((lake) => -signedArea(lake) > smallestLake)] : [];
}

/** The source cuts the land along 180°. Moving that cut into the tile's unseen margin keeps it from being drawn as a shore. */
function hideDateLine(polygon, { z, x }, { extent, buffer }) {
  const moved = (px) => (x === 0 && px <= 0 ? -buffer : x === 2 ** z - 1 && px >= extent ? extent + buffer : px);
  return polygon.map((ring) => ring.map(([px, py]) => [moved(px), py]));
}

function* cutTiles(land, { from, to, extent, tolerance, smallestLake }) {
  const features = land.map((coordinates) => ({ type: 'Feature', geometry: { type: 'Polygon', coordinates } }));
  // geojson-vt does not simplify at its own last zoom, so that one is never asked for.
  const options = { maxZoom: to + 1, indexMaxZoom: to, indexMaxPoints: 0, extent, tolerance, buffer: extent / 128 };
  const index = geojsonvt({ type: 'FeatureCollection', features }, options);
  for (const { z, x, y } of index.tileCoords.filter((tile) => tile.z >= from)) {
    const geometry = index
      .getTile(z, x, y)
      .features.flatMap((feature) => cleanRings(hideDateLine(feature.geometry, { z, x }, options), smallestLake));
    if (geometry.length === 0) continue;
    const layers = { [LAYER]: { features: [{ type: POLYGON, geometry, tags: {} }] } };
    yield { id: zxyToTileId(z, x, y), bytes: vtpbf.fromGeojsonVt(layers, { version: 2, extent }) };
  }
}

const land = loadLand();
const archive = writeArchive(
  LEVELS.flatMap((level) => [...cutTiles(land, level)]),
  {
    maxZoom: MAX_ZOOM,
    metadata: {
      name: 'Crew Watch coastline',
      attribution: '© OpenStreetMap contributors',
      license: 'ODbL-1.0',
      vector_layers: [{ id: LAYER, fields: {}, minzoom: 0, maxzoom: MAX_ZOOM }],
    },
  },
);
if (archive.length > LIMIT_BYTES) throw new Error(`The archive has ${archive.length} bytes, over ${LIMIT_BYTES}.`);
writeFileSync(OUTPUT, archive);
console.log(`${OUTPUT}: ${archive.length} bytes`);
