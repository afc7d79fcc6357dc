import { BLOCKS_A_DAY } from './openings';

/** With fewer than two full watches, each person is a group of one, and several are called at a time. */
export const tooFewForGroups = (handCount: number, watchSize: number): boolean => handCount < 2 * watchSize;

/** In the order given. Spare people join the groups from the first on. */
export function formGroups(ids: readonly string[], watchSize: number): string[][] {
  if (tooFewForGroups(ids.length, watchSize)) return ids.map((id) => [id]);
  const count = Math.floor(ids.length / watchSize);
  const groups = Array.from({ length: count }, (_, group) => ids.slice(group * watchSize, (group + 1) * watchSize));
  ids.slice(count * watchSize).forEach((id, spare) => groups[spare % count]!.push(id));
  return groups;
}

/** The same, but the first group has only rested people, as far as there are enough. */
export function formGroupsRestedFirst(rested: string[], tired: string[], watchSize: number): string[][] {
  const ids = [...rested, ...tired];
  if (tooFewForGroups(ids.length, watchSize)) return formGroups(ids, watchSize);
  const evenSize = Math.floor(ids.length / Math.floor(ids.length / watchSize));
  const firstSize = Math.max(watchSize, Math.min(evenSize, rested.length));
  const others = ids.slice(firstSize);
  return [
    ids.slice(0, firstSize),
    ...(tooFewForGroups(others.length, watchSize) ? [others] : formGroups(others, watchSize)),
  ];
}

const keepsItsBlocks = (groups: readonly string[][]) => groups.length % BLOCKS_A_DAY === 0;

/** Who is called at a turn. Groups that would keep the same blocks for ever advance one extra step each lap. */
export function calledAt(groups: readonly string[][], turn: number, watchSize: number): string[] {
  const count = groups.length;
  const extra = keepsItsBlocks(groups) ? Math.floor(turn / count) : 0;
  if (groups[0]!.length >= watchSize) return groups[(turn + extra) % count]!;
  const first = (turn + extra) * watchSize;
  return Array.from({ length: Math.min(watchSize, count) }, (_, index) => groups[(first + index) % count]![0]!);
}

/** The turns at which a lap can begin: one for each group. */
export const lapStarts = (groups: readonly string[][]): number[] =>
  groups.map((_, group) => (keepsItsBlocks(groups) ? group * groups.length : group));
