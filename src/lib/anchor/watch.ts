import { z } from 'zod';

import { type Fix, metresBetween, type Position, positionSchema } from '../geo/position';

/** Most urgent first. */
export const ALARM_KINDS = ['drag', 'gpsLost', 'battery'] as const;
export type AlarmKind = (typeof ALARM_KINDS)[number];

export type Circle = Position & { radiusM: number };

export const fixSchema = positionSchema.extend({ at: z.number(), accuracyM: z.number().nullable() });
const spanSchema = z.object({ from: z.number(), to: z.number() });

/** An alarm from the moment it first sounds until its cause has gone and somebody has dismissed it. */
const alarmSchema = z.object({ since: z.number(), dismissedAt: z.number().nullable() }).nullable();

/** What the fixes so far say about the boat. Its size never grows. */
const evidenceSchema = z.object({
  /** The newest usable fix. */
  latest: fixSchema.nullable(),
  /** The newest one that was not held back. */
  trusted: fixSchema.nullable(),
  /** How many trusted fixes in a row lay outside. */
  streak: z.number(),
  /** A leap that is being held back, with the streak that believing it would give. */
  leap: z.object({ at: z.number(), streak: z.number() }).nullable(),
  /** The latest run of fixes outside, whatever lay between them. */
  run: spanSchema.nullable(),
});
export type Evidence = z.infer<typeof evidenceSchema>;

export const watchSchema = positionSchema.extend({
  id: z.string(),
  radiusM: z.number().positive(),
  startedAt: z.number(),
  maxDriftM: z.number(),
  evidence: evidenceSchema,
  /** When the boat's position was last known. */
  seenAt: z.number(),
  /** The clock at the last decision, by which a clock that is set back gives itself away. */
  decidedAt: z.number(),
  /** The longest time without a position that the user has not yet acknowledged. */
  blind: spanSchema.nullable(),
  /** The app was started again and no fix has come since. */
  restarted: z.boolean(),
  /** The charge at which the battery alarm last sounded, until the phone is charged. */
  warnedAtPercent: z.number().nullable(),
  alarms: z.object({ drag: alarmSchema, gpsLost: alarmSchema, battery: alarmSchema }),
});
export type AnchorWatch = z.infer<typeof watchSchema>;

export function beginWatch(id: string, { lat, lon, radiusM }: Circle, boat: Fix | null, now: number): AnchorWatch {
  return {
    id,
    lat,
    lon,
    radiusM,
    startedAt: now,
    maxDriftM: boat ? metresBetween({ lat, lon }, boat) : 0,
    evidence: { latest: boat, trusted: boat, streak: 0, leap: null, run: null },
    seenAt: now,
    decidedAt: now,
    blind: null,
    restarted: false,
    warnedAtPercent: null,
    alarms: { drag: null, gpsLost: null, battery: null },
  };
}

export function soundingAlarms(watch: AnchorWatch): AlarmKind[] {
  return ALARM_KINDS.filter((kind) => watch.alarms[kind]?.dismissedAt === null);
}
