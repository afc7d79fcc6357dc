const lettersOf = (text: string): string[] => text.match(/[\p{L}\p{N}]\p{M}*/gu) ?? [];

/** From the most telling to the least: "Anna Berg" gives AB, An, Aa, Ae and so on. */
function tagsFor(label: string): string[] {
  const words = label
    .split(' ')
    .map(lettersOf)
    .filter((word) => word.length > 0);
  const [initial, ...rest] = words.flat();
  if (!initial) return [];
  const number = /\s(\d{2})$/.exec(label)?.[1];
  const seconds = [...words.slice(1).flatMap((word) => word.slice(0, 1)), ...rest];
  const pairs = seconds.length === 0 ? [initial] : seconds.map((second) => initial + second);
  return number ? [number, ...pairs] : pairs;
}

/** Two characters for each person, no two alike, for grid cells that are too narrow for a name. */
export function shortTags(members: readonly { id: string; label: string }[]): Map<string, string> {
  const taken = new Set<string>();
  const isFree = (tag: string) => !taken.has(tag.toLowerCase());
  return new Map(
    members.map(({ id, label }) => {
      let tag = tagsFor(label).find(isFree);
      for (let number = 1; !tag; number++) tag = [String(number)].find(isFree);
      taken.add(tag.toLowerCase());
      return [id, tag];
    }),
  );
}
