import { z } from 'zod';

import { instantSchema } from '../time/instant';
import { isTimeZone } from '../time/zone';

export const MAX_CREW = 60;
export const MAX_PLANNED_DAYS = 366;
export const MAX_NAME_LENGTH = 30;
export const MAX_TITLE_LENGTH = 60;
export const WATCH_HOURS = [2, 3, 4, 5, 6] as const;
export const WATCH_SIZES = [1, 2, 3, 4] as const;
export const ROLES = ['skipper', 'crew', 'bosun'] as const;

/** Ids become parts of storage keys and addresses. */
export const idSchema = z.guid();

/** What the skipper chooses in the editor. */
export const voyageSetupSchema = z.object({
  name: z.string().min(1),
  vessel: z.string().nullable(),
  startAt: instantSchema,
  /** The planned end. Without one the schedule keeps rolling. */
  endAt: instantSchema.nullable(),
  /** The ship's clock. */
  timeZone: z.string().refine(isTimeZone, 'Unknown time zone'),
  system: z.enum(['fixed', 'rotation']),
  watchHours: z.int().min(2).max(6),
  watchSize: z.int().min(1).max(4),
  bosunMode: z.boolean(),
  skipperMode: z.boolean(),
  shareNights: z.boolean(),
});
export type VoyageSetup = z.infer<typeof voyageSetupSchema>;

export const voyageSchema = voyageSetupSchema.extend({
  id: idSchema,
  status: z.enum(['draft', 'active', 'finished']),
  /** When "Start voyage" and "End voyage" were pressed. */
  startedAt: instantSchema.nullable(),
  endedAt: instantSchema.nullable(),
  /** "That's Me". It belongs to this phone. */
  meMemberId: idSchema.nullable(),
  createdAt: instantSchema,
  updatedAt: instantSchema,
});
export type Voyage = z.infer<typeof voyageSchema>;

/** What the skipper enters about a person. */
export const memberDetailsSchema = z.object({
  name: z.string().min(1),
  emoji: z.string().min(1),
  role: z.enum(ROLES),
  onWatchList: z.boolean(),
  onGalleyList: z.boolean(),
});
export type MemberDetails = z.infer<typeof memberDetailsSchema>;

/** The crew array is in list order. Someone who left stays in it, so that past watches keep their name. */
export const crewMemberSchema = memberDetailsSchema.extend({ id: idSchema, leftAt: instantSchema.nullable() });
export type CrewMember = z.infer<typeof crewMemberSchema>;

export const aboard = (crew: readonly CrewMember[]): CrewMember[] => crew.filter((member) => member.leftAt === null);
