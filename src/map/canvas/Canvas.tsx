import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import {
  Camera,
  type CameraRef,
  GeoJSONSource,
  Images,
  Layer,
  Map,
  RasterSource,
  type StyleSpecification,
  TransformRequestManager,
  type ViewState,
} from '@maplibre/maplibre-react-native';
import { useAssets } from 'expo-asset';
import Constants from 'expo-constants';
import { memo, type ReactNode, useEffect, useRef, useState } from 'react';
import { Platform } from 'react-native';

import { userAgent } from '../../lib/charts/address';
import { type ChartColors, fonts } from '../../theme';
import { MAX_ZOOM, MIN_ZOOM } from '../fit';
import { ICONS } from '../icons';
import { fromLngLat, type Viewpoint } from '../mercator';
import type { Overlay } from '../overlay';
import { backgroundLayer, EMPTY_STYLE, sourcesOf } from '../scene';
import { Grips } from './Grips';
import type { CanvasProps } from './props';
import { useRest } from './useRest';

// OpenStreetMap's tile policy asks every app to name itself, from its first request on.
TransformRequestManager.addHeader({
  id: 'user-agent',
  name: 'User-Agent',
  value: userAgent(Constants.expoConfig?.version, Platform.OS),
});

const IMAGES = Object.fromEntries(
  Object.entries(ICONS).map(([name, source]) => [name, { source, sdf: true }]),
);

const viewpointOf = ({ center, zoom }: ViewState): Viewpoint => ({
  centre: fromLngLat(center),
  zoom,
});

function styleWithFont(url: string | null | undefined): StyleSpecification {
  if (!url) return EMPTY_STYLE;
  const face = { url, 'unicode-range': ['U+0-10FFFF'] };
  return { ...EMPTY_STYLE, 'font-faces': { [fonts.semibold]: [face] } };
}

const Sources = memo(function Sources(props: { overlay: Overlay; ink: ChartColors }): ReactNode {
  return sourcesOf(props.overlay, props.ink).map(({ id, data, layers }) => (
    <GeoJSONSource key={id} id={id} data={data}>
      {layers.map((layer) => (
        <Layer key={layer.id} {...layer} />
      ))}
    </GeoJSONSource>
  ));
});

function LiveMap(props: CanvasProps & { fontUrl: string | null | undefined }): ReactNode {
  const { scene, camera, drag, onPress, onLongPress } = props;
  const cameraRef = useRef<CameraRef>(null);
  const [mapStyle] = useState(() => styleWithFont(props.fontUrl));
  const [first] = useState(() => camera.state.getState().viewpoint);
  const [loaded, setLoaded] = useState(false);
  const touches = useRest(camera);

  useEffect(() => {
    if (!loaded) return;
    return camera.attach(({ centre, zoom }, duration) => {
      const easing = duration === 0 ? undefined : 'ease';
      void cameraRef.current?.setStop({ center: [centre.lon, centre.lat], zoom, duration, easing });
    });
  }, [camera, loaded]);

  return (
    <>
      <Map
        {...touches}
        mapStyle={mapStyle}
        accessibilityLabel={props.label}
        // A surface view shows black through screen transitions.
        androidView="texture"
        touchRotate={false}
        touchPitch={false}
        doubleTapZoom={!drag}
        attribution={false}
        logo={false}
        compass={false}
        onDidFinishLoadingStyle={() => setLoaded(true)}
        onPress={({ nativeEvent }) => onPress(fromLngLat(nativeEvent.lngLat))}
        onLongPress={({ nativeEvent }) => onLongPress?.(fromLngLat(nativeEvent.lngLat))}
        onRegionWillChange={({ nativeEvent: e }) => camera.moved(viewpointOf(e), e.userInteraction)}
        onRegionIsChanging={({ nativeEvent: e }) => camera.moved(viewpointOf(e), e.userInteraction)}
        onRegionDidChange={({ nativeEvent }) => camera.settled(viewpointOf(nativeEvent))}
      >
        <Camera
          ref={cameraRef}
          initialViewState={{ center: [first.centre.lon, first.centre.lat], zoom: first.zoom }}
          minZoom={MIN_ZOOM}
          maxZoom={MAX_ZOOM}
        />
        <Images images={IMAGES} />
        <Layer {...backgroundLayer(scene.ink)} />
        {scene.rasters.map(({ source, layer }) => (
          // A native source cannot change its address.
          <RasterSource key={`${source.id} ${source.tiles[0]}`} {...source}>
            <Layer {...layer} />
          </RasterSource>
        ))}
        {scene.overlays.map((overlay) => (
          <Sources key={overlay.id} overlay={overlay} ink={scene.ink} />
        ))}
      </Map>
      {drag && <Grips camera={camera} drag={drag} onPress={onPress} />}
    </>
  );
}

export function Canvas(props: CanvasProps): ReactNode {
  const [font, fontError] = useAssets(Inter_600SemiBold);
  // Android is reliable only with one live map. The camera keeps the view for the screen's return.
  const live = !props.hidden || Platform.OS !== 'android';
  if (!live || !(font || fontError)) return null;
  return <LiveMap {...props} fontUrl={font?.[0].localUri} />;
}
