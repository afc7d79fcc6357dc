import assert from 'node:assert/strict';

import fc from 'fast-check';

import { finish } from '../../../src/lib/async/work';
import { planHeadSchema, planListsSchema, type VoyageRecord } from '../../../src/lib/schedule/plan';
import { keepRolling, mendHoles } from '../../../src/lib/schedule/rolling';
import { runs } from './arbitraries';
import { assertOutcome, assertSound, editFor, happenings, voyageAtSea } from './model';
import { assertFrozen } from './rules';
import { edited, outcomeOf } from './ship';

function restarted(record: VoyageRecord): VoyageRecord {
  const stored = JSON.parse(JSON.stringify(record));
  return { ...stored, plan: { ...planHeadSchema.parse(stored.plan), ...planListsSchema.parse(stored.plan) } };
}

function assertSamePlan(actual: VoyageRecord, expected: VoyageRecord) {
  assert.deepEqual(actual.plan.slots, expected.plan.slots);
  assert.deepEqual(actual.plan.days, expected.plan.days);
}

test('cover, the frozen past, rest and hand edits hold through anything that happens on board', () => {
  const property = fc.property(voyageAtSea, happenings, (voyage, events) => {
    let now = voyage.voyage.startAt;
    let record = edited(voyage, { kind: 'start', departNow: false }, now);
    for (const event of events) {
      const earlier = record;
      record = finish(keepRolling(record, now + event.waitMs));
      assertFrozen(earlier, record, now);
      now += event.waitMs;
      assertSound(record, now);
      assert.equal(finish(mendHoles(record, now)), record);

      const edit = editFor(event, record, now);
      if (!edit) {
        record = restarted(record);
        continue;
      }
      const outcome = outcomeOf(record, edit, now);
      assertOutcome(record, edit, outcome, now);
      if (!outcome.ok || outcome.record === record) continue;

      const change = outcome.record.plan.history.at(-1)!.change;
      if (change.kind !== 'undone' && !(change.kind === 'stoodDown' && change.relieved)) {
        assertSamePlan(edited(restarted(outcome.record), { kind: 'undo' }, now), record);
      }
      record = outcome.record;
    }
  });
  fc.assert(property, runs(60));
});
