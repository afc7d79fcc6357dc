/** Only a single key is written atomically: iOS gives no more. */
export type KeyValue = {
  /** In the order asked for, with null for a key that is not there. */
  get(keys: readonly string[]): Promise<(string | null)[]>;
  set(entries: [key: string, value: string][]): Promise<void>;
  remove(keys: readonly string[]): Promise<void>;
  keys(): Promise<readonly string[]>;
};
