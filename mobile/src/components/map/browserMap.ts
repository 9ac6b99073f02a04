import type { Map, Marker } from 'maplibre-gl';
import { createContext } from 'react';

import { MAX_ZOOM, MIN_ZOOM, toLngLat, type Viewpoint } from './viewport';

// The build copies these two: a page may start workers only from its own origin, and Expo would
// add an imported style sheet to the first screen.
const WORKER_PATH = '/app/maplibre-gl-worker.mjs';
const STYLE_PATH = '/app/maplibre-gl.css';

let styled: Promise<unknown> | undefined;

const loadStyleSheet = (): Promise<unknown> =>
  (styled ??= new Promise((resolve, reject) => {
    const link = Object.assign(document.createElement('link'), {
      rel: 'stylesheet',
      href: STYLE_PATH,
    });
    link.onload = resolve;
    link.onerror = () => {
      styled = undefined;
      link.remove();
      reject(new Error('The map’s style sheet did not load'));
    };
    document.head.append(link);
  }));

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
  const [library] = await Promise.all([import('maplibre-gl'), loadStyleSheet()]);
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
