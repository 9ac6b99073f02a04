import type { Map, Marker } from 'maplibre-gl';
import { createContext } from 'react';

import { MAX_ZOOM, MIN_ZOOM, toLngLat, type Viewpoint } from './viewport';

/** The build copies the worker here, since a page may start workers only from its own origin. */
const WORKER_PATH = '/app/maplibre-gl-worker.mjs';

export interface BrowserMap {
  map: Map;
  Marker: typeof Marker;
}

export const BrowserMapContext = createContext<BrowserMap | null>(null);

/** Downloads MapLibre on first use. Rejects with no network, or in a browser with no WebGL. */
export const openBrowserMap = async (
  container: HTMLElement,
  { centre, zoom }: Viewpoint,
  embedded: boolean
): Promise<BrowserMap> => {
  const library = await import('maplibre-gl');
  library.setWorkerUrl(`${WORKER_PATH}?v=${library.getVersion()}`);
  const map = new library.Map({
    container,
    center: toLngLat(centre),
    zoom,
    minZoom: MIN_ZOOM,
    maxZoom: MAX_ZOOM,
    scrollZoom: !embedded,
    dragRotate: false,
    touchPitch: false,
    attributionControl: false,
  });
  map.touchZoomRotate.disableRotation();
  map.keyboard.disableRotation();
  return { map, Marker: library.Marker };
};
