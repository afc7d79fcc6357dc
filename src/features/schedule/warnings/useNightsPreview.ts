import { useCallback } from 'react';

import { useApp } from '../../../hooks/useApp';
import type { VoyageRecord } from '../../../lib/schedule/plan';
import { previewSharedNights, type NightsPreview } from '../../../lib/scheduleView/passes';
import { useAfterPaint } from '../useAfterPaint';

/** Undefined until it has been worked out. */
export function useNightsPreview(record: VoyageRecord): NightsPreview | undefined {
  const { clock } = useApp().services;
  return useAfterPaint(useCallback(() => previewSharedNights(record, clock.now()), [record, clock]));
}
