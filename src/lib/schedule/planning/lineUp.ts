import { DAY_MS } from '../../time/spans';
import { handOf, type Ledger } from '../ledger';
import { slotAt } from '../lookup';
import type { WatchSlot } from '../plan';
import { calledAt, formGroups, formGroupsRestedFirst, lapStarts } from './groups';
import { BLOCKS_A_DAY, type Opening } from './openings';

/** The Swedish groups, and the turn at which they begin. */
export type LineUp = { groups: string[][]; turn: number };

/** `stood` holds at least the last day's watches, and `coming` the next day's. */
type Scene = { ledger: Ledger; watchSize: number; stood: WatchSlot[]; coming: Opening[] };

/** What speaks against a line-up, the weightiest first. */
function drawbacks({ groups, turn }: LineUp, { ledger, watchSize, stood, coming }: Scene) {
  const offAt = new Map<string, number>();
  let doubles = 0;
  let sameBlocks = 0;
  let shortestRestMs = Infinity;
  coming.slice(0, BLOCKS_A_DAY).forEach(({ startAt, endAt }, index) => {
    const dayBefore = slotAt(stood, (startAt + endAt) / 2 - DAY_MS);
    for (const id of calledAt(groups, turn + index, watchSize)) {
      const restMs = startAt - (offAt.get(id) ?? handOf(ledger, id).offAt);
      if (index === 0 && restMs === 0) doubles++;
      if (dayBefore?.memberIds.includes(id)) sameBlocks++;
      if (!offAt.has(id) && handOf(ledger, id).offAt > 0) shortestRestMs = Math.min(shortestRestMs, restMs);
      offAt.set(id, endAt);
    }
  });
  return { doubles, sameBlocks, shortestRestMs };
}

function best(lineUps: LineUp[], scene: Scene) {
  return lineUps
    .map((lineUp) => ({ ...lineUp, ...drawbacks(lineUp, scene) }))
    .reduce((a, b) => {
      const gain = a.doubles - b.doubles || a.sameBlocks - b.sameBlocks || b.shortestRestMs - a.shortestRestMs;
      return gain > 0 ? b : a;
    });
}

/** New groups in list order, starting with the best rested. Where that would mean a double watch, rest wins. */
export function formAnew(scene: Scene): LineUp {
  const { handIds, startAt } = scene.coming[0]!;
  const groups = formGroups(handIds, scene.watchSize);
  const starts = lapStarts(groups).map((turn) => ({ groups, turn }));
  const inListOrder = best(starts, scene);
  if (inListOrder.doubles === 0) return inListOrder;
  const tired = handIds.filter((id) => handOf(scene.ledger, id).offAt === startAt);
  const rested = handIds.filter((id) => !tired.includes(id));
  const byRest = best([{ groups: formGroupsRestedFirst(rested, tired, scene.watchSize), turn: 0 }], scene);
  return byRest.doubles < inListOrder.doubles ? byRest : inListOrder;
}
