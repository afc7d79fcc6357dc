import type { WidgetFrame } from '../../lib/widget/timeline';
import type { Widget } from './types';

export type LocalWidget = Widget & {
  /** The frame that a phone would draw at this time. */
  frameAt(at: number): WidgetFrame | undefined;
};

export function createLocalWidget(): LocalWidget {
  let timeline: WidgetFrame[] = [];
  return {
    async show(frames) {
      timeline = frames;
    },
    frameAt: (at) => timeline.filter((frame) => frame.fromMs <= at).at(-1) ?? timeline[0],
  };
}
