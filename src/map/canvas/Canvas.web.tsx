import 'maplibre-gl/dist/maplibre-gl.css';

import { Layer, type LayerProps, Map, type MapRef, Source } from '@vis.gl/react-maplibre';
import { Asset } from 'expo-asset';
import * as maplibre from 'maplibre-gl';
import { memo, type ReactNode, useEffect, useState } from 'react';

import type { Stop } from '../../lib/ports';
import type { ChartColors } from '../../theme';
import { MAX_ZOOM, MIN_ZOOM } from '../fit';
import { ICONS } from '../icons';
import type { Overlay } from '../overlay';
import { backgroundLayer, EMPTY_STYLE, sourcesOf } from '../scene';
import { connectCamera } from './browserCamera';
import { type CanvasProps, PRESS_SLOP_PX } from './props';
import { useBrowserGestures } from './useBrowserGestures';

function addIcons(map: maplibre.Map): Stop {
  let wanted = true;
  for (const [name, module] of Object.entries(ICONS)) {
    void map.loadImage(Asset.fromModule(module).uri).then(({ data }) => {
      if (wanted) map.addImage(name, data, { sdf: true });
    });
  }
  return () => (wanted = false);
}

const Sources = memo(function Sources(props: { overlay: Overlay; ink: ChartColors }): ReactNode {
  return sourcesOf(props.overlay, props.ink).map(({ id, data, layers }) => (
    <Source key={id} id={id} type="geojson" data={data}>
      {/* The two libraries are typed from different releases of one specification. */}
      {(layers as LayerProps[]).map((layer) => (
        <Layer key={layer.id} {...layer} />
      ))}
    </Source>
  ));
});

export function Canvas({ scene, camera, label, onFail, ...gestures }: CanvasProps): ReactNode {
  const [handle, setHandle] = useState<MapRef | null>(null);
  const [{ centre, zoom }] = useState(() => camera.state.getState().viewpoint);
  const [life, setLife] = useState(0);
  const map = handle?.getMap();
  useBrowserGestures(map, gestures);
  useEffect(() => map && connectCamera(map, camera), [map, camera]);
  useEffect(() => map && addIcons(map), [map]);
  useEffect(() => map?.getCanvas().setAttribute('aria-label', label), [map, label]);
  // A browser may take a tab's graphics away. The map would come back with old data, so start anew.
  useEffect(
    () => map?.on('webglcontextrestored', () => setLife((count) => count + 1)).unsubscribe,
    [map],
  );

  return (
    <Map
      key={life}
      ref={setHandle}
      mapLib={maplibre}
      mapStyle={EMPTY_STYLE}
      initialViewState={{ latitude: centre.lat, longitude: centre.lon, zoom }}
      minZoom={MIN_ZOOM}
      maxZoom={MAX_ZOOM}
      maxPitch={0}
      dragRotate={false}
      touchPitch={false}
      doubleClickZoom={!gestures.drag}
      clickTolerance={PRESS_SLOP_PX}
      attributionControl={false}
      // Symbols that move every second would otherwise fade in anew each time.
      fadeDuration={0}
      // An error with a map behind it is a missing tile, which stays grey.
      onError={({ target }) => target ?? onFail()}
      style={{ position: 'absolute' }}
    >
      <Layer {...(backgroundLayer(scene.ink) as LayerProps)} />
      {scene.rasters.map(({ source, layer }) => (
        <Source key={source.id} type="raster" {...source}>
          <Layer {...(layer as LayerProps)} />
        </Source>
      ))}
      {scene.overlays.map((overlay) => (
        <Sources key={overlay.id} overlay={overlay} ink={scene.ink} />
      ))}
    </Map>
  );
}
