import type { Work } from '../../../async/work';
import { spreadMs, type Hand } from '../../ledger';
import { firstIn, inTurn, type Order } from '../ranking';
import { book, continuations, type Deviation, type Draft } from './drafts';
import { forecast, outlookOn } from './forecast';
import type { Stretch } from './stretch';

/** One search: whether it may split watches, its forecast, and how many drafts it keeps in all and of one kind. */
type Pass = { dogs: boolean; drift: number; width: number; alike: number };

// Dog watches pay at once, but leave people half a watch apart, where they can no longer change places.
// They would crowd out the better plans without them, so those get searches of their own.
const PASSES: Pass[] = [
  { dogs: false, drift: 0.1, width: 8, alike: 2 },
  { dogs: true, drift: 0.3, width: 10, alike: 2 },
];
/** For a last stretch that is still uneven by more than a watch. */
const WIDER_PASSES: Pass[] = [
  { dogs: true, drift: 0.1, width: 20, alike: 4 },
  { dogs: false, drift: 0.4, width: 20, alike: 4 },
];

const byPromise: Order<Draft> = (a, b) =>
  a.endStrainMs - b.endStrainMs || a.unequalMs - b.unequalMs || a.unevenness - b.unevenness;

/** Keeps the most promising few. Two that promise the same are mostly the same plan with other names in it. */
function admit(best: Draft[], draft: Draft, most: number): void {
  let at = best.length;
  while (at > 0 && byPromise(draft, best[at - 1]!) < 0) at--;
  const rival = best[at - 1];
  if (rival && byPromise(draft, rival) === 0) {
    if (draft.dogCost < rival.dogCost) best[at - 1] = draft;
  } else if (at < most) {
    best.splice(at, 0, draft);
    if (best.length > most) best.pop();
  }
}

/** A draft stays only while its changes buy something: few drafts with fewer changes may promise as much. */
function survivors(byChanges: Draft[][], { width, alike }: Pass): Draft[] {
  const kept: Draft[] = [];
  let leaders: Draft[] = [];
  for (const draft of byChanges.flat()) {
    if (leaders.length === alike && byPromise(draft, leaders[alike - 1]!) >= 0) continue;
    kept.push(draft);
    leaders = firstIn([...leaders, draft], byPromise, alike);
  }
  // The first is the plain rule's, which always stays.
  return kept.length <= width ? kept : [kept[0]!, ...firstIn(kept.slice(1), byPromise, width - 1)];
}

/** A beam search over the turns, which keeps the best drafts for each number of changes. */
function* beam(hands: Hand[], stretch: Stretch, pass: Pass): Work<Draft[]> {
  const outlook = outlookOn(stretch, hands, pass.drift);
  const queue = [...hands].sort(inTurn);
  let drafts: Draft[] = [
    {
      queue,
      latest: undefined,
      changes: 0,
      dogDay: -1,
      dogCost: 0,
      strainMs: 0,
      endStrainMs: 0,
      unequalMs: 0,
      unevenness: 0,
    },
  ];
  for (const [index, turn] of stretch.turns.entries()) {
    const byChanges: Draft[][] = [];
    for (const draft of drafts) {
      // The ledger has the first turn's bookings already.
      if (index > 0) draft.queue = book(draft.queue, turn);
      for (const next of continuations(draft, index, stretch, pass.dogs)) {
        admit((byChanges[next.changes] ??= []), forecast(next, index + 1, stretch, outlook), pass.alike);
      }
    }
    drafts = survivors(byChanges, pass);
    yield;
  }
  return drafts;
}

/** The deviations from the plain rule, by turn, of the fairest plan found, and among equals of the steadiest. */
export function* searchStretch(hands: Hand[], stretch: Stretch): Work<Map<number, Deviation>> {
  const excessMs = (draft: Draft) => Math.max(0, spreadMs(draft.queue, 'deckMs') - stretch.watchMs);
  const nightsMs = (draft: Draft) => spreadMs(draft.queue, 'nightMs');
  const fairest: Order<Draft> = (a, b) =>
    a.endStrainMs - b.endStrainMs ||
    excessMs(a) - excessMs(b) ||
    a.unequalMs - b.unequalMs ||
    nightsMs(a) - nightsMs(b) ||
    a.changes - b.changes ||
    a.dogCost - b.dogCost;

  let best: Draft[] = [];
  for (const pass of stretch.last ? [...PASSES, ...WIDER_PASSES] : PASSES) {
    // On the way, within one watch is even enough. Only at the end are dog watches spent on doing better.
    const enoughMs = stretch.last && PASSES.includes(pass) ? 0 : stretch.watchMs;
    if (best.some((draft) => draft.endStrainMs + draft.unequalMs === 0 && nightsMs(draft) <= enoughMs)) break;
    best = firstIn([...best, ...(yield* beam(hands, stretch, pass))], fairest, 1);
  }
  const deviations = new Map<number, Deviation>();
  for (let step = best[0]?.latest; step; step = step.previous) deviations.set(step.index, step);
  return deviations;
}
