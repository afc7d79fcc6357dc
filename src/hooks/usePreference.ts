import { useStore } from 'zustand';

import type { Preferences } from '../lib/settings/settings';
import { useApp } from './useApp';

export function usePreference<Key extends keyof Preferences>(key: Key): Preferences[Key] {
  return useStore(useApp().settings.state, (preferences) => preferences[key]);
}
