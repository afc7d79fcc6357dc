import type { PosterDay } from './poster';

/** The room under a page's heading that both A4 and Letter have, in points. */
const WIDTH_PT = 525;
const HEIGHT_PT = 650;
const SIZES_PT = [13, 12, 11, 10, 9];
const COLUMN_COUNTS = [1, 2, 3, 4];
/** Lines that break between words are not full. */
const WRAPPED_SHARE = 0.8;

/** In ems. The style sheet is built from the same figures. */
export const LINE = 1.2;
export const PAD = 0.2;
export const SPAN_WIDTH = 6.4;
export const DAY_GAP = 0.5;
export const INDENT = 0.6;
const COMMA_WIDTH = 0.9;

export type WeekFit = { sizePt: number; columns: number; pages: PosterDay[][] };

/** A little on the wide side: capitals are wider than small letters, and East Asian characters are square. */
function emsOf(text: string): number {
  const count = (pattern: RegExp) => text.match(pattern)?.length ?? 0;
  return 0.53 * text.length + 0.2 * count(/[A-ZÀ-ÞΑ-ΩА-Я]/g) + 0.5 * count(/[\u2e80-\ud7ff]/g);
}

/** A day, with the width of its heading and of each name on each watch. */
type Measured = { day: PosterDay; headingEm: number; watches: number[][] };

const sum = (values: number[]) => values.reduce((total, value) => total + value, 0);
const boxPt = (lines: number, sizePt: number) => (lines * LINE + 2 * PAD) * sizePt + 1;

export function inRows<Cell>(cells: readonly Cell[], columns: number): Cell[][] {
  return Array.from({ length: Math.ceil(cells.length / columns) }, (_, row) =>
    cells.slice(row * columns, (row + 1) * columns),
  );
}

const nameWidthEm = (sizePt: number, columns: number) => WIDTH_PT / columns / sizePt - SPAN_WIDTH - 4 * PAD;

/** Names share a line while they fit on it. One that is wider than the line has lines of its own. */
function linesOf(nameEms: number[], roomEm: number): number {
  let lines = 0;
  let freeEm = 0;
  for (const ems of nameEms) {
    if (ems > freeEm) {
      lines += ems <= roomEm ? 1 : Math.ceil(ems / (roomEm * WRAPPED_SHARE));
      freeEm = roomEm;
    }
    freeEm -= ems + COMMA_WIDTH;
  }
  return lines;
}

function dayPt({ headingEm, watches }: Measured, sizePt: number, columns: number): number {
  const roomEm = nameWidthEm(sizePt, columns);
  const rows = inRows(
    watches.map((names) => linesOf(names, roomEm)),
    columns,
  );
  const heading = boxPt(Math.ceil((headingEm * sizePt) / WIDTH_PT), sizePt);
  return heading + sum(rows.map((lines) => boxPt(Math.max(...lines), sizePt))) + DAY_GAP * sizePt;
}

function paged(days: Measured[], sizePt: number, columns: number): WeekFit {
  const pages: PosterDay[][] = [];
  let freePt = 0;
  for (const measured of days) {
    const heightPt = dayPt(measured, sizePt, columns);
    if (heightPt > freePt) {
      pages.push([]);
      freePt = HEIGHT_PT;
    }
    pages.at(-1)?.push(measured.day);
    freePt -= heightPt;
  }
  return { sizePt, columns, pages };
}

function longestWordEm(days: PosterDay[]): number {
  const names = new Set(days.flatMap(({ watches }) => watches.flatMap((watch) => watch.names)));
  return Math.max(0, ...[...names].flatMap((name) => name.split(/[ -]/)).map(emsOf)) + INDENT;
}

/**
 * The largest type, in the fewest columns, at which a week takes the fewest pages. Pages are broken here, and not by the print engine, so that
 * each has its heading and no day is cut in two.
 */
export function fitWeek(days: PosterDay[]): WeekFit {
  const wordEm = longestWordEm(days);
  const measured = days.map((day) => ({
    day,
    headingEm: emsOf(`${day.date}  ${day.duties}`),
    watches: day.watches.map(({ names }) => names.map(emsOf)),
  }));
  let best = paged(measured, Math.min(...SIZES_PT), Math.min(...COLUMN_COUNTS));
  for (const sizePt of SIZES_PT) {
    for (const columns of COLUMN_COUNTS.filter((count) => nameWidthEm(sizePt, count) >= wordEm)) {
      const fit = paged(measured, sizePt, columns);
      if (fit.pages.length === 1) return fit;
      if ((fit.pages.length - best.pages.length || best.sizePt - sizePt) < 0) best = fit;
    }
  }
  return best;
}
