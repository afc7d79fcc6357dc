import { requireOptionalNativeModule } from 'expo';

import type { Widget } from './types';

/** See modules/watch-widget. */
type WatchWidgetModule = { setTimeline(json: string): Promise<void> };

export function createWidget(): Widget {
  // Expo Go has no module of ours, and so no widget.
  const native = requireOptionalNativeModule<WatchWidgetModule>('WatchWidget');
  return { show: async (frames) => native?.setTimeline(JSON.stringify(frames)) };
}
