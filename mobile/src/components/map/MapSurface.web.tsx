import type { GeoJSONSource, StyleSpecification } from 'maplibre-gl';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { logger } from '@/utils/logger';

import { BrowserMapContext, openBrowserMap, type BrowserMap } from './browserMap';
import { CAMERA_MOVE_MS, type MapSurfaceProps } from './engine';
import { SHAPE_SOURCE } from './mapStyle';
import { toLngLat } from './viewport';

export const MapSurface = (props: MapSurfaceProps) => {
  const { style, layers, shapes, camera } = props;
  const container = useRef<HTMLDivElement>(null);
  const [opened, setOpened] = useState<BrowserMap | null>(null);
  const map = opened?.map;
  const latest = useEffectEvent(() => props);

  useEffect(() => {
    if (!container.current) return;
    const opening = openBrowserMap(container.current, latest().camera, latest().embedded);
    opening.then(setOpened, (error: unknown) => {
      logger.warn('The map could not be opened', error);
      latest().onFail();
    });
    return () => void opening.then(result => result.map.remove()).catch(() => undefined);
  }, []);

  useEffect(() => {
    if (!map) return;
    const listeners = [
      map.on('movestart', ({ originalEvent }) => originalEvent && latest().onSteer()),
      map.on('wheel', () => latest().embedded || latest().onSteer()),
      map.on('moveend', () =>
        latest().onRest({ centre: map.getCenter().wrap(), zoom: map.getZoom() })
      ),
      map.on('click', ({ originalEvent, lngLat }) => {
        if (originalEvent.target === map.getCanvas()) latest().onPress(lngLat.wrap());
      }),
    ];
    return () => listeners.forEach(listener => listener.unsubscribe());
  }, [map]);

  useEffect(() => {
    if (!map) return;
    let loaded = false;
    const listeners = [
      map.on('style.load', () => {
        loaded = true;
        void map.getSource<GeoJSONSource>(SHAPE_SOURCE)?.setData(latest().shapes);
      }),
      // Later errors are single tiles, fonts or icons, which the map does without.
      map.on('error', () => loaded || latest().onStyleError()),
    ];
    const whole = {
      ...style,
      sources: { ...style.sources, [SHAPE_SOURCE]: { type: 'geojson', data: latest().shapes } },
      layers: [...style.layers, ...layers],
    };
    map.setStyle(whole as StyleSpecification, { diff: false });
    return () => listeners.forEach(listener => listener.unsubscribe());
  }, [map, style, layers]);

  useEffect(() => void map?.getSource<GeoJSONSource>(SHAPE_SOURCE)?.setData(shapes), [map, shapes]);

  useEffect(() => {
    map?.easeTo({ center: toLngLat(camera.centre), zoom: camera.zoom, duration: CAMERA_MOVE_MS });
  }, [map, camera]);

  return (
    <>
      {/* Its own stacking context keeps the markers under the controls. */}
      <div ref={container} style={{ position: 'absolute', inset: 0, isolation: 'isolate' }} />
      {opened && <BrowserMapContext value={opened}>{props.children}</BrowserMapContext>}
    </>
  );
};
