export type Device = {
  platform: 'ios' | 'android' | 'web' | 'local';
  /** The zone that the phone is set to now. */
  timeZone(): string;
  /** Language codes, the preferred one first. */
  languages(): string[];
  newId(): string;
};
