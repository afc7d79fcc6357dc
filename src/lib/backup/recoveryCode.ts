/** The install id in two lines of four groups, to be written down. */
export const formatRecoveryCode = (installId: string): string =>
  installId
    .replace(/-/g, '')
    .toUpperCase()
    .replace(/.{4}(?=.)/g, (group, at: number) => group + (at === 12 ? '\n' : ' '));

/** The install id, from a code in any case or spacing. A code has no O, I or L, so those are misread digits. */
export function parseRecoveryCode(typed: string): string | null {
  const digits = typed
    .toLowerCase()
    .replace(/[^a-z0-9]/g, '')
    .replace(/o/g, '0')
    .replace(/[il]/g, '1');
  return /^[0-9a-f]{32}$/.test(digits) ? digits.replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-') : null;
}
