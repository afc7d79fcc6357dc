import { z } from 'zod';

import type { VoyageRecord } from '../schedule/plan';
import { aboard, voyageSchema } from './voyage';

/** What the list of voyages shows, without opening one. */
export const voyageSummarySchema = voyageSchema
  .pick({
    id: true,
    name: true,
    vessel: true,
    startAt: true,
    endAt: true,
    endedAt: true,
    status: true,
    updatedAt: true,
  })
  .extend({ crewCount: z.int().min(0) });
export type VoyageSummary = z.infer<typeof voyageSummarySchema>;

export function summarise({ voyage, crew }: Pick<VoyageRecord, 'voyage' | 'crew'>): VoyageSummary {
  return voyageSummarySchema.parse({ ...voyage, crewCount: aboard(crew).length });
}

/** The active voyage, then those to come with the nearest first, then the past with the latest first. */
export function inListOrder(summaries: readonly VoyageSummary[], activeId: string | null): VoyageSummary[] {
  const rank = ({ id, status }: VoyageSummary) => (id === activeId ? 0 : status === 'finished' ? 2 : 1);
  return [...summaries].sort((a, b) => rank(a) - rank(b) || (a.startAt - b.startAt) * (rank(a) === 2 ? -1 : 1));
}
