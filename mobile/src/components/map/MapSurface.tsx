import {
  Camera,
  GeoJSONSource,
  Layer,
  Map,
  type CameraRef,
  type LayerProps,
} from '@maplibre/maplibre-react-native';
import { createElement, useEffect, useRef, useState } from 'react';

import { logger } from '@/utils/logger';

import { CAMERA_MOVE_MS, type MapSurfaceProps } from './engine';
import { SHAPE_SOURCE } from './mapStyle';
import { MAX_ZOOM, MIN_ZOOM, toLngLat } from './viewport';

export const MapSurface = ({ camera, onRest, onSteer, onPress, ...props }: MapSurfaceProps) => {
  const control = useRef<CameraRef>(null);
  const [opening] = useState({ center: toLngLat(camera.centre), zoom: camera.zoom });
  const [ready, setReady] = useState(false);

  // Android drops a camera move that comes before the first style has loaded.
  useEffect(() => {
    if (!ready) return;
    const stop = { center: toLngLat(camera.centre), zoom: camera.zoom };
    control.current
      ?.setStop({ ...stop, duration: CAMERA_MOVE_MS, easing: 'ease' })
      .catch(error => logger.warn('The map did not move', error));
  }, [camera, ready]);

  return (
    <Map
      mapStyle={props.style}
      // A surface view ignores rounded corners and screen transitions.
      androidView="texture"
      touchRotate={false}
      touchPitch={false}
      compass={false}
      logo={false}
      attribution={false}
      onDidFinishLoadingStyle={() => setReady(true)}
      onDidFailLoadingMap={props.onStyleError}
      onRegionWillChange={({ nativeEvent }) => nativeEvent.userInteraction && onSteer()}
      onRegionDidChange={({ nativeEvent: { center, zoom } }) =>
        ready && onRest({ centre: { lng: center[0], lat: center[1] }, zoom })
      }
      onPress={({ nativeEvent: { lngLat } }) => onPress({ lng: lngLat[0], lat: lngLat[1] })}
    >
      <Camera ref={control} initialViewState={opening} minZoom={MIN_ZOOM} maxZoom={MAX_ZOOM} />
      <GeoJSONSource id={SHAPE_SOURCE} data={props.shapes}>
        {props.layers.map(layer => createElement<LayerProps>(Layer, { ...layer, key: layer.id }))}
      </GeoJSONSource>
      {props.children}
    </Map>
  );
};
