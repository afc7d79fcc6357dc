import type { WidgetFrame } from '../../lib/widget/timeline';

export type Widget = {
  /** Replaces the home-screen widget's timeline. The frames are in time order, and the last one lasts for ever. */
  show(frames: WidgetFrame[]): Promise<void>;
};
