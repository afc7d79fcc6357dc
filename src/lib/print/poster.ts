/** What is printed, as plain text in the reader's language. */
export type Poster = {
  language: string;
  title: string;
  /** Under the title on every page. */
  facts: string;
  printed: string;
  crew: { heading: string; zone: string; columns: string[]; rows: string[][]; note: string };
  weeks: PosterWeek[];
};

export type PosterWeek = { heading: string; zone: string; days: PosterDay[] };

export type PosterDay = { date: string; duties: string; watches: { span: string; names: string[] }[] };
