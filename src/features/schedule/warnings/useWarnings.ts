import { useMemo } from 'react';

import { useNow } from '../../../hooks/useNow';
import type { VoyageRecord } from '../../../lib/schedule/plan';
import { planWarnings, type PlanWarning } from '../../../lib/schedule/warnings';
import { MINUTE_MS } from '../../../lib/time/spans';

/** Between edits, warnings change only when the watch does. */
const STEP_MS = 15 * MINUTE_MS;

/** Found before the screen is drawn: a warning that came later would move a watch from under the finger. */
export function useWarnings(record: VoyageRecord): PlanWarning[] {
  const now = useNow(STEP_MS, record);
  return useMemo(() => planWarnings(record, now), [record, now]);
}
