import type { PosterDay } from './poster';

/** The room under a page's heading that both A4 and Letter have, in points. */
const WIDTH_PT = 525;
const HEIGHT_PT = 650;
const SIZES_PT = [13, 12, 11, 10, 9];
const COLUMN_COUNTS = [2, 3, 4];

/** In ems. The style sheet is built from the same figures. */
export const LINE = 1.2;
export const PAD = 0.2;
export const SPAN_WIDTH = 6.4;
export const DAY_GAP = 0.5;
/** A little wider than the average letter of a name. */
const LETTER_WIDTH = 0.54;

export type WeekFit = { sizePt: number; columns: number; pages: PosterDay[][] };

const linesOf = (text: string, widthEm: number) => Math.ceil((text.length * LETTER_WIDTH) / widthEm) || 1;
const sum = (values: number[]) => values.reduce((total, value) => total + value, 0);
const boxPt = (lines: number, sizePt: number) => (lines * LINE + 2 * PAD) * sizePt + 1;

export function inRows<Cell>(cells: readonly Cell[], columns: number): Cell[][] {
  return Array.from({ length: Math.ceil(cells.length / columns) }, (_, row) =>
    cells.slice(row * columns, (row + 1) * columns),
  );
}

const nameWidthEm = (sizePt: number, columns: number) => WIDTH_PT / columns / sizePt - SPAN_WIDTH - 4 * PAD;

function dayPt({ date, duties, watches }: PosterDay, sizePt: number, columns: number): number {
  const widthEm = nameWidthEm(sizePt, columns);
  const lines = watches.map(({ names }) => sum(names.map((name) => linesOf(name, widthEm))));
  const heading = boxPt(linesOf(`${date}    ${duties}`, WIDTH_PT / sizePt), sizePt);
  return heading + sum(inRows(lines, columns).map((row) => boxPt(Math.max(...row), sizePt))) + DAY_GAP * sizePt;
}

function paged(days: PosterDay[], sizePt: number, columns: number): WeekFit {
  const pages: PosterDay[][] = [];
  let freePt = 0;
  for (const day of days) {
    const heightPt = dayPt(day, sizePt, columns);
    if (heightPt > freePt) {
      pages.push([]);
      freePt = HEIGHT_PT;
    }
    pages.at(-1)?.push(day);
    freePt -= heightPt;
  }
  return { sizePt, columns, pages };
}

function longestWordEm(days: PosterDay[]): number {
  const names = new Set(days.flatMap(({ watches }) => watches.flatMap((watch) => watch.names)));
  return Math.max(0, ...[...names].flatMap((name) => name.split(/[ -]/)).map((word) => word.length)) * LETTER_WIDTH;
}

/**
 * The largest type at which a week takes the fewest pages. Pages are broken here, and not by the print engine, so that
 * each has its heading and no day is cut in two.
 */
export function fitWeek(days: PosterDay[]): WeekFit {
  const wordEm = longestWordEm(days);
  let best = paged(days, Math.min(...SIZES_PT), Math.min(...COLUMN_COUNTS));
  for (const sizePt of SIZES_PT) {
    for (const columns of COLUMN_COUNTS.filter((count) => nameWidthEm(sizePt, count) >= wordEm)) {
      const fit = paged(days, sizePt, columns);
      if (fit.pages.length === 1) return fit;
      if ((fit.pages.length - best.pages.length || best.sizePt - sizePt) < 0) best = fit;
    }
  }
  return best;
}
