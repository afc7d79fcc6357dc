import { useMemo, useState } from 'react';

import type { Overlay } from '../../lib/map/overlay';
import { fitView, isInView, type MapSize, type MapView } from '../../lib/map/view';

/** The map follows the overlay until the user moves it. From then on it moves only to show a newly selected marker. */
export function useMapView({ lines, markers, boat, anchorage, selectedId }: Overlay, size: MapSize) {
  const fitted = useMemo(
    () => fitView({ lines, markers, boat, anchorage }, size),
    [lines, markers, boat, anchorage, size],
  );
  const [held, hold] = useState<{ view: MapView; isUsers: boolean } | null>(null);

  const [shownId, setShownId] = useState(selectedId);
  if (shownId !== selectedId) {
    setShownId(selectedId);
    const centre = markers?.find(({ id }) => id === selectedId)?.position;
    if (held && centre && !isInView(centre, held.view, size)) hold({ view: { ...held.view, centre }, isUsers: false });
  }

  return {
    view: held?.view ?? fitted,
    viewIsUsers: held?.isUsers ?? false,
    onUserMove: (view: MapView) => hold({ view, isUsers: true }),
    showAll: held && (() => hold(null)),
  };
}
