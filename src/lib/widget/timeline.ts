/** What the widget shows from `fromMs` until the next frame begins. The native side draws these texts as they are. */
export type WidgetFrame = {
  fromMs: number;
  heading: string;
  body: string;
  /** Stands beside a countdown to `countdownToMs`. Both are null in a frame without a countdown. */
  countdownLabel: string | null;
  countdownToMs: number | null;
};
