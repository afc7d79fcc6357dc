import type { FairnessRow } from '../schedule/fairness';

/** The largest of each figure, which fills its bar. */
export function barScale(rows: readonly FairnessRow[]) {
  const most = (figure: (row: FairnessRow) => number) => Math.max(0, ...rows.map(figure));
  return {
    deckMs: most((row) => row.stoodMs + row.plannedMs),
    nightMs: most((row) => row.nightMs),
    galleyDays: most((row) => row.galleyDays),
    bosunDays: most((row) => row.bosunDays),
    restMs: most((row) => row.shortestRestMs ?? 0),
    availableMs: most((row) => row.availableMs),
  };
}

export type BarScale = ReturnType<typeof barScale>;
