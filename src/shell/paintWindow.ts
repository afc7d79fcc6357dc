import { setBackgroundColorAsync } from 'expo-system-ui';

import type { Theme } from '../theme/theme';

/** Colours what lies behind the app, which shows while the screen turns. */
export function paintWindow({ colors }: Theme): void {
  setBackgroundColorAsync(colors.page).catch(() => undefined);
}
