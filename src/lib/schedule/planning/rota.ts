import { sameIds } from '../eligibility';
import { levelAmong } from '../ledger';

/** The count of a daily duty. As on deck, those who join or return start level with the others. */
export function createRota() {
  const days = new Map<string, number>();
  const lastAt = new Map<string, number>();
  let sharing: string[] = [];
  const daysOf = (id: string) => days.get(id) ?? 0;

  return {
    daysOf,
    /** When their last day began, or 0. */
    lastAt: (id: string) => lastAt.get(id) ?? 0,

    /** Says whether this changes who shares the duty. */
    share(ids: string[] | undefined): boolean {
      if (!ids || sameIds(ids, sharing)) return false;
      const level = levelAmong(sharing.map(daysOf), 1);
      for (const id of ids) if (!sharing.includes(id)) days.set(id, Math.max(daysOf(id), level));
      sharing = ids;
      return true;
    },

    add(id: string, count: number): void {
      days.set(id, daysOf(id) + count);
    },

    serve(id: string | null, at: number): void {
      if (id === null) return;
      days.set(id, daysOf(id) + 1);
      lastAt.set(id, at);
    },
  };
}

export type Rota = ReturnType<typeof createRota>;
