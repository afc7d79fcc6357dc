import { DAY_GAP, fitWeek, INDENT, inRows, LINE, PAD, SPAN_WIDTH } from './fit';
import type { Poster, PosterDay, PosterWeek } from './poster';

/** Black lines and no fills, for a boat's printer or a marina's copier. Older WebKit knows only `page-break-*`. */
const STYLE = `
*{box-sizing:border-box;margin:0}
body{font:10pt/${LINE} Helvetica,Arial,sans-serif;color:#000;overflow-wrap:anywhere}
section+section{page-break-before:always}
header{margin-bottom:8pt;font-size:9pt}
header div,h3{display:flex;justify-content:space-between;align-items:baseline;gap:1em}
h1{font-size:16pt}
h2{font-size:13pt;flex:none}
header div+div{margin-top:2pt}
table{width:100%;border-collapse:collapse;font-size:inherit}
tr,article{page-break-inside:avoid}
th,td{border:.5pt solid #000;padding:${PAD}em ${2 * PAD}em;text-align:left;vertical-align:top}
.crew{font-size:11pt;overflow-wrap:normal}
.crew th{font-size:9pt;border-bottom-width:1.5pt}
.crew td:first-child{width:42%;overflow-wrap:anywhere;font-weight:700}
.crew td:nth-child(n+3){white-space:nowrap}
.crew tr>:nth-child(n+3){text-align:right}
p{margin-top:8pt}
article{margin-bottom:${DAY_GAP}em}
article table{table-layout:fixed}
h3{font-size:1em;font-weight:400;border:1.5pt solid #000;border-bottom:0;padding:${PAD}em ${2 * PAD}em}
h3 b{flex:none}
article td>div{display:flex}
time{flex:0 0 ${SPAN_WIDTH}em}
article td b{min-width:0}
article td span{display:inline-block;vertical-align:top;padding-left:${INDENT}em;text-indent:-${INDENT}em}`;

const escaped = (text: string) => text.replace(/[&<>"]/g, (mark) => `&#${mark.charCodeAt(0)};`);
const tag = (name: string, text: string) => `<${name}>${escaped(text)}</${name}>`;
const row = (cell: 'th' | 'td', texts: string[]) => `<tr>${texts.map((text) => tag(cell, text)).join('')}</tr>`;

function header({ title, facts, printed }: Poster, { heading, zone }: { heading: string; zone: string }): string {
  const lines = [tag('h1', title), tag('span', facts) + tag('span', printed), tag('h2', heading) + tag('span', zone)];
  return `<header>${lines.map((line) => `<div>${line}</div>`).join('')}</header>`;
}

function crewPage(poster: Poster): string {
  const { columns, rows, note } = poster.crew;
  const body = rows.map((texts) => row('td', texts)).join('');
  const table = `<table class="crew"><thead>${row('th', columns)}</thead><tbody>${body}</tbody></table>`;
  return `<section>${header(poster, poster.crew)}${table}${tag('p', note)}</section>`;
}

const nameList = (names: string[]) =>
  names.map((name, index) => tag('span', index < names.length - 1 ? `${name},` : name)).join(' ');

function dayBlock({ date, duties, watches }: PosterDay, columns: number): string {
  const cells = watches.map(({ span, names }) => `<td><div>${tag('time', span)}<b>${nameList(names)}</b></div></td>`);
  const rows = inRows(cells, columns).map(
    (some) => `<tr>${some.join('')}${'<td></td>'.repeat(columns - some.length)}</tr>`,
  );
  return `<article><h3>${tag('b', date)}${tag('span', duties)}</h3><table>${rows.join('')}</table></article>`;
}

function weekPages(poster: Poster, week: PosterWeek): string[] {
  const { sizePt, columns, pages } = fitWeek(week.days);
  return pages.map((days, index) => {
    const heading = pages.length > 1 ? `${week.heading} (${index + 1}/${pages.length})` : week.heading;
    const blocks = days.map((day) => dayBlock(day, columns)).join('');
    return `<section style="font-size:${sizePt}pt">${header(poster, { ...week, heading })}${blocks}</section>`;
  });
}

/** A whole document that loads nothing from outside. */
export function posterHtml(poster: Poster): string {
  const pages = [crewPage(poster), ...poster.weeks.flatMap((week) => weekPages(poster, week))];
  const head = `<meta charset="utf-8">${tag('title', poster.title)}<style>${STYLE}</style>`;
  return `<!DOCTYPE html><html lang="${poster.language}"><head>${head}</head><body>${pages.join('\n')}</body></html>`;
}
