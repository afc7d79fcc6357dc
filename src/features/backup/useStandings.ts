import { useStore } from 'zustand';

import { useApp } from '../../hooks/useApp';
import { NEVER_SENT } from '../../lib/backup/standing';
import { inListOrder } from '../../lib/voyage/summary';

/** The voyages on this phone, each with the state of its backup. */
export function useStandings() {
  const { voyages, backup } = useApp();
  const { summaries, activeId } = useStore(voyages.list);
  const standings = useStore(backup.standings);
  return inListOrder(summaries, activeId).map(({ id, name }) => ({ id, name, standing: standings[id] ?? NEVER_SENT }));
}
