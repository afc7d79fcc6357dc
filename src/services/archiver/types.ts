/** The one file in an archive. */
export const ENTRY_NAME = 'voyage.json';

export type Unpacked = { ok: true; text: string } | { ok: false; problem: 'tooLarge' | 'damaged' };

export type Archiver = {
  pack(text: string): Promise<Uint8Array<ArrayBuffer>>;
  /** Refuses an archive whose text is longer than `maxBytes`. */
  unpack(archive: Uint8Array, maxBytes: number): Promise<Unpacked>;
};
