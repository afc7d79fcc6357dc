import { z } from 'zod';

import { instantSchema } from '../time/instant';
import { crewMemberSchema, idSchema, voyageSetupSchema, type CrewMember, type Voyage } from '../voyage/voyage';
import { changeSchema, lostEditSchema, undoableChangeSchema } from './change';

/** Why the planner put someone on a watch. */
export const REASONS = [
  'fewestHours',
  /** Level on hours with the next in line. */
  'longestRest',
  /** Level on hours and on rest. */
  'listOrder',
  /** Those ahead in line need their rest before or after another watch. */
  'rested',
  /** There is nobody else. */
  'allHands',
  'groupTurn',
  /** Too few for two Swedish groups, so the turns go round the list. */
  'roundTheList',
  'evenNights',
  'byHand',
  /** In place of someone who was relieved, or whose turn lay next to a watch set by hand. */
  'standIn',
] as const;
export type Reason = (typeof REASONS)[number];

const idsSchema = z.array(idSchema);
const countSchema = z.int().min(0);

/** Who shares the watches, in list order, and in the Swedish system their groups in the order of their turns. */
const rosterSchema = z.object({
  memberIds: idsSchema.min(1),
  watchSize: z.int().min(1),
  groups: z.array(idsSchema.min(1)).min(1).optional(),
});
export type Roster = z.infer<typeof rosterSchema>;

/** One watch. Its start is its identity, the same on every phone. */
export const watchSlotSchema = z.object({
  startAt: instantSchema,
  endAt: instantSchema,
  memberIds: idsSchema.min(1),
  /** Empty while the day's cook is on deck. */
  galleyMemberId: idSchema.nullable(),
  isManualEdit: z.boolean(),
  /** One reason for each of `memberIds`. */
  why: z.array(z.enum(REASONS)),
  /** The part between 22 and 06 on the ship's clock. */
  nightMs: countSchema,
  /** Set where it changes, and holds from there on. */
  roster: rosterSchema.optional(),
  /** The Swedish system's place in its order. */
  turn: countSchema.optional(),
  /** The first or second half of a split watch. */
  dog: z.literal([1, 2]).optional(),
  /** The rest of a watch from which someone was relieved. For those who stay on deck it is the same watch. */
  relief: z.literal(true).optional(),
});
export type WatchSlot = z.infer<typeof watchSlotSchema>;

/** One day on the ship's clock. */
export const dutyDaySchema = z.object({
  date: z.iso.date(),
  startAt: instantSchema,
  endAt: instantSchema,
  galleyMemberId: idSchema.nullable(),
  bosunMemberId: idSchema.nullable(),
  /** The cook was set by hand. */
  isManualEdit: z.boolean(),
  /** Who shares each duty. Set where it changes, and holds from there on. */
  cookIds: idsSchema.optional(),
  bosunIds: idsSchema.optional(),
});
export type DutyDay = z.infer<typeof dutyDaySchema>;

export const historyEntrySchema = z.object({ at: instantSchema, change: changeSchema });
export type HistoryEntry = z.infer<typeof historyEntrySchema>;

/** Off every rota. Without `until`, until further notice. */
const absenceSchema = z.object({ memberId: idSchema, from: instantSchema, until: instantSchema.nullable() });
export type Absence = z.infer<typeof absenceSchema>;

/** An ordinary watch that follows the one before: its length, places in the crew array and in REASONS, its turn. */
const packedSlotSchema = z.tuple([countSchema, z.array(countSchema), z.array(countSchema), countSchema.nullable()]);
export type PackedSlot = z.infer<typeof packedSlotSchema>;

/** How things stood before a change. */
const undoStepSchema = z.object({
  at: instantSchema,
  change: undoableChangeSchema,
  setup: voyageSetupSchema,
  /** Left out if the change did not touch it. */
  crew: z.array(crewMemberSchema).optional(),
  absences: z.array(absenceSchema),
  generated: z.boolean(),
  /** Whether `slots` and `days` are the whole near future, or only those that were changed by hand. */
  replanned: z.boolean(),
  slots: z.array(z.union([packedSlotSchema, watchSlotSchema])),
  days: z.array(dutyDaySchema),
});
export type UndoStep = z.infer<typeof undoStepSchema>;

/** The parts of a plan that grow with the voyage, each in time order. Storage splits them by day. */
export const planListsSchema = z.object({
  slots: z.array(watchSlotSchema),
  days: z.array(dutyDaySchema),
  history: z.array(historyEntrySchema),
});

/** The rest of a plan, which stays small. */
export const planHeadSchema = z.object({
  generated: z.boolean(),
  absences: z.array(absenceSchema),
  /** Kept until their time has passed, so that the schedule can say which they were. */
  lostEdits: z.array(lostEditSchema),
  /** Stretches of the past whose watches could not be read from storage. */
  holes: z.array(z.object({ startAt: instantSchema, endAt: instantSchema })),
  /** The newest is last. */
  undo: z.array(undoStepSchema),
});

export type Plan = z.infer<typeof planListsSchema> & z.infer<typeof planHeadSchema>;

export type VoyageRecord = { voyage: Voyage; crew: CrewMember[]; plan: Plan };

export const emptyPlan = (): Plan => ({
  slots: [],
  days: [],
  history: [],
  generated: false,
  absences: [],
  lostEdits: [],
  holes: [],
  undo: [],
});
