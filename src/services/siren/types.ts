export type Siren = {
  /** Loads the sound ahead of need, since a locked phone may refuse to set up audio. */
  prepare(): Promise<void>;
  /** Loops, with vibration, until stopped. Calling it again restarts a siren that a phone call has interrupted. */
  start(): Promise<void>;
  stop(): Promise<void>;
};
