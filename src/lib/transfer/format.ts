import { z } from 'zod';

import { logEntrySchema } from '../log/entry';
import type { Log } from '../log/log';
import { trackPointSchema } from '../log/track';
import { planHeadSchema, planListsSchema, type VoyageRecord } from '../schedule/plan';
import { instantSchema } from '../time/instant';
import { crewMemberSchema, voyageSchema } from '../voyage/voyage';

export const FORMAT_NAME = 'crew-watch-voyage';
export const FORMAT_VERSION = 1;
export const MAX_FILE_MB = 25;
export const MAX_FILE_BYTES = MAX_FILE_MB * 1024 * 1024;

/** Far above what the forms allow, and far below what would make a stored record unreadable. */
const shortText = z.string().max(500);
const mergedNote = z.string().max(50_000);

/** Most of a file is track, so its points go without names, and are checked by a plain loop for speed. */
type FilePoint = [at: number, lat: number, lon: number, runM: number];

const { at, lat, lon, runM } = trackPointSchema.shape;
const ranges = [at, lat, lon, runM].map(({ minValue, maxValue }) => ({ least: minValue ?? 0, most: maxValue ?? 0 }));

const isFilePoint = (point: unknown) =>
  Array.isArray(point) &&
  ranges.every(({ least, most }, i) => typeof point[i] === 'number' && point[i] >= least && point[i] <= most);

const trackSchema = z.custom<FilePoint[]>(Array.isArray).superRefine((points, context) => {
  const bad = points.findIndex((point) => !isFilePoint(point));
  if (bad >= 0) context.addIssue({ code: 'custom', path: [bad] });
});

export const voyageFileSchema = z.object({
  format: z.literal(FORMAT_NAME),
  version: z.literal(FORMAT_VERSION),
  exportedAt: instantSchema,
  voyage: voyageSchema.omit({ meMemberId: true }).extend({ name: shortText.min(1), vessel: shortText.nullable() }),
  crew: z.array(crewMemberSchema.extend({ name: shortText.min(1), emoji: shortText.min(1) })),
  schedule: planHeadSchema.omit({ undo: true }).extend(planListsSchema.shape),
  log: z.array(logEntrySchema.extend({ note: mergedNote.nullable() })),
  track: trackSchema,
});
export type VoyageFile = z.infer<typeof voyageFileSchema>;

/** Everything that travels with a voyage. */
export type Cargo = { record: VoyageRecord; log: Log };

/** "That's Me" and the undo steps belong to one phone, and stay on it. */
export function writeVoyageFile({ record, log }: Cargo, exportedAt: number): string {
  const { meMemberId, ...voyage } = record.voyage;
  const { undo, ...schedule } = record.plan;
  const file: VoyageFile = {
    format: FORMAT_NAME,
    version: FORMAT_VERSION,
    exportedAt,
    voyage,
    crew: record.crew,
    schedule,
    log: log.entries,
    track: log.track.map((point) => [point.at, point.lat, point.lon, point.runM]),
  };
  // The reader takes a bare replacement character for the mark of a wrong encoding.
  return JSON.stringify(file).replace(/\ufffd/g, '\\ufffd');
}

export function cargoOf({ voyage, crew, schedule, log, track }: VoyageFile): Cargo {
  return {
    record: { voyage: { ...voyage, meMemberId: null }, crew, plan: { ...schedule, undo: [] } },
    log: { entries: log, track: track.map(([at, lat, lon, runM]) => ({ at, lat, lon, runM })) },
  };
}
