import type { AlarmKind } from '../../lib/anchor/watch';
import type { IconName } from '../../ui/Icon';

/** What the full-screen alarm can be about. */
export type Cause = AlarmKind | 'broken' | 'test';

export const ALARM_ICONS: Record<Cause, IconName> = {
  drag: 'anchor',
  gpsLost: 'gps-off',
  battery: 'battery-alert',
  broken: 'error',
  test: 'volume-up',
};
