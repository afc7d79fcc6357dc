import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { readFixes } from '../../scripts/replay/readFixes';
import { runScenario } from '../../scripts/replay/runScenario';

const folder = mkdtempSync(join(tmpdir(), 'replay-'));
afterAll(() => rmSync(folder, { recursive: true }));

const voyage = { startAt: '2027-06-01T10:00:00Z', endAt: '2027-06-03T10:00:00Z', system: 'rotation', watchHours: 3 };
const crew = ['A', 'B', 'C', 'D'].map((name) => ({ name }));
const turns = (result) => result.slots.map(({ members }) => members.join('')).join('');

function command(text) {
  writeFileSync(join(folder, 'scenarios.json'), text);
  return spawnSync('npm', ['run', '-s', 'replay', '--', join(folder, 'scenarios.json')], { encoding: 'utf8' });
}

test('the command prints one result for each scenario, and nothing else', () => {
  const { stdout, status } = command(
    `\ufeff${JSON.stringify([
      { voyage, crew },
      { voyage, crew: crew.slice(3) },
    ])}`,
  );
  const [planned, refused] = JSON.parse(stdout);
  expect([status, planned.error, turns(planned)]).toEqual([0, null, 'ABCD'.repeat(4)]);
  expect(refused).toMatchObject({ error: expect.stringContaining('needs at least 2'), slots: [] });
});

test('the command names what is wrong with a file', () => {
  const { stdout, stderr, status } = command(JSON.stringify([{ voyage: { ...voyage, startAt: '1 June' }, crew }]));
  expect([status, stdout]).toEqual([1, '']);
  expect(stderr).toMatch(/Scenario 1: .*Expected a time.*voyage\.startAt/s);
});

test('events, restarts and fixes play out in time order', async () => {
  const rows = ['2027-06-01T12:58:00Z;54,5;10,25;', '2027-06-01T12:00:00Z;54,4;10,25;8'];
  writeFileSync(join(folder, 'track.csv'), ['\ufeffTime;lat;lon;accuracy_m', ...rows, ''].join('\r\n'));
  const events = [
    { at: '2027-06-01T11:00:00Z', do: 'swap', slots: ['2027-06-01T13:00:00Z', '2027-06-01T16:00:00Z'] },
    { at: '2027-06-01T14:00:00Z', do: 'restart' },
    { at: '2027-06-01T20:00:00Z', do: 'leave', name: 'A' },
    { at: '2027-06-01T20:30:00Z', do: 'standDown', name: 'Z', until: '2027-06-02T00:00:00Z' },
  ];
  const result = await runScenario(
    { voyage, crew, me: 'D', fixes: 'track.csv', events, until: '2027-06-01T21:00:00Z' },
    folder,
  );
  expect(turns(result)).toMatch(/^ACBD[BCD]{12}$/);
  expect(result.error).toEqual(expect.any(String));
  expect(result.alerts[0]).toEqual({ at: '2027-06-01T21:50:00Z' });
  expect(result.log.map(({ lat }) => lat)).toEqual([null, 54.5, null, null]);
});

test('a scenario may spell its fields, names and times as people do', async () => {
  const typed = { start_at: '2027-06-01 12:00:00+0200', EndAt: '2027-06-03 10:00+00', watch_hours: 3 };
  const events = (name) => [{ at: '2027-06-01T11:00:00Z', do: 'leave', name }];
  const until = '2027-06-01T12:00:00Z';
  expect(await runScenario({ voyage: typed, crew, events: events(' D '), until }, folder)).toEqual(
    await runScenario({ voyage, crew, events: events('D'), until }, folder),
  );
});

describe('a track', () => {
  function read(text) {
    writeFileSync(join(folder, 'saved.csv'), text);
    return readFixes(join(folder, 'saved.csv'));
  }

  test.each([
    'time,lat,lon,accuracy_m\r\n\n2027-06-01 10:00:00+00:00,54.5,−10.25,"1,200"\n',
    'sep=;\nNight at anchor\nLongitude;Latitude;Time (UTC);Accuracy (m)\n-10,25;54,5;2027-06-01T12:00+0200;1.200\n;;;',
    'time\tlat\tlon\tspeed\taccuracy\n2027-06-01T10:00:00Z\t54.5\t-10.25\t3\t1\u00a0200 m',
  ])('saved as %j is read', (text) => {
    expect(read(text)).toEqual([{ at: Date.UTC(2027, 5, 1, 10), lat: 54.5, lon: -10.25, accuracyM: 1200 }]);
  });

  test.each([
    ['', 'with the header time,lat,lon,accuracy_m'],
    ['time,lat,lon,accuracy_ft\n2027-06-01T10:00:00Z,54.5,10,30', 'with the header'],
    ['time,lat,lon\n\n2027-06-01T10:00:00Z,N/A,10', 'line 3: lat is "N/A"'],
    ['time,lat,lon\n01/06/2027 10:00,54.5,10', 'line 2: time is "01/06/2027 10:00"'],
  ])('saved as %j is refused with the cause', (text, cause) => expect(() => read(text)).toThrow(cause));
});
