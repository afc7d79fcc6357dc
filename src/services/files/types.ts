/** `name` includes the extension. Build it with `fileName`, so that a voyage's name cannot become a path. */
export type TextFile = { name: string; mimeType: string; text: string };

export type PickedFile = { kind: 'picked'; text: string } | { kind: 'cancelled' } | { kind: 'tooLarge' };

export type Files = {
  /** Opens the share sheet, or downloads in a browser. It also resolves when the user cancels. */
  share(file: TextFile): Promise<void>;
  /** Offers every file, because messengers lose names and types. One over `maxBytes` is not read. */
  pick(maxBytes: number): Promise<PickedFile>;
};
