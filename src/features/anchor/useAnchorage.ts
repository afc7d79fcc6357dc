import { useMemo } from 'react';
import { useStore } from 'zustand';

import { useApp } from '../../hooks/useApp';
import { usePreference } from '../../hooks/usePreference';
import { lengthIn } from '../../i18n/numberWords';
import type { Circle } from '../../lib/anchor/watch';
import type { Fix } from '../../lib/geo/position';

export type Anchorage = { circle: Circle; boat: Fix | null };

export const useWatch = () => useStore(useApp().anchor.state, ({ watch }) => watch);

/** The circle and the boat, of the running watch or of the one being set up. Null before the anchor is dropped. */
export function useAnchorage(): Anchorage | null {
  const { setup } = useApp().anchor;
  const watch = useWatch();
  const { anchor, boat } = useStore(setup.state);
  const radiusM = useStore(setup.gear.state, (gear) => gear.radiusM);
  return useMemo(() => {
    if (watch)
      return { circle: { lat: watch.lat, lon: watch.lon, radiusM: watch.radiusM }, boat: watch.evidence.latest };
    return anchor && { circle: { ...anchor, radiusM }, boat };
  }, [watch, anchor, boat, radiusM]);
}

/** Writes metres in the user's unit. */
export function useLength() {
  const unit = usePreference('lengthUnit');
  return (metres: number) => lengthIn(unit, metres);
}
