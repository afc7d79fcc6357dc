import { gzipSync } from 'node:zlib';

import { Compression, TileType } from 'pmtiles';

// The pmtiles package only reads. This writes version 3 of the format.
const HEADER_BYTES = 127;
const ENTRIES_PER_LEAF = 2048;
const E7 = 10_000_000;

const pack = (bytes) => gzipSync(bytes, { level: 9 });

function directory(entries) {
  const numbers = [
    entries.length,
    ...entries.map((entry, i) => entry.id - (entries[i - 1]?.id ?? 0)),
    ...entries.map((entry) => entry.run),
    ...entries.map((entry) => entry.length),
    ...entries.map(({ offset }, i) => (i > 0 && offset === endOf(entries[i - 1]) ? 0 : offset + 1)),
  ];
  const varints = [];
  for (let number of numbers) {
    for (; number > 0x7f; number >>>= 7) varints.push((number & 0x7f) | 0x80);
    varints.push(number);
  }
  return pack(Buffer.from(varints));
}

const endOf = (entry) => entry.offset + entry.length;

/** Equal tiles, such as those far inland, are stored once. */
function storeTiles(tiles) {
  const places = new Map();
  const blobs = [];
  const entries = [];
  let offset = 0;
  for (const { id, bytes } of [...tiles].sort((a, b) => a.id - b.id)) {
    const key = Buffer.from(bytes).toString('latin1');
    if (!places.has(key)) {
      const blob = pack(bytes);
      blobs.push(blob);
      places.set(key, { offset, length: blob.length });
      offset += blob.length;
    }
    const place = places.get(key);
    const last = entries.at(-1);
    if (last?.offset === place.offset && last.id + last.run === id) last.run++;
    else entries.push({ id, run: 1, ...place });
  }
  return { blobs, entries };
}

/** `tiles` are `{ id, bytes }`: a PMTiles tile id and a vector tile. */
export function writeArchive(tiles, { maxZoom, metadata }) {
  const { blobs, entries } = storeTiles(tiles);
  const leaves = [];
  const root = [];
  for (let i = 0; i < entries.length; i += ENTRIES_PER_LEAF) {
    const leaf = directory(entries.slice(i, i + ENTRIES_PER_LEAF));
    root.push({ id: entries[i].id, run: 0, offset: i === 0 ? 0 : endOf(root.at(-1)), length: leaf.length });
    leaves.push(leaf);
  }
  const sections = [directory(root), pack(JSON.stringify(metadata)), Buffer.concat(leaves), Buffer.concat(blobs)];

  const header = Buffer.alloc(HEADER_BYTES);
  let at = header.writeUInt8(3, header.write('PMTiles'));
  let offset = HEADER_BYTES;
  for (const { length } of sections) {
    at = header.writeBigUInt64LE(BigInt(length), header.writeBigUInt64LE(BigInt(offset), at));
    offset += length;
  }
  for (const count of [tiles.length, entries.length, blobs.length]) at = header.writeBigUInt64LE(BigInt(count), at);
  const [clustered, minZoom] = [1, 0];
  for (const byte of [clustered, Compression.Gzip, Compression.Gzip, TileType.Mvt, minZoom, maxZoom]) {
    at = header.writeUInt8(byte, at);
  }
  for (const edge of [-180, -85.0511, 180, 85.0511]) at = header.writeInt32LE(Math.round(edge * E7), at);
  return Buffer.concat([header, ...sections]);
}
