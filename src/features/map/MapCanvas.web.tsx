import { Asset } from 'expo-asset';
import { addProtocol, Map as WebMap, type LngLat, type MapLibreEvent, type StyleSpecification } from 'maplibre-gl';
import { Protocol } from 'pmtiles';
import { useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';

import coast from '../../../assets/map/coast.pmtiles';
import { lonLat } from '../../lib/geo/position';
import { MAX_ZOOM, wrapLon } from '../../lib/map/view';
import { afterPaint } from '../../ui/afterPaint';
import type { CanvasProps } from './canvasProps';
import { baseStyle, overlayLayers, SOURCE_TOLERANCE, SOURCES } from './mapStyle';

const GESTURES = ['dragPan', 'scrollZoom', 'touchZoomRotate', 'doubleClickZoom', 'keyboard'] as const;

const toPosition = ({ lat, lng }: LngLat) => ({ lat, lon: wrapLon(lng) });

export function MapCanvas(props: CanvasProps) {
  const { label, colors, shapes, view, viewIsUsers, locked } = props;
  const container = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<WebMap>();

  const style = useMemo((): StyleSpecification => {
    const base = baseStyle(colors, new URL(Asset.fromModule(coast).uri, location.href).href);
    const sources = Object.fromEntries(
      SOURCES.map((name) => [name, { type: 'geojson', data: shapes[name], tolerance: SOURCE_TOLERANCE } as const]),
    );
    return { ...base, sources: { ...base.sources, ...sources }, layers: [...base.layers, ...overlayLayers(colors)] };
  }, [colors, shapes]);

  const latest = useEffectEvent(() => ({ ...props, style }));

  useEffect(() => {
    // A protocol remembers a failed read, so each map gets a fresh one.
    addProtocol('pmtiles', new Protocol().tile);
    const created = new WebMap({
      container: container.current!,
      style: latest().style,
      center: lonLat(latest().view.centre),
      zoom: latest().view.zoom,
      maxZoom: MAX_ZOOM,
      attributionControl: false,
      boxZoom: false,
      dragRotate: false,
      touchPitch: false,
    });
    created.touchZoomRotate.disableRotation();
    created.keyboard.disableRotation();

    function moved({ originalEvent }: MapLibreEvent<unknown>) {
      if (originalEvent) latest().onUserMove({ centre: toPosition(created.getCenter()), zoom: created.getZoom() });
    }
    created.on('movestart', moved);
    created.on('moveend', moved);
    created.on('click', ({ lngLat }) => latest().onTap(toPosition(lngLat)));
    created.on('error', (event) => {
      if ('sourceId' in event && event.sourceId === 'coast') latest().onCoastMissing();
      else latest().onFail(event.error);
    });
    created.on('style.load', () => {
      setMap(created);
      latest().onReady();
    });
    // Giving up a WebGL context is slow, so the screen that follows is drawn first.
    return () => void afterPaint().then(() => created.remove());
  }, []);

  // MapLibre works out what changed.
  useEffect(() => void map?.setStyle(style), [map, style]);

  useEffect(() => {
    if (!viewIsUsers) map?.jumpTo({ center: lonLat(view.centre), zoom: view.zoom });
  }, [map, view, viewIsUsers]);

  useEffect(() => {
    for (const gesture of GESTURES) map?.[gesture][locked ? 'disable' : 'enable']();
    map?.getCanvas().setAttribute('tabindex', locked ? '-1' : '0');
    map?.getCanvas().setAttribute('aria-label', label);
  }, [map, locked, label]);

  return <div ref={container} style={{ position: 'absolute', inset: 0, touchAction: locked ? 'auto' : 'none' }} />;
}
