import { z } from 'zod';

import { instantSchema } from '../time/instant';
import { idSchema, type CrewMember, type Voyage } from '../voyage/voyage';

/** One watch. Its start is its identity, the same on every phone. */
export const watchSlotSchema = z.object({
  startAt: instantSchema,
  endAt: instantSchema,
  memberIds: z.array(idSchema).min(1),
  galleyMemberId: idSchema.nullable(),
  isManualEdit: z.boolean(),
});
export type WatchSlot = z.infer<typeof watchSlotSchema>;

/** One day on the ship's clock. */
export const dutyDaySchema = z.object({
  date: z.iso.date(),
  startAt: instantSchema,
  endAt: instantSchema,
  galleyMemberId: idSchema.nullable(),
  bosunMemberId: idSchema.nullable(),
});
export type DutyDay = z.infer<typeof dutyDaySchema>;

export const historyEntrySchema = z.object({ at: instantSchema });
export type HistoryEntry = z.infer<typeof historyEntrySchema>;

/** The parts of a plan that grow with the voyage, each in time order. Storage splits them by day. */
export const planListsSchema = z.object({
  slots: z.array(watchSlotSchema),
  days: z.array(dutyDaySchema),
  history: z.array(historyEntrySchema),
});

/** The rest of a plan, which stays small. */
export const planHeadSchema = z.object({ generated: z.boolean() });

export type Plan = z.infer<typeof planListsSchema> & z.infer<typeof planHeadSchema>;

export type VoyageRecord = { voyage: Voyage; crew: CrewMember[]; plan: Plan };

export const emptyPlan = (): Plan => ({ slots: [], days: [], history: [], generated: false });
