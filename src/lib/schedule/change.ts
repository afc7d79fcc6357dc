import { z } from 'zod';

import { instantSchema } from '../time/instant';
import { idSchema, memberDetailsSchema, voyageSetupSchema } from '../voyage/voyage';

const idsSchema = z.array(idSchema);
const kind = <Kind extends string, Shape extends z.ZodRawShape>(name: Kind, shape: Shape) =>
  z.object({ kind: z.literal(name), ...shape });

/** In a swap or a trade, each side names who had that watch or day before. */
const watchSideSchema = z.object({ startAt: instantSchema, memberIds: idsSchema });
const galleySideSchema = z.object({ date: z.iso.date(), memberId: idSchema });

export const undoableChangeSchema = z.discriminatedUnion('kind', [
  kind('generated', {}),
  kind('regenerated', {}),
  kind('configured', { fields: z.array(voyageSetupSchema.keyof()) }),
  kind('clockMoved', { from: z.string(), to: z.string() }),
  kind('nightsShared', { on: z.boolean() }),
  kind('joined', { memberIds: idsSchema }),
  kind('memberEdited', { memberId: idSchema, fields: z.array(memberDetailsSchema.keyof()) }),
  kind('reordered', {}),
  kind('left', { memberId: idSchema }),
  kind('stoodDown', { memberId: idSchema, until: instantSchema.nullable(), relieved: z.boolean() }),
  kind('returned', { memberId: idSchema }),
  kind('swapped', { first: watchSideSchema, second: watchSideSchema }),
  kind('assigned', { slotAt: instantSchema, outId: idSchema, inId: idSchema }),
  kind('galleyTraded', { first: galleySideSchema, second: galleySideSchema }),
]);
export type UndoableChange = z.infer<typeof undoableChangeSchema>;

/** What happened, as the history keeps it. Everyone it names stays in the crew array. */
export const changeSchema = z.discriminatedUnion('kind', [
  ...undoableChangeSchema.options,
  kind('started', {}),
  kind('ended', {}),
  kind('undone', { change: undoableChangeSchema }),
]);
export type Change = z.infer<typeof changeSchema>;

/** A hand edit that could not be kept: its people are `unavailable`, or its watch or day is gone from the `layout`. */
export const lostEditSchema = z.object({
  duty: z.enum(['watch', 'galley']),
  /** When the watch or the day was to start and end. */
  startAt: instantSchema,
  endAt: instantSchema,
  memberIds: idsSchema,
  cause: z.enum(['unavailable', 'layout']),
});
export type LostEdit = z.infer<typeof lostEditSchema>;
