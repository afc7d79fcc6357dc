import { parse } from 'papaparse';

import { displaced } from '../../../src/lib/geo/position';
import { positionOf } from '../../../src/lib/log/bestFix';
import { csvOf } from '../../../src/lib/log/csv';
import { logDays } from '../../../src/lib/log/days';
import { blankEntry } from '../../../src/lib/log/entry';
import { gpxOf } from '../../../src/lib/log/gpx';
import { mergeEntries, mergeTracks } from '../../../src/lib/log/merge';
import { drawingOf, sketchOf } from '../../../src/lib/log/sketch';
import { tallyOf, totalsOf } from '../../../src/lib/log/totals';
import { fixAt, milesOf, minutes, sail, T0, trackOf } from './sailing';

const entryAt = (fix, more = {}) => ({ ...blankEntry('watchChange', fix.at), position: positionOf(fix), ...more });
const draw = (...logs) => drawingOf(logs.map((log) => ({ sketch: sketchOf(log), tally: tallyOf(log) })));

describe('reading the log', () => {
  test('17°S 179.9°E to 17°S 179.9°W is one leg of 11.5 nm', () => {
    const fixes = [fixAt(0, { lat: -17, lon: 179.9 }), fixAt(120, { lat: -17, lon: -179.9 })];
    for (const track of [trackOf(fixes), []]) {
      const log = { entries: fixes.map((fix) => entryAt(fix)), track };
      const [first, second] = logDays(log, 'UTC', true)[0].lines;
      expect(first.leg).toBeNull();
      expect(second.leg.distanceM / 1852).toBeCloseTo(11.5, 1);
      expect(second.leg).toMatchObject({ courseDeg: 90, speedKn: expect.closeTo(5.7, 1) });
      expect(draw(log).lines).toEqual([{ kind: 'gap', points: fixes.map(({ lat, lon }) => ({ lat, lon })) }]);
    }
  });

  test('a leg follows the track and skips an entry without a position', () => {
    const fixes = sail([0, 90].map((course) => [course, 6, 60]));
    const entries = [entryAt(fixes[0]), blankEntry('watchChange', minutes(60)), entryAt(fixes.at(-1))];
    const { lines } = logDays({ entries, track: trackOf(fixes) }, 'UTC', true)[0];
    expect(lines[1].leg).toBeNull();
    expect(lines[2].leg).toMatchObject({ courseDeg: 45, speedKn: expect.closeTo(6, 1) });
  });

  test("a day's run ends at midnight on the ship's clock", () => {
    const fixes = sail([[0, 5, 20 * 60]]);
    const days = logDays(
      { entries: [entryAt(fixes[0]), entryAt(fixes.at(-1))], track: trackOf(fixes) },
      'Europe/Berlin',
      true,
    );
    expect(days.map(({ date, runM }) => [date, Math.round(runM / 1852)])).toEqual([
      ['2027-06-01', 60],
      ['2027-06-02', 40],
    ]);
  });

  test('days join into one total and one line, dashed only where nothing was recorded', () => {
    const fixes = sail([0, 90, 0].map((course) => [course, 6, 120]));
    const track = trackOf(fixes.filter(({ at }) => at < minutes(260) || at > minutes(320)));
    const days = [track.slice(0, 40), [], track.slice(40)].map((part) => ({ entries: [], track: part }));
    expect(totalsOf(days.map(tallyOf)).distanceM / 1852).toBeCloseTo(36, 1);
    const { lines } = draw(...days);
    expect(lines.map(({ kind }) => kind)).toEqual(['route', 'gap', 'route']);
    expect(lines[0].points.length).toBeLessThan(10);
  });
});

describe('merging', () => {
  const fixes = sail([[90, 6, 120]]);

  test('keeps one entry for each watch, the position and both notes', () => {
    const ours = [{ ...blankEntry('watchChange', T0), note: 'Reefed' }];
    const theirs = [entryAt(fixes[0], { note: 'Dolphins' }), blankEntry('manual', T0, 'a')];
    const merged = mergeEntries(ours, theirs);
    expect(merged).toEqual([theirs[1], entryAt(fixes[0], { note: 'Reefed\nDolphins' })]);
    expect(mergeEntries(merged, theirs)).toEqual(merged);
  });

  test("keeps both phones' tracks and counts each mile once", () => {
    const ours = trackOf(fixes.slice(0, 40));
    const other = sail([[90, 6, 120]], { everyS: 60 }).filter((_, index) => index % 2 && index > 30);
    const theirs = trackOf(other.map((fix) => ({ ...fix, ...displaced(fix, 0, 6) })));
    const track = mergeTracks(ours, theirs);
    expect(track).toHaveLength(ours.length + theirs.length);
    expect(milesOf(track)).toBeCloseTo(11.9, 1);
    expect(mergeTracks(track, theirs)).toEqual(track);
  });
});

describe('export', () => {
  const south = fixAt(0, { lat: -17, lon: 180 });

  test.each(['=1+1', '=HYPERLINK("x")\nsecond line', '+49 431', '-3 °C', '@all', ' =1'])(
    'CSV keeps %j as text',
    (note) => {
      const csv = csvOf({ entries: [entryAt(south, { note, on: ['=Anna'] })], track: [] }, 'Pacific/Fiji');
      expect(parse(csv, { header: true }).data[0]).toMatchObject({
        note: `'${note}`,
        on_watch: "'=Anna",
        lat: '-17',
        time_utc: '2027-06-01T10:00:00Z',
        ship_time: '2027-06-01 22:00',
      });
    },
  );

  test('GPX escapes text, and breaks the track at a gap', () => {
    const track = trackOf(sail([[90, 6, 120]]).filter((_, index) => index < 10 || index > 40));
    const entries = [entryAt(south, { note: '</desc> & \u0007⛵🐬' }), blankEntry('watchChange', minutes(60))];
    const gpx = gpxOf({ entries, track }, { title: 'A <b>', nameOf: () => 'n', describe: (entry) => entry.note ?? '' });
    expect(gpx.match(/<wpt .*/g)).toEqual([
      '<wpt lat="-17.000000" lon="-180.000000"><time>2027-06-01T10:00:00.000Z</time><name>n</name>' +
        '<desc>&#60;/desc&#62; &#38; ⛵🐬</desc><type>watchChange</type></wpt>',
    ]);
    expect(gpx.match(/<trkseg>/g)).toHaveLength(2);
    expect(gpx.match(/<trkpt /g)).toHaveLength(track.length);
    expect(gpx).not.toContain('<b>');
  });
});
