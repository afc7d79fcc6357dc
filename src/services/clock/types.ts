export type Clock = {
  now(): number;
  /** Returns a function that cancels the timer. Android freezes timers in the background, so never rely on one there. */
  after(ms: number, run: () => unknown): () => void;
};
