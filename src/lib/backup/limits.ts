export const MB = 1024 * 1024;
export const MAX_ARCHIVE_BYTES = 10 * MB;
export const MAX_ARCHIVES = 500;
export const MAX_INSTALL_BYTES = 200 * MB;

/** What an install holds besides the voyage being uploaded. */
type Others = { count: number; bytes: number };

export function installLimitPassed(others: Others, archiveBytes: number): 'tooManyArchives' | 'installFull' | null {
  if (others.count >= MAX_ARCHIVES) return 'tooManyArchives';
  return others.bytes + archiveBytes > MAX_INSTALL_BYTES ? 'installFull' : null;
}
