import { posterOf } from '../../../src/i18n/printWords';
import { fitWeek } from '../../../src/lib/print/fit';
import { posterHtml } from '../../../src/lib/print/posterHtml';
import { DEPARTURE, edited, hour, id, planned, underWay } from '../schedule/ship';

const watchesOf = (poster) => poster.weeks.flatMap(({ days }) => days.flatMap(({ watches }) => watches));

test('every watch is printed once, on the ship’s clock, a week at a time with galley and bosun', () => {
  const record = planned(4, { days: 10, timeZone: 'Asia/Kolkata', bosunMode: true, details: { C: { role: 'bosun' } } });
  const poster = posterOf(record, hour(-2));

  expect(poster.printed).toBe('Printed 1 Jun 2027 13:30');
  expect(poster.weeks.map(({ heading, days }) => [heading, days.length])).toEqual([
    ['Week 1 of 2', 7],
    ['Week 2 of 2', 4],
  ]);
  expect(poster.weeks[0].zone).toBe('Ship’s clock: Asia/Kolkata (UTC+5:30)');
  expect(poster.weeks[0].days[0]).toEqual({
    date: 'Tue 1 Jun',
    duties: expect.stringMatching(/^Galley: [A-D] · Bosun 08–20: C$/),
    watches: [
      { span: '15:30–18:30', names: ['A'] },
      { span: '18:30–21:30', names: ['B'] },
      { span: '21:30–00:30', names: ['C'] },
    ],
  });
  expect(watchesOf(poster)).toHaveLength(80);
  expect(poster.crew.rows.map(([name, role, deck]) => `${name} ${role} ${deck}`)).toEqual(
    ['A Crew', 'B Crew', 'C Bosun', 'D Crew'].map((who) => `⚓ ${who} 60\u00a0h`),
  );
});

test('a week in which the clocks change names both offsets', () => {
  const record = planned(3, { startAt: Date.parse('2027-10-29T10:00:00Z'), timeZone: 'Europe/Berlin' });
  expect(posterOf(record, DEPARTURE).weeks[0].zone).toMatch(/UTC\+2.*then.*UTC\+1/);
});

test('the crew list has those off the rota, those who left after a watch, and tells namesakes apart', () => {
  const details = { A: { name: 'Jo' }, B: { name: 'Jo' }, D: { onWatchList: false, onGalleyList: false } };
  const record = edited(underWay(4, { details }), { kind: 'leave', id: id('C') }, hour(10));
  expect(posterOf(record, hour(10)).crew.rows.map((row) => row.slice(0, 2).join())).toEqual([
    '⚓ Jo,Crew',
    '⚓ Jo 2,Crew',
    '⚓ C,Left the crew',
    '⚓ D,Crew',
  ]);
});

test('names stay text', () => {
  const name = '</title><img src=x>&"$&';
  const html = posterHtml(posterOf(planned(2, { name, vessel: name, details: { A: { name, emoji: name } } }), 0));
  expect(html).not.toMatch(/<img|<\/title>.*<\/title>/s);
  expect(html).toContain('&#60;/title&#62;&#60;img src=x&#62;&#38;&#34;$&#38;');
});

test('a crowded week gets smaller type, then more pages, and loses no day', () => {
  const week = (watchCount, names) =>
    Array.from({ length: 7 }, (_, day) => ({
      date: `Day ${day}`,
      duties: '',
      watches: Array(watchCount).fill({ span: '00:00–04:00', names }),
    }));
  const roomy = fitWeek(week(6, ['Anna']));
  const tight = fitWeek(week(8, ['Anna', 'Ben', 'Cleo']));
  const crowded = week(12, Array(4).fill('Maximiliane von Hohenzollern'));

  expect([roomy.pages.length, tight.pages.length]).toEqual([1, 1]);
  expect(tight.sizePt).toBeLessThan(roomy.sizePt);
  expect(fitWeek(crowded).pages.length).toBeGreaterThan(1);
  expect(fitWeek(crowded).pages.flat()).toEqual(crowded);
});

test('a training ship’s Swedish watches read from top to bottom, and the pages of one week are told apart', () => {
  const details = Object.fromEntries([...'ABCDEFGH'].map((letter) => [letter, { name: `${letter}strid Lindqvist` }]));
  const poster = posterOf(planned(8, { days: 14, system: 'fixed', watchSize: 4, details }), DEPARTURE);
  expect(fitWeek(poster.weeks[1].days).columns).toBe(1);
  expect(posterHtml(poster)).toMatch(/Week 2 of 3 \(1\/2\).*Week 2 of 3 \(2\/2\)/s);
});
