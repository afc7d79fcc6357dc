import { MAX_NAME_LENGTH, type CrewMember } from './voyage';

/** One form for each spelling, with single spaces and none of the invisible marks that chat apps add. */
export function tidyName(text: string): string {
  return text
    .normalize('NFC')
    .replace(/[\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g, '')
    .replace(/\s+/g, ' ')
    .trim();
}

/** Counts what a reader would call characters: marks and joiners belong to the one before. */
export function nameFits(name: string): boolean {
  if (name.length > MAX_NAME_LENGTH * 8) return false;
  const { length } = [...name.replace(/\u200d\p{Extended_Pictographic}|[\p{M}\p{Emoji_Modifier}\u200c\u200d]/gu, '')];
  return length >= 1 && length <= MAX_NAME_LENGTH;
}

/** The names in a typed or pasted list, split at lines or commas, without its bullets, numbers or quotes. */
export function splitNames(text: string): string[] {
  // A list on one line may end as a sentence does. Anywhere else, "and" is part of a name.
  return text
    .trim()
    .replace(/^(.*) (?:and|und) ([^,;\r\n]*)$/, '$1,$2')
    .split(/[\r\n\t\u2028,;，、،]/)
    .map((part) => tidyName(part).replace(/^(?:[-–—•◦▪*·☐]\s*|\d{1,2}[.)]\s+)/, ''))
    .map((name) => name.replace(/^"([^"]*)"$/, '$1'))
    .filter((name) => name !== '');
}

export type NamedMember = CrewMember & { label: string };

const byCrew = new WeakMap<readonly CrewMember[], Map<string, NamedMember>>();

/** The crew by id, each with a label to show: the name, and a number where two are alike ("Anna", "Anna 2"). */
export function labelCrew(crew: readonly CrewMember[]): ReadonlyMap<string, NamedMember> {
  let labelled = byCrew.get(crew);
  if (labelled) return labelled;
  labelled = new Map();
  const names = new Set(crew.map(({ name }) => name.toLowerCase()));
  const taken = new Set<string>();
  for (const member of crew) {
    let label = member.name;
    const clashes = () => taken.has(label.toLowerCase()) || (label !== member.name && names.has(label.toLowerCase()));
    for (let number = 2; clashes(); number++) label = `${member.name} ${number}`;
    taken.add(label.toLowerCase());
    labelled.set(member.id, { ...member, label });
  }
  byCrew.set(crew, labelled);
  return labelled;
}

export function membersOf(crew: readonly CrewMember[], ids: readonly string[]): NamedMember[] {
  const labelled = labelCrew(crew);
  return ids.flatMap((id) => labelled.get(id) ?? []);
}
