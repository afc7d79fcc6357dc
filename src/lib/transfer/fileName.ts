/** File systems allow 255 bytes, and a character takes up to four. */
const MAX_CHARACTERS = 50;

/** A file name from a user's title, without what a file system or an address would read as syntax. */
export function fileName(title: string, extension: string): string {
  const plain = title.replace(/[\u0000-\u001f\s"#%*./:<>?[\\\]^`{|}]+/g, ' ').trim();
  return `${[...plain].slice(0, MAX_CHARACTERS).join('').trim() || 'Crew Watch'}.${extension}`;
}
