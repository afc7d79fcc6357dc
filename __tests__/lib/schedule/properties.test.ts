import assert from 'node:assert/strict';

import { TZDate } from '@date-fns/tz';
import fc from 'fast-check';

import { finish } from '../../../src/lib/async/work';
import type { VoyageRecord, WatchSlot } from '../../../src/lib/schedule/plan';
import { keepRolling } from '../../../src/lib/schedule/rolling';
import { planWarnings } from '../../../src/lib/schedule/warnings';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../src/lib/time/spans';
import { crewCount, runs, setup } from './arbitraries';
import { assertComingGalley, assertComingWatches, assertCover, shipTime } from './rules';
import { edited, hoursOf, id, person, planned, spread, totals, underWay } from './ship';

const system = fc.constantFrom('fixed' as const, 'rotation' as const);
const idsOf = (record: VoyageRecord) => record.crew.map((member) => member.id);
const nightHours = (slot: WatchSlot) => slot.nightMs / HOUR_MS;
const check = <Values extends [unknown, ...unknown[]]>(count: number, property: fc.IProperty<Values>) =>
  fc.assert(property, runs(count));

test('every plan covers the deck with full watches, and names its cooks', () => {
  check(
    80,
    fc.property(crewCount, setup, system, (count, options, kind) => {
      const record = planned(count, { ...options, system: kind });
      assertCover(record, 0);
      assert.equal(record.plan.slots.at(-1)!.endAt, record.voyage.endAt);
      assertComingWatches(record, 0);
      assertComingGalley(record, 0);
    }),
  );
});

test('the rotation calls by fewest hours, longest rest and list order, and keeps hours within one watch', () => {
  check(
    80,
    fc.property(crewCount, setup, (count, options) => {
      const record = planned(count, options);
      const hands = idsOf(record).map((memberId, place) => ({ memberId, place, hours: 0, offAt: 0 }));
      for (const slot of record.plan.slots) {
        hands.sort((a, b) => a.hours - b.hours || a.offAt - b.offAt || a.place - b.place);
        const called = hands.slice(0, options.watchSize);
        assert.deepEqual(
          slot.memberIds,
          called.map((hand) => hand.memberId),
        );
        called.forEach((hand) => Object.assign(hand, { hours: hand.hours + hoursOf(slot), offAt: slot.endAt }));
        assert(spread(hands.map((hand) => hand.hours)) <= options.watchHours);
      }
    }),
  );
});

test('Swedish groups are stable, keep to the blocks, never repeat a block and stay within their hours', () => {
  check(
    60,
    fc.property(crewCount, setup, (count, options) => {
      const groupCount = Math.floor(count / options.watchSize);
      fc.pre(groupCount >= 2);
      const record = planned(count, { ...options, system: 'fixed' });
      const { slots, days } = record.plan;
      const blockStarts = days.flatMap(({ date }) =>
        [0, 4, 8, 12, 18].map((hours) => shipTime(options.timeZone, date, hours)),
      );
      const inside = blockStarts.filter((at) => options.startAt < at && at < record.voyage.endAt!);
      assert.deepEqual(
        slots.slice(1).map((slot) => slot.startAt),
        inside,
      );
      assert(new Set(slots.map((slot) => slot.memberIds.join())).size <= groupCount);
      slots.slice(5).forEach((slot, index) => assert.notDeepEqual(slot.memberIds, slots[index]!.memberIds));

      const clocksChange = days.some((day) => day.endAt - day.startAt !== DAY_MS);
      const hours = spread(totals(slots, idsOf(record)));
      assert(hours <= (groupCount % 5 === 0 ? 12 : 8) + Number(clocksChange));
      assert.equal(
        planWarnings(record, 0).some(({ code }) => code === 'unevenSwedish'),
        hours > 6,
      );
    }),
  );
});

test('the cook has the fewest galley days, and among those the least time on deck at meals', () => {
  check(
    40,
    fc.property(crewCount, setup, system, (count, options, kind) => {
      const record = planned(count, { ...options, system: kind });
      const cooked = new Map(idsOf(record).map((memberId) => [memberId, 0]));
      for (const { date, galleyMemberId } of record.plan.days) {
        const meals = [7, 12, 18].map((hours) => shipTime(options.timeZone, date, hours));
        const atMeals = (slot: WatchSlot) =>
          meals.reduce(
            (sum, at) => sum + Math.max(0, Math.min(slot.endAt, at + HOUR_MS) - Math.max(slot.startAt, at)),
            0,
          );
        const due = [...cooked.keys()].filter((memberId) => cooked.get(memberId) === Math.min(...cooked.values()));
        const onDeck = totals(record.plan.slots, due, atMeals);
        assert.equal(onDeck[due.indexOf(galleyMemberId!)], Math.min(...onDeck));
        cooked.set(galleyMemberId!, cooked.get(galleyMemberId!)! + 1);
      }
    }),
  );
});

