import {
  Camera,
  GeoJSONSource,
  Layer,
  Map as NativeMap,
  TransformRequestManager,
  type CameraRef,
  type LayerSpecification,
  type StyleSpecification,
  type ViewStateChangeEvent,
} from '@maplibre/maplibre-react-native';
import { Asset } from 'expo-asset';
import { useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { Platform, type NativeSyntheticEvent } from 'react-native';

import coast from '../../../assets/map/coast.pmtiles';
import { lonLat } from '../../lib/geo/position';
import { MAX_ZOOM, wrapLon } from '../../lib/map/view';
import type { CanvasProps } from './canvasProps';
import { baseStyle, overlayLayers, SOURCE_TOLERANCE, SOURCES } from './mapStyle';

// iOS makes each map with MapLibre's online demo style before it is given ours. That request must not leave the phone.
if (Platform.OS === 'ios') TransformRequestManager.addUrlTransform({ find: '^https?:.*', replace: 'about:blank' });

const toPosition = ([lon, lat]: [number, number]) => ({ lat, lon: wrapLon(lon) });

export function MapCanvas({ onCoastMissing, ...props }: CanvasProps) {
  const [coastUri, setCoastUri] = useState<string | null>();
  const missing = useEffectEvent(onCoastMissing);

  // MapLibre needs a file in which it can seek. On Android this copies the archive out of the app's package, once.
  useEffect(() => {
    Asset.fromModule(coast)
      .downloadAsync()
      .then(
        ({ localUri }) => setCoastUri(localUri),
        () => {
          setCoastUri(null);
          missing();
        },
      );
  }, []);

  return coastUri === undefined ? null : <Surface {...props} coastUri={coastUri} />;
}

function Surface(props: Omit<CanvasProps, 'onCoastMissing'> & { coastUri: string | null }) {
  const { colors, coastUri, shapes, view, viewIsUsers, locked } = props;
  const camera = useRef<CameraRef>(null);
  const [loaded, setLoaded] = useState(false);
  const [initialViewState] = useState({ center: lonLat(view.centre), zoom: view.zoom });
  // The two libraries each bring their own copy of the style specification's types.
  const mapStyle = useMemo(() => baseStyle(colors, coastUri) as StyleSpecification, [colors, coastUri]);
  const layers = useMemo(() => {
    const all = overlayLayers(colors);
    return SOURCES.map((name) =>
      all
        .filter(({ source }) => source === name)
        .map((layer) => <Layer key={layer.id} {...(layer as LayerSpecification)} />),
    );
  }, [colors]);

  useEffect(() => {
    if (loaded && !viewIsUsers) camera.current?.jumpTo({ center: lonLat(view.centre), zoom: view.zoom });
  }, [loaded, view, viewIsUsers]);

  function moved({ nativeEvent: { center, zoom, userInteraction } }: NativeSyntheticEvent<ViewStateChangeEvent>) {
    if (userInteraction && loaded && !locked) props.onUserMove({ centre: toPosition(center), zoom });
  }

  return (
    <NativeMap
      accessible
      accessibilityLabel={props.label}
      mapStyle={mapStyle}
      // A SurfaceView ignores the rounded frame and screen transitions.
      androidView="texture"
      attribution={false}
      logo={false}
      compass={false}
      touchRotate={false}
      touchPitch={false}
      dragPan={!locked}
      touchZoom={!locked}
      doubleTapZoom={!locked}
      doubleTapHoldZoom={!locked}
      onPress={({ nativeEvent }) => props.onTap(toPosition(nativeEvent.lngLat))}
      onRegionWillChange={moved}
      onRegionDidChange={moved}
      onDidFinishLoadingStyle={() => {
        setLoaded(true);
        props.onReady();
      }}
      onDidFailLoadingMap={() => props.onFail(new Error('MapLibre could not load the style'))}
    >
      <Camera ref={camera} initialViewState={initialViewState} maxZoom={MAX_ZOOM} />
      {SOURCES.map((name, index) => (
        <GeoJSONSource key={name} id={name} data={shapes[name]} tolerance={SOURCE_TOLERANCE}>
          {layers[index]}
        </GeoJSONSource>
      ))}
    </NativeMap>
  );
}
