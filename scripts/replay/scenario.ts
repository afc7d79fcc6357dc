import { z } from 'zod';

import { positionSchema } from '../../src/lib/geo/position';
import { preferencesSchema } from '../../src/lib/settings/settings';
import { tidyName } from '../../src/lib/voyage/names';
import { ROLES } from '../../src/lib/voyage/voyage';

const TIME_WANTED = 'Expected a time with its zone, such as 2027-06-01T10:00:00Z';

/** Databases and data frames write a space for the T, and the offset as +02 or +0200. */
const toIsoForm = (text: string) =>
  text
    .trim()
    .replace(/(?<=^[\d-]{10}) /, 'T')
    .replace(/(?<=T.*) ?([+-]\d\d):?(\d\d)?$/, (_, hours, minutes = '00') => `${hours}:${minutes}`);

export const momentSchema = z
  .string(TIME_WANTED)
  .transform(toIsoForm)
  .pipe(z.union([z.iso.datetime({ offset: true }), z.iso.datetime({ offset: true, precision: -1 })], TIME_WANTED))
  .transform(Date.parse);

/** Unknown fields are ignored, so `watch_hours` would otherwise quietly give the default of `watchHours`. */
function anySpelling<Shape extends z.ZodRawShape>(shape: Shape) {
  const bare = (key: string) => key.toLowerCase().replace(/[^a-z]/g, '');
  const known = (key: string) => Object.keys(shape).find((name) => bare(name) === bare(key)) ?? key;
  const respell = (value: unknown) =>
    z.core.util.isObject(value)
      ? Object.fromEntries(Object.entries(value).map(([key, field]) => [known(key), field]))
      : value;
  return z.preprocess(respell, z.object(shape));
}

const nameSchema = z.string().transform(tidyName);
const flag = (usual: boolean) => z.boolean().default(usual);

// Only the shape is checked here. Whether a value is allowed is for the app's own rules to say.
const voyageSchema = anySpelling({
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

const memberSchema = anySpelling({
  name: nameSchema,
  role: z.enum(ROLES).default('crew'),
  onWatchList: flag(true),
  onGalleyList: flag(true),
});
export type ScenarioMember = z.infer<typeof memberSchema>;

const event = <Name extends string, Fields extends z.ZodRawShape>(name: Name, fields: Fields) =>
  z.object({ at: momentSchema, do: z.literal(name), ...fields });

const eventSchema = z.discriminatedUnion('do', [
  event('join', { member: memberSchema }),
  event('leave', { name: nameSchema }),
  event('standDown', { name: nameSchema, until: momentSchema.nullable().default(null) }),
  event('swap', { slots: z.tuple([momentSchema, momentSchema]) }),
  event('regenerate', {}),
  event('setTimeZone', { timeZone: z.string() }),
  event('dropAnchor', { ...positionSchema.shape, radiusM: z.number().positive() }),
  event('restart', {}),
  event('endVoyage', {}),
]);
export type ScenarioEvent = z.infer<typeof eventSchema>;

export const scenarioSchema = anySpelling({
  voyage: voyageSchema.optional(),
  crew: z.array(memberSchema).default([]),
  me: nameSchema.nullish(),
  leadMin: preferencesSchema.shape.leadMin.default(10),
  fixes: z.string().optional(),
  events: z.array(eventSchema).default([]),
  until: momentSchema.optional(),
})
  .refine(({ voyage, events }) => voyage ?? events.length > 0, 'A scenario needs a voyage or an event')
  .refine(({ me, crew }) => !me || crew.some(({ name }) => name === me), { path: ['me'], error: 'Not in the crew' });
export type Scenario = z.infer<typeof scenarioSchema>;
