import type { VoyageRecord } from '../../../lib/schedule/plan';
import { shortTags } from '../../../lib/scheduleView/tags';
import { labelCrew } from '../../../lib/voyage/names';
import { space, TOUCH_DP } from '../../../theme/metrics';

export const DATE_DP = 48;
export const LINE_DP = 18;
/** A cell narrower than this turns its two letters on their side. */
export const TAG_DP = 17;
/** A generous width for a letter of the grid's type, which hardly scales. */
const LETTER_DP = 7;
const SHORTEST_SWEDISH_HOURS = 4;

const firstName = (label: string) => label.split(' ')[0]!;

/** The grid's measures at a width. Cells show names or first names if all of them fit a watch, or else two letters. */
export function gridLook({ voyage, crew, plan }: VoyageRecord, widthDp: number) {
  const hourDp = (widthDp - DATE_DP) / 24;
  const members = labelCrew(crew);
  const tags = shortTags([...members.values()]);
  const fits = (label: string, roomDp: number) => label.length * LETTER_DP + space.xs <= roomDp;
  const watchDp = hourDp * (voyage.system === 'fixed' ? SHORTEST_SWEDISH_HOURS : voyage.watchHours);
  const labels = [...members.values()].map(({ label }) => label);
  const allFit = (names: string[]) =>
    new Set(names).size === names.length && names.every((name) => fits(name, watchDp));
  const shorten = [(label: string) => label, firstName].find((form) => allFit(labels.map(form)));
  const lines = plan.slots.reduce((most, slot) => Math.max(most, slot.memberIds.length), 1);
  return {
    hourDp,
    rowDp: Math.max(TOUCH_DP, lines * LINE_DP + space.sm),
    tags,
    labelOf(id: string, roomDp: number): string {
      const name = shorten?.(members.get(id)?.label ?? '');
      return name && fits(name, roomDp) ? name : (tags.get(id) ?? '');
    },
  };
}

export type GridLook = ReturnType<typeof gridLook>;
