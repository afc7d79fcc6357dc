/** A moment further off than the longest wait was set by a clock that has since been put back, and counts as due. */
export const isDue = (dueAt: number, now: number, longestWaitMs: number): boolean =>
  dueAt <= now || dueAt - now > longestWaitMs;
