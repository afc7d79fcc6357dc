import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import { ALARM_KINDS, type AnchorWatch } from '../../lib/anchor/watch';

export const pastAlarmSchema = z.object({
  at: z.number(),
  kind: z.enum(ALARM_KINDS),
  distanceM: z.number().nullable(),
});
export type PastAlarm = z.infer<typeof pastAlarmSchema>;

export const createAnchorState = () =>
  createStore(() => ({
    watch: null as AnchorWatch | null,
    /** The system holds a watch's notifications, and storage does not give the watch back. */
    broken: false,
    /** The moment each alarm first sounded, oldest first. */
    history: [] as PastAlarm[],
  }));

export type AnchorState = ReturnType<typeof createAnchorState>;