test('night hours are the real hours from 22 to 06 on the ship’s clock', () => {
  check(
    15,
    fc.property(setup, system, (options, kind) => {
      const { plan } = planned(3, { ...options, days: 5, system: kind });
      for (const slot of plan.slots) {
        let nightMs = 0;
        for (let at = slot.startAt; at < slot.endAt; at += 15 * MINUTE_MS) {
          const hours = new TZDate(at, options.timeZone).getHours();
          if (hours >= 22 || hours < 6) nightMs += 15 * MINUTE_MS;
        }
        assert.equal(slot.nightMs, nightMs);
      }
    }),
  );
});

test('shared nights keep their promises, also when planned again under way', () => {
  check(
    40,
    fc.property(crewCount, setup, fc.nat(100), (count, options, percent) => {
      const { watchHours, watchSize, startAt, days } = options;
      const shared = underWay(count, { ...options, shareNights: true });
      const again = edited(shared, { kind: 'generate' }, startAt + Math.floor((days * DAY_MS * percent) / 200));
      const ids = idsOf(shared);
      const nightSpread = ({ plan }: VoyageRecord) => spread(totals(plan.slots, ids, nightHours));
      assert(nightSpread(shared) <= nightSpread(underWay(count, options)));

      for (const record of [shared, again]) {
        const { slots } = record.plan;
        assertCover(record, startAt);
        assertComingWatches(record, 0);
        assert(
          spread(
            totals(
              slots.filter((slot) => slot.endAt <= record.voyage.endAt!),
              ids,
            ),
          ) <= watchHours,
        );
        const offAt = new Map<string, number>();
        const leastRestMs = ((Math.floor(count / watchSize) - 1) * watchHours * HOUR_MS) / 2;
        for (const slot of slots.filter(({ startAt: at }) => at < record.voyage.endAt!)) {
          for (const memberId of slot.memberIds) {
            assert(slot.startAt - (offAt.get(memberId) ?? 0) >= leastRestMs);
            offAt.set(memberId, slot.endAt);
          }
        }
        for (const day of record.plan.days) {
          const dogs = slots.filter((slot) => slot.dog && day.startAt <= slot.startAt && slot.startAt < day.endAt);
          assert(
            dogs.length === 0 ||
              (dogs.length === 2 && dogs.every((dog) => dog.nightMs === 0 && hoursOf(dog) === watchHours / 2)),
          );
        }
      }
    }),
  );
});

test('nobody catches up: from a join or a return on, everyone’s hours are within one watch', () => {
  check(
    80,
    fc.property(
      crewCount,
      setup,
      fc.nat(96),
      fc.boolean(),
      fc.boolean(),
      (count, options, hours, joins, shareNights) => {
        fc.pre(count < 60);
        const before = underWay(count, { ...options, days: 8 + options.days / 2, shareNights });
        const now = options.startAt + hours * HOUR_MS;
        const from = joins ? now : now + 3 * DAY_MS;
        const after = joins
          ? edited(before, { kind: 'join', members: [person(count)] }, now)
          : edited(before, { kind: 'standDown', id: id('B'), until: from, relieveNow: false }, now);
        const since = after.plan.slots.filter((slot) => (joins ? slot.startAt > from : slot.startAt >= from));
        assert(spread(totals(since, idsOf(after))) <= options.watchHours);
      },
    ),
  );
});

test('a rolling plan is the same however often the app was opened, and equals one longer plan', () => {
  check(
    20,
    fc.property(
      fc.integer({ min: 2, max: 9 }),
      setup,
      system,
      fc.boolean(),
      fc.boolean(),
      (count, options, kind, shareNights, ends) => {
        const choices = { ...options, days: 2, system: kind, shareNights, ...(!ends && { endAt: null }) };
        const started = underWay(count, choices);
        const until = options.startAt + 9 * DAY_MS;
        let often = started;
        for (let now = options.startAt; now <= until; now += 4 * HOUR_MS) often = finish(keepRolling(often, now));
        const once = finish(keepRolling(started, until));
        assert.deepEqual(often, once);
        assert.equal(finish(keepRolling(once, until)), once);

        if (ends || shareNights) return;
        const longer = planned(count, { ...choices, endAt: once.plan.slots.at(-1)!.endAt });
        assert.deepEqual(once.plan.slots, longer.plan.slots);
        assert.deepEqual(once.plan.days, longer.plan.days);
      },
    ),
  );
});
