import { membersOf } from '../lib/voyage/names';
import type { CrewMember } from '../lib/voyage/voyage';
import { t } from './translate';

/** "Anna, Ben and Cleo". */
export function listText(items: readonly string[]): string {
  if (items.length < 2) return items[0] ?? '';
  return t('common.and', { first: items.slice(0, -1).join(', '), last: items[items.length - 1] ?? '' });
}

/** A line of facts joined by middle dots. */
export function factsText(...facts: (string | false | null | undefined)[]): string {
  return facts.filter(Boolean).join(' · ');
}

export function namesText(crew: readonly CrewMember[], ids: readonly string[]): string {
  return listText(membersOf(crew, ids).map((member) => member.label));
}
