import { useStore } from 'zustand';

import { useApp } from './useApp';

/** The zone in which times are shown. */
export function usePhoneZone(): string {
  return useStore(useApp().lifecycle.state, ({ timeZone }) => timeZone);
}
