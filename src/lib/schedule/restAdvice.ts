import { DAY_MS, HOUR_MS } from '../time/spans';
import { countOver, lengthMs, type Span } from './lookup';
import type { VoyageRecord } from './plan';

const LEAST_REST_MS = 10 * HOUR_MS;
const UNBROKEN_MS = 6 * HOUR_MS;

export type RestAdvice =
  /** The worst 24 hours, and the rest in them. */
  | (Span & { code: 'littleRest'; memberId: string; restMs: number })
  /** The first run of watches, without a break of 6 h, that is long enough to leave some 24 hours without one. */
  | (Span & { code: 'brokenRest'; memberId: string });

function worstDay(memberId: string, watches: Span[], now: number): RestAdvice[] {
  let worst = { restMs: LEAST_REST_MS, endAt: 0 };
  let first = 0;
  let deckMs = 0;
  for (const watch of watches) {
    const from = watch.endAt - DAY_MS;
    deckMs += lengthMs(watch);
    while (watches[first]!.endAt <= from) deckMs -= lengthMs(watches[first++]!);
    const restMs = DAY_MS - deckMs + Math.max(0, from - watches[first]!.startAt);
    if (watch.endAt > now && restMs < worst.restMs) worst = { restMs, endAt: watch.endAt };
  }
  return worst.endAt === 0 ? [] : [{ code: 'littleRest', memberId, startAt: worst.endAt - DAY_MS, ...worst }];
}

function firstBrokenRun(memberId: string, watches: Span[], now: number): RestAdvice[] {
  let startAt = 0;
  let offAt = -Infinity;
  for (const watch of watches) {
    if (watch.startAt - offAt >= UNBROKEN_MS) startAt = watch.startAt;
    offAt = watch.endAt;
    // 24 hours round a longer run hold less than 6 h before it and less than 6 h after it.
    if (offAt > now && offAt - startAt > DAY_MS - 2 * UNBROKEN_MS) {
      return [{ code: 'brokenRest', memberId, startAt, endAt: offAt }];
    }
  }
  return [];
}

/** Who is short of sleep in any 24 hours that have not passed, in list order. */
export function restAdvice({ crew, plan }: VoyageRecord, now: number): RestAdvice[] {
  const watches = new Map(crew.map((member) => [member.id, [] as Span[]]));
  for (let index = countOver(plan.slots, now - DAY_MS); index < plan.slots.length; index++) {
    const slot = plan.slots[index]!;
    for (const id of slot.memberIds) watches.get(id)?.push(slot);
  }
  return [...watches].flatMap(([id, own]) => [...worstDay(id, own, now), ...firstBrokenRun(id, own, now)]);
}
