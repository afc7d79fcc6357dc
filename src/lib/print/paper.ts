/** In points, 72 to the inch. */
export type Paper = { name: 'A4' | 'letter'; width: number; height: number };

export const MARGIN_PT = 34;

const A4: Paper = { name: 'A4', width: 595, height: 842 };
const LETTER: Paper = { name: 'letter', width: 612, height: 792 };

/** As Unicode's CLDR lists them. */
const LETTER_REGIONS = ['BZ', 'CA', 'CL', 'CO', 'CR', 'GT', 'MX', 'NI', 'PA', 'PH', 'PR', 'SV', 'US', 'VE'];

export function paperFor(regionCode: string | null): Paper {
  return regionCode && LETTER_REGIONS.includes(regionCode) ? LETTER : A4;
}

export function onPaper(html: string, paper: Paper): string {
  return html.replace('</head>', `<style>@page{size:${paper.name};margin:${MARGIN_PT}pt}</style></head>`);
}
