const FIRST_ENTRY_MARK = 0x04034b50;
const END_MARK = 0x06054b50;
const END_RECORD_BYTES = 22;
const LONGEST_COMMENT_BYTES = 0xffff;

/** A zip opens with an entry and closes with an end record and its comment. One that was cut short lacks the latter. */
export function looksLikeZip(bytes: Uint8Array): boolean {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  const last = bytes.length - END_RECORD_BYTES;
  if (last <= 0 || view.getUint32(0, true) !== FIRST_ENTRY_MARK) return false;
  for (let at = last; at > 0 && last - at <= LONGEST_COMMENT_BYTES; at--) {
    const commentBytes = view.getUint16(at + END_RECORD_BYTES - 2, true);
    if (view.getUint32(at, true) === END_MARK && commentBytes === last - at) return true;
  }
  return false;
}
