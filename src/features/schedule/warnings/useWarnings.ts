import { useCallback } from 'react';

import { useNow } from '../../../hooks/useNow';
import type { VoyageRecord } from '../../../lib/schedule/plan';
import type { PlanWarning } from '../../../lib/schedule/warnings';
import { findWarnings } from '../../../lib/scheduleView/passes';
import { MINUTE_MS } from '../../../lib/time/spans';
import { useAfterPaint } from '../useAfterPaint';

/** Between edits, warnings change only when the watch does. */
const STEP_MS = 15 * MINUTE_MS;

export function useWarnings(record: VoyageRecord): PlanWarning[] {
  const now = useNow(STEP_MS, record);
  const find = useCallback(() => findWarnings(record, now), [record, now]);
  return useAfterPaint(find) ?? [];
}
