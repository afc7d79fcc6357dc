import { aboard, type CrewMember } from '../voyage/voyage';
import type { Span } from './lookup';
import type { Absence, VoyageRecord } from './plan';

type Ship = Pick<VoyageRecord, 'voyage' | 'crew'>;

const onRotas = ({ voyage, crew }: Ship) =>
  aboard(crew).filter((member) => !(voyage.skipperMode && member.role === 'skipper'));

/** Those who stand watches, in list order, whether stood down or not. */
export const watchkeepers = (ship: Ship): CrewMember[] => onRotas(ship).filter((member) => member.onWatchList);

export const cooks = (ship: Ship): CrewMember[] => onRotas(ship).filter((member) => member.onGalleyList);

export const bosuns = (ship: Ship): CrewMember[] =>
  ship.voyage.bosunMode ? aboard(ship.crew).filter((member) => member.role === 'bosun') : [];

export const idsOf = (members: readonly CrewMember[]): string[] => members.map((member) => member.id);

export const sameIds = (a: readonly string[], b: readonly string[]): boolean =>
  a === b || (a.length === b.length && a.every((id, index) => id === b[index]));

const touches = (absence: Absence, span: Span) =>
  absence.from < span.endAt && span.startAt < (absence.until ?? Infinity);

const moment = (at: number): Span => ({ startAt: at, endAt: at + 1 });

/** Those of `ids` who are not stood down in any part of the span. It is the same array if nobody is. */
export function freeDuring(ids: string[], absences: readonly Absence[], span: Span): string[] {
  let free = ids;
  for (const absence of absences) {
    if (touches(absence, span)) free = free.filter((id) => id !== absence.memberId);
  }
  return free;
}

/** The stand-down that holds for someone at a moment. */
export const absenceAt = ({ plan }: VoyageRecord, memberId: string, at: number): Absence | undefined =>
  plan.absences.find((absence) => absence.memberId === memberId && touches(absence, moment(at)));

/** Those who can be given a watch that starts at `at`. */
export const availableAt = (record: VoyageRecord, at: number): CrewMember[] =>
  watchkeepers(record).filter((member) => !absenceAt(record, member.id, at));
