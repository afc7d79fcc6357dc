import { useContext, type ReactNode } from 'react';

import { GlanceScope } from '../../hooks/useVoyage';
import { Waiting } from '../../ui/Waiting';

/** Holds back what needs more of the voyage than the days around now, until it has been read. */
export function WholeVoyage({ children }: { children: ReactNode }) {
  return useContext(GlanceScope) ? <Waiting /> : children;
}
