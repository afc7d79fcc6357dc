import assert from 'node:assert/strict';

import fc from 'fast-check';

import { finish } from '../../../src/lib/async/work';
import { keepRolling } from '../../../src/lib/schedule/rolling';
import { HOUR_MS } from '../../../src/lib/time/spans';
import { writeVoyageFile } from '../../../src/lib/transfer/format';
import { readVoyageFile } from '../../../src/lib/transfer/readVoyageFile';
import { sailedLog } from '../../support/cargo';
import { runs } from '../schedule/arbitraries';
import { editFor, happenings, voyageAtSea } from '../schedule/model';
import { edited, outcomeOf } from '../schedule/ship';

const anyText = fc.oneof(
  fc.string({ unit: 'binary', minLength: 1 }),
  fc.constantFrom('\ufffd', '\0', '\ud83d', '\ufeff"\\\r\n', 'crew-watch-voyage'),
);

test('whatever happened on board, a file gives back the same voyage, less what belongs to one phone', () => {
  const stage = fc.constantFrom('draft', 'active', 'active', 'finished');
  const property = fc.property(voyageAtSea, happenings, stage, anyText, (draft, events, status, text) => {
    let now = draft.voyage.startAt;
    let record = edited(draft, status === 'draft' ? { kind: 'generate' } : { kind: 'start', departNow: false }, now);
    for (const event of events) {
      if (status !== 'draft') now += event.waitMs;
      record = finish(keepRolling(record, now));
      const edit = record.plan.slots.some(({ startAt }) => startAt > now) && editFor(event, record, now);
      const outcome = edit && outcomeOf(record, edit, now);
      if (outcome && outcome.ok) record = outcome.record;
    }
    if (status === 'finished') record = edited(record, { kind: 'end' }, now);
    const voyage = { ...record.voyage, name: text, meMemberId: record.crew[0].id };
    const sailed = sailedLog(record, now, HOUR_MS);
    const log = { ...sailed, entries: sailed.entries.map((entry) => ({ ...entry, note: text })) };

    // Through bytes, as a real file goes.
    const file = Buffer.from(writeVoyageFile({ record: { ...record, voyage }, log }, now)).toString();
    const expected = { ...record, voyage: { ...voyage, meMemberId: null }, plan: { ...record.plan, undo: [] } };
    assert.deepEqual(readVoyageFile(file), { ok: true, record: expected, log });
  });
  fc.assert(property, runs(40));
});
