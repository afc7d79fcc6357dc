import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

import type { VoyageRecord } from '../lib/schedule/plan';
import { useApp } from './useApp';

export const VoyageScope = createContext<VoyageRecord | null>(null);
/** True for the moment after start-up in which the voyage in scope holds only the days around now. */
export const GlanceScope = createContext(false);

/** The voyage whose tabs are open. Sheets are outside the tabs: give them the id, and use `useVoyageById`. */
export function useVoyage(): VoyageRecord {
  const record = useContext(VoyageScope);
  if (!record) throw new Error('No voyage is in scope');
  return record;
}

export function useVoyageById(id: string | undefined): VoyageRecord | undefined {
  return useStore(useApp().voyages.state, ({ records }) => (id === undefined ? undefined : records[id]));
}

/** The voyage that this phone alerts and logs for. */
export function useActiveVoyageId(): string | null {
  return useStore(useApp().voyages.list, ({ activeId }) => activeId);
}
