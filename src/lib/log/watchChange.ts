import type { Fix } from '../geo/position';
import type { WatchSlot } from '../schedule/plan';
import { membersOf } from '../voyage/names';
import type { CrewMember } from '../voyage/voyage';
import { bestFix, positionOf } from './bestFix';
import { blankEntry, type LogEntry } from './entry';

/** Someone who stays on deck neither goes off nor comes on. */
export function watchChangeEntry(
  slot: WatchSlot,
  before: WatchSlot | undefined,
  crew: readonly CrewMember[],
): LogEntry {
  const names = (ids: readonly string[], except: readonly string[]) =>
    membersOf(crew, ids).flatMap(({ id, label }) => (except.includes(id) ? [] : [label]));
  const wereOn = before?.memberIds ?? [];
  const off = names(wereOn, slot.memberIds);
  // When nobody changes, the entry still says whose watch it is.
  const on = names(slot.memberIds, off.length > 0 ? wereOn : []);
  return { ...blankEntry('watchChange', slot.startAt), off, on };
}

/**
 * The same entry, unless one of the fixes is better than the one it has. When a clock that was set back passes an
 * entry again, the boat is elsewhere, so a position from the first time round stays.
 */
export function withBestFix(entry: LogEntry, fixes: readonly Fix[], passedBefore: boolean): LogEntry {
  const { position } = entry;
  if (position && position.fixAt === null) return entry;
  const held = position?.fixAt ? { ...position, at: position.fixAt } : null;
  const justTaken = fixes.some(({ at, lat }) => at === held?.at && lat === held.lat);
  if (held && passedBefore && !justTaken) return entry;
  const best = bestFix(held ? [held, ...fixes] : fixes, entry.at);
  return best && best.at !== held?.at ? { ...entry, position: positionOf(best) } : entry;
}
