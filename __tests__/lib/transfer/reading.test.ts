import { readFileSync } from 'node:fs';

import { fileFaultText } from '../../../src/i18n/transferWords';
import { HOUR_MS } from '../../../src/lib/time/spans';
import { fileName } from '../../../src/lib/transfer/fileName';
import { MAX_FILE_BYTES } from '../../../src/lib/transfer/format';
import { readVoyageFile } from '../../../src/lib/transfer/readVoyageFile';

/** A file as version 1 wrote it. People keep their files, so it is never written again. */
const sample = readFileSync(`${__dirname}/version1.crewwatch.json`, 'utf8');
const STRANGER = '99999999-0000-4000-8000-000000000000';

function changed(change) {
  const file = JSON.parse(sample);
  change(file);
  return JSON.stringify(file);
}

test('the frozen sample of version 1 is read', () => {
  const { record, log } = readVoyageFile(sample);
  expect(record.voyage).toMatchObject({ name: 'Rund Fünen', status: 'active', meMemberId: null });
  expect(record.crew.map(({ name }) => name)).toEqual(['Anna', 'Søren', 'Cleo']);
  expect(record.plan.slots).toHaveLength(6);
  expect(record.plan.history.map(({ change }) => change.kind)).toEqual(['joined', 'generated', 'started', 'swapped']);
  expect(log.entries.map(({ note }) => note)).toEqual(['Cast off', null]);
  expect(log.track[0]).toEqual({ at: Date.parse('2027-06-01T10:00:00Z'), lat: 54.4, lon: 10.2, runM: 0 });
});

test.each([
  ['a byte-order mark', `\ufeff${sample}`],
  ['Windows line ends', sample.replace(/\n/g, '\r\n')],
  ['old Mac line ends', sample.replace(/\n/g, '\r')],
  ['tabs and blank lines', `\n\n${JSON.stringify(JSON.parse(sample), null, '\t')}\n\n`],
  ['its fields in another order', JSON.stringify(Object.fromEntries(Object.entries(JSON.parse(sample)).reverse()))],
  ['someone else’s "That’s Me"', changed((file) => (file.voyage.meMemberId = file.crew[0].id))],
  ['fields of no meaning', changed((file) => Object.assign(file, { pro: true, installId: STRANGER }))],
])('%s makes no difference', (_, text) => expect(readVoyageFile(text)).toEqual(readVoyageFile(sample)));

test.each([
  ['is empty', ' \n', /It is empty/],
  ['is a GPX track', '<?xml version="1.0"?><gpx/>', /not a Crew Watch voyage/],
  ['is other JSON', '{"version":1}', /not a Crew Watch voyage/],
  ['is a photograph', '\ufffd\ufffd\0\x10JFIF', /not a Crew Watch voyage/],
  ['is cut off', sample.slice(0, -200), /cut off or damaged\. Ask for a new export/],
  ['was saved as Latin-1', Buffer.from(sample, 'latin1').toString(), /save it as UTF-8/],
  ['was saved as UTF-16', Buffer.from(`\ufeff${sample}`, 'utf16le').toString(), /save it as UTF-8/],
  ['is over the limit', sample.padEnd(MAX_FILE_BYTES + 1), /larger than 25 MB/],
  ['is of a newer version', '{"format":"crew-watch-voyage","version":2}', /newer version.*Update the app/],
  ['lacks a name', changed((file) => delete file.crew[1].name), /crew\[1\]\.name is missing or wrong/],
  ['has an endless title', changed((file) => (file.voyage.name = 'x'.repeat(3e6))), /voyage\.name/],
  ['has a path for an id', changed((file) => (file.voyage.id = '../settings')), /voyage\.id/],
  ['has an unknown zone', changed((file) => (file.voyage.timeZone = 'Sea/Baltic')), /voyage\.timeZone/],
  ['has a latitude of 91', changed((file) => (file.track[2][1] = 91)), /track\[2\]/],
  ['has a time before 1970', changed((file) => (file.track[1][0] = -1)), /track\[1\]/],
  ['has half a point', changed((file) => file.track[3].splice(2)), /track\[3\]/],
  ['has no track', changed((file) => delete file.track), /value of track is/],
  ['is under way but never started', changed((file) => (file.voyage.startedAt = null)), /voyage\.startedAt/],
  ['has one id twice', changed((file) => (file.crew[2].id = file.crew[0].id)), /Cleo has the same id/],
  [
    'puts a stranger on watch',
    changed((file) => (file.schedule.slots[1].memberIds = [STRANGER])),
    /At Tue 1 Jun 14:00 it names someone who is not in the crew/,
  ],
  [
    'has a stranger in its history',
    changed((file) => (file.schedule.history.at(-1).change.first.memberIds = [STRANGER])),
    /someone who is not in the crew/,
  ],
  ['has a gap', changed((file) => file.schedule.slots.splice(2, 1)), /nobody is on watch at Tue 1 Jun 18:00/],
  ['has an overlap', changed((file) => (file.schedule.slots[1].endAt += HOUR_MS)), /overlap at Tue 1 Jun 18:00/],
])('a file that %s is refused with the cause', (_, text, cause) => {
  expect(fileFaultText(readVoyageFile(text).fault, 'UTC')).toMatch(cause);
});

test.each([
  ['Rund Fünen ⛵', 'Rund Fünen ⛵.pdf'],
  ['../Kiel/Oslo: 100% #1?', 'Kiel Oslo 100 1.pdf'],
  ['...', 'Crew Watch.pdf'],
  ['⚓'.repeat(60), `${'⚓'.repeat(50)}.pdf`],
])('the title %s names the file %s', (title, name) => expect(fileName(title, 'pdf')).toBe(name));
