import { z } from 'zod';

import { positionSchema } from '../../src/lib/geo/position';
import { preferencesSchema } from '../../src/lib/settings/settings';
import { ROLES } from '../../src/lib/voyage/voyage';

export const momentSchema = z
  .union([z.iso.datetime({ offset: true }), z.iso.datetime({ offset: true, precision: -1 })], {
    error: 'Expected a time such as 2027-06-01T10:00:00Z',
  })
  .transform(Date.parse);

const flag = (usual: boolean) => z.boolean().default(usual);

// Only the shape is checked here. Whether a value is allowed is for the app's own rules to say.
const voyageSchema = z.object({
  startAt: momentSchema,
  endAt: momentSchema.nullable().default(null),
  timeZone: z.string().default('UTC'),
  system: z.enum(['fixed', 'rotation']).default('rotation'),
  watchHours: z.number().default(4),
  watchSize: z.number().default(1),
  skipperMode: flag(false),
  bosunMode: flag(false),
  shareNights: flag(false),
});

const memberSchema = z.object({
  name: z.string(),
  role: z.enum(ROLES).default('crew'),
  onWatchList: flag(true),
  onGalleyList: flag(true),
});
export type ScenarioMember = z.infer<typeof memberSchema>;

const event = <Name extends string, Fields extends z.ZodRawShape>(name: Name, fields: Fields) =>
  z.object({ at: momentSchema, do: z.literal(name), ...fields });

const eventSchema = z.discriminatedUnion('do', [
  event('join', { member: memberSchema }),
  event('leave', { name: z.string() }),
  event('standDown', { name: z.string(), until: momentSchema.nullable().default(null) }),
  event('swap', { slots: z.tuple([momentSchema, momentSchema]) }),
  event('regenerate', {}),
  event('setTimeZone', { timeZone: z.string() }),
  event('dropAnchor', { ...positionSchema.shape, radiusM: z.number().positive() }),
  event('restart', {}),
  event('endVoyage', {}),
]);
export type ScenarioEvent = z.infer<typeof eventSchema>;

export const scenarioSchema = z
  .object({
    voyage: voyageSchema.optional(),
    crew: z.array(memberSchema).default([]),
    me: z.string().nullish(),
    leadMin: preferencesSchema.shape.leadMin.default(10),
    fixes: z.string().optional(),
    events: z.array(eventSchema).default([]),
    until: momentSchema.optional(),
  })
  .refine(({ voyage, events }) => voyage ?? events.length > 0, 'A scenario needs a voyage or an event')
  .refine(({ me, crew }) => !me || crew.some(({ name }) => name === me), { path: ['me'], error: 'Not in the crew' });
export type Scenario = z.infer<typeof scenarioSchema>;
