import type { Position } from '../geo/position';
import type { LogEntry } from './entry';
import type { Log } from './log';
import { splitAtGaps } from './sketch';
import { eastwardDeg } from './track';

type Words = { title: string; nameOf(entry: LogEntry): string; describe(entry: LogEntry): string };

/** What XML 1.0 cannot hold even as a reference: control characters and half a surrogate pair. */
const NOT_XML = /[^\t\n\r\u0020-\ud7ff\ue000-\ufffd\u{10000}-\u{10ffff}]/gu;

function element(name: string, text: string): string {
  const safe = text.replace(NOT_XML, '').replace(/[&<>]/g, (mark) => `&#${mark.charCodeAt(0)};`);
  return safe ? `<${name}>${safe}</${name}>` : '';
}

function point(name: string, { lat, lon }: Position, at: number, details = ''): string {
  // GPX allows −180 but not 180.
  const east = eastwardDeg(0, Number(lon.toFixed(6)));
  const time = `<time>${new Date(at).toISOString()}</time>`;
  return `<${name} lat="${lat.toFixed(6)}" lon="${east.toFixed(6)}">${time}${details}</${name}>`;
}

/** GPX 1.1: a waypoint for each entry with a position, and a track segment for each unbroken stretch. */
export function gpxOf({ entries, track }: Log, { title, nameOf, describe }: Words): string {
  const waypoints = entries.flatMap((entry) => {
    const details = element('name', nameOf(entry)) + element('desc', describe(entry)) + element('type', entry.kind);
    return entry.position ? [point('wpt', entry.position, entry.at, details)] : [];
  });
  const segments = splitAtGaps(track).map(
    (part) => `<trkseg>\n${part.map((each) => point('trkpt', each, each.at)).join('\n')}\n</trkseg>`,
  );
  return [
    '<?xml version="1.0" encoding="UTF-8"?>',
    '<gpx version="1.1" creator="Crew Watch" xmlns="http://www.topografix.com/GPX/1/1">',
    `<metadata>${element('name', title)}</metadata>`,
    ...waypoints,
    `<trk>${element('name', title)}`,
    ...segments,
    '</trk>',
    '</gpx>\n',
  ].join('\n');
}
