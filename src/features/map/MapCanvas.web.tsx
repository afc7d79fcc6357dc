import { featureCollection } from '@turf/helpers';
import { Asset } from 'expo-asset';
import type { FeatureCollection } from 'geojson';
import {
  addProtocol,
  Map as WebMap,
  type GeoJSONSource,
  type LngLat,
  type MapLibreEvent,
  type StyleSpecification,
} from 'maplibre-gl';
import { Protocol } from 'pmtiles';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import coast from '../../../assets/map/coast.pmtiles';
import { lonLat } from '../../lib/geo/position';
import { MAX_ZOOM, wrapLon } from '../../lib/map/view';
import type { Palette } from '../../theme/palettes';
import { afterPaint } from '../../ui/afterPaint';
import type { CanvasProps } from './canvasProps';
import { baseStyle, overlayLayers, SOURCE_TOLERANCE, SOURCES, type SourceName } from './mapStyle';

const GESTURES = ['dragPan', 'scrollZoom', 'touchZoomRotate', 'doubleClickZoom', 'keyboard'] as const;

const toPosition = ({ lat, lng }: LngLat) => ({ lat, lon: wrapLon(lng) });

function fill(map: WebMap | undefined, name: SourceName, data: FeatureCollection) {
  void map?.getSource<GeoJSONSource>(name)?.setData(data);
}

/** MapLibre copies and checks all that a style holds, so the shapes are filled in afterwards. */
function emptyStyle(colors: Palette): StyleSpecification {
  const base = baseStyle(colors, new URL(Asset.fromModule(coast).uri, location.href).href);
  const empty = { type: 'geojson', data: featureCollection([]), tolerance: SOURCE_TOLERANCE } as const;
  const sources = Object.fromEntries(SOURCES.map((name) => [name, empty]));
  return { ...base, sources: { ...base.sources, ...sources }, layers: [...base.layers, ...overlayLayers(colors)] };
}

export function MapCanvas(props: CanvasProps) {
  const { label, shapes, view, viewIsUsers, locked } = props;
  const container = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<WebMap>();

  const latest = useEffectEvent(() => props);

  useEffect(() => {
    // A protocol remembers a failed read, so each map gets a fresh one.
    addProtocol('pmtiles', new Protocol().tile);
    const created = new WebMap({
      container: container.current!,
      style: emptyStyle(latest().colors),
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

  useEffect(() => fill(map, 'lines', shapes.lines), [map, shapes.lines]);
  useEffect(() => fill(map, 'markers', shapes.markers), [map, shapes.markers]);
  useEffect(() => fill(map, 'live', shapes.live), [map, shapes.live]);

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
